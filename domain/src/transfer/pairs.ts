import { median } from '../arithmetic';
import { groupBy, lastOf, memoize } from '../collections';
import { bestsOf } from '../analysis/bests';
import { estimatedOneRepMax } from '../loads/one-rep-max';
import type { Logbook } from '../logbook/logbook';
import type { Equipment } from '../schema/exercise';
import type { Match } from './matches';
import type { Reading } from './reading';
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

/** Each exercise's strongest set of each session, oldest first. */
const topsIn = memoize(({ sessions }: Reading) => {
  const tops = [...sessions]
    .sort((a, b) => a.session.startedAt - b.session.startedAt)
    .flatMap(({ sets }) => [...groupBy(sets, ({ exerciseId }) => exerciseId).values()])
    .flatMap((sets) => bestsOf(sets, { loading: 'external' })?.strongest ?? []);
  return groupBy(tops, ({ exerciseId }) => exerciseId);
});

/** The file's lifts with that equipment. Strength is the usual 1RM over the catalogue's figure. */
function liftsWith(equipment: Equipment, reading: Reading, matches: readonly Match[]) {
  const own = matches.filter(({ found, target }) => (target ?? found).equipment === equipment);
  return own.flatMap(({ found: { id, name }, target }) => {
    const tops = topsIn(reading).get(id) ?? [];
    const [last, max] = [lastOf(tops), median(tops.map(estimatedOneRepMax))];
    const strength = max && target?.relativeMax ? max / target.relativeMax : undefined;
    return last ? { id, name, lastKg: last.weightKg, strength } : [];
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
  reading: Reading,
  matches: readonly Match[],
): DumbbellLift[] {
  if (reading.source === 'export') return [];
  const lifts = liftsWith('dumbbell', reading, matches);
  const barbell = usualStrength(liftsWith('barbell', reading, matches)) ?? Infinity;
  const logsPairs = (usualStrength(lifts) ?? 0) > HABIT_RATIO * barbell;
  const answers = new Map(
    importsOf(logbook)
      .flatMap(({ pairs }) => pairs)
      .reverse(),
  );
  return lifts.map(({ strength = Infinity, ...lift }) => ({
    ...lift,
    isPair: answers.get(lift.id) ?? (logsPairs && strength > LIFT_RATIO * barbell),
  }));
}

export const pairsOf = (lifts: readonly DumbbellLift[]): Pairs =>
  new Map(lifts.map(({ id, isPair }) => [id, isPair]));

/** The file with every pair's total brought to one dumbbell, which is what this app logs. */
export const perDumbbell = (reading: Reading, pairs: Pairs): Reading => ({
  ...reading,
  sessions: reading.sessions.map(({ session, sets }) => ({
    session,
    sets: sets.map((set) =>
      pairs.get(set.exerciseId) ? { ...set, weightKg: set.weightKg / 2 } : set,
    ),
  })),
});
