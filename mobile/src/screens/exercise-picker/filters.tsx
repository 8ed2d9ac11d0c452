import { EQUIPMENT_LABELS, MUSCLE_LABELS } from '@tracker/domain/catalog/labels';
import type { ExerciseQuery } from '@tracker/domain/catalog/search';
import { EQUIPMENT, MUSCLES } from '@tracker/domain/schema/exercise';
import { Chips } from '@/components/controls/chips';
import { optionsOf } from '@/components/controls/options';

const MUSCLE_FILTERS = [
  { value: undefined, label: 'All muscles' },
  ...optionsOf(MUSCLES, MUSCLE_LABELS),
];
const EQUIPMENT_FILTERS = [
  { value: undefined, label: 'All equipment' },
  ...optionsOf(EQUIPMENT, EQUIPMENT_LABELS),
];

type Choice = Pick<ExerciseQuery, 'muscle' | 'equipment'>;

export function Filters({
  muscle,
  equipment,
  onChange,
}: Choice & { onChange: (choice: Choice) => void }) {
  return (
    <>
      <Chips
        scroll
        label="Muscle filter"
        options={MUSCLE_FILTERS}
        value={muscle}
        onChange={(muscle) => onChange({ muscle })}
      />
      <Chips
        scroll
        label="Equipment filter"
        options={EQUIPMENT_FILTERS}
        value={equipment}
        onChange={(equipment) => onChange({ equipment })}
      />
    </>
  );
}
