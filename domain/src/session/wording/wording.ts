import { isAdjusted, REDUCED_DAYS, type LiftDay } from '../../analysis/lift-day';
import { HOUR_MS } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import type { WordingContext } from '../../coach/wording/phrases';
import { compact, lastOf } from '../../collections';
import type { Lifted } from '../../loads/lift-load';
import { platesPerSide } from '../../loads/plates';
import { fromKg, isSameWeight } from '../../loads/units';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { isCountedInReps } from '../../logbook/sets';
import { barOf, rackOf } from '../../logbook/settings';
import { isSameWork } from '../../prescription/compare';
import { floorOf } from '../../prescription/scheme';
import { topWeightOf } from '../../prescription/weights';
import type { Unit } from '../../schema/athlete';
import type { Exercise, Loading } from '../../schema/exercise';
import type { Adjustment, SessionEntry, SetLog } from '../../schema/session';
import { formatDone, formatLoad, formatSet } from '../../wording/loads';
import { countOf, formatNumber } from '../../wording/numbers';
import { formatScheme } from '../../wording/schemes';
import { sentenceCase } from '../../wording/text';
import { lastActivityOf } from '../ending';
import { repsShortOf, type SetOffer } from '../offers/set-offer';
import type { Doubt } from '../sets/doubts';
import { effortScaleOf, wordEffort } from '../sets/effort';
import { goalOf, pendingRowsOf } from '../sets/rows';
import { sharedRangeOf } from './rows';

const ADJUSTMENT_NAMES: Record<Adjustment, string> = {
  readiness: 'Fitness of the Day',
  deload: 'deload',
  light: 'light day',
  short: 'short of time',
  return: 'back from a break',
  calibration: 'estimated weight',
  moreSets: 'more sets',
  rebuild: 'rebuilding',
  extraVolume: 'extra sets',
  variation: 'variation',
};

function wordPlan({ adjustments, plan, target }: SessionEntry, context: WordingContext) {
  if (!plan || !target || !adjustments || adjustments.includes('variation')) return undefined;
  if (isSameWork(plan, target)) return undefined;
  const isSameBase = isSameWeight(plan.baseKg, target.baseKg);
  return `planned ${isSameBase ? formatScheme(plan) : formatLoad(topWeightOf(plan, context), context.unit, context.loading)}`;
}

/** What the rows cannot show: a rep range, and why today is not the plan. `Deload, planned 100 kg`. */
export function wordToday(entry: SessionEntry, context: WordingContext) {
  const { adjustments = [], plan, target = plan } = entry;
  const shared = target && sharedRangeOf(target);
  const range = shared && `${floorOf(shared)} to ${shared.reps} reps`;
  const names = adjustments.map((adjustment) => ADJUSTMENT_NAMES[adjustment]);
  const facts = [range, ...names, wordPlan(entry, context), entry.hurt && 'it hurt'];
  return sentenceCase(facts.filter(Boolean).join(', '));
}

/** Why a past day's sets are no measure of the lift: `Deload`, `It hurt`. */
export function wordSetAside({ hurt, adjustments = [] }: SessionEntry) {
  const reductions = REDUCED_DAYS.filter((each) => adjustments.includes(each));
  const facts = compact([hurt && 'it hurt', ...reductions.map((each) => ADJUSTMENT_NAMES[each])]);
  return sentenceCase(facts.join(', '));
}

/** What else was logged of a past day: `Light day, RPE 8. Elbow was sore`. */
export function wordPastDay(logbook: Logbook, { performance: { entry }, work }: LiftDay) {
  const repsLeft = lastOf(work.flatMap((set) => set.repsLeft ?? []));
  const facts = compact([
    entry.hurt && 'it hurt',
    ...(entry.adjustments ?? []).map((adjustment) => ADJUSTMENT_NAMES[adjustment]),
    repsLeft !== undefined && wordEffort(repsLeft, effortScaleOf(logbook)),
  ]);
  return [sentenceCase(facts.join(', ')), entry.note].filter(Boolean).join('. ') || undefined;
}

/** What to pick up: `20 + 10 a side` on a bar, and that a dumbbell's weight is not the pair's. */
export function wordPlates(logbook: Logbook, exercise: Exercise, weightKg: number) {
  if (exercise.loading !== 'external') return undefined;
  const [rack, bar] = [rackOf(logbook), barOf(logbook, exercise)];
  if (!bar) return exercise.equipment === 'dumbbell' ? 'Per dumbbell' : undefined;
  const plates = platesPerSide(weightKg, rack, bar);
  if (!plates)
    return fromKg(weightKg, rack.id) < bar ? 'Lighter than the bar' : 'Not with your plates';
  if (!plates.length) return 'Empty bar';
  const runs = [...new Set(plates)].map((plate) => {
    const count = plates.filter((own) => own === plate).length;
    const size = formatNumber(plate, 3);
    return count > 2 ? `${count}×${size}` : Array.from({ length: count }, () => size).join(' + ');
  });
  return `${runs.join(' + ')} a side`;
}

function leadsTo(logbook: Logbook, { harderId }: Exercise, other: Exercise): boolean {
  if (harderId === undefined) return false;
  return harderId === other.id || leadsTo(logbook, exerciseOf(logbook, harderId), other);
}

/** Where a replacement's first set comes from, and how it compares if the two are on one ladder. */
export function wordReplacement(logbook: Logbook, old: Exercise, entry: SessionEntry) {
  const exercise = exerciseOf(logbook, entry.exerciseId);
  const known = logbook.history.byExercise.has(exercise.id) ? 'From your history' : 'First time';
  const source = isAdjusted(entry, 'calibration') ? 'Estimate' : known;
  if (leadsTo(logbook, old, exercise)) return `${source}, harder`;
  return leadsTo(logbook, exercise, old) ? `${source}, easier` : source;
}

function wordResult(set: SetLog) {
  if (repsShortOf(set) > 0) return `${set.reps} of ${countOf(goalOf(set) ?? 0, 'rep')}`;
  const left = set.repsLeft ? ` with ${wordEffort(set.repsLeft, 'repsLeft')}` : '';
  return countOf(set.reps, 'rep') + left;
}

/** An offer's one line of the athlete's own numbers, and its two answers. */
export function wordSetOffer(offer: SetOffer, unit: Unit, loading: Loading) {
  const { set } = offer;
  const isRated = offer.kind === 'effort' && set.repsLeft !== undefined;
  const reason = isRated
    ? `${countOf(set.reps, 'rep')} at ${wordEffort(set.repsLeft ?? 0, 'rpe')}`
    : wordResult(set);
  if (offer.kind === 'moreRest')
    return { reason, accept: `Rest ${offer.seconds} s more`, decline: 'Keep rest' };
  if (offer.kind === 'end') {
    const why = offer.set.reps === 0 ? reason : `Second miss, ${reason}`;
    return { reason: why, accept: 'End exercise', decline: 'Carry on' };
  }
  const { from, to } = offer;
  if (isSameWeight(from.weightKg, to.weightKg))
    return { reason, accept: `Aim for ${to.reps}`, decline: `Keep ${from.reps}` };
  const load = ({ weightKg }: Lifted) => formatLoad(weightKg, unit, loading).toLowerCase();
  return { reason, accept: `Use ${load(to)}`, decline: `Keep ${load(from)}` };
}

/** The question about a set that may be a slip, what it is measured against, and the answer yes. */
export function wordDoubt({ kind, set, against }: Doubt, unit: Unit, loading: Loading) {
  const load = ({ weightKg }: Lifted) => formatLoad(weightKg, unit, loading);
  const typed = kind === 'manyReps' ? formatDone(set) : load(set);
  const reasons = {
    heavy: `Your best is ${load(against)}.`,
    light: `Today's weight is ${load(against)}.`,
    manyReps: `${isCountedInReps(set) ? 'Your best is' : 'The most so far is'} ${formatSet(against, unit, loading)}.`,
  };
  return { question: `Was it ${typed}?`, reason: reasons[kind], confirm: `Log ${typed}` };
}

/** `2 exercises, 5 sets`. */
export function wordWorkLeft({ openSessions }: Logbook, sessionId: string) {
  const performances = openSessions.get(sessionId)?.performances ?? [];
  const open = performances.map(pendingRowsOf).filter((rows) => rows.length > 0);
  return `${countOf(open.length, 'exercise')}, ${countOf(open.flat().length, 'set')}`;
}

export function wordIdleTime(logged: LoggedSession, at: number) {
  const hours = Math.floor((at - lastActivityOf(logged)) / HOUR_MS);
  return hours < 48 ? countOf(hours, 'hour') : countOf(Math.floor(hours / 24), 'day');
}
