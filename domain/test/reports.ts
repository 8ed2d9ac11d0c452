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
  const { verdict, sections } = written.content;
  return {
    record: readyReport(period, written, 0),
    text: written.text,
    verdict,
    headings: sections.map(({ heading }) => heading),
    actions: sections.flatMap(({ actions = [] }) => actions),
    section: (name: string) => sections.find(({ heading }) => heading === name),
  };
}
