import { earlierCopiesOf } from './earlier-copies';
import { runErrands } from './errands';
import { faultOf } from './fault';
import { closeAccount, openAccount } from './open-account';
import { inTurn, type AppThunk } from './runtime';
import { deviceOpened, openingFailed, signedOut } from './state/actions';
import { admitUser, openDevice } from './storage/device';
import { readSecrets, storeSecrets, type Login } from './storage/secrets';
import { linkUp } from './sync/link';
import { Scheduler } from './sync/scheduler';

/**
 * Opens the account's data, unless it is still open from before a 401, and starts syncing. What can
 * fail on a full disk comes first, while the last account's unsaved writes are still in memory.
 */
export const enter = (login: Login, { isNew = false } = {}) =>
  inTurn(async (dispatch, _getState, runtime) => {
    const { environment } = runtime;
    const users = await admitUser(environment, login);
    if (isNew) await storeSecrets({ ...runtime, login });
    runtime.login = login;
    if (runtime.account?.userId !== login.userId) await dispatch(closeAccount());
    const earlierCopies = await earlierCopiesOf(environment, users, login);
    const account = runtime.account ?? (await dispatch(openAccount(login.userId)));
    dispatch(linkUp(login, account, earlierCopies));
  });

export const launch = (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
  const { environment } = runtime;
  try {
    const [{ deviceId }, { login, revoking }] = await Promise.all([
      openDevice(environment),
      readSecrets(environment),
    ]);
    runtime.revoking = revoking;
    dispatch(deviceOpened({ deviceId }));
    if (login) await dispatch(enter(login));
    else dispatch(signedOut());
    runtime.errands ??= new Scheduler(() => dispatch(runErrands()), environment);
    void runtime.errands.now();
  } catch (error) {
    environment.reportError(faultOf('Storage could not be opened', error));
    dispatch(openingFailed());
  }
};
