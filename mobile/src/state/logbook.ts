import { selectLogbook } from '@tracker/client/selectors';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import { useIsFocused } from 'expo-router';
import { useCallback } from 'react';
import { useAppSelector, useAppStore } from './store';

/**
 * A part of the logbook. A hidden screen keeps what it last showed and catches up when it comes
 * back, so that logging a set does not redraw the tabs beneath the session.
 */
export function useLogbookSelector<Part>(
  select: (logbook: Logbook) => Part,
  isEqual: (a: Part, b: Part) => boolean = Object.is,
) {
  const isShown = useIsFocused();
  return useAppSelector(
    (state) => select(selectLogbook(state)),
    (a, b) => !isShown || isEqual(a, b),
  );
}

const whole = (logbook: Logbook) => logbook;

export const useLogbook = () => useLogbookSelector(whole);

/** For handlers, which need the logbook at the tap and no redraw before it. */
export function useReadLogbook() {
  const store = useAppStore();
  return useCallback(() => selectLogbook(store.getState()), [store]);
}

export const useUnit = () => useAppSelector((state) => unitOf(selectLogbook(state)));
