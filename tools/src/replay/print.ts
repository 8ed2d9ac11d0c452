import { sum } from '@tracker/domain/arithmetic';
import { countOf } from '@tracker/domain/wording/numbers';
import Papa from 'papaparse';
import { fixed, percent, table, verdict } from '../table';
import { figuresOf, meanOfLogs, type Figures } from './figures';
import type { Replayed } from './replay';

type Logs = readonly {
  name: string;
  days: readonly Replayed[];
  spellings: ReadonlyMap<string, string>;
}[];

/** As multiples of the baseline. */
const TARGETS = { workout: 1.1, tooEasy: 0.85, tooHard: 1.25 };

const cellsOf = (app: Figures, baseline: Figures) => [
  ...[app, baseline].map(({ workout }) => fixed(workout, 2)),
  ...[app, baseline].map(({ tooEasy }) => percent(tooEasy)),
  ...[app, baseline].map(({ tooHard }) => percent(tooHard)),
];

function summaryOf(app: Figures, baseline: Figures) {
  const limitOf = (figure: keyof Figures) => baseline[figure] && TARGETS[figure] * baseline[figure];
  const atMost = (label: string, figure: keyof Figures) => [
    label,
    percent(app[figure]),
    percent(baseline[figure]),
    `at most ${percent(limitOf(figure))}`,
    verdict(app[figure], 0, limitOf(figure)),
  ];
  return table([
    ['Figure', 'App', 'Baseline', 'Target'],
    [
      'Workout',
      fixed(app.workout),
      fixed(baseline.workout),
      `at least ${fixed(limitOf('workout'))}`,
      verdict(app.workout, limitOf('workout') ?? 0, 1),
    ],
    atMost('Too easy', 'tooEasy'),
    atMost('Too hard', 'tooHard'),
  ]);
}

export function reportOf(logs: Logs) {
  const scored = logs.map(({ name, days }) => ({
    head: [name, String(days.length)],
    app: figuresOf(days),
    baseline: figuresOf(days.map(({ baseline, done }) => ({ asked: baseline, done }))),
  }));
  const cases = sum(logs.map(({ days }) => days.length));
  return [
    table([
      ['Log', 'Days', 'Workout', 'Baseline', 'Too easy', 'Baseline', 'Too hard', 'Baseline'],
      ...scored.map(({ head, app, baseline }) => [...head, ...cellsOf(app, baseline)]),
    ]),
    `${countOf(cases, 'day')} in ${countOf(logs.length, 'log')}`,
    summaryOf(
      meanOfLogs(scored.map(({ app }) => app)),
      meanOfLogs(scored.map(({ baseline }) => baseline)),
    ),
  ].join('\n\n');
}

export function plansCsv(logs: Logs) {
  const data = logs.flatMap(({ name, days, spellings }) =>
    days.flatMap(({ date, asked }) =>
      [...asked].flatMap(([exercise, sets]) =>
        sets.map(({ weightKg, reps }, at) => [
          name,
          date,
          spellings.get(exercise) ?? exercise,
          at + 1,
          weightKg,
          reps,
        ]),
      ),
    ),
  );
  const fields = ['log', 'date', 'exercise', 'set', 'weight_kg', 'reps'];
  return Papa.unparse({ fields, data }, { newline: '\n' }) + '\n';
}
