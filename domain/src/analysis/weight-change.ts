import { fitLine, sum } from '../arithmetic';
import { dayNumber } from '../calendar';
import type { WeighIn } from '../schema/nutrition';

const LEAST_DAYS = 14;
const LEAST_WEEKLY_KG = 0.1;
/** What water and meals do to a weigh-in, until there are enough to show the athlete's own swing. */
const SWING = { usualKg: 0.7, fromWeighIns: 4 };
/** A share of body weight a week, beyond which strength is hard to build. */
const FAST_LOSS = 0.005;

/** The line through `weighIns`, oldest first. It is flat unless its slope is twice its error. */
export function weightChangeIn(weighIns: readonly WeighIn[]) {
  const days = weighIns.map(({ id }) => dayNumber(id));
  if (Math.max(...days) - Math.min(...days) < LEAST_DAYS) return undefined;

  const weightsKg = weighIns.map(({ weightKg }) => weightKg);
  const { slope, spread, scatter } = fitLine(days, weightsKg);
  const swingKg =
    days.length < SWING.fromWeighIns ? SWING.usualKg : Math.sqrt(scatter / (days.length - 2));
  const [weeklyKg, errorKg] = [7 * slope, (7 * swingKg) / Math.sqrt(spread)];
  const weeklyShare = weeklyKg / (sum(weightsKg) / days.length);
  const isFlat = Math.abs(weeklyKg) < Math.max(LEAST_WEEKLY_KG, 2 * errorKg);
  return {
    direction: isFlat ? 'flat' : weeklyKg > 0 ? 'up' : 'down',
    weeklyKg,
    weeklyShare,
    isFastLoss: !isFlat && -weeklyShare >= FAST_LOSS,
  } as const;
}
