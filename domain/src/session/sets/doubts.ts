import { bestsOf, type Attempt, type Bests } from '../../analysis/bests';
import { personalRecordOf } from '../../analysis/records';
import { compact, maxBy } from '../../collections';
import type { Lifted } from '../../loads/lift-load';
import { isHeavier } from '../../loads/units';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { allSets, isCountedInReps, wasLifted } from '../../logbook/sets';
import { measureOf, amountOf } from '../../prescription/amount';
import { strengthOf } from '../../prescription/difficulty';
import { setupOf, type LiftSetup } from '../../prescription/setup';
import type { SetLog } from '../../schema/session';

/** A set that is so far from `against` that it may be a slip of the thumb. */
export interface Doubt {
  kind: 'heavy' | 'light' | 'manyReps';
  set: SetLog;
  against: Attempt;
}

interface Known {
  setup: LiftSetup;
  bests: Bests | undefined;
  /** The row before anything was typed into it. */
  row: SetLog;
  /** That row and today's lifted sets: what the app asked for, or the athlete has stood by. */
  trusted: readonly SetLog[];
}

const SUSPICIOUS_GAIN = 1.2;
const SUSPICIOUS_SHARE = 0.5;
/** A hold can double on a good day, and a stray digit makes it ten times as long. */
const SUSPICIOUS_LENGTH = 3;

function tooHeavy(set: SetLog, { setup, bests, trusted }: Known): Doubt | undefined {
  const bestKg = bests?.top.weightKg;
  if (!bestKg || setup.loading === 'assisted') return undefined;
  const limits = [bestKg * SUSPICIOUS_GAIN, setup.grid.above(bestKg)];
  const mostKg = Math.max(...limits, ...trusted.map(({ weightKg }) => weightKg));
  return isHeavier(set.weightKg, mostKg) ? { kind: 'heavy', set, against: bests.top } : undefined;
}

/** Leaving off a belt's weight, or the assistance, is ordinary. */
function tooLight(set: SetLog, { setup, row, trusted }: Known): Doubt | undefined {
  if (setup.loading !== 'external' || set.kind === 'drop') return undefined;
  const lightestKg = Math.min(...trusted.map(({ weightKg }) => weightKg));
  const leastKg = Math.min(lightestKg * SUSPICIOUS_SHARE, setup.grid.below(lightestKg));
  return isHeavier(leastKg, set.weightKg) ? { kind: 'light', set, against: row } : undefined;
}

function tooManyReps(set: SetLog, { setup, bests, row }: Known): Doubt | undefined {
  const strength = (lifted: Lifted) => strengthOf(lifted, setup);
  const records = compact([bests?.top, bests?.strongest, bests?.unloaded]);
  const against = maxBy(records, strength);
  if (!against) return undefined;
  const expected = Math.max(strength(against), strength({ ...set, reps: Math.max(1, row.reps) }));
  return strength(set) > expected * SUSPICIOUS_GAIN
    ? { kind: 'manyReps', set, against }
    : undefined;
}

function tooLong(set: SetLog, { bests, trusted }: Known): Doubt | undefined {
  const against = maxBy([...trusted, ...compact([bests?.longest])], (own) =>
    amountOf(own, measureOf(set)),
  );
  const most = against ? amountOf(against, measureOf(set)) : 0;
  return against && most > 0 && amountOf(set) > SUSPICIOUS_LENGTH * most
    ? { kind: 'manyReps', set, against }
    : undefined;
}

/** What to ask before `set` is stored. Today's sets count, so nothing is questioned twice. */
export function doubtAbout(logbook: Logbook, logged: LoggedSession, set: SetLog) {
  const setup = setupOf(logbook, set.exerciseId, logged.session.date);
  const today = allSets(logged).filter(({ exerciseId }) => exerciseId === set.exerciseId);
  const row = today.find(({ id }) => id === set.id) ?? set;
  const known: Known = {
    setup,
    bests: bestsOf(today, setup, personalRecordOf(logbook, setup.exercise)),
    row,
    trusted: [row, ...today.filter(wasLifted)],
  };
  const tooMuch = isCountedInReps(set) ? tooManyReps : tooLong;
  return tooHeavy(set, known) ?? tooLight(set, known) ?? tooMuch(set, known);
}
