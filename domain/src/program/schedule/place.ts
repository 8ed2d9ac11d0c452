import { addDays, daysBetween, type LocalDate } from '../../calendar';
import { compareText, firstIndexWhere, lastOf } from '../../collections';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { onceADay } from '../../logbook/once-a-day';
import { activeProgramOf, plannedExercisesOf, scheduleOn, workoutsOf } from '../../logbook/plan';
import { hasLiftedSet } from '../../logbook/sets';
import { isPlannedIn } from '../../prescription/weeks';
import type { Workout } from '../../schema/plan';
import type { Program, Round } from '../../schema/program';
import { weekTowardTest } from './countdown';

// The place in a program is read from the log. Each session names the round that it was trained in,
// so the furthest one says which round is open, and deleting it gives its place back.

export interface ProgramPlace {
  program: Program;
  round: Round;
  /** The workouts of the round that are neither done nor skipped, in order. */
  left: readonly Workout[];
}

/** A session or a move. Without a workout it opens its round afresh. */
interface Mark {
  date: LocalDate;
  at: number;
  round: Round;
  workoutId?: string;
}

/** No session of a program is looked for longer than this before it was made. */
const BACKDATED_DAYS = 31;

/** How far among the marks of earlier rounds a session that was moved there is still found. */
const MARKS_PASSED = 12;

const compareRounds = (a: Round, b: Round) => a.cycle - b.cycle || a.week - b.week;

export function roundAfter({ weeks }: Program, { programId, cycle, week }: Round): Round {
  return week + 1 < weeks.length
    ? { programId, cycle, week: week + 1 }
    : { programId, cycle: cycle + 1, week: 0 };
}

/** The workouts that make up a week of the program, a workout as often as it is trained. */
export function turnsIn(logbook: Logbook, program: Program, week: number, date: LocalDate) {
  const workouts = workoutsOf(logbook, program.id).filter(({ id }) =>
    plannedExercisesOf(logbook, id).some((planned) => isPlannedIn(planned, week)),
  );
  if (program.cadence === 'inOrder') return workouts;
  return scheduleOn(logbook, date).flatMap((id) => workouts.filter((workout) => workout.id === id));
}

/** The program's sessions and moves up to `date`, newest first, read only as far as they are asked for. */
function* marksUntil(
  { history, tables }: Logbook,
  program: Program,
  date: LocalDate,
): Generator<Mark> {
  const counts = (round: Round | undefined): round is Round =>
    round?.programId === program.id && date <= (round.until ?? date);
  const moves = [...tables.programMove.values()]
    .filter((move) => counts(move.round) && move.date <= date)
    .map(({ skippedId, ...move }) => ({ ...move, workoutId: skippedId }))
    .sort((a, b) => compareText(a.date, b.date) || a.at - b.at || compareText(a.id, b.id));
  const { sessions } = history;
  for (let index = firstIndexWhere(sessions, ({ session }) => session.date > date); index--;) {
    const logged = sessions[index] as LoggedSession;
    const { round, workoutId, date: day, startedAt: at } = logged.session;
    if (daysBetween(day, program.createdOn ?? day) > BACKDATED_DAYS) break;
    // What release 1.0 trained names no round, and nothing before it does either.
    if (workoutId !== undefined && !round && !program.createdOn) break;
    if (!counts(round) || workoutId === undefined || !hasLiftedSet(logged)) continue;
    const isLater = (move?: Mark) => move && (move.date === day ? move.at > at : move.date > day);
    while (isLater(lastOf(moves))) yield moves.pop() as Mark;
    yield { date: day, at, round, workoutId };
  }
  yield* moves.reverse();
}

/** The marks of the furthest round. It is the newest too, unless a session has been dated otherwise. */
function lastRound(marks: Iterable<Mark>) {
  let own: Mark[] = [];
  let passed = 0;
  for (const mark of marks) {
    const lead = own[0] ? compareRounds(mark.round, own[0].round) : 0;
    if (lead < 0) passed++;
    else own = lead > 0 ? [mark] : [...own, mark];
    if (mark.workoutId === undefined || passed > MARKS_PASSED) break;
  }
  return own;
}

function leftOf(turns: readonly Workout[], marks: readonly Mark[]) {
  const left = [...turns];
  for (const { workoutId } of marks) {
    const turn = left.findIndex(({ id }) => id === workoutId);
    if (turn >= 0) left.splice(turn, 1);
  }
  return left;
}

/** The start of the first round from `round` on that has something to train. */
export function startOf(
  logbook: Logbook,
  program: Program,
  round: Round,
  date: LocalDate,
): ProgramPlace {
  let place: ProgramPlace = { program, round, left: [] };
  for (let tries = program.weeks.length; tries--; round = roundAfter(program, round)) {
    place = { program, round, left: turnsIn(logbook, program, round.week, date) };
    if (place.left.length) break;
  }
  return place;
}

/** The seven days that hold `date` are a week of the program, however much of it gets done. */
function datedPlace(
  logbook: Logbook,
  program: Program,
  date: LocalDate,
  testOn: LocalDate,
): ProgramPlace {
  const weeksLeft = Math.floor(daysBetween(date, testOn) / 7);
  const first = addDays(testOn, -7 * weeksLeft - 6);
  const marks = [...marksUntil(logbook, program, date)];
  const own = marks.filter((mark) => mark.date >= first);
  const done = marks.find((mark) => mark.date < first)?.round.week;
  const week = own[0]?.round.week ?? weekTowardTest(program.weeks.length, weeksLeft, done);
  const round = { programId: program.id, cycle: 0, week };
  return { program, round, left: leftOf(turnsIn(logbook, program, week, date), own) };
}

export const isCountingDown = (
  program: Program,
  date: LocalDate,
): program is Program & { testOn: LocalDate } =>
  program.testOn !== undefined && date <= program.testOn;

/** Where the athlete stands once everything that was logged up to `date` is counted. */
export const programPlaceOn = onceADay((logbook, date): ProgramPlace => {
  const program = activeProgramOf(logbook, date);
  if (isCountingDown(program, date)) return datedPlace(logbook, program, date, program.testOn);
  const marks = lastRound(marksUntil(logbook, program, date));
  const { cycle = 0, week = 0 } = marks[0]?.round ?? {};
  const round = { programId: program.id, cycle, week };
  const turns = week < program.weeks.length ? turnsIn(logbook, program, week, date) : [];
  const left = leftOf(turns, marks);
  // What was left out before a test is not made up after it.
  const wasTested =
    program.testOn && week + 1 === program.weeks.length && lastOf(left) !== lastOf(turns);
  if (left.length && !wasTested) return { program, round, left };
  return startOf(logbook, program, marks.length ? roundAfter(program, round) : round, date);
});

/** The round in which a workout is next trained. One that this round has had opens the next. */
export function roundFor(logbook: Logbook, workoutId: string, date: LocalDate): Round {
  const { program, round, left } = programPlaceOn(logbook, date);
  const has = (workouts: readonly Workout[]) => workouts.some(({ id }) => id === workoutId);
  const isAgain = !has(left) && has(turnsIn(logbook, program, round.week, date));
  return isAgain && !isCountingDown(program, date) ? roundAfter(program, round) : round;
}

/** Most programs are one week long, and need no look at the log. */
export const weekFor = (logbook: Logbook, workoutId: string, date: LocalDate) =>
  activeProgramOf(logbook, date).weeks.length > 1 ? roundFor(logbook, workoutId, date).week : 0;

/** The same for a look ahead. A countdown's week outlasts its workouts, so one that is done waits for the next. */
export function comingWeekFor(logbook: Logbook, workoutId: string, date: LocalDate) {
  const program = activeProgramOf(logbook, date);
  const isLeft = () => programPlaceOn(logbook, date).left.some(({ id }) => id === workoutId);
  if (!isCountingDown(program, date) || isLeft()) return weekFor(logbook, workoutId, date);
  const next = addDays(date, (daysBetween(date, program.testOn) % 7) + 1);
  return next > program.testOn ? 0 : weekFor(logbook, workoutId, next);
}

/** The test is the last workout of the program that was done or skipped. */
export function isJustAfterTest(logbook: Logbook, date: LocalDate) {
  const program = activeProgramOf(logbook, date);
  if (!program.testOn || date < program.testOn) return false;
  const [last] = marksUntil(logbook, program, date);
  const test = lastOf(turnsIn(logbook, program, program.weeks.length - 1, date));
  return last?.workoutId !== undefined && last.workoutId === test?.id;
}
