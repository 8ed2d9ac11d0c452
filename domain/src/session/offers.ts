import { lastOf } from '../collections';
import { directionOf, easedByAtLeastAStep, nextHarder, weightForReps } from '../coach/difficulty';
import { gearOf, type Gear } from '../coach/gear';
import { isHarderLoad } from '../history/bests';
import { isSameWeight } from '../loads/units';
import type { Logbook, Performance } from '../logbook/logbook';
import { liftedSets } from '../logbook/sets';
import { MAX_REPS, MAX_REST_SEC } from '../schema/fields';
import type { Change } from '../schema/records';
import type { SetLog } from '../schema/session';
import { mayUse } from '../tiers';
import { skipExercise } from './exercises';
import { goalOf, isOpen, openRowsOf, prefilledRows, type SetValues } from './rows';
import { setRest } from './sets';

/** What to do about the set just lifted. Nothing changes until it is accepted. */
export type SetOffer = { set: SetLog } & (
  | { kind: 'moreRest'; seconds: number }
  | { kind: 'lighter' | 'correction'; from: SetValues; to: SetValues }
  | { kind: 'end' }
);

const MORE_REST_SEC = 60;
const PERCENT_A_REP = 3;
const MOST_PERCENT_OFF = 15;

const AFTER_FAILURE_PERCENT = 20;
/** An early set should leave this many reps, so that the later ones can be made. */
const REPS_IN_HAND = 2;
const TOO_MANY_IN_HAND = 4;
/** "4+" is open-ended, and lifters underestimate what they have left. */
const READ_FOUR_LEFT_AS = 6;
const MOST_IN_HAND_TRUSTED = 10;

export const repsShortOf = (set: SetLog) => Math.max(0, (goalOf(set) ?? 0) - set.reps);

export const isCalibrating = ({ entry }: Performance) =>
  entry.adjustments?.includes('calibration') ?? false;

const lighter = ({ weightKg, reps, restSec }: SetLog, percent: number, gear: Gear): SetValues =>
  easedByAtLeastAStep({ sets: 1, weightKg, reps, restSec }, percent, gear);

/** An offer of other values for the next set, unless they are no different or it has its own. */
function revise(kind: 'lighter' | 'correction', set: SetLog, next: SetLog, to: SetValues) {
  const isNew = !isSameWeight(to.weightKg, next.weightKg) || to.reps !== next.reps;
  const values = ({ weightKg, reps }: SetValues) => ({ weightKg, reps });
  return isNew && !next.ownWeight ? { kind, set, from: values(next), to: values(to) } : undefined;
}

function afterMiss(lifted: readonly SetLog[], set: SetLog, next: SetLog, gear: Gear) {
  const short = repsShortOf(set);
  if (short === 0) return undefined;
  if (set.reps === 0 || lifted.some((earlier) => earlier !== set && repsShortOf(earlier) >= 2))
    return { kind: 'end' as const, set };
  if (short === 1) {
    const seconds = Math.min(MORE_REST_SEC, MAX_REST_SEC - set.restSec);
    return seconds > 0 ? { kind: 'moreRest' as const, set, seconds } : undefined;
  }
  const percent = Math.min(MOST_PERCENT_OFF, PERCENT_A_REP * (short + 1));
  return revise('lighter', set, next, lighter(next, percent, gear));
}

/** What the next set should be when the weight was a guess, from the reps done and the reps left. */
function corrected(set: SetLog, next: SetLog, gear: Gear): SetValues {
  if (set.reps === 0) return lighter(next, AFTER_FAILURE_PERCENT, gear);
  const goal = goalOf(set) ?? set.reps;
  const left = set.repsLeft === 4 ? READ_FOUR_LEFT_AS : (set.repsLeft ?? 0);
  const reps = Math.min(set.reps + left, goal + MOST_IN_HAND_TRUSTED, MAX_REPS);
  const wasHard = reps < goal;
  if (!wasHard && reps < goal + TOO_MANY_IN_HAND) return next;
  if (set.weightKg === 0 && gear.loading !== 'assisted')
    return { ...next, reps: Math.max(1, wasHard ? reps : reps - REPS_IN_HAND) };

  const fitted = weightForReps({ ...set, reps }, goal + REPS_IN_HAND, gear);
  const moves = wasHard || isHarderLoad(fitted, set.weightKg, gear.loading);
  const weightKg = moves ? fitted : nextHarder(set.weightKg, gear);
  // A back-off set keeps its proportion.
  const scale = isSameWeight(next.weightKg, set.weightKg) ? 1 : next.weightKg / (set.weightKg || 1);
  const to = { ...next, weightKg: gear.grid.nearest(weightKg * scale) };
  return directionOf(next, to, gear.loading) === (wasHard ? 'down' : 'up') ? to : next;
}

/**
 * The offer that follows an exercise's last lifted set, while it has sets left. Correcting a guessed
 * weight is part of having a program, so only the offers after a miss need a paid tier.
 */
export function offerAfterSet(logbook: Logbook, performance: Performance): SetOffer | undefined {
  const { session, entry } = performance;
  const lifted = liftedSets(performance);
  const set = lastOf(lifted);
  const next = prefilledRows(logbook, performance).find(isOpen);
  if (!set || !next || entry.skipped) return undefined;
  const gear = gearOf(logbook, entry.exerciseId, session.date);
  if (isCalibrating(performance))
    return revise('correction', set, next, corrected(set, next, gear));
  return mayUse(logbook, 'progression', session.startedAt)
    ? afterMiss(lifted, set, next, gear)
    : undefined;
}

/** The target that earns an increase never moves. */
export function acceptSetOffer(performance: Performance, offer: SetOffer): Change[] {
  if (offer.kind === 'end') return skipExercise(performance);
  if (offer.kind === 'moreRest') return setRest([offer.set], offer.set.restSec + offer.seconds);
  const { from, to } = offer;
  const rows = openRowsOf(performance);
  return to.reps === from.reps
    ? rows.slice(0, 1).map((row) => ({ ...row, weightKg: to.weightKg, ownWeight: true }))
    : rows.map((row) => ({ ...row, reps: to.reps, goalReps: to.reps }));
}
