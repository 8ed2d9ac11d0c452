import type { LiftDay } from '../../analysis/lift-day';
import { dayOf } from '../../analysis/lift-log';
import { median, sum } from '../../arithmetic';
import { weeksUpTo, type LocalDate } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { groupBy, lastOf, maxBy } from '../../collections';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { within } from '../../logbook/sessions';
import { amountOf } from '../../prescription/amount';
import type { Muscle } from '../../schema/exercise';

/** Four rounds of a six-day split, and no older than a block of training. */
const READ = { days: 24, weeks: 8 };
/** A day with under this share of the usual sets was a stray, and no turn of any workout. */
const STRAY_SHARE = 0.4;
/** What the other apps call a session that has no routine. */
const STOCK_NAME = /^((early |late )?(morning|midday|afternoon|evening|night) )?workout\W*$/i;

export interface TrainingDay {
  date: LocalDate;
  /** The athlete's own, if they gave one. */
  name?: string;
  /** By exercise, in the order done. */
  lifts: ReadonlyMap<string, LiftDay>;
  /** Each exercise's main one. */
  muscles: readonly Muscle[];
}

function trainingDayOf(logbook: Logbook, { session, performances }: LoggedSession): TrainingDay {
  const lifts = new Map<string, LiftDay>();
  for (const performance of performances) {
    const [{ exerciseId }, day] = [performance.entry, dayOf(logbook, performance)];
    if (day?.work.some((set) => amountOf(set) > 0) && !lifts.has(exerciseId))
      lifts.set(exerciseId, day);
  }
  return {
    date: session.date,
    name: STOCK_NAME.test(session.name) ? undefined : session.name,
    lifts,
    muscles: [...lifts.keys()].map((id) => exerciseOf(logbook, id).muscle),
  };
}

const setsOn = ({ lifts }: TrainingDay) => sum([...lifts.values()].map(({ work }) => work.length));

/** The last weeks of `sessions`, oldest first, each day by its longest session. */
export function trainingDaysIn(logbook: Logbook, sessions: readonly LoggedSession[]) {
  const last = lastOf(sessions)?.session.date;
  if (!last) return [];
  const recent = within(sessions, weeksUpTo(last, READ.weeks))
    .map((logged) => trainingDayOf(logbook, logged))
    .filter(setsOn);
  const days = [...groupBy(recent, ({ date }) => date).values()]
    .flatMap((own) => maxBy(own, setsOn) ?? [])
    .slice(-READ.days);
  const usualSets = median(days.map(setsOn)) ?? 0;
  return days.filter((day) => setsOn(day) >= STRAY_SHARE * usualSets);
}

/** The exercises of both days, as a share of those of either. */
export function likenessOf(a: TrainingDay, b: TrainingDay) {
  const shared = [...a.lifts.keys()].filter((id) => b.lifts.has(id)).length;
  return shared / (a.lifts.size + b.lifts.size - shared);
}

/** The share of two days' exercises that goes to the same muscles. */
export function muscleOverlapOf(a: TrainingDay, b: TrainingDay) {
  const shareOf = (muscle: Muscle, { muscles }: TrainingDay) =>
    muscles.filter((own) => own === muscle).length / muscles.length;
  return sum([...new Set(a.muscles)].map((one) => Math.min(shareOf(one, a), shareOf(one, b))));
}
