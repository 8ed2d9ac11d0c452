import { parseArgs } from 'node:util';
import { groupBy } from '@tracker/domain/collections';
import type { ReportDraft } from '@tracker/domain/reports/draft';
import { topicOf, type Topic } from '@tracker/domain/analysis/note-topics';
import { modelSettings } from '@tracker/server/command/settings';
import { editJob } from '@tracker/server/reports/edit-job';
import { ask, type Model } from '@tracker/server/reports/model';
import { noteJob } from '@tracker/server/reports/note-job';
import { runCommand } from '../command';
import { shuffled, weeksToEdit } from './cases';
import { LABELLED_NOTES } from './notes';

const USAGE =
  'Usage: [MODEL_URL=… MODEL_NAME=…] npm run eval:reports -- [--reports 20] [--verbose]';

type Labelled = (typeof LABELLED_NOTES)[number];

const share = (right: number, all: number) =>
  `${right} of ${all} (${Math.round((100 * right) / all)}%)`;

function scoreNotes(reader: string, read: (text: string) => Topic | undefined, isVerbose: boolean) {
  const isRight = ({ text, topic }: Labelled) => read(text) === topic;
  const score = (notes: readonly Labelled[]) => share(notes.filter(isRight).length, notes.length);
  console.log(reader);
  for (const [name, notes] of groupBy(LABELLED_NOTES, ({ isFresh }) =>
    isFresh ? 'fresh' : 'first',
  )) {
    const pain = notes.filter(({ topic }) => topic === 'pain');
    const alarms = notes.filter((note) => read(note.text) === 'pain' && !isRight(note));
    console.log(
      `  ${name} notes ${score(notes)}, pain found ${score(pain)}, ${alarms.length} others taken for pain`,
    );
  }
  // The fresh notes' mistakes are not shown, so that nothing is fitted to them.
  const mistaken = LABELLED_NOTES.filter((note) => !note.isFresh && !isRight(note));
  if (isVerbose)
    for (const { text, topic } of mistaken)
      console.log(`  ${topic} read as ${read(text)}: ${text}`);
}

async function scoreLeads(model: Model, drafts: readonly ReportDraft[]) {
  const count = drafts.length;
  const right = { ranked: 0, shuffled: 0 };
  let byChance = 0;
  for (const [seed, draft] of drafts.entries()) {
    for (const [order, given] of [
      ['ranked', draft],
      ['shuffled', shuffled(draft, seed)],
    ] as const) {
      const job = editJob(given);
      const edit = job && (await ask(model, job));
      if (edit?.lead === draft.findings[0]?.kind) right[order]++;
    }
    byChance += 1 / draft.findings.length;
  }
  console.log(`Leads with the most pressing finding: ${share(right.ranked, count)}`);
  console.log(
    `  with the findings shuffled ${share(right.shuffled, count)}, by chance ${Math.round((100 * byChance) / count)}%`,
  );
}

await runCommand(async () => {
  const options = {
    reports: { type: 'string', default: '20' },
    verbose: { type: 'boolean', default: false },
  } as const;
  const { reports, verbose } = parseArgs({ options }).values;
  if (!/^\d+$/.test(reports)) throw new Error(USAGE);
  scoreNotes('Rules alone', topicOf, verbose);

  const settings = modelSettings(process.env);
  if (!settings) return console.log('Set MODEL_URL and MODEL_NAME to score a model too.');
  const model = { settings, signal: new AbortController().signal, warn: console.error };
  // Before any request: a server drops a connection that lies idle while a career is simulated.
  const drafts = weeksToEdit(Number(reports));
  const readings = new Map<string, Topic | undefined>();
  for (const { text } of LABELLED_NOTES) readings.set(text, await ask(model, noteJob(text)));
  scoreNotes('Model alone', (text) => readings.get(text), verbose);
  scoreNotes('Rules and model', (text) => topicOf(text, readings.get(text)), verbose);
  if (drafts.length > 0) await scoreLeads(model, drafts);
});
