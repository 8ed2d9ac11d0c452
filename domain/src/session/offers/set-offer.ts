import { gaveOut } from '../../analysis/lift-day';
import type { Lifted } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import type { Performance } from '../../logbook/logbook';
import { easedByAtLeastAStep } from '../../prescription/adjust';
import { straightSets } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { topSetOf } from '../../prescription/weights';
import type { SetLog } from '../../schema/session';
import { goalOf } from '../sets/rows';

/** Other values for the next set: after a miss, at a guessed weight, for an effort, or on a strong day. */
type Revision = 'lighter' | 'correction' | 'effort' | 'heavier';

/** What to do about the set just lifted. Nothing changes until it is accepted. */
export type SetOffer = { set: SetLog } & (
  | { kind: 'moreRest'; seconds: number }
  | { kind: Revision; from: Lifted; to: Lifted }
  | { kind: 'end' }
);

/** The moment between two sets of an exercise. */
export interface Between {
  performance: Performance;
  setup: LiftSetup;
  set: SetLog;
  next: SetLog;
  /** What the forecast gives the athlete for the next set, where the last showed or told its limit. */
  inHand: Lifted | undefined;
}

/** An early set should leave this many reps, so that the later ones can be made. */
export const REPS_IN_HAND = 2;

export const repsShortOf = (set: SetLog) => (gaveOut(set) ? (goalOf(set) ?? 0) - set.reps : 0);

export function lighter(
  { weightKg, reps, restSec }: SetLog,
  percent: number,
  setup: LiftSetup,
): Lifted {
  const set = { baseKg: weightKg, scheme: straightSets(1, { reps }), restSec };
  return topSetOf(easedByAtLeastAStep(set, percent, setup), setup);
}

/** Nothing if the values are no different, or the next set has its own. */
export function revisedTo(
  kind: Revision,
  { set, next }: Between,
  to: Lifted,
): SetOffer | undefined {
  const isNew = !isSameWeight(to.weightKg, next.weightKg) || to.reps !== next.reps;
  const values = ({ weightKg, reps }: Lifted) => ({ weightKg, reps });
  return isNew && !next.ownWeight ? { kind, set, from: values(next), to: values(to) } : undefined;
}
