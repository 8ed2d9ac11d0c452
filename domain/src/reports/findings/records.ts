import { estimatedOneRepMax, isRoughEstimate } from '../../history/one-rep-max';
import { newRecordsOf, type NewRecord } from '../../history/records';
import { within } from '../../history/sessions';
import type { LocalDate } from '../../calendar';
import type { LiftStudy, Study } from '../study';

/** The period's last record on a lift, against the best from before the period. */
export interface PeriodRecord extends NewRecord {
  lift: LiftStudy;
  date: LocalDate;
}

/** In its first sessions a lift sets records just by being learnt and weighed in. */
const SESSIONS_BEFORE_A_RECORD = 3;
/** A leap beyond this is a slip of the thumb or another machine. */
const LARGEST_BELIEVABLE_GAIN = 1.25;

function isBelievable({ kind, set, previous }: NewRecord) {
  if (kind === 'oneRepMax')
    return !isRoughEstimate(set) || set.weightKg >= previous.weightKg
      ? estimatedOneRepMax(set) <= LARGEST_BELIEVABLE_GAIN * estimatedOneRepMax(previous)
      : false;
  return (
    kind === 'reps' ||
    set.weightKg <= 2 * LARGEST_BELIEVABLE_GAIN * previous.weightKg ||
    previous.weightKg === 0
  );
}

/** A record that a lifter would call one: not on a new lift, and not an estimate from a light, long set. */
export function recordIn({ logbook, period }: Study, lift: LiftStudy): PeriodRecord | undefined {
  const bySession = newRecordsOf(logbook.history, lift.exercise);
  const settledFrom = lift.history[SESSIONS_BEFORE_A_RECORD]?.session.date;
  if (settledFrom === undefined) return undefined;
  const records = within(lift.history, period).flatMap(({ session: { id, date } }) => {
    const record = bySession.get(id);
    return record && date >= settledFrom && isBelievable(record) ? [{ ...record, date }] : [];
  });
  const estimates = records.filter(({ kind }) => kind === 'oneRepMax');
  const latest = (estimates.length > 0 ? estimates : records).pop();
  const first = records.find(({ kind }) => kind === latest?.kind) ?? latest;
  return latest && first && { ...latest, previous: first.previous, lift };
}

/** Main lifts first. */
export function recordsIn(study: Study) {
  const { lifts, mainLifts } = study;
  return [...new Set([...mainLifts, ...lifts])].flatMap((lift) => recordIn(study, lift) ?? []);
}
