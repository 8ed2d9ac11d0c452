import { EVERY_SET_MODEL } from '@tracker/domain/analysis/odds';
import { daysBetween } from '@tracker/domain/calendar';
import { liftOn, type PlannedLift } from '@tracker/domain/coach/planned-lift';
import { outlookOf } from '@tracker/domain/coach/rules/outlook';
import type { Performance } from '@tracker/domain/logbook/logbook';
import { setCountOf, straightSets, topRepsOf } from '@tracker/domain/prescription/scheme';
import type { Prescription } from '@tracker/domain/schema/prescription';
import type { SetLog } from '@tracker/domain/schema/session';
import { areaUnderCurve, calibrationGap } from './figures';
import { logOf, type Trial } from './fit';
import { FIRST_CASE, logbookOf, type TidyDay, type TidyLift } from './lifts';
/** A day on which straight sets that had just been made were tried heavier. */
export interface OddsCase {
  log: string;
  exercise: string;
  date: string;
  made: boolean;
  /** The lift as the Summary of the day before saw it, and what was tried next. */
  lift: PlannedLift;
  next: Prescription;
}

const PLAN = { leastSets: 2, mostReps: 20, days: 3, repsShort: 2 };
const NEXT = { days: 14, least: 1.001, most: 1.1 };

const atTop = ({ sets, top }: TidyDay) => sets.filter(({ weightKg }) => weightKg === top.weightKg);
const fromTop = ({ sets, top }: TidyDay) => sets.slice(sets.indexOf(top));

/** The day as a session of `plan` at its own top weight would have stored it. */
function asPlanned({ performance, top }: TidyDay, plan: Prescription): Performance {
  const entry = {
    ...performance.entry,
    plannedId: 'lift',
    plan: { ...plan, baseKg: top.weightKg },
  };
  const sets = performance.sets
    .filter(({ weightKg }) => weightKg === top.weightKg)
    .map((set, index): SetLog =>
      index < setCountOf(plan)
        ? { ...set, index, targetReps: topRepsOf(plan), targetWeightKg: top.weightKg }
        : { ...set, index, kind: 'added' },
    );
  return { session: performance.session, entry, sets };
}

export const oddsCasesOf = ({ log, exercise, days }: TidyLift): OddsCase[] =>
  days.flatMap((day, place) => {
    const [tried, count, { reps, weightKg }] = [days[place + 1], atTop(day).length, day.top];
    const followsPlan = (each: TidyDay) =>
      atTop(each).length === count &&
      atTop(each).every((set) => set.reps <= reps) &&
      each.top.reps >= reps - PLAN.repsShort;
    const showsPlan =
      place >= FIRST_CASE &&
      count >= PLAN.leastSets &&
      reps <= PLAN.mostReps &&
      atTop(day).every((set) => set.reps === reps) &&
      days.slice(place + 1 - PLAN.days, place + 1).every(followsPlan);
    if (!showsPlan || !tried || daysBetween(day.date, tried.date) > NEXT.days) return [];
    const baseKg = tried.top.weightKg;
    const sets = fromTop(tried).slice(0, count);
    if (baseKg <= weightKg * NEXT.least || baseKg > weightKg * NEXT.most || sets.length < count)
      return [];

    const plan = { baseKg: weightKg, scheme: straightSets(count, { reps }), restSec: 0 };
    const logbook = logbookOf(days.slice(0, place + 1).map((each) => asPlanned(each, plan)));
    const ids = { id: 'lift', workoutId: 'lift', exerciseId: 'lift' };
    const lift = liftOn(logbook, { type: 'plannedExercise', ...ids, ...plan }, day.date);
    const made = sets.every((set) => set.weightKg === baseKg && set.reps >= reps);
    return { log, exercise, date: tried.date, made, lift, next: { ...plan, baseKg } };
  });

type Model = typeof EVERY_SET_MODEL;

function chanceFor({ log, exercise, date, lift, next }: OddsCase, model: Model) {
  const outlook = outlookOf(lift, next, model);
  if (!outlook) throw new Error(`No odds for ${exercise} on ${date} in ${log}.`);
  return outlook.chance;
}

export const everySet: Trial<OddsCase, Model, OddsCase & { chance: number }> = {
  name: 'Every set',
  model: EVERY_SET_MODEL,
  likelihoodOf: (one) => (model) =>
    logOf(one.made ? chanceFor(one, model) : 1 - chanceFor(one, model)),
  predict: (one, model) => ({ ...one, chance: chanceFor(one, model) }),
};

export function oddsFiguresOf(predictions: readonly (OddsCase & { chance: number })[]) {
  const scored = predictions.map(({ chance, made }) => ({ score: chance, happened: made }));
  return {
    cases: scored.length,
    odds: areaUnderCurve(scored),
    calibration: calibrationGap(scored),
  };
}
