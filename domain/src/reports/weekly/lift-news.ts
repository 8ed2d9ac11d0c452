import { isMiss, totalReps, wasMade } from '../../analysis/judged-day';
import { wasAdjusted, type JudgedDay } from '../../analysis/lift-day';
import { daysBetween } from '../../calendar';
import { LONGEST_HARMLESS_GAP } from '../../coach/targets/returning';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { within } from '../../logbook/sessions';
import { totalRepsOf } from '../../prescription/scheme';
import { countOf } from '../../wording/numbers';
import { missBefore, missedReps } from '../findings/misses';
import { firstOf, type Reader } from '../findings/news';
import { recordIn, recordNews } from '../findings/records';
import { plateauNews, stallNews } from '../findings/stalls';
import { figure, say, type Fact } from '../prose/fact';
import { atLoad, dateOf, setsText, withSets } from '../prose/figures';
import { isLifted } from '../study/main-lifts';
import { fullOutings, isFull, placeOf } from '../study/showing';
import type { LiftStudy } from '../study/study';
import { dip, gain, gainInContext, offBest, repeat } from './movement';

const LONG_ABSENCE_DAYS = 2 * LONGEST_HARMLESS_GAP;

/** The week's last miss, unless the same work was made good after it. */
export function standingMissOf({ showings, setup }: LiftStudy) {
  const outings = fullOutings(showings);
  const missed = lastOf(outings.filter(isMiss));
  const makesGood = (later: JudgedDay, miss: JudgedDay) =>
    later.date > miss.date &&
    placeOf(later) === placeOf(miss) &&
    wasMade(later) &&
    !isHarderLoad(miss.loadKg, later.loadKg, setup.loading);
  return missed && !outings.some((each) => makesGood(each, missed)) ? missed : undefined;
}

const miss: Reader = (lift) => {
  const missed = standingMissOf(lift);
  if (!missed) return undefined;
  const record = recordIn(lift);
  return {
    kind: 'miss',
    weight: 65,
    verb: say`fell short`,
    detail: say`with ${missedReps(missed, lift)}${atLoad(missed.loadKg, lift.context)}`,
    context:
      record?.kind === 'oneRepMax'
        ? say`though ${figure('set', setsText([record.set], lift.context))} was a record`
        : missBefore(missed, lift),
  };
};

const easedBy =
  (kind: 'return' | 'rebuild', weight: number, verb: Fact): Reader =>
  ({ best: { outing, sets }, context }) =>
    outing && wasAdjusted(outing, kind)
      ? {
          kind,
          weight,
          verb,
          detail: withSets(sets, context),
          context: say`which is not a decline`,
        }
      : undefined;

function lastTrainedBefore({ history, period }: LiftStudy) {
  const before = history.slice(0, history.length - within(history, period).length);
  return lastOf(before.filter(isLifted))?.session.date;
}

const comeback: Reader = (lift) => {
  const last = lastTrainedBefore(lift);
  if (!last || daysBetween(last, lift.showings[0]?.date ?? last) <= LONG_ABSENCE_DAYS)
    return undefined;
  const detail = say`since ${dateOf(last, lift.period)}`;
  return { kind: 'comeback', weight: 40, verb: say`was trained for the first time`, detail };
};

const baseline: Reader = (lift) => {
  if (lastTrainedBefore(lift)) return undefined;
  const detail = withSets([lift.best.strongest], lift.context);
  return { kind: 'baseline', weight: 20, verb: say`set its baseline`, detail };
};

/** A planned lift that neither rose nor missed: it met its plan, or is working up its rep range. */
const onPlan: Reader = ({ best: { outing, sets }, setup, context }) => {
  if (!outing || !wasMade(outing)) return undefined;
  if (outing.verdict === 'success')
    return { kind: 'met', weight: 32, verb: say`met its plan`, detail: withSets(sets, context) };
  const left = totalRepsOf(outing.target) - totalReps(outing, setup);
  const toGo = figure('reps', `${countOf(left, 'rep')} to go`);
  const detail = say`with ${toGo}${atLoad(outing.loadKg, context)}`;
  return { kind: 'inRange', weight: 30, verb: say`stayed within its rep range`, detail };
};

const onFullDay =
  (read: Reader): Reader =>
  (lift) =>
    isFull(lift.best) ? read(lift) : undefined;

/** The one thing most worth saying about a main lift's week, in the order that a coach would look. */
export const mainLiftNews = firstOf(
  stallNews,
  miss,
  recordNews,
  easedBy('return', 60, say`is easing back in`),
  easedBy('rebuild', 42, say`is rebuilding`),
  onFullDay(firstOf(comeback, baseline, gainInContext, dip, plateauNews, onPlan, repeat, offBest)),
);

export const smallLiftNews = firstOf(stallNews, recordNews, miss, onFullDay(gain));
