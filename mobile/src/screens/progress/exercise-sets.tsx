import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook, Performance } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import type { SetKind, SetLog } from '@tracker/domain/schema/session';
import { wordRepsLeft } from '@tracker/domain/session/wording';
import { formatSet } from '@tracker/domain/wording/loads';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { Touchable } from '@/components/controls/touchable';
import { space } from '@/theme/tokens';
import { RecordStar } from './record-star';

const KIND_NOTES: Record<SetKind, string | undefined> = {
  warmup: 'Warm-up',
  work: undefined,
  added: 'Added',
  drop: 'Drop set',
};

function noteOn({ kind, repsLeft }: SetLog) {
  const effort = repsLeft === undefined ? undefined : `${wordRepsLeft(repsLeft)} left`;
  return KIND_NOTES[kind] ?? effort;
}

interface ExerciseSetsProps {
  logbook: Logbook;
  performance: Performance;
  recordSets: readonly SetLog[];
  onCorrect: (set: SetLog) => void;
}

/** An exercise of a past session. Its name opens its curve, and a set opens its correction. */
export function ExerciseSets({ logbook, performance, recordSets, onCorrect }: ExerciseSetsProps) {
  const { id, name, loading } = exerciseOf(logbook, performance.entry.exerciseId);
  const sets = performance.sets.filter(({ validated }) => validated);
  const numbered = sets.filter(({ kind }) => kind !== 'warmup');
  if (!sets.length)
    return (
      <Surface>
        <Row title={name} tone="caption" accessory={<Text variant="aside">Skipped</Text>} />
      </Surface>
    );
  return (
    <Surface role="group" aria-label={name}>
      <Row chevron title={name} onPress={() => router.push(`/records/${id}`)} />
      <View>
        {sets.map((set) => (
          <Touchable key={set.id} style={styles.set} onPress={() => onCorrect(set)}>
            <Text aria-hidden variant="aside" style={styles.number}>
              {numbered.indexOf(set) + 1 || ''}
            </Text>
            <Text tone="settled">{formatSet(set, unitOf(logbook), loading)}</Text>
            {recordSets.includes(set) && <RecordStar />}
            <Text variant="aside" style={styles.note}>
              {noteOn(set)}
            </Text>
          </Touchable>
        ))}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  set: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  number: { minWidth: space.lg },
  note: { flex: 1, textAlign: 'right' },
});
