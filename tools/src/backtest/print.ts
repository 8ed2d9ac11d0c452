import Papa from 'papaparse';
import { roundTo } from '@tracker/domain/arithmetic';
import { countOf } from '@tracker/domain/wording/numbers';
import type { Figures } from './figures';
import type { Prediction } from './predict';

type Figure = number | undefined;

const fixed = (value: Figure, decimals = 3) => value?.toFixed(decimals) ?? 'n/a';
const percent = (share: Figure) => (share === undefined ? 'n/a' : `${fixed(100 * share, 1)}%`);

const verdict = (value: Figure, min: number, max: Figure) =>
  value === undefined || max === undefined ? '' : value >= min && value <= max ? 'met' : 'MISSED';
const half = (value: Figure) => (value === undefined ? undefined : value / 2);

function table(rows: readonly string[][]) {
  const widthOf = (column: number) => Math.max(...rows.map((row) => row[column]?.length ?? 0));
  const pad = (cell: string, column: number) => cell.padEnd(widthOf(column));
  return rows.map((row) => row.map(pad).join('  ').trimEnd()).join('\n');
}

export function summaryTable(figures: Figures) {
  const { error, formulaError, inRange, odds, calibration, plateau, peerPlateau } = figures;
  const rows = [
    ['Figure', 'Coach', 'Baseline', 'Target'],
    [
      'Error, in reps',
      fixed(error),
      `1RM formula ${fixed(formulaError, 2)}, last time ${fixed(figures.repeatError, 2)}`,
      `at most ${fixed(half(formulaError))}`,
      verdict(error, 0, half(formulaError)),
    ],
    ['In range', percent(inRange), '', '75% to 85%', verdict(inRange, 0.75, 0.85)],
    [
      'Odds',
      fixed(odds),
      `1RM formula ${fixed(figures.formulaOdds, 2)}`,
      'at least 0.79',
      verdict(odds, 0.79, 1),
    ],
    ['Calibration', fixed(calibration), '', 'at most 0.04', verdict(calibration, 0, 0.04)],
    [
      'Plateau calls',
      percent(plateau.share),
      `peer rule ${percent(peerPlateau.share)}`,
      '5% to 25%',
      verdict(plateau.share, 0.05, 0.25),
    ],
    [
      'False plateau calls',
      percent(plateau.falseShare),
      `peer rule ${percent(peerPlateau.falseShare)}`,
      `at most ${percent(half(peerPlateau.falseShare))}`,
      verdict(plateau.falseShare, 0, half(peerPlateau.falseShare)),
    ],
  ];
  return `${countOf(figures.cases, 'case')} in ${countOf(figures.logs, 'log')}\n\n${table(rows)}`;
}

export const logTable = (byLog: readonly (readonly [string, Figures])[]) =>
  table([
    ['Log', 'Cases', 'Error', 'Formula', 'Last time', 'In range', 'Odds', 'Plateau calls'],
    ...byLog.map(([log, figures]) => [
      log,
      String(figures.cases),
      fixed(figures.error, 2),
      fixed(figures.formulaError, 2),
      fixed(figures.repeatError, 2),
      percent(figures.inRange),
      fixed(figures.odds, 2),
      percent(figures.plateau.share),
    ]),
  ]);

export const predictionsCsv = (predictions: readonly Prediction[]) =>
  Papa.unparse(
    predictions.map(({ of: { log, exercise, date }, reps, low, high, chance, stalled }) => ({
      log,
      exercise,
      date,
      reps,
      low,
      high,
      chance: roundTo(chance, 6),
      stalled: Number(stalled),
    })),
    { newline: '\n' },
  ) + '\n';
