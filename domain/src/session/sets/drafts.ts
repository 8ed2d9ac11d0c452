import { z } from 'zod';
import type { Attempt } from '../../analysis/bests';
import { typedNumber, typedSeconds, typedWeight } from '../../loads/typed';
import { isSameWeight } from '../../loads/units';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { allSets } from '../../logbook/sets';
import { unitOf } from '../../logbook/settings';
import type { Unit } from '../../schema/athlete';
import { MEASURES } from '../../schema/exercise';
import { meters, reps } from '../../schema/fields';
import type { SetLog } from '../../schema/session';
import { doubtAbout, type Doubt } from './doubts';

const text = z.string().optional();

/** A weight is kept under its unit, so that a change of unit cannot reread it. */
const draft = z.object({ kg: text, lb: text, reps: text, seconds: text, meters: text });

/** What was typed and not yet stored, by the row's id, whether or not it is a number. */
export const drafts = z.record(z.string(), draft);

export type Draft = z.infer<typeof draft>;
export type Drafts = z.infer<typeof drafts>;

const WEIGHT_FIELDS = { kg: typedWeight('kg').optional(), lb: typedWeight('lb').optional() };
export const AMOUNT_FIELDS = {
  reps: typedNumber(reps),
  seconds: typedSeconds,
  meters: typedNumber(meters),
};

/** The values in a draft that can be read, and what is wrong with the others. */
export function readDraft(typed: Draft | undefined, unit: Unit) {
  const weight = WEIGHT_FIELDS[unit].safeParse(typed?.[unit]);
  const values: Partial<Attempt> = weight.data === undefined ? {} : { weightKg: weight.data };
  let amountError: string | undefined;
  for (const measure of MEASURES.filter((own) => typed?.[own] !== undefined)) {
    const amount = AMOUNT_FIELDS[measure].safeParse(typed?.[measure]);
    if (amount.success) values[measure] = amount.data;
    else amountError = amount.error.issues[0]?.message;
  }
  return { values, weightError: weight.error?.issues[0]?.message, amountError };
}

/** The values that can be read, for `prefilledRows`. */
export const editsIn = (all: Drafts, unit: Unit) =>
  Object.fromEntries(Object.entries(all).map(([id, own]) => [id, readDraft(own, unit).values]));

/** A row with what was typed into it. It can be stored unless it has an error or is in doubt. */
export interface TypedSet {
  set: SetLog;
  error?: string;
  doubt?: Doubt;
}

export const needsAnswer = ({ error, doubt }: TypedSet) => Boolean(error ?? doubt);

export function typedSet(
  logbook: Logbook,
  logged: LoggedSession,
  all: Drafts,
  row: SetLog,
): TypedSet {
  const { values, weightError, amountError } = readDraft(all[row.id], unitOf(logbook));
  const error = weightError ?? amountError;
  if (error) return { set: row, error };
  const { confirmed: _earlier, ...set } = { ...row, ...values };
  if (row.validated && holds(row, values)) return { set: row };
  return { set, doubt: doubtAbout(logbook, logged, set) };
}

/** The lifted sets into which a correction was typed and not yet stored. */
export const correctionsIn = (logbook: Logbook, logged: LoggedSession, all: Drafts) =>
  allSets(logged)
    .filter(({ validated, id }) => validated && all[id])
    .map((set) => typedSet(logbook, logged, all, set));

const holds = (set: SetLog, values: Partial<Attempt>) =>
  isSameWeight(values.weightKg ?? set.weightKg, set.weightKg) &&
  MEASURES.every((measure) => (values[measure] ?? set[measure]) === set[measure]);

/** What is still unsaved of one draft, once its row has gone from `was` to `row`. */
function draftAfter(typed: Draft, was: SetLog | undefined, row: SetLog | undefined, unit: Unit) {
  if (!row || row.skipped) return {};
  if (row.validated) {
    const { values, weightError, amountError } = readDraft(typed, unit);
    return !weightError && !amountError && holds(row, values) ? {} : typed;
  }
  if (!was || was.validated) return typed;
  const { kg, lb, ...amounts } = typed;
  const isNewWeight = !isSameWeight(was.weightKg, row.weightKg);
  const isNewAmount = MEASURES.some((measure) => was[measure] !== row[measure]);
  return { ...(!isNewWeight && { kg, lb }), ...(!isNewAmount && amounts) };
}

/**
 * The drafts that outlast a change to the session. Typed text goes only when it is stored, when its
 * row is taken out, or when the athlete chooses another value for that row, as by a light day.
 */
export function draftsAfter(all: Drafts, before: LoggedSession, after: LoggedSession, unit: Unit) {
  const rowIn = (logged: LoggedSession, id: string) => allSets(logged).find((set) => set.id === id);
  const kept: Drafts = {};
  for (const [id, typed] of Object.entries(all)) {
    const left = draftAfter(typed, rowIn(before, id), rowIn(after, id), unit);
    if (Object.values(left).some((own) => own !== undefined)) kept[id] = left;
  }
  return kept;
}
