import { FIRST_NOTES } from './first-notes';
import { FRESH_NOTES } from './fresh-notes';

const labelled = (notes: Record<string, readonly string[]>, isFresh: boolean) =>
  Object.entries(notes).flatMap(([topic, texts]) =>
    texts.map((text) => ({ text, topic, isFresh })),
  );

export const LABELLED_NOTES = [...labelled(FRESH_NOTES, true), ...labelled(FIRST_NOTES, false)];
