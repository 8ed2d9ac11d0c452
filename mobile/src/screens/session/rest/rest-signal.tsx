import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { haptics } from '@/services/haptics';
import { useRestSound } from '@/services/rest-sound';
import { now } from '@/state/clock';
import { useRestDeadline } from '../screen-state';

/** A timer later than this slept with the app, and the notification has spoken in its screenState. */
const LATE_MS = 2000;

function Alarm({ endsAt }: { endsAt: number }) {
  const playSound = useRestSound();
  useEffect(() => {
    if (endsAt <= now().at) return;
    const timer = setTimeout(() => {
      if (now().at - endsAt > LATE_MS) return;
      playSound();
      haptics.success();
      AccessibilityInfo.announceForAccessibility('Rest is over');
    }, endsAt - now().at);
    return () => clearTimeout(timer);
  }, [endsAt, playSound]);
  return null;
}

/** Sounds and vibrates when a rest ends, whichever screen is showing. */
export function RestSignal() {
  const endsAt = useRestDeadline();
  return endsAt === undefined ? null : <Alarm endsAt={endsAt} />;
}
