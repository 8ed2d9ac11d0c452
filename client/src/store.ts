import { configureStore } from '@reduxjs/toolkit';
import { createApi } from './api';
import { createEffects } from './effects';
import type { Environment } from './environment';
import { launch } from './launch';
import type { Runtime } from './runtime';
import { rootReducer } from './state/root';

export type { AppDispatch, AppThunk } from './runtime';
export type { RootState } from './state/root';

export function createClient(environment: Environment) {
  const runtime: Runtime = {
    environment,
    api: createApi(environment),
    revoking: [],
    transition: Promise.resolve(),
  };
  const store = configureStore({
    reducer: rootReducer,
    devTools: false,
    middleware: (getDefault) =>
      getDefault({
        thunk: { extraArgument: runtime },
        // Both would walk the whole logbook after every action.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(createEffects(runtime)),
  });

  return {
    store,
    /** Resolves when the stored data is shown. Syncing goes on behind it. */
    start: () => store.dispatch(launch()),
    /** Stops syncing, and resolves when the last write is over. */
    async stop() {
      runtime.link?.scheduler.stop();
      runtime.errands?.stop();
      runtime.link = runtime.errands = undefined;
      await runtime.account?.saver.close();
    },
  };
}

export type Client = ReturnType<typeof createClient>;
