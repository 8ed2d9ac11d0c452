import { faultOf } from '@tracker/client/fault';
import { selectLogbook, type Phase } from '@tracker/client/selectors';
import type { Reminder } from '@tracker/domain/schema/athlete';
import { useEffect } from 'react';
import { reportError } from '@/services/crash-reports';
import { onForeground } from '@/services/foreground';
import { notifier } from '@/services/notifier';
import { useAppSelector } from '@/state/store';

async function apply(reminder: Reminder | undefined) {
  if (reminder?.days.length && (await notifier.permission()) === 'granted')
    await notifier.schedule(reminder.days, reminder.time);
  else await notifier.cancel();
}

let queue = Promise.resolve();

/** One at a time, or a slow schedule could land after the cancel that followed it. */
function applyInTurn(reminder: Reminder | undefined) {
  queue = queue
    .then(() => apply(reminder))
    .catch((error) => reportError(faultOf('Reminders could not be set', error)));
}

/** Keeps the phone's reminders equal to the account's, wherever those were set. */
export function useReminders(phase: Phase) {
  const stored = useAppSelector((state) => selectLogbook(state).tables.reminder.get('reminder'));
  const reminder = phase === 'ready' ? stored : undefined;
  const isKnown = phase !== 'starting' && phase !== 'unreadable';
  useEffect(() => {
    if (!isKnown) return;
    const update = () => applyInTurn(reminder);
    update();
    // The permission may have changed in the system's settings.
    return onForeground(update);
  }, [isKnown, reminder]);
}
