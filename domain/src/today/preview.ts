import type { LocalDate } from '../calendar';
import { waitingAdvice, type Advice } from '../coach/offers/advice';
import { dayTargets, type DayOptions, type DayTargets } from '../coach/targets/day-targets';
import type { LiftTargets } from '../coach/targets/lift-targets';
import type { Logbook } from '../logbook/logbook';
import { onceADay } from '../logbook/once-a-day';
import { plannedExercisesOf, workoutsOf } from '../logbook/plan';
import type { ScheduledWorkout } from '../program/schedule/upcoming';

export interface PreviewedExercise {
  targets: LiftTargets;
  /** An offer that the exercise's last session left unanswered. */
  waiting?: Advice;
}

export interface Preview {
  day: DayTargets;
  exercises: PreviewedExercise[];
}

/** The unanswered offers, by workout. */
export const waitingOffers = onceADay((logbook, today) =>
  workoutsOf(logbook)
    .map((workout) => ({
      workout,
      advices: plannedExercisesOf(logbook, workout.id).flatMap(
        (planned) => waitingAdvice(logbook, planned, today) ?? [],
      ),
    }))
    .filter(({ advices }) => advices.length > 0),
);

/** A workout as it will be lifted on its date, with the offers that could still change it today. */
export function previewOf(
  logbook: Logbook,
  { workout, date }: ScheduledWorkout,
  today: LocalDate,
  options: DayOptions,
): Preview {
  const day = dayTargets(logbook, workout.id, date, options);
  const offers = options.coaching ? waitingOffers(logbook, today) : [];
  const advices = offers.flatMap((group) => group.advices);
  const exercises = day.exercises.map((targets) => ({
    targets,
    waiting: advices.find(({ planned }) => planned.id === targets.planned.id),
  }));
  return { day, exercises };
}

const SHORT_DAYS = [15, 20, 30, 45, 60, 75, 90];

/** The minutes that a workout can be trimmed to. */
export const timeChoices = (fullMinutes: number) =>
  SHORT_DAYS.filter((minutes) => minutes < fullMinutes);
