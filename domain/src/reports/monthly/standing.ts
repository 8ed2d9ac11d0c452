import { wasMade } from '../../analysis/judged-day';
import type { JudgedDay } from '../../analysis/lift-day';
import type { Trend } from '../../analysis/progress/trend';
import { mean } from '../../arithmetic';
import { groupBy, lastOf, maxBy } from '../../collections';
import { strengthOf } from '../../prescription/difficulty';
import type { SetLog } from '../../schema/session';
import { struggleOf } from '../findings/misses';
import { firstOf, type Reader, type Reading } from '../findings/news';
import { plateauNews, stallNews } from '../findings/stalls';
import { isTelling, keptToPlan, longTrendOf, shortTrendOf } from '../findings/trends';
import { figure, say } from '../prose/fact';
import { dateText, setsText, shareOf } from '../prose/figures';
import { fullOutings, placeOf, weeklyBests } from '../study/showing';
import type { LiftStudy } from '../study/study';

/** Each main lift has one, so that verdict, lists and prose cannot disagree about it. */
export type Standing = 'rising' | 'level' | 'stuck' | 'falling' | 'unknown';

export interface LiftMonth {
  lift: LiftStudy;
  short?: Trend;
  long?: Trend;
  standing: Standing;
  /** Only the long view shows it rising. */
  isSlow?: boolean;
  /** The evidence for its standing. */
  reading?: Reading;
}

/** One step up can be one good day. */
const FEWEST_STEPS_OF_A_CLIMB = 2;

const struggleNews: Reader = (lift) => {
  const struggle = struggleOf(lift);
  const detail = struggle && say`in ${shareOf(struggle.misses, struggle.sessions, 'session')}`;
  return detail && { kind: 'miss', weight: 75, verb: say`fell short`, detail };
};

/** It stalled in the month, or kept falling short. */
const troubleNews = firstOf(stallNews, struggleNews);

/** The trend in sets that the athlete will remember lifting. */
function journey({ earlier, showings, context, period }: LiftStudy, kind: 'gain' | 'dip') {
  const weeks = weeklyBests([...earlier, ...showings]);
  const [first, last] = [weeks[0], lastOf(weeks)];
  if (!first || !last) return undefined;
  const gain = last.strength - first.strength;
  if (kind === 'gain' ? gain <= 0 : gain >= 0) return undefined;
  const [from, to] = [first, last].map(({ strongest }) => setsText([strongest], context));
  const detail = say`${figure('change', `from ${from} on ${dateText(first.date, period)} to ${to}`)}`;
  return kind === 'gain'
    ? { kind, weight: 60, verb: say`went up`, detail }
    : { kind, weight: 70, verb: say`went down`, detail };
}

/** Reps past what a set asked for are a good day's, and no part of the plan. */
const repsAsked = ({ reps, targetReps = reps, goalReps = 0 }: SetLog) =>
  Math.min(reps, Math.max(targetReps, goalReps));

/** The outings that completed more than all before them. The first sets the mark. */
function marksIn(outings: readonly JudgedDay[], { setup }: LiftStudy) {
  let mark = -1;
  return outings.filter((outing) => {
    const reps = mean(outing.sets.map(repsAsked)) ?? 0;
    const level = strengthOf({ weightKg: outing.loadKg, reps }, setup);
    const isNew = level > mark;
    mark = Math.max(mark, level);
    return isNew;
  });
}

/** Progress that a trend of best sets misses: planned work that was completed, and raised again. */
const climb: Reader = (lift) => {
  const { earlier, showings, period, context } = lift;
  const made = fullOutings([...earlier, ...showings]).filter(wasMade);
  const climbs = [...groupBy(made, placeOf).values()].map((outings) => {
    const marks = marksIn(outings, lift);
    const from = lastOf(marks.filter(({ date }) => date < period.first)) ?? marks[0];
    return from ? marks.slice(marks.indexOf(from)) : [];
  });
  const [from, ...steps] = maxBy(climbs, ({ length }) => length) ?? [];
  const to = lastOf(steps);
  if (!from || !to || steps.length < FEWEST_STEPS_OF_A_CLIMB) return undefined;
  const change = `from ${setsText(from.sets, context)} on ${dateText(from.date, period)} to ${setsText(to.sets, context)}`;
  return { kind: 'gain', weight: 60, verb: say`went up`, detail: say`${figure('change', change)}` };
};

function judge(lift: LiftStudy, short?: Trend, long?: Trend): Omit<LiftMonth, 'lift'> {
  // The long view's where that is clear, since it rests on more sessions.
  const direction = [long, short].find((each) => each && each.direction !== 'unclear')?.direction;
  const trouble = troubleNews(lift);
  const climbed = trouble ? undefined : climb(lift);
  if (climbed) return { standing: 'rising', reading: climbed };
  if (direction === 'falling' && !keptToPlan(lift))
    return { standing: 'falling', reading: trouble ?? journey(lift, 'dip') };
  // What a struggling lift gained, it gained earlier.
  if (trouble) return { standing: 'stuck', reading: trouble };
  if (direction === 'rising')
    return {
      standing: 'rising',
      reading: journey(lift, 'gain'),
      isSlow: short?.direction !== 'rising',
    };
  const plateau = plateauNews(lift);
  if (plateau) return { standing: lift.goal === 'fatLoss' ? 'level' : 'stuck', reading: plateau };
  return { standing: isTelling(long) ? 'level' : 'unknown' };
}

export function monthOf(lift: LiftStudy): LiftMonth {
  const [short, long] = [shortTrendOf(lift), longTrendOf(lift)];
  return { lift, short, long, ...judge(lift, short, long) };
}

export const standingAs = (months: readonly LiftMonth[], ...standings: Standing[]) =>
  months.filter(({ standing }) => standings.includes(standing));
