import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { newRecordsOf } from '@tracker/domain/analysis/records';
import { liftSeries } from '@tracker/domain/analysis/series';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { Empty } from '@/components/layout/empty';
import { ListScreen } from '@/components/layout/screen';
import { useWordingContext } from '@/screens/coach/use-coach';
import { useLogbook } from '@/state/logbook';
import { ChartGate } from './chart-gate';
import { PerformanceRow } from './performance-row';
import { Trend } from './trend';

export function CurveScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const logbook = useLogbook();
  const { history } = logbook;
  const exercise = exerciseOf(logbook, id);
  const context = useWordingContext(exercise);
  const { unit } = context;
  const records = newRecordsOf(history, exercise);
  const series = useMemo(() => liftSeries(history, exercise, unit), [history, exercise, unit]);
  const performances = useMemo(
    () => [...(history.byExercise.get(id) ?? [])].reverse(),
    [history, id],
  );
  const events = performances
    .filter(({ session }) => records.has(session.id))
    .map(({ session }) => ({ date: session.date, kind: 'record' as const, label: 'Record' }));

  return (
    <ListScreen
      title={exercise.name}
      back="Back"
      list={{
        data: performances,
        keyExtractor: ({ session, entry }) => `${session.id}/${entry.key}`,
        ListEmptyComponent: (
          <Empty title="Not lifted yet" message="Its first session starts its records." />
        ),
        renderItem: ({ item }) => (
          <PerformanceRow
            performance={item}
            context={context}
            record={records.get(item.session.id)?.set}
          />
        ),
      }}
    >
      {series.points.length > 0 && (
        <ChartGate title="Curve over time">
          <Trend series={series} events={events} isUpBetter />
        </ChartGate>
      )}
    </ListScreen>
  );
}
