import { forgotten, unsent } from '../replica/entry';
import { rewound } from '../replica/head';
import { requireData, type AppThunk } from '../runtime';
import { update } from '../update';

/** Syncs without waiting for a backoff. The outcome is in the sync status. */
export const syncNow = (): AppThunk<Promise<void>> => async (_dispatch, _getState, runtime) => {
  void runtime.errands?.now();
  await runtime.link?.scheduler.now();
};

export const retryRefused = (): AppThunk => (dispatch, _getState, runtime) => {
  const { replica } = requireData(runtime);
  const refused = replica.refusals().flatMap((key) => replica.find(key) ?? []);
  dispatch(update(refused.map(({ record }) => unsent(record))));
};

/** Gives up the refused records, and fetches whatever the server holds in their place. */
export const discardRefused = (): AppThunk => (dispatch, getState, runtime) => {
  const refusals = requireData(runtime).replica.refusals();
  dispatch(update(refusals.map(forgotten), { position: rewound(getState().head.position) }));
  runtime.link?.scheduler.soon();
};
