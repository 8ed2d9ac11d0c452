import { profileOf } from '@tracker/domain/logbook/settings';
import { resumableSession } from '@tracker/domain/session/resume';
import { postponedCopies } from './earlier-copies';
import type { RootState } from './state/root';

export type Phase =
  'starting' | 'unreadable' | 'signedOut' | 'firstPull' | 'carryOver' | 'onboarding' | 'ready';

export const selectLogbook = (state: RootState) => state.logbook;
export const selectSyncStatus = (state: RootState) => state.status;
export const selectIsLoading = (state: RootState) => state.status.loading;
export const selectDeviceId = (state: RootState) => state.access.deviceId;
export const selectUser = (state: RootState) => state.access.user;
export const selectEarlierCopies = (state: RootState) => state.access.earlierCopies;

export const selectIsTraining = ({ logbook, access }: RootState) =>
  resumableSession(logbook, access.deviceId) !== undefined;

/** Onboarding waits for a completed pull, or a slow second device would overwrite the profile. */
export function selectPhase(state: RootState): Phase {
  const { access, head, logbook } = state;
  if (access.stage !== 'signedIn') return access.stage;
  const { stage } = head.position;
  const hasProfile = profileOf(logbook) !== undefined;
  if (hasProfile ? stage === 'first' : stage !== 'complete') return 'firstPull';
  if (
    selectEarlierCopies(state).some(
      ({ userId }) => !postponedCopies.select(state)?.includes(userId),
    )
  )
    return 'carryOver';
  return hasProfile ? 'ready' : 'onboarding';
}
