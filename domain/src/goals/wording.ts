import type { WordingContext } from '../coach/wording/phrases';
import { fromKg } from '../loads/units';
import type { LiftGoal } from '../schema/exercise';
import { formatShortDate } from '../wording/dates';
import { formatLoad, formatWeight } from '../wording/loads';
import { formatChange } from '../wording/numbers';
import type { GoalProgress } from './progress';

/** `140 kg by 3 Apr`. */
export const wordGoal = ({ weightKg, by }: LiftGoal, { unit, loading, today }: WordingContext) =>
  formatLoad(weightKg, unit, loading) + (by ? ` by ${formatShortDate(by, today)}` : '');

/** `12.5 kg to go`. */
export function wordDistance(
  { goal, reachedOn, toGoKg, isFromSingle }: GoalProgress,
  context: WordingContext,
) {
  const { unit, today } = context;
  if (reachedOn) return `Lifted on ${formatShortDate(reachedOn, today)}`;
  if (toGoKg === undefined) return 'No sets to measure from yet';
  const distance =
    fromKg(toGoKg, unit, 1) > 0
      ? `${formatWeight(toGoKg, unit, 1)} to go from your ${isFromSingle ? 'best recent single' : 'estimated 1RM'}`
      : 'Within your estimated 1RM, and not lifted yet';
  return goal.by && goal.by < today ? `${distance}. Its date has passed` : distance;
}

const weekly = (kg: number, { unit }: WordingContext) =>
  formatChange(fromKg(kg, unit), Math.abs(kg) < 0.1 ? 2 : 1, ` ${unit} a week`);

function ownRate({ own, isGaining }: GoalProgress, context: WordingContext) {
  if (isGaining && (own?.kgAWeek ?? 0) <= 0)
    return { name: 'Your rate', rate: 'up, too soon to measure' };
  if (!own) return { name: 'Your rate', rate: 'too few hard sets to say' };
  return {
    name: `Your last ${own.weeks} weeks`,
    rate: own.kgAWeek ? weekly(own.kgAWeek, context) : 'no clear change',
  };
}

/** The rate that the goal needs beside the athlete's own, as far as each is known. */
export function wordRates(progress: GoalProgress, context: WordingContext) {
  const { toGoKg, neededKgAWeek } = progress;
  if (!toGoKg) return [];
  const yours = ownRate(progress, context);
  return neededKgAWeek
    ? [{ name: 'It needs', rate: weekly(neededKgAWeek, context) }, yours]
    : [yours];
}
