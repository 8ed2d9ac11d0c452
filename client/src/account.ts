import { email as emailSchema } from '@tracker/domain/schema/sync';
import { isUnauthorized, Refused, Unreachable } from './api';
import { faultOf } from './fault';
import { enter } from './launch';
import { closeAccount } from './open-account';
import { inTurn, type AppThunk, type Link } from './runtime';
import { eraseUser } from './storage/device';
import { unlink } from './sync/link';

export type Outcome = { ok: true } | { ok: false; reason: 'offline' | 'refused'; message: string };

const refusal = (message: string): Outcome => ({ ok: false, reason: 'refused', message });

const attempt =
  (work: AppThunk<Promise<unknown>>): AppThunk<Promise<Outcome>> =>
  async (dispatch, _getState, { environment }) => {
    try {
      await dispatch(work);
      return { ok: true };
    } catch (error) {
      if (error instanceof Unreachable) return { ok: false, reason: 'offline', message: 'Offline' };
      if (error instanceof Refused) return refusal(error.message);
      environment.reportError(faultOf('Storage could not be changed', error));
      return refusal('Could not save on this device. Free some space and try again.');
    }
  };

const attemptSignedIn = (work: (link: Link) => AppThunk<Promise<unknown>>) =>
  attempt(async (dispatch, _getState, runtime) => {
    const { link } = runtime;
    if (!link) throw new Refused(401, 'Sign in first');
    try {
      await dispatch(work(link));
    } catch (error) {
      if (isUnauthorized(error) && runtime.link === link) await dispatch(unlink());
      throw error;
    }
  });

const erase = (userId: string) =>
  inTurn(async (dispatch, _getState, { environment }) => {
    await dispatch(closeAccount());
    await eraseUser(environment, userId).catch((error) =>
      environment.reportError(faultOf('Erasing failed', error)),
    );
  });

export const requestCode = (email: string) =>
  attempt((_dispatch, _getState, { api }) => api.requestCode(email));

export const signIn = (email: string, code: string) =>
  attempt(async (dispatch, _getState, { api, environment }) => {
    const { token, userId } = await api.verify(email, code);
    const login = { token, userId, email: emailSchema.parse(email) };
    await environment.tokenStore.write(JSON.stringify(login));
    await dispatch(enter(login));
  });

/** Erases this device's copy, unless the server lacks some of it: that waits for the next sign-in. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
  const { link } = runtime;
  if (!link) return;
  const { userId, data } = link.account;
  const { replica } = data();
  await dispatch(unlink());
  // Signing out works offline too, so nothing waits for the token to be revoked.
  void dispatch(attempt(() => runtime.api.signOut(link.token)));
  if (!replica.unsentCount && !replica.refusals().length) await dispatch(erase(userId));
};

export const deleteAccount = () =>
  attemptSignedIn(({ token, account }) => async (dispatch, _getState, { api }) => {
    await api.deleteAccount(token);
    await dispatch(unlink());
    await dispatch(erase(account.userId));
  });

export const retryReport = (id: string) =>
  attemptSignedIn(({ token, scheduler }) => async (_dispatch, _getState, { api }) => {
    await api.retryReport(token, id);
    await scheduler.now();
  });
