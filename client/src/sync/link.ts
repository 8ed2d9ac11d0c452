import { isAccountDeleted, isUnauthorized, Refused, Unreachable } from '../api';
import type { EarlierCopy } from '../earlier-copies';
import { erase } from '../errands';
import { faultOf } from '../fault';
import type { AppThunk, Link, OpenAccount } from '../runtime';
import { signedIn, signedOut } from '../state/actions';
import { syncFailed, syncFinished, syncStarted } from '../state/status';
import { storeSecrets, type Login } from '../storage/secrets';
import { exchange } from './round';
import { Scheduler } from './scheduler';

/** Forgets the token and returns to Sign-in. The account's data stays. */
export const unlink = (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
  runtime.link?.scheduler.stop();
  runtime.link = runtime.login = undefined;
  dispatch(signedOut());
  await storeSecrets(runtime).catch((error) =>
    runtime.environment.reportError(faultOf('The token stayed', error)),
  );
};

export const leaveDeletedAccount =
  (link: Link): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    if (runtime.link === link) await dispatch(unlink());
    await dispatch(erase(link.account.userId));
  };

/** Follows a 401. A token can be unknown for many reasons, so the copy goes only with its account. */
export const turnedAway = (link: Link, error: unknown) =>
  isAccountDeleted(error) ? leaveDeletedAccount(link) : unlink();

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
      if (isUnauthorized(error)) await dispatch(turnedAway(link, error));
      else dispatch(noteFailure(error));
      return false;
    }
  };

/** Starts syncing an open account. */
export const linkUp =
  ({ token, userId, email }: Login, account: OpenAccount, earlierCopies: EarlierCopy[]): AppThunk =>
  (dispatch, _getState, runtime) => {
    const scheduler: Scheduler = new Scheduler(() => dispatch(runRound(link)), runtime.environment);
    const link = { token, account, scheduler };
    runtime.link?.scheduler.stop();
    runtime.link = link;
    dispatch(signedIn({ user: { userId, email }, earlierCopies }));
    void scheduler.now();
  };
