import { faultOf } from '@tracker/client/fault';
import { selectPhase } from '@tracker/client/selectors';
import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { isUntimed } from '@tracker/domain/session/times';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { reportError } from '@/services/crash-reports';
import { onForeground } from '@/services/foreground';
import { oneAtATime } from '@/services/one-at-a-time';
import { restNotification } from '@/services/rest-notification';
import { sessionCard } from '@/services/session-card';
import { now } from '@/state/clock';
import { useAppSelector } from '@/state/store';
import { selectOpenSession, useNextSet } from './next-set';

const inTurn = oneAtATime((error) => reportError(faultOf('The lock screen failed', error)));

const openNextSet = () => router.navigate('/next-set');

function OpenSession({ logged }: { logged: LoggedSession }) {
  const { title, detail, rest } = useNextSet(logged);
  useEffect(() => {
    const show = () =>
      inTurn(() =>
        sessionCard.show({
          title,
          detail,
          rest: rest && rest.endsAt > now().at ? rest : undefined,
        }),
      );
    show();
    // It may have been swiped away or only now allowed, and iOS starts none from the background.
    return onForeground(show);
  }, [title, detail, rest]);
  useEffect(() => sessionCard.onPress(openNextSet), []);
  useEffect(() => restNotification.onPress(openNextSet), []);
  return null;
}

/** Also clears the card of a session that ended while the app was closed. */
function NoSession() {
  useEffect(() => inTurn(sessionCard.hide), []);
  return null;
}

/** Keeps the open session's next set and rest on the phone's lock screen. It draws nothing in the app. */
export function LockScreen() {
  const phase = useAppSelector(selectPhase);
  const logged = useAppSelector(selectOpenSession);
  if (phase === 'starting') return null;
  const isTraining = phase === 'ready' && logged && !isUntimed(logged.session);
  return isTraining ? <OpenSession logged={logged} /> : <NoSession />;
}
