import { isRunningInExpoGo } from 'expo';
import { setNotificationChannelAsync, type NotificationChannelInput } from 'expo-notifications';

/**
 * Android shows no permission prompt until a channel exists. On iOS this does nothing. Expo Go cannot
 * make one, and there a notification falls back to the library's own.
 */
export async function openChannel(id: string, channel: NotificationChannelInput) {
  if (!isRunningInExpoGo()) await setNotificationChannelAsync(id, channel);
}
