import { median, sum } from '../../arithmetic';
import { daysBetween, weekdayOf, type LocalDate } from '../../calendar';
import { groupBy, lastOf, maxBy } from '../../collections';
import type { Cadence } from '../../schema/program';
import { habitsIn, type Habit } from './habits';
import { likenessOf, muscleOverlapOf, type TrainingDay } from './training-days';

type Days = readonly TrainingDay[];

/** A workout's place in the routine. */
export interface Turn {
  habit: Habit;
  weekdays: number[];
}

const WEEKS_READ = 4;
/** A log keeps to its weekdays when this share of its days had that weekday's workout. */
const KEPT_SHARE = 0.85;
/** Done this many times as often as the others, a workout has two turns in a round. */
const TWICE = 1.75;
/** Two weeks of a four-day split. A longer round is a list of one-offs. */
const MOST_TURNS = 8;
/** Round numbers, chosen on the replay of real logs. */
const VOTE = { anyDay: 0.2, sameWeekday: 3, fade: 0.9, sameMuscles: 0.4 };

/** How far back two runs of days agree: 1 for each day alike, until one is not. */
function agreementOf(these: Days, those: Days): number {
  const [one, other] = [lastOf(these), lastOf(those)];
  const likeness = one && other ? likenessOf(one, other) : 0;
  return likeness && likeness * (1 + agreementOf(these.slice(0, -1), those.slice(0, -1)));
}

/**
 * How much speaks for a workout coming after `past`. Each time that it was done votes, more if that
 * was lately, after the same days or on the same weekday. So do its wait and its muscles' rest.
 */
function claimOf(habit: Habit, past: Days, weekday?: number) {
  const votes = habit.map((day) => {
    const before = past.slice(0, past.indexOf(day));
    const weight = weekdayOf(day.date) === weekday ? VOTE.sameWeekday : 1;
    const fade = VOTE.fade ** (past.length - before.length);
    return weight * fade * (VOTE.anyDay + agreementOf(before, past));
  });
  const [latest] = habit;
  const wait = past.length - past.lastIndexOf(latest);
  const rest = VOTE.sameMuscles ** muscleOverlapOf(latest, lastOf(past) ?? latest);
  return sum(votes) * Math.sqrt(wait) * rest;
}

/** One round, from the workout that is due on `weekday`. */
function roundOf(habits: readonly Habit[], days: Days, weekday: number) {
  const first = Math.max(...habits.map((habit) => days.indexOf(lastOf(habit) ?? habit[0])));
  const timesOf = (habit: Habit) => habit.filter((day) => days.indexOf(day) >= first).length;
  const usualTimes = Math.max(2, median(habits.map(timesOf)) ?? 0);
  const twice = habits.filter((own) => habits.length > 2 && timesOf(own) >= TWICE * usualTimes);

  const [left, round] = [[...habits, ...twice], [] as Habit[]];
  while (left.length && round.length < MOST_TURNS) {
    const past = [...days, ...round.map(([latest]) => latest)];
    const due = maxBy(left, (habit) => claimOf(habit, past, round.length ? undefined : weekday));
    round.push(...left.splice(left.indexOf(due as Habit), 1));
  }
  return round.filter((habit, place) => habit !== round[place - 1]);
}

/** The days of the last weeks by weekday, for as many of the commonest weekdays as a usual week has. */
function usualWeekIn(days: Days) {
  const last = lastOf(days)?.date ?? '';
  const weeksAgo = ({ date }: TrainingDay) => Math.floor(daysBetween(date, last) / 7);
  const recent = days.filter((day) => weeksAgo(day) < WEEKS_READ).reverse();
  const usual = median([...groupBy(recent, weeksAgo).values()].map(({ length }) => length)) ?? 0;
  const week = [...groupBy(recent, ({ date }) => weekdayOf(date))]
    .sort(([, a], [, b]) => b.length - a.length)
    .slice(0, Math.ceil(usual))
    .sort(([a], [b]) => a - b);
  return { recent, week };
}

/** Each workout on its weekdays, if week after week has kept to them. */
function weeklyTurnsOf(habits: readonly Habit[], days: Days): Turn[] | undefined {
  const { recent, week } = usualWeekIn(days);
  const slots = week.map(([weekday, own]) => {
    const habit = habits.find((each) => each.includes(own[0] as TrainingDay));
    return { weekday, habit, kept: own.filter((day) => habit?.includes(day)).length };
  });
  const kept = sum(slots.map((slot) => (slot.kept > 1 ? slot.kept : 0)));
  if (kept < KEPT_SHARE * recent.length) return undefined;
  return [...groupBy(slots, ({ habit }) => habit)].flatMap(([habit, own]) =>
    habit ? { habit, weekdays: own.map(({ weekday }) => weekday) } : [],
  );
}

/** The routine that `days` follow: on their weekdays, or else in order from the one due `today`. */
export function rotationIn(days: Days, today: LocalDate): { cadence: Cadence; turns: Turn[] } {
  const habits = habitsIn(days);
  const weekly = weeklyTurnsOf(habits, days);
  if (weekly) return { cadence: 'weekdays', turns: weekly };

  const weekdays = usualWeekIn(days).week.map(([weekday]) => weekday);
  const turns = roundOf(habits, days, weekdayOf(today)).map((habit, place, { length }) => ({
    habit,
    weekdays: weekdays.filter((_, slot) => slot % length === place),
  }));
  return { cadence: 'inOrder', turns };
}
