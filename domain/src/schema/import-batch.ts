import { z } from 'zod';
import { id, instant, localDate, name, targetReps, weightKg } from './fields';

/** With every list full, a batch still fits one record. */
export const MAX_REMEMBERED_CHOICES = 150;
export const MAX_REMEMBERED_PAIRS = 80;
export const MAX_START_WEIGHTS = 100;

/**
 * One imported file, kept so that the import can be undone. Every record that it made carries its
 * id as `importId`.
 */
export const importBatch = z.object({
  type: z.literal('import'),
  id,
  fileName: name,
  date: localDate,
  importedAt: instant,
  /** The matches that the athlete made by hand, from the file's exercise to the chosen one. */
  choices: z.array(z.tuple([id, id])).max(MAX_REMEMBERED_CHOICES),
  /** For each of the file's dumbbell exercises, whether its weights were the pair's and so halved. */
  pairs: z.array(z.tuple([id, z.boolean()])).max(MAX_REMEMBERED_PAIRS),
  /** The plan's estimates that it replaced, and the bodyweight reps that it raised. */
  startWeights: z
    .array(
      z.object({
        plannedId: id,
        exerciseId: id,
        beforeKg: weightKg,
        afterKg: weightKg,
        reps: z.tuple([targetReps, targetReps]).optional(),
      }),
    )
    .max(MAX_START_WEIGHTS),
});

export type ImportBatch = z.infer<typeof importBatch>;
