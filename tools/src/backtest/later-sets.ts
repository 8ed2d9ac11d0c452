import { forecastNextSet } from '@tracker/domain/analysis/forecast';
import {
  LATER_SET_MODEL,
  laterSetOdds,
  type LaterSetModel,
} from '@tracker/domain/analysis/forecast/later-sets';
import type { Forecast } from '@tracker/domain/analysis/forecast/outcome';
import type { LiftLog } from '@tracker/domain/analysis/lift-log';
import { lastOf } from '@tracker/domain/collections';
import type { SetLog } from '@tracker/domain/schema/session';
import { errorByLog } from './figures';
import { logOf, type Trial } from './fit';
import { FIRST_CASE, logBefore, MOST_REPS, type TidyLift } from './lifts';
/** A set after its day's top set, to be forecast from earlier days and the sets before it. */
export interface SetCase {
  log: string;
  exercise: string;
  date: string;
  /** From 1, among all of the day's sets. */
  set: number;
  done: SetLog;
  today: readonly SetLog[];
  before(): LiftLog;
}

export const setCasesOf = (lift: TidyLift): SetCase[] =>
  lift.days.flatMap(({ date, sets, top, performance }, place) => {
    const { log, exercise } = lift;
    const before = () => logBefore(lift, place);
    return performance.sets.flatMap((done, index) => {
      const today = performance.sets.slice(0, index);
      const isCase =
        place >= FIRST_CASE &&
        index > sets.indexOf(top) &&
        Math.max(done.reps, lastOf(today)?.reps ?? 0) <= MOST_REPS &&
        done.weightKg >= top.weightKg / 2;
      return isCase ? { log, exercise, date, set: index + 1, done, today, before } : [];
    });
  });

const forecastFor = ({ today, done }: SetCase, log: LiftLog, model: LaterSetModel) =>
  forecastNextSet(log, { today, weightKg: done.weightKg }, model) as Forecast;

export const laterSets: Trial<SetCase, LaterSetModel, SetCase & { reps: number }> = {
  name: 'Later sets',
  model: LATER_SET_MODEL,
  likelihoodOf(one) {
    const [log, last] = [one.before(), lastOf(one.today) as SetLog];
    const { weightKg, reps } = one.done;
    return (model) => {
      const odds = laterSetOdds(log, { today: one.today, weightKg }, last, model);
      return logOf(odds(reps, reps) - odds(reps + 1, reps));
    };
  },
  predict: (one, model) => ({ ...one, reps: forecastFor(one, one.before(), model).reps }),
};

export function setFiguresOf(predictions: readonly (SetCase & { reps: number })[]) {
  const errorOf = (repsOf: (one: (typeof predictions)[number]) => number) =>
    errorByLog(
      predictions.map((one) => ({ log: one.log, reps: repsOf(one), done: one.done.reps })),
    );
  return {
    cases: predictions.length,
    error: errorOf(({ reps }) => reps),
    repeatError: errorOf(({ today }) => lastOf(today)?.reps ?? 0),
  };
}
