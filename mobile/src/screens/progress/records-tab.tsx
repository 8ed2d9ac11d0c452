import { unbroken } from '@tracker/domain/wording/text';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { readLift } from '@tracker/domain/analysis/lift-log';
import { liftedExercises, personalRecordOf } from '@tracker/domain/analysis/records';
import { liftSeries } from '@tracker/domain/analysis/series';
import type { LocalDate } from '@tracker/domain/calendar';
import { searchExercises } from '@tracker/domain/catalog/search';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { formatSet } from '@tracker/domain/wording/loads';
import { wordOtherBest } from '@tracker/domain/wording/records';
import { Sparkline } from '@/components/charts/sparkline';
import { SearchField } from '@/components/forms/search-field';
import { Empty } from '@/components/layout/empty';
import { Row } from '@/components/layout/row';
import { ListScreen } from '@/components/layout/screen';
import { Span } from '@/components/text';
import { useToday } from '@/state/clock';
import { useFeature } from '@/state/feature';
import { useLogbook } from '@/state/logbook';

/** About three months of a weekly lift. */
const SPARKLINE_DAYS = 12;

interface RecordRowProps {
  exercise: Exercise;
  logbook: Logbook;
  today: LocalDate;
  hasChart: boolean;
}

/** A record takes a pass over its lift's whole history, so only the rows in view work theirs out. */
function RecordRow({ exercise, logbook, today, hasChart }: RecordRowProps) {
  const open = () => router.push(`/records/${exercise.id}`);
  const record = personalRecordOf(logbook, exercise);
  if (!record) return <Row title={exercise.name} subtitle="No record yet" onPress={open} />;
  const unit = unitOf(logbook);
  const points = hasChart
    ? liftSeries(readLift(logbook, exercise.id, today), SPARKLINE_DAYS).points
    : [];
  return (
    <Row
      title={exercise.name}
      subtitle={
        <>
          <Span tone="text">{unbroken(formatSet(record.top, unit, exercise.loading))}</Span>
          {` on ${formatShortDate(record.dated(record.top).date, today)}\n`}
          {unbroken(wordOtherBest(record, unit, today))}
        </>
      }
      accessory={points.length > 1 && <Sparkline values={points.map(({ value }) => value)} />}
      onPress={open}
    />
  );
}

export function RecordsTab({ tabs }: { tabs: ReactNode }) {
  const logbook = useLogbook();
  const today = useToday();
  const { allowed } = useFeature('charts');
  const [text, setText] = useState('');
  const all = liftedExercises(logbook);
  const found = text.trim()
    ? searchExercises(logbook, { text }).filter(({ id }) => logbook.history.byExercise.has(id))
    : all;
  return (
    <ListScreen
      title="Progress"
      list={{
        data: found,
        keyExtractor: ({ id }) => id,
        ListEmptyComponent: all.length ? (
          <Empty title="No lift found" message="Only lifts that you have logged are here." />
        ) : (
          <Empty title="No records yet" message="A lift’s first session sets its baseline." />
        ),
        renderItem: ({ item }) => (
          <RecordRow exercise={item} logbook={logbook} today={today} hasChart={allowed} />
        ),
      }}
    >
      {tabs}
      {all.length > 0 && <SearchField label="Search records" value={text} onChangeText={setText} />}
    </ListScreen>
  );
}
