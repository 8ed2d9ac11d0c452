import { HOUR_MS } from '@tracker/domain/calendar';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { LoggedSession, Performance } from '@tracker/domain/logbook/logbook';
import type { Readiness } from '@tracker/domain/schema/session';
import { finishSession } from '@tracker/domain/session/ending';
import { goalOf, pendingRowsOf } from '@tracker/domain/session/sets/rows';
import { validateSet } from '@tracker/domain/session/sets/sets';
import { startSession } from '@tracker/domain/session/start';
import { fatigueAfter } from './body';
import type { Day } from './day';
import { chanceOf } from './luck';

const START_HOUR = 7;
const SET_SEC = 45;
const BETWEEN_EXERCISES_SEC = 200;
const MOST_REPS_LEFT = 4;

/** Lifts each set as far as its goal or its target, or until the body gives out. */
function lift(day: Day, performance: Performance, startAt: number) {
  const { ledger, body, lifter, seed, number } = day;
  const { session, entry } = performance;
  const exercise = exerciseOf(ledger.logbook, entry.exerciseId);
  const tellsEffort = chanceOf(seed, `effort ${number} ${entry.key}`) < lifter.tellsEffort;
  const rows = pendingRowsOf(performance);
  let [at, freshness] = [startAt, 1];
  for (const row of rows) {
    const possible = body.freshReps(exercise, row.weightKg, number) * freshness;
    const reps = Math.min(Math.floor(possible), Math.max(goalOf(row) ?? 0, row.targetReps ?? 0));
    const repsLeft = Math.min(MOST_REPS_LEFT, Math.floor(possible) - reps);
    const isLast = row === rows[rows.length - 1];
    const logged = ledger.logbook.openSessions.get(session.id) as LoggedSession;
    at += SET_SEC * 1000;
    ledger.commit(
      validateSet(logged, { ...row, reps, ...(isLast && tellsEffort && { repsLeft }) }, at),
    );
    at += (isLast ? BETWEEN_EXERCISES_SEC : row.restSec) * 1000;
    freshness *= 1 - fatigueAfter(possible - reps, row.restSec);
  }
  return at;
}

/** Trains a workout through the app's own commands, and gives the session's id and its end. */
export function train(day: Day, workoutId: string, readiness?: Readiness) {
  const { ledger, date, policy } = day;
  const id = `session-${date}`;
  const logged = () => ledger.logbook.openSessions.get(id) as LoggedSession;
  let at = Date.parse(date) + START_HOUR * HOUR_MS;
  ledger.commit(
    startSession(ledger.logbook, workoutId, {
      id,
      deviceId: 'simulation',
      moment: { at, date },
      ...(readiness && { readiness }),
      ...(policy === 'bare' && { skipReturn: true }),
    }),
  );
  for (const performance of logged().performances) at = lift(day, performance, at);
  ledger.commit(finishSession(logged(), at));
  return { id, endedAt: at };
}
