import { clamp } from '@tracker/domain/arithmetic';
import type { LocalDate } from '@tracker/domain/calendar';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { nutritionGoalOn } from '@tracker/domain/nutrition/goals';
import { totalsOn } from '@tracker/domain/nutrition/totals';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { LockBadge } from '@/components/controls/lock-badge';
import { Span, Text } from '@/components/text';
import { Touchable } from '@/components/controls/touchable';
import { useFeature } from '@/state/feature';
import { useTheme } from '@/theme/theme';
import { space } from '@/theme/tokens';

const MACROS = [
  ['kcal', 'kcal'],
  ['proteinG', 'protein'],
  ['carbsG', 'carbs'],
  ['fatG', 'fat'],
] as const;

const SIZE = 44;
const STROKE = 6;
const RADIUS = (SIZE - STROKE) / 2;
const LENGTH = 2 * Math.PI * RADIUS;

function Ring({ share }: { share: number }) {
  const { colors } = useTheme();
  const circle = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: 'none', strokeWidth: STROKE };
  return (
    <Svg width={SIZE} height={SIZE} style={styles.fromTop}>
      <Circle {...circle} stroke={colors.hairline} />
      {share > 0 && (
        <Circle
          {...circle}
          stroke={colors.text}
          strokeLinecap="round"
          strokeDasharray={[clamp(share, 0, 1) * LENGTH, LENGTH]}
        />
      )}
    </Svg>
  );
}

/** The day's food against its goals. */
export function MacroRings({ logbook, date }: { logbook: Logbook; date: LocalDate }) {
  const { allowed, guard } = useFeature('nutrition');
  const goal = nutritionGoalOn(logbook, date);
  const totals = totalsOn(logbook, date);
  const macros = MACROS.map(([key, name]) => ({
    name,
    eaten: totals?.[key] ?? 0,
    goal: goal?.[key] ?? 0,
  }));
  const spoken = macros
    .map(({ name, eaten, goal }) => `${formatNumber(eaten)} of ${formatNumber(goal)} ${name}`)
    .join(', ');
  return (
    <Touchable
      aria-label={allowed ? spoken : 'Nutrition, locked'}
      style={styles.rings}
      onPress={guard(() => router.navigate('/nutrition'))}
    >
      {macros.map(({ name, eaten, goal }) => (
        <View key={name} style={styles.macro}>
          <View>
            <Ring share={goal > 0 ? eaten / goal : 0} />
            {!allowed && (
              <View style={styles.centre}>
                <LockBadge />
              </View>
            )}
          </View>
          <Text variant="axis" style={styles.label}>
            {(allowed || totals) && <Span tone="text">{formatNumber(eaten)} </Span>}
            {name}
          </Text>
        </View>
      ))}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  rings: { flexDirection: 'row', alignItems: 'flex-start' },
  macro: { flex: 1, alignItems: 'center', gap: space.xs },
  label: { textAlign: 'center' },
  centre: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  fromTop: { transform: [{ rotate: '-90deg' }] },
});
