import { useKeepAwake as useLibraryKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { onForeground } from './foreground';

/** A browser drops the lock whenever the page is hidden, and the library asks only once for each name. */
export function useKeepAwake() {
  const [returns, setReturns] = useState(0);
  useEffect(() => onForeground(() => setReturns((count) => count + 1)), []);
  useLibraryKeepAwake(`return ${returns}`, { suppressDeactivateWarnings: true });
}
