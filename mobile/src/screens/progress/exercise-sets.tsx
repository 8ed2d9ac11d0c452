import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { compact } from '@tracker/domain/collections';
import type { Logbook, Performance } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import type { EffortScale } from '@tracker/domain/schema/athlete';
import type { SetKind, SetLog } from '@tracker/domain/schema/session';
import { effortScaleOf, wordEffort } from '@tracker/domain/session/effort';
import { formatSet } from '@tracker/domain/wording/loads';
import { Touchable } from '@/components/controls/touchable';
import { Row } from '@/components/layout/row';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';
import { RecordStar } from './record-star';

const KIND_NOTES: Record<SetKind, string | undefined> = {
  warmup: 'Warm-up',
  work: undefined,
  added: 'Added',
  drop: 'Drop set',
};

const noteOn = ({ kind, repsLeft }: SetLog, scale: EffortScale) =>
  compact([KIND_NOTES[kind], repsLeft !== undefined && wordEffort(repsLeft, scale)]).join(', ');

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
  const { hurt, note } = performance.entry;
  const remark = [hurt && 'It hurt', note].filter(Boolean).join('. ') || undefined;
  const numbered = sets.filter(({ kind }) => kind !== 'warmup');
  if (!sets.length)
    return (
      <Surface>
        <Row
          title={name}
          subtitle={remark}
          tone="caption"
          accessory={<Text variant="aside">Skipped</Text>}
        />
      </Surface>
    );
  return (
    <Surface role="group" aria-label={name}>
      <Row chevron title={name} subtitle={remark} onPress={() => router.push(`/records/${id}`)} />
      <View>
        {sets.map((set) => (
          <Touchable key={set.id} style={styles.set} onPress={() => onCorrect(set)}>
            <Text aria-hidden variant="aside" style={styles.number}>
              {numbered.indexOf(set) + 1 || ''}
            </Text>
            <Text tone="settled">{formatSet(set, unitOf(logbook), loading)}</Text>
            {recordSets.includes(set) && <RecordStar />}
            <Text variant="aside" style={styles.note}>
              {noteOn(set, effortScaleOf(logbook))}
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
