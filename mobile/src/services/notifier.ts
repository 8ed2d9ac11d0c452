import * as Notifications from 'expo-notifications';
import { openChannel } from './notification-channel';
import type { Notifier, Permission } from './notifier.types';

const CHANNEL = 'reminders';
const WEEK = [0, 1, 2, 3, 4, 5, 6];

// Named, so that cancelling them leaves the end of a running rest alone.
const identifierOf = (day: number) => `reminder-${day}`;

/** The library counts from Sunday as 1. */
const libraryWeekday = (day: number) => ((day + 1) % 7) + 1;

const permissionOf = ({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): Permission =>
  granted ? 'granted' : canAskAgain ? 'askable' : 'denied';

const openReminders = () =>
  openChannel(CHANNEL, {
    name: 'Training reminders',
    importance: Notifications.AndroidImportance.DEFAULT,
  });

const cancelOn = (day: number) => Notifications.cancelScheduledNotificationAsync(identifierOf(day));

const scheduleOn = (day: number, time: string) =>
  Notifications.scheduleNotificationAsync({
    identifier: identifierOf(day),
    content: { title: 'Time to train', body: 'See today’s targets.', sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
      channelId: CHANNEL,
      weekday: libraryWeekday(day),
      hour: Number(time.slice(0, 2)),
      minute: Number(time.slice(3)),
    },
  });

export const notifier: Notifier = {
  async schedule(days, time) {
    await openReminders();
    await Promise.all(
      WEEK.map((day) => (days.includes(day) ? scheduleOn(day, time) : cancelOn(day))),
    );
  },
  async cancel() {
    await Promise.all(WEEK.map(cancelOn));
  },
  permission: async () => permissionOf(await Notifications.getPermissionsAsync()),
  async requestPermission() {
    await openReminders();
    return permissionOf(await Notifications.requestPermissionsAsync());
  },
};
