import { z } from 'zod';
import { childId, instant, localDate } from './fields';

/** The athlete's answer to an offer. Its id is `planned exercise/session or report`. */
export const decision = z.object({
  type: z.literal('decision'),
  id: childId,
  date: localDate,
  decidedAt: instant,
});

export type Decision = z.infer<typeof decision>;
