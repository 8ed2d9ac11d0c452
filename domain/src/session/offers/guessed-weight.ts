import { repsLeftAfter } from '../../analysis/judged-day';
import { isAdjusted, kindAsPlanned } from '../../analysis/lift-day';
import { AFTER_FAILURE_PERCENT } from '../../coach/rules/calibration';
import { isHarderLoad, type Lifted } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import type { Performance } from '../../logbook/logbook';
import { directionOf, nextHarder, weightForReps } from '../../prescription/difficulty';
import { askedOf } from '../../prescription/judge';
import { isAtTop } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { MAX_REPS } from '../../schema/fields';
import type { SetLog } from '../../schema/session';
import { goalOf, targetOfRow } from '../sets/rows';
import { lighter, REPS_IN_HAND, repsShortOf, revisedTo, type Between } from './set-offer';

const TOO_MANY_IN_HAND = 4;
const MOST_IN_HAND_TRUSTED = 10;

export const isCalibrating = ({ entry }: Performance) => isAdjusted(entry, 'calibration') ?? false;

/** What the next set should be when the weight was a guess, from the reps done and the reps left. */
function corrected(set: SetLog, next: SetLog, setup: LiftSetup): Lifted {
  if (set.reps === 0) return lighter(next, AFTER_FAILURE_PERCENT, setup);
  const goal = goalOf(set) ?? set.reps;
  const left = repsLeftAfter(set) ?? 0;
  const reps = Math.min(set.reps + left, goal + MOST_IN_HAND_TRUSTED, MAX_REPS);
  const wasHard = reps < (set.leastReps ?? goal);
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

/** On an eased day, or beside the top set, a set is meant to be easy, and tells only if it was missed. */
export function afterGuess(between: Between) {
  const { performance, set, next, setup } = between;
  const [asked, target] = [askedOf(performance.entry), targetOfRow(performance, set)];
  const isMeantEasy =
    kindAsPlanned(performance.entry) === 'reduced' || (asked && target && !isAtTop(target, asked));
  return isMeantEasy && repsShortOf(set) === 0
    ? undefined
    : revisedTo('correction', between, corrected(set, next, setup));
}
