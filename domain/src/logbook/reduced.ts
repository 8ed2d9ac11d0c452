import type { Adjustment, SessionEntry } from '../schema/session';

/** Days that were light on purpose. They count for records and the streak, and never move the plan. */
export const REDUCED_DAYS = ['readiness', 'deload', 'light', 'short'] as const;

const adjustedBy =
  (...kinds: Adjustment[]) =>
  ({ entry }: { entry: SessionEntry }) =>
    entry.adjustments?.some((adjustment) => kinds.includes(adjustment)) ?? false;

export const wasReduced = adjustedBy(...REDUCED_DAYS);

/** Less work than the plan, in load or in sets. */
export const wasHeldBack = adjustedBy(...REDUCED_DAYS, 'return');

/** The load was kept low or was a guess. A short day has fewer sets, but at the full load. */
export const hadCautiousLoad = adjustedBy('readiness', 'deload', 'light', 'return', 'calibration');
