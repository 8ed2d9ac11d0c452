import { addDays } from '../src/calendar';
import type { Logbook } from '../src/logbook/logbook';
import { composeReport } from '../src/reports/compose';
import { draftReport } from '../src/reports/draft';
import { periodAround } from '../src/reports/periods';
import { readyReport } from '../src/reports/stored';
import type { PeriodKind } from '../src/schema/report';

/** The built-in report on the period around `date`, written the day after it unless told otherwise. */
export function reportOn(logbook: Logbook, kind: PeriodKind, date: string, today?: string) {
  const period = periodAround(kind, date);
  const written = composeReport(draftReport(logbook, period, today ?? addDays(period.last, 1)));
  const { verdict, sections, questions } = written.content;
  const section = (name: string) => sections.find(({ heading }) => heading === name);
  return {
    record: readyReport(period, written, 0),
    text: written.text,
    verdict,
    questions,
    actions: sections.flatMap(({ actions = [] }) => actions),
    section,
    /** A section's rows, each as its name and its lines. */
    rows(name: string) {
      const { lifts = [], rows = [] } = section(name) ?? {};
      return [...lifts, ...rows].map((row) => [row.name, ...row.lines]);
    },
  };
}
