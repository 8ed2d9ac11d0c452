import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { median } from '@tracker/domain/arithmetic';
import { groupBy } from '@tracker/domain/collections';
import { z } from 'zod';
import { runCommand } from '../command';
import { typedPath } from '../paths';
import { casesOf } from './cases';
import { trialOf, type Trial } from './trial';

const USAGE = `Usage: MODEL_URL=http://127.0.0.1:8080 MODEL_NAME=name npm run eval:reports -- [--logs DIR] [--reports 30] [--seed 1] [--out FILE]`;

const text = { type: 'string' } as const;
const whole = z.coerce.number().int().positive();
const settings = z.object({
  MODEL_URL: z.url({ protocol: /^https?$/ }),
  MODEL_NAME: z.string().min(1),
  logs: z.string().transform(typedPath).optional(),
  out: z.string().transform(typedPath).optional(),
  reports: whole.default(30),
  seed: whole.default(1),
});

function summaryOf(trials: readonly Trial[]) {
  const fates = trials.flatMap(({ passages }) => passages.map(({ fate }) => fate)).sort();
  const line = (label: string, { length }: readonly unknown[]) =>
    `${label.padEnd(24)}${String(length).padStart(5)}${((100 * length) / fates.length).toFixed(1).padStart(7)}%`;
  const seconds = trials.map((trial) => trial.seconds);
  return [
    `${trials.length} reports, ${fates.length} passages`,
    line(
      'kept',
      fates.filter((fate) => fate.startsWith('kept')),
    ),
    ...[...groupBy(fates, (fate) => fate)].map(([fate, alike]) => line(`  ${fate}`, alike)),
    `Seconds a report: median ${median(seconds)?.toFixed(1)}, longest ${Math.max(...seconds).toFixed(1)}`,
    `Unsupported figures in the finished reports: ${trials.flatMap(({ unsupported }) => unsupported).length}`,
  ].join('\n');
}

await runCommand(async () => {
  const { values } = parseArgs({ options: { logs: text, out: text, reports: text, seed: text } });
  const parsed = settings.safeParse({ ...process.env, ...values });
  if (!parsed.success) throw new Error(USAGE);
  const { MODEL_URL: url, MODEL_NAME: name, logs, out, reports, seed } = parsed.data;

  const trials: Trial[] = [];
  for (const each of casesOf(seed, logs)) {
    const trial = await trialOf({ url, name }, each.draft);
    console.error(`${each.name}: ${trial.seconds.toFixed(1)} s ${trial.unsupported.join(', ')}`);
    if (trials.push(trial) === reports) break;
  }
  console.log(summaryOf(trials));
  if (out) writeFileSync(out, JSON.stringify(trials, null, 2));
  if (trials.some(({ unsupported }) => unsupported.length > 0)) process.exitCode = 1;
});
