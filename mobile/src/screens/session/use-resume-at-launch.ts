import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';

/** The sessions shown since launch. The athlete who left one did so on purpose. */
const shown = new Set<string>();

export function useMarkResumed(sessionId: string) {
  useEffect(() => void shown.add(sessionId), [sessionId]);
}

/** An app that was killed during a session reopens in it. */
export function useResumeAtLaunch(open: LoggedSession | undefined) {
  const [sessionId] = useState(open?.session.id);
  useEffect(() => {
    if (sessionId !== undefined && !shown.has(sessionId)) router.navigate('/session');
  }, [sessionId]);
}
