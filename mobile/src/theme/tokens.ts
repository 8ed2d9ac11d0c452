import type { Display } from '@tracker/domain/schema/athlete';
import type { TextStyle } from 'react-native';

const sand = {
  page: '#FBFAF7',
  surface: '#F0EDE5',
  hairline: '#DDD9CF',
  text: '#1C1B18',
  settled: '#4A4741',
  caption: '#6A6862',
  done: '#27753B',
  coach: '#B23C0A',
  record: '#8A6200',
  danger: '#B3261E',
  scrim: 'rgba(21, 21, 20, 0.2)',
  glassTint: 'rgba(251, 250, 247, 0.72)',
  glassEdge: 'rgba(28, 27, 24, 0.14)',
  glassSurface: 'rgba(120, 100, 50, 0.1)',
  glassBar: 'rgba(240, 237, 229, 0.9)',
};

export type Colors = typeof sand;

const night: Colors = {
  page: '#151514',
  surface: '#232321',
  hairline: '#33322F',
  text: '#F3F2EE',
  settled: '#D9D6CF',
  caption: '#9C9A93',
  done: '#5DC46F',
  coach: '#FF8443',
  record: '#F5C542',
  danger: '#FF7A70',
  scrim: 'rgba(0, 0, 0, 0.6)',
  glassTint: 'rgba(35, 35, 33, 0.6)',
  glassEdge: 'rgba(243, 242, 238, 0.2)',
  glassSurface: 'rgba(243, 242, 238, 0.07)',
  glassBar: 'rgba(35, 35, 33, 0.9)',
};

export const PALETTE_COLORS: Record<Display['palette'], Colors> = { sand, night };

/** The colours that text and icons take. `page` is for those on a filled control. */
export type Tone = 'text' | 'settled' | 'caption' | 'done' | 'coach' | 'record' | 'danger' | 'page';

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, xxxl: 48 } as const;

export const radius = { surface: 12, sheet: 24, pill: 999 } as const;

export const size = {
  /** The page's side margin. */
  margin: 20,
  target: 44,
  chip: 36,
  button: 52,
  tabBar: 60,
  hairline: 1,
  /** The column's width on a tablet or a desktop. */
  column: 560,
} as const;

const font = (
  fontSize: number,
  lineHeight: number,
  fontWeight: '400' | '500' | '700',
  letterSpacing = 0,
) =>
  ({
    fontSize,
    lineHeight,
    fontWeight,
    letterSpacing,
    fontVariant: ['tabular-nums'],
  }) satisfies TextStyle;

export const typography = {
  figure: font(64, 72, '700', -2),
  title: font(34, 41, '700', -1),
  reading: font(28, 34, '500', -0.5),
  heading: font(22, 28, '700', -0.4),
  intro: font(22, 28, '500', -0.4),
  action: font(17, 22, '700'),
  item: font(17, 22, '500'),
  prose: font(17, 24, '400'),
  label: font(15, 20, '500'),
  aside: font(15, 20, '400'),
  axis: font(13, 18, '400'),
  tab: font(11, 14, '500'),
};

export type TextVariant = keyof typeof typography;

/** Large type is already legible, so it grows less with the system's text size. */
export const maxFontScale = (variant: TextVariant) => {
  const { fontSize } = typography[variant];
  return fontSize >= 34 ? 1.2 : fontSize >= 22 ? 1.4 : 2;
};
