import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { haptics } from '@/services/haptics';
import { useRestSound } from '@/services/rest-sound';
import { now } from '@/state/clock';

/** A timer later than this slept with the app, and the notification has spoken in its place. */
const LATE_MS = 2000;

/** Sounds and vibrates when the deadline comes. */
export function useRestSignal(endsAt: number | undefined) {
  const playSound = useRestSound();
  useEffect(() => {
    if (endsAt === undefined || endsAt <= now().at) return;
    const timer = setTimeout(() => {
      if (now().at - endsAt > LATE_MS) return;
      playSound();
      haptics.success();
      AccessibilityInfo.announceForAccessibility('Rest is over');
    }, endsAt - now().at);
    return () => clearTimeout(timer);
  }, [endsAt, playSound]);
}
