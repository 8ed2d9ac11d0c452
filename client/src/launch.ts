import { faultOf } from './fault';
import { Replica } from './replica/replica';
import type { AppThunk } from './runtime';
import { dataClosed, dataLoaded, deviceOpened, openingFailed, signedOut } from './state/actions';
import { saveFailingChanged } from './state/status';
import { admitUser, openDevice, readLogin, type Login } from './storage/device';
import { Disk } from './storage/disk';
import { keysOf } from './storage/keys';
import { load } from './storage/load';
import { Saver } from './storage/saver';
import { linkUp } from './sync/link';

/** Takes the open account's data out of memory, after a last try at saving it. */
export const closeData = (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
  const { data } = runtime;
  if (!data) return;
  runtime.data = undefined;
  await data.saver.flush();
  await data.saver.close();
  dispatch(dataClosed());
};

const openData =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    const { environment } = runtime;
    const keys = keysOf(userId);
    const loaded = await load(environment.storage, keys);
    const replica = new Replica(loaded.shards);
    const damaged = loaded.damaged.size > 0;
    if (damaged) environment.reportError(new Error('A stored value was damaged'));
    dispatch(
      dataLoaded({
        records: replica.entries().map(({ record }) => record),
        unsent: replica.unsentCount,
        refused: replica.refusals(),
        head: loaded.head,
        damaged,
      }),
    );
    const saver = new Saver(new Disk(environment.storage, keys, loaded), environment, (isFailing) =>
      dispatch(saveFailingChanged(isFailing)),
    );
    runtime.data = { userId, replica, saver };
    void saver.flush();
  };

/** Opens the account's data, unless it is still open from before a 401, and starts syncing. */
export const enter =
  (login: Login): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    if (runtime.data?.userId !== login.userId) {
      await dispatch(closeData());
      await admitUser(runtime.environment, login);
      await dispatch(openData(login.userId));
    }
    dispatch(linkUp(login));
  };

export const launch =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { environment }) => {
    try {
      const [{ deviceId }, login] = await Promise.all([
        openDevice(environment),
        readLogin(environment),
      ]);
      dispatch(deviceOpened({ deviceId }));
      if (login) await dispatch(enter(login));
      else dispatch(signedOut());
    } catch (error) {
      environment.reportError(faultOf('Storage could not be opened', error));
      dispatch(openingFailed());
    }
  };
