import type { LocalDate } from '../calendar';
import { MUSCLE_LABELS } from '../catalog/labels';
import type { Trend } from '../coach/trend';
import { inSentence } from '../coach/wording/voice';
import type { Lifted } from '../history/bests';
import type { Unit } from '../schema/athlete';
import type { Exercise, Muscle } from '../schema/exercise';
import { formatShortDate } from '../wording/dates';
import { formatLoad, formatSets } from '../wording/loads';
import { countOf, formatNumber } from '../wording/numbers';
import { figure, say, type Slot } from './fact';
import type { Study } from './study';

export const liftName = (exercise: Exercise): Slot => ({
  kind: 'lift',
  text: exercise.isCustom ? exercise.name : inSentence(exercise.name),
  isVerbatim: exercise.isCustom,
});

export const muscleName = (muscle: Muscle): Slot => ({
  kind: 'muscle',
  text: MUSCLE_LABELS[muscle].toLowerCase(),
});

/** `102.5 kg`, or `bodyweight` as it reads within a sentence. */
export const loadText = (kg: number, unit: Unit, { loading }: Exercise) =>
  formatLoad(kg, unit, loading).toLowerCase();

export const loadOf = (kg: number, { unit }: Study, exercise: Exercise) =>
  figure('load', loadText(kg, unit, exercise));

/** ` at 100 kg`, or nothing where there is no load. */
export const atLoad = (kg: number, study: Study, exercise: Exercise) =>
  kg > 0 && say` at ${loadOf(kg, study, exercise)}`;

const MOST_SETS_LISTED = 6;

/** `100 kg × 5, 5, 4`, or of many sets the first and their number. */
export function setsText(sets: readonly Lifted[], { unit }: Study, { loading }: Exercise) {
  if (sets.length <= MOST_SETS_LISTED) return formatSets(sets, unit, loading);
  return `${formatSets(sets.slice(0, 1), unit, loading)} and ${sets.length - 1} more sets`;
}

export const setsOf = (sets: readonly Lifted[], study: Study, exercise: Exercise) =>
  figure('set', setsText(sets, study, exercise).replace(/; (.*)/, ' (then $1)'));

export const dateText = (date: LocalDate, { period }: Study) => formatShortDate(date, period.last);

export const dateOf = (date: LocalDate, study: Study) => figure('date', dateText(date, study));

/** `2 of 4 sessions`, or `all 4 sessions`. */
export function shareText(part: number, whole: number, singular: string, plural?: string) {
  const all = countOf(whole, singular, plural);
  if (part !== whole) return `${part} of ${all}`;
  if (whole === 1) return `the only ${singular}`;
  return whole === 2 ? `both ${all.slice(2)}` : `all ${all}`;
}

const percentText = (share: number) =>
  `${formatNumber(Math.abs(100 * share), Math.abs(share) < 0.1 ? 1 : 0)}%`;

/** `4.1% (± 1.5%)`, without its direction. */
export const sizeText = ({ change, margin }: Trend) =>
  `${percentText(change)} (± ${percentText(margin)})`;

/** A margin this wide comes from light and heavy days mixed, or from several machines under one name. */
const WIDEST_TELLING_MARGIN = 0.15;

export const isTelling = (trend: Trend | undefined): trend is Trend =>
  trend !== undefined && (trend.direction !== 'unclear' || trend.margin <= WIDEST_TELLING_MARGIN);

export function trendText(trend: Trend | undefined) {
  if (!trend) return 'too few sessions';
  const { direction, margin } = trend;
  if (direction !== 'unclear')
    return `${direction === 'rising' ? 'up' : 'down'} ${sizeText(trend)}`;
  return margin > WIDEST_TELLING_MARGIN
    ? 'too uneven to tell'
    : `no clear change (± ${percentText(margin)})`;
}
