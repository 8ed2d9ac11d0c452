import { isAccountDeleted, isUnauthorized } from './api';
import { faultOf } from './fault';
import { closeAccount } from './open-account';
import { inTurn, type AppThunk } from './runtime';
import { copyErased } from './state/actions';
import { eraseUser, openDevice } from './storage/device';
import { storeSecrets } from './storage/secrets';

/** Takes an account that is not signed in off this device. */
export const erase = (userId: string) =>
  inTurn(async (dispatch, _getState, { environment, account }) => {
    if (account?.userId === userId) await dispatch(closeAccount());
    dispatch(copyErased(userId));
    await eraseUser(environment, userId).catch((error) =>
      environment.reportError(faultOf('Erasing failed', error)),
    );
  });

/** Asks the server. Only its word that an account was deleted is a reason to erase a copy unasked. */
export const wasDeleted =
  (userId: string): AppThunk<Promise<boolean>> =>
  (_dispatch, _getState, { api }) =>
    api.checkAccount(userId).then(
      () => false,
      (error) => isAccountDeleted(error) || Promise.reject(error),
    );

const revoke =
  (token: string): AppThunk<Promise<void>> =>
  async (_dispatch, _getState, runtime) => {
    await runtime.api
      .signOut(token)
      .catch((error) => isUnauthorized(error) || Promise.reject(error));
    runtime.revoking = runtime.revoking.filter((other) => other !== token);
    await storeSecrets(runtime);
  };

const eraseIfDeleted =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    if ((await dispatch(wasDeleted(userId))) && runtime.errands) await dispatch(erase(userId));
  };

/**
 * What is owed for accounts that are not signed in: their tokens are revoked, and the copies of
 * deleted ones erased. Resolves to whether all of it was done.
 */
export const runErrands =
  (): AppThunk<Promise<boolean>> => async (dispatch, _getState, runtime) => {
    const users = await dispatch(inTurn(() => openDevice(runtime.environment))).then(
      (device) => device.users,
      () => [],
    );
    const others = users.filter(({ userId }) => userId !== runtime.link?.account.userId);
    const errands = [
      ...runtime.revoking.map(revoke),
      ...others.map(({ userId }) => eraseIfDeleted(userId)),
    ];
    const succeeds = (errand: AppThunk<Promise<void>>) =>
      dispatch(errand).then(
        () => true,
        () => false,
      );
    return (await Promise.all(errands.map(succeeds))).every(Boolean);
  };
