import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runCommand } from '../command';
import {
  averageOf,
  bestSetChangeOf,
  compare,
  meetsTargets,
  missRatioOf,
  TARGETS,
  type Comparison,
} from './compare';
import { diaryOf } from './diary';
import { LIFTERS } from './lifters';

const NAMES = Object.keys(LIFTERS) as (keyof typeof LIFTERS)[];
const count = (name: string) => z.coerce.number(`--${name} takes a whole number`).int().min(1);
const options = z.object({
  seeds: count('seeds').default(3),
  seed: count('seed').default(1),
  diary: z.enum(NAMES, `--diary takes one of ${NAMES.join(', ')}`).optional(),
});

const percent = (share: number, decimals = 0) => `${(100 * share).toFixed(decimals)}%`;

const HEADINGS = ['Lifter', 'Lifts missed', 'Ratio', 'Workouts missed', 'Best set', 'Targets'];

function rowOf(name: string, comparison: Comparison) {
  const { bare, coach } = comparison;
  return [
    name,
    `${percent(bare.liftsMissed)} to ${percent(coach.liftsMissed)}`,
    missRatioOf(comparison).toFixed(2),
    `${percent(bare.workoutsMissed)} to ${percent(coach.workoutsMissed)}`,
    percent(bestSetChangeOf(comparison), 1),
    meetsTargets(comparison) ? 'met' : 'missed',
  ];
}

const print = (cells: string[]) =>
  console.log(
    cells
      .map((cell) => cell.padEnd(17))
      .join('')
      .trimEnd(),
  );

await runCommand(() => {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ options: { seeds: text, seed: text, diary: text } });
  const parsed = options.safeParse(values);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const { seeds, seed, diary } = parsed.data;
  if (diary) return console.log(diaryOf(LIFTERS[diary], seed));

  console.log(
    `A year under the bare rule, then under the coach; mean of seeds ${seed} to ${seed + seeds - 1}.\n`,
  );
  print(HEADINGS);
  const all = averageOf(
    NAMES.map((name) => {
      const own = averageOf(
        Array.from({ length: seeds }, (_, run) => compare(LIFTERS[name], seed + run)),
      );
      print(rowOf(name, own));
      return own;
    }),
  );
  print(rowOf('all', all));
  console.log(
    `\nTargets, for all lifters together: ratio at most ${TARGETS.missRatio}, best set no lower than ` +
      `${percent(TARGETS.bestSetChange, 1)}. This is a model, and no evidence of gains.`,
  );
  if (!meetsTargets(all)) throw new Error('The coach missed its targets.');
});
