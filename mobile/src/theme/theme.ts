import { memoize } from '@tracker/domain/collections';
import type { Display } from '@tracker/domain/schema/athlete';
import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTE_COLORS, type Colors } from './tokens';

export interface Theme {
  colors: Colors;
  scheme: 'light' | 'dark';
  isGlass: boolean;
}

export const themeOf = (palette: Display['palette'], style: Display['style']): Theme => ({
  colors: PALETTE_COLORS[palette],
  scheme: palette === 'night' ? 'dark' : 'light',
  isGlass: style === 'glass',
});

/** The theme inside a sheet. On glass an opaque surface would match whatever shows through. */
export const sheetThemeOf = memoize((theme: Theme): Theme =>
  theme.isGlass
    ? { ...theme, colors: { ...theme.colors, surface: theme.colors.glassSurface } }
    : theme,
);

export const ThemeContext = createContext(themeOf('sand', 'matte'));

export const useTheme = () => use(ThemeContext);

/** Gives a hook for a style sheet that is built once for each palette. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
) {
  const stylesOf = memoize((colors: Colors) => StyleSheet.create(build(colors)));
  return function useStyles() {
    return stylesOf(useTheme().colors);
  };
}

/** True inside a surface, where a quiet control takes the page's colour to stand out. */
export const OnSurfaceContext = createContext(false);

/** The fill of a quiet control: a chip, a field or a secondary button. */
export function useQuietFill() {
  const { colors } = useTheme();
  return use(OnSurfaceContext) ? colors.page : colors.surface;
}
