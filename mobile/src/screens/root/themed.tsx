import { selectLogbook } from '@tracker/client/selectors';
import { displayOf } from '@tracker/domain/logbook/settings';
import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { paintSystemBars } from '@/services/system-bars';
import { useAppSelector } from '@/state/store';
import { ThemeContext, themeOf, type Theme } from '@/theme/theme';
import { size } from '@/theme/tokens';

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
        <View style={[styles.window, { backgroundColor: theme.colors.page }]}>
          <View role="main" style={styles.column}>
            {children}
          </View>
        </View>
      </ThemeProvider>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center' },
  column: { flex: 1, width: '100%', maxWidth: size.column },
});
