import { runsOf } from '../collections';
import type { Loading } from '../schema/exercise';
import type { SetLog } from '../schema/session';
import { isHeavier, isSameWeight } from './units';

export type Lifted = Pick<SetLog, 'weightKg' | 'reps'>;

/** What a set's weight means for this lift. */
export interface Lift {
  loading: Loading;
  /** Counts as load on bodyweight and assisted lifts. */
  bodyWeightKg?: number;
}

export const TYPICAL_BODY_KG = 80;
const LEAST_LOAD_KG = 0.5;

/** The load that is moved, which rises with the difficulty of a set on every kind of lift. */
export function loadOf(weightKg: number, { loading, bodyWeightKg = TYPICAL_BODY_KG }: Lift) {
  if (loading === 'bodyweight') return bodyWeightKg + weightKg;
  return Math.max(LEAST_LOAD_KG, loading === 'assisted' ? bodyWeightKg - weightKg : weightKg);
}

/** More weight is harder, unless the weight is assistance. */
export const isHarderLoad = (aKg: number, thanKg: number, loading: Loading) =>
  loading === 'assisted' ? isHeavier(thanKg, aKg) : isHeavier(aKg, thanKg);

/** Neighbours at one weight. */
export const runsByWeight = <Set extends Lifted>(sets: readonly Set[]) =>
  runsOf(sets, (set, [first]) => isSameWeight(first.weightKg, set.weightKg));
