import { selectPhase } from '@tracker/client/selectors';
import type { Client } from '@tracker/client/store';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { claimStore } from '@/services/store-lock';
import { useAppSelector } from '@/state/store';
import { FirstPull, OtherTab, Unreadable } from './interludes';
import { Providers } from './providers';
import { Routes } from './routes';
import { useSyncTriggers } from './use-sync-triggers';

/** Starts the client once the store is ours. Until then, gives the way to take it from another tab. */
function useLaunch(client: Client) {
  const [rival, setRival] = useState<{ takeOver: () => void }>();
  useEffect(() => {
    claimStore({
      onGranted: () => {
        setRival(undefined);
        void client.start();
      },
      onTaken: (takeOver) => setRival({ takeOver }),
      release: client.stop,
    });
  }, [client]);
  return rival;
}

function Phases({ client }: { client: Client }) {
  const phase = useAppSelector(selectPhase);
  const rival = useLaunch(client);
  useSyncTriggers();
  useEffect(() => {
    if (phase !== 'starting') SplashScreen.hide();
  }, [phase]);

  switch (phase) {
    case 'starting':
      return rival ? <OtherTab onTakeOver={rival.takeOver} /> : null;
    case 'unreadable':
      return <Unreadable onRetry={client.start} />;
    case 'firstPull':
      return <FirstPull />;
    default:
      return <Routes phase={phase} />;
  }
}

export function App({ client }: { client: Client }) {
  return (
    <Providers store={client.store}>
      <Phases client={client} />
    </Providers>
  );
}
