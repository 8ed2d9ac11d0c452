import { topIndexOf } from '@tracker/domain/prescription/scheme';
import type { CycleWeek } from '@tracker/domain/program/cycle';
import { formatLoad } from '@tracker/domain/wording/loads';
import { formatWeightedSets } from '@tracker/domain/wording/schemes';
import { Chips } from '@/components/controls/chips';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { useUnit } from '@/state/logbook';

interface WeekChipsProps {
  cycle: readonly CycleWeek[];
  value: number;
  onChange: (week: number) => void;
}

export function WeekChips({ cycle, ...choice }: WeekChipsProps) {
  // Bare numbers after the first, so that the chosen one is in sight among sixteen.
  const options = cycle.map(({ isDeload }, week) => {
    const number = `${week + 1}${isDeload ? ', deload' : ''}`;
    const spoken = `Week ${number}`;
    return { value: week, label: week ? number : spoken, spoken };
  });
  return cycle.length > 1 ? <Chips tabs label="Week" options={options} {...choice} /> : null;
}

/** One week's workouts in real weights. */
export function WeekWorkouts({ week }: { week: CycleWeek | undefined }) {
  const unit = useUnit();
  return week?.workouts.map(({ workout, exercises }) => (
    <Section key={workout.id} quiet title={workout.name}>
      <Surface role="group" aria-label={workout.name}>
        {exercises.map(({ planned, exercise, prescription, weightsKg }) => (
          <Row
            key={planned.id}
            title={exercise.name}
            value={formatLoad(weightsKg[topIndexOf(prescription)] ?? 0, unit, exercise.loading)}
            subtitle={formatWeightedSets(prescription, weightsKg, unit)}
          />
        ))}
      </Surface>
    </Section>
  ));
}
