import type { Unit } from '../schema/athlete';
import { MAX_REPS, MAX_WEIGHT_KG } from '../schema/fields';
import { formatWeight } from '../wording/loads';
import { countOf, formatNumber, listOf } from '../wording/numbers';
import type { DumbbellLift } from './pairs';
import type { Question, SkipReason, Source } from './reading';
import type { Contents, SkippedGroup } from './summary';

const LINES_NAMED = 5;

export const SOURCE_LABELS: Record<Source, string> = {
  Strong: 'From Strong',
  Hevy: 'From Hevy',
  FitNotes: 'From FitNotes',
  export: 'From this app',
};

const SKIP_LABELS: Record<SkipReason, string> = {
  notASet: 'Rest timers and notes',
  noReps: 'Timed, cardio or no reps',
  repeated: 'Repeated workouts',
  tooManyReps: `More than ${MAX_REPS} reps`,
  tooHeavy: `Heavier than ${MAX_WEIGHT_KG} kg`,
  badDate: 'Unreadable date',
  futureDate: 'Date in the future',
  badNumber: 'Unreadable weight or reps',
  noExercise: 'No exercise name',
  damaged: 'Cells do not fit the header',
  badValue: 'Missing or invalid value',
  noSession: 'Session is missing',
};

/** `Unreadable date`, and `Lines 4, 9 and 12`. */
export function wordSkipped({ reason, file, lines }: SkippedGroup) {
  const named = lines.slice(0, LINES_NAMED).map(String);
  const more = lines.length - named.length;
  const list = listOf(more ? [...named, `${formatNumber(more)} more`] : named);
  return {
    title: SKIP_LABELS[reason],
    lines: `${lines.length === 1 ? 'Line' : 'Lines'} ${list}${file ? ` of ${file}` : ''}`,
  };
}

/** Why the question is asked, with the row that raised it. */
export const wordQuestion = (question: Question) =>
  question.about === 'unit'
    ? `The file does not name its unit. Line ${question.line} has ${question.exercise} at ${formatNumber(question.amount, 2)}.`
    : `The date ${question.cell.trim()} on line ${question.line} can be read with the day or the month first.`;

/** `12 sessions and 3 weigh-ins`. */
export const wordContents = ({ sessions, weighIns, foodEntries }: Contents) =>
  listOf([
    countOf(sessions.length, 'session'),
    ...(weighIns.length ? [countOf(weighIns.length, 'weigh-in')] : []),
    ...(foodEntries.length ? [countOf(foodEntries.length, 'food entry', 'food entries')] : []),
  ]);

/** `Last 60 kg, counts as 30 kg each`, or `Last 30 kg each`. */
export const wordDumbbells = ({ lastKg, isPair }: DumbbellLift, unit: Unit) =>
  isPair
    ? `Last ${formatWeight(lastKg, unit, 1)}, counts as ${formatWeight(lastKg / 2, unit, 1)} each`
    : `Last ${formatWeight(lastKg, unit, 1)} each`;
