import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { compact } from '@tracker/domain/collections';
import type { Logbook, Performance } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import type { EffortScale } from '@tracker/domain/schema/athlete';
import type { SetKind, SetLog } from '@tracker/domain/schema/session';
import { effortScaleFor, wordEffort } from '@tracker/domain/session/sets/effort';
import { formatSet } from '@tracker/domain/wording/loads';
import { Button } from '@/components/controls/button';
import { Touchable } from '@/components/controls/touchable';
import { Row } from '@/components/layout/row';
import { Inline } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { space } from '@/theme/tokens';
import { RecordStar } from '@/screens/progress/record-star';

const KIND_NOTES: Record<SetKind, string | undefined> = {
  warmup: 'Warm-up',
  work: undefined,
  added: 'Added',
  drop: 'Drop set',
};

const QUIET = { kind: 'text', tone: 'caption', compact: true } as const;

/** A set counts as added only where there was a plan to add it to. */
const noteOn = ({ kind, plannedId, repsLeft }: SetLog, scale: EffortScale) =>
  compact([
    (kind !== 'added' || plannedId !== undefined) && KIND_NOTES[kind],
    repsLeft !== undefined && wordEffort(repsLeft, scale),
  ]).join(', ');

interface ExerciseSetsProps {
  logbook: Logbook;
  performance: Performance;
  recordSets: readonly SetLog[];
  onCorrect: (set: SetLog) => void;
  onAdd: () => void;
  onRemove: () => void;
}

/** An exercise of a past session. Its name opens its curve, and a set opens its correction. */
export function ExerciseSets(props: ExerciseSetsProps) {
  const { logbook, performance, recordSets, onCorrect, onAdd, onRemove } = props;
  const { id, name, loading } = exerciseOf(logbook, performance.entry.exerciseId);
  const sets = performance.sets.filter(({ validated }) => validated);
  const { hurt, note } = performance.entry;
  const remark = [hurt && 'It hurt', note].filter(Boolean).join('. ') || undefined;
  const numbered = sets.filter(({ kind }) => kind !== 'warmup');
  const add = (
    <Button
      {...QUIET}
      icon="add"
      label="Add set"
      aria-label={`Add set to ${name}`}
      onPress={onAdd}
    />
  );
  if (!sets.length)
    return (
      <Surface>
        <Row title={name} subtitle={remark ?? 'Skipped'} tone="caption" trailing={add} />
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
              {noteOn(set, effortScaleFor(logbook, performance, set))}
            </Text>
          </Touchable>
        ))}
        <Inline spread>
          {add}
          <Button {...QUIET} label="Remove" aria-label={`Remove ${name}`} onPress={onRemove} />
        </Inline>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  set: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  number: { minWidth: space.lg },
  note: { flex: 1, textAlign: 'right' },
});
