import { email as emailSchema } from '@tracker/domain/schema/sync';
import { isAccountDeleted, isUnauthorized, Refused, Unreachable } from './api';
import { attempt } from './attempt';
import { erase, wasDeleted } from './errands';
import { enter } from './launch';
import type { AppThunk, Link } from './runtime';
import { leaveDeletedAccount, turnedAway, unlink } from './sync/link';

const attemptSignedIn = (work: (link: Link) => AppThunk<Promise<unknown>>) =>
  attempt(async (dispatch, _getState, runtime) => {
    const { link } = runtime;
    if (!link) throw new Refused(401, 'Sign in first');
    try {
      await dispatch(work(link));
    } catch (error) {
      if (isUnauthorized(error) && runtime.link === link) await dispatch(turnedAway(link, error));
      throw error;
    }
  });

export const requestCode = (email: string) =>
  attempt((_dispatch, _getState, { api }) => api.requestCode(email));

export const signIn = (email: string, code: string) =>
  attempt(async (dispatch, _getState, runtime) => {
    const { token, userId } = await runtime.api.verify(email, code);
    // A deleted account's copy goes first, so that it is not offered to the new one.
    await runtime.errands?.now();
    const login = { token, userId, email: emailSchema.parse(email) };
    await dispatch(enter(login, { isNew: true }));
  });

/** Erases this device's copy, unless the server lacks some of it: that waits for the next sign-in. */
export const signOut = (): AppThunk<Promise<void>> => async (dispatch, _getState, runtime) => {
  const { link } = runtime;
  await link?.account.loading;
  if (!link || runtime.link !== link) return;
  const { userId, replica } = link.account;
  // Signing out works offline too, so the token is revoked whenever the server can be reached.
  runtime.revoking.push(link.token);
  await dispatch(unlink());
  if (!replica.unsentCount && !replica.refusals().length) await dispatch(erase(userId));
  void runtime.errands?.now();
};

const NO_ANSWER =
  'No answer from the server. Try again: if it did delete the account, this device erases its copy when it next connects.';

export const deleteAccount = () =>
  attemptSignedIn((link) => async (dispatch, _getState, { api }) => {
    try {
      await api.deleteAccount(link.token);
    } catch (error) {
      if (!(error instanceof Unreachable) && !isAccountDeleted(error)) throw error;
      // It may have been only the answer that was lost.
      const isDeleted =
        isAccountDeleted(error) ||
        (await dispatch(wasDeleted(link.account.userId)).catch(() => false));
      if (!isDeleted) throw new Unreachable(NO_ANSWER);
    }
    await dispatch(leaveDeletedAccount(link));
  });

export const retryReport = (id: string) =>
  attemptSignedIn(({ token, scheduler }) => async (_dispatch, _getState, { api }) => {
    await api.retryReport(token, id);
    await scheduler.now();
  });
