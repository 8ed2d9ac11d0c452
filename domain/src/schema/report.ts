import { z } from 'zod';
import { id, instant, localDate } from './fields';

export const report = z.object({
  type: z.literal('report'),
  id,
  period: z.enum(['week', 'month']),
  periodStart: localDate,
  status: z.enum(['pending', 'ready', 'failed']),
  text: z.string(),
  createdAt: instant,
});

export type Report = z.infer<typeof report>;
