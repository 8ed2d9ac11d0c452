import { recordingNotifier } from './recording-notifier';

/** A closed page cannot wake itself, so a reminder set here appears on the athlete's phones. */
export const notifier = recordingNotifier('unsupported');
