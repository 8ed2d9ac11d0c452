import { createReducer, isAnyOf } from '@reduxjs/toolkit';
import type { User } from '../storage/device';
import { dataClosed, deviceOpened, openingFailed, signedIn, signedOut } from './actions';

interface Access {
  stage: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  deviceId: string;
  user?: User;
}

const STARTING: Access = { stage: 'starting', deviceId: '' };

export const accessReducer = createReducer(STARTING, (builder) =>
  builder
    .addCase(deviceOpened, (access, { payload }) => ({ ...access, ...payload }))
    .addCase(openingFailed, ({ deviceId }) => ({ stage: 'unreadable', deviceId }))
    .addCase(signedIn, ({ deviceId }, { payload }) => ({
      stage: 'signedIn',
      deviceId,
      user: payload,
    }))
    .addMatcher(isAnyOf(signedOut, dataClosed), ({ deviceId }) => ({
      stage: 'signedOut',
      deviceId,
    })),
);
