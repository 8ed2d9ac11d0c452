import type { Lift } from '../../loads/lift-load';
import { isCountedInReps } from '../../logbook/sets';
import { strengthOf } from '../../prescription/difficulty';
import type { SetLog } from '../../schema/session';

// A slip is a set that was probably mistyped, as 425 for 225 or 33 reps for 3. It stops being one
// when it is corrected or confirmed, or when another session comes near it.

const WITNESSES = { eachSide: 6, least: 3 };
/** Of estimated 1RMs. Nobody gains that much in a session, but anybody may have an easy day. */
const FAR = { above: 1.3, below: 0.5 };
/** Without a load, one all-out set can honestly double the reps. */
const FAR_ABOVE_ON_BODY = 1.5;
/** A new lift may leap from the empty bar, so there it takes what only a wrong digit explains. */
const FAR_WHEN_NEW = { times: 5, kg: 200 };
const DIGIT = 10;
const NONE: readonly SetLog[] = [];

const strengthAsked = ({ targetWeightKg, targetReps }: SetLog, lift: Lift) =>
  strengthOf({ weightKg: targetWeightKg ?? 0, reps: targetReps ?? 0 }, lift);

/**
 * Those of `lifted` that are far from their targets and from every session near them.
 * `peakAt` gives the best estimated 1RM so many sessions later, and zero where there is none.
 */
export function slipsAmong(
  lifted: readonly SetLog[],
  peakAt: (offset: number) => number,
  lift: Lift,
) {
  const peak = peakAt(0);
  const previous = peakAt(-1);
  // Nearly every session is in line with the last, and is settled without reading further.
  if (!peak || (peak <= previous * FAR.above && peak >= previous * FAR.below)) return NONE;

  const sessions: number[] = [];
  for (let step = 1; step <= WITNESSES.eachSide; step++) sessions.push(peakAt(-step), peakAt(step));
  const isKnown = sessions.filter(Boolean).length >= WITNESSES.least;
  const asked = Math.max(...lifted.map((set) => strengthAsked(set, lift)));
  const witnesses = [...sessions, asked].filter(Boolean);
  if (!witnesses.length) return NONE;

  const doubted = lifted.filter((set) => isCountedInReps(set) && !set.confirmed);
  // Without a target, the empty bar is a light day unless a lost digit explains it.
  const isExplained = asked > 0 || peak * DIGIT <= Math.max(...witnesses) * FAR.above;
  if (isKnown && isExplained && peak < Math.min(...witnesses) * FAR.below) return doubted;
  const far = lift.loading === 'external' ? FAR.above : FAR_ABOVE_ON_BODY;
  const best = Math.max(...witnesses);
  const most = isKnown ? best * far : Math.min(best * FAR_WHEN_NEW.times, best + FAR_WHEN_NEW.kg);
  // A mistyped weight carries on to sets in which it cannot be moved at all.
  return doubted.filter(
    ({ weightKg, reps }) => strengthOf({ weightKg, reps: reps || 1 }, lift) > most,
  );
}
