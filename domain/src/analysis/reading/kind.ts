import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { topGroupOf } from '../../prescription/scheme';
import type { Loading } from '../../schema/exercise';
import {
  hadOpenSet,
  hasTargets,
  kindAsPlanned,
  showsLimit,
  type DayKind,
  type DaySets,
} from '../lift-day';

/** A day is held against those of the last three weeks, which any weekly pattern fits into. */
const USUAL = { days: 21, most: 9 };
/** A lighter day is light under this share of the usual strength: the less it shows a limit, the sooner. */
const LIGHT_UNDER = { atLimit: 0.85, unknown: 0.92, atTarget: 0.995 };

/** The weight that the day would be judged by rests on slips alone. */
const isMistyped = (day: DaySets) =>
  day.slips.length > 0 &&
  (hasTargets(day)
    ? day.sets.every((set) => day.slips.includes(set) || !isSameWeight(set.weightKg, day.loadKg))
    : day.work.length === 0);

/** Every set was planned at a percentage under its base, as on a volume day, and none was open. */
function isUnderBase(day: DaySets) {
  const load = hasTargets(day) && !hadOpenSet(day) && topGroupOf(day.target).load;
  return load && load.of === 'base' && load.percent < 100;
}

/** The strongest recent day, or of three or more the second, since one may have been a fluke. */
export function usualBefore({ day }: DaySets, earlier: (steps: number) => DaySets | undefined) {
  let first: DaySets | undefined;
  let second: DaySets | undefined;
  let steps = 1;
  for (; steps <= USUAL.most; steps++) {
    const other = earlier(steps);
    if (!other || day - other.day > USUAL.days) break;
    if (!first || other.strength > first.strength) {
      second = first;
      first = other;
    } else if (!second || other.strength > second.strength) second = other;
  }
  return steps > 3 ? second : first;
}

/** The targets say what kind of day it was where they can, and otherwise the days before it. */
export function kindOf(
  day: DaySets,
  earlier: (steps: number) => DaySets | undefined,
  loading: Loading,
): DayKind {
  const { entry } = day.performance;
  const planned = kindAsPlanned(entry);
  if (planned === 'reduced') return planned;
  if (isMistyped(day)) return 'slip';
  if (entry.hurt) return 'hurt';
  const isAtLimit = showsLimit(day.best) || hadOpenSet(day);
  if (planned === 'trial' || (planned && !isAtLimit)) return planned;
  if (isUnderBase(day)) return 'light';

  const usual = usualBefore(day, earlier);
  if (!usual || !isHarderLoad(usual.top.weightKg, day.top.weightKg, loading)) return 'full';
  const under = LIGHT_UNDER[isAtLimit ? 'atLimit' : hasTargets(day) ? 'atTarget' : 'unknown'];
  return day.strength < under * usual.strength ? 'light' : 'full';
}
