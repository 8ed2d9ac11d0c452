import { weighInsOf } from '@tracker/domain/logbook/body-weight';
import { bodyWeightSeries } from '@tracker/domain/nutrition/weight-trend';
import { unitOf } from '@tracker/domain/logbook/settings';
import type { WeighIn } from '@tracker/domain/schema/nutrition';
import { formatDay } from '@tracker/domain/wording/dates';
import { formatBodyWeight } from '@tracker/domain/wording/loads';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Empty } from '@/components/layout/empty';
import { Row } from '@/components/layout/row';
import { ListScreen } from '@/components/layout/screen';
import { useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { ChartGate } from './chart-gate';
import { Trend } from './trend';
import { WeighInSheet } from './weigh-in-sheet';

export function WeightTab({ tabs }: { tabs: ReactNode }) {
  const logbook = useLogbook();
  const today = useToday();
  const [sheet, setSheet] = useState<{ editing?: WeighIn }>();
  const newestFirst = [...weighInsOf(logbook)].reverse();
  const series = bodyWeightSeries(logbook);

  return (
    <>
      <ListScreen
        title="Progress"
        list={{
          data: newestFirst,
          keyExtractor: ({ id }) => id,
          ListEmptyComponent: <Empty title="No weigh-ins yet" />,
          renderItem: ({ item }) => (
            <Row
              title={formatDay(item.id, today)}
              value={formatBodyWeight(item.weightKg, unitOf(logbook))}
              onPress={() => setSheet({ editing: item })}
            />
          ),
        }}
      >
        {tabs}
        <ChartGate title="Weight over time">
          <Trend series={series} />
        </ChartGate>
        <Button label="Add weigh-in" onPress={() => setSheet({})} />
      </ListScreen>
      {sheet && <WeighInSheet editing={sheet.editing} onClose={() => setSheet(undefined)} />}
    </>
  );
}
