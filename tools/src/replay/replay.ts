import type { LocalDate } from '@tracker/domain/calendar';
import type { FileReading } from '@tracker/domain/transfer/reading';
import { asTyped, unitOfLog } from '../tidy/unit';
import { askToday } from './ask-today';
import { daysOf, type LogDay, type Sheet } from './days';
import { overlapOf } from './figures';

export interface Replayed {
  date: LocalDate;
  done: Sheet;
  asked: Sheet;
  baseline: Sheet;
}

const CASES = { first: 20, every: 7 };
const BASELINE = { days: 12, overlap: 0.4 };

/** What came next the last time after a day like the previous one, or else the day before that one. */
function baselineAfter(days: readonly LogDay[]): Sheet {
  const newestFirst = days
    .slice(-1 - BASELINE.days)
    .map(({ done }) => done)
    .reverse();
  const [previous = new Map(), ...earlier] = newestFirst;
  const like = earlier.findIndex((day) => overlapOf(day, previous) >= BASELINE.overlap);
  return newestFirst[like < 0 ? 1 : like] ?? previous;
}

/** Every seventh training day from the 21st, with what the app and the baseline would have asked on it. */
export function replay(file: FileReading): Replayed[] {
  const unit = unitOfLog(file.sessions.flatMap(({ sets }) => sets));
  const sessions = file.sessions.map(({ session, sets }) => ({
    session,
    sets: sets.map((set) => asTyped(set, unit)),
  }));
  const days = daysOf(file);
  return days.flatMap(({ date, done }, place) => {
    if (place < CASES.first || (place - CASES.first) % CASES.every) return [];
    const asked = askToday({ ...file, sessions }, unit, date);
    return { date, done, asked, baseline: baselineAfter(days.slice(0, place)) };
  });
}
