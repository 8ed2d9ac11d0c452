import { selectPhase } from '@tracker/client/selectors';
import type { Client } from '@tracker/client/store';
import { useEffect, useState } from 'react';
import { selectOpenSession } from '@/screens/lock-screen/next-set';
import { announce } from '@/services/announce';
import { keepOfflineCopy, keepStorage, type Update } from '@/services/offline-copy';
import { useAppSelector } from '@/state/store';

/** Keeps the web build able to start offline. A new version is offered only outside a session. */
export function useOfflineCopy(client: Client) {
  const isReady = useAppSelector((state) => selectPhase(state) === 'ready');
  const isTraining = useAppSelector((state) => selectOpenSession(state) !== undefined);
  const [update, setUpdate] = useState<Update>();
  useEffect(() => keepOfflineCopy({ onUpdate: setUpdate, beforeReload: client.stop }), [client]);
  useEffect(() => {
    if (isReady) keepStorage();
  }, [isReady]);
  useEffect(() => {
    if (update && isReady && !isTraining)
      announce('A new version is ready', { action: { label: 'Reload', onPress: update.apply } });
  }, [update, isReady, isTraining]);
}
