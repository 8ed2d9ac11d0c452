import type { Attempt } from '../../analysis/bests';
import { openSetAims } from '../../coach/rules/open-set';
import { compact } from '../../collections';
import { isSameWeight } from '../../loads/units';
import type { Logbook, Performance } from '../../logbook/logbook';
import { isCountedInReps } from '../../logbook/sets';
import { unitOf } from '../../logbook/settings';
import { amountOf, measureOf } from '../../prescription/amount';
import { askedOf } from '../../prescription/judge';
import { floorOf, isSameAmount, setTargetsOf, targetAt } from '../../prescription/scheme';
import type { Unit } from '../../schema/athlete';
import type { Loading } from '../../schema/exercise';
import type { Prescription, SetTarget } from '../../schema/prescription';
import type { SetLog } from '../../schema/session';
import { mayUse } from '../../tiers';
import { formatAmount, formatDone, formatSet } from '../../wording/loads';
import { formatNumber } from '../../wording/numbers';
import { formatTarget } from '../../wording/schemes';
import { effortScaleFor, wordEffort } from '../sets/effort';
import { isPending, targetOfRow } from '../sets/rows';

/** A rep range that every set has, which the heading then names once. */
export function sharedRangeOf(asked: Prescription) {
  const first = targetAt(asked, 0);
  const isShared = setTargetsOf(asked).every((target) => isSameAmount(target, first));
  return isShared && floorOf(first) < first.reps ? first : undefined;
}

/** `1 more` at the same load, `Last 100 × 5` at another, and nothing for the same set again. */
export function wordAgainstLastTime(set: Attempt, last: Attempt, unit: Unit) {
  const measure = measureOf(set);
  if (measure !== measureOf(last)) return undefined;
  const amount = isCountedInReps(last) ? last.reps : formatDone(last);
  // The figures are joined by spaces that do not break, for a narrow screen.
  if (!isSameWeight(set.weightKg, last.weightKg))
    return `Last ${formatAmount(last.weightKg, unit)}\u00a0×\u00a0${amount}`;
  const more = amountOf(set) - amountOf(last);
  if (more === 0) return undefined;
  if (measure === 'reps') return more > 0 ? `${more} more` : `${-more} fewer`;
  return `${formatDone({ reps: 1, [measure]: Math.abs(more) })} ${more > 0 ? 'more' : 'less'}`;
}

/** An eased day's percentages are of a lower base than the one that the athlete knows. */
function wordShare({ entry }: Performance, { load }: SetTarget) {
  const isPlansBase = entry.plan && askedOf(entry)?.baseKg === entry.plan.baseKg;
  return load?.of === 'base' && isPlansBase ? `${formatNumber(load.percent, 1)}%` : undefined;
}

/** A row's figures, and beside them the most telling of: its effort, its own target, last time. */
export function wordRow(
  logbook: Logbook,
  performance: Performance,
  row: SetLog,
  { loading, last }: { loading: Loading; last: SetLog | undefined },
) {
  const unit = unitOf(logbook);
  const [asked, target] = [askedOf(performance.entry), targetOfRow(performance, row)];
  const showsPlus = target?.open && !row.validated && amountOf(row) === amountOf(target);
  const isOwnAmount =
    asked &&
    target &&
    (target.open ? !showsPlus : floorOf(target) < target.reps && !sharedRangeOf(asked));
  const effort =
    row.repsLeft === undefined
      ? undefined
      : wordEffort(row.repsLeft, effortScaleFor(logbook, performance, row));
  const marks = compact([
    row.kind === 'drop' && 'Drop set',
    isOwnAmount && `of ${formatTarget(target)}`,
    effort ?? (target?.rpe !== undefined && `at RPE ${target.rpe}`),
  ]).join(', ');
  return {
    values: formatSet(row, unit, loading) + (showsPlus ? '+' : ''),
    caption:
      marks ||
      ((target && wordShare(performance, target)) ??
        (last && wordAgainstLastTime(row, last, unit))),
  };
}

const STEP_COUNTS = ['the next step', 'two', 'three', 'four', 'five'];

/** What an open set needs: `5 for the next step, 9 for a record`. Steps are for a paid tier. */
export function wordOpenSet(logbook: Logbook, performance: Performance, row: SetLog) {
  const isOpen = targetOfRow(performance, row)?.open && isPending(row) && isCountedInReps(row);
  const aims = isOpen ? openSetAims(logbook, performance, row) : undefined;
  if (!aims) return undefined;
  const { session, entry } = performance;
  const moves = !entry.hurt && mayUse(logbook, 'progression', session.startedAt);
  const steps = (moves ? aims.forSteps : [])
    .slice(0, STEP_COUNTS.length)
    .map((reps, place) => `${reps} for ${STEP_COUNTS[place]}`);
  const needs = compact([
    ...steps,
    aims.forRecord !== undefined && `${aims.forRecord} for a record`,
  ]);
  return needs.length ? `Reps: ${needs.join(', ')}` : 'As many reps as possible';
}
