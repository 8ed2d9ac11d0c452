import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Api } from './api';
import type { Environment } from './environment';
import type { Replica } from './replica/replica';
import type { RootState } from './state/root';
import type { Saver } from './storage/saver';
import type { Scheduler } from './sync/scheduler';

/** An account's data while it is in memory. It outlives a 401, so nothing unsaved is dropped. */
export interface OpenData {
  userId: string;
  replica: Replica;
  saver: Saver;
}

/** Lasts from a sign-in to the sign-out or the 401. */
export interface Link {
  token: string;
  data: OpenData;
  scheduler: Scheduler;
}

/** What thunks and effects share, and what has no place in the state. */
export interface Runtime {
  environment: Environment;
  api: Api;
  data?: OpenData;
  link?: Link;
}

export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Runtime, UnknownAction>;

export function requireData({ data }: Runtime) {
  if (!data) throw new Error('Sign in first');
  return data;
}
