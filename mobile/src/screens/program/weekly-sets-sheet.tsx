import { setsByMuscle } from '@tracker/domain/analysis/volume';
import { addDays, weekOf } from '@tracker/domain/calendar';
import { MUSCLE_LABELS } from '@tracker/domain/catalog/labels';
import { weeklySetsByMuscle } from '@tracker/domain/program/volume';
import { MUSCLES } from '@tracker/domain/schema/exercise';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { useState } from 'react';
import { Chips } from '@/components/controls/chips';
import { Row } from '@/components/layout/row';
import { Rows } from '@/components/layout/surface';
import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/text';
import { useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';

const VIEWS = ['Planned', 'This week', 'Last week'] as const;
const OPTIONS = VIEWS.map((view) => ({ value: view, label: view }));

interface WeeklySetsSheetProps {
  first: (typeof VIEWS)[number];
  onClose: () => void;
}

export function WeeklySetsSheet({ first, onClose }: WeeklySetsSheetProps) {
  const logbook = useLogbook();
  const today = useToday();
  const [view, setView] = useState(first);
  const sets = {
    Planned: weeklySetsByMuscle(logbook, today),
    'This week': setsByMuscle(logbook, weekOf(today)),
    'Last week': setsByMuscle(logbook, weekOf(addDays(today, -7))),
  };
  // The same rows in every view, so that a muscle that had nothing shows as such.
  const muscles = MUSCLES.filter((muscle) => VIEWS.some((each) => sets[each].has(muscle)));
  return (
    <Sheet title="Sets a week" onClose={onClose}>
      <Chips fill label="Week" options={OPTIONS} value={view} onChange={setView} />
      <Text variant="aside">
        {view === 'Planned'
          ? 'By each exercise’s main muscle'
          : 'Work sets done. A helping muscle has half.'}
      </Text>
      <Rows>
        {muscles.map((muscle) => (
          <Row
            key={muscle}
            title={MUSCLE_LABELS[muscle]}
            value={formatNumber(sets[view].get(muscle) ?? 0, 1)}
          />
        ))}
      </Rows>
    </Sheet>
  );
}
