import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { Refusal } from '../replica/replica';
import { dataClosed, dataLoaded, dataOpened, dataUpdated, signedOut } from './actions';

export interface SyncStatus {
  /** `failing` means that the server answers, but not with success. */
  activity: 'idle' | 'syncing' | 'offline' | 'failing';
  /** How many records wait to be sent. */
  unsent: number;
  /** Records that the server would not take. They stay on this device. */
  refused: Refusal[];
  /** The progress of a pull that takes several pages. */
  pull: { received: number; total: number } | null;
  lastSyncedAt: number | null;
  /** The last write to storage failed, and is being tried again. */
  saveFailed: boolean;
  /** A stored value could not be read, and the account is being fetched again. */
  damaged: boolean;
  /** Reports, old meals and the marks of the queue are still being read from storage. */
  loading: boolean;
}

const initialState: SyncStatus = {
  activity: 'idle',
  unsent: 0,
  refused: [],
  pull: null,
  lastSyncedAt: null,
  saveFailed: false,
  damaged: false,
  loading: false,
};

const status = createSlice({
  name: 'status',
  initialState,
  reducers: {
    syncStarted(state) {
      // A retry stays "offline" until it succeeds, so that the notice does not flicker.
      if (state.activity === 'idle') state.activity = 'syncing';
    },
    pagePulled(state, { payload }: PayloadAction<{ count: number; remaining: number }>) {
      const received = (state.pull?.received ?? 0) + payload.count;
      state.activity = 'syncing';
      state.pull = payload.remaining ? { received, total: received + payload.remaining } : null;
    },
    syncFinished(state, { payload }: PayloadAction<number>) {
      state.activity = 'idle';
      state.lastSyncedAt = payload;
      state.damaged = false;
    },
    syncFailed(state, { payload }: PayloadAction<'offline' | 'failing'>) {
      state.activity = payload;
    },
    saveFailingChanged(state, { payload }: PayloadAction<boolean>) {
      state.saveFailed = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(dataClosed, () => initialState)
      .addCase(signedOut, (state) => {
        state.activity = 'idle';
      })
      .addMatcher(isAnyOf(dataOpened, dataLoaded), (state, action) => {
        state.damaged = action.payload.damaged;
        state.loading = dataOpened.match(action);
      })
      .addMatcher(isAnyOf(dataOpened, dataLoaded, dataUpdated), (state, { payload }) => {
        state.unsent = payload.unsent;
        if (payload.refused.length || state.refused.length) state.refused = payload.refused;
      }),
});

export const statusReducer = status.reducer;
export const { syncStarted, pagePulled, syncFinished, syncFailed, saveFailingChanged } =
  status.actions;
