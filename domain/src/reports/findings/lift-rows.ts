import { wasMade } from '../../analysis/judged-day';
import { fellShort, type JudgedDay } from '../../analysis/lift-day';
import { roundTo } from '../../arithmetic';
import { fullWork } from '../../coach/wording/phrases';
import { compact, groupBy } from '../../collections';
import { isSameWeight } from '../../loads/units';
import type { ReportLift } from '../../schema/report';
import { formatScheme } from '../../wording/schemes';
import { dateText, setsText } from '../prose/figures';
import { bestShowing, placeOf, weeklyBests } from '../study/showing';
import { previousOf, type LiftStudy } from '../study/study';

export const liftRow = ({ exercise, earlier, showings }: LiftStudy, lines: string[]) =>
  ({
    exerciseId: exercise.id,
    name: exercise.name,
    lines,
    sparkline: weeklyBests([...earlier, ...showings]).map(({ strength }) => roundTo(strength, 1)),
  }) satisfies ReportLift;

function againstPlan(outing: JudgedDay, { context }: LiftStudy) {
  const { verdict, loadKg, sets, target, plan } = outing;
  if (outing.kind === 'reduced') return `A reduced day. The plan is ${fullWork(plan, context)}`;
  if (!wasMade(outing) || !isSameWeight(loadKg, target.baseKg))
    return `Planned ${fullWork(target, context)}`;
  if (verdict === 'success') return `Met the plan of ${formatScheme(target)}`;
  return `${sets.some(fellShort) ? 'Within' : 'Goals met, within'} the plan of ${formatScheme(target)}`;
}

function againstLastTime(lift: LiftStudy) {
  const previous = previousOf(lift);
  return (
    previous &&
    `On ${dateText(previous.date, lift.period)}, ${setsText(previous.work, lift.context)}`
  );
}

function doneRow(lift: LiftStudy) {
  const { work, outing } = lift.best;
  const against = outing ? againstPlan(outing, lift) : againstLastTime(lift);
  return liftRow(lift, compact([setsText(work, lift.context), against]));
}

/**
 * Done against planned, or where the log has no targets, against the time before. A lift that is
 * planned on two days has a row for each, named by its workout.
 */
export function doneRows(lift: LiftStudy) {
  const places = [...groupBy(lift.showings.filter(placeOf), placeOf)];
  if (places.length < 2) return [doneRow(lift)];
  return places.flatMap(([place, showings]) => {
    const best = bestShowing(showings);
    if (!best) return [];
    const earlier = lift.earlier.filter((each) => placeOf(each) === place);
    const name = `${lift.exercise.name}, ${best.performance.session.name}`;
    return [{ ...doneRow({ ...lift, showings, earlier, best }), name }];
  });
}
