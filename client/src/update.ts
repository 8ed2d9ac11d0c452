import type { Entry } from './replica/entry';
import type { Head } from './replica/head';
import { requireData, type AppThunk } from './runtime';
import { dataUpdated } from './state/actions';

/** The one way in which an account's data changes. The listener in `effects.ts` stores it. */
export const update =
  (entries: readonly Entry[], head: Partial<Head> = {}): AppThunk =>
  (dispatch, _getState, runtime) => {
    const { replica } = requireData(runtime);
    // A change of mark alone leaves the logbook as it is, and so renders nothing.
    const records = entries
      .map(({ record }) => record)
      .filter((record) => replica.find(record)?.record !== record);
    const shards = replica.put(entries);
    const queue = { unsent: replica.unsentCount, refused: replica.refusals() };
    dispatch(dataUpdated({ entries, shards, head, records, ...queue }));
  };
