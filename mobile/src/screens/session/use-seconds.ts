import { useSyncExternalStore } from 'react';
import { onForeground } from '@/services/foreground';

/**
 * Whole seconds since an instant, negative before it, redrawing as each one turns until `until`.
 * It is read from the clock each time, so time asleep or in the background is never lost.
 */
export function useSecondsSince(instant: number, until = Infinity) {
  const read = () => Math.min(until, Math.floor((Date.now() - instant) / 1000));
  const subscribe = (onTurn: () => void) => {
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      clearTimeout(timer);
      onTurn();
      if (read() < until) timer = setTimeout(tick, instant + (read() + 1) * 1000 - Date.now());
    };
    tick();
    const stopListening = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  };
  return useSyncExternalStore(subscribe, read);
}
