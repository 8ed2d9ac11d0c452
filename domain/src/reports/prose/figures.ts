import type { LocalDate } from '../../calendar';
import { MUSCLE_LABELS } from '../../catalog/labels';
import { inSentence, load, type WordingContext } from '../../coach/wording/phrases';
import type { Lifted } from '../../loads/lift-load';
import type { Exercise, Muscle } from '../../schema/exercise';
import { formatShortDate } from '../../wording/dates';
import { formatSets } from '../../wording/loads';
import { countOf } from '../../wording/numbers';
import type { Period } from '../periods';
import { figure, say, type Slot } from './fact';

export const liftName = (exercise: Exercise): Slot => ({
  kind: 'lift',
  text: exercise.isCustom ? exercise.name : inSentence(exercise.name),
  isVerbatim: exercise.isCustom,
});

export const muscleName = (muscle: Muscle): Slot => ({
  kind: 'muscle',
  text: MUSCLE_LABELS[muscle].toLowerCase(),
});

/** ` at 100 kg`, or nothing where there is no load. */
export const atLoad = (kg: number, context: WordingContext) =>
  kg > 0 && say` at ${figure('load', load(kg, context))}`;

const MOST_SETS_LISTED = 6;

/** `100 kg × 5, 5; 90 kg × 8`. Of a long list, the start and the number left out. */
export function setsText(sets: readonly Lifted[], { unit, loading }: WordingContext) {
  const listed = formatSets(sets.slice(0, MOST_SETS_LISTED), unit, loading);
  const more = sets.length - MOST_SETS_LISTED;
  return more > 0 ? `${listed} and ${countOf(more, 'more set')}` : listed;
}

/** ` with 100 kg × 5, 5 (then 90 kg × 8)`, as a semicolon would end the clause. */
export const withSets = (sets: readonly Lifted[], context: WordingContext) =>
  say`with ${figure('set', setsText(sets, context).replace(/; (.*)/, ' (then $1)'))}`;

export const dateText = (date: LocalDate, { last }: Period) => formatShortDate(date, last);

export const dateOf = (date: LocalDate, period: Period) => figure('date', dateText(date, period));

export const countIn = (count: number, singular: string) =>
  figure('count', countOf(count, singular));

/** `2 of 4 sessions`, or `all 4 sessions`. */
export function shareText(part: number, whole: number, singular: string) {
  const all = countOf(whole, singular);
  if (part !== whole) return `${part === 0 ? 'none' : part} of ${all}`;
  if (whole === 1) return `the only ${singular}`;
  return whole === 2 ? `both ${singular}s` : `all ${all}`;
}

export const shareOf = (part: number, whole: number, singular: string) =>
  figure('coverage', shareText(part, whole, singular));
