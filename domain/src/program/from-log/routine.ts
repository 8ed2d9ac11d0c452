import { dayOf } from '../../analysis/lift-log';
import { LEADING_PLACES } from '../../analysis/main-lifts';
import { addDays, type DateRange } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { isLowerBody } from '../../catalog/traits';
import { lastOf } from '../../collections';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { within } from '../../logbook/sessions';
import { prescriptionOf } from '../../prescription/scheme';
import { MAX_NAME_LENGTH } from '../../schema/fields';
import type { DraftProgram, DraftWorkout } from '../edit/drafts';
import { defaultPrescription, MAX_EXERCISES } from '../edit/edit-exercises';
import { MAX_WORKOUTS } from '../edit/edit-workouts';
import { exerciseIdsOf, habitsIn, isNamed, liftedIn, type Habit } from './habits';
import { loggedTargets } from './logged-targets';

const DAYS_READ = 28;

export interface Routine extends DraftProgram {
  /** The days that it rests on. */
  read: DateRange;
}

function nameOf(logbook: Logbook, model: LoggedSession) {
  if (isNamed(model)) return model.session.name;
  const muscles = exerciseIdsOf(model).map((id) => exerciseOf(logbook, id).muscle);
  const share = muscles.filter(isLowerBody).length / muscles.length;
  return share >= 0.5 ? 'Lower' : share <= 0.2 ? 'Upper' : 'Full body';
}

const inWeekOrder = (workouts: readonly DraftWorkout[]) => [
  ...workouts
    .filter(({ weekdays }) => weekdays.length)
    .sort((a, b) => Math.min(...a.weekdays) - Math.min(...b.weekdays)),
  ...workouts.filter(({ weekdays }) => !weekdays.length),
];

/** `Upper A` and `Upper B` where two are called `Upper`. */
const toldApart = (workouts: readonly DraftWorkout[]) =>
  workouts.map((workout) => {
    const namesakes = workouts.filter(({ name }) => name === workout.name);
    if (namesakes.length === 1) return workout;
    const letter = String.fromCharCode('A'.charCodeAt(0) + namesakes.indexOf(workout));
    return { ...workout, name: `${workout.name.slice(0, MAX_NAME_LENGTH - 2)} ${letter}` };
  });

/** The model's exercises, each as it was last done. */
function exercisesOf(logbook: Logbook, { model, since }: Habit) {
  const later = since.flatMap(liftedIn);
  return liftedIn(model)
    .slice(0, MAX_EXERCISES)
    .flatMap((modelled, place) => {
      const exercise = exerciseOf(logbook, modelled.entry.exerciseId);
      const performance = later.find(({ entry }) => entry.exerciseId === exercise.id) ?? modelled;
      const usual = defaultPrescription(logbook, exercise, place < LEADING_PLACES);
      const day = dayOf(logbook, performance);
      const targets = day && loggedTargets(day, exercise.loading, usual.restSec);
      if (!targets) return [];
      const { plan = targets } = performance.entry;
      return { exerciseId: exercise.id, ...prescriptionOf(plan) };
    });
}

/** The program that the last four weeks of `sessions` follow. */
export function routineIn(
  logbook: Logbook,
  sessions: readonly LoggedSession[],
): Routine | undefined {
  const newest = lastOf(sessions)?.session;
  if (!newest) return undefined;
  const read = { first: addDays(newest.date, 1 - DAYS_READ), last: newest.date };
  const workouts = habitsIn(within(sessions, read), read.last).map((habit) => ({
    name: nameOf(logbook, habit.model),
    weekdays: habit.weekdays,
    exercises: exercisesOf(logbook, habit),
  }));
  if (!workouts.length) return undefined;
  return {
    id: `routine-${newest.startedAt}`,
    name: 'From your log',
    read,
    workouts: toldApart(inWeekOrder(workouts)).slice(0, MAX_WORKOUTS),
  };
}
