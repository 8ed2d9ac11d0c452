import type { SetLog } from '@tracker/domain/schema/session';
import { startTransition, useEffect, useState } from 'react';

/** A second tap sooner than this is the bounce of a finger. */
const BOUNCE_MS = 300;

/** The moment after a set is stored, in which its row stays in view and a bounce is ignored. */
export function usePause() {
  const [after, begin] = useState<SetLog>();
  useEffect(() => {
    if (!after) return;
    const timer = setTimeout(() => startTransition(() => begin(undefined)), BOUNCE_MS);
    return () => clearTimeout(timer);
  }, [after]);
  return { after, begin };
}

export type Pause = ReturnType<typeof usePause>;
