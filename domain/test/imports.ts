import { readFileSync } from 'node:fs';
import { readImport } from '../src/transfer/read';

export const TODAY = '2027-01-04';

/** One of the made-up exports in `logs/`. */
export const sampleLog = (app: 'strong' | 'hevy' | 'hevy-whole' | 'fitnotes') =>
  readFileSync(new URL(`./logs/${app}.csv`, import.meta.url), 'utf8');

/** What the texts hold, in kilograms unless they or the answers say otherwise. */
export function readingOf(texts: string | string[], answers = {}) {
  const outcome = readImport([texts].flat(), { today: TODAY, unit: 'kg', ...answers });
  if ('question' in outcome) throw new Error(`Asked about ${outcome.question.about}`);
  return outcome.reading;
}
