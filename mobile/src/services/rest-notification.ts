import * as Notifications from 'expo-notifications';
import { AndroidNotificationSetting } from 'react-native-notify-kit';
import { announce } from './announce';
import { reportError } from './crash-reports';
import { openChannel } from './notification-channel';
import { openNotifyKit } from './notify-kit';
import { oneAtATime } from './one-at-a-time';

/** Scheduling under the same identifier replaces the notification, which is how it is moved. */
const IDENTIFIER = 'rest-end';
const CHANNEL = 'rest';

/** iOS rounds the date down to a second, and refuses one that has passed. */
const LEAST_NOTICE_MS = 1000;

let hasAsked = false;
let hasCheckedAlarms = false;

/** So that a Skip made while the permission prompt is up still cancels. */
const enqueue = oneAtATime(reportError);

async function mayNotify() {
  await openChannel(CHANNEL, {
    name: 'End of rest',
    importance: Notifications.AndroidImportance.HIGH,
  });
  // The status does not tell: Android 13 answers "denied" before it has ever asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** From Android 14 an alarm may come minutes late until the athlete allows exact ones. */
async function askForExactAlarms() {
  const kit = openNotifyKit();
  if (!kit || hasCheckedAlarms) return;
  hasCheckedAlarms = true;
  const { alarm } = (await kit.getNotificationSettings()).android;
  if (alarm !== AndroidNotificationSetting.DISABLED) return;
  const onPress = () => void kit.openAlarmPermissionSettings();
  announce('Rest alerts need alarms to be on time', { action: { label: 'Allow', onPress } });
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
      await askForExactAlarms();
    }),
  cancel: () => enqueue(() => Notifications.cancelScheduledNotificationAsync(IDENTIFIER)),
  /** Calls `listener` on a tap, until the returned function is called. */
  onPress(listener: () => void) {
    const subscription = Notifications.addNotificationResponseReceivedListener(
      ({ notification }) => {
        if (notification.request.identifier === IDENTIFIER) listener();
      },
    );
    return () => subscription.remove();
  },
};
