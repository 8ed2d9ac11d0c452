import { clamp } from '@tracker/domain/arithmetic';
import { Platform } from 'react-native';
import { Text } from 'react-native-svg';
import { useTheme } from '@/theme/theme';
import { space, typography } from '@/theme/tokens';
import type { Point } from './plot';

const { fontSize, lineHeight } = typography.axis;
/** A little more than a digit takes, since a drawing cannot measure its text. */
const LETTER_WIDTH = 0.62 * fontSize;
/** A browser draws a picture's text in a serif unless told otherwise. */
const SYSTEM_FONT = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

/** The room that a chart leaves above or below its data for a label. */
export const LABEL_ROOM = lineHeight + space.xs;

interface ValueLabelProps {
  text: string;
  at: Point;
  side: 'above' | 'below';
  /** The chart's, which the label stays within. */
  width: number;
}

/** A figure written at its place in a chart. */
export function ValueLabel({ text, at, side, width }: ValueLabelProps) {
  const { colors } = useTheme();
  const half = (text.length * LETTER_WIDTH) / 2;
  const setting = {
    x: clamp(at.x, half, width - half),
    y: side === 'above' ? at.y - space.sm : at.y + lineHeight,
    textAnchor: 'middle',
    fontFamily: SYSTEM_FONT,
    fontSize,
    children: text,
  } as const;
  // The outline keeps the figure legible where a line runs behind it.
  return (
    <>
      <Text {...setting} stroke={colors.page} strokeWidth={space.xs} strokeLinejoin="round" />
      <Text {...setting} fill={colors.caption} />
    </>
  );
}
