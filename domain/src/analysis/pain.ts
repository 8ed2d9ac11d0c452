import type { DaySets } from './lift-day';
import { topicOf } from './note-topics';

/** The athlete marked it as having hurt, or wrote of pain on it or on its whole session. */
export const hadPain = ({ performance: { entry, session } }: Pick<DaySets, 'performance'>) =>
  entry.hurt === true ||
  [entry.note, session.note].some((note) => note && topicOf(note) === 'pain');
