import { MINUTE_MS, type Moment } from '@tracker/domain/calendar';
import { lightFormat } from 'date-fns/lightFormat';
import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';

export function now(): Moment {
  const at = Date.now();
  return { at, date: lightFormat(at, 'yyyy-MM-dd') };
}

const watchers = new Set<(current: Moment) => void>();
let stopTicking: (() => void) | undefined;

/** On every minute of the clock, and on each return, since a timer sleeps with the phone. */
function startTicking() {
  let timer: ReturnType<typeof setTimeout>;
  const wait = () => {
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  const tick = () => {
    clearTimeout(timer);
    wait();
    const current = now();
    watchers.forEach((watcher) => watcher(current));
  };
  wait();
  const stopListening = onForeground(tick);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}

function watchClock(watcher: (current: Moment) => void) {
  if (!watchers.size) stopTicking = startTicking();
  watchers.add(watcher);
  return () => {
    watchers.delete(watcher);
    if (!watchers.size) stopTicking?.();
  };
}

/** Redraws when `isStale` finds that the held moment no longer serves. */
export function useMoment(isStale: (held: Moment, current: Moment) => boolean) {
  const [held, setHeld] = useState(now);
  useEffect(
    () => watchClock((current) => isStale(held, current) && setHeld(current)),
    [held, isStale],
  );
  return held;
}

const isAnotherDay = (held: Moment, current: Moment) => held.date !== current.date;
const isAnotherHour = (held: Moment, current: Moment) =>
  isAnotherDay(held, current) || Math.abs(current.at - held.at) >= 60 * MINUTE_MS;

export const useToday = () => useMoment(isAnotherDay).date;

/** For drawing: the date is always right and the time is within an hour. Writes use `now()`. */
export const useNow = () => useMoment(isAnotherHour);
