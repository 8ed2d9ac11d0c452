import { median } from '../../arithmetic';
import { daysBetween, weekdayOf, type LocalDate } from '../../calendar';
import { groupBy, maxBy } from '../../collections';
import type { LoggedSession } from '../../logbook/logbook';
import { liftedSets } from '../../logbook/sets';

/** Two sessions are one workout when more than this share of the shorter's exercises is in both. */
const SHARED_EXERCISES = { named: 0.3, unnamed: 0.6 };
/** What the other apps call a session that has no routine. */
const STOCK_NAME = /^((early |late )?(morning|midday|afternoon|evening|night) )?workout\W*$/i;

type Sessions = readonly LoggedSession[];

/** A workout that an athlete keeps doing. */
export interface Habit {
  model: LoggedSession;
  /** Its own later sessions and later one-offs, newest first. They may hold newer weights. */
  since: Sessions;
  weekdays: number[];
}

export const liftedIn = ({ performances }: LoggedSession) =>
  performances.filter((one) => liftedSets(one).length);
export const exerciseIdsOf = (logged: LoggedSession) =>
  liftedIn(logged).map(({ entry }) => entry.exerciseId);
const sizeOf = (logged: LoggedSession) => liftedIn(logged).length;
const usualSizeOf = (sessions: Sessions) => median(sessions.map(sizeOf)) ?? 0;

export const isNamed = ({ session }: LoggedSession) => !STOCK_NAME.test(session.name);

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

/** The workouts of a usual week, and on no day any other that was done more than once. */
export function habitsIn(sessions: Sessions, last: LocalDate): Habit[] {
  const newestFirst = sessions.filter((logged) => sizeOf(logged) > 0).reverse();
  const week = usualWeekIn(newestFirst, last);
  const kept = workoutsIn(newestFirst).filter(
    (workout) => workout.sessions.length > 1 || week.includes(workout.model),
  );
  const isOneOff = (logged: LoggedSession) => !kept.some((one) => one.sessions.includes(logged));
  return kept.map(({ model, sessions: own }) => ({
    model,
    since: newestFirst
      .slice(0, newestFirst.indexOf(model))
      .filter((logged) => own.includes(logged) || isOneOff(logged)),
    weekdays: week
      .filter((day) => own.includes(day))
      .map(({ session }) => weekdayOf(session.date))
      .sort((a, b) => a - b),
  }));
}
