/** An RPE of 10 is no rep left, 9.5 half a one, and so on. Four stands for four or more. */
export const repsLeftAt = (rpe: number) =>
  rpe >= 1 && rpe <= 10 ? Math.min(4, Math.floor(2 * (10 - rpe)) / 2) : undefined;
