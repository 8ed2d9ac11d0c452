import { compareText } from '../../collections';
import { isSameWeight } from '../../loads/units';
import { applyChanges } from '../../logbook/apply';
import type { Logbook } from '../../logbook/logbook';
import { allSets } from '../../logbook/sets';
import { topRepsOf, topTargetOf } from '../../prescription/scheme';
import { wasTrained, withTopReps } from '../../program/generate/start-reps';
import { removalsOfSession } from '../../schema/deletion';
import type { ImportBatch } from '../../schema/import-batch';
import type { WeighIn } from '../../schema/nutrition';
import { removalOf, type AnyRecord, type Change } from '../../schema/records';
import { isEmpty } from '../summary';

const importIdOf = (record: AnyRecord) =>
  'importId' in record && typeof record.importId === 'string' ? record.importId : undefined;

/** What an imported weigh-in notes of the one whose place it takes, for Undo. */
export const replacedIn = (held: WeighIn) => ({
  weightKg: held.weightKg,
  importId: importIdOf(held),
});

function undoneWeighIn({ tables }: Logbook, { type, id, replaced }: WeighIn): Change {
  const isGone = replaced?.importId !== undefined && !tables.import.has(replaced.importId);
  return !replaced || isGone ? removalOf({ type, id }) : { type, id, ...replaced };
}

/** Newest first. */
export const importsOf = ({ tables }: Logbook) =>
  [...tables.import.values()].sort(
    (a, b) => b.importedAt - a.importedAt || compareText(a.id, b.id),
  );

export const importedSessions = ({ history }: Logbook) =>
  history.sessions.filter(({ session }) => importIdOf(session) !== undefined);

/** What an import made and is still there. */
function madeBy({ history, tables, meals }: Logbook, { id }: ImportBatch) {
  const isOwn = (record: AnyRecord) => importIdOf(record) === id;
  return {
    sessions: history.sessions.filter(({ session }) => isOwn(session)),
    weighIns: [...tables.weighIn.values()].filter(isOwn),
    foodEntries: [...meals.values()].flatMap((entries) => entries.filter(isOwn)),
  };
}

/** The imports of which something is still there, newest first. */
export const standingImports = (logbook: Logbook) =>
  importsOf(logbook)
    .map((batch) => ({ batch, made: madeBy(logbook, batch) }))
    .filter(({ made }) => !isEmpty(made));

/** Custom exercises whose import is gone, and that nothing uses. */
function abandonedExercises(logbook: Logbook) {
  const { tables, history, openSessions } = logbook;
  const standing = new Set(standingImports(logbook).map(({ batch }) => batch.id));
  const used = new Set([
    ...[...history.sessions, ...openSessions.values()].flatMap(({ performances }) =>
      performances.map(({ entry }) => entry.exerciseId),
    ),
    ...[...tables.plannedExercise.values()].map(({ exerciseId }) => exerciseId),
    ...tables.favorite.keys(),
    ...tables.exerciseSetting.keys(),
    ...tables.liftGoal.keys(),
  ]);
  return [...tables.exercise.values()].filter((exercise) => {
    const importId = importIdOf(exercise);
    return importId !== undefined && !standing.has(importId) && !used.has(exercise.id);
  });
}

/** A start weight or start reps come back unless the plan entry was changed or trained since. */
const restoredPlan = (logbook: Logbook, { startWeights }: ImportBatch) =>
  startWeights.flatMap(({ plannedId, exerciseId, beforeKg, afterKg, reps }) => {
    const planned = logbook.tables.plannedExercise.get(plannedId);
    if (planned?.exerciseId !== exerciseId || !isSameWeight(planned.baseKg, afterKg)) return [];
    if (wasTrained(logbook, planned)) return [];
    if (!reps) return { ...planned, baseKg: beforeKg, estimated: true };
    const [before, after] = reps;
    return topRepsOf(planned) === after && before > (topTargetOf(planned).minReps ?? 0)
      ? withTopReps(planned, before)
      : [];
  });

/** Removes what an import made and nothing else uses. The batch goes last, once all else has. */
export function undoImport(logbook: Logbook, batch: ImportBatch): Change[] {
  const { sessions, weighIns, foodEntries } = madeBy(logbook, batch);
  const removals: Change[] = [
    ...sessions.flatMap((logged) => removalsOfSession(logged.session, allSets(logged))),
    ...weighIns.map((weighIn) => undoneWeighIn(logbook, weighIn)),
    ...foodEntries.map(removalOf),
  ];
  const after = applyChanges(logbook, [...removals, removalOf(batch)]);
  return [
    ...removals,
    ...abandonedExercises(after).map(removalOf),
    ...restoredPlan(after, batch),
    removalOf(batch),
  ];
}
