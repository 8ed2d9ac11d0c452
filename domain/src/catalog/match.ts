import { PATTERNS, type Equipment, type Exercise, type Pattern } from '../schema/exercise';
import { CATALOG } from './exercises';
import { equipmentNamedBy, wordsOf } from './names/words';

const FILLER = [
  'the',
  'with',
  'w',
  'on',
  'grip',
  'weighted',
  'alternating',
  'alternate',
  'custom',
  'timed',
];

/** Words that leave an exercise what it is, tried only when the whole name is unknown. */
const INCIDENTAL: Partial<Record<Pattern, readonly string[]>> = {
  horizontalPush: ['flat'],
  verticalPush: ['standing', 'seated'],
  horizontalPull: ['bar', 'vbar', 'v', 'close', 'neutral', 'rope', 'overhand'],
  verticalPull: ['overhand', 'bar', 'lat', 'front'],
  fly: ['flat', 'chest'],
  shoulderRaise: ['seated', 'standing', 'onearm', 'bar', 'rope'],
  rearDelt: ['seated', 'standing', 'onearm', 'rope', 'bent', 'over', 'chest', 'supported'],
  pullover: ['rope', 'bar', 'lat'],
  shrug: ['standing'],
  elbowFlexion: ['seated', 'standing', 'rope', 'straight', 'bar', 'bicep', 'kneeling'],
  elbowExtension: ['seated', 'standing', 'rope', 'straight', 'bar', 'vbar', 'overhand'],
  wrist: ['seated', 'standing'],
  kneeExtension: ['seated'],
  hipIsolation: ['seated', 'standing'],
  calfRaise: ['standing'],
  trunk: ['straight', 'rope'],
  cardio: ['slow', 'fast', 'hiit'],
};

const MACHINES: readonly Equipment[] = ['machine', 'cable'];
/** With free weights these make another exercise, as a standing dumbbell fly is. */
const INCIDENTAL_ON_MACHINES: typeof INCIDENTAL = {
  horizontalPush: ['seated'],
  horizontalPull: ['seated'],
  fly: ['seated', 'standing'],
};

/** The words that a name may add without becoming another exercise. */
export const incidentalWordsOf = ({ pattern, equipment }: Exercise) => [
  ...FILLER,
  ...(INCIDENTAL[pattern] ?? []),
  ...((MACHINES.includes(equipment) && INCIDENTAL_ON_MACHINES[pattern]) || []),
];

const without = (words: readonly string[], dropped: readonly string[]) =>
  words.filter((word) => !dropped.includes(word));

function read(name: string) {
  const words = without([...new Set(wordsOf(name))], FILLER);
  const all = words.flatMap((word) => equipmentNamedBy(word) ?? []);
  // A Smith machine and a cable station are machines too.
  const named =
    all.length > 1 && all.some((one) => one === 'smith' || one === 'cable')
      ? all.filter((one) => one !== 'machine')
      : all;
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

// Built on first use, which keeps it out of the launch.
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
