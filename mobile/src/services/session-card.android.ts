import { HOUR_MS } from '@tracker/domain/calendar';
import {
  AndroidImportance,
  AndroidVisibility,
  EventType,
  type Event,
} from 'react-native-notify-kit';
import { openNotifyKit } from './notify-kit';
import type { SessionCard } from './session-card.types';

const ID = 'session';

/** A forgotten session's card goes by itself, when iOS ends its own. */
const LIFETIME_MS = 8 * HOUR_MS;

/** Silent, but not of low importance, which some phones keep off the lock screen. */
const CHANNEL = {
  id: ID,
  name: 'Session in progress',
  importance: AndroidImportance.DEFAULT,
  vibration: false,
  badge: false,
};

export const sessionCard: SessionCard = {
  async show({ title, detail, rest }) {
    const kit = openNotifyKit();
    await kit?.createChannel(CHANNEL);
    await kit?.displayNotification({
      id: ID,
      // The library reads its texts as HTML.
      title: title.replace(/[&<]/g, (mark) => `&#${mark.charCodeAt(0)};`),
      body: detail,
      android: {
        channelId: ID,
        smallIcon: 'notification_icon',
        visibility: AndroidVisibility.PUBLIC,
        ongoing: true,
        autoCancel: false,
        onlyAlertOnce: true,
        timeoutAfter: LIFETIME_MS,
        pressAction: { id: 'default', launchActivity: 'default' },
        ...(rest && {
          timestamp: rest.endsAt,
          showTimestamp: true,
          showChronometer: true,
          chronometerDirection: 'down',
        }),
      },
    });
  },
  hide: async () => openNotifyKit()?.cancelNotification(ID),
  onPress(listener) {
    const onEvent = async ({ type }: Event) => {
      if (type === EventType.PRESS) listener();
    };
    const kit = openNotifyKit();
    kit?.onBackgroundEvent(onEvent);
    return kit?.onForegroundEvent(onEvent);
  },
};
