import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { lastOf } from '@tracker/domain/collections';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import type { SetLog } from '@tracker/domain/schema/session';
import { nextExercise } from '@tracker/domain/session/exercises/order';
import { editsIn } from '@tracker/domain/session/sets/drafts';
import { isPending, performanceOf, prefilledRows } from '@tracker/domain/session/sets/rows';
import type { ScreenState } from '@/screens/session/screen-state';

/** What the screen shows: one exercise, its rows, and the row in the fields. */
export function exerciseViewOf(logbook: Logbook, logged: LoggedSession, screenState: ScreenState) {
  const next = nextExercise(logged);
  const performance =
    performanceOf(logged, screenState.entryKey ?? '') ?? next ?? lastOf(logged.performances);
  if (!performance) return undefined;
  const unit = unitOf(logbook);
  const rows = prefilledRows(logbook, performance, editsIn(screenState.drafts, unit)).filter(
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
