import { lastDays, readLift } from '../../analysis/lift-log';
import { bestSetsByReps } from '../../analysis/records';
import type { Logbook, Performance } from '../../logbook/logbook';

const DAYS_SHOWN = 6;
const NOTES_SHOWN = 5;

/** What an athlete looks up between sets: recent days, best sets and older notes, newest first. */
export function recallOf(logbook: Logbook, { session, entry }: Performance) {
  const log = readLift(logbook, entry.exerciseId, session.date);
  const days = lastDays(log, DAYS_SHOWN).reverse();
  const isOlderNote = (past: Performance) =>
    Boolean(past.entry.note || past.entry.hurt) && !days.some((day) => day.performance === past);
  return {
    days,
    bests: bestSetsByReps(log),
    olderNotes: lastDays(log, NOTES_SHOWN, isOlderNote).reverse(),
  };
}
