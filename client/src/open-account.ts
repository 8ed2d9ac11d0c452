import { DAY_MS, dateOfDay } from '@tracker/domain/calendar';
import { inTurns } from './next-turn';
import { rewound, type Head } from './replica/head';
import { Replica } from './replica/replica';
import { holdsMealsBefore, holdsReport } from './replica/shard-names';
import type { AppThunk, OpenAccount } from './runtime';
import { dataClosed, dataLoaded, dataOpened } from './state/actions';
import { saveFailingChanged } from './state/status';
import { Disk } from './storage/disk';
import { outlinedSessions } from './storage/history';
import { keysOf } from './storage/keys';
import { load } from './storage/load';
import { Saver } from './storage/saver';

const RECENT_DAYS = 7;

/**
 * Shows an account as soon as a workout can be drawn and trained. Finished sessions are all there,
 * but are decoded as they are looked at. Reports and old meals follow in the background.
 */
export const openAccount =
  (userId: string): AppThunk<Promise<OpenAccount>> =>
  async (dispatch, getState, runtime) => {
    const { environment } = runtime;
    const { storage, clock } = environment;
    const keys = keysOf(userId);
    const loaded = await load(storage, keys);
    const { shards, stale, outlines, damaged } = loaded;
    const sessions = outlinedSessions(loaded);
    const replica = new Replica(shards, stale);
    const saver = new Saver(new Disk(storage, keys, loaded), environment, (isFailing) =>
      dispatch(saveFailingChanged(isFailing)),
    );

    function newsOf(shardNames: readonly string[], head: Head) {
      const records = replica.records(shardNames);
      return {
        records,
        head: damaged.size ? { ...head, position: rewound(head.position) } : head,
        damaged: damaged.size > 0,
        unsent: replica.unsentCount,
        refused: replica.refusals(),
      };
    }

    const recently = dateOfDay(clock.now() / DAY_MS - RECENT_DAYS);
    const canWait = (name: string) => holdsMealsBefore(name, recently) || holdsReport(name);
    const unfiled = shards.names
      .filter((name) => !sessions.has(name) && !stale.has(name))
      .concat(Array.from(stale.keys()));
    const urgent = unfiled.filter((name) => !canWait(name));
    dispatch(dataOpened({ ...newsOf(urgent, loaded.head), history: sessions.history }));

    async function loadTheRest() {
      await inTurns(clock, shards.names, (name) => {
        shards.finish(name, outlines);
        replica.shard(name);
        sessions.read(name);
      });
      if (runtime.account !== account) return;
      if (damaged.size) environment.reportError(new Error('A stored value was damaged'));
      dispatch(dataLoaded(newsOf(unfiled.filter(canWait), getState().head)));
      void saver.flush();
    }

    const account: OpenAccount = { userId, replica, saver, loading: loadTheRest() };
    return (runtime.account = account);
  };

/** Takes the open account out of memory, after a last try at saving it. */
export const closeAccount = (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
  const { account } = runtime;
  if (!account) return;
  runtime.account = undefined;
  await account.saver.close();
  dispatch(dataClosed());
};
