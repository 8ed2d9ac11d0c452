import { getCalendars } from 'expo-localization';

/** An IANA name. */
export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';
