import { profileOf } from '@tracker/domain/logbook/settings';
import { resumableSession } from '@tracker/domain/session/resume';
import type { RootState } from './state/root';

export type Phase = 'starting' | 'unreadable' | 'signedOut' | 'firstPull' | 'onboarding' | 'ready';

export const selectLogbook = (state: RootState) => state.logbook;
export const selectSyncStatus = (state: RootState) => state.status;
export const selectDeviceId = (state: RootState) => state.access.deviceId;
export const selectUser = (state: RootState) => state.access.user;

export const selectIsTraining = ({ logbook, access }: RootState) =>
  resumableSession(logbook, access.deviceId) !== undefined;

/** Onboarding waits for a completed pull, or a slow second device would overwrite the profile. */
export function selectPhase({ access, head, logbook }: RootState): Phase {
  if (access.stage !== 'signedIn') return access.stage;
  const { stage } = head.position;
  if (profileOf(logbook)) return stage === 'first' ? 'firstPull' : 'ready';
  return stage === 'complete' ? 'onboarding' : 'firstPull';
}
