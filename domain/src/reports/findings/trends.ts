import { isMiss } from '../../analysis/judged-day';
import { fellShort } from '../../analysis/lift-day';
import type { Trend } from '../../analysis/progress/trend';
import { trendIn } from '../../analysis/strength';
import { daysBetween } from '../../calendar';
import { isHarderLoad } from '../../loads/lift-load';
import { formatNumber } from '../../wording/numbers';
import { longViewOf, weeksUpTo } from '../periods';
import { isFull } from '../study/showing';
import type { LiftStudy } from '../study/study';

export const SHORT_VIEW_WEEKS = 4;
/** A margin this wide comes from light and heavy days mixed, or from several machines under one name. */
const WIDEST_TELLING_MARGIN = 0.15;

export const longTrendOf = ({ log, period }: LiftStudy) => trendIn(log, longViewOf(period));

export const shortTrendOf = ({ log, period }: LiftStudy) =>
  trendIn(log, weeksUpTo(period.last, SHORT_VIEW_WEEKS), longViewOf(period));

/** The weeks of the long view that the lifts' sessions reach back over. */
export function weeksSeen(lifts: readonly LiftStudy[]) {
  const days = lifts.map(({ earlier, showings, period }) =>
    daysBetween((earlier[0] ?? showings[0])?.date ?? period.last, period.last),
  );
  return Math.floor(Math.max(...days) / 7) + 1;
}

/** Sets that stop where the plan does never find the limit, so a fall in them is no loss of strength. */
export const keptToPlan = ({ showings, setup }: LiftStudy) =>
  showings
    .filter(isFull)
    .every(
      ({ outing }) =>
        outing &&
        !isMiss(outing) &&
        !outing.sets.some(fellShort) &&
        !isHarderLoad(outing.target.baseKg, outing.loadKg, setup.loading),
    );

export const isTelling = (trend: Trend | undefined): trend is Trend =>
  trend !== undefined && (trend.direction !== 'unclear' || trend.margin <= WIDEST_TELLING_MARGIN);

/** `4.1% (± 1.5%)`, without its direction. A tenth matters only in small figures. */
export function sizeText({ change, margin }: Trend) {
  const decimals = Math.abs(change) < 0.1 ? 1 : 0;
  const percent = (share: number) => `${formatNumber(Math.abs(100 * share), decimals)}%`;
  return `${percent(change)} (± ${percent(margin)})`;
}

export function trendText(trend: Trend | undefined) {
  if (!trend) return 'too few sessions';
  const { direction, margin } = trend;
  if (!isTelling(trend)) return 'too uneven to tell';
  if (direction === 'unclear')
    return `no clear change (± ${formatNumber(Math.ceil(100 * margin))}%)`;
  return `${direction === 'rising' ? 'up' : 'down'} ${sizeText(trend)}`;
}
