import type { SyncRecord } from '@tracker/domain/schema/sync';
import { requireData, type AppThunk } from './runtime';

/** All of the account, with the tombstones and unknown types that the logbook leaves out. */
export const heldRecords = (): AppThunk<SyncRecord[]> => (_dispatch, _getState, runtime) =>
  requireData(runtime).replica.records();
