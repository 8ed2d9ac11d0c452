import { isMiss, openSetOf, planAsLifted, wasMade } from '../../analysis/judged-day';
import { isSetAside, wasAdjusted, type JudgedDay } from '../../analysis/lift-day';
import { strengthNow } from '../../analysis/strength';
import type { LocalDate } from '../../calendar';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { epleyFactor, estimatedOneRepMax } from '../../loads/one-rep-max';
import { fromKg, isSameWeight, toKg } from '../../loads/units';
import { eased } from '../../prescription/adjust';
import { isSameWork } from '../../prescription/compare';
import { easierOf, nextHarder } from '../../prescription/difficulty';
import { judgeSet } from '../../prescription/judge';
import { liftsItsBase, topIndexOf, topTargetOf } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { roundFor } from '../../program/schedule/place';
import { INTERVENTIONS } from '../../schema/decision';
import { MOST_RPE } from '../../schema/prescription';
import type { Rule, Step } from '../../schema/program';
import type { SetLog } from '../../schema/session';
import type { Proposal } from '../offers/offers';
import { resultOf } from '../offers/result';
import { endsBlock, inNextWeek, lastAccepted, type PlannedLift } from '../planned-lift';
import { afterSteps, movedTo, raised } from './base-steps';
import { earnedBase } from './progression';

// A program's own rule gives the standard suggestion in place of the usual one. Like that one, it
// changes nothing until it is accepted.

type RuleOf<Kind> = Extract<Rule, { kind: Kind }>;

const CYCLE_RESET_PERCENT = 10;
const FIVE_REPS = 5;

/** A day that was eased for any reason moves no base or stage. */
const wasAsPlanned = (day: JudgedDay) =>
  !isSetAside(day) && !wasAdjusted(day, 'return', ...INTERVENTIONS);

/** It was lifted no lighter than it was asked. */
const wasAtWeight = ({ weightKg, targetWeightKg = weightKg }: SetLog, { loading }: LiftSetup) =>
  !isHarderLoad(targetWeightKg, weightKg, loading);

const roundOf = ({ performance }: JudgedDay) => performance.session.round;

/** The lift's last week of the cycle is behind it, or the athlete has left its deload out. */
function endsCycle(lift: PlannedLift, day: JudgedDay, today: LocalDate) {
  const next = roundFor(lift.logbook, lift.planned.workoutId, today);
  return (
    inNextWeek(lift).week <= lift.week ||
    (endsBlock(lift) && next.cycle > (roundOf(day)?.cycle ?? 0))
  );
}

function byCycle(lift: PlannedLift, day: JudgedDay, step: Step): Proposal | undefined {
  const { plan, setup } = lift;
  const tries = lift.days.filter(
    (each) =>
      wasAsPlanned(each) &&
      roundOf(each)?.cycle === roundOf(day)?.cycle &&
      isSameWeight(each.plan.baseKg, plan.baseKg),
  );
  for (const each of tries) {
    const open = openSetOf(each);
    if (!open || open.set.reps >= open.target.reps) continue;
    const unit = setup.rack.id;
    const baseKg = toKg(fromKg(plan.baseKg * (1 - CYCLE_RESET_PERCENT / 100), unit), unit);
    const lower = liftsItsBase(plan)
      ? eased(plan, CYCLE_RESET_PERCENT, setup)
      : { ...plan, baseKg };
    const week = roundOf(each)?.week ?? 0;
    return {
      terms: { kind: 'lowerBase', plan: lower },
      reason: { kind: 'openSetShort', reps: open.set.reps, of: open.target.reps, week },
    };
  }
  const isEarned = tries.some((each) => openSetOf(each) ?? wasMade(each));
  return isEarned
    ? { terms: raised(plan, step, 1, setup), reason: { kind: 'cycleMade' } }
    : undefined;
}

function byOpenSet(
  { plan, setup }: PlannedLift,
  day: JudgedDay,
  { step, reps }: RuleOf<'openSet'>,
): Proposal | undefined {
  const set = openSetOf(day)?.set;
  const count =
    set && wasAtWeight(set, setup) ? reps.filter((least) => set.reps >= least).length : 0;
  if (!set || !count) return undefined;
  const from = liftsItsBase(plan) ? planAsLifted(day) : plan;
  return { terms: raised(from, step, count, setup), reason: { kind: 'openSet', set } };
}

/** The base at which the first stage was last begun. */
function lastStartOf(lift: PlannedLift) {
  const firstKg = lift.decisions[0]?.offer.before.baseKg ?? lift.plan.baseKg;
  return lastAccepted(lift, ['restart'])?.offer.plan.baseKg ?? firstKg;
}

function restartKgOf(lift: PlannedLift, day: JudgedDay, { restart }: RuleOf<'stages'>) {
  const { setup } = lift;
  if (restart.from === 'lastStart')
    return afterSteps(lastStartOf(lift), 'small', restart.smallSteps, setup);
  const best = strengthNow(lift)?.from.best ?? day.top;
  const fiveRepKg = estimatedOneRepMax(best) / epleyFactor(FIVE_REPS);
  return easierOf((fiveRepKg * restart.percent) / 100, day.baseKg, setup.loading);
}

function byStages(lift: PlannedLift, day: JudgedDay, rule: RuleOf<'stages'>): Proposal | undefined {
  const { plan, setup } = lift;
  if (!isMiss(day)) {
    const baseKg = earnedBase(day, setup);
    if (baseKg === undefined) return undefined;
    return { terms: raised({ ...plan, baseKg }, rule.step, 1, setup), reason: resultOf(lift, day) };
  }
  const stage = rule.stages.findIndex((scheme) => isSameWork({ ...plan, scheme }, plan));
  const [first = plan.scheme, next] = [rule.stages[0], rule.stages[stage + 1]];
  if (next)
    return {
      terms: { kind: 'nextStage', plan: { ...plan, scheme: next } },
      reason: resultOf(lift, day),
    };
  const baseKg = setup.grid.nearest(restartKgOf(lift, day, rule));
  return {
    terms: { kind: 'restart', plan: { ...plan, baseKg, scheme: first } },
    reason: { kind: 'lastStageMissed' },
  };
}

const topSetIn = ({ sets, target }: JudgedDay) =>
  sets.find(({ index }) => index === topIndexOf(target));

/** On a light bar a few percent round to nothing, and the base still takes the next weight. */
function byTopSet({ plan, setup }: PlannedLift, day: JudgedDay): Proposal | undefined {
  const set = topSetIn(day);
  if (!set || !wasAtWeight(set, setup) || judgeSet(set, topTargetOf(day.target)) !== 'success')
    return undefined;
  const isAbove = isHarderLoad(set.weightKg, plan.baseKg, setup.loading);
  const baseKg = isAbove ? set.weightKg : nextHarder(plan.baseKg, setup);
  return {
    terms: { kind: 'increase', plan: { ...plan, baseKg } },
    reason: { kind: 'topSet', set },
  };
}

/** A top set that went as planned says nothing new, so a whole cycle of them earns a small step. */
function byEffort(lift: PlannedLift, day: JudgedDay): Proposal | undefined {
  const { plan, setup } = lift;
  const set = topSetIn(day);
  if (!set) return undefined;
  const { rpe = MOST_RPE, reps } = topTargetOf(day.target);
  const left = set.repsLeft ?? (set.reps < reps ? 0 : MOST_RPE - rpe);
  const rated = set.repsLeft === undefined ? undefined : MOST_RPE - set.repsLeft;
  const reason = { kind: 'topSet', set, rpe: rated } as const;
  const wentAsPlanned =
    set.reps + left === reps + MOST_RPE - rpe &&
    isSameWeight(set.weightKg, set.targetWeightKg ?? 0);
  if (wentAsPlanned)
    return endsBlock(lift) ? { terms: raised(plan, 'small', 1, setup), reason } : undefined;
  const terms = movedTo(plan, estimatedOneRepMax({ ...set, reps: set.reps + left }), setup);
  return terms && { terms, reason };
}

/** The best attempt is the new max. It is a lower one only where a heavier attempt failed. */
function byAttempts({ plan, setup }: PlannedLift, { top, sets }: JudgedDay): Proposal | undefined {
  const terms = top.reps > 0 ? movedTo(plan, top.weightKg, setup) : undefined;
  const metLimit = sets.some((set) => isHarderLoad(set.weightKg, top.weightKg, setup.loading));
  return terms && (terms.kind === 'increase' || metLimit)
    ? { terms, reason: { kind: 'topSet', set: top } }
    : undefined;
}

/** What the lift's own rule makes of its latest day. */
export function ruledStep(lift: PlannedLift, today: LocalDate): Proposal | undefined {
  const [{ rule }, day] = [lift.planned, lastOf(lift.days)];
  if (!rule || !day) return undefined;
  if (rule.kind === 'cycle')
    return endsCycle(lift, day, today) ? byCycle(lift, day, rule.step) : undefined;
  if (!wasAsPlanned(day)) return undefined;
  switch (rule.kind) {
    case 'openSet':
      return byOpenSet(lift, day, rule);
    case 'stages':
      return byStages(lift, day, rule);
    case 'topSet':
      return byTopSet(lift, day);
    case 'effort':
      return byEffort(lift, day);
    case 'attempts':
      return byAttempts(lift, day);
    default:
      return undefined;
  }
}
