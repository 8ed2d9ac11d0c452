import { addDays, datesIn, daysBetween, type DateRange, type LocalDate } from '../../calendar';
import type { Logbook } from '../../logbook/logbook';
import { activeProgramOf, scheduleOn, workoutIdOn, workoutOn } from '../../logbook/plan';
import { trainingWeekdays } from '../../logbook/weeks';
import type { Workout } from '../../schema/plan';
import {
  isCountingDown,
  programPlaceOn,
  roundAfter,
  startOf,
  turnsIn,
  type ProgramPlace,
} from './place';

export interface ScheduledWorkout {
  workout: Workout;
  date: LocalDate;
}

const isUsualDay = (logbook: Logbook, date: LocalDate) => workoutIdOn(logbook, date) !== undefined;

/** The seven days up to a test have only as many as they have workouts, and the test's own is one. */
export function isTrainingDay(logbook: Logbook, date: LocalDate) {
  const program = activeProgramOf(logbook, date);
  if (!isCountingDown(program, date) || daysBetween(date, program.testOn) >= 7)
    return isUsualDay(logbook, date);
  const { testOn, weeks } = program;
  const before = datesIn({ first: addDays(testOn, -6), last: addDays(testOn, -2) })
    .filter((day) => isUsualDay(logbook, day))
    .slice(0, turnsIn(logbook, program, weeks.length - 1, date).length - 1);
  return [...before, testOn].includes(date);
}

export const trainingDaysOf = (logbook: Logbook, date: LocalDate) =>
  trainingWeekdays(scheduleOn(logbook, date)).length;

const wasSkipped = ({ tables }: Logbook, { workout, date }: ScheduledWorkout) =>
  [...tables.programMove.values()].some(
    (move) => move.skippedId === workout.id && move.date === date,
  );

function onWeekdays(logbook: Logbook, dates: readonly LocalDate[]) {
  return dates.flatMap((date) => {
    const workout = workoutOn(logbook, date);
    return workout && !wasSkipped(logbook, { workout, date }) ? { workout, date } : [];
  });
}

/** The test takes its date whatever the weekday, and nothing is trained on the day before. */
function towardTest(logbook: Logbook, dates: readonly LocalDate[], testOn: LocalDate) {
  let left: Workout[] = [];
  return dates.flatMap((date, index) => {
    const daysLeft = daysBetween(date, testOn);
    if (daysLeft < 0) return [];
    if (index === 0 || daysLeft % 7 === 6) left = [...programPlaceOn(logbook, date).left];
    const isFree = isUsualDay(logbook, date) && daysLeft > 1 && left.length > Number(daysLeft < 7);
    const workout = daysLeft === 0 ? left.pop() : isFree ? left.shift() : undefined;
    return workout ? { workout, date } : [];
  });
}

function inOrder(logbook: Logbook, dates: readonly LocalDate[], from: ProgramPlace) {
  let { round } = from;
  let left = [...from.left];
  return dates.flatMap((date) => {
    if (!isTrainingDay(logbook, date)) return [];
    if (!left.length) {
      const next = startOf(logbook, from.program, roundAfter(from.program, round), date);
      [round, left] = [next.round, [...next.left]];
    }
    const workout = left.shift();
    return workout ? { workout, date } : [];
  });
}

/** The workouts of the days to come, if each is trained on its day. */
export function scheduledIn(logbook: Logbook, range: DateRange): ScheduledWorkout[] {
  const [program, dates] = [activeProgramOf(logbook, range.first), datesIn(range)];
  if (isCountingDown(program, range.first)) return towardTest(logbook, dates, program.testOn);
  if (program.cadence === 'weekdays') return onWeekdays(logbook, dates);
  return inOrder(logbook, dates, programPlaceOn(logbook, range.first));
}
