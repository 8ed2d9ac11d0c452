import type { Trend } from '../../analysis/progress/trend';
import { formatDate } from '../../wording/dates';
import { wordNewRecord } from '../../wording/records';
import { liftRow } from '../findings/lift-rows';
import { tellByVerb } from '../findings/news';
import { recordsIn, type PeriodRecord } from '../findings/records';
import { keptToPlan, SHORT_VIEW_WEEKS, trendText, weeksSeen } from '../findings/trends';
import { periodBefore } from '../periods';
import { ranked, say, sayAll } from '../prose/fact';
import { countIn, dateText, liftName, setsText } from '../prose/figures';
import { paragraphsOf, type DraftSection } from '../prose/outline';
import { bestShowing, isFull } from '../study/showing';
import type { LiftStudy, Study } from '../study/study';
import type { LiftMonth } from './standing';

const MOST_RECORDS = 5;

/** Something to go by even where the sessions are too few or too uneven for a trend. */
function bestsLine({ best, earlier, period, context }: LiftStudy) {
  const { first } = periodBefore(period);
  const before = bestShowing(earlier.filter((each) => isFull(each) && each.date >= first));
  const own = `Best ${setsText([best.strongest], context)}`;
  return before
    ? `${own}, ${formatDate(first, 'MMM')} ${setsText([before.strongest], context)}`
    : own;
}

function trendLines({ lift, short, long }: LiftMonth) {
  if (!long) return ['Too few sessions for a trend'];
  const word = (trend?: Trend) =>
    trendText(trend) +
    (trend?.direction === 'falling' && keptToPlan(lift) ? ', with every target met' : '');
  const [recent, overall, weeks] = [word(short), word(long), weeksSeen([lift])];
  if (lift.earlier.length === 0 || weeks <= SHORT_VIEW_WEEKS)
    return [`${SHORT_VIEW_WEEKS} weeks: ${recent}`];
  if (recent === overall) return [`${SHORT_VIEW_WEEKS} and ${weeks} weeks: ${recent}`];
  return [`${SHORT_VIEW_WEEKS} weeks: ${recent}`, `${weeks} weeks: ${overall}`];
}

function turningDown(months: readonly LiftMonth[]) {
  const names = months
    .filter(({ long, short }) => long?.direction === 'rising' && short?.direction === 'falling')
    .filter(({ lift }) => !keptToPlan(lift))
    .map(({ lift }) => liftName(lift.exercise));
  return names.length > 0 && say`lately the trend has turned down on ${sayAll(names)}`;
}

export function trendsSection(months: readonly LiftMonth[]): DraftSection {
  const news = ranked(months.map(({ lift, reading }) => reading && { ...reading, lift }));
  return {
    heading: 'Main lifts',
    lifts: months.map((each) => liftRow(each.lift, [bestsLine(each.lift), ...trendLines(each)])),
    passages: paragraphsOf([...tellByVerb(news), turningDown(months)]),
    note: months.some(({ long }) => long)
      ? 'Trends are of estimated strength in the best set of each full day. A change within its ± is no clear change.'
      : undefined,
  };
}

function recordRow(record: PeriodRecord) {
  const { lift, set, date } = record;
  const { context, period } = lift;
  const lines = [
    `${setsText([set], context)} on ${dateText(date, period)}`,
    wordNewRecord({ ...record, lift: record.lift.setup }, context.unit),
  ];
  return { ...liftRow(lift, lines), sparkline: [] };
}

export function recordsSection(study: Study): DraftSection {
  const records = recordsIn(study);
  const more = records.length - MOST_RECORDS;
  return {
    heading: 'Records',
    lifts: records.slice(0, MOST_RECORDS).map(recordRow),
    passages: paragraphsOf([
      more > 0 && say`you also set a record on ${countIn(more, 'other exercise')}`,
    ]),
  };
}
