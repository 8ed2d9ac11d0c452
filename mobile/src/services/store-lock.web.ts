import type { StoreClaim } from './store-lock';

const NAME = 'store';

/** One tab owns the store, or two would overwrite each other's unsent sets. */
export function claimStore({ onGranted, onTaken, release }: StoreClaim) {
  const channel = new BroadcastChannel(NAME);
  // The lock is held until the page unloads.
  const hold = () =>
    new Promise<never>(() => {
      channel.onmessage = () => release().finally(() => location.reload());
      onGranted();
    });
  void navigator.locks.request(NAME, { ifAvailable: true }, (lock) => {
    if (lock) return hold();
    onTaken(() => channel.postMessage('release'));
    return navigator.locks.request(NAME, hold);
  });
}
