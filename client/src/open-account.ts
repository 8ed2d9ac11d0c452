import { DAY_MS, dateOfDay } from '@tracker/domain/calendar';
import type { Clock } from './environment';
import { nextTurn } from './next-turn';
import { Replica } from './replica/replica';
import { holdsMealsBefore } from './replica/shard-names';
import type { AppThunk, Data, OpenAccount } from './runtime';
import { dataClosed, dataLoaded } from './state/actions';
import { saveFailingChanged } from './state/status';
import { Disk } from './storage/disk';
import { keysOf, type Keys } from './storage/keys';
import { Loader, type Loaded } from './storage/load';
import { Saver } from './storage/saver';

const RECENT_DAYS = 7;
const SHARDS_A_TURN = 4;

/** Shows the records of the shards that `isNew` picks. */
const show =
  ({ shards, head, damaged }: Loaded, isNew: (name: string) => boolean): AppThunk<Replica> =>
  (dispatch) => {
    const replica = new Replica(shards);
    const records = replica.records(isNew);
    const queue = { unsent: replica.unsentCount, refused: replica.refusals() };
    dispatch(dataLoaded({ records, head, damaged: damaged.size > 0, ...queue }));
    return replica;
  };

const finishLoading =
  (loader: Loader, keys: Keys, isNew: (name: string) => boolean): AppThunk<Data> =>
  (dispatch, _getState, { environment }) => {
    loader.decode(loader.undecodedKeys);
    const loaded = loader.result();
    if (loaded.damaged.size) environment.reportError(new Error('A stored value was damaged'));
    const saver = new Saver(new Disk(environment.storage, keys, loaded), environment, (isFailing) =>
      dispatch(saveFailingChanged(isFailing)),
    );
    void saver.flush();
    return { saver, replica: dispatch(show(loaded, isNew)) };
  };

async function decodeInTurns(loader: Loader, clock: Clock) {
  while (loader.undecodedKeys.length) {
    await nextTurn(clock);
    loader.decode(loader.undecodedKeys.slice(0, SHARDS_A_TURN));
  }
}

/**
 * Shows an account as soon as Today can be drawn. Old meals, a third of what is stored, follow in
 * the background, or at once if anything is written or sent before that.
 */
export const openAccount =
  (userId: string): AppThunk<Promise<OpenAccount>> =>
  async (dispatch, _getState, runtime) => {
    const { storage, clock } = runtime.environment;
    const keys = keysOf(userId);
    const loader = await Loader.read(storage, keys);
    const recently = dateOfDay(clock.now() / DAY_MS - RECENT_DAYS);
    const canWait = (name: string) => holdsMealsBefore(name, recently);
    loader.decode(loader.undecodedKeys.filter((key) => !canWait(key.slice(keys.shards.length))));
    dispatch(show(loader.result(), (name) => !canWait(name)));

    let loaded: Data | undefined;
    const data = () => (loaded ??= dispatch(finishLoading(loader, keys, canWait)));
    const loading = decodeInTurns(loader, clock).then(() => void data());
    return (runtime.account = { userId, data, loading });
  };

/** Takes the open account out of memory, after a last try at saving it. */
export const closeAccount = (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
  const { account } = runtime;
  if (!account) return;
  runtime.account = undefined;
  await account.data().saver.close();
  dispatch(dataClosed());
};
