import { mean, sum } from '../../arithmetic';
import { daysBetween } from '../../calendar';
import { groupBy, maxBy } from '../../collections';
import { likenessOf, type TrainingDay } from './training-days';

/** The days on which one workout was done, newest first. */
export type Habit = readonly [TrainingDay, ...TrainingDay[]];

/** Days are one workout from this likeness on. Under the name of one routine, half of it will do. */
const ONE_WORKOUT = 0.5;
/** In training days: two rounds of a six-day split, and one for what was done only once. */
const CURRENT = { repeated: 12, once: 6 };
/** A workout has been given up after so long, or once another was done so often without it. */
const GIVEN_UP = { days: 28, laps: 4 };
/** Each time that a workout was done counts this much of the time after. */
const FADE = 0.6;

function groupsIn(days: readonly TrainingDay[]): Habit[] {
  // A name that stands once, as `Week 3, day 1` does, names no routine.
  const byName = groupBy(days, ({ name }) => name);
  const routineOf = ({ name }: TrainingDay) => (byName.get(name)?.length ?? 0) > 1 && name;
  const fitOf = (a: TrainingDay, b: TrainingDay) =>
    likenessOf(a, b) * (routineOf(a) && routineOf(b) ? 2 * Number(a.name === b.name) : 1);

  const groups: [TrainingDay, ...TrainingDay[]][] = [];
  for (const day of [...days].reverse()) {
    const fitTo = (group: Habit) => mean(group.map((other) => fitOf(day, other))) ?? 0;
    const nearest = maxBy(groups, fitTo);
    if (nearest && fitTo(nearest) >= ONE_WORKOUT) nearest.push(day);
    else groups.push([day]);
  }
  return groups;
}

/** The workouts that the athlete is doing now, the latest first. */
export function habitsIn(days: readonly TrainingDay[]) {
  const groups = groupsIn(days);
  const current = groups.filter(([latest, earlier]) => {
    const since = days.slice(days.indexOf(latest));
    const isGivenUp =
      since.some(({ date }) => daysBetween(latest.date, date) > GIVEN_UP.days) ||
      groups.some((own) => own.filter((day) => since.includes(day)).length >= GIVEN_UP.laps);
    return since.length <= CURRENT[earlier ? 'repeated' : 'once'] && !isGivenUp;
  });
  // One odd day is a hotel gym. Several are a routine that is changing.
  const repeated = current.filter(({ length }) => length > 1);
  return repeated.length > 1 && current.length === repeated.length + 1 ? repeated : current;
}

/** As many exercises as the workout usually has, those done most often of late, in their usual order. */
export function usualExercisesOf(habit: Habit) {
  const days = habit.map(({ lifts }, age) => ({ ids: [...lifts.keys()], weight: FADE ** age }));
  const weightOf = (own: typeof days) => sum(own.map(({ weight }) => weight));
  const usual = (own: typeof days, valueOf: (ids: string[]) => number) =>
    sum(own.map(({ ids, weight }) => weight * valueOf(ids))) / weightOf(own);
  return [...new Set(days.flatMap(({ ids }) => ids))]
    .map((id) => {
      const own = days.filter(({ ids }) => ids.includes(id));
      return { id, weight: weightOf(own), place: usual(own, (ids) => ids.indexOf(id)) };
    })
    .sort((a, b) => b.weight - a.weight)
    .slice(0, Math.round(usual(days, ({ length }) => length)))
    .sort((a, b) => a.place - b.place)
    .map(({ id }) => id);
}
