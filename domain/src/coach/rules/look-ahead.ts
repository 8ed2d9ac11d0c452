import { openSetOf } from '../../analysis/judged-day';
import { hasTargets, isSetAside, showsLimit, type LiftDay } from '../../analysis/lift-day';
import { strengthNow } from '../../analysis/strength';
import { lastOf, maxBy } from '../../collections';
import { MOST_RELIABLE_REPS } from '../../loads/one-rep-max';
import { isHeavier } from '../../loads/units';
import { activeProgramOf, sharersOf } from '../../logbook/plan';
import { strengthOf } from '../../prescription/difficulty';
import { floorOf, liftsItsBase, targetAt } from '../../prescription/scheme';
import { prescriptionIn, variesByWeek } from '../../prescription/weeks';
import { setWeights } from '../../prescription/weights';
import type { Prescription } from '../../schema/prescription';
import type { Rule } from '../../schema/program';
import type { Proposal } from '../offers/offers';
import type { PlannedLift } from '../planned-lift';

// A training max rises by rule, and the athlete by training. The coach looks over the coming cycle
// for a set that the one has put out of the other's reach.

/** A max that fits leaves this share of the athlete's strength in hand on its hardest set. */
const IN_HAND = 0.03;
/** Whole reps hide part of a rep, and a cycle adds a little, so this much more may still be made. */
const WITHIN_REACH = 0.02;
/** A cycle's hardest set usually takes 90% of the athlete's strength. Under this, its steps would need a year to get there. */
const FAR_TOO_LIGHT = 0.75;
/** Rules that answer a miss at once need no warning of one. */
const SELF_CORRECTING: readonly Rule['kind'][] = ['stages', 'effort', 'attempts'];

/** The set of the whole cycle that asks for the most strength at `baseKg`, on any day that shares it. */
function hardestSetAt({ logbook, planned, setup }: PlannedLift, baseKg: number) {
  const { weeks } = activeProgramOf(logbook);
  const entries = [planned, ...sharersOf(logbook, planned)].filter(
    ({ rule }) => rule?.kind !== 'attempts',
  );
  const sets = entries.flatMap((entry) =>
    weeks.flatMap((_, week) => {
      const prescription = { ...prescriptionIn(entry, week), baseKg };
      return setWeights(prescription, setup).map((weightKg, index) => ({
        set: { weightKg, reps: floorOf(targetAt(prescription, index)) },
        week: variesByWeek(entry) ? week : undefined,
      }));
    }),
  );
  return maxBy(sets, ({ set }) => strengthOf(set, setup));
}

/** Only a set that went to its limit says what cannot be done. Any other is a floor. */
const wasAtLimit = (day: LiftDay) =>
  !hasTargets(day) || day.work.some(showsLimit) || openSetOf(day) !== undefined;

/** A follower leaves this to the entry whose rule moves the max, if there is one. */
const speaksForMax = ({ logbook, planned }: PlannedLift) =>
  planned.rule?.kind !== 'none' ||
  sharersOf(logbook, planned).every(
    ({ rule }) => rule?.kind === 'none' || rule?.kind === 'attempts',
  );

/** A lower max, where a set of `ahead`'s cycle will probably fail. */
export function maxThatFits(lift: PlannedLift, ahead: Prescription): Proposal | undefined {
  const { planned, plan, setup } = lift;
  const isOnMax =
    planned.rule && !SELF_CORRECTING.includes(planned.rule.kind) && !liftsItsBase(plan);
  const strength = isOnMax && speaksForMax(lift) ? strengthNow(lift) : undefined;
  const hardest = strength && wasAtLimit(strength.from) && hardestSetAt(lift, ahead.baseKg);
  if (!hardest || setup.loading !== 'external') return undefined;
  const neededKg = strengthOf(hardest.set, setup);
  if (neededKg <= strength.kg * (1 + WITHIN_REACH)) return undefined;
  const baseKg = setup.grid.nearest((ahead.baseKg * strength.kg * (1 - IN_HAND)) / neededKg);
  if (!isHeavier(ahead.baseKg, baseKg)) return undefined;
  return {
    terms: { kind: 'fitMax', plan: { ...plan, baseKg } },
    reason: { kind: 'outrun', ...hardest },
  };
}

/** A higher max, where an open set has shown that a slow rule's was set far too low. */
export function correctedMax(lift: PlannedLift, ahead: Prescription): Proposal | undefined {
  const { planned, plan, setup, days } = lift;
  const set = lastOf(
    days.filter((day) => !isSetAside(day)).flatMap((day) => openSetOf(day) ?? []),
  )?.set;
  const isSlow =
    planned.rule?.kind === 'cycle' && !liftsItsBase(plan) && setup.loading === 'external';
  const hardest = set && isSlow && hardestSetAt(lift, ahead.baseKg);
  if (!hardest) return undefined;
  const neededKg = strengthOf(hardest.set, setup);
  if (neededKg >= FAR_TOO_LIGHT * strengthOf(set, setup)) return undefined;
  const surelyKg = strengthOf({ ...set, reps: Math.min(set.reps, MOST_RELIABLE_REPS) }, setup);
  const baseKg = setup.grid.nearest((ahead.baseKg * surelyKg * (1 - IN_HAND)) / neededKg);
  return isHeavier(baseKg, ahead.baseKg)
    ? {
        terms: { kind: 'calibrate', plan: { ...plan, baseKg } },
        reason: { kind: 'calibrated', set },
      }
    : undefined;
}
