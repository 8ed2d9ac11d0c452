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
import { figure, type Slot } from './fact';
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

export const setsOf = (sets: readonly Lifted[], { unit }: Study, { loading }: Exercise) =>
  figure('set', formatSets(sets, unit, loading));

export const dateText = (date: LocalDate, { period }: Study) => formatShortDate(date, period.last);

export const dateOf = (date: LocalDate, study: Study) => figure('date', dateText(date, study));

/** `2 of 4 sessions`, or `all 4 sessions`. */
export function shareText(part: number, whole: number, singular: string, plural?: string) {
  const all = countOf(whole, singular, plural);
  if (part !== whole) return `${part} of ${all}`;
  if (whole === 1) return `the only ${singular}`;
  return whole === 2 ? `both ${all.slice(2)}` : `all ${all}`;
}

const percentText = (share: number) => `${formatNumber(Math.abs(100 * share), 1)}%`;

/** `4.1% (± 1.5)`, without its direction. */
export const sizeText = ({ change, margin }: Trend) =>
  `${percentText(change)} (± ${formatNumber(100 * margin, 1)})`;

export function trendText(trend: Trend | undefined) {
  if (!trend) return 'too few sessions';
  if (trend.direction === 'unclear')
    return `no clear change (${trend.change < 0 ? '−' : '+'}${percentText(trend.change)} ± ${formatNumber(100 * trend.margin, 1)})`;
  return `${trend.direction === 'rising' ? 'up' : 'down'} ${sizeText(trend)}`;
}
