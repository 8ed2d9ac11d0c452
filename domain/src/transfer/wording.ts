import { groupBy, lastOf } from '../collections';
import type { Unit } from '../schema/athlete';
import { MAX_REPS, MAX_SET_METERS, MAX_SET_SEC, MAX_WEIGHT_KG } from '../schema/fields';
import { isTombstone, type Change, type RecordType } from '../schema/records';
import type { SetLog } from '../schema/session';
import { formatFullDate } from '../wording/dates';
import { formatWeight } from '../wording/loads';
import { countOf, formatNumber } from '../wording/numbers';
import { listOf } from '../wording/text';
import type { RivalWeighIn } from './import/news';
import type { DumbbellLift } from './import/pairs';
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
  notASet: 'Rest timers',
  noReps: 'No reps, time or distance',
  repeated: 'Repeated workouts',
  tooManyReps: `More than ${MAX_REPS} reps`,
  tooHeavy: `Heavier than ${MAX_WEIGHT_KG} kg`,
  tooLong: `Longer than ${MAX_SET_SEC / 3600} hours or ${MAX_SET_METERS / 1000} km`,
  longNote: 'The end of a long note',
  badDate: 'Unreadable date',
  futureDate: 'Date in the future',
  badNumber: 'Unreadable number',
  noExercise: 'No exercise name',
  damaged: 'Cells do not fit the header',
  badValue: 'Missing or invalid value',
  noSession: 'Session is missing',
};

/** `Lines 4, 9 and 12`. */
export function wordLines(lines: readonly number[]) {
  const named = lines.slice(0, LINES_NAMED).map(String);
  const more = lines.length - named.length;
  const list = listOf(more ? [...named, `${formatNumber(more)} more`] : named);
  return `${lines.length === 1 ? 'Line' : 'Lines'} ${list}`;
}

export const wordSkipped = ({ reason, file, lines }: SkippedGroup) => ({
  title: SKIP_LABELS[reason],
  lines: wordLines(lines) + (file ? ` of ${file}` : ''),
});

/** `6 Jan 2027: 81.4 kg in place of 80 kg`, for the latest of them. */
export function wordRivals(rivals: readonly RivalWeighIn[], unit: Unit) {
  const latest = lastOf(rivals);
  if (!latest) return undefined;
  const [found, held] = [latest.found, latest.held].map(({ weightKg }) =>
    formatWeight(weightKg, unit, 2),
  );
  const more = rivals.length > 1 ? `, and ${countOf(rivals.length - 1, 'more day')}` : '';
  return `${formatFullDate(latest.found.id)}: ${found} in place of ${held}${more}`;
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

/** `12 reps: 45 s, 20 m`. */
export const wordExtent = (reps: number, { seconds, meters }: Pick<SetLog, 'seconds' | 'meters'>) =>
  `${countOf(reps, 'rep')}: ${[seconds && `${seconds} s`, meters && `${meters} m`].filter(Boolean).join(', ')}`;

/** `Last 60 kg, counts as 30 kg each`, or `Last 30 kg each`. */
export const wordDumbbells = ({ lastKg, isPair }: DumbbellLift, unit: Unit) =>
  isPair
    ? `Last ${formatWeight(lastKg, unit, 1)}, counts as ${formatWeight(lastKg / 2, unit, 1)} each`
    : `Last ${formatWeight(lastKg, unit, 1)} each`;

const RESTORED_TITLES: Partial<Record<RecordType, string>> = {
  session: 'Sessions',
  set: 'Sets',
  weighIn: 'Weigh-ins',
  foodEntry: 'Food entries',
  food: 'Saved foods',
  exercise: 'Custom exercises',
  decision: 'Answers to the coach',
};
const OTHER_RECORDS = 'Other records';

/** How many of each kind of record there are. */
export function countsIn(changes: readonly Change[]) {
  const records = changes.filter((change) => !isTombstone(change));
  const kinds = groupBy(records, ({ type }) => RESTORED_TITLES[type] ?? OTHER_RECORDS);
  return [...Object.values(RESTORED_TITLES), OTHER_RECORDS].flatMap((title) => {
    const count = kinds.get(title)?.length;
    return count ? { title, count } : [];
  });
}
