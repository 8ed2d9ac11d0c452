import type { LocalDate } from '../calendar';
import type { Logbook } from '../logbook/logbook';
import { monthlyDraft } from './monthly/draft';
import { hasContent, type Draft } from './prose/outline';
import type { Period } from './periods';
import { studyOf } from './study/study';
import { weeklyDraft } from './weekly/draft';

const DRAFTERS = { week: weeklyDraft, month: monthlyDraft };

/**
 * The facts of a period, ranked, and the coach's advice as of `today`. Nothing for a period without
 * a session. Earlier reports are read from the logbook.
 */
export function draftReport(logbook: Logbook, period: Period, today: LocalDate): Draft | undefined {
  const study = studyOf(logbook, period);
  const draft = study && DRAFTERS[period.kind](study, { logbook, today });
  return draft && { ...draft, sections: draft.sections.filter(hasContent) };
}
