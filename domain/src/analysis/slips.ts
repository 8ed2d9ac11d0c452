import { memoize } from '../collections';
import type { Performance } from '../logbook/logbook';
import { liftedSets } from '../logbook/sets';
import type { SetLog } from '../schema/session';
import { strengthOf } from '../prescription/difficulty';
import type { Lift } from '../loads/lift-load';

// A slip is a set that was probably mistyped, as 425 for 225 or 33 reps for 3. Nothing marks it: it
// stops being one when it is corrected, or when another session comes near it.

const WITNESSES = { eachSide: 6, least: 3 };
/** Of estimated 1RMs. Nobody gains that much in a session, but anybody may have an easy day. */
const FAR = { above: 1.3, below: 0.5 };
/** Without a load, one all-out set can honestly double the reps. */
const FAR_ABOVE_ON_BODY = 1.5;
const NONE: readonly SetLog[] = [];

const liftedIn = memoize(liftedSets);

function peakOf(performance: Performance, lift: Lift) {
  let peak = 0;
  for (const set of liftedIn(performance)) peak = Math.max(peak, strengthOf(set, lift));
  return peak;
}

const isInLine = (peak: number, other: number) =>
  peak <= other * FAR.above && peak >= other * FAR.below;

/** The sets of `history[place]` that are far from its target and from every session near it, up to `end`. */
export function slipsAt(
  history: readonly Performance[],
  place: number,
  lift: Lift,
  end = history.length,
) {
  const [own, previous] = [history[place], history[place - 1]];
  const peak = own ? peakOf(own, lift) : 0;
  // Nearly every session is in line with the last, and is settled without reading further.
  if (!own || !peak || (previous && isInLine(peak, peakOf(previous, lift)))) return NONE;

  const witnesses = history
    .slice(Math.max(0, place - WITNESSES.eachSide), Math.min(end, place + WITNESSES.eachSide + 1))
    .flatMap((other) => (other !== own && peakOf(other, lift)) || []);
  if (witnesses.length < WITNESSES.least) return NONE;
  for (const { targetWeightKg: weightKg, targetReps: reps } of own.sets)
    if (weightKg !== undefined && reps) witnesses.push(strengthOf({ weightKg, reps }, lift));

  if (peak < Math.min(...witnesses) * FAR.below) return liftedIn(own);
  const most =
    Math.max(...witnesses) * (lift.loading === 'external' ? FAR.above : FAR_ABOVE_ON_BODY);
  // A mistyped weight carries on to sets in which it cannot be moved at all.
  return liftedIn(own).filter(
    ({ weightKg, reps }) => strengthOf({ weightKg, reps: reps || 1 }, lift) > most,
  );
}

/** The lifted sets of `history[place]`, without its slips. */
export function soundSetsAt(
  history: readonly Performance[],
  place: number,
  lift: Lift,
  end?: number,
) {
  const performance = history[place];
  const sets = performance ? liftedIn(performance) : NONE;
  const slips = slipsAt(history, place, lift, end);
  return slips.length ? sets.filter((set) => !slips.includes(set)) : sets;
}
