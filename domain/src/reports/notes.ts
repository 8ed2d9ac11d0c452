import { topicOf, type Topic } from '../analysis/note-topics';
import { compact } from '../collections';
import type { Logbook, LoggedSession, Performance } from '../logbook/logbook';
import { sessionsIn } from '../logbook/sessions';
import type { DateRange } from '../calendar';

/** What the athlete wrote on a session or on one exercise of it, or marked as having hurt. */
export interface Note {
  logged: LoggedSession;
  performance?: Performance;
  /** On one line. Empty for a mark alone. */
  text: string;
  topic: Topic;
  /** The topic is a model's word alone. */
  isGuess: boolean;
}

/** A model's topic for each text that it read. */
export type Readings = ReadonlyMap<string, Topic>;

function filed(text: string, isMarked: boolean, readings: Readings | undefined) {
  if (isMarked) return { topic: 'pain', isGuess: false } as const;
  const topic = topicOf(text, readings?.get(text));
  return { topic, isGuess: topic !== topicOf(text) };
}

/** Newest first. */
export const notesIn = ({ history }: Logbook, range: DateRange, readings?: Readings): Note[] =>
  sessionsIn(history, range)
    .reverse()
    .flatMap((logged) =>
      compact(
        [undefined, ...logged.performances].map((performance) => {
          const { note = '' } = performance?.entry ?? logged.session;
          const [text, isMarked] = [note.replace(/\s+/g, ' ').trim(), !!performance?.entry.hurt];
          return (
            (text !== '' || isMarked) && {
              logged,
              performance,
              text,
              ...filed(text, isMarked, readings),
            }
          );
        }),
      ),
    );
