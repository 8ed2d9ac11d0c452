import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useSetScreenState } from '@/screens/session/screen-state';
import { useAppSelector } from '@/state/store';
import { selectOpenSession, useNextSet } from './next-set';

function ToSet({ logged }: { logged: LoggedSession }) {
  const { entryKey } = useNextSet(logged);
  const setScreenState = useSetScreenState(logged.session.id);
  const open = useEffectEvent(() => {
    if (entryKey) setScreenState({ entryKey, setId: undefined });
    router.dismissTo('/session');
  });
  useEffect(() => open(), []);
  return null;
}

function ToToday() {
  useEffect(() => router.dismissTo('/'), []);
  return null;
}

/** Where a tap on the lock screen lands. A Live Activity's address is fixed, so the set is found here. */
export function NextSetScreen() {
  const logged = useAppSelector(selectOpenSession);
  return logged ? <ToSet logged={logged} /> : <ToToday />;
}
