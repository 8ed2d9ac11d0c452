import { TurboModuleRegistry } from 'react-native';
import notifyKit from 'react-native-notify-kit';

/**
 * For what expo-notifications lacks on Android: a countdown, and the right to exact alarms.
 * Its module is in neither Expo Go nor the iOS build.
 */
export const openNotifyKit = () =>
  TurboModuleRegistry.get('NotifeeApiModule') ? notifyKit : undefined;
