import { clamp, sum } from '../arithmetic';
import { lastOf, maxBy, memoize } from '../collections';
import { epleyFactor } from '../loads/one-rep-max';
import { isCountedInReps } from '../logbook/sets';
import { MAX_REPS, MAX_REST_SEC, MAX_SETS } from '../schema/fields';
import {
  MOST_RPE,
  type Prescription,
  type Scheme,
  type SetGroup,
  type SetTarget,
} from '../schema/prescription';

// A scheme is stored as groups of like sets, and read as one target for each set.

export type WithScheme = Pick<Prescription, 'scheme'>;

const expand = memoize((scheme: Scheme): readonly SetTarget[] =>
  scheme.flatMap(({ count, ...target }) => Array.from({ length: count }, () => target)),
);

export const setTargetsOf = ({ scheme }: WithScheme) => expand(scheme);

export const setCountOf = ({ scheme }: WithScheme) =>
  scheme.reduce((total, { count }) => total + count, 0);

/** A set beyond the last has the last one's target. */
export function targetAt(prescription: WithScheme, index: number) {
  const targets = setTargetsOf(prescription);
  return targets[clamp(index, 0, targets.length - 1)] as SetTarget;
}

/** The same target as its group, which spares a pass over years of sessions the expansion. */
export function groupAt({ scheme }: WithScheme, index: number) {
  let place = 0;
  for (let sets = 0; place < scheme.length - 1; place++) {
    sets += (scheme[place] as SetGroup).count;
    if (index < sets) break;
  }
  return scheme[place] as SetGroup;
}

/** Fewer reps than this is a miss. */
export const floorOf = ({ reps, minReps = reps }: SetTarget) => Math.min(reps, minReps);

/** The reps that a set is asked to leave. */
export const repsToLeave = ({ rpe = MOST_RPE }: SetTarget) => MOST_RPE - rpe;

/** It ends wherever in its range the effort is reached. */
export const stopsAtEffort = (target: SetTarget) =>
  target.rpe !== undefined && floorOf(target) < target.reps;

const loadKeyOf = ({ load }: SetTarget) =>
  load && `${load.of} ${'percent' in load ? load.percent : 'weightKg' in load && load.weightKg}`;

export const isSameLoad = (a: SetTarget, b: SetTarget) => loadKeyOf(a) === loadKeyOf(b);

export const isSameAmount = (a: SetTarget, b: SetTarget) =>
  a.reps === b.reps &&
  floorOf(a) === floorOf(b) &&
  !a.open === !b.open &&
  a.seconds === b.seconds &&
  a.meters === b.meters;

/** The same set, however long the rest. */
export const isSameTarget = (a: SetTarget, b: SetTarget) =>
  isSameAmount(a, b) && isSameLoad(a, b) && a.rpe === b.rpe;

/** Groups the neighbours that are alike. */
export function schemeOf(
  targets: readonly SetTarget[],
  areAlike = (a: SetTarget, b: SetTarget) => isSameTarget(a, b) && a.restSec === b.restSec,
): Scheme {
  const groups: SetGroup[] = [];
  for (const target of targets) {
    const group = lastOf(groups);
    if (group && areAlike(group, target)) group.count++;
    else groups.push({ count: 1, ...target });
  }
  return groups;
}

export const mapTargets = <Some extends WithScheme>(
  prescription: Some,
  change: (target: SetTarget, index: number) => SetTarget,
): Some => ({ ...prescription, scheme: schemeOf(setTargetsOf(prescription).map(change)) });

/** The share of the base that a set is done at. Nothing for one that does not hang on the base. */
export function shareOfBase({ load, reps, rpe = MOST_RPE }: SetTarget) {
  if (!load) return 1;
  if (load.of === 'base') return load.percent / 100;
  if (load.of === 'effort') return 1 / epleyFactor(reps + MOST_RPE - rpe);
  return undefined;
}

const topAmong = <Target extends SetTarget>(targets: readonly Target[]) =>
  (targets.length > 1
    ? maxBy(targets, (target) => shareOfBase(target) ?? 0)
    : targets[0]) as Target;

/** The top set is the first at the highest share of the base. It stands for the whole exercise. */
export const topTargetOf = (prescription: WithScheme) => topAmong(setTargetsOf(prescription));
export const topGroupOf = ({ scheme }: WithScheme) => topAmong(scheme);

/** Whether a set is planned as heavy as the top set, as all straight sets are. */
export function isAtTop(target: SetTarget, prescription: WithScheme) {
  const top = topGroupOf(prescription);
  return target === top || (isSameLoad(target, top) && shareOfBase(target) === shareOfBase(top));
}

export const topIndexOf = (prescription: WithScheme) =>
  setTargetsOf(prescription).indexOf(topTargetOf(prescription));

export const topRepsOf = (prescription: WithScheme) => topGroupOf(prescription).reps;
export const leastRepsOf = (prescription: WithScheme) => floorOf(topGroupOf(prescription));

/** Not a hold or a carry, which the rules about reps leave alone. */
export const countsReps = (prescription: WithScheme) => isCountedInReps(topGroupOf(prescription));

export const totalRepsOf = ({ scheme }: WithScheme) =>
  sum(scheme.map(({ count, reps }) => count * reps));

export const isAtOneLoad = (prescription: WithScheme) =>
  setTargetsOf(prescription).every((target) => isAtTop(target, prescription));

/** Every set has the top set's load and reps. */
export const isStraight = (prescription: WithScheme) =>
  setTargetsOf(prescription).every((target) => isSameTarget(target, topTargetOf(prescription)));

/** Some set is done at the base itself, which then has to be a weight that can be lifted. */
export const liftsItsBase = ({ scheme }: WithScheme) => scheme.some(({ load }) => !load);

/** Nothing but singles, each at a load of its own: a test of the max. */
export const isAttempts = ({ scheme }: WithScheme) =>
  scheme.length > 1 &&
  scheme.every(({ count, reps }) => count * reps === 1) &&
  countsReps({ scheme });

/** A range moves as a whole. */
export function targetWithReps(target: SetTarget, wanted: number): SetTarget {
  const reps = clamp(wanted, 1, MAX_REPS);
  const { minReps } = target;
  if (minReps === undefined) return { ...target, reps };
  return { ...target, reps, minReps: clamp(minReps + reps - target.reps, 1, reps) };
}

/** The top set gets `reps`, and the others move with it. */
export function withReps<Some extends WithScheme>(prescription: Some, reps: number) {
  const more = reps - topRepsOf(prescription);
  return mapTargets(prescription, (target) => targetWithReps(target, target.reps + more));
}

/** A set's own rest moves with the exercise's. */
export function withRest<Some extends Prescription>(prescription: Some, restSec: number): Some {
  const more = restSec - prescription.restSec;
  if (more === 0) return prescription;
  const moved = (own: number) => clamp(own + more, 0, MAX_REST_SEC);
  return mapTargets({ ...prescription, restSec: moved(prescription.restSec) }, (target) =>
    target.restSec === undefined ? target : { ...target, restSec: moved(target.restSec) },
  );
}

/** Each set's target with the rest that follows it. */
export const restedTargetsOf = (prescription: Prescription) =>
  setTargetsOf(prescription).map(({ restSec = prescription.restSec, ...target }) => ({
    ...target,
    restSec,
  }));

/** Where `count` sets begin that keep the top set: those after it go first, then the lead-in. */
export const firstKeptOf = (prescription: WithScheme, count: number) =>
  Math.max(0, topIndexOf(prescription) + 1 - count);

/** More sets repeat the last, and fewer keep the top set. */
export function withSetCount<Some extends WithScheme>(prescription: Some, wanted: number): Some {
  const count = clamp(wanted, 1, MAX_SETS);
  const first = firstKeptOf(prescription, count);
  const targets = Array.from({ length: count }, (_, place) =>
    targetAt(prescription, first + place),
  );
  return { ...prescription, scheme: schemeOf(targets) };
}

export const straightSets = (count: number, target: SetTarget): Scheme => [{ count, ...target }];

/** The targets alone, without the record around them. */
export const prescriptionOf = ({ baseKg, scheme, restSec }: Prescription): Prescription => ({
  baseKg,
  scheme,
  restSec,
});
