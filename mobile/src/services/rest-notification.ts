import * as Notifications from 'expo-notifications';
import { reportError } from './crash-reports';

/** Scheduling under the same identifier replaces the notification, which is how it is moved. */
const IDENTIFIER = 'rest-end';
const CHANNEL = 'rest';

/** iOS rounds the date down to a second, and refuses one that has passed. */
const LEAST_NOTICE_MS = 1000;

let hasAsked = false;
let queue: Promise<unknown> = Promise.resolve();

/** In turn, so that a Skip made while the permission prompt is up still cancels. */
function enqueue(task: () => Promise<unknown>) {
  queue = queue.then(task).catch(reportError);
}

async function mayNotify() {
  // Android shows no permission prompt until a channel exists. On iOS this does nothing.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'End of rest',
    importance: Notifications.AndroidImportance.HIGH,
  });
  // The status does not tell: Android 13 answers "denied" before it has ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Ends a rest while the app is in the background. In the foreground the system does not show it. */
export const restNotification = {
  schedule: (endsAt: number, body: string, title = 'Rest is over') =>
    enqueue(async () => {
      if (!(await mayNotify()) || endsAt - Date.now() <= LEAST_NOTICE_MS) return;
      await Notifications.scheduleNotificationAsync({
        identifier: IDENTIFIER,
        content: { title, body, sound: true },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          channelId: CHANNEL,
          date: endsAt,
        },
      });
    }),
  cancel: () => enqueue(() => Notifications.cancelScheduledNotificationAsync(IDENTIFIER)),
};
