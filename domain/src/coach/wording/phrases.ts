import type { LocalDate } from '../../calendar';
import { fromKg } from '../../loads/units';
import type { Unit } from '../../schema/athlete';
import type { Loading } from '../../schema/exercise';
import type { Prescription } from '../../schema/plan';
import { formatAmount, formatLoad, formatScheme } from '../../wording/loads';

/** What the coach must know to speak in the athlete's own numbers. */
export interface WordingContext {
  unit: Unit;
  loading: Loading;
  today: LocalDate;
}

export const load = (kg: number, { unit, loading }: WordingContext) =>
  kg === 0 && loading !== 'external' ? 'bodyweight' : formatLoad(kg, unit, loading);

const isUnloaded = ({ weightKg }: Prescription, { unit, loading }: WordingContext) =>
  fromKg(weightKg, unit) === 0 && loading !== 'assisted';

/** What makes a prescription hard: `102.5 kg`, or `3 × 12` where there is no load. */
export const work = (prescription: Prescription, context: WordingContext) =>
  isUnloaded(prescription, context)
    ? formatScheme(prescription)
    : load(prescription.weightKg, context);

/** The same for a button, which has no room for the unit. */
export function shortWork(prescription: Prescription, context: WordingContext) {
  const { weightKg } = prescription;
  const isPlain = context.loading === 'external' && weightKg > 0;
  return isPlain ? formatAmount(weightKg, context.unit) : work(prescription, context);
}

/** `3 × 5`, or `1 × 3, 3 × 3 at 90%` with back-off sets. */
export function scheme(prescription: Prescription) {
  const { sets, backoffPercent } = prescription;
  if (backoffPercent === undefined || sets === 1) return formatScheme(prescription);
  const part = (count: number) => formatScheme({ ...prescription, sets: count });
  return `${part(1)}, ${part(sets - 1)} at ${backoffPercent}%`;
}

/** `52.5 kg, 3 × 5`. */
export const fullWork = (prescription: Prescription, context: WordingContext) =>
  isUnloaded(prescription, context)
    ? formatScheme(prescription)
    : `${load(prescription.weightKg, context)}, ${scheme(prescription)}`;

export const sentenceCase = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const PROPER_NOUN =
  /^(Arnold|Bulgarian|Cossack|Meadows|Nordic|Pallof|Pendlay|Romanian|Russian|Smith|Spoto|Zercher|Zottman|[A-Z][A-Z-])/;
const TITLE_CASE = / (?!Romanian|Smith)[A-Z][a-z]/;

/** A name inside a sentence. `Romanian deadlift`, `EZ-bar curl` and `Chest Fly` stay as they are. */
export const inSentence = (name: string) =>
  PROPER_NOUN.test(name) || TITLE_CASE.test(name)
    ? name
    : name.charAt(0).toLowerCase() + name.slice(1);

/** To the nearest 5%, and never certain either way. */
export const percentChance = (chance: number) =>
  `${Math.min(95, Math.max(5, Math.round(chance * 20) * 5))}%`;
