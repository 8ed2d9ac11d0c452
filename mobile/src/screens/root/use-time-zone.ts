import { commit } from '@tracker/client/commit';
import { deviceValue } from '@tracker/client/device-value';
import { selectLogbook, selectSyncStatus } from '@tracker/client/selectors';
import type { AppThunk } from '@tracker/client/store';
import { profileOf } from '@tracker/domain/logbook/settings';
import { useEffect } from 'react';
import { z } from 'zod';
import { deviceTimeZone } from '@/services/time-zone';
import { useAppDispatch, useAppSelector } from '@/state/store';

const lastZone = deviceValue('timeZone', z.string());

/** Only a device that has moved writes, so two devices in two zones do not take turns. */
const followDevice = (): AppThunk => (dispatch, getState) => {
  const profile = profileOf(selectLogbook(getState()));
  const timeZone = deviceTimeZone();
  if (!profile || lastZone.select(getState()) === timeZone) return;
  dispatch(lastZone.set(timeZone));
  if (profile.timeZone !== timeZone) dispatch(commit([{ ...profile, timeZone }]));
};

/** Runs right after a sync, when the profile that it rewrites is the newest. */
export function useTimeZone() {
  const dispatch = useAppDispatch();
  const lastSyncedAt = useAppSelector((state) => selectSyncStatus(state).lastSyncedAt);
  useEffect(() => {
    if (lastSyncedAt !== null) dispatch(followDevice());
  }, [dispatch, lastSyncedAt]);
}
