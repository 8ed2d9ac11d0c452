import { storage } from './storage';

const KEY = 'awaitedCode';

/**
 * The address that a code was sent to, which outlasts the app being closed while the athlete
 * fetches it from their mail. It is a convenience, so a failing disk only loses the step.
 */
export const awaitedCode = {
  read: () =>
    storage.multiGet([KEY]).then(
      ([pair]) => pair?.[1] ?? undefined,
      () => undefined,
    ),
  keep: (email: string) => storage.multiSet([[KEY, email]]).catch(() => {}),
  forget: () => storage.multiRemove([KEY]).catch(() => {}),
};
