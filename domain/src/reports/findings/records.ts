import { load } from '../../coach/wording/phrases';
import { compact, lastOf, memoize } from '../../collections';
import { estimatedOneRepMax, isRoughEstimate } from '../../loads/one-rep-max';
import { newRecordsOf, type NewRecord } from '../../analysis/records';
import { within } from '../../logbook/sessions';
import type { LocalDate } from '../../calendar';
import { isHeavier, isSameWeight } from '../../loads/units';
import { formatWeight } from '../../wording/loads';
import { figure, say } from '../prose/fact';
import { setsText, withSets } from '../prose/figures';
import type { Showing } from '../study/showing';
import type { LiftStudy, Study } from '../study/study';
import type { Reader } from './news';

/** The period's last record on a lift, against the best from before the period. */
export interface PeriodRecord extends Omit<NewRecord, 'lift'> {
  lift: LiftStudy;
  date: LocalDate;
}

/** In its first sessions a lift sets records just by being learnt and weighed in. */
const SESSIONS_BEFORE_A_RECORD = 3;
/** A leap beyond this is another machine, or another way to do the lift. */
export const LARGEST_BELIEVABLE_GAIN = 1.25;

/** The most telling first. */
const RECORD_KINDS = ['oneRepMax', 'load', 'reps'] as const;

const missedOn = ({ showings }: LiftStudy, date: LocalDate) =>
  showings.some((each) => each.date === date && each.outing?.verdict === 'miss');

const heaviestOf = ({ work }: Showing) => Math.max(...work.map(({ weightKg }) => weightKg));

/** What does not beat twelve weeks cannot beat all time, which spares most lifts that search. */
function beatsRecent({ exercise, earlier, showings }: LiftStudy) {
  const measures = [({ strength }: Showing) => strength, heaviestOf];
  return (
    exercise.loading !== 'external' ||
    measures.some((of) => Math.max(...showings.map(of)) > Math.max(0, ...earlier.map(of)))
  );
}

function isBelievable({ kind, set, previous }: NewRecord, { exercise }: LiftStudy) {
  if (exercise.loading !== 'external' || kind === 'reps') return true;
  const isFromLightSet = isRoughEstimate(set) && isHeavier(previous.weightKg, set.weightKg);
  return (
    !isFromLightSet &&
    estimatedOneRepMax(set) <= LARGEST_BELIEVABLE_GAIN * estimatedOneRepMax(previous)
  );
}

/** A record that a lifter would call one: not on a new lift, and not an estimate from a light, long set. */
export const recordIn = memoize((lift: LiftStudy): PeriodRecord | undefined => {
  const { logbook, period } = lift;
  if (!beatsRecent(lift)) return undefined;
  const bySession = newRecordsOf(logbook, lift.exercise);
  const settledFrom = lift.history[SESSIONS_BEFORE_A_RECORD]?.session.date;
  if (settledFrom === undefined) return undefined;
  const records = within(lift.history, period).flatMap(({ session: { id, date } }) => {
    const record = bySession.get(id);
    // A heavier weight that could not be lifted for the planned reps is a miss.
    const isMissedLoad = record?.kind === 'load' && missedOn(lift, date);
    const isSlip = lift.showings.some(({ slip }) => slip && slip === record?.set);
    return record && !isMissedLoad && !isSlip && date >= settledFrom && isBelievable(record, lift)
      ? [{ ...record, date }]
      : [];
  });
  const [latest] = RECORD_KINDS.flatMap(
    (kind) => lastOf(records.filter((each) => each.kind === kind)) ?? [],
  );
  // More reps are a gain only at one load.
  const first = records.find(
    ({ kind, set }) =>
      kind === latest?.kind && (kind !== 'reps' || isSameWeight(set.weightKg, latest.set.weightKg)),
  );
  return latest && first && { ...latest, previous: first.previous, lift };
});

/** Main lifts first. */
export const recordsIn = ({ lifts, mainLifts }: Study) =>
  compact([...new Set([...mainLifts, ...lifts])].map(recordIn));

export const recordNews: Reader = (lift) => {
  const record = recordIn(lift);
  if (!record) return undefined;
  const { kind, set, previous } = record;
  const { context } = lift;
  const earlier =
    kind === 'load' ? load(previous.weightKg, context) : setsText([previous], context);
  const estimate =
    kind === 'oneRepMax' &&
    !isRoughEstimate(set) &&
    figure(
      'estimate',
      `an estimated 1RM of ${formatWeight(estimatedOneRepMax(set), context.unit, 1)}`,
    );
  return {
    kind: 'record',
    weight: 80,
    verb: say`set a record`,
    detail: withSets([set], context),
    context: say`beating ${figure('before', `your earlier ${earlier}`)}${estimate && say` for ${estimate}`}`,
  };
};
