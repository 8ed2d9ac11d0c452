import type { LocalDate } from '../../calendar';
import { compareText, lastOf } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { activeProgramOf, plannedExercisesOf } from '../../logbook/plan';
import { restedTargetsOf } from '../../prescription/scheme';
import { isPlannedIn } from '../../prescription/weeks';
import { roundFor, weekFor } from '../../program/schedule/place';
import type { Round } from '../../schema/program';
import type { Readiness } from '../../schema/session';
import { returnPath } from '../offers/path';
import { liftOn, type PlannedLift } from '../planned-lift';
import { deloadOn } from '../remedies/deload';
import { minutesFor } from './duration';
import { targetsForLift, type LiftTargets } from './lift-targets';
import { plannedDayOf } from './planned-day';
import { percentOffFor, readinessScore } from './readiness';
import { fitInto } from './short-day';

export interface DayOptions {
  /** Off, every goal is its target. What is under way still runs to its end. */
  coaching: boolean;
  /** The week of the program, where it is not the one that the workout is next trained in. */
  week?: number;
  readiness?: Readiness;
  lightDay?: boolean;
  /** The athlete kept training elsewhere, so a gap in the log is no break. */
  skipReturn?: boolean;
  /** The time available. */
  minutes?: number;
}

/** A reduction that spans days, and the last day of it. A return's is if every session goes well. */
export interface Notice {
  kind: 'deload' | 'return';
  endsOn: LocalDate;
  /** How many exercises it is about, unless that is all of them. */
  exercises?: number;
}

export interface DayTargets {
  exercises: LiftTargets[];
  /** Left out for lack of time. */
  dropped: LiftTargets[];
  /** The likely duration, at the athlete's own pace. */
  minutes: number;
  /** With no load in the workout, it is reps that come off. */
  readiness?: { score: number; percentOff: number; of: 'weight' | 'reps' };
  notice?: Notice;
}

function returnNotice(lifts: readonly PlannedLift[]): Notice | undefined {
  const lastDays = lifts.flatMap((lift) => lastOf(returnPath(lift).slice(0, -1))?.date ?? []);
  const endsOn = lastOf(lastDays.sort(compareText));
  // One exercise that was left out for a while is no break, and its own row says so.
  return endsOn === undefined || 2 * lastDays.length < lifts.length
    ? undefined
    : {
        kind: 'return',
        endsOn,
        ...(lastDays.length < lifts.length && { exercises: lastDays.length }),
      };
}

/** A deload from outside a program of several weeks uses none of them up. */
export function roundToTrain(logbook: Logbook, workoutId: string, date: LocalDate): Round {
  const round = roundFor(logbook, workoutId, date);
  const { weeks, testOn } = activeProgramOf(logbook, date);
  const until = weeks.length > 1 && !testOn ? deloadOn(logbook, date)?.last : undefined;
  return until ? { ...round, until } : round;
}

/** What to lift in a workout on a date. Today, Fitness of the Day and Start all ask here. */
export function dayTargets(
  logbook: Logbook,
  workoutId: string,
  date: LocalDate,
  {
    coaching,
    readiness,
    lightDay,
    minutes,
    skipReturn,
    week = weekFor(logbook, workoutId, date),
  }: DayOptions,
): DayTargets {
  const deload = deloadOn(logbook, date);
  const score = readiness && readinessScore(readiness);
  const reductions = {
    isLight: lightDay,
    readinessScore: score,
  };
  const lifts = plannedExercisesOf(logbook, workoutId)
    .filter((each) => isPlannedIn(each, week))
    .map((each) => ({ ...liftOn(logbook, each, date, week), skipReturn }));
  const all = lifts.map((lift) => targetsForLift(lift, plannedDayOf(lift, reductions), coaching));
  const { exercises, dropped } =
    minutes === undefined ? { exercises: all, dropped: [] } : fitInto(logbook, all, minutes);
  const of = lifts.some(({ plan }) => plan.baseKg > 0) ? 'weight' : 'reps';
  const work = exercises.map(({ prescription }) => restedTargetsOf(prescription));
  return {
    exercises,
    dropped,
    minutes: Math.round(minutesFor(logbook.history, work)),
    readiness: score === undefined ? undefined : { score, percentOff: percentOffFor(score), of },
    notice: deload ? { kind: 'deload', endsOn: deload.last } : returnNotice(lifts),
  };
}
