import { lastDays, readLift, type LiftLog } from '@tracker/domain/analysis/lift-log';
import { bestSetsByReps, newRecordsOf } from '@tracker/domain/analysis/records';
import { liftSeries } from '@tracker/domain/analysis/series';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { formatSet } from '@tracker/domain/wording/loads';
import { countOf } from '@tracker/domain/wording/numbers';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Icon } from '@/components/icon';
import { Empty } from '@/components/layout/empty';
import { Row } from '@/components/layout/row';
import { ListScreen } from '@/components/layout/screen';
import { Surface } from '@/components/layout/surface';
import { useWordingContext } from '@/screens/coach/use-coach';
import { Goal } from '@/screens/goal/goal';
import { useLogbook } from '@/state/logbook';
import { ChartGate } from './chart-gate';
import { PerformanceRow } from './performance-row';
import { Slips } from '@/screens/history/slips';
import { Trend } from './trend';

/** Older ones are dealt with as these are. */
const MOST_SLIPS = 2;

function BestSets({ log }: { log: LiftLog }) {
  const { unit, loading, today } = useWordingContext(log.setup.exercise);
  const [isUnfolded, setUnfolded] = useState(false);
  const bests = bestSetsByReps(log);
  if (bests.length < 2) return null;
  return (
    <Surface>
      <Row
        title="Best sets by reps"
        value={countOf(bests.length, 'set')}
        aria-expanded={isUnfolded}
        accessory={
          <Icon name={isUnfolded ? 'chevron-up' : 'chevron-down'} size={16} tone="caption" />
        }
        onPress={() => setUnfolded(!isUnfolded)}
      />
      {isUnfolded &&
        bests.map(({ set, date }) => (
          <Row
            key={set.id}
            title={formatSet(set, unit, loading)}
            value={formatShortDate(date, today)}
          />
        ))}
    </Surface>
  );
}

export function CurveScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const logbook = useLogbook();
  const exercise = exerciseOf(logbook, id);
  const context = useWordingContext(exercise);
  const log = readLift(logbook, id, context.today);
  const records = newRecordsOf(logbook, exercise);
  const series = liftSeries(log);
  const days = lastDays(log, log.count).reverse();
  const events = days
    .filter(({ performance }) => records.has(performance.session.id))
    .map(({ date }) => ({ date, kind: 'record' as const, label: 'Record' }));

  return (
    <ListScreen
      title={exercise.name}
      back="Back"
      list={{
        data: days,
        keyExtractor: ({ performance: { session, entry } }) => `${session.id}/${entry.key}`,
        ListEmptyComponent: (
          <Empty title="Not lifted yet" message="Its first session starts its records." />
        ),
        renderItem: ({ item: { performance } }) => (
          <PerformanceRow
            performance={performance}
            context={context}
            record={records.get(performance.session.id)?.set}
          />
        ),
      }}
    >
      {series.points.length > 0 && (
        <ChartGate title="Curve over time">
          <Trend series={series} events={events} loading={exercise.loading} isUpBetter />
        </ChartGate>
      )}
      <Slips days={days.filter(({ slips }) => slips.length).slice(0, MOST_SLIPS)} />
      <Goal exercise={exercise} />
      <BestSets log={log} />
    </ListScreen>
  );
}
