import { selectLogbook } from '@tracker/client/selectors';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import { useNavigation } from 'expo-router';
import { useCallback, useEffect, useState } from 'react';
import { useAppSelector, useAppStore } from './store';

/** On the web a tab is shown when it is pressed, a frame before it has the focus. Only tabs get that event. */
const RETURNS = ['focus', 'tabPress'] as 'focus'[];

/**
 * A part of the logbook. A hidden screen keeps what it last showed and catches up when it comes
 * back, so that logging a set does not redraw the tabs beneath the session. A change of focus alone
 * redraws nothing.
 */
export function useLogbookSelector<Part>(
  select: (logbook: Logbook) => Part,
  isEqual: (a: Part, b: Part) => boolean = Object.is,
) {
  const navigation = useNavigation();
  const readLogbook = useReadLogbook();
  // The logbook at the return, which is let through even before the focus arrives.
  const [returnedTo, setReturnedTo] = useState<Logbook>();
  const isHeld = () => !navigation.isFocused() && readLogbook() !== returnedTo;
  const part = useAppSelector(
    (state) => select(selectLogbook(state)),
    (a, b) => isHeld() || isEqual(a, b),
  );
  useEffect(() => {
    const catchUp = () => {
      const logbook = readLogbook();
      if (!isEqual(part, select(logbook))) setReturnedTo(logbook);
    };
    const stops = RETURNS.map((type) => navigation.addListener(type, catchUp));
    return () => stops.forEach((stop) => stop());
  });
  return part;
}

const whole = (logbook: Logbook) => logbook;

export const useLogbook = () => useLogbookSelector(whole);

/** For handlers, which need the logbook at the tap and no redraw before it. */
export function useReadLogbook() {
  const store = useAppStore();
  return useCallback(() => selectLogbook(store.getState()), [store]);
}

export const useUnit = () => useAppSelector((state) => unitOf(selectLogbook(state)));
