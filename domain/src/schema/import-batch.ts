import { z } from 'zod';
import { id, instant, name } from './fields';

/** One imported file, kept so that the import can be undone. */
export const importBatch = z.object({
  type: z.literal('import'),
  id,
  fileName: name,
  importedAt: instant,
});

export type ImportBatch = z.infer<typeof importBatch>;
