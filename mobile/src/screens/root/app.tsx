import { selectPhase } from '@tracker/client/selectors';
import type { Client } from '@tracker/client/store';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';
import { LockScreen } from '@/screens/lock-screen/lock-screen';
import { loadAhead } from '@/screens/on-demand/parts';
import { RestSignal } from '@/screens/session/rest/rest-signal';
import { afterPaint } from '@/services/after-paint';
import { claimStore } from '@/services/store-lock';
import { useAppSelector } from '@/state/store';
import { CarryOver } from './carry-over';
import { FirstPull, NeedsHttps, OtherTab, Unreadable } from './interludes';
import { Notices } from './notices';
import { Providers } from './providers';
import { Routes } from './routes';
import { useOfflineCopy } from './use-offline-copy';
import { useReminders } from './use-reminders';
import { useSyncTriggers } from './use-sync-triggers';
import { useTimeZone } from './use-time-zone';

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
  useEffect(() => {
    if (phase === 'starting') return;
    SplashScreen.hide();
    void afterPaint().then(loadAhead);
  }, [phase]);

  switch (phase) {
    case 'starting':
      return rival ? <OtherTab onTakeOver={rival.takeOver} /> : null;
    case 'unreadable':
      return <Unreadable onRetry={client.start} />;
    case 'firstPull':
      return <FirstPull />;
    case 'carryOver':
      return <CarryOver />;
    default:
      return (
        <>
          {phase !== 'signedOut' && <Notices />}
          <Routes phase={phase} />
        </>
      );
  }
}

/** What goes on beside the screens. It stands apart so that it never redraws them. */
function Upkeep({ client }: { client: Client }) {
  useSyncTriggers();
  useReminders(useAppSelector(selectPhase));
  useTimeZone();
  useOfflineCopy(client);
  return null;
}

export function App({ client }: { client: Client }) {
  // Over plain HTTP a browser has no locks, random ids or service worker.
  if (globalThis.isSecureContext === false)
    return (
      <Providers store={client.store}>
        <NeedsHttps />
      </Providers>
    );
  return (
    <Providers store={client.store}>
      <Phases client={client} />
      <Upkeep client={client} />
      <RestSignal />
      <LockScreen />
    </Providers>
  );
}
