import { roundTo } from '../../arithmetic';
import { groupBy } from '../../collections';
import { findRecord, findSession } from '../../logbook/find';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { sessionsIn } from '../../logbook/sessions';
import { allSets, isCountedInReps } from '../../logbook/sets';
import type { SetLog } from '../../schema/session';
import type { FileReading, FoundSession } from '../reading';
import { wasDone } from '../summary';
import { completionOf } from './complete';
import type { Match } from './matches';

const amountsOf = ({ reps, weightKg, seconds, meters }: SetLog) =>
  [reps, roundTo(weightKg, 1), seconds, meters].join(' ');
const contentOf = (set: SetLog) => `${set.exerciseId} ${amountsOf(set)}`;

function rematched({ session, sets }: FoundSession, targets: ReadonlyMap<string, string>) {
  const rematch = <Item extends { exerciseId: string }>(item: Item) => ({
    ...item,
    exerciseId: targets.get(item.exerciseId) ?? item.exerciseId,
  });
  return {
    session: { ...session, entries: session.entries.map(rematch) },
    sets: sets.map(rematch),
  };
}

/**
 * Whether that day already holds these very sets under another id, as it does when a spreadsheet has
 * dropped the times, or when the workout was logged here too.
 */
function isHeldAlready(logbook: Logbook, found: FoundSession, fileIds: ReadonlySet<string>) {
  const { date } = found.session;
  const others = sessionsIn(logbook.history, { first: date, last: date }).filter(
    ({ session }) => !fileIds.has(session.id),
  );
  const done = found.sets.filter(wasDone);
  if (!others.length || !done.length) return false;
  // An earlier import may have left out the timed sets, and matched the names otherwise.
  const sets = done.some(isCountedInReps) ? done.filter(isCountedInReps) : done;
  const holdsAll = (sessions: typeof others, keyOf: typeof contentOf) => {
    const held = groupBy(sessions.flatMap(allSets).filter(wasDone), keyOf);
    return sets.every((set) => held.get(keyOf(set))?.pop());
  };
  const isLike = (other: LoggedSession) =>
    other.session.importId !== undefined &&
    allSets(other).filter(isCountedInReps).length === sets.length &&
    holdsAll([other], amountsOf);
  return holdsAll(others, contentOf) || others.some(isLike);
}

/** A day holds one weigh-in, so where the file has another, only one of the two can stay. */
export const rivalWeighIns = ({ tables }: Logbook, { weighIns }: FileReading) =>
  weighIns.flatMap((found) => {
    const held = tables.weighIn.get(found.id);
    return held && roundTo(held.weightKg - found.weightKg, 3) !== 0 ? { found, held } : [];
  });

export type RivalWeighIn = ReturnType<typeof rivalWeighIns>[number];

/** The part of a file that the logbook lacks, with its exercises as matched. */
export function newsIn(logbook: Logbook, reading: FileReading, matches: readonly Match[]) {
  const targets = new Map(matches.map(({ found, target }) => [found.id, (target ?? found).id]));
  const fileIds = new Set(reading.sessions.map(({ session }) => session.id));
  const [sessions, completions]: [FoundSession[], FoundSession[]] = [[], []];
  for (const written of reading.sessions) {
    const held = findSession(logbook, written.session.id);
    if (held?.session.importedWhole) continue;
    const found = rematched(written, targets);
    const completion = held && completionOf(held, found);
    if (completion) completions.push(completion);
    if (!held && !isHeldAlready(logbook, found, fileIds)) sessions.push(found);
  }
  const used = new Set<string>();
  for (const { sets } of [...sessions, ...completions])
    sets.forEach(({ exerciseId }) => used.add(exerciseId));
  return {
    sessions,
    completions,
    exercises: matches.flatMap(({ found, target }) => (!target && used.has(found.id) ? found : [])),
    weighIns: reading.weighIns.filter((record) => !findRecord(logbook, record)),
    foodEntries: reading.foodEntries.filter((record) => !findRecord(logbook, record)),
  };
}
