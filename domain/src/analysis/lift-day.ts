import type { LocalDate } from '../calendar';
import { lastOf } from '../collections';
import { isSameWeight } from '../loads/units';
import type { Performance } from '../logbook/logbook';
import type { Judgement } from '../prescription/judge';
import type { Adjustment, SessionEntry, SetLog } from '../schema/session';

/**
 * What a day says about its lift. Only a full day can show a loss: any other is at most a floor.
 *
 * - `full`: an attempt at the lift as it stands.
 * - `light`: lighter on purpose, as a volume day or a rebuild is. Its own targets still count.
 * - `trial`: the coach's other work: a first try, a return, a variation or shorter sets.
 * - `reduced`: eased for the day by readiness, a deload, choice or lack of time. The plan stays.
 * - `hurt`: the athlete said so.
 * - `slip`: its weight looks mistyped.
 */
export type DayKind = 'full' | 'light' | 'trial' | 'reduced' | 'hurt' | 'slip';

export const REDUCED_DAYS = ['readiness', 'deload', 'light', 'short'] as const;

/** The first that applies. Extra or fewer sets leave a day to be read like any other. */
const KINDS_AS_PLANNED: readonly { kind: DayKind; by: readonly Adjustment[] }[] = [
  { kind: 'reduced', by: REDUCED_DAYS },
  { kind: 'trial', by: ['return', 'calibration', 'variation', 'moreSets'] },
  { kind: 'light', by: ['rebuild'] },
];

/** What a day's adjustments say of it, before anything is lifted. */
export const kindAsPlanned = ({ adjustments }: Pick<SessionEntry, 'adjustments'>) =>
  adjustments &&
  KINDS_AS_PLANNED.find(({ by }) => adjustments.some((each) => by.includes(each)))?.kind;

/** What was lifted of one exercise in one session. */
export interface DaySets {
  performance: Performance;
  date: LocalDate;
  /** Days since 1970. */
  day: number;
  /** In the order done, without warm-ups, marked or not, and without slips. */
  work: readonly SetLog[];
  /** Sets that look mistyped and were not confirmed. */
  slips: readonly SetLog[];
  /** The first set at the hardest load. */
  top: SetLog;
  /** The set with the highest estimated 1RM. */
  best: SetLog;
  /** That estimate in kilograms, of the whole load on that day. Zero for holds and carries. */
  strength: number;
}

/** One exercise in one session, as every screen, rule and report reads it. */
export interface LiftDay extends DaySets {
  kind: DayKind;
}

/** A day that had targets, and how it met them. */
export interface JudgedDay extends LiftDay, Judgement {}

export const hasTargets = (day: DaySets): day is JudgedDay => 'verdict' in day;

export const setsAtTop = ({ work, top }: DaySets) =>
  work.filter(({ weightKg }) => isSameWeight(weightKg, top.weightKg));

/** Its entry in the plan, where it had one. */
export const plannedIdOf = ({ performance }: DaySets) => performance.entry.plannedId;

export const isAdjusted = ({ adjustments }: SessionEntry, kind: Adjustment) =>
  adjustments?.includes(kind) ?? false;

export const wasAdjusted = ({ performance }: DaySets, ...kinds: readonly Adjustment[]) =>
  kinds.some((kind) => isAdjusted(performance.entry, kind));

/** The plan's own work, which is all that can stall or progress. */
export const isTypical = ({ kind }: LiftDay) => kind === 'full' || kind === 'light';

/** It moves nothing forward and counts against nothing. */
export const isSetAside = (day: LiftDay) => !isTypical(day) && day.kind !== 'trial';

export const lastCountedOf = <Day extends LiftDay>(days: readonly Day[]) =>
  lastOf(days.filter((day) => !isSetAside(day)));

/** The set ended below what the athlete was going for. */
export const fellShort = ({ reps, goalReps, targetReps }: SetLog) =>
  reps < (goalReps ?? targetReps ?? 0);

/** It fell short at the athlete's limit, and not because it was to stop at an effort. */
export const gaveOut = (set: SetLog) => fellShort(set) && set.reps < (set.leastReps ?? Infinity);

/** It had a set of as many reps as possible. */
export const hadOpenSet = (day: DaySets) =>
  hasTargets(day) && day.target.scheme.some(({ open }) => open);

/** RPE 9 or more. */
const MOST_LEFT_AT_LIMIT = 1;

/** The set went on past its target, gave out, or was rated as all but the last rep. */
export const showsLimit = (set: SetLog) =>
  gaveOut(set) ||
  set.reps > Math.max(set.targetReps ?? Infinity, set.goalReps ?? 0) ||
  (set.repsLeft ?? Infinity) <= MOST_LEFT_AT_LIMIT;
