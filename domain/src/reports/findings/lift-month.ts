import { recentTrendOf, trendOf, type Trend } from '../../coach/trend';
import { figure, ranked, say, sayAll } from '../fact';
import { dateText, isTelling, liftName } from '../figures';
import { formatSet } from '../../wording/loads';
import { weeklyBests } from '../showing';
import { lastOf } from '../../collections';
import { longViewOf, weeksUpTo, type LiftStudy, type Study } from '../study';
import type { LiftNews } from './news';
import { hasStruggled, plateauNews, stallNews } from './obstacles';

export interface LiftTrends {
  lift: LiftStudy;
  short?: Trend;
  long?: Trend;
  /** The long view's where that is clear, since it rests on more sessions. */
  direction?: Trend['direction'];
}

const SHORT_VIEW_WEEKS = 4;

export function trendsOf(study: Study, lift: LiftStudy): LiftTrends {
  const { period } = study;
  const short = recentTrendOf(
    lift.history,
    weeksUpTo(period.last, SHORT_VIEW_WEEKS),
    longViewOf(period),
    lift.gear,
  );
  const long = trendOf(lift.history, longViewOf(period), lift.gear);
  const clear = [long, short].find((trend) => trend && trend.direction !== 'unclear');
  const direction = clear?.direction ?? (isTelling(long) ? 'unclear' : undefined);
  // What a struggling lift gained, it gained earlier.
  return {
    lift,
    short,
    long,
    direction: direction === 'rising' && hasStruggled(study, lift) ? 'unclear' : direction,
  };
}

export const trending = (trends: readonly LiftTrends[], direction: LiftTrends['direction']) =>
  trends.filter((each) => each.direction === direction);

export const namesOf = (trends: readonly LiftTrends[]) =>
  sayAll(trends.map(({ lift }) => liftName(lift.exercise)));

/** The trend in sets that the athlete will remember lifting. */
function journey(study: Study, { lift }: LiftTrends) {
  const weeks = weeklyBests([...lift.earlier, ...lift.showings]);
  const [first, last] = [weeks[0], lastOf(weeks)];
  if (!first || !last) return undefined;
  const word = ({ top }: typeof first) => formatSet(top, study.unit, lift.exercise.loading);
  return {
    gain: last.strength - first.strength,
    detail: say`${figure('change', `from ${word(first)} on ${dateText(first.date, study)} to ${word(last)}`)}`,
  };
}

function readingOf(study: Study, trends: LiftTrends): LiftNews | undefined {
  const { lift, direction } = trends;
  const [stall, plateau] = [stallNews(study, lift), plateauNews(study, lift)];
  if (stall) return { ...stall, lift, kind: 'stall' };
  const path = journey(study, trends);
  if (path && direction === 'falling' && path.gain < 0)
    return { lift, kind: 'dip', weight: 70, verb: say`went down`, detail: path.detail };
  if (path && direction === 'rising' && path.gain > 0)
    return { lift, kind: 'gain', weight: 60, verb: say`went up`, detail: path.detail };
  return plateau && { ...plateau, lift, kind: 'plateau' };
}

export const monthNewsOf = (study: Study, trends: readonly LiftTrends[]) =>
  ranked(trends.map((each) => readingOf(study, each)));

export function turningDown(trends: readonly LiftTrends[]) {
  const turning = trends.filter(
    ({ long, short }) => long?.direction === 'rising' && short?.direction === 'falling',
  );
  return turning.length > 0 && say`lately the trend has turned down on ${namesOf(turning)}`;
}
