import type { Adjustment, SessionEntry } from '../schema/session';

/** Days that were light on purpose. They count for records and the streak, and stay out of trends. */
export const REDUCED_DAYS = ['readiness', 'deload', 'light', 'short'] as const;

const HELD_BACK: readonly Adjustment[] = [...REDUCED_DAYS, 'return'];

/** Reduced, or eased after a break: less than the athlete could do. */
export const wasHeldBack = ({ entry }: { entry: SessionEntry }) =>
  entry.adjustments?.some((adjustment) => HELD_BACK.includes(adjustment)) ?? false;
