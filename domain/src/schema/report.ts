import { z } from 'zod';
import { offer } from './decision';
import { MUSCLES } from './exercise';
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
  /** A change of the daily calorie goal. */
  calories: z.object({ from: z.number(), to: z.number() }).optional(),
});

/** A subject and its facts, in plain text. */
const row = z.object({ name: z.string(), lines: z.array(z.string()), exerciseId: id.optional() });

const lift = row.extend({
  exerciseId: id,
  /** Of reports from before the charts: the best of each recent week, oldest first. */
  sparkline: z.array(z.number()).optional(),
});

/** Sets a week. */
const muscleSets = z.object({
  muscle: z.enum(MUSCLES),
  sets: z.number(),
  usual: z.number().optional(),
});

const section = z.object({
  heading: z.string(),
  rows: z.array(row).optional(),
  actions: z.array(action).optional(),
  /** The app draws each one's strength from the log. */
  lifts: z.array(lift).optional(),
  daysTrained: z.array(localDate).optional(),
  muscles: z.array(muscleSets).optional(),
  /** The app draws the trend of the weigh-ins. */
  hasWeightTrend: z.boolean().optional(),
  /** Markdown. */
  body: z.string().optional(),
});

const content = z.object({
  /** The program and its week. */
  place: z.string().optional(),
  verdict: z.string(),
  sections: z.array(section),
  /** Each heading is a question, which its section answers. */
  questions: z.array(section).optional(),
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
  /** The same in parts, for a page with charts and buttons. */
  content: content.optional(),
  createdAt: instant,
});

export type PeriodKind = (typeof PERIOD_KINDS)[number];
export type ReportAction = z.infer<typeof action>;
export type ReportRow = z.infer<typeof row>;
export type MuscleSets = z.infer<typeof muscleSets>;
export type ReportLift = z.infer<typeof lift>;
export type ReportSection = z.infer<typeof section>;
export type ReportContent = z.infer<typeof content>;
export type Report = z.infer<typeof report>;
