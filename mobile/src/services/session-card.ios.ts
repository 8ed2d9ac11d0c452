import { requireOptionalNativeModule } from 'expo';
import { createURL } from 'expo-linking';
import type { SessionCard } from './session-card.types';

/** Loaded on demand, because the library throws as it loads where its module is missing. */
const openActivities = async () =>
  requireOptionalNativeModule('ExpoWidgets')
    ? (await import('./live-activity')).activities
    : undefined;

/** The athlete has turned Live Activities off, which is no fault. */
const TURNED_OFF = 'ERR_LIVE_ACTIVITIES_NOT_SUPPORTED';

export const sessionCard: SessionCard = {
  async show(content) {
    const activities = await openActivities();
    // Going stale is what redraws it, as "Go".
    const staleAt = content.rest && new Date(content.rest.endsAt);
    const [running] = activities?.getInstances() ?? [];
    if (running) return running.update(content, staleAt);
    try {
      activities?.start(content, createURL('next-set'), staleAt);
    } catch (error) {
      if ((error as { code?: string }).code !== TURNED_OFF) throw error;
    }
  },
  async hide() {
    const running = (await openActivities())?.getInstances() ?? [];
    await Promise.all(running.map((activity) => activity.end('immediate')));
  },
  // A tap opens the activity's address.
  onPress: () => undefined,
};
