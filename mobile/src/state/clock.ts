import { MINUTE_MS, type Moment } from '@tracker/domain/calendar';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';

export function now(): Moment {
  const at = Date.now();
  return { at, date: lightFormat(at, 'yyyy-MM-dd') };
}

/**
 * Redraws when `isStale` finds that the held moment no longer serves. It asks on every minute of the
 * clock and on each return to the app, since a timer set for midnight would sleep with the phone.
 */
export function useMoment(isStale: (held: Moment, current: Moment) => boolean) {
  const [held, setHeld] = useState(now);
  useEffect(() => {
    const check = () => {
      const current = now();
      if (isStale(held, current)) setHeld(current);
    };
    let timer: ReturnType<typeof setTimeout>;
    const wait = () => {
      timer = setTimeout(
        () => {
          check();
          wait();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    };
    wait();
    const stopListening = onForeground(check);
    return () => {
      clearTimeout(timer);
      stopListening();
    };
  }, [held, isStale]);
  return held;
}

const isAnotherDay = (held: Moment, current: Moment) => held.date !== current.date;
const isAnotherHour = (held: Moment, current: Moment) =>
  isAnotherDay(held, current) || Math.abs(current.at - held.at) >= 60 * MINUTE_MS;

export const useToday = () => useMoment(isAnotherDay).date;

/** For drawing: the date is always right and the time is within an hour. Writes use `now()`. */
export const useNow = () => useMoment(isAnotherHour);
