import { splitFor } from '@tracker/domain/program/generate/splits';
import { WEEKDAY_NAMES } from '@tracker/domain/wording/dates';
import { useWatch } from 'react-hook-form';
import { Surface } from '@/components/layout/surface';
import { DayRow } from '@/screens/program/day-row';
import type { TrainingFieldsProps } from './training-fields';

/** The week that the chosen number of days gives. */
export function WeekPreview({ control }: TrainingFieldsProps) {
  const workouts = splitFor(useWatch({ control, name: 'daysPerWeek' }));
  return (
    <Surface>
      {WEEKDAY_NAMES.map((day, weekday) => (
        <DayRow
          key={day}
          day={day}
          workoutName={workouts.find((workout) => workout.weekday === weekday)?.name}
        />
      ))}
    </Surface>
  );
}
