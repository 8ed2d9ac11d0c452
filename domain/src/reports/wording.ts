import { isMiss } from '../analysis/judged-day';
import type { DaySets } from '../analysis/lift-day';
import type { LocalDate } from '../calendar';
import type { WordingContext } from '../coach/wording/phrases';
import type { Exercise } from '../schema/exercise';
import type { ReportRow } from '../schema/report';
import type { SetLog } from '../schema/session';
import { formatShortDate } from '../wording/dates';
import { formatSets } from '../wording/loads';
import { countOf } from '../wording/numbers';
import { compact } from '../collections';
import { inSentence, listOf, sentenceCase } from '../wording/text';

const MOST_SETS_LISTED = 6;

/** `6 Jan`, with the year once it is no longer obvious. */
export const wordDate = (date: LocalDate, { period }: { period: { last: LocalDate } }) =>
  formatShortDate(date, period.last);

/** `100 kg × 5, 5; 90 kg × 8`. Of a long list, the start and the number left out. */
export function wordSets(sets: readonly SetLog[], { unit, loading }: WordingContext) {
  const listed = formatSets(sets.slice(0, MOST_SETS_LISTED), unit, loading);
  const more = sets.length - MOST_SETS_LISTED;
  return more > 0 ? `${listed} and ${countOf(more, 'more set')}` : listed;
}

/** `100 kg × 5 on 6 Jan`. */
export const wordSetOn = (set: SetLog, date: LocalDate, context: WordingContext) =>
  `${wordSets([set], context)} on ${formatShortDate(date, context.today)}`;

/** `100 kg × 5, 4, 3 on 6 Jan, short of the plan`. */
export function wordDay(day: DaySets, context: WordingContext) {
  const sets = wordSets(day.work.length > 0 ? day.work : day.slips, context);
  return `${sets} on ${formatShortDate(day.date, context.today)}${isMiss(day) ? ', short of the plan' : ''}`;
}

/** `Bench press and squat`, to open a sentence. An athlete's own name for a lift stays as typed. */
export function wordLifts(exercises: readonly Exercise[]) {
  const names = exercises.map(({ name, isCustom }, place) =>
    isCustom || place === 0 ? name : inSentence(name),
  );
  return listOf(names);
}

export const nameOf = ({ name, isCustom }: Exercise) => (isCustom ? name : inSentence(name));

export const liftRow = (
  { id, name }: Exercise,
  ...lines: (string | false | undefined)[]
): ReportRow => ({
  name,
  lines: compact(lines).map(sentenceCase),
  exerciseId: id,
});
