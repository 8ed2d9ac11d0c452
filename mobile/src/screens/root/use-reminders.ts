import { faultOf } from '@tracker/client/fault';
import { selectLogbook, type Phase } from '@tracker/client/selectors';
import type { Reminder } from '@tracker/domain/schema/athlete';
import { useEffect } from 'react';
import { reportError } from '@/services/crash-reports';
import { onForeground } from '@/services/foreground';
import { notifier } from '@/services/notifier';
import { oneAtATime } from '@/services/one-at-a-time';
import { useAppSelector } from '@/state/store';

async function apply(reminder: Reminder | undefined) {
  if (reminder?.days.length && (await notifier.permission()) === 'granted')
    await notifier.schedule(reminder.days, reminder.time);
  else await notifier.cancel();
}

const inTurn = oneAtATime((error) => reportError(faultOf('Reminders could not be set', error)));

/** Keeps the phone's reminders equal to the account's, wherever those were set. */
export function useReminders(phase: Phase) {
  const stored = useAppSelector((state) => selectLogbook(state).tables.reminder.get('reminder'));
  const reminder = phase === 'ready' ? stored : undefined;
  const isKnown = phase !== 'starting' && phase !== 'unreadable';
  useEffect(() => {
    if (!isKnown) return;
    const update = () => inTurn(() => apply(reminder));
    update();
    // The permission may have changed in the system's settings.
    return onForeground(update);
  }, [isKnown, reminder]);
}
