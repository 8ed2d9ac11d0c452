import type { PullResponse } from '@tracker/domain/schema/sync';
import type { Position } from '../replica/head';
import { afterPull, afterRestore } from '../replica/reconcile';
import { withConfirmed, withServerTime, type RoundTrip } from '../replica/stamps';
import { requireData, type AppThunk } from '../runtime';
import { update } from '../update';
import { takeIn } from './take-in';

function positionAfter(before: Position, { epoch, cursor, remaining }: PullResponse): Position {
  const stage = remaining ? before.stage : 'complete';
  const isSame = epoch === before.epoch && cursor === before.cursor && stage === before.stage;
  return isSame ? before : { epoch, cursor, stage };
}

/** Takes in one page. Its cursor is part of the same update, so it is never stored ahead of it. */
export const receivePage =
  (page: PullResponse, trip: RoundTrip): AppThunk =>
  (dispatch, getState, runtime) => {
    const { replica } = requireData(runtime);
    const before = getState().head;
    if (page.epoch !== before.position.epoch) {
      const requeued = replica.entries().flatMap((entry) => afterRestore(entry) ?? []);
      if (requeued.length) dispatch(update(requeued));
    }

    const entries = page.records.flatMap((record) => afterPull(replica.find(record), record) ?? []);
    const position = positionAfter(before.position, page);
    const stamps = withConfirmed(
      withServerTime(before.stamps, page.serverTime, trip),
      page.records,
    );
    if (page.records.length || position !== before.position || stamps !== before.stamps)
      dispatch(takeIn(page.records, entries, { position, stamps }));
  };
