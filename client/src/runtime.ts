import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Api } from './api';
import type { Environment } from './environment';
import type { Replica } from './replica/replica';
import type { RootState } from './state/root';
import type { Saver } from './storage/saver';
import type { Login } from './storage/secrets';
import type { Scheduler } from './sync/scheduler';

/** An account while its data is in memory. It outlives a 401, so nothing unsaved is dropped. */
export interface OpenAccount {
  userId: string;
  replica: Replica;
  saver: Saver;
  /** Resolves once the background has loaded everything. Only then is the replica's queue whole. */
  loading: Promise<void>;
}

/** Lasts from a sign-in to the sign-out or the 401. */
export interface Link {
  token: string;
  account: OpenAccount;
  scheduler: Scheduler;
}

/** What thunks and effects share, and what has no place in the state. */
export interface Runtime {
  environment: Environment;
  api: Api;
  account?: OpenAccount;
  link?: Link;
  login?: Login;
  /** Tokens that were signed out before the server could be told. */
  revoking: string[];
  /** Runs from the launch on, signed in or not. */
  errands?: Scheduler;
  /** The latest opening or erasing of an account. */
  transition: Promise<unknown>;
}

export type AppDispatch = ThunkDispatch<RootState, Runtime, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, Runtime, UnknownAction>;

export function requireData({ account }: Runtime) {
  if (!account) throw new Error('Sign in first');
  return account;
}

/** Opening and erasing take turns, so that a double tap cannot give one store two writers. */
export const inTurn =
  <Result>(work: AppThunk<Promise<Result>>): AppThunk<Promise<Result>> =>
  (dispatch, _getState, runtime) => {
    const start = () => dispatch(work);
    return (runtime.transition = runtime.transition.then(start, start));
  };
