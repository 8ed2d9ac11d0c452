import { LEADING_PLACES } from '../../analysis/main-lifts';
import { dayNumber, type DateRange, type LocalDate } from '../../calendar';
import { isLowerBody } from '../../catalog/traits';
import { lastOf } from '../../collections';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { prescriptionOf } from '../../prescription/scheme';
import { setupOf } from '../../prescription/setup';
import { MAX_NAME_LENGTH } from '../../schema/fields';
import type { DraftExercise, DraftProgram, DraftWorkout } from '../edit/drafts';
import { defaultPrescription, MAX_EXERCISES } from '../edit/edit-exercises';
import { usualExercisesOf, type Habit } from './habits';
import { loggedTargets } from './logged-targets';
import { modelDayOf } from './model-day';
import { rotationIn } from './rotation';
import { trainingDaysIn, type TrainingDay } from './training-days';

export interface Routine extends DraftProgram {
  /** The days that it rests on. */
  read: DateRange;
}

function nameOf(habit: Habit) {
  const [{ muscles }] = habit;
  const share = muscles.filter(isLowerBody).length / muscles.length;
  const given = habit.find(({ name }) => name)?.name;
  return given ?? (share >= 0.5 ? 'Lower' : share <= 0.2 ? 'Upper' : 'Full body');
}

/** `Upper A` and `Upper B` where two are called `Upper`. */
const toldApart = (workouts: readonly DraftWorkout[]) =>
  workouts.map((workout) => {
    const namesakes = workouts.filter(({ name }) => name === workout.name);
    if (namesakes.length === 1) return workout;
    const letter = String.fromCharCode('A'.charCodeAt(0) + namesakes.indexOf(workout));
    return { ...workout, name: `${workout.name.slice(0, MAX_NAME_LENGTH - 2)} ${letter}` };
  });

function exercisesOf(logbook: Logbook, habit: Habit, days: readonly TrainingDay[]) {
  const newestFirst = [...days].reverse();
  return usualExercisesOf(habit)
    .slice(0, MAX_EXERCISES)
    .flatMap((exerciseId, place, ids): DraftExercise | [] => {
      const liftOn = ({ lifts }: TrainingDay) => lifts.get(exerciseId) ?? [];
      const model = modelDayOf(newestFirst.flatMap(liftOn), habit.flatMap(liftOn));
      const setup = setupOf(logbook, exerciseId, habit[0].date);
      const targets = model && loggedTargets(model, setup);
      if (!targets) return [];
      const { restSec } = defaultPrescription(logbook, setup.exercise, place < LEADING_PLACES);
      const { plan = { ...targets, restSec } } = model.performance.entry;
      const linked = habit.filter((day) => isSuperset(day, exerciseId, ids[place + 1]));
      const linkedToNext = 2 * linked.length > habit.length;
      return { exerciseId, ...prescriptionOf(plan), linkedToNext };
    });
}

function isSuperset({ lifts }: TrainingDay, first: string, second: string | undefined) {
  const ids = [...lifts.keys()];
  return lifts.get(first)?.performance.entry.linkedToNext && ids[ids.indexOf(first) + 1] === second;
}

/** One log makes one program. Its order depends on the day, so two days must not share its records. */
function idOf({ tables }: Logbook, { session }: LoggedSession, today: LocalDate) {
  const ofLog = `routine-${session.startedAt}`;
  const stored = [...tables.program.keys()].find((id) => id.startsWith(ofLog));
  return stored ?? `${ofLog}-${dayNumber(today)}`;
}

/** The program that the last weeks of `sessions` follow, as it goes on from `today`. */
export function routineIn(
  logbook: Logbook,
  sessions: readonly LoggedSession[],
  today: LocalDate,
): Routine | undefined {
  const days = trainingDaysIn(logbook, sessions);
  const [first, newest] = [days[0], lastOf(sessions)];
  if (!first || !newest) return undefined;
  const { cadence, turns } = rotationIn(days, today);
  const workouts = turns.map(({ habit, weekdays }) => ({
    name: nameOf(habit),
    weekdays,
    exercises: exercisesOf(logbook, habit, days),
  }));
  return {
    id: idOf(logbook, newest, today),
    name: 'From your log',
    cadence,
    read: { first: first.date, last: newest.session.date },
    workouts: toldApart(workouts),
  };
}
