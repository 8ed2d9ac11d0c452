import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';
import { Inline } from '../layout/stack';
import { Text } from '../text';
import type { Point } from './plot';

/** They differ in shape as well as colour. */
export type MarkKind = 'record' | 'intervention' | 'thin';

interface MarkProps extends Point {
  kind: MarkKind;
  /** The drawing's, which an intervention crosses from top to bottom. */
  height: number;
}

export function Mark({ kind, x, y, height }: MarkProps) {
  const { colors } = useTheme();
  switch (kind) {
    case 'record':
      return <Circle cx={x} cy={y} r={4} fill={colors.record} />;
    case 'intervention':
      return (
        <Line
          x1={x}
          x2={x}
          y2={height}
          stroke={colors.coach}
          strokeWidth={1.5}
          strokeDasharray={[3, 3]}
        />
      );
    case 'thin':
      return <Line x2={2 * x} y1={y} y2={y} stroke={colors.caption} strokeWidth={1.5} />;
  }
}

const SWATCH = space.md;

/** Each mark beside its name, once however often it is drawn. */
export function Legend({ marks }: { marks: readonly { kind: MarkKind; label: string }[] }) {
  const kinds = new Map(marks.map(({ label, kind }) => [label, kind]));
  if (!kinds.size) return null;
  return (
    <Inline wrap gap="lg">
      {[...kinds].map(([label, kind]) => (
        <Inline key={label} gap="xs">
          <View aria-hidden>
            <Svg width={SWATCH} height={SWATCH}>
              <Mark kind={kind} x={SWATCH / 2} y={SWATCH / 2} height={SWATCH} />
            </Svg>
          </View>
          <Text variant="axis">{label}</Text>
        </Inline>
      ))}
    </Inline>
  );
}
