import { addDays, datesIn, daysBetween, mondayOf, weekOf, type LocalDate } from '../../calendar';
import { lastOf } from '../../collections';
import { sessionsIn } from '../../logbook/sessions';
import { wasLockedOut } from '../../lockouts';
import type { Logbook } from '../../logbook/logbook';
import { workoutOn } from '../../logbook/plan';
import { allSets, wasLifted } from '../../logbook/sets';
import type { Workout } from '../../schema/plan';
import type { Session } from '../../schema/session';
import { LONGEST_HARMLESS_GAP } from '../../coach/targets/returning';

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

/** A session that was abandoned before its first set leaves the day open. */
const sessionsBetween = ({ history }: Logbook, first: LocalDate, last: LocalDate) =>
  sessionsIn(history, { first, last })
    .filter((logged) => allSets(logged).some(wasLifted))
    .map(({ session }) => session);

function scheduledIn(logbook: Logbook, first: LocalDate, last: LocalDate): ScheduledWorkout[] {
  return datesIn({ first, last }).flatMap((date) => {
    const workout = workoutOn(logbook, date);
    return workout ? { workout, date } : [];
  });
}

/** An imported session names no workout, and stands for whichever was due. */
const wasTrainedOnItsDay = (logbook: Logbook, { workout, date }: ScheduledWorkout) =>
  sessionsBetween(logbook, date, date).some(
    ({ workoutId = workout.id }) => workoutId === workout.id,
  );

/** Each time that a workout was trained on another day of that week makes up for one of its days. */
function isMissed(logbook: Logbook, scheduled: ScheduledWorkout, today: LocalDate) {
  if (wasTrainedOnItsDay(logbook, scheduled) || wasLockedOut(logbook, scheduled.date)) return false;
  const { workout, date } = scheduled;
  const sunday = addDays(mondayOf(date), -1);
  const owed = scheduledIn(logbook, sunday, date).filter(
    (each) => each.workout === workout && !wasTrainedOnItsDay(logbook, each),
  );
  const moved = sessionsBetween(logbook, sunday, today).filter(
    (session) => session.workoutId === workout.id && workoutOn(logbook, session.date) !== workout,
  );
  return moved.length < owed.length;
}

/** After weeks away there is no one workout to make up. */
function isOnABreak({ history }: Logbook, today: LocalDate) {
  const newest = lastOf(history.sessions)?.session;
  return newest !== undefined && daysBetween(newest.date, today) > LONGEST_HARMLESS_GAP;
}

function missedBefore(logbook: Logbook, today: LocalDate) {
  const last = lastOf(scheduledIn(logbook, addDays(today, -MAKE_UP_DAYS), addDays(today, -1)));
  return last && !isOnABreak(logbook, today) && isMissed(logbook, last, today) ? last : undefined;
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
