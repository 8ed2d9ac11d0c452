import type { SetLog } from '@tracker/domain/schema/session';
import { useEffect, useState } from 'react';

/** A second tap sooner than this is the bounce of a finger. */
const BOUNCE_MS = 300;

/** The moment after a set is stored, in which its row stays in view and a bounce is ignored. */
export function usePause() {
  const [pause, setPause] = useState<{ after: SetLog; endsAt: number }>();
  useEffect(() => {
    if (!pause) return;
    const timer = setTimeout(() => setPause(undefined), BOUNCE_MS);
    return () => clearTimeout(timer);
  }, [pause]);
  return {
    after: pause?.after,
    begin: (after: SetLog) => setPause({ after, endsAt: Date.now() + BOUNCE_MS }),
    /** Handlers ask at the tap, because a disabled control would lose the focus. */
    isBounce: () => pause !== undefined && Date.now() < pause.endsAt,
  };
}

export type Pause = ReturnType<typeof usePause>;
