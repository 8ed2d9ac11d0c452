import { selectLogbook } from '@tracker/client/selectors';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
// The router's own hook also redraws its screen, hidden or not, when the path to it changes.
import { useNavigation } from 'expo-router/react-navigation';
import { useEffect, useState } from 'react';
import { useAppSelector, useAppStore } from './store';

/**
 * A part of the logbook. A hidden screen keeps what it last showed and catches up when it comes
 * back, so that logging a set does not redraw the tabs beneath the session. A change of focus alone
 * redraws nothing.
 */
export function useLogbookSelector<Part>(
  select: (logbook: Logbook) => Part,
  isEqual: (a: Part, b: Part) => boolean = Object.is,
) {
  // A redraw has to select afresh, which a memoised selector would not.
  'use no memo';
  const navigation = useNavigation();
  const readLogbook = useReadLogbook();
  const [, redraw] = useState<Logbook>();
  const part = useAppSelector(
    (state) => select(selectLogbook(state)),
    (a, b) => !navigation.isFocused() || isEqual(a, b),
  );
  useEffect(() =>
    navigation.addListener('focus', () => {
      if (!isEqual(part, select(readLogbook()))) redraw(readLogbook());
    }),
  );
  return part;
}

const whole = (logbook: Logbook) => logbook;

export const useLogbook = () => useLogbookSelector(whole);

/** For handlers, which need the logbook at the tap and no redraw before it. */
export function useReadLogbook() {
  const store = useAppStore();
  return () => selectLogbook(store.getState());
}

export const useUnit = () => useAppSelector((state) => unitOf(selectLogbook(state)));
