import type { SessionCard } from './session-card.types';

/** A browser has no place on the lock screen. */
export const sessionCard: SessionCard = {
  show: async () => undefined,
  hide: async () => undefined,
  onPress: () => undefined,
};
