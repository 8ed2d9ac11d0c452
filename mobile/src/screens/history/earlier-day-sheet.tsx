import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { workoutsOf } from '@tracker/domain/logbook/plan';
import { workoutOwedOn } from '@tracker/domain/program/schedule/schedule-status';
import { localDate } from '@tracker/domain/schema/fields';
import { likelyTimes, timesForm } from '@tracker/domain/session/times';
import { agendaOf } from '@tracker/domain/today/agenda';
import { Chips } from '@/components/controls/chips';
import { Field } from '@/components/forms/field';
import { useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { useStartUnplanned, useStartWorkout } from '@/screens/session/use-start-workout';
import { deviceTimeZone } from '@/services/time-zone';
import { now, useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { TimesFields } from './times-fields';

const NO_PLAN = { value: '', label: 'Without a plan' };

/** For a workout that was done and not logged. Until one is chosen, it is the one that the date owed. */
export function EarlierDaySheet({ onClose }: { onClose: () => void }) {
  const logbook = useLogbook();
  const today = useToday();
  const startWorkout = useStartWorkout();
  const startUnplanned = useStartUnplanned();
  const timeZone = deviceTimeZone();
  const form = useZodForm(z.object({ times: timesForm(now, timeZone) }), {
    times: likelyTimes(logbook, today, timeZone, agendaOf(logbook, today).missed?.date),
  });
  const date = localDate.safeParse(useWatch({ control: form.control, name: 'times.date' })).data;
  const [chosenId, setChosenId] = useState<string>();
  const workouts = workoutsOf(logbook);
  const owed = date === undefined ? undefined : workoutOwedOn(logbook, date);
  const workoutId = chosenId ?? (owed && workouts.includes(owed) ? owed.id : NO_PLAN.value);

  const start = form.handleSubmit(({ times }) => {
    onClose();
    if (workoutId) startWorkout(workoutId, { times });
    else startUnplanned({ times });
  });
  return (
    <FormSheet
      title="Log an earlier day"
      submitLabel="Enter the sets"
      onSubmit={start}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <TimesFields control={form.control} />
      <Field label="Workout">
        <Chips
          label="Workout"
          options={[...workouts.map(({ id, name }) => ({ value: id, label: name })), NO_PLAN]}
          value={workoutId}
          onChange={setChosenId}
        />
      </Field>
    </FormSheet>
  );
}
