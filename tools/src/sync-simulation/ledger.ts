import { keyOf } from '@tracker/client/replica/entry';
import { MINUTE_MS } from '@tracker/domain/calendar';
import { findRecord, findSession } from '@tracker/domain/logbook/find';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { parentIdOf } from '@tracker/domain/schema/fields';
import { isTombstone, type Change, type RecordKey } from '@tracker/domain/schema/records';

/** Writes closer than this may be ordered either way: the server allows clocks a minute of skew. */
const SIMULTANEOUS_MS = 2 * MINUTE_MS;

/** What a device or the server holds. */
export interface Holding {
  find(key: RecordKey): object | undefined;
  logbook: Logbook;
}

/** Something that is set apart from the rest of its record, to the number of the write. */
export interface Setting {
  name: string;
  write(number: number): Change[];
  read(logbook: Logbook): unknown;
}

interface Write {
  name: string;
  numberIn(holding: Holding): unknown;
  sessionId?: string;
  commit: Commit;
  /** The version that the device showed when this one was made. */
  edited: Write | undefined;
}

interface Origin {
  device: string;
  userId: string;
  /** The true time, where the device could have known it. */
  at: number | undefined;
  /** A kill came before the save. If it had been sent, it comes back to its device page by page. */
  wasDropped?: boolean;
}

/** One validation of a row. Two devices may each validate the same row. */
interface Lift {
  id: string;
  at: number | undefined;
}

interface Commit extends Origin {
  writes: Write[];
  lifted: Lift[];
  /** The session that it deleted, and the validated sets that its device showed of it. */
  deleted?: { sessionId: string; seen: Lift[] };
  isSaved: boolean;
}

function descendsFrom(write: Write | undefined, ancestor: Write): boolean {
  return write !== undefined && (write === ancestor || descendsFrom(write.edited, ancestor));
}

function mayReplace(standing: Write | undefined, saved: Write) {
  if (descendsFrom(standing, saved)) return true;
  if (!standing || descendsFrom(saved, standing)) return false;
  const [standingAt, savedAt] = [standing.commit.at, saved.commit.at];
  return (
    standingAt === undefined || savedAt === undefined || standingAt > savedAt - SIMULTANEOUS_MS
  );
}

const sessionIdOf = ({ type, id }: Change) =>
  type === 'session' ? id : type === 'set' ? parentIdOf(id) : undefined;

const liftOf = (record: Change | undefined): Lift[] =>
  record && 'validated' in record && record.validated
    ? [{ id: record.id, at: record.validatedAt }]
    : [];

const isAmong = (lifts: readonly Lift[], { id, at }: Lift) =>
  lifts.some((other) => other.id === id && other.at === at);

function trainingIn(changes: readonly Change[], { logbook }: Holding) {
  const seen = changes.flatMap((change) => liftOf(findRecord(logbook, change)));
  const lifted = changes.flatMap(liftOf).filter((lift) => !isAmong(seen, lift));
  const deletion = changes.find((change) => change.type === 'session' && isTombstone(change));
  return { lifted, deleted: deletion && { sessionId: deletion.id, seen } };
}

/**
 * The truth about every write, kept apart from the timestamps under test. Each record carries its
 * write's number in a field that the app does not know.
 */
export class Ledger {
  private readonly writes: Write[] = [];
  private readonly commits: Commit[] = [];

  note(edit: readonly Change[] | Setting, holding: Holding, origin: Origin) {
    const training = trainingIn('read' in edit ? [] : edit, holding);
    const commit: Commit = { ...origin, ...training, writes: [], isSaved: false };
    this.commits.push(commit);
    const numberFor = (place: Pick<Write, 'name' | 'numberIn' | 'sessionId'>) => {
      const write = { ...place, commit, edited: this.standing(place, holding) };
      commit.writes.push(write);
      return this.writes.push(write) - 1;
    };
    const numbered =
      'read' in edit
        ? edit.write(numberFor({ name: edit.name, numberIn: (own) => edit.read(own.logbook) }))
        : edit.map((change) => ({
            ...change,
            write: numberFor({
              name: keyOf(change),
              sessionId: sessionIdOf(change),
              numberIn: (own) => (own.find(change) as { write?: number } | undefined)?.write,
            }),
          }));
    return { commit, numbered };
  }

  get savedWrites() {
    return this.writes.filter(({ commit }) => commit.isSaved).length;
  }

  /** Throws if a saved write has given way to anything but a later one. Part of a commit counts as all. */
  check(holder: string, holding: Holding, isOwed: (origin: Origin) => boolean) {
    const contested = this.contestedSessions();
    for (const commit of this.commits.filter(isOwed)) {
      commit.isSaved ||= commit.writes.some((write) => this.standing(write, holding) === write);
      commit.wasDropped ||= !commit.isSaved;
      if (!commit.isSaved) continue;
      const lost = commit.writes.find(
        (write) =>
          !contested.has(write.sessionId) && !mayReplace(this.standing(write, holding), write),
      );
      if (lost) throw new Error(`${holder} lost the write of ${lost.name} by ${commit.device}`);
    }
  }

  /** Throws unless each saved set that no deletion saw is in a session. Counts those that met one. */
  checkUnseenSets({ logbook }: Holding, isOwed: (origin: Origin) => boolean) {
    const deletions = this.commits.flatMap(({ deleted }) => deleted ?? []);
    const unseen = this.commits
      .flatMap((commit) => (commit.isSaved && isOwed(commit) ? commit.lifted : []))
      .map(({ id }) => id)
      .filter((id) => !deletions.some(({ seen }) => seen.some((lift) => lift.id === id)));
    const lost = unseen.find(
      (id) =>
        !liftOf(findRecord(logbook, { type: 'set', id })).length ||
        !findSession(logbook, parentIdOf(id)),
    );
    if (lost) throw new Error(`Set ${lost} is gone, though no deletion had seen it`);
    return unseen.filter((id) => deletions.some(({ sessionId }) => sessionId === parentIdOf(id)))
      .length;
  }

  /** Throws if anything that was written to a deleted account is held. */
  checkAbsent(holding: Holding, isDeleted: (origin: Origin) => boolean) {
    const back = this.writes.find(
      (write) => isDeleted(write.commit) && this.standing(write, holding) === write,
    );
    if (back) throw new Error(`The ${back.name} of a deleted account came back`);
  }

  /** Sessions whose deletion missed a set, and may therefore have been taken back. */
  private contestedSessions() {
    const lifted = this.commits.flatMap((commit) => commit.lifted);
    const missesSet = ({ sessionId, seen }: NonNullable<Commit['deleted']>) =>
      lifted.some((lift) => parentIdOf(lift.id) === sessionId && !isAmong(seen, lift));
    return new Set<string | undefined>(
      this.commits.flatMap(({ deleted }) =>
        deleted && missesSet(deleted) ? deleted.sessionId : [],
      ),
    );
  }

  private standing({ numberIn }: Pick<Write, 'numberIn'>, holding: Holding) {
    return this.writes[Number(numberIn(holding))];
  }
}
