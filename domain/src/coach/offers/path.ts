import { addDays, type LocalDate } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { lastOf } from '../../collections';
import { isSameWork } from '../../prescription/compare';
import { scheduledIn } from '../../program/schedule/upcoming';
import type { LiftOffer } from '../../schema/decision';
import type { Exercise } from '../../schema/exercise';
import type { Prescription } from '../../schema/prescription';
import type { PlannedLift } from '../planned-lift';
import { comebackOf } from '../remedies/current';
import { EXTRA_VOLUME_DAYS } from '../remedies/extra-volume';
import { SUCCESSES } from '../remedies/more-sets';
import { rebuiltFrom } from '../remedies/rebuild';
import { VARIATION_DAYS } from '../remedies/variation';
import { caughtUp } from '../targets/returning';

/** A session ahead, if those before it go as planned. */
export interface PathStep {
  date: LocalDate;
  prescription: Prescription;
  exercise: Exercise;
}

const MOST_STEPS = 12;

/** The lift's first planned day after `date`. Outside the week's plan it is taken to be weekly. */
function dayAfter({ logbook, planned }: PlannedLift, date: LocalDate) {
  const week = scheduledIn(logbook, { first: addDays(date, 1), last: addDays(date, 7) });
  return week.find(({ workout }) => workout.id === planned.workoutId)?.date ?? addDays(date, 7);
}

export function nextDayOf(lift: PlannedLift) {
  const hasTrainedToday = lastOf(lift.days)?.date === lift.date;
  return dayAfter(lift, hasTrainedToday ? lift.date : addDays(lift.date, -1));
}

/** One session after another. */
export function onPlannedDays(
  lift: PlannedLift,
  prescriptions: readonly Prescription[],
): PathStep[] {
  let date: LocalDate | undefined;
  return prescriptions.map((prescription) => {
    date = date === undefined ? nextDayOf(lift) : dayAfter(lift, date);
    return { date, prescription, exercise: lift.setup.exercise };
  });
}

function climb(from: Prescription, to: Prescription, step: (at: Prescription) => Prescription) {
  const steps: Prescription[] = [];
  for (let at = from; !isSameWork(at, to) && steps.length < MOST_STEPS; at = step(at))
    steps.push(at);
  return [...steps, to];
}

/** Every session of a return, and then the first one at the plan. Empty if there is no return. */
export function returnPath(lift: PlannedLift) {
  const comeback = comebackOf(lift);
  if (!comeback) return [];
  const { next, to } = comeback;
  const steps = climb(next, to, (at) => caughtUp(at, to, lift.setup));
  return onPlannedDays(lift, steps);
}

/** Where an offer stands: just accepted, unless it is already under way. */
export interface CourseProgress {
  since: LocalDate;
  next: Prescription;
  successesLeft?: number;
}

export function offerPath(
  lift: PlannedLift,
  offer: LiftOffer,
  progress?: CourseProgress,
): PathStep[] {
  const { since = lift.date, next = offer.next, successesLeft = SUCCESSES } = progress ?? {};
  const { plan } = offer;
  const exercise = exerciseOf(lift.logbook, offer.otherExerciseId ?? offer.exerciseId);
  const first: PathStep = { date: nextDayOf(lift), prescription: next, exercise };
  const backAfter = (days: number): PathStep => ({
    date: dayAfter(lift, addDays(since, days)),
    prescription: offer.kind === 'variation' ? plan : lift.plan,
    exercise: lift.setup.exercise,
  });
  switch (offer.kind) {
    case 'rebuild':
      return onPlannedDays(
        lift,
        climb(next, plan, (at) => rebuiltFrom(at, offer, lift.setup)),
      );
    case 'moreSets':
      return onPlannedDays(lift, [...Array.from({ length: successesLeft }, () => next), plan]);
    case 'extraVolume':
      return [first, backAfter(EXTRA_VOLUME_DAYS)];
    case 'variation':
      return [first, backAfter(VARIATION_DAYS)];
    default:
      return [first];
  }
}
