import type { Equipment, Exercise, Pattern } from '../schema/exercise';
import { CATALOG } from './exercises';
import { equipmentNamedBy, wordsOf } from './words';

const FILLER = new Set(['the', 'with', 'w', 'on', 'grip', 'weighted', 'alternating', 'alternate']);

/** Words that leave an exercise what it is, tried only when the whole name is unknown. */
const INCIDENTAL: Partial<Record<Pattern, readonly string[]>> = {
  horizontalPush: ['flat'],
  verticalPush: ['standing', 'seated'],
  horizontalPull: ['seated', 'bar', 'vbar', 'v', 'close', 'neutral'],
  verticalPull: ['overhand', 'bar'],
  fly: ['flat', 'seated', 'standing'],
  shoulderRaise: ['seated', 'standing', 'onearm', 'bar'],
  rearDelt: ['seated', 'standing', 'rope', 'bent', 'over', 'chest', 'supported'],
  pullover: ['rope', 'bar'],
  shrug: ['standing'],
  elbowFlexion: ['seated', 'standing', 'rope', 'straight', 'bar', 'bicep', 'kneeling'],
  elbowExtension: ['seated', 'standing', 'rope', 'straight', 'bar', 'vbar', 'overhand'],
  wrist: ['seated'],
  kneeExtension: ['seated'],
  hipIsolation: ['seated'],
  calfRaise: ['standing'],
  trunk: ['straight', 'rope'],
};

function read(name: string) {
  const words = [...new Set(wordsOf(name))].filter((word) => !FILLER.has(word));
  return {
    movement: words.filter((word) => !equipmentNamedBy(word)).sort(),
    equipment: words.flatMap((word) => equipmentNamedBy(word) ?? []),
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

/**
 * The catalogue entry that another app's name stands for. Every word must be accounted for and the
 * equipment must agree, since a wrong match mixes two lifts' histories and no match costs nothing.
 */
export function matchExercise(name: string): Exercise | undefined {
  const { movement, equipment } = read(name);
  const exact = find(movement, equipment);
  if (exact) return exact;
  for (const [pattern, incidental] of Object.entries(INCIDENTAL)) {
    const near = find(
      movement.filter((word) => !incidental.includes(word)),
      equipment,
    );
    if (near?.pattern === pattern) return near;
  }
  return undefined;
}
