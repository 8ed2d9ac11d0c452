import { roundTo } from '../arithmetic';
import type { Outing } from '../coach/outing';
import { fullWork } from '../coach/wording/voice';
import { lastOf } from '../collections';
import { isSameWeight } from '../loads/units';
import type { Exercise } from '../schema/exercise';
import type { ReportLift } from '../schema/report';
import { formatScheme, formatSet } from '../wording/loads';
import { wordNewRecord } from '../wording/records';
import { dateText, setsText } from './figures';
import type { PeriodRecord } from './findings/records';
import { weeklyBests } from './showing';
import type { LiftStudy, Study } from './study';

export const liftRow = (
  { exercise, earlier, showings }: LiftStudy,
  lines: string[],
): ReportLift => ({
  exerciseId: exercise.id,
  name: exercise.name,
  lines,
  sparkline: weeklyBests([...earlier, ...showings]).map(({ strength }) => roundTo(strength, 1)),
});

function againstPlan(
  { unit, period }: Study,
  { verdict, loadKg, target }: Outing,
  { loading }: Exercise,
) {
  const wasMet = verdict === 'success' && isSameWeight(loadKg, target.weightKg);
  return wasMet
    ? `Met the plan of ${formatScheme(target)}`
    : `Planned ${fullWork(target, { unit, loading, today: period.last })}`;
}

/** Done against planned, or where the log has no targets, against the time before. */
export function weekRow(study: Study, lift: LiftStudy) {
  const { best, earlier, exercise } = lift;
  const previous = lastOf(weeklyBests(earlier));
  const against = best.outing
    ? againstPlan(study, best.outing, exercise)
    : previous &&
      `On ${dateText(previous.date, study)}, ${setsText(previous.sets, study, exercise)}`;
  return liftRow(lift, [setsText(best.sets, study, exercise), ...(against ? [against] : [])]);
}

export function recordRow(study: Study, record: PeriodRecord): ReportLift {
  const { lift, set, date } = record;
  const { unit } = study;
  const { loading } = lift.exercise;
  const lines = [
    `${formatSet(set, unit, loading)} on ${dateText(date, study)}`,
    wordNewRecord(record, unit, loading),
  ];
  return { ...liftRow(lift, lines), sparkline: [] };
}
