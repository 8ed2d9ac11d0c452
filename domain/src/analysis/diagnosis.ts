import { mean, median, sum } from '../arithmetic';
import { addDays, type LocalDate } from '../calendar';
import { compact, lastOf } from '../collections';
import { weighInsIn } from '../logbook/body-weight';
import { isCountedInReps } from '../logbook/sets';
import { profileOf } from '../logbook/settings';
import {
  fadeOn,
  lastEffortOn,
  placeOn,
  readingsOf,
  sessionsEachWeek,
  setsEachWeek,
  valuesOf,
  type Reading,
} from './diagnosis/measures';
import { isTypical, setsAtTop, type LiftDay } from './lift-day';
import { daysIn, lastDayOf, type LiftLog } from './lift-log';
import { effortOn, totalAtTop, untriedIn, type Untried } from './progress/untried';
import { attemptsAmong } from './strength';
import { weightChangeIn } from './weight-change';

// What the log shows beside a lift that has stopped. It is no proof of a cause, and its words are
// "while" and "try", never "because".

export type { Reading };

type Evidence =
  /** The readings are of effort if that is what shows it, and otherwise of reps at the top weight. */
  | ({ cause: 'untried' } & Untried)
  /** Without a rate, it is only the athlete's goal that says so. */
  | { cause: 'losingWeight'; percentPerWeek?: number }
  | { cause: 'overworked'; weeklySets: number; rpe: number }
  | { cause: 'fading'; weeklySets: number; percent: number; percentBefore: number }
  | { cause: 'rare'; sessions: number; weeks: number }
  | { cause: 'late'; place: number }
  | { cause: 'fewSets'; weeklySets: number }
  | { cause: 'sameReps'; least: number; most: number; weeks: number }
  | { cause: 'none' };

/** With the readings that show it, oldest first. Weights are kilograms. */
export type LiftFinding = Evidence & { readings: readonly Reading[] };
export type Cause = LiftFinding['cause'];

const WEEKS = { recent: 6, sameReps: 12 };
const LATEST_DAYS = 3;
export const WEEKLY_SETS = { few: 10, many: 12 };
const HARD_RPE = 9.5;
/** In percentage points, which is about a rep in a set of eight. */
const MORE_FADE = 12;
const SPENT_FADE = 50;
/** A weekly lift that loses one week in six is still weekly. */
const RARE_SESSIONS = 4;
/** A main lift is one of the first two, and a third can still be fresh. */
const LATE_PLACE = 4;
/** Top sets within this ratio of reps are one range, as 4 to 6 or 8 to 12 are. */
const ONE_RANGE = 1.5;

export const untriedFinding = (untried: Untried): LiftFinding => ({
  cause: 'untried',
  ...untried,
  readings: readingsOf(untried.days, untried.rpe === undefined ? totalAtTop : effortOn),
});

function losingWeight({ logbook, date }: LiftLog): LiftFinding | undefined {
  const weighIns = weighInsIn(logbook, { first: addDays(date, -7 * WEEKS.recent), last: date });
  const readings = weighIns.map(({ id, weightKg }) => ({ date: id, value: weightKg }));
  const change = weightChangeIn(weighIns);
  if (change?.isFastLoss)
    return { cause: 'losingWeight', percentPerWeek: -100 * change.weeklyShare, readings };
  return profileOf(logbook)?.goal === 'fatLoss' ? { cause: 'losingWeight', readings } : undefined;
}

const lastRepsOf = (days: readonly LiftDay[]) =>
  median(days.map((day) => lastOf(setsAtTop(day))?.reps ?? 0)) ?? 0;

function strain(attempts: readonly LiftDay[], weeklySets: number): LiftFinding | undefined {
  const rpe = mean(valuesOf(readingsOf(attempts.slice(-LATEST_DAYS), lastEffortOn))) ?? 0;
  if (rpe >= HARD_RPE)
    return { cause: 'overworked', weeklySets, rpe, readings: readingsOf(attempts, lastEffortOn) };

  const readings = readingsOf(attempts, fadeOn);
  const [before, now] = [
    valuesOf(readings.slice(0, -LATEST_DAYS)),
    valuesOf(readings.slice(-LATEST_DAYS)),
  ];
  const [percent = 0, percentBefore = 0] = [median(now), median(before)];
  // A first set that has gained a rep fades more, and is no sign of fatigue.
  const hasLostReps =
    lastRepsOf(attempts.slice(-LATEST_DAYS)) < lastRepsOf(attempts.slice(0, -LATEST_DAYS));
  const isFading =
    before.length >= LATEST_DAYS &&
    hasLostReps &&
    percent - Math.max(0, percentBefore) >= MORE_FADE;
  return isFading ? { cause: 'fading', weeklySets, percent, percentBefore, readings } : undefined;
}

/** A lift that is back to every week after a holiday is not rare. */
function rare(log: LiftLog, last: LocalDate): LiftFinding | undefined {
  const readings = sessionsEachWeek(log, last, WEEKS.recent);
  const sessions = sum(valuesOf(readings));
  const isWeeklyNow = sum(valuesOf(readings.slice(-LATEST_DAYS))) >= LATEST_DAYS;
  return sessions <= RARE_SESSIONS && !isWeeklyNow
    ? { cause: 'rare', sessions, weeks: WEEKS.recent, readings }
    : undefined;
}

/** With the last set already down to a part of the first, another would add nothing but fatigue. */
const isSpent = (attempts: readonly LiftDay[]) =>
  (median(valuesOf(readingsOf(attempts.slice(-LATEST_DAYS), fadeOn))) ?? 0) >= SPENT_FADE;

/** Small lifts belong at the end of a workout. */
function late({ setup }: LiftLog, days: readonly LiftDay[]): LiftFinding | undefined {
  const readings = readingsOf(days, placeOn);
  const place = Math.floor(median(valuesOf(readings.slice(-WEEKS.recent))) ?? 0);
  return setup.exercise.isCompound && place >= LATE_PLACE
    ? { cause: 'late', place, readings }
    : undefined;
}

function sameReps(
  log: LiftLog,
  days: readonly LiftDay[],
  first: LocalDate,
): LiftFinding | undefined {
  const readings = readingsOf(days, ({ top }) => (isCountedInReps(top) ? top.reps : undefined));
  // One odd day at either end leaves it one range.
  const reps = valuesOf(readings)
    .sort((a, b) => a - b)
    .slice(1, -1);
  const [least, most] = [reps[0], lastOf(reps)];
  const spansWeeks = daysIn(log, { first: addDays(first, -7), last: addDays(first, 7) }).length > 0;
  if (!spansWeeks || !least || !most) return undefined;
  // Triples that are followed by tens are two ranges already.
  const usual = median(days.flatMap(({ work }) => work.map((set) => set.reps))) ?? 0;
  if (Math.max(most, usual) > Math.max(least * ONE_RANGE, least + 2)) return undefined;
  return { cause: 'sameReps', least, most, weeks: WEEKS.sameReps, readings };
}

/** Everything that the log shows, the most telling first. The last is always that it shows no cause. */
export function diagnose(log: LiftLog): LiftFinding[] {
  const last = lastDayOf(log)?.date ?? log.date;
  const first = addDays(last, -7 * WEEKS.sameReps);
  const days = daysIn(log, { first, last }).filter(isTypical);
  const attempts = attemptsAmong(days, log);

  const untried = untriedIn(attempts, log.setup.loading);
  const sets = setsEachWeek(log, last, WEEKS.recent);
  // The usual week, which a holiday or a deload does not lower.
  const usualSets = Math.round(median(valuesOf(sets).filter(Boolean)) ?? 0);
  const strained = strain(attempts, usualSets);
  const isKnownMuscle = log.setup.exercise.muscle !== 'other';

  const findings = compact<LiftFinding>([
    untried && untriedFinding(untried),
    losingWeight(log),
    usualSets >= WEEKLY_SETS.many && strained,
    rare(log, last),
    late(log, days),
    isKnownMuscle &&
      usualSets < WEEKLY_SETS.few &&
      !strained &&
      !isSpent(attempts) && {
        cause: 'fewSets',
        weeklySets: usualSets,
        readings: sets,
      },
    sameReps(log, days, first),
  ]);
  return [
    ...findings,
    { cause: 'none', readings: readingsOf(attempts, ({ strength }) => strength || undefined) },
  ];
}
