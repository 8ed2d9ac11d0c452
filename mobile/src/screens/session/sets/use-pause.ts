import type { SetLog } from '@tracker/domain/schema/session';
import { useEffect, useState } from 'react';

/** Long enough to see a check. */
const PAUSE_MS = 300;

/** The moment after a set is stored, in which its row stays in view. */
export function usePause() {
  const [after, setAfter] = useState<SetLog>();
  useEffect(() => {
    if (!after) return;
    const timer = setTimeout(() => setAfter(undefined), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [after]);
  return { after, begin: (set: SetLog) => setAfter(set) };
}

export type Pause = ReturnType<typeof usePause>;
