import { z } from 'zod';
import { roundTo } from '../../arithmetic';
import { END_OF_TIME } from '../../calendar';
import { optional, typedNumber, typedWeight } from '../../loads/typed';
import { fromKg } from '../../loads/units';
import type { Logbook } from '../../logbook/logbook';
import { ownStepKgOf, unitOf } from '../../logbook/settings';
import { amountOf, measureOf } from '../../prescription/amount';
import { isSamePrescription } from '../../prescription/compare';
import { schemeOf, setCountOf, targetAt } from '../../prescription/scheme';
import { setupOf } from '../../prescription/setup';
import { shownBaseOf } from '../../prescription/weights';
import type { Unit } from '../../schema/athlete';
import { exerciseSetting, type Measure } from '../../schema/exercise';
import {
  MAX_REPS,
  MAX_SETS,
  meters,
  restSec,
  seconds,
  setCount,
  targetReps,
  wholeNumber,
} from '../../schema/fields';
import type { PlannedExercise } from '../../schema/plan';
import {
  percentage,
  rpe,
  type Load,
  type Scheme,
  type SetGroup,
  type SetTarget,
} from '../../schema/prescription';
import { formatTarget } from '../../wording/schemes';

// What the editor's fields hold, and what they make of it.

type Amount = Pick<SetTarget, 'reps' | 'minReps' | 'open' | 'seconds' | 'meters'>;

const REPS = /^(\d+)\s*(?:(\+)|(?:[-–—]|to)\s*(\d+))?$/;
const REPS_MESSAGE = `Enter reps from 1 to ${MAX_REPS}, as 5, 8-12 or 5+`;

const typedReps = z.string().transform((text, context): Amount => {
  const [, least, open, most = least] = REPS.exec(text.trim()) ?? [];
  const [minReps, reps] = [Number(least), Number(most)];
  const isValid = [minReps, reps].every((count) => targetReps.safeParse(count).success);
  if (!isValid || minReps > reps) context.addIssue({ code: 'custom', message: REPS_MESSAGE });
  return { reps, ...(minReps < reps && { minReps }), ...(open && { open: true }) };
});

function typedAmount(measure: Measure): z.ZodType<Amount, string> {
  if (measure === 'reps') return typedReps;
  const field = (measure === 'seconds' ? seconds : meters).min(1, 'Enter at least 1');
  return typedNumber(field).transform((amount) => ({ reps: 1, [measure]: amount }));
}

const textOf = (value: number | undefined) => value?.toString() ?? '';

const amountText = (target: SetTarget) =>
  measureOf(target) === 'reps' ? formatTarget(target).replace('–', '-') : textOf(amountOf(target));

/** In `3 × 5+`, as lifters write it, only the last set is open. */
const lastOpen = (targets: readonly SetTarget[]) =>
  schemeOf(
    targets.map(({ open, ...target }, index) =>
      open && index === targets.length - 1 ? { ...target, open } : target,
    ),
  );

const ownStep = (unit: Unit) => optional(typedWeight(unit, exerciseSetting.shape.stepKg.unwrap()));

function quickScheme(count: number, amount: Amount, percent: number | undefined) {
  const load = percent === undefined ? undefined : ({ of: 'topSet', percent } as const);
  return lastOpen(
    Array.from({ length: count }, (_, index) => (load && index ? { ...amount, load } : amount)),
  );
}

const backoffOf = (planned: PlannedExercise) => {
  const { load } = targetAt(planned, 1);
  return load?.of === 'topSet' ? load.percent : undefined;
};

/** Whether `3 × 5 at 100 kg`, with or without back-off sets, says all there is to the entry. */
export function fitsQuickForm(planned: PlannedExercise) {
  const { load, rpe: _effort, restSec: _own, ...amount } = targetAt(planned, MAX_SETS);
  const scheme = quickScheme(setCountOf(planned), amount, backoffOf(planned));
  return (
    !planned.weeks &&
    !planned.rule &&
    !planned.sharesMax &&
    isSamePrescription({ ...planned, scheme }, planned)
  );
}

export const baseForm = (unit: Unit) =>
  z.object({ baseKg: typedWeight(unit), restSec: typedNumber(restSec), stepKg: ownStep(unit) });

export function baseFields(logbook: Logbook, planned: PlannedExercise) {
  const unit = unitOf(logbook);
  const stepKg = ownStepKgOf(logbook, planned.exerciseId);
  return {
    baseKg: textOf(
      fromKg(shownBaseOf(planned, setupOf(logbook, planned.exerciseId, END_OF_TIME)), unit),
    ),
    restSec: textOf(planned.restSec),
    stepKg: textOf(stepKg && fromKg(stepKg, unit)),
  };
}

export const quickForm = (unit: Unit, measure: Measure) =>
  baseForm(unit)
    .extend({
      sets: typedNumber(setCount),
      amount: typedAmount(measure),
      backoff: optional(typedNumber(wholeNumber(50, 99))),
    })
    .refine(({ backoff, sets }) => backoff === undefined || sets > 1, {
      path: ['backoff'],
      message: 'Back-off needs two sets or more',
    })
    .transform(({ sets, amount, backoff, ...base }) => ({
      ...base,
      scheme: quickScheme(sets, amount, backoff),
    }));

export const quickFields = (logbook: Logbook, planned: PlannedExercise) => ({
  ...baseFields(logbook, planned),
  sets: textOf(setCountOf(planned)),
  amount: amountText(targetAt(planned, MAX_SETS)),
  backoff: textOf(backoffOf(planned)),
});

/** `own` is the entry's base itself. */
export const LOAD_CHOICES = ['own', 'base', 'topSet', 'effort', 'fixed'] as const;
export type LoadChoice = (typeof LOAD_CHOICES)[number];

/** One line of a scheme, in which there is room for `room` sets. Only the chosen load's field is read. */
export function lineForm(unit: Unit, measure: Measure, room: number) {
  const line = z.object({
    sets: typedNumber(wholeNumber(1, room)),
    amount: typedAmount(measure),
    rpe: optional(typedNumber(rpe)),
    restSec: optional(typedNumber(restSec)),
    percent: z.string(),
    weight: z.string(),
  });
  return z
    .discriminatedUnion('of', [
      line.extend({ of: z.literal('own') }),
      line.extend({ of: z.enum(['base', 'topSet']), percent: typedNumber(percentage) }),
      line.extend({ of: z.literal('effort'), rpe: typedNumber(rpe) }),
      line.extend({ of: z.literal('fixed'), weight: typedWeight(unit) }),
    ])
    .transform((typed): Scheme => {
      const load: Load | undefined =
        typed.of === 'own'
          ? undefined
          : typed.of === 'effort'
            ? { of: typed.of }
            : typed.of === 'fixed'
              ? { of: typed.of, weightKg: typed.weight }
              : { of: typed.of, percent: typed.percent };
      const target = { ...typed.amount, load, rpe: typed.rpe, restSec: typed.restSec };
      return lastOpen(Array.from({ length: typed.sets }, () => target));
    });
}

export const lineFields = ({ count, ...target }: SetGroup, unit: Unit) => ({
  sets: textOf(count),
  amount: amountText(target),
  of: (target.load?.of ?? 'own') satisfies LoadChoice as LoadChoice,
  percent: textOf(
    target.load && 'percent' in target.load ? roundTo(target.load.percent, 2) : undefined,
  ),
  weight: textOf(target.load?.of === 'fixed' ? fromKg(target.load.weightKg, unit) : undefined),
  rpe: textOf(target.rpe),
  restSec: textOf(target.restSec),
});
