import { PATTERNS, type Equipment, type Exercise, type Pattern } from '../schema/exercise';
import { CATALOG } from './exercises';
import { equipmentNamedBy, wordsOf } from './words';

const FILLER = ['the', 'with', 'w', 'on', 'grip', 'weighted', 'alternating', 'alternate', 'custom'];

/** Words that leave an exercise what it is, tried only when the whole name is unknown. */
const INCIDENTAL: Partial<Record<Pattern, readonly string[]>> = {
  horizontalPush: ['flat'],
  verticalPush: ['standing', 'seated'],
  horizontalPull: ['bar', 'vbar', 'v', 'close', 'neutral'],
  verticalPull: ['overhand', 'bar'],
  fly: ['flat'],
  shoulderRaise: ['seated', 'standing', 'onearm', 'bar'],
  rearDelt: ['seated', 'standing', 'onearm', 'rope', 'bent', 'over', 'chest', 'supported'],
  pullover: ['rope', 'bar'],
  shrug: ['standing'],
  elbowFlexion: ['seated', 'standing', 'rope', 'straight', 'bar', 'bicep', 'kneeling'],
  elbowExtension: ['seated', 'standing', 'rope', 'straight', 'bar', 'vbar', 'overhand'],
  wrist: ['seated', 'standing'],
  kneeExtension: ['seated'],
  hipIsolation: ['seated', 'standing'],
  calfRaise: ['standing'],
  trunk: ['straight', 'rope'],
};

const MACHINES: readonly Equipment[] = ['machine', 'cable'];
/** With free weights these make another exercise, as a standing dumbbell fly is. */
const INCIDENTAL_ON_MACHINES: typeof INCIDENTAL = {
  horizontalPull: ['seated'],
  fly: ['seated', 'standing'],
};

const without = (words: readonly string[], dropped: readonly string[]) =>
  words.filter((word) => !dropped.includes(word));

function read(name: string) {
  const words = without([...new Set(wordsOf(name))], FILLER);
  const named = words.flatMap((word) => equipmentNamedBy(word) ?? []);
  return {
    movement: words.filter((word) => !equipmentNamedBy(word)).sort(),
    equipment: !named.length && words.includes('rope') ? (['cable'] as const) : named,
  };
}

const keyOf = (movement: readonly string[], equipment: readonly Equipment[]) =>
  `${movement.join(' ')}|${equipment.join(' ')}`;

/** Every reading under which an entry is known: with its equipment, and bare if it is named so. */
function matchKeysOf({ name, aliases, equipment, loading }: Exercise) {
  return [name, ...aliases]
    .map(read)
    .flatMap((reading) => [
      keyOf(reading.movement, reading.equipment),
      keyOf(reading.movement, [loading === 'bodyweight' ? 'bodyweight' : equipment]),
    ]);
}

// Built on first use, since only an import needs it.
let index: ReadonlyMap<string, Exercise> | undefined;

function find(movement: readonly string[], equipment: readonly Equipment[]) {
  index ??= new Map(CATALOG.flatMap((entry) => matchKeysOf(entry).map((key) => [key, entry])));
  return index.get(keyOf(movement, equipment));
}

function findLoosely(movement: readonly string[], equipment: readonly Equipment[]) {
  const exact = find(movement, equipment);
  if (exact) return exact;
  for (const pattern of PATTERNS) {
    const rest = without(movement, INCIDENTAL[pattern] ?? []);
    const free = find(rest, equipment);
    if (free?.pattern === pattern) return free;
    const guided = find(without(rest, INCIDENTAL_ON_MACHINES[pattern] ?? []), equipment);
    if (guided?.pattern === pattern && MACHINES.includes(guided.equipment)) return guided;
  }
  return undefined;
}

/**
 * The catalogue entry that another app's name stands for. Every word must be accounted for and the
 * equipment must agree, since a wrong match mixes two lifts' histories and no match costs nothing.
 */
export function matchExercise(name: string): Exercise | undefined {
  const { movement, equipment } = read(name);
  // Few machines have an entry of their own for the plate-loaded kind.
  return (
    findLoosely(movement, equipment) ?? findLoosely(without(movement, ['plateloaded']), equipment)
  );
}
