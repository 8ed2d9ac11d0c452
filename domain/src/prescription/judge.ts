import { lastOf } from '../collections';
import type { Performance } from '../logbook/logbook';
import type { Loading, Measure } from '../schema/exercise';
import type { Prescription, SetTarget } from '../schema/prescription';
import type { SessionEntry, SetLog } from '../schema/session';
import { amountOf, measureOf } from './amount';
import { easierOf } from './difficulty';
import { floorOf, isAtTop, setCountOf, targetAt } from './scheme';
import { baseFor } from './weights';

// Each set is judged against its own target, so a planned light set is never a miss.

/** `inRange` is within a rep range, but not at its top. */
export type SetVerdict = 'success' | 'inRange' | 'miss';
export type Verdict = SetVerdict | 'unfinished';

export function judgeSet(set: Pick<SetLog, Measure>, target: SetTarget): SetVerdict {
  const measure = measureOf(target);
  if (amountOf(set, measure) >= amountOf(target)) return 'success';
  return measure === 'reps' && set.reps >= floorOf(target) ? 'inRange' : 'miss';
}

/** What the day asked of an exercise. An imported one was asked nothing. */
export const askedOf = ({ plan, target = plan }: SessionEntry) => target;

/** How the planned sets of an exercise went, against that day's own targets. */
export interface Judgement {
  /** The plan entry as it stood. */
  plan: Prescription;
  target: Prescription;
  /** The planned sets that were lifted. Warm-ups and added sets never decide. */
  sets: readonly SetLog[];
  /** Those of them that were planned as heavy as the top set, or failing any, the last lifted. */
  topSets: readonly SetLog[];
  /** The weight of the top set that the verdict is about. */
  loadKg: number;
  /** The base that this weight stands for. */
  baseKg: number;
  verdict: Verdict;
}

function verdictOn(sets: readonly SetLog[], target: Prescription): Verdict {
  const verdicts = sets.map((set) => judgeSet(set, targetAt(target, set.index)));
  if (verdicts.includes('miss')) return 'miss';
  if (sets.length < setCountOf(target)) return 'unfinished';
  return verdicts.includes('inRange') ? 'inRange' : 'success';
}

export const easiestWeightOf = (sets: readonly SetLog[], loading: Loading) =>
  sets.map(({ weightKg }) => weightKg).reduce((a, b) => easierOf(a, b, loading));

/** Nothing for a performance without a plan, as an imported one is, or without a planned set. */
export function judge({ entry, sets: rows }: Performance, loading: Loading): Judgement | undefined {
  const { plan, target = plan } = entry;
  const sets = rows.filter((set) => set.validated && set.kind === 'work');
  const last = lastOf(sets);
  if (!plan || !target || !last) return undefined;
  const verdict = verdictOn(sets, target);
  const atTop = sets.filter((set) => isAtTop(targetAt(target, set.index), target));
  const [first = last] = atTop;
  const topSets = atTop.length ? atTop : [last];
  // Going lighter after a miss does not change which weight was missed.
  const loadKg = verdict === 'miss' ? first.weightKg : easiestWeightOf(topSets, loading);
  const baseKg = atTop.length
    ? baseFor(target, loadKg, first.targetWeightKg ?? loadKg)
    : target.baseKg;
  return { plan, target, sets, topSets, loadKg, baseKg, verdict };
}
