import { kindAsPlanned } from '../../analysis/lift-day';
import { hadPain } from '../../analysis/pain';
import { clamp } from '../../arithmetic';
import { isHarderLoad } from '../../loads/lift-load';
import { epleyFactor } from '../../loads/one-rep-max';
import { isSameWeight } from '../../loads/units';
import { liftedSets } from '../../logbook/sets';
import {
  easierOf,
  nextHarder,
  repsAt,
  weightAtShare,
  weightForReps,
} from '../../prescription/difficulty';
import { askedOf } from '../../prescription/judge';
import { floorOf, repsToLeave, stopsAtEffort, topIndexOf } from '../../prescription/scheme';
import { weightOf } from '../../prescription/weights';
import { targetOfRow } from '../sets/rows';
import { REPS_IN_HAND, repsShortOf, revisedTo, type Between } from './set-offer';

/** Ratings are good to about a rep, so less than that moves no weight. */
const LEAST_REPS_OFF = 1;
/** However good a set felt, the next is no more than this share of it, or one weight more. */
const MOST_SHARE = 1.05;

/** Nothing heavier on a day that is eased, on the way back or hurting, or once a set fell short. */
const mayGoHeavier = ({ performance }: Between) =>
  !kindAsPlanned(performance.entry) &&
  !hadPain({ performance }) &&
  liftedSets(performance).every((set) => repsShortOf(set) === 0);

function withinReason(weightKg: number, between: Between) {
  const { next, setup } = between;
  const { grid, loading } = setup;
  if (!mayGoHeavier(between)) return easierOf(weightKg, next.weightKg, loading);
  const [step, share] = [
    nextHarder(next.weightKg, setup),
    grid.nearest(weightAtShare(next.weightKg, MOST_SHARE, setup)),
  ];
  return easierOf(weightKg, isHarderLoad(share, step, loading) ? share : step, loading);
}

/** Back-offs are a share of the top set as it would have been at the effort that was asked. */
function backOffKg({ performance, set, next, setup }: Between) {
  const asked = askedOf(performance.entry);
  const [top, target] = [targetOfRow(performance, set), targetOfRow(performance, next)];
  if (!asked || set.index !== topIndexOf(asked) || target?.load?.of !== 'topSet') return undefined;
  if (top?.rpe === undefined || set.repsLeft === undefined) return undefined;
  const [had, left] = [set.reps + set.repsLeft, repsToLeave(top)];
  const wanted = clamp(had, floorOf(top) + left, top.reps + left);
  if (Math.abs(had - wanted) < LEAST_REPS_OFF) return undefined;
  const share = epleyFactor(had) / epleyFactor(wanted);
  return weightOf(target, asked.baseKg, weightAtShare(set.weightKg, share, setup), setup);
}

/** The weight at which the next set takes its own effort, unless its present one does. */
function effortKg({ performance, set, next, setup, inHand }: Between) {
  const target = targetOfRow(performance, next);
  if (!inHand || target?.rpe === undefined) return undefined;
  const left = repsToLeave(target);
  const possible = repsAt(inHand, next.weightKg, setup) - left;
  const isOff =
    Math.abs(possible - clamp(possible, floorOf(target), target.reps)) >= LEAST_REPS_OFF;
  const isTooLight = possible > target.reps;
  // A range is there to fade through, so its weight stands until a set has dropped out of it.
  const wasInRange = set.reps + (set.repsLeft ?? 0) - left >= floorOf(target);
  if (!isTooLight && stopsAtEffort(target) && wasInRange) return undefined;
  const reps = isTooLight ? target.reps : next.reps;
  return isOff ? weightForReps(inHand, reps + left, setup) : undefined;
}

/** On a day that is planned by effort, the weight follows how the last set went. */
export function byEffort(between: Between) {
  const { set, next } = between;
  const weightKg =
    set.reps > 0 && set.weightKg > 0 ? (backOffKg(between) ?? effortKg(between)) : undefined;
  if (weightKg === undefined) return undefined;
  return revisedTo('effort', between, { ...next, weightKg: withinReason(weightKg, between) });
}

/** A heavier straight set, if the athlete could make it and still have reps in hand. */
export function onStrongDay(between: Between) {
  const { performance, set, next, setup, inHand } = between;
  const target = targetOfRow(performance, next);
  if (!inHand || !target || target.load || target.open || target.rpe !== undefined)
    return undefined;
  const isAsAsked = [set, next].every(({ weightKg }) =>
    isSameWeight(weightKg, next.targetWeightKg ?? 0),
  );
  if (!isAsAsked || set.weightKg === 0) return undefined;
  const weightKg = withinReason(weightForReps(inHand, target.reps + REPS_IN_HAND, setup), between);
  const isHeavier = isHarderLoad(weightKg, next.weightKg, setup.loading);
  return isHeavier ? revisedTo('heavier', between, { ...next, weightKg }) : undefined;
}
