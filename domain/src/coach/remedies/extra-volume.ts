import { asLifted, completes, isMiss } from '../../analysis/judged-day';
import { isTypical, wasAdjusted, type JudgedDay } from '../../analysis/lift-day';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { gentlestOf, stepDown, stepToward } from '../../prescription/adjust';
import { easierOf } from '../../prescription/difficulty';
import {
  mapTargets,
  setCountOf,
  topIndexOf,
  topRepsOf,
  withSetCount,
} from '../../prescription/scheme';
import { weeklyTurnsOn } from '../../program/volume';
import type { Prescription } from '../../schema/prescription';
import { fatigueOn } from '../fatigue';
import { MOST_SETS_OF_A_LIFT, type Terms } from '../offers/offers';
import { type PlannedLift } from '../planned-lift';
import { climbed, isBigStepFrom, wasMissedAbove } from './climb';
import { endedBy, type CourseRules, type Run } from './course';
import { acceptedDeloads } from './deload';
import { newBestIn } from './new-best';

// More work for six weeks, to see whether it is what the lift was missing.

const WEEKLY_SETS_ADDED = 2;
export const EXTRA_VOLUME_DAYS = 42;
const BACK_OFF = { of: 'topSet', percent: 90 } as const;

/** A ramp's top set cannot be done again, so the sets that follow it are back-offs. */
function withExtraSets(prescription: Prescription, sets: number) {
  const [longer, top] = [withSetCount(prescription, sets), topIndexOf(prescription)];
  if (top === 0 || top < setCountOf(prescription) - 1) return longer;
  return mapTargets(longer, (target, index) => {
    const { open, ...closed } = target;
    return index > top ? { ...closed, load: BACK_OFF } : target;
  });
}

/** `start` is a load at which the athlete can complete them. */
export function proposeExtraVolume(lift: PlannedLift, plan: Prescription, start: Prescription) {
  const { logbook, date, planned } = lift;
  const { turns, timesAWeek } = weeklyTurnsOn(logbook, date);
  const times =
    Math.round(timesAWeek * turns.filter(({ id }) => id === planned.workoutId).length) || 1;
  const sets = Math.min(
    MOST_SETS_OF_A_LIFT,
    setCountOf(plan) + Math.ceil(WEEKLY_SETS_ADDED / times),
  );
  if (sets <= setCountOf(plan)) return undefined;
  return { kind: 'extraVolume', plan, next: withExtraSets(start, sets) } satisfies Terms;
}

/** Down after a miss, and up towards the plan after two successes. By reps where that step is out. */
function loadAfter(days: readonly JudgedDay[], { plan, setup }: PlannedLift) {
  const [previous, last] = [days[days.length - 2], lastOf(days)];
  if (!last) return undefined;
  if (completes(last, last.plan, setup.loading) && topRepsOf(last.target) >= topRepsOf(last.plan))
    return plan;
  const lifted = gentlestOf(plan, asLifted(last), setup.loading);
  if (isMiss(last)) return stepDown(lifted, setup);
  const isStepOut = isBigStepFrom(last.baseKg, setup) || wasMissedAbove(last.baseKg, days, setup);
  if (isStepOut && isHarderLoad(plan.baseKg, last.baseKg, setup.loading)) {
    const next = last.verdict === 'success' ? climbed(last, days, plan, setup) : asLifted(last);
    return { ...next, baseKg: easierOf(next.baseKg, plan.baseKg, setup.loading) };
  }
  const isSecure =
    last.verdict === 'success' &&
    previous?.verdict === 'success' &&
    completes(previous, lifted, setup.loading);
  return isSecure ? stepToward(lifted, plan, setup) : lifted;
}

/** The day on which fatigue took the sets away, after which they do not come back. */
function fatiguedOn({ lift, decision, days, lastDay }: Run) {
  const deload = acceptedDeloads(lift.logbook).find((each) => each.decidedAt > decision.decidedAt);
  const without = days.find((each) => isTypical(each) && !wasAdjusted(each, 'extraVolume'));
  const date = without?.date ?? deload?.date;
  if (date !== undefined && date <= lift.date && date <= lastDay) return date;
  const isTiredNow = days.length > 0 && lift.date <= lastDay && fatigueOn(lift.logbook, lift.date);
  return isTiredNow ? lift.date : undefined;
}

export const extraVolume: CourseRules = {
  days: EXTRA_VOLUME_DAYS,
  survivesEdits: true,
  follow(run) {
    const { lift, offer, days, lastDay } = run;
    const [best, tiredOn] = [newBestIn(run), fatiguedOn(run)];
    if (best && (tiredOn === undefined || best.date <= tiredOn)) return endedBy(best, 'newBest');
    if (tiredOn !== undefined) return { exit: 'fatigued', on: tiredOn };
    const added = setCountOf(offer.next) - setCountOf(offer.plan);
    const load = loadAfter(days, lift) ?? gentlestOf(lift.plan, offer.next, lift.setup.loading);
    return {
      next: withExtraSets(load, setCountOf(lift.plan) + added),
      reason: { kind: 'extraVolume', sets: added, until: lastDay },
    };
  },
};
