import { Workbox } from 'workbox-window';
import { reportError } from './crash-reports';
import { onForeground } from './foreground';
import type { UpdateHandlers } from './offline-copy';

/** Registers the service worker that the build writes, and looks for a new one on each return. */
export function keepOfflineCopy({ onUpdate, beforeReload }: UpdateHandlers) {
  // Private windows and the development server have none.
  if (__DEV__ || !navigator.serviceWorker) return undefined;
  const workbox = new Workbox('/sw.js');
  const reload = () => void beforeReload().finally(() => location.reload());
  workbox.addEventListener('waiting', () => {
    // In every tab, since the new worker drops the files of the old version.
    workbox.addEventListener('controlling', reload);
    onUpdate({ apply: () => workbox.messageSkipWaiting() });
  });
  workbox.register().catch(reportError);
  // Offline it fails, and the next return tries again.
  return onForeground(() => void workbox.update().catch(() => undefined));
}

/** Asks the browser not to clear unsent sets when it is short of space. */
export const keepStorage = () => void navigator.storage.persist();
