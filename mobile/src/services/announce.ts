import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export interface Notice {
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

const BRIEF_MS = 3000;
const LONG_MS = 7000;

/** Shows a toast, and says it to a screen reader. */
export function announce(message: string, notice: Notice = {}) {
  const visibilityTime = notice.action || notice.isError ? LONG_MS : BRIEF_MS;
  Toast.show({ text1: message, props: notice, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

export const dismissAnnouncement = () => Toast.hide();
