import { keyOf } from '@tracker/client/replica/entry';
import { MINUTE_MS } from '@tracker/domain/calendar';
import type { Change, RecordKey } from '@tracker/domain/schema/records';

/** Writes closer than this may be ordered either way: the server allows clocks a minute of skew. */
const SIMULTANEOUS_MS = 2 * MINUTE_MS;

interface Write {
  key: RecordKey;
  commit: Commit;
  /** The version that the device showed when this one was made. */
  edited: Write | undefined;
}

interface Commit {
  device: string;
  /** The true time, where the device could have known it. */
  at: number | undefined;
  writes: Write[];
  isSaved: boolean;
}

type Find = (key: RecordKey) => object | undefined;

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

/**
 * The truth about every write, kept apart from the timestamps under test. Each record carries its
 * write's number in a field that the app does not know.
 */
export class Ledger {
  private readonly writes: Write[] = [];
  private readonly commits: Commit[] = [];

  note(changes: readonly Change[], find: Find, { device, at }: Pick<Commit, 'device' | 'at'>) {
    const commit: Commit = { device, at, writes: [], isSaved: false };
    this.commits.push(commit);
    const numbered = changes.map((change) => {
      const write = { key: change, commit, edited: this.writeOf(find(change)) };
      commit.writes.push(write);
      return { ...change, write: this.writes.push(write) - 1 };
    });
    return { commit, numbered };
  }

  get savedWrites() {
    return this.writes.filter(({ commit }) => commit.isSaved).length;
  }

  /** Throws if a saved write has given way to anything but a later one. Part of a commit counts as all. */
  check(holder: string, find: Find, device?: string) {
    const standing = ({ key }: Write) => this.writeOf(find(key));
    for (const commit of this.commits.filter((own) => !device || own.device === device)) {
      commit.isSaved ||= commit.writes.some((write) => standing(write) === write);
      const lost =
        commit.isSaved && commit.writes.find((write) => !mayReplace(standing(write), write));
      if (lost)
        throw new Error(`${holder} lost the write of ${keyOf(lost.key)} by ${commit.device}`);
    }
  }

  private writeOf(record: object | undefined) {
    return record && 'write' in record ? this.writes[Number(record.write)] : undefined;
  }
}
