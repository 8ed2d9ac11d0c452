import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { wordingContextOf } from '@tracker/domain/coach/wording/phrases';
import type { SetLog } from '@tracker/domain/schema/session';
import { partnersOf } from '@tracker/domain/session/order';
import { wordToday } from '@tracker/domain/session/wording';
import { formatSets } from '@tracker/domain/wording/loads';
import { listOf } from '@tracker/domain/wording/numbers';
import { Heading, Text } from '@/components/text';
import { useIsCramped } from '@/screens/session/use-cramped';
import { size, space, typography } from '@/theme/tokens';
import type { ExerciseView } from './exercise-view';

const TITLE_LETTER_WIDTH = typography.title.fontSize / 2;

interface LinesProps {
  name: string;
  facts: readonly string[];
  note: string | undefined;
}

function Lines({ name, facts, note }: LinesProps) {
  const { width } = useWindowDimensions();
  const isCramped = useIsCramped();
  // A long name steps down a size, so that the rows start at the same height for every exercise.
  const fitsLarge = !isCramped && name.length * TITLE_LETTER_WIDTH <= width - 2 * size.margin;
  return (
    <View style={[styles.heading, !isCramped && styles.roomy]}>
      <View style={isCramped ? styles.crampedTitle : styles.title}>
        <Heading level={1} variant={fitsLarge ? 'title' : 'heading'}>
          {name}
        </Heading>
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
    </View>
  );
}

interface ExerciseHeadingProps {
  view: ExerciseView;
  lastTime: readonly SetLog[];
}

export function ExerciseHeading({ view, lastTime }: ExerciseHeadingProps) {
  const { logbook, logged, performance, exercise, unit } = view;
  const partners = partnersOf(logged, performance.entry.key).map(
    ({ entry }) => exerciseOf(logbook, entry.exerciseId).name,
  );
  const facts = [
    lastTime.length > 0 && `Last time ${formatSets(lastTime, unit, exercise.loading)}`,
    wordToday(performance.entry, wordingContextOf(logbook, exercise.id, logged.session.date)) ||
      (!lastTime.length && 'First time'),
    partners.length > 0 && `Superset with ${listOf(partners)}`,
  ];
  const note = logbook.tables.exerciseSetting.get(exercise.id)?.note;
  return <Lines name={exercise.name} facts={facts.flatMap((fact) => fact || [])} note={note} />;
}

const styles = StyleSheet.create({
  heading: { gap: space.xxs },
  roomy: { paddingTop: space.lg, paddingBottom: space.sm },
  crampedTitle: { marginTop: space.xxs },
  title: { minHeight: typography.title.lineHeight, justifyContent: 'flex-end' },
});
