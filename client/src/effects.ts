import { createListenerMiddleware } from '@reduxjs/toolkit';
import { faultOf } from './fault';
import { requireData, type Runtime } from './runtime';
import { selectIsTraining } from './selectors';
import { dataUpdated } from './state/actions';
import type { RootState } from './state/root';

/** Every update is saved. A sync follows whenever there is something new that may be sent. */
export function createEffects(runtime: Runtime) {
  const listener = createListenerMiddleware<RootState>({
    onError: (error) => runtime.environment.reportError(faultOf('An effect failed', error)),
  });
  listener.startListening({
    actionCreator: dataUpdated,
    effect({ payload }, { getState }) {
      requireData(runtime).saver.save(payload, !selectIsTraining(getState()));
      if (payload.entries.some(({ state }) => state === 'unsent')) runtime.link?.scheduler.soon();
    },
  });
  return listener.middleware;
}
