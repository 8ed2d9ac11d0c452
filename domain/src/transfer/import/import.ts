import type { Moment } from '../../calendar';
import { hashOf } from '../../hash';
import { applyChanges } from '../../logbook/apply';
import type { Logbook } from '../../logbook/logbook';
import { topRepsOf } from '../../prescription/scheme';
import { refreshStartReps } from '../../program/generate/start-reps';
import { refreshStartWeights } from '../../program/generate/start-weight';
import {
  MAX_REMEMBERED_CHOICES,
  MAX_REMEMBERED_PAIRS,
  MAX_START_WEIGHTS,
  type ImportBatch,
} from '../../schema/import-batch';
import type { PlannedExercise } from '../../schema/plan';
import type { Change } from '../../schema/records';
import { cleanName } from '../cells/cells';
import type { FileReading } from '../reading';
import { isEmpty } from '../summary';
import { matchesOf, type Choices } from './matches';
import { newsIn, rivalWeighIns } from './news';
import { perDumbbell, type Pairs } from './pairs';
import { replacedIn } from './undo';

export interface Import {
  fileName: string;
  reading: FileReading;
  choices: Choices;
  pairs: Pairs;
  /** Where a day's weigh-in differs from the file's, the one that is here stays. */
  keepsWeighIns?: boolean;
}

function startWeightsIn(
  logbook: Logbook,
  plan: readonly PlannedExercise[],
): ImportBatch['startWeights'] {
  return plan.flatMap((after) => {
    const { id: plannedId, exerciseId } = after;
    const before = logbook.tables.plannedExercise.get(plannedId);
    if (!before) return [];
    const weights = { plannedId, exerciseId, beforeKg: before.baseKg, afterKg: after.baseKg };
    const [from, to] = [topRepsOf(before), topRepsOf(after)];
    return from === to ? weights : { ...weights, reps: [from, to] };
  });
}

/**
 * Stores what is new in a file, and bases the plan's estimates on it. The batch comes first, so
 * that an import which is cut short can still be undone.
 */
export function importChanges(
  logbook: Logbook,
  { fileName, reading, choices, pairs, keepsWeighIns }: Import,
  { at, date }: Moment,
): Change[] {
  const news = newsIn(logbook, perDumbbell(reading, pairs), matchesOf(logbook, reading, choices));
  const { exercises, sessions, completions, foodEntries } = news;
  const rivals = keepsWeighIns ? [] : rivalWeighIns(logbook, reading);
  const weighIns = [
    ...news.weighIns,
    ...rivals.map(({ found, held }) => ({ ...found, replaced: replacedIn(held) })),
  ];
  if (isEmpty({ ...news, weighIns }) && !completions.length) return [];
  const made = [
    ...[...sessions, ...completions].map(({ session }) => session),
    ...weighIns,
    ...foodEntries,
  ];
  const importId = `import-${hashOf(made.map(({ id }) => id).join() + (completions.length || ''))}`;

  const records: Change[] = [
    ...[...exercises, ...weighIns, ...foodEntries].map((record) => ({ ...record, importId })),
    ...sessions.flatMap(({ session, sets }) => [
      // A session that was trained here and deleted counted, and bringing it back changes nothing.
      { ...session, importId, countsTowardLimit: logbook.spentSessionIds.has(session.id) },
      ...sets,
    ]),
    // These stay with the import that made them, and go when that is undone.
    ...completions.flatMap(({ session, sets }) => [session, ...sets]),
  ];
  const after = applyChanges(logbook, records);
  const plan = [...refreshStartWeights(after), ...refreshStartReps(after)];
  const batch: ImportBatch = {
    type: 'import',
    id: importId,
    fileName: cleanName(fileName) || 'File',
    date,
    importedAt: at,
    choices: [...choices].slice(0, MAX_REMEMBERED_CHOICES),
    pairs: [...pairs].slice(0, MAX_REMEMBERED_PAIRS),
    startWeights: startWeightsIn(logbook, plan).slice(0, MAX_START_WEIGHTS),
  };
  return [batch, ...records, ...plan];
}
