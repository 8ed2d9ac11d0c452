import { syncNow } from '@tracker/client/sync/commands';
import { useEffect } from 'react';
import { useIsConnected } from '@/services/connectivity';
import { onForeground } from '@/services/foreground';
import { useAppDispatch } from '@/state/store';

/** Skips the queue's backoff when the connection or the athlete comes back. */
export function useSyncTriggers() {
  const dispatch = useAppDispatch();
  const isConnected = useIsConnected();
  useEffect(() => {
    if (!isConnected) return;
    const sync = () => void dispatch(syncNow());
    sync();
    return onForeground(sync);
  }, [dispatch, isConnected]);
}
