import { attempt } from './attempt';
import { inSteps } from './commit';
import { postponedCopies, readCopy } from './earlier-copies';
import { erase, wasDeleted } from './errands';
import { nextTurn } from './next-turn';
import { afterCarrying } from './replica/reconcile';
import { revival, voidedBy } from './replica/void-deletion';
import { requireData, type AppThunk } from './runtime';
import { selectEarlierCopies } from './selectors';
import { update } from './update';

export const postponeCarryOver = (): AppThunk => (dispatch, getState) =>
  dispatch(postponedCopies.set(selectEarlierCopies(getState()).map(({ userId }) => userId)));

export const offerCarryOver = () => postponedCopies.set(undefined);

/** The records keep their times, so they merge as those of another device would. */
const mergeCopy =
  (userId: string): AppThunk<Promise<void>> =>
  async (dispatch, _getState, runtime) => {
    const { account, environment } = runtime;
    const { replica, saver } = requireData(runtime);
    for (const step of inSteps(await readCopy(environment.storage, userId))) {
      if (runtime.account !== account) throw new Error('The account was closed');
      const news = step.flatMap((record) => afterCarrying(replica.find(record), record) ?? []);
      dispatch(update([...news, ...voidedBy(replica, step, news).flatMap(revival)]));
      await nextTurn(environment.clock);
    }
    if (!(await saver.flush())) throw new Error('The disk refused');
  };

/** Moves the earlier copies into the account. Each is erased only once the account holds it. */
export const carryOver = () =>
  attempt(async (dispatch, getState, runtime) => {
    const { account } = runtime;
    for (const { userId } of selectEarlierCopies(getState())) {
      const isDeleted = await dispatch(wasDeleted(userId));
      if (runtime.account !== account) return;
      if (!isDeleted) await dispatch(mergeCopy(userId));
      await dispatch(erase(userId));
    }
  });

export const eraseEarlierCopies = (): AppThunk<Promise<void>> => async (dispatch, getState) => {
  for (const { userId } of selectEarlierCopies(getState())) await dispatch(erase(userId));
};
