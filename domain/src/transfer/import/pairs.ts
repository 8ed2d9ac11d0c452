import { median } from '../../arithmetic';
import { lastOf } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import type { FileReading } from '../reading';
import type { Match } from './matches';
import { mayBePair, relativeStrengthOf, topsIn } from './strength';
import { importsOf } from './undo';

/** By the id of a file's exercise: whether its weights are two dumbbells together. */
export type Pairs = ReadonlyMap<string, boolean>;

export interface DumbbellLift {
  id: string;
  name: string;
  /** Its top weight on its last day, as the file has it. */
  lastKg: number;
  isPair: boolean;
}

/** Against what the barbell lifts imply, one dumbbell stands near 1 and a pair near 2. */
const HABIT_RATIO = 1.6;
const LIFT_RATIO = 1.4;

function liftsOf(reading: FileReading, matches: readonly Match[]) {
  return matches.flatMap(({ found, target }) => {
    const { id, name } = found;
    const last = lastOf(topsIn(reading).get(id) ?? []);
    const { equipment } = target ?? found;
    return last
      ? {
          id,
          name,
          lastKg: last.weightKg,
          target,
          equipment,
          strength: relativeStrengthOf(reading, id, target),
        }
      : [];
  });
}

const usualStrength = (lifts: readonly { strength?: number }[]) =>
  median(lifts.flatMap(({ strength }) => strength ?? []));

/**
 * A file's loaded dumbbell exercises. Other apps take one dumbbell's weight or the pair's, and their
 * files do not say which. So each comes with an earlier import's answer, or else with a guess.
 */
export function dumbbellLiftsIn(
  logbook: Logbook,
  reading: FileReading,
  matches: readonly Match[],
): DumbbellLift[] {
  if (reading.source === 'export') return [];
  const all = liftsOf(reading, matches);
  const lifts = all.filter(({ equipment }) => equipment === 'dumbbell');
  const barbell = usualStrength(all.filter(({ equipment }) => equipment === 'barbell')) ?? Infinity;
  const logsPairs = (usualStrength(lifts) ?? 0) > HABIT_RATIO * barbell;
  const answers = new Map(
    importsOf(logbook)
      .flatMap(({ pairs }) => pairs)
      .reverse(),
  );
  return lifts.map(({ id, name, lastKg, target, strength = Infinity }) => ({
    id,
    name,
    lastKg,
    isPair: answers.get(id) ?? (logsPairs && mayBePair(target) && strength > LIFT_RATIO * barbell),
  }));
}

export const pairsOf = (lifts: readonly DumbbellLift[]): Pairs =>
  new Map(lifts.map(({ id, isPair }) => [id, isPair]));

/** The file with every pair's total brought to one dumbbell, which is what this app logs. */
export const perDumbbell = (reading: FileReading, pairs: Pairs): FileReading => ({
  ...reading,
  sessions: reading.sessions.map(({ session, sets }) => ({
    session,
    sets: sets.map((set) =>
      pairs.get(set.exerciseId) ? { ...set, weightKg: set.weightKg / 2 } : set,
    ),
  })),
});
