import { selectDeviceId, selectLogbook } from '@tracker/client/selectors';
import type { RootState } from '@tracker/client/store';
import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { resumableSession } from '@tracker/domain/session/resume';
import { nextSetCard } from '@tracker/domain/session/wording/lock-screen';
import { useScreenState } from '@/screens/session/screen-state';
import { useAppSelector } from '@/state/store';

export const selectOpenSession = (state: RootState) =>
  resumableSession(selectLogbook(state), selectDeviceId(state));

export function useNextSet(logged: LoggedSession) {
  const screenState = useScreenState(logged.session.id);
  const card = nextSetCard(useAppSelector(selectLogbook), logged, screenState);
  return { ...card, rest: screenState.rest };
}
