import { lastOf } from '../../collections';
import { bestsOf } from '../../history/bests';
import { estimatedOneRepMax, isRoughEstimate } from '../../history/one-rep-max';
import { newRecordsOf, type NewRecord } from '../../history/records';
import { within } from '../../history/sessions';
import type { LocalDate } from '../../calendar';
import { isHeavier, isSameWeight } from '../../loads/units';
import { formatSet, formatWeight } from '../../wording/loads';
import { figure, say } from '../fact';
import { loadText, setsOf } from '../figures';
import type { Showing } from '../showing';
import type { LiftStudy, Study } from '../study';
import type { Reader } from './news';

/** The period's last record on a lift, against the best from before the period. */
export interface PeriodRecord extends NewRecord {
  lift: LiftStudy;
  date: LocalDate;
}

/** In its first sessions a lift sets records just by being learnt and weighed in. */
const SESSIONS_BEFORE_A_RECORD = 3;
/** A leap beyond this is a slip of the thumb, or another machine. */
export const LARGEST_BELIEVABLE_GAIN = 1.25;

/** The most telling first. */
const RECORD_KINDS = ['oneRepMax', 'load', 'reps'] as const;

const missedOn = ({ showings }: LiftStudy, date: LocalDate) =>
  showings.some((each) => each.date === date && each.outing?.verdict === 'miss');

/** What does not beat twelve weeks cannot beat all time, which spares most lifts that search. */
function beatsRecent({ exercise, earlier, showings }: LiftStudy) {
  const measures = [({ strength }: Showing) => strength, heaviestOf];
  return (
    exercise.loading !== 'external' ||
    measures.some((of) => Math.max(...showings.map(of)) > Math.max(0, ...earlier.map(of)))
  );
}

const heaviestOf = ({ performance }: Showing) =>
  bestsOf(performance.sets, 'external')?.top.weightKg ?? 0;

function isBelievable({ kind, set, previous }: NewRecord, { exercise }: LiftStudy) {
  if (exercise.loading !== 'external' || kind === 'reps') return true;
  const isFromLightSet = isRoughEstimate(set) && isHeavier(previous.weightKg, set.weightKg);
  return (
    !isFromLightSet &&
    estimatedOneRepMax(set) <= LARGEST_BELIEVABLE_GAIN * estimatedOneRepMax(previous)
  );
}

/** A record that a lifter would call one: not on a new lift, and not an estimate from a light, long set. */
export function recordIn({ logbook, period }: Study, lift: LiftStudy): PeriodRecord | undefined {
  if (!beatsRecent(lift)) return undefined;
  const bySession = newRecordsOf(logbook.history, lift.exercise);
  const settledFrom = lift.history[SESSIONS_BEFORE_A_RECORD]?.session.date;
  if (settledFrom === undefined) return undefined;
  const records = within(lift.history, period).flatMap(({ session: { id, date } }) => {
    const record = bySession.get(id);
    // A heavier weight that could not be lifted for the planned reps is a miss.
    const isMissedLoad = record?.kind === 'load' && missedOn(lift, date);
    return record && !isMissedLoad && date >= settledFrom && isBelievable(record, lift)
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
}

/** Main lifts first. */
export function recordsIn(study: Study) {
  const { lifts, mainLifts } = study;
  return [...new Set([...mainLifts, ...lifts])].flatMap((lift) => recordIn(study, lift) ?? []);
}

export const recordNews: Reader = (study, lift) => {
  const record = recordIn(study, lift);
  if (!record) return undefined;
  const { kind, set, previous } = record;
  const { unit } = study;
  const { exercise } = lift;
  const earlier =
    kind === 'load'
      ? loadText(previous.weightKg, unit, exercise)
      : formatSet(previous, unit, exercise.loading);
  const estimate =
    kind === 'oneRepMax' &&
    !isRoughEstimate(set) &&
    figure('estimate', `an estimated 1RM of ${formatWeight(estimatedOneRepMax(set), unit, 1)}`);
  return {
    weight: 80,
    verb: say`set a record`,
    detail: say`with ${setsOf([set], study, exercise)}`,
    context: say`beating ${figure('before', `your earlier ${earlier}`)}${estimate && say` for ${estimate}`}`,
  };
};
