import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { lastOf } from '@tracker/domain/collections';
import type { Lifted } from '@tracker/domain/loads/lift-load';
import { typedNumber, typedWeight } from '@tracker/domain/loads/typed';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import { allSets } from '@tracker/domain/logbook/sets';
import { unitOf } from '@tracker/domain/logbook/settings';
import type { Unit } from '@tracker/domain/schema/athlete';
import { reps } from '@tracker/domain/schema/fields';
import type { SetLog } from '@tracker/domain/schema/session';
import { nextExercise } from '@tracker/domain/session/order';
import { isPending, performanceOf, prefilledRows } from '@tracker/domain/session/rows';
import type { Draft, ScreenState } from '@/screens/session/screen-state';

const WEIGHT_FIELDS = { kg: typedWeight('kg').optional(), lb: typedWeight('lb').optional() };
const REPS_FIELD = typedNumber(reps).optional();

/** The values in a draft that can be read, and what is wrong with the others. */
export function readDraft(draft: Draft | undefined, unit: Unit) {
  const weight = WEIGHT_FIELDS[unit].safeParse(draft?.[unit]);
  const count = REPS_FIELD.safeParse(draft?.reps);
  const values: Partial<Lifted> = {
    ...(weight.data !== undefined && { weightKg: weight.data }),
    ...(count.data !== undefined && { reps: count.data }),
  };
  return {
    values,
    isValid: weight.success && count.success,
    weightError: weight.error?.issues[0]?.message,
    repsError: count.error?.issues[0]?.message,
  };
}

/** The validated sets into which a correction was typed and not yet saved, as corrected. */
export const correctionsIn = (logged: LoggedSession, { drafts }: ScreenState, unit: Unit) =>
  allSets(logged).flatMap((set) => {
    if (!set.validated || !drafts[set.id]) return [];
    const { values, isValid } = readDraft(drafts[set.id], unit);
    return isValid ? { ...set, ...values } : [];
  });

/** What the screen shows: one exercise, its rows, and the row in the fields. */
export function exerciseViewOf(logbook: Logbook, logged: LoggedSession, screenState: ScreenState) {
  const next = nextExercise(logged);
  const performance =
    performanceOf(logged, screenState.entryKey ?? '') ?? next ?? lastOf(logged.performances);
  if (!performance) return undefined;
  const unit = unitOf(logbook);
  const edits = Object.fromEntries(
    Object.entries(screenState.drafts).map(([id, draft]) => [id, readDraft(draft, unit).values]),
  );
  const rows = prefilledRows(logbook, performance, edits).filter(
    ({ validated }) => validated || !performance.entry.skipped,
  );
  const current =
    rows.find(({ id, skipped }) => id === screenState.setId && !skipped) ?? rows.find(isPending);
  const exercise = exerciseOf(logbook, performance.entry.exerciseId);
  return { logbook, logged, screenState, unit, performance, exercise, rows, current };
}

export type ExerciseView = NonNullable<ReturnType<typeof exerciseViewOf>>;

/** The page lingers on the exercise of a set just stored, so that its check and any record are seen. */
export function lingeringOn(stored: SetLog | undefined, view: ExerciseView) {
  const { logbook, logged, screenState, performance } = view;
  if (!stored || stored.entryKey === performance.entry.key) return view;
  const left = exerciseViewOf(logbook, logged, {
    ...screenState,
    entryKey: stored.entryKey,
    setId: undefined,
  });
  return left ? { ...left, current: undefined } : view;
}

/** A row's number on screen, from 1. */
export const numberOf = ({ rows }: ExerciseView, { id }: { id: string }) =>
  rows.findIndex((row) => row.id === id) + 1;
