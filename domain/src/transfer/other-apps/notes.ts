import { MAX_NOTE_LENGTH } from '../../schema/fields';

/** With every note at its longest, a session would not fit one record. */
const MAX_SESSION_NOTES_LENGTH = 6_000;

/** The apps write a line break as `\n`. */
export const noteOf = (cell: string) => cell.replace(/\\n/g, '\n').trim();

/** A note, or one of the several that an exercise has in a session. */
export interface NotePart {
  /** The exercise's name in lower case, or nothing for the workout itself. */
  about: string;
  text: string;
  line: number;
}

/** Joins the notes of one session, and tells the line of each that has to be cut. */
export function noteWriter(onCut: (line: number) => void) {
  let room = MAX_SESSION_NOTES_LENGTH;
  return (parts: readonly NotePart[] = []): { note?: string } => {
    const [first] = parts;
    if (!first) return {};
    const whole = [...new Set(parts.map(({ text }) => text))].join('\n');
    const limit = Math.max(1, Math.min(room, MAX_NOTE_LENGTH));
    room -= Math.min(whole.length, limit);
    if (whole.length <= limit) return { note: whole };
    onCut(first.line);
    return { note: `${whole.slice(0, limit - 1).replace(/[\ud800-\udbff]$/, '')}…` };
  };
}
