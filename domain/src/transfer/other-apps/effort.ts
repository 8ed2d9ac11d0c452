import { MOST_RPE } from '../../schema/prescription';
import { MOST_REPS_LEFT } from '../../schema/session';

/** An RPE of 10 is no rep left, 9.5 half a one, and so on. */
export const repsLeftAt = (rpe: number) =>
  rpe >= 1 && rpe <= MOST_RPE
    ? Math.min(MOST_REPS_LEFT, Math.floor(2 * (MOST_RPE - rpe)) / 2)
    : undefined;
