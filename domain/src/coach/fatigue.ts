import { isMiss } from '../analysis/judged-day';
import { isTypical, wasAdjusted, type JudgedDay } from '../analysis/lift-day';
import { isMainLift } from '../analysis/main-lifts';
import { median } from '../arithmetic';
import { addDays, daysBetween, type LocalDate } from '../calendar';
import { compareText, trailing } from '../collections';
import { isHarderLoad } from '../loads/lift-load';
import type { Logbook } from '../logbook/logbook';
import { onceADay } from '../logbook/once-a-day';
import { planOf } from '../logbook/plan';
import { sessionsIn } from '../logbook/sessions';
import type { Exercise } from '../schema/exercise';
import { liftOn, type PlannedLift } from './planned-lift';
import { LOW_READINESS, readinessScore } from './targets/readiness';

export type Fatigue =
  | { kind: 'lifts'; exercises: Exercise[]; percentDown: number }
  | { kind: 'readiness'; scores: number[] };

const READINESS = { days: 14, lowScores: 3 };
const LIFTS = { count: 2, percentDown: 5, running: 2, withinDays: 21 };
const BASELINE = { most: 6, least: 3 };

function lowScores(logbook: Logbook, date: LocalDate) {
  return sessionsIn(logbook.history, { first: addDays(date, 1 - READINESS.days), last: date })
    .flatMap(({ session }) => (session.readiness ? readinessScore(session.readiness) : []))
    .filter((score) => score <= LOW_READINESS);
}

/** Lifting less because the plan said so, as in a rebuild, is no sign of anything. */
const wasUnderTarget = (day: JudgedDay, { setup }: PlannedLift) =>
  isMiss(day) ||
  day.verdict === 'inRange' ||
  isHarderLoad(day.target.baseKg, day.baseKg, setup.loading);

/** How far the better of the last two sessions is under the median before them, in percent. */
function percentDown(lift: PlannedLift) {
  const sinceBreak = trailing(lift.days, (day) => !wasAdjusted(day, 'return'));
  const days = sinceBreak.filter(isTypical);
  const recent = days.slice(-LIFTS.running);
  const before = days.slice(-LIFTS.running - BASELINE.most, -LIFTS.running);
  const isTelling = (day: JudgedDay) =>
    wasUnderTarget(day, lift) && daysBetween(day.date, lift.date) <= LIFTS.withinDays;
  if (before.length < BASELINE.least || !recent.every(isTelling)) return 0;
  const strengths = (some: JudgedDay[]) => some.map(({ strength }) => strength);
  const usual = median(strengths(before));
  return usual ? 100 * (1 - Math.max(...strengths(recent)) / usual) : 0;
}

function sinkingLifts(logbook: Logbook, date: LocalDate) {
  const byExercise = new Map<Exercise, number>();
  for (const planned of planOf(logbook)) {
    if (!isMainLift(logbook, planned)) continue;
    const lift = liftOn(logbook, planned, date);
    const percent = percentDown(lift);
    const { exercise } = lift.setup;
    if (percent >= LIFTS.percentDown)
      byExercise.set(exercise, Math.max(percent, byExercise.get(exercise) ?? 0));
  }
  return byExercise;
}

function findFatigue(logbook: Logbook, date: LocalDate): Fatigue | undefined {
  const scores = lowScores(logbook, date);
  if (scores.length >= READINESS.lowScores) return { kind: 'readiness', scores };
  const sinking = sinkingLifts(logbook, date);
  if (sinking.size < LIFTS.count) return undefined;
  return {
    kind: 'lifts',
    exercises: [...sinking.keys()].sort((a, b) => compareText(a.id, b.id)),
    percentDown: Math.round(Math.min(...sinking.values())),
  };
}

/** Every lift of a workout may ask, and it reads all main lifts. */
export const fatigueOn = onceADay(findFatigue);
