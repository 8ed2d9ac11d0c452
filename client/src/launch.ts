import { faultOf } from './fault';
import { closeAccount, openAccount } from './open-account';
import { inTurn, type AppThunk } from './runtime';
import { deviceOpened, openingFailed, signedOut } from './state/actions';
import { admitUser, openDevice, readLogin, type Login } from './storage/device';
import { linkUp } from './sync/link';

/** Opens the account's data, unless it is still open from before a 401, and starts syncing. */
export const enter = (login: Login) =>
  inTurn(async (dispatch, _getState, runtime) => {
    if (runtime.account?.userId === login.userId) return dispatch(linkUp(login, runtime.account));
    await dispatch(closeAccount());
    await admitUser(runtime.environment, login);
    dispatch(linkUp(login, await dispatch(openAccount(login.userId))));
  });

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
