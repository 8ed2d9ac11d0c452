import { restoreExercise } from '@tracker/domain/session/exercises';
import { lastTimeOf, recordRowIds } from '@tracker/domain/session/hints';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type LayoutRectangle } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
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
import { WarmUp } from './warm-up';

/** The heights of the header and the dock, which lie over the page. */
export interface Covered {
  top: number;
  bottom: number;
}

/** Scrolls only when the current row would be under the dock, and only as far as it has to. */
function useRowInView(position: number, count: number, { top, bottom }: Covered) {
  const page = useRef<ScrollView>(null);
  const view = useRef({ height: 0, offset: 0 });
  const [list, setList] = useState<LayoutRectangle>();
  const animated = !useReducedMotion();
  useEffect(() => {
    const { height, offset } = view.current;
    if (!list || position === 0) return;
    const rowHeight = list.height / count;
    const y = list.y + position * rowHeight + bottom - height;
    if (y > offset && height - top - bottom >= rowHeight) page.current?.scrollTo({ y, animated });
  }, [position, count, list, top, bottom, animated]);
  return { page, view, setList };
}

interface ExercisePageProps {
  stage: Stage;
  logging: Logging;
  covered: Covered;
}

export function ExercisePage({ stage, logging, covered }: ExercisePageProps) {
  const { logbook, logged, performance, rows, current } = stage;
  const commit = useCommit();
  const air = useIsCramped() ? space.xs : space.lg;
  const { page, view, setList } = useRowInView(
    current ? numberOf(stage, current) : 0,
    rows.length,
    covered,
  );
  const lastTime = lastTimeOf(logbook, performance);
  const records = recordRowIds(logbook, logged, rows);
  return (
    <ScrollView
      ref={page}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      scrollEventThrottle={100}
      onLayout={({ nativeEvent }) => (view.current.height = nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => (view.current.offset = nativeEvent.contentOffset.y)}
      contentContainerStyle={[
        styles.page,
        { paddingTop: covered.top + air, paddingBottom: covered.bottom },
      ]}
    >
      <View style={{ paddingBottom: air }}>
        <ExerciseHeading stage={stage} lastTime={lastTime} />
      </View>
      <WarmUp stage={stage} />
      <View onLayout={({ nativeEvent }) => setList(nativeEvent.layout)}>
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
