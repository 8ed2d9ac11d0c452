import { showsLimit } from '../../analysis/lift-day';
import { strengthNow, USUAL_SCATTER } from '../../analysis/strength';
import { lastOf } from '../../collections';
import { epleyFactor } from '../../loads/one-rep-max';
import type { SetGroup } from '../../schema/prescription';
import type { PlannedLift } from '../planned-lift';
import type { Reason } from '../reason';

/** An opener that is all but certain, a likely second, and a third at even odds. */
const WANTED_CHANCES = [0.99, 0.9, 0.5];
/** Training hides about this much strength under fatigue, which the taper takes away. */
const AFTER_TAPER = 1.02;
/** The athlete peaked for their goal, so it takes the third attempt at worse than even odds. */
const LEAST_CHANCE_OF_GOAL = 0.25;
/** The logistic curve whose deviation is one. */
const LOGISTIC = Math.PI / Math.sqrt(3);

/** A block of sets short of failure shows only a floor, so the planned max stands unless a limit belied it. */
function likelyMaxOf(lift: PlannedLift) {
  const strength = strengthNow(lift);
  const plannedKg = lift.plan.baseKg;
  if (!strength) return plannedKg;
  const singleKg = strength.kg / epleyFactor(1);
  return showsLimit(strength.from.best) ? singleKg : Math.max(singleKg, plannedKg);
}

/** A test day's singles, each chosen for its odds, and each heavier than the last. */
export function attemptsOf(lift: PlannedLift) {
  const { planned, plan, setup } = lift;
  if (planned.rule?.kind !== 'attempts' || setup.loading !== 'external') return undefined;
  const maxKg = likelyMaxOf(lift) * AFTER_TAPER;
  const chanceAt = (kg: number) =>
    1 / (1 + Math.exp((LOGISTIC * (kg / maxKg - 1)) / USUAL_SCATTER));
  const weightsKg: number[] = [];
  for (const chance of WANTED_CHANCES) {
    const wantedKg = maxKg * (1 + (USUAL_SCATTER * Math.log(1 / chance - 1)) / LOGISTIC);
    const lastKg = lastOf(weightsKg);
    weightsKg.push(Math.max(setup.grid.nearest(wantedKg), lastKg ? setup.grid.above(lastKg) : 0));
  }
  const goalKg = lift.logbook.tables.liftGoal.get(planned.exerciseId)?.weightKg ?? 0;
  const aimKg = setup.grid.holds(goalKg) ? setup.grid.nearest(goalKg) : setup.grid.above(goalKg);
  const baseKg = Math.max(...weightsKg, chanceAt(aimKg) >= LEAST_CHANCE_OF_GOAL ? aimKg : 0);
  weightsKg.splice(-1, 1, baseKg);
  const scheme = weightsKg.map((weightKg): SetGroup => ({
    count: 1,
    reps: 1,
    ...(weightKg < baseKg && { load: { of: 'fixed', weightKg } }),
  }));
  const reason: Reason = { kind: 'attempts', chances: weightsKg.map(chanceAt) };
  return { prescription: { ...plan, baseKg, scheme }, reason };
}
