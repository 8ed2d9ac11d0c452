import { listOf } from '@tracker/domain/wording/text';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { wordingContextOf } from '@tracker/domain/coach/wording/phrases';
import type { SetLog } from '@tracker/domain/schema/session';
import { partnersOf } from '@tracker/domain/session/exercises/order';
import { wordToday } from '@tracker/domain/session/wording/wording';
import { formatSets } from '@tracker/domain/wording/loads';
import { Touchable } from '@/components/controls/touchable';
import { Icon } from '@/components/icon';
import { Heading, Text } from '@/components/text';
import { useIsCramped } from '@/screens/session/use-cramped';
import { size, space, typography } from '@/theme/tokens';
import type { ExerciseView } from './exercise-view';
import { RecallSheet } from './recall-sheet';

const TITLE_LETTER_WIDTH = typography.title.fontSize / 2;

interface LinesProps {
  name: string;
  facts: readonly string[];
  note: string;
  onPress: () => void;
}

function Lines({ name, facts, note, onPress }: LinesProps) {
  const { width } = useWindowDimensions();
  const isCramped = useIsCramped();
  // A long name steps down a size, so that the rows start at the same height for every exercise.
  const fitsLarge =
    !isCramped && name.length * TITLE_LETTER_WIDTH <= width - 2 * size.margin - space.xl;
  return (
    <View style={[styles.heading, !isCramped && styles.roomy]}>
      <View style={isCramped ? styles.crampedTitle : styles.title}>
        <Heading level={1} variant={fitsLarge ? 'title' : 'heading'} style={styles.name}>
          {name}
        </Heading>
        <Icon name="chevron-forward" size={16} tone="caption" />
      </View>
      {facts.map((fact, line) => (
        <Text key={line} variant="aside">
          {fact}
        </Text>
      ))}
      {note ? (
        <Text variant="aside" tone="settled" numberOfLines={3}>
          {note}
        </Text>
      ) : null}
      <Touchable
        aria-label={`History of ${name}`}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
}

interface ExerciseHeadingProps {
  view: ExerciseView;
  lastTime: readonly SetLog[];
}

export function ExerciseHeading({ view, lastTime }: ExerciseHeadingProps) {
  const { logbook, logged, performance, exercise, unit } = view;
  const [isRecalling, setRecalling] = useState(false);
  const partners = partnersOf(logged, performance.entry.key).map(
    ({ entry }) => exerciseOf(logbook, entry.exerciseId).name,
  );
  const facts = [
    lastTime.length > 0 && `Last time ${formatSets(lastTime, unit, exercise.loading)}`,
    wordToday(performance.entry, wordingContextOf(logbook, exercise.id, logged.session.date)) ||
      (!lastTime.length && 'First time'),
    partners.length > 0 && `Superset with ${listOf(partners)}`,
  ];
  const notes = [logbook.tables.exerciseSetting.get(exercise.id)?.note, performance.entry.note];
  return (
    <>
      <Lines
        name={exercise.name}
        facts={facts.flatMap((fact) => fact || [])}
        note={notes.filter(Boolean).join('\n')}
        onPress={() => setRecalling(true)}
      />
      {isRecalling && <RecallSheet view={view} onClose={() => setRecalling(false)} />}
    </>
  );
}

const TITLE_LINE = { flexDirection: 'row', alignItems: 'center', gap: space.xs } as const;

const styles = StyleSheet.create({
  heading: { gap: space.xxs },
  roomy: { paddingTop: space.lg, paddingBottom: space.sm },
  name: { flexShrink: 1 },
  crampedTitle: { ...TITLE_LINE, marginTop: space.xxs },
  title: { ...TITLE_LINE, minHeight: typography.title.lineHeight },
});
