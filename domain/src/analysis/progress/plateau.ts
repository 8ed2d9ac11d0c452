import { dayNumber, type LocalDate } from '../../calendar';
import { lastOf } from '../../collections';
import { isRoughEstimate } from '../../loads/one-rep-max';
import { LONGEST_HARMLESS_GAP } from '../../logbook/sessions';
import { profileOf } from '../../logbook/settings';
import type { Level } from '../../schema/athlete';
import { fellShort, hasTargets, type LiftDay } from '../lift-day';
import type { LiftLog } from '../lift-log';
import { isAddingWeight } from './adding-weight';
import { lastBest, LEAST_GAIN } from './gain';
import type { Stretch } from './stretch';
import { trendThrough } from './trend';

/** The evidence for a plateau. */
export interface Plateau {
  /** The day of the best that has stood since. */
  since: LocalDate;
  /** Whole weeks since then. */
  weeks: number;
  /** Attempts since then. */
  sessions: number;
  /** A later day did pass it, by less than a day's scatter. */
  wasEdged?: true;
}

const WEEKS_WITHOUT_BEST: Record<Level, number> = { intermediate: 6, advanced: 10 };
const LEAST_SESSIONS = 6;
/** One missed turn of a lift that comes every ten days is still regular training. */
const LONGEST_GAP_DAYS = 21;
const LATEST_DAYS = 3;
/** Less than a rep from the best, a good day passes it by luck, unless that has failed to come for long. */
const NEAR_BEST = { share: 0.975, ofLongSets: 0.95, sessions: 30 };

/** Any kind of day is attendance. */
function isRegular(days: readonly LiftDay[], first: number, today: number) {
  const marks = [first, ...days.map(({ day }) => day).filter((day) => day >= first), today];
  return marks.every((day, place) => day - (marks[place - 1] ?? day) <= LONGEST_GAP_DAYS);
}

/** The first sessions after weeks away say nothing of what the training is worth. */
const isJustBack = (days: readonly LiftDay[]) =>
  days
    .slice(-LATEST_DAYS)
    .some(({ day }, place, last) => day - (last[place - 1]?.day ?? day) > LONGEST_HARMLESS_GAP);

/** The last days came near `bestKg` without being stopped by it, and the days before were weaker. */
function isNearBest(recent: readonly LiftDay[], bestKg: number) {
  const isNear = ({ strength, best, work }: LiftDay) =>
    strength >= NEAR_BEST[isRoughEstimate(best) ? 'ofLongSets' : 'share'] * bestKg &&
    !work.some((set) => fellShort(set) || set.repsLeft === 0);
  const isFlat = recent.every(({ strength }) => strength * LEAST_GAIN >= bestKg);
  return !isFlat && recent.slice(-LATEST_DAYS).some(isNear);
}

/** The last day was the best of these weeks, which is no moment to change anything. */
function endsOnItsBest(recent: readonly LiftDay[]) {
  const last = lastOf(recent);
  if (!last || last.work.some(fellShort)) return false;
  return recent.slice(0, -1).every(({ strength }) => last.strength > strength * LEAST_GAIN);
}

/** No best for weeks of one stretch, in spite of regular training, and no sign that one is coming. */
export function plateauIn(
  { logbook, setup, date }: LiftLog,
  stretch: Stretch,
  attempts: readonly LiftDay[],
): Plateau | undefined {
  // The day itself has been lived, so the weeks run to its end.
  const today = dayNumber(date) + 1;
  const first = today - 7 * WEEKS_WITHOUT_BEST[profileOf(logbook)?.level ?? 'intermediate'];
  const best = lastBest(attempts, stretch, setup.loading)?.to ?? attempts[0];
  if (!best || best.day > first || !isRegular(stretch.days, first, today)) return undefined;
  const sessions = attempts.length - 1 - attempts.indexOf(best);
  if (sessions < LEAST_SESSIONS || isJustBack(stretch.days)) return undefined;

  const recent = attempts.filter(({ day }) => day >= first);
  const trend = trendThrough(recent, attempts.slice(-Math.max(recent.length, LEAST_SESSIONS)));
  const bestKg = stretch.formerBest?.strength ?? Math.max(...attempts.map((day) => day.strength));
  const isComing =
    trend?.direction === 'rising' ||
    endsOnItsBest(recent) ||
    isAddingWeight(recent, setup.loading) ||
    (sessions < NEAR_BEST.sessions && isNearBest(recent, bestKg));
  // A hold or a stretch without a target lasts as long as the athlete chooses, and shows no limit.
  const canTell = recent.length >= LATEST_DAYS && (best.strength > 0 || recent.some(hasTargets));
  if (!canTell || isComing) return undefined;
  const wasEdged = attempts
    .slice(-sessions)
    .some((day) => day.strength > LEAST_GAIN * best.strength);
  const weeks = Math.floor((today - best.day) / 7);
  return { since: best.date, weeks, sessions, ...(wasEdged && { wasEdged }) };
}
