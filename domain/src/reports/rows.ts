import { roundTo } from '../arithmetic';
import { isReduced, type Outing } from '../coach/outing';
import { fullWork } from '../coach/wording/voice';
import { groupBy, lastOf } from '../collections';
import { isSameWeight } from '../loads/units';
import type { Exercise } from '../schema/exercise';
import type { Prescription } from '../schema/plan';
import type { ReportLift } from '../schema/report';
import { formatScheme, formatSet } from '../wording/loads';
import { wordNewRecord } from '../wording/records';
import { dateText, setsText } from './figures';
import type { PeriodRecord } from './findings/records';
import { bestShowing, weeklyBests, type Showing } from './showing';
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

function againstPlan({ unit, period }: Study, outing: Outing, { loading }: Exercise) {
  const { verdict, loadKg, target, plan } = outing;
  const word = (prescription: Prescription) =>
    fullWork(prescription, { unit, loading, today: period.last });
  if (isReduced(outing)) return `A reduced day. The plan is ${word(plan)}`;
  const wasMet = verdict === 'success' && isSameWeight(loadKg, target.weightKg);
  return wasMet ? `Met the plan of ${formatScheme(target)}` : `Planned ${word(target)}`;
}

/** Done against planned, or where the log has no targets, against the time before. */
function weekRow(study: Study, lift: LiftStudy, { sets, outing }: Showing) {
  const { earlier, exercise } = lift;
  const previous = lastOf(weeklyBests(earlier));
  const against = outing
    ? againstPlan(study, outing, exercise)
    : previous &&
      `On ${dateText(previous.date, study)}, ${setsText(previous.sets, study, exercise)}`;
  return liftRow(lift, [setsText(sets, study, exercise), ...(against ? [against] : [])]);
}

const placeOf = ({ performance }: Showing) => performance.entry.plannedId;

/** A lift that is planned on two days has a row for each, named by its workout. */
export function weekRows(study: Study, lift: LiftStudy) {
  const places = [...groupBy(lift.showings.filter(placeOf), placeOf).values()];
  if (places.length < 2) return [weekRow(study, lift, lift.best)];
  return places.flatMap((showings) => {
    const best = bestShowing(showings);
    const earlier = lift.earlier.filter((each) => best && placeOf(each) === placeOf(best));
    const name = `${lift.exercise.name}, ${best?.performance.session.name}`;
    return best ? [{ ...weekRow(study, { ...lift, showings, earlier }, best), name }] : [];
  });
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
