import type { LocalDate } from '@tracker/domain/calendar';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { composeReport, type Written } from '@tracker/domain/reports/compose';
import { draftReport } from '@tracker/domain/reports/draft';
import type { Period } from '@tracker/domain/reports/periods';
import type { ModelSettings } from '../context';
import { retell } from './model-writer';

/** Nothing for a period without a session. With a model, it throws if that cannot be asked. */
export async function writeReport(
  logbook: Logbook,
  period: Period,
  today: LocalDate,
  model?: { settings: ModelSettings; signal: AbortSignal },
): Promise<Written | undefined> {
  const draft = draftReport(logbook, period, today);
  return (
    draft && composeReport(draft, model && (await retell(model.settings, draft, model.signal)))
  );
}
