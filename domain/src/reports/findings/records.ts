import { lastDays } from '../../analysis/lift-log';
import { bestSetsByReps, newRecordsOf } from '../../analysis/records';
import { isWithin } from '../../calendar';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { amountOf } from '../../prescription/amount';
import { strengthOf } from '../../prescription/difficulty';
import type { SetLog } from '../../schema/session';
import { wordNewRecord } from '../../wording/records';
import type { LiftStudy, Study } from '../study';
import { wordSetOn, wordSets } from '../wording';

/** A lift's first few sessions beat each other as a matter of course. */
const LEAST_DAYS_BEFORE_RECORD = 4;

const LEAST_RECORD = 1.01;
const DAYS_TO_BEAT = 16;
/** Of the beaten set's weight. Anyone does more reps with much less. */
const LEAST_REP_RECORD_SHARE = 0.95;

export function quoteSet(set: SetLog, { days, context }: LiftStudy) {
  const day = days.find(({ work }) => work.includes(set));
  return day ? wordSetOn(set, day.date, context) : wordSets([set], context);
}

/** A record of any kind is first a best of the last few sessions, which spares reading years of most lifts. */
function beatsLately({ log, days, exercise }: LiftStudy) {
  const lately = lastDays({ ...log, count: log.count - days.length }, DAYS_TO_BEAT).flatMap(
    ({ work }) => work,
  );
  const isMatched = (set: SetLog) =>
    lately.some(
      (old) =>
        !isHarderLoad(set.weightKg, old.weightKg, exercise.loading) &&
        amountOf(old) >= amountOf(set),
    );
  return days.some(({ work }) => !work.every(isMatched));
}

export function recordOf(lift: LiftStudy, { logbook }: Study) {
  const records = beatsLately(lift) ? newRecordsOf(logbook, lift.exercise) : undefined;
  return lastOf(lift.days.flatMap(({ performance }) => records?.get(performance.session.id) ?? []));
}

export const isEstablished = ({ log, days }: LiftStudy) =>
  log.count - days.length >= LEAST_DAYS_BEFORE_RECORD;

/** A heavier weight for fewer reps is no way out of a plateau, and a hair's gain is no news. */
export function record(lift: LiftStudy, study: Study) {
  const newest = recordOf(lift, study);
  if (!newest || lift.standing.state === 'plateau') return undefined;
  const [now, before] = [newest.set, newest.previous].map((set) => strengthOf(set, newest.lift));
  const isSlight = newest.kind === 'oneRepMax' && !!now && !!before && now < LEAST_RECORD * before;
  const { unit } = lift.context;
  // A gain in weight names its unit, so that it can be restated in the other.
  const gain = wordNewRecord(newest, unit) + (newest.kind === 'reps' ? '' : ` ${unit}`);
  return !isSlight && [`${quoteSet(newest.set, lift)}, a record`, gain];
}

/** More reps than ever at a weight, where heavier had been lifted before. */
export function repRecord(lift: LiftStudy, study: Study) {
  const { log, days, exercise, context } = lift;
  if (
    !beatsLately(lift) ||
    recordOf(lift, study) ||
    !isEstablished(lift) ||
    exercise.loading !== 'external'
  )
    return undefined;
  const before = bestSetsByReps({ ...log, count: log.count - days.length });
  const beaten = bestSetsByReps(log).flatMap(({ set, date }) => {
    const old = lastOf(
      before.filter((each) => !isHarderLoad(set.weightKg, each.set.weightKg, exercise.loading)),
    );
    const isNew =
      isWithin(date, study.period) && days.some((day) => day.kind === 'full' && day.best === set);
    const isBetter =
      old &&
      amountOf(set) > amountOf(old.set) &&
      set.weightKg >= LEAST_REP_RECORD_SHARE * old.set.weightKg;
    return isNew && isBetter ? { set, date, old } : [];
  });
  const [first] = beaten;
  return (
    first && [
      `${wordSetOn(first.set, first.date, context)}, your most reps at that weight or more`,
      `Before: ${wordSetOn(first.old.set, first.old.date, context)}`,
    ]
  );
}
