import { roundTo } from '../arithmetic';
import { fullWork } from '../coach/wording/voice';
import { lastOf } from '../collections';
import type { ReportLift } from '../schema/report';
import { formatSet, formatSets } from '../wording/loads';
import { dateText } from './figures';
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

/** Done against planned, or where the log has no targets, against the time before. */
export function weekRow(study: Study, lift: LiftStudy) {
  const { unit, period } = study;
  const { best, earlier, exercise } = lift;
  const { loading } = exercise;
  const previous = lastOf(weeklyBests(earlier));
  const against = best.outing
    ? `Planned ${fullWork(best.outing.target, { unit, loading, today: period.last })}`
    : previous &&
      `On ${dateText(previous.date, study)}, ${formatSets(previous.sets, unit, loading)}`;
  return liftRow(lift, [formatSets(best.sets, unit, loading), ...(against ? [against] : [])]);
}

export function recordRow(study: Study, { lift, set, previous, date }: PeriodRecord): ReportLift {
  const word = (each: typeof set) => formatSet(each, study.unit, lift.exercise.loading);
  const lines = [
    `${word(set)} on ${dateText(date, study)}`,
    `The best before was ${word(previous)}`,
  ];
  return { ...liftRow(lift, lines), sparkline: [] };
}
