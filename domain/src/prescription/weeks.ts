import type { PlannedExercise } from '../schema/plan';
import type { Prescription, Scheme } from '../schema/prescription';
import { isSameWork } from './compare';
import { liftsItsBase, prescriptionOf } from './scheme';
import type { LiftSetup } from './setup';
import { inOwnUnit } from './weights';

// A plan entry has its usual sets, and may have others for any week of its program.

type Weekly = Pick<PlannedExercise, 'weeks' | 'scheme'>;

export const hasOwnWeek = ({ weeks }: Weekly, week: number) => Boolean(weeks?.[week]);

export const schemeIn = ({ weeks, scheme }: Weekly, week: number): Scheme =>
  weeks?.[week] ?? scheme;

export const isPlannedIn = (planned: Weekly, week: number) => schemeIn(planned, week).length > 0;

/** In a week that leaves the exercise out, its usual sets. */
export const prescriptionIn = (planned: PlannedExercise, week = 0): Prescription => ({
  ...prescriptionOf(planned),
  scheme: isPlannedIn(planned, week) ? schemeIn(planned, week) : planned.scheme,
});

/** The first week from `week` on, going round a cycle of `count`, that has the exercise. */
export function plannedWeekFrom(planned: Weekly, week: number, count: number) {
  for (let ahead = 0; ahead < count; ahead++)
    if (isPlannedIn(planned, (week + ahead) % count)) return (week + ahead) % count;
  return week % count;
}

/** Its sets differ between the weeks that have it. */
export const variesByWeek = (planned: PlannedExercise) =>
  (planned.weeks ?? []).some(
    (_, week) => !isSameWork(prescriptionIn(planned, week), prescriptionOf(planned)),
  );

/** A base that other weeks or days take percentages of need not be loadable, until a set lifts it. */
export function asLoaded(planned: PlannedExercise, prescription: Prescription, setup: LiftSetup) {
  const own = inOwnUnit(prescription, setup);
  const isRounded = (planned.sharesMax || variesByWeek(planned)) && liftsItsBase(own);
  return isRounded ? { ...own, baseKg: setup.grid.nearest(own.baseKg) } : own;
}

/** The entry as if `prescription` were what it asks in `week`. */
export function withPrescriptionIn(
  planned: PlannedExercise,
  week: number,
  { scheme, ...others }: Prescription,
) {
  if (!planned.weeks?.[week]?.length) return { ...planned, ...others, scheme };
  return {
    ...planned,
    ...others,
    weeks: planned.weeks.map((own, at) => (at === week ? scheme : own)),
  };
}

export const mapSchemes = (planned: PlannedExercise, change: (scheme: Scheme) => Scheme) => ({
  ...planned,
  scheme: change(planned.scheme),
  ...(planned.weeks && { weeks: planned.weeks.map((own) => (own?.length ? change(own) : own)) }),
});
