import { addDays, datesIn, weekOf, type DateRange, type LocalDate } from '../calendar';
import type { Logbook } from '../logbook/logbook';
import { scheduleOn, workoutIdOn } from '../logbook/plan';
import type { Session } from '../schema/session';
import { sessionsIn } from './sessions';

/**
 * The days planned in a week, each as it stood on the day. Moving a workout that is already done to
 * later in the week does not make it count twice.
 */
export function plannedDaysIn(logbook: Logbook, week: DateRange) {
  const atEnd = scheduleOn(logbook, week.last);
  const perWeek = atEnd.filter((workoutId) => workoutId !== null).length;
  if (scheduleOn(logbook, week.first) === atEnd) return perWeek;
  const asTheyStood = datesIn(week).filter(
    (date) => workoutIdOn(logbook, date) !== undefined,
  ).length;
  return perWeek > 0 ? Math.min(perWeek, asTheyStood) : asTheyStood;
}

/** The session that brought a week up to its planned days, if one has. */
function decidingSession(logbook: Logbook, week: DateRange) {
  const completed = sessionsIn(logbook.history, week).filter(
    ({ session }) => session.status === 'completed',
  );
  return completed[plannedDaysIn(logbook, week) - 1]?.session;
}

const isSuccessfulWeek = (logbook: Logbook, week: DateRange) =>
  decidingSession(logbook, week) !== undefined;

export const completesWeek = (logbook: Logbook, session: Session) =>
  decidingSession(logbook, weekOf(session.date))?.id === session.id;

/** Successful weeks in a row. The current week adds to it once successful, and cannot break it. */
export function streakOf(logbook: Logbook, today: LocalDate) {
  const weekAgo = (weeks: number) => weekOf(addDays(today, -7 * weeks));
  let past = 0;
  while (isSuccessfulWeek(logbook, weekAgo(past + 1))) past++;
  return past + (isSuccessfulWeek(logbook, weekAgo(0)) ? 1 : 0);
}
