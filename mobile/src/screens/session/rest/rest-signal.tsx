import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useHoldDeadline, useRestDeadline } from '@/screens/session/screen-state';
import { haptics } from '@/services/haptics';
import { useRestSound } from '@/services/rest-sound';
import { now } from '@/state/clock';

/** A timer later than this slept with the app, and the notification has spoken in its place. */
const LATE_MS = 2000;

function Alarm({ endsAt, message }: { endsAt: number; message: string }) {
  const playSound = useRestSound();
  useEffect(() => {
    if (endsAt <= now().at) return;
    const timer = setTimeout(() => {
      if (now().at - endsAt > LATE_MS) return;
      playSound();
      haptics.success();
      AccessibilityInfo.announceForAccessibility(message);
    }, endsAt - now().at);
    return () => clearTimeout(timer);
  }, [endsAt, message, playSound]);
  return null;
}

/** Sounds and vibrates when a rest or a timed set ends, whichever screen is showing. */
export function RestSignal() {
  const [restEndsAt, holdEndsAt] = [useRestDeadline(), useHoldDeadline()];
  if (holdEndsAt !== undefined) return <Alarm endsAt={holdEndsAt} message="Time is up" />;
  return restEndsAt === undefined ? null : <Alarm endsAt={restEndsAt} message="Rest is over" />;
}
