import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance } from 'react-native';
import type { Theme } from '@/theme/theme';

/** The scheme reaches what the system draws: navigation buttons, tab bar, pickers and keyboard. */
export function paintSystemBars({ colors, scheme }: Theme) {
  Appearance.setColorScheme(scheme);
  void setBackgroundColorAsync(colors.page);
}
