import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';
import { now } from '@/state/clock';

const secondsSince = (instant: number) => Math.floor((now().at - instant) / 1000);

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
      if (seconds < until) timer = setTimeout(tick, instant + (seconds + 1) * 1000 - now().at);
    };
    const tick = () => {
      clearTimeout(timer);
      redraw(now().at);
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
