import { z } from 'zod';
import { offer } from './decision';
import { id, instant, localDate } from './fields';
import { prescription } from './prescription';

export const PERIOD_KINDS = ['week', 'month'] as const;

/** Something to do next. Its words are plain text. */
const action = z.object({
  title: z.string(),
  /** The load, then the reasons. */
  lines: z.array(z.string()),
  /** The lift and targets advised, so that the next report can tell what came of them. */
  aim: z.object({ plannedId: id, exerciseId: id, target: prescription }).optional(),
  /** The coach's offer, where following the advice changes the plan. */
  offer: offer.optional(),
  /** The coach's other offer for the same lift, and its name. */
  alternative: z.object({ offer, label: z.string() }).optional(),
});

/** A row about one lift. Its words are plain text. */
const lift = z.object({
  exerciseId: id,
  name: z.string(),
  lines: z.array(z.string()),
  /** The best of each recent week, oldest first, where higher is better. */
  sparkline: z.array(z.number()),
});

const section = z.object({
  heading: z.string(),
  actions: z.array(action).optional(),
  lifts: z.array(lift).optional(),
  /** Markdown. */
  body: z.string(),
});

const content = z.object({
  verdict: z.string(),
  sections: z.array(section),
  writer: z.enum(['builtIn', 'model']),
  /** Who wrote it, in words. */
  byline: z.string(),
});

/** Written only by the server. Its id is made of its period. */
export const report = z.object({
  type: z.literal('report'),
  id,
  period: z.enum(PERIOD_KINDS),
  periodStart: localDate,
  status: z.enum(['pending', 'ready', 'failed']),
  /** The whole report as markdown. Empty until it is ready. */
  text: z.string(),
  /** The same in parts, for a page with sparklines and buttons. */
  content: content.optional(),
  createdAt: instant,
});

export type PeriodKind = (typeof PERIOD_KINDS)[number];
export type ReportAction = z.infer<typeof action>;
export type ReportLift = z.infer<typeof lift>;
export type ReportSection = z.infer<typeof section>;
export type ReportContent = z.infer<typeof content>;
export type Report = z.infer<typeof report>;
