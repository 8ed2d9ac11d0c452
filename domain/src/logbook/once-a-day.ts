import type { LocalDate } from '../calendar';
import { memoize } from '../collections';
import type { Logbook } from './logbook';

/** Works `compute` out once for each logbook and date. */
export function onceADay<Answer>(compute: (logbook: Logbook, date: LocalDate) => Answer) {
  const answersOf = memoize((_: Logbook) => new Map<LocalDate, { answer: Answer }>());
  return (logbook: Logbook, date: LocalDate) => {
    const answers = answersOf(logbook);
    const known = answers.get(date) ?? { answer: compute(logbook, date) };
    answers.set(date, known);
    return known.answer;
  };
}
