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
  seeds: count('seeds').default(5),
  seed: count('seed').default(1),
  diary: z.enum(NAMES, `--diary takes one of ${NAMES.join(', ')}`).optional(),
});

const percent = (share: number, decimals = 0) => `${(100 * share).toFixed(decimals)}%`;

const rowOf = (comparison: Comparison) => ({
  'lifts missed, bare': percent(comparison.bare.liftsMissed),
  'lifts missed, coach': percent(comparison.coach.liftsMissed),
  ratio: missRatioOf(comparison).toFixed(2),
  'workouts missed, bare': percent(comparison.bare.workoutsMissed),
  'workouts missed, coach': percent(comparison.coach.workoutsMissed),
  'best set': percent(bestSetChangeOf(comparison), 1),
  targets: meetsTargets(comparison) ? 'met' : 'missed',
});

await runCommand(() => {
  const text = { type: 'string' } as const;
  const { values } = parseArgs({ options: { seeds: text, seed: text, diary: text } });
  const parsed = options.safeParse(values);
  if (!parsed.success) throw new Error(z.prettifyError(parsed.error));
  const { seeds, seed, diary } = parsed.data;
  if (diary) return console.log(diaryOf(LIFTERS[diary], seed));

  const byLifter = NAMES.map((name) => {
    const runs = Array.from({ length: seeds }, (_, run) => compare(LIFTERS[name], seed + run));
    return [name, averageOf(runs)] as const;
  });
  const all = averageOf(byLifter.map(([, comparison]) => comparison));
  const rows = [...byLifter, ['all', all] as const];
  console.table(Object.fromEntries(rows.map(([name, comparison]) => [name, rowOf(comparison)])));
  console.log(
    `Targets: ratio at most ${TARGETS.missRatio}, best set no lower than ` +
      `${percent(TARGETS.bestSetChange, 1)}. This is a model, and no evidence of gains.`,
  );
  if (!meetsTargets(all)) throw new Error('The coach missed its targets.');
});
