import { addDays, datesIn, weekOf, type LocalDate } from '../calendar';
import { lastOf } from '../collections';
import { sessionsIn } from '../history/sessions';
import type { Logbook } from '../logbook/logbook';
import { workoutOn } from '../logbook/plan';
import type { Workout } from '../schema/plan';
import type { Session } from '../schema/session';

export interface ScheduledWorkout {
  workout: Workout;
  date: LocalDate;
}

export type ScheduleStatus =
  | { kind: 'planned'; workout: Workout; missed?: ScheduledWorkout }
  | { kind: 'missed'; missed: ScheduledWorkout; next?: ScheduledWorkout }
  | { kind: 'done'; session: Session; next?: ScheduledWorkout }
  | { kind: 'rest'; next?: ScheduledWorkout };

export interface WeekDay {
  date: LocalDate;
  state: 'done' | 'planned' | 'missed' | 'rest';
}

/** Any longer, and the workout's next turn is nearer than the one missed. */
const MAKE_UP_DAYS = 3;

const sessionsBetween = ({ history }: Logbook, first: LocalDate, last: LocalDate) =>
  sessionsIn(history, { first, last }).map(({ session }) => session);

function scheduledIn(logbook: Logbook, first: LocalDate, last: LocalDate): ScheduledWorkout[] {
  return datesIn({ first, last }).flatMap((date) => {
    const workout = workoutOn(logbook, date);
    return workout ? { workout, date } : [];
  });
}

/** It was trained a day early or since, on a day that was not its own. */
function wasDoneOffDay(logbook: Logbook, { workout, date }: ScheduledWorkout, today: LocalDate) {
  return sessionsBetween(logbook, addDays(date, -1), today).some(
    (session) =>
      session.workoutId === workout.id && workoutOn(logbook, session.date)?.id !== workout.id,
  );
}

const isMissed = (logbook: Logbook, scheduled: ScheduledWorkout, today: LocalDate) =>
  sessionsBetween(logbook, scheduled.date, scheduled.date).length === 0 &&
  !wasDoneOffDay(logbook, scheduled, today);

function missedBefore(logbook: Logbook, today: LocalDate) {
  const last = lastOf(scheduledIn(logbook, addDays(today, -MAKE_UP_DAYS), addDays(today, -1)));
  return last && isMissed(logbook, last, today) ? last : undefined;
}

/** What today is. An open session, which comes before all of these, is not its concern. */
export function scheduleStatus(logbook: Logbook, today: LocalDate): ScheduleStatus {
  const [next] = scheduledIn(logbook, addDays(today, 1), addDays(today, 7));
  const session = lastOf(sessionsBetween(logbook, today, today));
  if (session) return { kind: 'done', session, next };
  const workout = workoutOn(logbook, today);
  const missed = missedBefore(logbook, today);
  if (workout)
    return { kind: 'planned', workout, missed: missed?.workout === workout ? undefined : missed };
  return missed ? { kind: 'missed', missed, next } : { kind: 'rest', next };
}

/** Monday to Sunday of this week. A workout that was moved to another day is not missed. */
export function weekDays(logbook: Logbook, today: LocalDate): WeekDay[] {
  return datesIn(weekOf(today)).map((date) => {
    if (sessionsBetween(logbook, date, date).length) return { date, state: 'done' };
    const workout = workoutOn(logbook, date);
    if (!workout) return { date, state: 'rest' };
    if (date >= today) return { date, state: 'planned' };
    return { date, state: isMissed(logbook, { workout, date }, today) ? 'missed' : 'rest' };
  });
}
