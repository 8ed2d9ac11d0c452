import { weekdayOf, type LocalDate, type Moment } from '../../calendar';
import type { Logbook } from '../../logbook/logbook';
import { activeProgramOf, scheduleOn } from '../../logbook/plan';
import type { Change } from '../../schema/records';
import { assignDay } from '../edit/edit-workouts';
import { programPlaceOn, roundFor } from './place';
import type { ScheduledWorkout } from './upcoming';

// The athlete's own moves through a program. None of them touches the log.

/** In order the next workout takes its place at once. On weekdays its day becomes a rest day. */
export function skipWorkout(logbook: Logbook, skipped: ScheduledWorkout, moment: Moment): Change[] {
  const isInOrder = activeProgramOf(logbook).cadence === 'inOrder';
  const date = isInOrder ? moment.date : skipped.date;
  const skippedId = skipped.workout.id;
  const round = roundFor(logbook, skippedId, date);
  const id = `skip.${date}.${round.cycle}.${round.week}.${skippedId}`;
  return [{ type: 'programMove', id, date, at: moment.at, round, skippedId }];
}

/** Starts a week from its first workout: the same one to repeat it, or any other. */
export function goToWeek(logbook: Logbook, week: number, { date, at }: Moment): Change[] {
  const { round: now } = programPlaceOn(logbook, date);
  // Going back to the first week from a later one begins the next cycle.
  const round = { ...now, week, cycle: now.cycle + Number(week === 0 && now.week > 0) };
  return [{ type: 'programMove', id: `week.${at}`, date, at, round }];
}

/** The missed workout takes the next training day, and each of the others the one after its own. */
export function moveAlong(logbook: Logbook, missed: ScheduledWorkout, today: LocalDate): Change[] {
  const week = scheduleOn(logbook, today);
  const weekdaysFrom = (date: LocalDate) =>
    week.map((_, ahead) => (weekdayOf(date) + ahead) % 7).filter((weekday) => week[weekday]);
  const workoutIds = weekdaysFrom(missed.date).map((weekday) => week[weekday] ?? null);
  return weekdaysFrom(today).flatMap((weekday, turn) =>
    assignDay(logbook, today, weekday, workoutIds[turn] ?? null),
  );
}
