import type { LocalDate } from '../../calendar';
import { isSameWeight } from '../../loads/units';
import type { Logbook } from '../../logbook/logbook';
import { unitOf } from '../../logbook/settings';
import { isUnloaded } from '../../prescription/adjust';
import { measureOf } from '../../prescription/amount';
import { liftsItsBase, topTargetOf } from '../../prescription/scheme';
import { setupOf, type LiftSetup } from '../../prescription/setup';
import { inOwnUnit, shownBaseOf, topWeightOf } from '../../prescription/weights';
import type { Unit } from '../../schema/athlete';
import type { LiftOffer } from '../../schema/decision';
import type { Prescription } from '../../schema/prescription';
import { formatAmount, formatLoad, formatWeight } from '../../wording/loads';
import { formatScheme, formatSchemeLine } from '../../wording/schemes';

/** What the coach must know to speak in the athlete's own numbers. */
export interface WordingContext extends LiftSetup {
  unit: Unit;
  today: LocalDate;
}

export const wordingContextOf = (
  logbook: Logbook,
  exerciseId: string,
  today: LocalDate,
): WordingContext => ({
  ...setupOf(logbook, exerciseId, today),
  unit: unitOf(logbook),
  today,
});

export const load = (kg: number, { unit, loading }: WordingContext) =>
  kg === 0 && loading !== 'external' ? 'bodyweight' : formatLoad(kg, unit, loading);

/** What makes a prescription hard: its top set's `102.5 kg`, or `3 × 12` where there is no load. */
export const work = (prescription: Prescription, context: WordingContext) =>
  isUnloaded(prescription, context.loading)
    ? formatScheme(prescription)
    : load(topWeightOf(inOwnUnit(prescription, context), context), context);

const AMOUNT_NAMES = { reps: 'reps', seconds: 'time', meters: 'distance' };

/** The name for that: `weight`, or `reps` where there is no load. */
export function hardPartOf(prescription: Prescription, { loading }: WordingContext) {
  if (isUnloaded(prescription, loading)) return AMOUNT_NAMES[measureOf(topTargetOf(prescription))];
  return loading === 'assisted' ? 'assistance' : 'weight';
}

/** The offer moves a max that is never lifted itself, so it is the max that has to be named. */
export const movesMax = ({ before, plan, kind }: LiftOffer) =>
  kind === 'fitMax' || (!liftsItsBase(plan) && !isSameWeight(before.baseKg, plan.baseKg));

export const maxOf = (prescription: Prescription, context: WordingContext) =>
  formatWeight(shownBaseOf(prescription, context), context.unit);

/** The same for a button, which has no room for the unit. */
export function shortWork(prescription: Prescription, context: WordingContext) {
  const isPlain = context.loading === 'external' && prescription.baseKg > 0;
  return isPlain
    ? formatAmount(topWeightOf(inOwnUnit(prescription, context), context), context.unit)
    : work(prescription, context);
}

/** `52.5 kg, 3 × 5`. */
export const fullWork = (prescription: Prescription, context: WordingContext) =>
  isUnloaded(prescription, context.loading)
    ? formatScheme(prescription)
    : `${work(prescription, context)}, ${formatSchemeLine(prescription, context.unit)}`;

/** To the nearest 5%, and never certain either way. */
export const percentChance = (chance: number) =>
  `${Math.min(95, Math.max(5, Math.round(chance * 20) * 5))}%`;
