import { allPersonalRecords } from '@tracker/domain/analysis/records';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { formatSet } from '@tracker/domain/wording/loads';
import { wordOtherBest } from '@tracker/domain/wording/records';
import { router } from 'expo-router';
import { type ReactNode } from 'react';
import { Empty } from '@/components/layout/empty';
import { Row } from '@/components/layout/row';
import { ListScreen } from '@/components/layout/screen';
import { useToday } from '@/state/clock';
import { useLogbook, useUnit } from '@/state/logbook';

export function RecordsTab({ tabs }: { tabs: ReactNode }) {
  const logbook = useLogbook();
  const unit = useUnit();
  const today = useToday();
  const records = allPersonalRecords(logbook);
  return (
    <ListScreen
      title="Progress"
      list={{
        data: records,
        keyExtractor: ({ exercise }) => exercise.id,
        ListEmptyComponent: (
          <Empty title="No records yet" message="A lift’s first session sets its baseline." />
        ),
        renderItem: ({ item: { exercise, record } }) => (
          <Row
            title={exercise.name}
            subtitle={wordOtherBest(record, unit, today)}
            value={formatSet(record.top, unit, exercise.loading)}
            detail={formatShortDate(record.dated(record.top).date, today)}
            onPress={() => router.push(`/records/${exercise.id}`)}
          />
        ),
      }}
    >
      {tabs}
    </ListScreen>
  );
}
