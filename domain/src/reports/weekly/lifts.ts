import { compact } from '../../collections';
import { newsOn, tellByVerb, type LiftNews, type NewsKind } from '../findings/news';
import { keptToPlan, longTrendOf, SHORT_VIEW_WEEKS, sizeText, weeksSeen } from '../findings/trends';
import { figure, say, sayAll, type Fact } from '../prose/fact';
import { countIn, liftName } from '../prose/figures';
import type { Study } from '../study/study';
import { smallLiftNews } from './lift-news';

/** A trend that only just clears its margin is not worth a line in a week. */
const CLEAR_OF_MARGIN = 1.5;
/** A larger change is a lift being learnt, or another machine. */
const LARGEST_TELLING_CHANGE = 0.5;
const MOST = { records: 3, names: 2 };

/** News beside which a trend would read as a contradiction, or rests on sessions from before a break. */
const AT_ODDS: Record<'rising' | 'falling', readonly NewsKind[]> = {
  rising: ['stall', 'plateau', 'comeback', 'return'],
  falling: ['record', 'gain', 'comeback', 'return', 'rebuild'],
};

/** Where the main lifts are heading, which no single week shows. */
function longView({ mainLifts }: Study, news: readonly LiftNews[]) {
  const clear = mainLifts.flatMap((lift) => {
    const trend = longTrendOf(lift);
    if (!trend || trend.direction === 'unclear' || weeksSeen([lift]) <= SHORT_VIEW_WEEKS) return [];
    const { direction, change, margin } = trend;
    const isMisleading =
      Math.abs(change) > LARGEST_TELLING_CHANGE ||
      news.some((each) => each.lift === lift && AT_ODDS[direction].includes(each.kind)) ||
      (direction === 'falling' && keptToPlan(lift));
    if (isMisleading || Math.abs(change) < CLEAR_OF_MARGIN * margin) return [];
    return {
      lift,
      direction,
      fact: say`${liftName(lift.exercise)} by ${figure('change', sizeText(trend))}`,
    };
  });
  const direction = clear.some((each) => each.direction === 'falling') ? 'falling' : 'rising';
  const told = clear.filter((each) => each.direction === direction).slice(0, MOST.names);
  const span = figure('span', `${weeksSeen(told.map(({ lift }) => lift))} weeks`);
  return (
    told.length > 0 &&
    say`estimated strength is ${direction === 'rising' ? say`up` : say`down`} on ${sayAll(told.map(({ fact }) => fact))} over ${span}`
  );
}

function smallRecords(records: readonly LiftNews[]) {
  const named = records
    .slice(0, MOST.records)
    .map(({ lift, detail }) => say`${liftName(lift.exercise)} ${detail}`);
  const more = records.length - named.length;
  const all = sayAll(compact([...named, more > 0 && countIn(more, 'other exercise')]));
  if (records.length === 1) return say`there was a record on ${all}`;
  return records.length > 0 && say`there were records on ${all}`;
}

/**
 * The main lifts' news, and the smaller lifts' stalls and records. As far as there is `room` for more
 * sentences: the smaller lifts' misses, the long view and the smaller lifts' gains.
 */
export function liftFacts(
  study: Study,
  { news, told }: Record<'news' | 'told', readonly LiftNews[]>,
  room: number,
): Fact[] {
  const smallLifts = study.lifts.filter((lift) => !study.mainLifts.includes(lift));
  const smallNews = newsOn(smallLifts, smallLiftNews);
  const small = (kind: NewsKind) => smallNews.filter((each) => each.kind === kind);
  const few = (kind: NewsKind) => tellByVerb(small(kind).slice(0, MOST.names));

  const main = tellByVerb(told);
  const notable = compact([...few('stall'), smallRecords(small('record'))]);
  const spare = Math.max(0, room - main.length - notable.length);
  const [misses, trend, gains] = [few('miss'), spare > 0 && longView(study, news), few('gain')];
  const extras = compact([...misses, trend, ...gains]).slice(0, spare);
  const kept = (facts: readonly Fact[]) => facts.filter((fact) => extras.includes(fact));
  return [...main, ...kept(compact([trend])), ...notable, ...kept([...misses, ...gains])];
}
