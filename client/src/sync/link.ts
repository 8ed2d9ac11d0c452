import { isUnauthorized, Refused, Unreachable } from '../api';
import { faultOf } from '../fault';
import type { AppThunk, Link, OpenAccount } from '../runtime';
import { signedIn, signedOut } from '../state/actions';
import { syncFailed, syncFinished, syncStarted } from '../state/status';
import type { Login } from '../storage/device';
import { exchange } from './round';
import { Scheduler } from './scheduler';

/** Forgets the token and returns to Sign-in. The account's data stays. */
export const unlink = (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
  const { tokenStore, reportError } = runtime.environment;
  runtime.link?.scheduler.stop();
  runtime.link = undefined;
  dispatch(signedOut());
  await tokenStore.clear().catch((error) => reportError(faultOf('The token stayed', error)));
};

const noteFailure =
  (error: unknown): AppThunk =>
  (dispatch, getState, { environment }) => {
    if (error instanceof Unreachable) return void dispatch(syncFailed('offline'));
    if (getState().status.activity !== 'failing')
      environment.reportError(
        error instanceof Refused
          ? new Error(`Sync was answered with ${error.status}`)
          : faultOf('Sync failed', error),
      );
    dispatch(syncFailed('failing'));
  };

const runRound =
  (link: Link): AppThunk<Promise<boolean>> =>
  async (dispatch, _getState, runtime) => {
    dispatch(syncStarted());
    try {
      await dispatch(exchange(link));
      if (runtime.link === link) dispatch(syncFinished(runtime.environment.clock.now()));
      return true;
    } catch (error) {
      if (runtime.link !== link) return false;
      if (isUnauthorized(error)) await dispatch(unlink());
      else dispatch(noteFailure(error));
      return false;
    }
  };

/** Starts syncing an open account. */
export const linkUp =
  ({ token, userId, email }: Login, account: OpenAccount): AppThunk =>
  (dispatch, _getState, runtime) => {
    const scheduler: Scheduler = new Scheduler(() => dispatch(runRound(link)), runtime.environment);
    const link = { token, account, scheduler };
    runtime.link?.scheduler.stop();
    runtime.link = link;
    dispatch(signedIn({ userId, email }));
    void scheduler.now();
  };
