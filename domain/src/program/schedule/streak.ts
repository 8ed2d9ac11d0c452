import {
  addDays,
  datesIn,
  daysBetween,
  weekOf,
  type DateRange,
  type LocalDate,
} from '../../calendar';
import { wasLockedOut } from '../../lockouts';
import type { Logbook } from '../../logbook/logbook';
import { activeProgramOf, scheduleOn, workoutIdOn } from '../../logbook/plan';
import { headingsOf, within } from '../../logbook/sessions';
import { trainingWeekdays } from '../../logbook/weeks';
import type { Session } from '../../schema/session';
import { isTrainingDay } from './upcoming';

/** The seven days up to a test are mostly rest, whichever weeks they fall in, and so is the rest of its week. */
function daysAroundTest(logbook: Logbook, week: DateRange) {
  const { testOn } = activeProgramOf(logbook, week.first);
  if (!testOn || testOn < week.first || daysBetween(week.last, testOn) >= 7) return undefined;
  return datesIn(week).filter((date) => date <= testOn && isTrainingDay(logbook, date));
}

/**
 * The days planned in a week, each as it stood on the day, and no more than the week began with. So
 * an edit on Sunday neither rescues the week nor fails it, and a workout that is moved counts once.
 */
function scheduledDaysIn(logbook: Logbook, week: DateRange) {
  const atStart = scheduleOn(logbook, week.first);
  const perWeek = trainingWeekdays(atStart).length;
  const aroundTest = daysAroundTest(logbook, week);
  if (aroundTest) return aroundTest.length;
  if (scheduleOn(logbook, week.last) === atStart) return perWeek;
  const asTheyStood = datesIn(week).filter((date) => workoutIdOn(logbook, date) !== undefined);
  return Math.min(asTheyStood.length, perWeek || Infinity);
}

const lockedDaysIn = (logbook: Logbook, week: DateRange) =>
  datesIn(week).filter((date) => wasLockedOut(logbook, date) && workoutIdOn(logbook, date)).length;

/** The days that a week asked of the athlete: those scheduled on which a session could be started. */
export const plannedDaysIn = (logbook: Logbook, week: DateRange) =>
  Math.max(0, scheduledDaysIn(logbook, week) - lockedDaysIn(logbook, week));

const completedIn = ({ history }: Logbook, week: DateRange) =>
  within(headingsOf(history), week).filter(({ session }) => session.status === 'completed');

/** The session that brought a week up to its scheduled days, if one has. */
const decidingSession = (logbook: Logbook, week: DateRange) =>
  completedIn(logbook, week)[scheduledDaysIn(logbook, week) - 1]?.session;

/** It fell short only by days on which the athlete was locked out. */
const isExcusedWeek = (logbook: Logbook, week: DateRange) =>
  lockedDaysIn(logbook, week) > 0 &&
  completedIn(logbook, week).length >= plannedDaysIn(logbook, week);

const isSuccessfulWeek = (logbook: Logbook, week: DateRange) =>
  decidingSession(logbook, week) !== undefined;

export const completesWeek = (logbook: Logbook, session: Session) =>
  decidingSession(logbook, weekOf(session.date))?.id === session.id;

/** Successful weeks in a row. The current week and an excused one cannot break it. */
export function streakOf(logbook: Logbook, today: LocalDate) {
  const weekAgo = (weeks: number) => weekOf(addDays(today, -7 * weeks));
  let streak = 0;
  for (let weeks = 0; ; weeks++) {
    if (isSuccessfulWeek(logbook, weekAgo(weeks))) streak++;
    else if (weeks > 0 && !isExcusedWeek(logbook, weekAgo(weeks))) return streak;
  }
}
