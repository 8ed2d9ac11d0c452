import { useEffect, useState } from 'react';
import { onForeground } from '@/services/foreground';
import { notifier } from '@/services/notifier';
import type { Permission } from '@/services/notifier.types';

/** The notification permission, read again on return from the system's settings. */
export function usePermission() {
  const [permission, setPermission] = useState<Permission>();
  useEffect(() => {
    const read = () => void notifier.permission().then(setPermission);
    read();
    return onForeground(read);
  }, []);
  return {
    permission,
    isBlocked: permission === 'askable' || permission === 'denied',
    request: async () => setPermission(await notifier.requestPermission()),
  };
}
