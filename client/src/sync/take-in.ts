import type { SyncRecord } from '@tracker/domain/schema/sync';
import type { Entry } from '../replica/entry';
import { rewound, type Head } from '../replica/head';
import { revival, voidedBy, withdrawal } from '../replica/void-deletion';
import { requireData, type AppThunk } from '../runtime';
import { update } from '../update';

/** Stores the `news` that came of the server's `incoming` records, and undoes any void deletion. */
export const takeIn =
  (incoming: readonly SyncRecord[], news: readonly Entry[], head: Partial<Head>): AppThunk =>
  (dispatch, getState, runtime) => {
    const voided = voidedBy(requireData(runtime).replica, incoming, news);
    const undoing = voided.flatMap((one) => (one.isUnsent ? withdrawal(one) : revival(one)));
    const refetch = voided.some(({ isUnsent }) => isUnsent) && {
      position: rewound(head.position ?? getState().head.position),
    };
    dispatch(update([...news, ...undoing], { ...head, ...refetch }));
  };
