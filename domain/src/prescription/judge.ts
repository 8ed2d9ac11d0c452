import { lastOf } from '../collections';
import { isHarderLoad } from '../loads/lift-load';
import type { Performance } from '../logbook/logbook';
import type { Loading, Measure } from '../schema/exercise';
import type { Prescription, SetTarget } from '../schema/prescription';
import type { SessionEntry, SetLog } from '../schema/session';
import { amountOf, measureOf } from './amount';
import { floorOf, groupAt, isAttempts, isAtTop, setCountOf } from './scheme';
import { baseFor } from './weights';

// Each set is judged against its own target, so a planned light set is never a miss.

/** `inRange` is within a rep range, but not at its top. */
export type SetVerdict = 'success' | 'inRange' | 'miss';
export type Verdict = SetVerdict | 'unfinished';

export function judgeSet(set: Pick<SetLog, Measure>, target: SetTarget): SetVerdict {
  const measure = measureOf(target);
  if (amountOf(set, measure) >= amountOf(target, measure)) return 'success';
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
  let verdict: SetVerdict = 'success';
  for (const set of sets) {
    const own = judgeSet(set, groupAt(target, set.index));
    if (own === 'success') continue;
    // A last attempt is meant to be in doubt, so a test is missed only if nothing was made.
    if (own === 'miss' && !(isAttempts(target) && sets.some(({ reps }) => reps > 0))) return own;
    verdict = 'inRange';
  }
  return sets.length < setCountOf(target) ? 'unfinished' : verdict;
}

export const easiestWeightOf = (sets: readonly SetLog[], loading: Loading) =>
  sets.reduce((a, b) => (isHarderLoad(a.weightKg, b.weightKg, loading) ? b : a)).weightKg;

/** Nothing for a performance without a plan, as an imported one is, or without a planned set. */
export function judge({ entry, sets: rows }: Performance, loading: Loading): Judgement | undefined {
  const { plan, target = plan } = entry;
  const sets = rows.filter((set) => set.validated && set.kind === 'work');
  const last = lastOf(sets);
  if (!plan || !target || !last) return undefined;
  const verdict = verdictOn(sets, target);
  const atTop = sets.filter((set) => isAtTop(groupAt(target, set.index), target));
  const first = atTop[0] ?? last;
  const topSets = atTop.length ? atTop : [last];
  // Going lighter after a miss does not change which weight was missed.
  const loadKg = verdict === 'miss' ? first.weightKg : easiestWeightOf(topSets, loading);
  const baseKg = atTop.length
    ? baseFor(target, loadKg, first.targetWeightKg ?? loadKg)
    : target.baseKg;
  return { plan, target, sets, topSets, loadKg, baseKg, verdict };
}
