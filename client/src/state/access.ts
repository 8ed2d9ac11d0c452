import { createReducer, isAnyOf } from '@reduxjs/toolkit';
import type { EarlierCopy } from '../earlier-copies';
import type { User } from '../storage/device';
import {
  copyErased,
  dataClosed,
  deviceOpened,
  openingFailed,
  signedIn,
  signedOut,
} from './actions';

interface Access {
  stage: 'starting' | 'unreadable' | 'signedOut' | 'signedIn';
  deviceId: string;
  user?: User;
  earlierCopies: EarlierCopy[];
}

const STARTING: Access = { stage: 'starting', deviceId: '', earlierCopies: [] };

export const accessReducer = createReducer(STARTING, (builder) =>
  builder
    .addCase(deviceOpened, (access, { payload }) => ({ ...access, ...payload }))
    .addCase(openingFailed, ({ deviceId }) => ({ ...STARTING, stage: 'unreadable', deviceId }))
    .addCase(signedIn, ({ deviceId }, { payload }) => ({
      stage: 'signedIn',
      deviceId,
      ...payload,
    }))
    .addCase(copyErased, (access, { payload }) => {
      access.earlierCopies = access.earlierCopies.filter(({ userId }) => userId !== payload);
    })
    .addMatcher(isAnyOf(signedOut, dataClosed), ({ deviceId }) => ({
      ...STARTING,
      stage: 'signedOut',
      deviceId,
    })),
);
