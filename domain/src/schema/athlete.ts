import { z } from 'zod';
import { decimal, instant, localDate, weekday, wholeNumber } from './fields';

export const SEXES = ['male', 'female'] as const;
export const GOALS = ['strength', 'hypertrophy', 'fatLoss'] as const;
export const LEVELS = ['intermediate', 'advanced'] as const;
export const FACILITIES = ['gym', 'dumbbells', 'bodyweight'] as const;
export const UNITS = ['kg', 'lb'] as const;
export const STYLES = ['glass', 'matte'] as const;
export const PALETTES = ['sand', 'night'] as const;
export const TIERS = ['free', 'pro', 'elite'] as const;

export type Sex = (typeof SEXES)[number];
export type Goal = (typeof GOALS)[number];
export type Level = (typeof LEVELS)[number];
export type Facility = (typeof FACILITIES)[number];
export type Unit = (typeof UNITS)[number];
export type Tier = (typeof TIERS)[number];

/** A record that an account has once is named after its type. */
const singleton = <Type extends string>(type: Type) => ({
  type: z.literal(type),
  id: z.literal(type),
});

export const profile = z.object({
  ...singleton('profile'),
  sex: z.enum(SEXES),
  birthYear: wholeNumber(1900, 2100),
  heightCm: decimal(100, 250),
  goal: z.enum(GOALS),
  level: z.enum(LEVELS),
  equipment: z.array(z.enum(FACILITIES)).min(1, 'Choose at least one').max(FACILITIES.length),
  daysPerWeek: wholeNumber(2, 6),
  /** An IANA name. It decides when a report's period ends. */
  timeZone: z.string().min(1).max(64),
  createdAt: instant,
});

export const EFFORT_SCALES = ['repsLeft', 'rpe'] as const;
export type EffortScale = (typeof EFFORT_SCALES)[number];

export const display = z.object({
  ...singleton('display'),
  style: z.enum(STYLES),
  palette: z.enum(PALETTES),
  weightUnit: z.enum(UNITS),
  /** How effort is given and shown. Without one, as reps left. */
  effortScale: z.enum(EFFORT_SCALES).optional(),
});

export const reminder = z.object({
  ...singleton('reminder'),
  days: z.array(weekday).max(7),
  /** The days that it had when it was last turned off. */
  formerDays: z.array(weekday).max(7).optional(),
  time: z.iso.time({ precision: -1 }),
});

export const MAX_LOCKOUTS = 50;

export const entitlement = z.object({
  ...singleton('entitlement'),
  tier: z.enum(TIERS),
  trialUsed: z.boolean(),
  expiresAt: instant.nullable(),
  /** What ended it was a cancellation, and not the end of the trial. */
  cancelled: z.boolean().optional(),
  /** Earlier stretches of days on which no session could be started. */
  lockouts: z
    .array(z.object({ first: localDate, last: localDate }))
    .max(MAX_LOCKOUTS)
    .optional(),
});

export const MAX_PAIRS = 8;

/** The athlete's bar, plates and dumbbells, one record for each unit and stated in that unit. */
export const rack = z.object({
  type: z.literal('rack'),
  id: z.enum(UNITS),
  bar: decimal(1, 100),
  plates: z.array(decimal(0.125, 100)).min(1, 'Choose at least one plate').max(16),
  /** How many pairs there are, by plate. Of a plate that is not listed there are plenty. */
  pairs: z.record(z.string().max(8), wholeNumber(1, MAX_PAIRS)).optional(),
  /** From one dumbbell to the next. */
  dumbbellStep: decimal(0.5, 20).optional(),
});

export type Profile = z.infer<typeof profile>;
export type Display = z.infer<typeof display>;
export type Reminder = z.infer<typeof reminder>;
export type Entitlement = z.infer<typeof entitlement>;
export type Rack = z.infer<typeof rack>;
