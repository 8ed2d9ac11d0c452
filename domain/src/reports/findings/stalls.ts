import { asLifted, isMiss } from '../../analysis/judged-day';
import { statusOf } from '../../analysis/status';
import { isWithin } from '../../calendar';
import { isLiftDecision } from '../../coach/planned-lift';
import { work } from '../../coach/wording/phrases';
import { compact } from '../../collections';
import type { LiftOffer } from '../../schema/decision';
import type { Prescription } from '../../schema/prescription';
import { figure, say, type Fact } from '../prose/fact';
import { countIn, dateOf } from '../prose/figures';
import { placeOf } from '../study/showing';
import { statusesOf, type LiftStudy } from '../study/study';
import { missedReps } from './misses';
import type { Reader } from './news';
import { recordIn } from './records';

const SESSIONS_TO_JUDGE_A_PLAN = 4;

const CURES: Partial<Record<LiftOffer['kind'], Fact>> = {
  rebuild: say`and has been reset`,
  moreSets: say`and has gone to shorter sets`,
};

const atWork = (prescription: Prescription, { context }: LiftStudy) =>
  say`at ${figure('load', work(prescription, context))}`;

/** A stall is news only in a period with a miss, so no other lift's status is worked out. */
export const stallOf = (lift: LiftStudy) =>
  lift.showings.some(({ outing }) => outing && isMiss(outing))
    ? statusesOf(lift).find((status) => status.kind === 'stalled')
    : undefined;

/** A stall that the athlete has already answered within the period. */
const curedStall: Reader = (lift) => {
  const { logbook, period, showings } = lift;
  const cure = compact([...new Set(showings.map(placeOf))])
    .flatMap((plannedId) => logbook.decisions.get(plannedId) ?? [])
    .filter(isLiftDecision)
    .find(
      ({ answer, offer, date }) =>
        answer === 'accepted' && offer.kind in CURES && isWithin(date, period),
    )?.offer;
  return (
    cure && {
      kind: 'stall',
      weight: 88,
      verb: say`stalled`,
      detail: atWork(cure.before, lift),
      context: CURES[cure.kind],
    }
  );
};

export const stallNews: Reader = (lift) => {
  const stall = stallOf(lift);
  if (!stall) return curedStall(lift);
  const misses = figure('count', `${stall.misses.length} sessions running`);
  return {
    kind: 'stall',
    weight: 90,
    verb: say`has stalled`,
    detail: atWork(asLifted(stall.last), lift),
    context: say`falling short in ${misses}, most recently with ${missedReps(stall.last, lift)}`,
  };
};

/** The coach's word on a planned lift stands, and its rule is asked about any other. A record is the better news. */
export function plateauIn(lift: LiftStudy) {
  const outings = [...lift.earlier, ...lift.showings].filter(({ outing }) => outing).length;
  const isNewPlan = outings > 0 && outings < SESSIONS_TO_JUDGE_A_PLAN;
  if (isNewPlan || recordIn(lift)) return undefined;
  const statuses = statusesOf(lift);
  if (statuses.length > 0) return statuses.find((status) => status.kind === 'plateau');
  return statusOf(lift.log).plateau;
}

export const plateauNews: Reader = (lift) => {
  const plateau = plateauIn(lift);
  return (
    plateau && {
      kind: 'plateau',
      weight: lift.goal === 'fatLoss' ? 35 : 55,
      verb: say`has been on a plateau`,
      detail: say`since ${dateOf(plateau.since, lift.period)}`,
      context: say`with no new best in ${countIn(plateau.sessions, 'session')}`,
    }
  );
};
