import type { CustomExercise, Equipment, Loading, Muscle, Pattern } from '../schema/exercise';
import { equipmentNamedBy, wordsOf } from './names/words';

type Clue = readonly [words: RegExp, pattern: Pattern, muscle: Muscle];

/** The first clue that fits wins, so "leg curl" stands before "curl". */
const CLUES: readonly Clue[] = [
  [/\bcalf\b/, 'calfRaise', 'calves'],
  [/\b(wrist|forearm)\b/, 'wrist', 'forearms'],
  [/\b(leg|nordic) curl\b|\bham raise\b/, 'kneeFlexion', 'hamstrings'],
  [/\b(leg|quad) extension\b/, 'kneeExtension', 'quads'],
  [/\bback extension\b|\bhyper/, 'backExtension', 'lowerBack'],
  [/\badduction\b/, 'hipIsolation', 'adductors'],
  [/\b(thrust|bridge)\b/, 'hipThrust', 'glutes'],
  [/\b(abduction|glute|hip extension)\b/, 'hipIsolation', 'glutes'],
  [/\b(carry|farmer)\b/, 'carry', 'forearms'],
  [/\b(lunge|split squat|stepup)\b/, 'lunge', 'quads'],
  [/\b(squat|leg press)\b/, 'squat', 'quads'],
  [/\b(deadlift|good morning|swing)\b/, 'hinge', 'hamstrings'],
  [/\b(clean|snatch|jerk)\b/, 'olympic', 'glutes'],
  [/\b(crunch|situp|plank|ab|oblique|twist|(leg|knee) raise)\b/, 'trunk', 'core'],
  [/\b(curl|bicep)\b/, 'elbowFlexion', 'biceps'],
  [/\b(dip|pushup)\b/, 'horizontalPush', 'chest'],
  [/\b(tricep|pushdown|skullcrusher|french press)\b/, 'elbowExtension', 'triceps'],
  [/\bshrug\b/, 'shrug', 'traps'],
  [/\b(rear delt|facepull|reverse( \w+)? fly)\b/, 'rearDelt', 'shoulders'],
  [/\b(raise|upright)\b/, 'shoulderRaise', 'shoulders'],
  [/\b(fly|crossover|pec)\b/, 'fly', 'chest'],
  [/\bpullover\b/, 'pullover', 'back'],
  [/\b(pullup|chinup|pulldown)\b/, 'verticalPull', 'back'],
  [/\brow\b/, 'horizontalPull', 'back'],
  [/\b(shoulder|overhead|arnold)\b.*\bpress\b/, 'verticalPush', 'shoulders'],
  [/\b(bench|(chest|incline|decline|floor)\b.*\bpress)\b/, 'horizontalPush', 'chest'],
];

const MOVES_THE_BODY = /\b(pullup|chinup|pushup|dip|situp|plank|burpee|crunch|(leg|knee) raise)\b/;
const USES_A_CABLE = /\b(pulldown|pushdown|facepull|crossover|rope)\b/;

const clueIn = (text: string) => CLUES.find(([words]) => words.test(text));

/** The movement that a name describes, if it says. */
export const guessPattern = (name: string) => clueIn(wordsOf(name).join(' '))?.[1];

export const usualLoadingOf = (equipment: Equipment | undefined): Loading =>
  equipment === 'bodyweight' ? 'bodyweight' : 'external';

/** What a name outside the catalogue tells about its exercise. What it does not tell is `other`. */
export function guessExercise(
  name: string,
): Pick<CustomExercise, 'muscle' | 'equipment' | 'loading'> {
  const words = wordsOf(name);
  const text = words.join(' ');
  const muscle = clueIn(text)?.[2] ?? 'other';
  const named = words.map(equipmentNamedBy).find(Boolean);
  if (words.includes('assisted'))
    return { muscle, equipment: named ?? 'machine', loading: 'assisted' };
  const implied = MOVES_THE_BODY.test(text)
    ? 'bodyweight'
    : USES_A_CABLE.test(text)
      ? 'cable'
      : 'other';
  const equipment = named ?? implied;
  return { muscle, equipment, loading: usualLoadingOf(equipment) };
}
