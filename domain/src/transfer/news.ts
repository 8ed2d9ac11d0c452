import { roundTo } from '../arithmetic';
import { groupBy } from '../collections';
import { sessionsIn } from '../logbook/sessions';
import { findRecord, findSession } from '../logbook/find';
import type { Logbook } from '../logbook/logbook';
import { allSets } from '../logbook/sets';
import type { SetLog } from '../schema/session';
import type { Match } from './matches';
import type { FoundSession, Reading } from './reading';
import { wasDone } from './summary';

const contentOf = ({ exerciseId, reps, weightKg }: SetLog) =>
  `${exerciseId} ${reps} ${roundTo(weightKg, 1)}`;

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
  const sets = found.sets.filter(wasDone);
  if (!others.length || !sets.length) return false;
  const held = groupBy(others.flatMap(allSets).filter(wasDone), contentOf);
  return sets.every((set) => held.get(contentOf(set))?.pop());
}

/** A day holds one weigh-in, so where the file has another, only one of the two can stay. */
export const rivalWeighIns = ({ tables }: Logbook, { weighIns }: Reading) =>
  weighIns.flatMap((found) => {
    const held = tables.weighIn.get(found.id);
    return held && roundTo(held.weightKg - found.weightKg, 3) !== 0 ? { found, held } : [];
  });

export type RivalWeighIn = ReturnType<typeof rivalWeighIns>[number];

/** The part of a file that the logbook lacks, with its exercises as matched. */
export function newsIn(logbook: Logbook, reading: Reading, matches: readonly Match[]) {
  const targets = new Map(matches.map(({ found, target }) => [found.id, (target ?? found).id]));
  const fileIds = new Set(reading.sessions.map(({ session }) => session.id));
  const sessions = reading.sessions
    .filter(({ session }) => !findSession(logbook, session.id))
    .map((found) => rematched(found, targets))
    .filter((found) => !isHeldAlready(logbook, found, fileIds));
  const used = new Set(sessions.flatMap(({ sets }) => sets.map(({ exerciseId }) => exerciseId)));
  return {
    sessions,
    exercises: matches.flatMap(({ found, target }) => (!target && used.has(found.id) ? found : [])),
    weighIns: reading.weighIns.filter((record) => !findRecord(logbook, record)),
    foodEntries: reading.foodEntries.filter((record) => !findRecord(logbook, record)),
  };
}
