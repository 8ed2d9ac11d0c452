import { isSameWeight } from '../loads/units';
import type { Prescription } from '../schema/prescription';
import {
  groupAt,
  isSameAmount,
  isSameLoad,
  isSameTarget,
  mapTargets,
  prescriptionOf,
  setCountOf,
  targetAt,
  withRest,
  withSetCount,
} from './scheme';

/** The parts of a prescription that are edited, offered and taken back apart from one another. */
const PARTS = ['base', 'setCount', 'targets', 'rest'] as const;

type Sets = Pick<Prescription, 'scheme'>;
type Part = (typeof PARTS)[number];

/** Compares the sets that both have. */
function setForSet(a: Sets, b: Sets, isSame: typeof isSameTarget) {
  if (a.scheme === b.scheme) return true;
  const count = Math.min(setCountOf(a), setCountOf(b));
  const shared = (own: Sets) => (setCountOf(own) > count ? withSetCount(own, count) : own);
  const ours = shared(a);
  const others = shared(b);
  for (let index = 0; index < count; index++)
    if (!isSame(groupAt(ours, index), groupAt(others, index))) return false;
  return true;
}

const IS_SAME: Record<Part, (a: Prescription, b: Prescription) => boolean> = {
  base: (a, b) => isSameWeight(a.baseKg, b.baseKg),
  setCount: (a, b) => setCountOf(a) === setCountOf(b),
  targets: (a, b) => setForSet(a, b, isSameTarget),
  rest: (a, b) =>
    a.restSec === b.restSec && setForSet(a, b, (one, other) => one.restSec === other.restSec),
};

export const differencesOf = (a: Prescription, b: Prescription) =>
  PARTS.filter((part) => !IS_SAME[part](a, b));

/** The same work, however long the rest. */
export const isSameWork = (a: Prescription, b: Prescription) =>
  IS_SAME.base(a, b) && IS_SAME.setCount(a, b) && IS_SAME.targets(a, b);

export const isSamePrescription = (a: Prescription, b: Prescription) =>
  isSameWork(a, b) && IS_SAME.rest(a, b);

/** Their sets are loaded alike, so that one's reps say what to aim for in the other. */
export const isLoadedAlike = (a: Prescription, b: Prescription) => setForSet(a, b, isSameLoad);

export const hasSameAmounts = (a: Sets, b: Sets) => setForSet(a, b, isSameAmount);

/** `own` loads, efforts and rests, for the reps, seconds or metres of `other`. */
export const withAmountsOf = (own: Sets, other: Sets) =>
  mapTargets(own, ({ load, rpe, restSec }, index) => ({
    ...targetAt(other, index),
    load,
    rpe,
    restSec,
  }));

/** `own`, with the `parts` of `other`. */
export function withPartsOf(own: Prescription, other: Prescription, parts: readonly Part[]) {
  const source = (part: Part) => (parts.includes(part) ? other : own);
  const sets = withSetCount(source('targets'), setCountOf(source('setCount')));
  return {
    ...prescriptionOf(withRest(sets, source('rest').restSec)),
    baseKg: source('base').baseKg,
  };
}
