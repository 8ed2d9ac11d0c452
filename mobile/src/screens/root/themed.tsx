import { selectLogbook } from '@tracker/client/selectors';
import { displayOf } from '@tracker/domain/logbook/settings';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { paintSystemBars } from '@/services/system-bars';
import { useAppSelector } from '@/state/store';
import { ThemeContext, themeOf, type Theme } from '@/theme/theme';

const navigationThemeOf = ({ colors, scheme }: Theme) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
});

/** Dresses the screens, the navigators and the system's bars in the athlete's style and palette. */
export function Themed({ children }: { children: ReactNode }) {
  const { palette, style } = useAppSelector((state) => displayOf(selectLogbook(state)));
  const theme = themeOf(palette, style);
  useEffect(() => paintSystemBars(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <ThemeProvider value={navigationThemeOf(theme)}>
        <StatusBar style={theme.scheme === 'dark' ? 'light' : 'dark'} />
        <View style={{ flex: 1, backgroundColor: theme.colors.page }}>{children}</View>
      </ThemeProvider>
    </ThemeContext>
  );
}
