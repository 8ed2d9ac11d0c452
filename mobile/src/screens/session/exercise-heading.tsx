import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { SetLog } from '@tracker/domain/schema/session';
import { partnersOf } from '@tracker/domain/session/order';
import { wordToday } from '@tracker/domain/session/wording';
import { formatSets } from '@tracker/domain/wording/loads';
import { listOf } from '@tracker/domain/wording/numbers';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Heading, Text } from '@/components/text';
import { size, space, typography } from '@/theme/tokens';
import type { Stage } from './stage';
import { useIsCramped } from './use-cramped';

const TITLE_LETTER_WIDTH = typography.title.fontSize / 2;

interface ExerciseHeadingProps {
  stage: Stage;
  lastTime: readonly SetLog[];
}

export function ExerciseHeading({ stage, lastTime }: ExerciseHeadingProps) {
  const { logbook, logged, performance, exercise, unit } = stage;
  const { width } = useWindowDimensions();
  const isCramped = useIsCramped();
  // A long name steps down a size, so that the rows start at the same height for every exercise.
  const fitsLarge =
    !isCramped && exercise.name.length * TITLE_LETTER_WIDTH <= width - 2 * size.margin;
  const today = wordToday(performance.entry, unit, exercise.loading);
  const partners = partnersOf(logged, performance.entry.key).map(
    ({ entry }) => exerciseOf(logbook, entry.exerciseId).name,
  );
  const note = logbook.tables.exerciseSetting.get(exercise.id)?.note;
  return (
    <View style={[styles.heading, !isCramped && styles.roomy]}>
      <View style={isCramped ? styles.crampedTitle : styles.title}>
        <Heading level={1} variant={fitsLarge ? 'title' : 'heading'}>
          {exercise.name}
        </Heading>
      </View>
      {lastTime.length > 0 && (
        <Text variant="aside">Last time {formatSets(lastTime, unit, exercise.loading)}</Text>
      )}
      {(today || !lastTime.length) && <Text variant="aside">{today || 'First time'}</Text>}
      {partners.length > 0 && <Text variant="aside">Superset with {listOf(partners)}</Text>}
      {note ? (
        <Text variant="aside" tone="settled" numberOfLines={3}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xxs },
  roomy: { paddingTop: space.lg, paddingBottom: space.sm },
  crampedTitle: { marginTop: space.xxs },
  title: { minHeight: typography.title.lineHeight, justifyContent: 'flex-end' },
});
