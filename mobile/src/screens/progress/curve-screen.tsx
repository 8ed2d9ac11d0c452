import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { newRecordsOf } from '@tracker/domain/history/records';
import { liftedSets } from '@tracker/domain/logbook/sets';
import { formatDay } from '@tracker/domain/wording/dates';
import { formatSets } from '@tracker/domain/wording/loads';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { Empty } from '@/components/empty';
import { Row } from '@/components/row';
import { ListScreen } from '@/components/screen';
import { useToday } from '@/state/clock';
import { useLogbook, useUnit } from '@/state/logbook';
import { ChartGate } from './chart-gate';
import { LiftTrend } from './lift-trend';
import { RecordStar } from './record-star';

export function CurveScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const logbook = useLogbook();
  const unit = useUnit();
  const today = useToday();
  const { history } = logbook;
  const exercise = exerciseOf(logbook, id);
  const records = newRecordsOf(history, exercise);
  const performances = useMemo(
    () => [...(history.byExercise.get(id) ?? [])].reverse(),
    [history, id],
  );

  return (
    <ListScreen
      title={exercise.name}
      back="Back"
      list={{
        data: performances,
        keyExtractor: ({ session, entry }) => `${session.id}/${entry.key}`,
        ListEmptyComponent: <Empty title="Not lifted yet" />,
        renderItem: ({ item }) => {
          const sets = liftedSets(item);
          const isRecord = sets.some((set) => set === records.get(item.session.id)?.set);
          return (
            <Row
              title={formatDay(item.session.date, today)}
              value={
                <>
                  {isRecord && <RecordStar />} {formatSets(sets, unit, exercise.loading)}
                </>
              }
              onPress={() => router.push(`/history/${item.session.id}`)}
            />
          );
        },
      }}
    >
      <ChartGate title="Curve over time">
        <LiftTrend history={history} exercise={exercise} unit={unit} />
      </ChartGate>
    </ListScreen>
  );
}
