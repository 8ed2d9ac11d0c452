import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';

const secondsSince = (instant: number) => Math.floor((Date.now() - instant) / 1000);

/**
 * Whole seconds since an instant, negative before it, redrawing as each one turns until `until`.
 * It is read from the clock each time, so time asleep or in the background is never lost.
 */
export function useSecondsSince(instant: number, until = Infinity) {
  const [, redraw] = useState(0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => {
      const seconds = secondsSince(instant);
      if (seconds < until) timer = setTimeout(tick, instant + (seconds + 1) * 1000 - Date.now());
    };
    const tick = () => {
      clearTimeout(timer);
      redraw(Date.now());
      wait();
    };
    wait();
    const stopListening = onForeground(tick);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [instant, until]);
  return Math.min(until, secondsSince(instant));
}
