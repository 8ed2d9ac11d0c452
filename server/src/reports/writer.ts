import type { LocalDate } from '@tracker/domain/calendar';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { composeReport, type Written } from '@tracker/domain/reports/compose';
import { draftReport } from '@tracker/domain/reports/draft';
import { notesIn } from '@tracker/domain/reports/notes';
import { isOpenToModel, type Topic } from '@tracker/domain/analysis/note-topics';
import type { Period } from '@tracker/domain/reports/periods';
import { editJob } from './edit-job';
import { ask, type Model } from './model';
import { noteJob } from './note-job';

/** Each takes a request, and one athlete must not keep the model from the others. Rules read the rest. */
const MOST_NOTES_ASKED = 30;

async function readNotes(model: Model, logbook: Logbook, period: Period) {
  const open = notesIn(logbook, period).filter(
    ({ topic, text }) => topic !== 'pain' && isOpenToModel(text),
  );
  const readings = new Map<string, Topic>();
  for (const text of [...new Set(open.map((note) => note.text))].slice(0, MOST_NOTES_ASKED)) {
    const topic = await ask(model, noteJob(text));
    if (topic) readings.set(text, topic);
  }
  return readings;
}

/** Nothing for a period without a session. With a model, it throws if that cannot be asked. */
export async function writeReport(
  logbook: Logbook,
  period: Period,
  today: LocalDate,
  model?: Model,
): Promise<Written | undefined> {
  const readings = model && (await readNotes(model, logbook, period));
  const draft = draftReport(logbook, period, today, readings);
  if (!draft || !model) return draft && composeReport(draft);
  const job = editJob(draft);
  return composeReport(draft, {
    name: model.settings.name,
    hasReadNotes: !!readings?.size,
    edit: job && (await ask(model, job)),
  });
}
