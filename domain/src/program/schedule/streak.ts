import { addDays, datesIn, weekOf, type DateRange, type LocalDate } from '../../calendar';
import type { Logbook } from '../../logbook/logbook';
import { scheduleOn, workoutIdOn } from '../../logbook/plan';
import type { Session } from '../../schema/session';
import { sessionsIn } from '../../logbook/sessions';

/**
 * The days planned in a week, each as it stood on the day, and no more than the week began with. So
 * an edit on Sunday neither rescues the week nor fails it, and a workout that is moved counts once.
 */
export function plannedDaysIn(logbook: Logbook, week: DateRange) {
  const atStart = scheduleOn(logbook, week.first);
  const perWeek = atStart.filter((workoutId) => workoutId !== null).length;
  if (scheduleOn(logbook, week.last) === atStart) return perWeek;
  const asTheyStood = datesIn(week).filter((date) => workoutIdOn(logbook, date) !== undefined);
  return Math.min(asTheyStood.length, perWeek || Infinity);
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
