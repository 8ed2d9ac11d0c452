import { z } from 'zod';
import { CATALOG_BY_ID } from '@tracker/domain/catalog/exercises';
import { groupBy } from '@tracker/domain/collections';
import { fromKg, toKg } from '@tracker/domain/loads/units';
import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { LIBRARY, templateOf } from '@tracker/domain/program/library/library';
import type { ProgramTemplate } from '@tracker/domain/program/library/template';
import { UNITS } from '@tracker/domain/schema/athlete';
import { MAX_WEIGHT_KG, reps } from '@tracker/domain/schema/fields';
import { rowsOf, targetOfRow } from '@tracker/domain/session/sets/rows';
import { Rehearsal } from './rehearsal';

const MOST_SESSIONS = 2_000;

const exerciseId = z.string().refine((id) => CATALOG_BY_ID.has(id), 'Unknown exercise');

export const script = z.object({
  program: z.enum(LIBRARY.map(({ id }) => id)),
  unit: z.enum(UNITS).default('kg'),
  sessions: z.int().min(1).max(MOST_SESSIONS),
  bases: z.record(exerciseId, z.number().positive()).default({}),
  days: z.int().optional(),
  weeks: z.int().min(6).max(16).optional(),
  results: z
    .array(z.object({ session: z.int().min(1), exercise: exerciseId, reps: z.array(reps) }))
    .default([]),
});

/** A lift's sets in one workout are one list, even where it has two places in it. */
const rowsByExercise = ({ performances }: LoggedSession) =>
  groupBy(
    performances.flatMap((performance) => rowsOf(performance).map((row) => ({ row, performance }))),
    ({ row }) => row.exerciseId,
  );

/** Each session of the script, with the work sets that it asked for. */
export function rehearse({ program, sessions, results, ...enrolment }: z.infer<typeof script>) {
  const { unit, bases } = enrolment;
  const tooHeavy = Object.entries(bases).find(([, base]) => toKg(base, unit) > MAX_WEIGHT_KG);
  if (tooHeavy) throw new Error(`The base of ${tooHeavy[0]} is over ${MAX_WEIGHT_KG} kg.`);
  const athlete = new Rehearsal({ ...enrolment, template: templateOf(program) as ProgramTemplate });
  return Array.from({ length: sessions }, (_, before) => {
    const own = results.filter(({ session }) => session === before + 1);
    const named = new Map(own.map(({ exercise, reps: done }) => [exercise, [...done]]));
    const logged = athlete.accept(
      athlete.train(({ exerciseId: id }) => {
        const done = named.get(id)?.shift();
        return done === undefined ? undefined : { reps: done };
      }),
    );
    const lifts = rowsByExercise(logged);
    const absent = own.find(({ exercise }) => !lifts.has(exercise));
    if (absent) throw new Error(`Session ${absent.session} has no ${absent.exercise}.`);
    return {
      workout: logged.session.name,
      exercises: [...lifts].map(([exercise, rows]) => ({
        exercise,
        sets: rows.map(({ row, performance }) => ({
          weight: fromKg(row.weightKg, unit),
          reps: row.targetReps ?? row.reps,
          open: targetOfRow(performance, row)?.open === true,
        })),
      })),
    };
  });
}
