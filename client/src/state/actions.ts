import { createAction } from '@reduxjs/toolkit';
import type { History } from '@tracker/domain/logbook/logbook';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import type { EarlierCopy } from '../earlier-copies';
import type { Head } from '../replica/head';
import type { Refusal } from '../replica/replica';
import type { User } from '../storage/device';
import type { Update } from '../storage/disk';

/** What the logbook and the sync status learn from a change to the replica. */
interface News {
  records: readonly SyncRecord[];
  unsent: number;
  refused: Refusal[];
}

export const deviceOpened = createAction<{ deviceId: string }>('device/opened');
export const openingFailed = createAction('device/openingFailed');

export const signedIn = createAction<{ user: User; earlierCopies: EarlierCopy[] }>(
  'account/signedIn',
);
export const signedOut = createAction('account/signedOut');
export const copyErased = createAction<string>('account/copyErased');

type Found = News & { head: Head; damaged: boolean };

/** What Today and a workout need. `records` are laid over `history`. */
export const dataOpened = createAction<Found & { history: History }>('data/opened');
/** The rest. */
export const dataLoaded = createAction<Found>('data/loaded');
export const dataUpdated = createAction<News & Update>('data/updated');
export const dataClosed = createAction('data/closed');
