import { nextTurn } from '../next-turn';
import type { AppThunk, Link } from '../runtime';
import { selectIsTraining } from '../selectors';
import { pagePulled } from '../state/status';
import { receivePage } from './pull';
import { correctStamps, nextBatch, receiveResults } from './push';

/** A full page would hold up a tap, so during a session a backlog comes in sips. */
const TRAINING_PACE = { records: 100, restMs: 250 };

// After each wait, `runtime.link` may be another's: an answer must never reach the next account.

const pullAll =
  (link: Link): AppThunk<Promise<void>> =>
  async (dispatch, getState, runtime) => {
    const { clock } = runtime.environment;
    while (runtime.link === link) {
      const { position } = getState().head;
      const pace = selectIsTraining(getState()) ? TRAINING_PACE : undefined;
      const sentAt = clock.now();
      const page = await runtime.api.pull(link.token, position.cursor, pace?.records);
      if (runtime.link !== link) return;
      const wasRewound = getState().head.position !== position;
      if (wasRewound) continue;
      dispatch(receivePage(page, { sentAt, answeredAt: clock.now() }));
      dispatch(pagePulled({ count: page.records.length, remaining: page.remaining }));
      const isCaughtUp = !page.remaining && getState().head.position.stage === 'complete';
      if (isCaughtUp) return dispatch(correctStamps(page.serverTime));
      if (pace) await nextTurn(clock, pace.restMs);
    }
  };

const pushAll =
  (link: Link): AppThunk<Promise<void>> =>
  async (dispatch, getState, runtime) => {
    const { userId, replica, saver } = link.account;
    // Later writes wait for the next round, whose pull checks their timestamps first.
    const { issued } = getState().head.stamps;
    while (runtime.link === link && replica.unsentCount) {
      if (getState().head.stamps.issued !== issued) return;
      const records = nextBatch(replica);
      // What the disk refuses is sent all the same: the server is then its only safe place.
      await saver.flush();
      if (runtime.link !== link) return;
      const { epoch, results } = await runtime.api.push(link.token, { userId, records });
      if (runtime.link !== link) return;
      if (epoch !== getState().head.position.epoch) return link.scheduler.soon();
      dispatch(receiveResults(records, results));
    }
  };

/** Pulls first, which tells the epoch and the server's time before anything is sent. */
export const exchange =
  (link: Link): AppThunk<Promise<void>> =>
  async (dispatch) => {
    await link.account.loading;
    await dispatch(pullAll(link));
    await dispatch(pushAll(link));
  };
