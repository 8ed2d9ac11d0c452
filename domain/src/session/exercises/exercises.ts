import type { Logbook, Performance } from '../../logbook/logbook';
import type { Change } from '../../schema/records';
import type { Session, SessionEntry } from '../../schema/session';
import { rowsFor, unplannedTargets, withTargets } from '../targets/targets';

/** The session with `entries` in the place of one. */
export const replaceEntry = (session: Session, key: string, ...entries: SessionEntry[]) => ({
  ...session,
  entries: session.entries.flatMap((entry) => (entry.key === key ? entries : entry)),
});

/** Past every key in use, so that it never names an exercise that was swapped out. */
export const freeKey = ({ entries }: Session) =>
  `e${Math.max(-1, ...entries.map(({ key }) => Number(/^e(\d+)$/.exec(key)?.[1] ?? -1))) + 1}`;

/** What it has lifted stays. The rest is neither an increase nor a miss. */
export const skipExercise = ({ session, entry }: Performance): Change[] => [
  replaceEntry(session, entry.key, { ...entry, skipped: true }),
];

export function restoreExercise({ session, entry }: Performance): Change[] {
  const { skipped, ...restored } = entry;
  return [replaceEntry(session, entry.key, restored)];
}

/** It keeps the day out of the exercise's trends, and no increase follows it. */
export const setHurt = ({ session, entry }: Performance, hurt: boolean): Change[] => [
  replaceEntry(session, entry.key, { ...entry, hurt: hurt || undefined }),
];

/** A note on the exercise for this day only. */
export const setEntryNote = ({ session, entry }: Performance, note: string): Change[] => [
  replaceEntry(session, entry.key, { ...entry, note: note || undefined }),
];

export const setSessionNote = (session: Session, note: string): Change[] => [
  { ...session, note: note || undefined },
];

/** An exercise outside the plan, with targets from its own history or a marked estimate. */
export function unplannedExercise(
  logbook: Logbook,
  session: Session,
  exerciseId: string,
  key = freeKey(session),
) {
  const targets = unplannedTargets(logbook, session, { key, exerciseId });
  const entry = withTargets({ key, exerciseId }, targets);
  return { entry, rows: rowsFor(session, entry, targets) };
}

export function addExercise(logbook: Logbook, session: Session, exerciseId: string): Change[] {
  const { entry, rows } = unplannedExercise(logbook, session, exerciseId);
  return [{ ...session, entries: [...session.entries, entry] }, ...rows];
}
