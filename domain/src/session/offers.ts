import { lastOf } from '../collections';
import { isHarderLoad, type Lifted } from '../loads/lift-load';
import { isSameWeight } from '../loads/units';
import type { Logbook, Performance } from '../logbook/logbook';
import { isCountedInReps, liftedSets } from '../logbook/sets';
import { easedByAtLeastAStep } from '../prescription/adjust';
import {
  directionOf,
  nextHarder,
  percentHarder,
  repsAt,
  weightForReps,
} from '../prescription/difficulty';
import { judgeSet } from '../prescription/judge';
import { straightSets } from '../prescription/scheme';
import { setupOf, type LiftSetup } from '../prescription/setup';
import { topSetOf } from '../prescription/weights';
import { MAX_REPS, MAX_REST_SEC } from '../schema/fields';
import type { Change } from '../schema/records';
import type { SetLog } from '../schema/session';
import { mayUse } from '../tiers';
import { skipExercise } from './exercises';
import { goalOf, isPending, pendingRowsOf, prefilledRows, targetOfRow } from './rows';
import { setRest } from './sets';

/** What to do about the set just lifted. Nothing changes until it is accepted. */
export type SetOffer = { set: SetLog } & (
  | { kind: 'moreRest'; seconds: number }
  | { kind: 'lighter' | 'correction'; from: Lifted; to: Lifted }
  | { kind: 'end' }
);

const MORE_REST_SEC = 60;
const PERCENT_A_REP = 3;
const MOST_PERCENT_OFF = 15;
/** A coarse rack may take off this many times what the missing reps call for. */
const MOST_OVERSHOOT = 1.5;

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

function lighter({ weightKg, reps, restSec }: SetLog, percent: number, setup: LiftSetup): Lifted {
  const set = { baseKg: weightKg, scheme: straightSets(1, { reps }), restSec };
  return topSetOf(easedByAtLeastAStep(set, percent, setup), setup);
}

/** An offer of other values for the next set, unless they are no different or it has its own. */
function revise(kind: 'lighter' | 'correction', set: SetLog, next: SetLog, to: Lifted) {
  const isNew = !isSameWeight(to.weightKg, next.weightKg) || to.reps !== next.reps;
  const values = ({ weightKg, reps }: Lifted) => ({ weightKg, reps });
  return isNew && !next.ownWeight ? { kind, set, from: values(next), to: values(to) } : undefined;
}

/** The offer to rest longer, unless the next set is easier anyway or the athlete has turned it down. */
function moreRest(earlier: readonly SetLog[], set: SetLog, next: SetLog, { loading }: LiftSetup) {
  const seconds = Math.min(MORE_REST_SEC, MAX_REST_SEC - set.restSec);
  const wasDeclined = earlier.some(
    (own) =>
      repsShortOf(own) > 0 &&
      own.restSec <= set.restSec &&
      isSameWeight(own.weightKg, set.weightKg),
  );
  const isUseful = seconds > 0 && !isHarderLoad(set.weightKg, next.weightKg, loading);
  return isUseful && !wasDeclined ? { kind: 'moreRest' as const, set, seconds } : undefined;
}

/** An easier next set with the reps to expect of it, or nothing if the rack has only a far easier one. */
function easedAfter(set: SetLog, next: SetLog, setup: LiftSetup): Lifted | undefined {
  const needed = PERCENT_A_REP * (repsShortOf(set) + 1);
  const to = lighter(next, Math.min(MOST_PERCENT_OFF, needed), setup);
  if (isSameWeight(to.weightKg, next.weightKg)) return to;
  if (-percentHarder(next.weightKg, to.weightKg, setup) > needed * MOST_OVERSHOOT) return undefined;
  const expected = Math.min(Math.floor(repsAt(set, to.weightKg, setup)), next.targetReps ?? 0);
  return { ...to, reps: Math.max(next.reps, expected) };
}

/** Its partner comes between its sets, so the rest that is running is not its own. */
const isInSuperset = ({ session: { entries }, entry }: Performance) =>
  entry.linkedToNext || entries[entries.indexOf(entry) - 1]?.linkedToNext;

/** Short of the goal but inside the rep range is no miss, and calls for no more than rest. */
function afterShortSet(performance: Performance, set: SetLog, next: SetLog, setup: LiftSetup) {
  if (repsShortOf(set) === 0) return undefined;
  const isMiss = (own: SetLog) => {
    const target = targetOfRow(performance, own);
    return !target || judgeSet(own, target) === 'miss';
  };
  const isBadMiss = (own: SetLog) => isMiss(own) && repsShortOf(own) >= 2;
  const earlier = liftedSets(performance).filter((own) => own !== set);
  if (set.reps === 0 || (isMiss(set) && earlier.some(isBadMiss)))
    return { kind: 'end' as const, set };
  const to = isBadMiss(set) && easedAfter(set, next, setup);
  if (to) return revise('lighter', set, next, to);
  return isInSuperset(performance) ? undefined : moreRest(earlier, set, next, setup);
}

/** What the next set should be when the weight was a guess, from the reps done and the reps left. */
function corrected(set: SetLog, next: SetLog, setup: LiftSetup): Lifted {
  if (set.reps === 0) return lighter(next, AFTER_FAILURE_PERCENT, setup);
  const goal = goalOf(set) ?? set.reps;
  const left = set.repsLeft === 4 ? READ_FOUR_LEFT_AS : (set.repsLeft ?? 0);
  const reps = Math.min(set.reps + left, goal + MOST_IN_HAND_TRUSTED, MAX_REPS);
  const wasHard = reps < goal;
  if (!wasHard && reps < goal + TOO_MANY_IN_HAND) return next;
  if (set.weightKg === 0 && setup.loading !== 'assisted')
    return { ...next, reps: Math.max(1, wasHard ? reps : reps - REPS_IN_HAND) };

  const fitted = weightForReps({ ...set, reps }, goal + REPS_IN_HAND, setup);
  const moves = wasHard || isHarderLoad(fitted, set.weightKg, setup.loading);
  const weightKg = moves ? fitted : nextHarder(set.weightKg, setup);
  // A back-off set keeps its proportion.
  const scale = isSameWeight(next.weightKg, set.weightKg) ? 1 : next.weightKg / (set.weightKg || 1);
  const to = { ...next, weightKg: setup.grid.nearest(weightKg * scale) };
  return directionOf(next, to, setup.loading) === (wasHard ? 'down' : 'up') ? to : next;
}

/**
 * The offer that follows an exercise's last lifted set, while it has sets left. Correcting a guessed
 * weight is part of having a program, so only the offers after a miss need a paid tier.
 */
export function offerAfterSet(logbook: Logbook, performance: Performance): SetOffer | undefined {
  const { session, entry } = performance;
  const set = lastOf(liftedSets(performance));
  const next = prefilledRows(logbook, performance).find(isPending);
  if (!set || !next || entry.skipped || !isCountedInReps(set)) return undefined;
  if (set.kind === 'drop' || next.kind === 'drop') return undefined;
  const setup = setupOf(logbook, entry.exerciseId, session.date);
  if (isCalibrating(performance) && !entry.hurt)
    return revise('correction', set, next, corrected(set, next, setup));
  return mayUse(logbook, 'progression', session.startedAt)
    ? afterShortSet(performance, set, next, setup)
    : undefined;
}

/** The target that earns an increase never moves. */
export function acceptSetOffer(performance: Performance, offer: SetOffer): Change[] {
  if (offer.kind === 'end') return skipExercise(performance);
  if (offer.kind === 'moreRest') return setRest([offer.set], offer.set.restSec + offer.seconds);
  const { from, to } = offer;
  const rows = pendingRowsOf(performance).filter(({ kind }) => kind !== 'drop');
  const aimingAt = (row: SetLog) => ({ ...row, reps: to.reps, goalReps: to.reps });
  if (isSameWeight(from.weightKg, to.weightKg)) return rows.map(aimingAt);
  // The new weight carries on from the first row. A goal that was set for the old one may be too low.
  return rows.map((row, place) => ({
    ...(row.reps < to.reps ? aimingAt(row) : row),
    ...(place === 0 && { weightKg: to.weightKg, ownWeight: true }),
  }));
}
