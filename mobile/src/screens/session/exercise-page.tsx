import { restoreExercise } from '@tracker/domain/session/exercises';
import { lastTimeOf, recordRowIds } from '@tracker/domain/session/hints';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Inline } from '@/components/stack';
import { Text } from '@/components/text';
import { useCommit } from '@/state/commit';
import { size, space } from '@/theme/tokens';
import { ExerciseActions } from './exercise-actions';
import { ExerciseHeading } from './exercise-heading';
import { SetRow } from './set-row';
import { numberOf, type Stage } from './stage';
import { useIsCramped } from './use-cramped';
import type { Logging } from './use-logging';
import { useRowInView, type Covered } from './use-row-in-view';
import { WarmUp } from './warm-up';

interface ExercisePageProps {
  stage: Stage;
  logging: Logging;
  covered: Covered;
}

export function ExercisePage({ stage, logging, covered }: ExercisePageProps) {
  const { logbook, logged, performance, rows, current } = stage;
  const commit = useCommit();
  const air = useIsCramped() ? 0 : space.lg;
  const position = { number: current ? numberOf(stage, current) : 0, count: rows.length };
  const { pageProps, onLeadLayout, onListLayout } = useRowInView(position, covered);
  const lastTime = lastTimeOf(logbook, performance);
  const records = recordRowIds(logbook, logged, rows);
  return (
    <ScrollView
      {...pageProps}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.page,
        { paddingTop: covered.top, paddingBottom: covered.bottom },
      ]}
    >
      <View onLayout={onLeadLayout}>
        <View style={{ paddingTop: air, paddingBottom: air / 2 }}>
          <ExerciseHeading stage={stage} lastTime={lastTime} />
        </View>
        <WarmUp stage={stage} />
      </View>
      <View onLayout={onListLayout}>
        {rows.map((row, position) => (
          <SetRow
            key={row.id}
            {...{ stage, row, logging }}
            lastTime={lastTime[position]}
            isRecord={records.has(row.id)}
          />
        ))}
      </View>
      {performance.entry.skipped && (
        <Inline spread>
          <Text tone="caption">{rows.length ? 'Ended early' : 'Skipped'}</Text>
          <Button
            kind="text"
            label="Restore"
            onPress={() => commit(restoreExercise(performance))}
          />
        </Inline>
      )}
      <ExerciseActions stage={stage} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ page: { paddingHorizontal: size.margin } });
