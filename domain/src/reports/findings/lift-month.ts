import { trendOf, type Trend } from '../../coach/trend';
import { figure, say, sayAll, type Fact } from '../fact';
import { liftName } from '../figures';
import { formatSet } from '../../wording/loads';
import { weeklyBests } from '../showing';
import { lastOf } from '../../collections';
import { longViewOf, weeksUpTo, type LiftStudy, type Study } from '../study';
import { plateauFinding, stallFinding } from './obstacles';

export interface LiftTrends {
  lift: LiftStudy;
  short?: Trend;
  long?: Trend;
  /** The long view's where that is clear, since it rests on more sessions. */
  direction?: Trend['direction'];
}

const SHORT_VIEW_WEEKS = 4;

export function trendsOf({ period }: Study, lift: LiftStudy): LiftTrends {
  const short = trendOf(lift.history, weeksUpTo(period.last, SHORT_VIEW_WEEKS), lift.gear);
  const long = trendOf(lift.history, longViewOf(period), lift.gear);
  const clear = [long, short].find((trend) => trend && trend.direction !== 'unclear');
  return { lift, short, long, direction: (clear ?? long)?.direction };
}

export const heading = (trends: readonly LiftTrends[], direction: LiftTrends['direction']) =>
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
    change: figure('change', `from ${word(first)} to ${word(last)}`),
  };
}

/** What the two trends come to, where that is more than their figures say. */
export function readingOf(study: Study, trends: LiftTrends): Fact | undefined {
  const { lift, short, long, direction } = trends;
  const name = liftName(lift.exercise);
  const obstacle = stallFinding(study, lift) ?? plateauFinding(study, lift);
  if (obstacle) return obstacle.fact;
  if (long?.direction === 'rising' && short?.direction === 'falling')
    return say`${name} is up over the long view but has slipped lately`;
  if (long?.direction !== 'rising' && short?.direction === 'rising')
    return say`${name} has only lately begun to rise`;
  const path = journey(study, trends);
  if (direction === 'rising' && path && path.gain > 0) return say`${name} went up ${path.change}`;
  if (direction === 'falling' && path && path.gain < 0)
    return say`${name} went down ${path.change}`;
  return undefined;
}
