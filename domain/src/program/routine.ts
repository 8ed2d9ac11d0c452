import { median } from '../arithmetic';
import { addDays, daysBetween, weekdayOf, type DateRange, type LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { isLowerBody } from '../catalog/traits';
import { groupBy, lastOf, maxBy } from '../collections';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import { prescriptionOf } from '../logbook/plan';
import { liftedSets } from '../logbook/sets';
import { MAX_NAME_LENGTH } from '../schema/fields';
import { defaultPrescription, MAX_EXERCISES } from './edit-exercises';
import { MAX_WORKOUTS } from './edit-workouts';
import { loggedTargets } from './logged-targets';
import type { DraftProgram, DraftWorkout } from './replace';
import { LEADING_PLACES } from './volume';

const DAYS_READ = 28;
/** Two sessions are one workout when more than this share of the shorter's exercises is in both. */
const SHARED_EXERCISES = { named: 0.3, unnamed: 0.6 };
/** What the other apps call a session that has no routine. */
const STOCK_NAME = /^((early |late )?(morning|midday|afternoon|evening|night) )?workout\W*$/i;

type Sessions = readonly LoggedSession[];

export interface Routine extends DraftProgram {
  /** The days that it rests on. */
  read: DateRange;
}

const liftedIn = ({ performances }: LoggedSession) =>
  performances.filter((one) => liftedSets(one).length);
const exerciseIdsOf = (logged: LoggedSession) =>
  liftedIn(logged).map(({ entry }) => entry.exerciseId);
const sizeOf = (logged: LoggedSession) => liftedIn(logged).length;
const usualSizeOf = (sessions: Sessions) => median(sessions.map(sizeOf)) ?? 0;

const isNamed = ({ session }: LoggedSession) => !STOCK_NAME.test(session.name);

function isSameWorkout(a: LoggedSession, b: LoggedSession) {
  const areNamed = isNamed(a) && isNamed(b);
  if (areNamed && a.session.name !== b.session.name) return false;
  const [these, those] = [exerciseIdsOf(a), exerciseIdsOf(b)];
  const shared = these.filter((id) => those.includes(id)).length;
  return (
    shared / Math.min(these.length, those.length) > SHARED_EXERCISES[areNamed ? 'named' : 'unnamed']
  );
}

/** The sessions of each workout, which goes by its latest session that was not cut short. */
function workoutsIn(newestFirst: Sessions) {
  const groups: LoggedSession[][] = [];
  for (const logged of newestFirst) {
    const group = groups.find(([latest]) => latest && isSameWorkout(latest, logged));
    if (group) group.push(logged);
    else groups.push([logged]);
  }
  return groups.flatMap((sessions) => {
    const model = sessions.find((one) => sizeOf(one) >= usualSizeOf(sessions));
    return model ? { model, sessions } : [];
  });
}

/** The latest seven days that hold the usual number of training days, each by its longest session. */
function usualWeekIn(newestFirst: Sessions, last: LocalDate) {
  const days = [...groupBy(newestFirst, ({ session }) => session.date).values()].flatMap(
    (sessions) => maxBy(sessions, sizeOf) ?? [],
  );
  const weeksAgo = ({ session }: LoggedSession) => Math.floor(daysBetween(session.date, last) / 7);
  const weeks = [...groupBy(days, weeksAgo).values()];
  const usual = median(weeks.map(({ length }) => length)) ?? 0;
  return maxBy(weeks, ({ length }) => -Math.abs(length - Math.ceil(usual))) ?? [];
}

function nameOf(logbook: Logbook, model: LoggedSession) {
  if (isNamed(model)) return model.session.name;
  const lower = exerciseIdsOf(model).filter((id) => isLowerBody(exerciseOf(logbook, id).muscle));
  const share = lower.length / sizeOf(model);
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

/** The model's exercises, each as it was last done in `newestFirst`. */
function exercisesOf(logbook: Logbook, model: LoggedSession, newestFirst: Sessions) {
  const since = newestFirst.slice(0, newestFirst.indexOf(model)).flatMap(liftedIn);
  return liftedIn(model)
    .slice(0, MAX_EXERCISES)
    .flatMap((modelled, place) => {
      const exercise = exerciseOf(logbook, modelled.entry.exerciseId);
      const performance = since.find(({ entry }) => entry.exerciseId === exercise.id) ?? modelled;
      const targets = loggedTargets(performance, exercise.loading);
      if (!targets) return [];
      const { restSec } = defaultPrescription(logbook, exercise, place < LEADING_PLACES);
      const { plan = { ...targets, restSec } } = performance.entry;
      return { exerciseId: exercise.id, ...prescriptionOf(plan) };
    });
}

/**
 * The program that the last four weeks of `sessions` follow: the workouts of a usual week on their
 * days, and on no day any other that was done more than once.
 */
export function routineIn(logbook: Logbook, sessions: Sessions): Routine | undefined {
  const newest = lastOf(sessions)?.session;
  if (!newest) return undefined;
  const first = addDays(newest.date, 1 - DAYS_READ);
  const recent = sessions.filter((one) => one.session.date >= first && sizeOf(one) > 0).reverse();
  const week = usualWeekIn(recent, newest.date);
  const kept = workoutsIn(recent).filter(
    (workout) => workout.sessions.length > 1 || week.includes(workout.model),
  );
  const isOneOff = (logged: LoggedSession) => !kept.some((one) => one.sessions.includes(logged));
  const workouts = kept.map(({ model, sessions: own }) => ({
    name: nameOf(logbook, model),
    weekdays: week
      .filter((day) => own.includes(day))
      .map(({ session }) => weekdayOf(session.date))
      .sort((a, b) => a - b),
    exercises: exercisesOf(
      logbook,
      model,
      recent.filter((one) => own.includes(one) || isOneOff(one)),
    ),
  }));
  if (!workouts.length) return undefined;
  return {
    id: `routine-${newest.startedAt}`,
    read: { first, last: newest.date },
    workouts: toldApart(inWeekOrder(workouts)).slice(0, MAX_WORKOUTS),
  };
}
