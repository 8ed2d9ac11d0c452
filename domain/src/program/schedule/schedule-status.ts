import {
  addDays,
  datesIn,
  daysBetween,
  isWithin,
  mondayOf,
  weekdayOf,
  weekOf,
  type LocalDate,
} from '../../calendar';
import { lastOf } from '../../collections';
import { wasLockedOut } from '../../lockouts';
import type { Logbook } from '../../logbook/logbook';
import { activeProgramOf, scheduleOn, workoutOn, workoutsOf } from '../../logbook/plan';
import { LONGEST_HARMLESS_GAP, trainedIn } from '../../logbook/sessions';
import type { Workout } from '../../schema/plan';
import type { Session } from '../../schema/session';
import { programPlaceOn } from './place';
import { isTrainingDay, scheduledIn, type ScheduledWorkout } from './upcoming';

export type ScheduleStatus =
  | { kind: 'planned'; workout: Workout; missed?: ScheduledWorkout }
  | { kind: 'missed'; missed: ScheduledWorkout; next?: ScheduledWorkout }
  | { kind: 'done'; session: Session; next?: ScheduledWorkout }
  | { kind: 'rest'; next?: ScheduledWorkout };

export interface WeekDay {
  date: LocalDate;
  state: 'done' | 'planned' | 'missed' | 'rest';
  workout?: Workout;
}

/** Any longer, and the workout's next turn is nearer than the one missed. */
const MAKE_UP_DAYS = 3;

/** A session without a plan leaves the day open, unless the athlete counts it as a workout. */
const sessionsBetween = (logbook: Logbook, first: LocalDate, last: LocalDate) =>
  trainedIn(logbook, { first, last })
    .map(({ session }) => session)
    .filter(({ unplanned, workoutId }) => !unplanned || workoutId);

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
  const owed = scheduledIn(logbook, { first: sunday, last: date }).filter(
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

const isInOrder = (logbook: Logbook, date: LocalDate) =>
  activeProgramOf(logbook, date).cadence === 'inOrder';

/** In order, a training day is missed while the week has had fewer sessions than such days. */
function isBehindOn(logbook: Logbook, date: LocalDate, today: LocalDate) {
  const first = mondayOf(date);
  const owed = datesIn({ first, last: date }).filter((day) => isTrainingDay(logbook, day));
  return (
    isTrainingDay(logbook, date) &&
    !wasLockedOut(logbook, date) &&
    !sessionsBetween(logbook, date, date).length &&
    sessionsBetween(logbook, first, today).length < owed.length
  );
}

function missedBefore(logbook: Logbook, today: LocalDate): ScheduledWorkout | undefined {
  if (isOnABreak(logbook, today)) return undefined;
  const range = { first: addDays(today, -MAKE_UP_DAYS), last: addDays(today, -1) };
  const { id, testOn } = activeProgramOf(logbook, today);
  const isOwn = (date: LocalDate) => activeProgramOf(logbook, date).id === id;
  const dates = datesIn(range).filter(isOwn);
  if (!isInOrder(logbook, today)) {
    const last = dates[0] && lastOf(scheduledIn(logbook, { ...range, first: dates[0] }));
    return last && isMissed(logbook, last, today) ? last : undefined;
  }
  const date = lastOf(dates.filter((day) => isTrainingDay(logbook, day)));
  const [workout] = programPlaceOn(logbook, today).left;
  const isOwed = date && workout && !sessionsBetween(logbook, date, today).length;
  const isTestWeek =
    testOn !== undefined && isWithin(testOn, { first: today, last: addDays(today, 6) });
  return isOwed && !isTestWeek && isBehindOn(logbook, date, today) ? { workout, date } : undefined;
}

/** The workouts from today on, or from tomorrow once today has had its session. */
export function workoutsAhead(logbook: Logbook, today: LocalDate, days: number) {
  const first = sessionsBetween(logbook, today, today).length ? addDays(today, 1) : today;
  return scheduledIn(logbook, { first, last: addDays(today, days) });
}

/** What today is. An open session, which comes before all of these, is not its concern. */
export function scheduleStatus(logbook: Logbook, today: LocalDate): ScheduleStatus {
  const [next] = workoutsAhead(logbook, today, 7);
  const session = lastOf(sessionsBetween(logbook, today, today));
  if (session) return { kind: 'done', session, next };
  const missed = missedBefore(logbook, today);
  if (next?.date === today) {
    const { workout } = next;
    return { kind: 'planned', workout, missed: missed?.workout === workout ? undefined : missed };
  }
  return missed ? { kind: 'missed', missed, next } : { kind: 'rest', next };
}

/** The workout that `date` was waiting for: its own, or one that was missed just before. */
export function workoutOwedOn(logbook: Logbook, date: LocalDate) {
  const status = scheduleStatus(logbook, date);
  if (status.kind === 'planned') return status.workout;
  if (status.kind === 'missed') return status.missed.workout;
  return status.kind === 'rest' && isInOrder(logbook, date) ? status.next?.workout : undefined;
}

function pastDay(logbook: Logbook, date: LocalDate, today: LocalDate): WeekDay {
  if (isInOrder(logbook, date))
    return { date, state: isBehindOn(logbook, date, today) ? 'missed' : 'rest' };
  const [scheduled] = scheduledIn(logbook, { first: date, last: date });
  const isOwed = scheduled && isMissed(logbook, scheduled, today);
  return isOwed ? { ...scheduled, state: 'missed' } : { date, state: 'rest' };
}

/** Monday to Sunday of this week. A workout that was moved to another day is not missed. */
export function weekDays(logbook: Logbook, today: LocalDate): WeekDay[] {
  const ahead = workoutsAhead(logbook, today, 6);
  const asPlanned = (date: LocalDate): WeekDay => {
    if (sessionsBetween(logbook, date, date).length) return { date, state: 'done' };
    if (date < today) return pastDay(logbook, date, today);
    const scheduled = ahead.find((each) => each.date === date);
    return scheduled ? { ...scheduled, state: 'planned' } : { date, state: 'rest' };
  };
  const isExtraDay = ({ date, state }: WeekDay) =>
    state === 'rest' && trainedIn(logbook, { first: date, last: date }).length > 0;
  return datesIn(weekOf(today))
    .map(asPlanned)
    .map((day) => (isExtraDay(day) ? { ...day, state: 'done' } : day));
}

/** Monday first, the workout that each weekday will next bring. */
export function comingWeek(logbook: Logbook, today: LocalDate) {
  const workouts = workoutsOf(logbook);
  const ahead = isInOrder(logbook, today) ? workoutsAhead(logbook, today, 7) : undefined;
  return scheduleOn(logbook, today).map((id, weekday) =>
    ahead
      ? ahead.find(({ date }) => weekdayOf(date) === weekday)?.workout
      : workouts.find((one) => one.id === id),
  );
}
