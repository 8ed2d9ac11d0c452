import type { Notifier, Permission } from './notifier.types';

interface RecordingNotifier extends Notifier {
  scheduled?: { days: readonly number[]; time: string };
  answer: Permission;
}

/** Shows nothing, and keeps what it was asked to schedule. */
export function recordingNotifier(answer: Permission) {
  const notifier: RecordingNotifier = {
    answer,
    async schedule(days, time) {
      notifier.scheduled = { days, time };
    },
    async cancel() {
      notifier.scheduled = undefined;
    },
    permission: async () => notifier.answer,
    requestPermission: async () => notifier.answer,
  };
  return notifier;
}
