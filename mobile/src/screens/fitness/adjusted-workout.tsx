import { StyleSheet, View } from 'react-native';
import type { DayTargets } from '@tracker/domain/coach/targets/day-targets';
import type { LiftTargets } from '@tracker/domain/coach/targets/lift-targets';
import { topIndexOf } from '@tracker/domain/prescription/scheme';
import type { Unit } from '@tracker/domain/schema/athlete';
import { formatClock } from '@tracker/domain/wording/dates';
import { formatLoad } from '@tracker/domain/wording/loads';
import { formatSchemeLine } from '@tracker/domain/wording/schemes';
import { Inline } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useUnit } from '@/state/logbook';
import { space, type Tone } from '@/theme/tokens';

function Side({
  targets,
  unit,
  tone,
}: {
  targets: LiftTargets | undefined;
  unit: Unit;
  tone: Tone;
}) {
  if (!targets)
    return (
      <Text variant="aside" style={styles.side}>
        Left out
      </Text>
    );
  const { prescription, exercise, sets } = targets;
  return (
    <View style={styles.side}>
      <Text variant="item" tone={tone}>
        {formatLoad(sets[topIndexOf(prescription)]?.weightKg ?? 0, unit, exercise.loading)}
      </Text>
      <Text variant="aside">{`${formatSchemeLine(prescription, unit)}, rest ${formatClock(prescription.restSec)}`}</Text>
    </View>
  );
}

/** Each exercise as planned and as adjusted, side by side, or once where the plan stands. */
export function AdjustedWorkout({
  planned,
  adjusted,
}: {
  planned: DayTargets;
  adjusted: DayTargets;
}) {
  const unit = useUnit();
  const isAdjusted = adjusted.readiness?.percentOff !== 0;
  const sideOf = ({ exercises }: DayTargets, id: string) =>
    exercises.find((each) => each.planned.id === id);
  const rows = [
    ...planned.exercises,
    ...planned.dropped.filter((each) => sideOf(adjusted, each.planned.id)),
  ];
  return (
    <Surface>
      {isAdjusted && (
        <Inline style={styles.line}>
          <Text variant="aside" style={styles.side}>
            Planned
          </Text>
          <Text variant="aside" style={styles.side}>
            Adjusted
          </Text>
        </Inline>
      )}
      {rows.map(({ planned: { id }, exercise }) => (
        <View key={id} accessible role="group" style={styles.line}>
          <Text variant="label">{exercise.name}</Text>
          <Inline>
            {isAdjusted && <Side targets={sideOf(planned, id)} unit={unit} tone="caption" />}
            <Side targets={sideOf(adjusted, id)} unit={unit} tone="text" />
          </Inline>
        </View>
      ))}
    </Surface>
  );
}

const styles = StyleSheet.create({ line: { paddingVertical: space.md }, side: { flex: 1 } });
