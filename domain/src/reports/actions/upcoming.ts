import { addDays, datesIn, type LocalDate } from '../../calendar';
import { liftOn } from '../../coach/planned-lift';
import { deloadOn } from '../../coach/remedies/deload';
import { targetsForLift } from '../../coach/targets/lift-targets';
import { plannedDayOf } from '../../coach/targets/planned-day';
import { wordingContextOf } from '../../coach/wording/phrases';
import type { Logbook } from '../../logbook/logbook';
import { plannedExercisesOf, workoutOn } from '../../logbook/plan';
import type { PlannedExercise, Workout } from '../../schema/plan';
import type { ReportAction } from '../../schema/report';

/** The athlete's present, which is what advice must fit, however old the period. */
export interface Present {
  logbook: Logbook;
  today: LocalDate;
}

/** A planned exercise and its next session. */
export interface Upcoming {
  planned: PlannedExercise;
  workout: Workout;
  date: LocalDate;
}

export interface Candidate {
  action: ReportAction;
  /** Alike candidates share it. */
  kind: string;
  weight: number;
}

export const voiceFor = ({ logbook, today }: Present, exerciseId: string) =>
  wordingContextOf(logbook, exerciseId, today);

export function upcomingOf({ logbook, today }: Present): Upcoming[] {
  const dates = new Map<Workout, LocalDate>();
  for (const date of datesIn({ first: today, last: addDays(today, 6) })) {
    const workout = workoutOn(logbook, date);
    if (workout && !dates.has(workout)) dates.set(workout, date);
  }
  return [...dates].flatMap(([workout, date]) =>
    plannedExercisesOf(logbook, workout.id).map((planned) => ({ planned, workout, date })),
  );
}

/** The lift on its day, and its row as Today will show it. */
export function nextSessionOf({ logbook }: Present, { planned, date }: Upcoming) {
  const lift = liftOn(logbook, planned, date);
  const day = plannedDayOf(lift, { isDeload: deloadOn(logbook, date) !== undefined });
  return { lift, targets: targetsForLift(lift, day, true) };
}
