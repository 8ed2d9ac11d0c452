import { roundTo } from '@tracker/domain/arithmetic';
import { groupBy } from '@tracker/domain/collections';
import { countOf } from '@tracker/domain/wording/numbers';
import Papa from 'papaparse';
import { fixed, percent, table, verdict, type Figure } from '../table';
import type { Case } from './cases';
import { oddsFiguresOf } from './every-set';
import type { Figures } from './figures';
import { setFiguresOf } from './later-sets';
import type { Prediction } from './top-sets';

const LATER_SET_SHARE = 0.95;

const half = (value: Figure) => (value === undefined ? undefined : value / 2);

export function summaryTable(
  figures: Figures,
  sets: ReturnType<typeof setFiguresOf>,
  every: ReturnType<typeof oddsFiguresOf>,
) {
  const mostSetError = sets.repeatError && LATER_SET_SHARE * sets.repeatError;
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
    [
      `Later sets: error in ${countOf(sets.cases, 'case')}`,
      fixed(sets.error),
      `the set before ${fixed(sets.repeatError, 2)}`,
      `at most ${fixed(mostSetError)}`,
      verdict(sets.error, 0, mostSetError),
    ],
    [`Every set: odds in ${countOf(every.cases, 'case')}`, fixed(every.odds)],
    [
      'Every set: calibration',
      fixed(every.calibration),
      '',
      'at most 0.06',
      verdict(every.calibration, 0, 0.06),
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

export const remedyTable = (offers: readonly { cause: string; remedy: string }[]) =>
  table([
    ['Remedy', 'Offers', 'Share', 'Evidence'],
    ...[...groupBy(offers, ({ remedy }) => remedy)]
      .sort(([, a], [, b]) => b.length - a.length)
      .map(([remedy, own]) => [
        remedy,
        String(own.length),
        percent(own.length / offers.length),
        [...new Set(own.map(({ cause }) => cause))].join(', '),
      ]),
  ]);

const csvOf = (fields: string[], data: (string | number)[][]) =>
  Papa.unparse({ fields: ['log', 'exercise', 'date', ...fields], data }, { newline: '\n' }) + '\n';

const named = ({ log, exercise, date }: Pick<Case, 'log' | 'exercise' | 'date'>) => [
  log,
  exercise,
  date,
];

export const predictionsCsv = (predictions: readonly Prediction[]) =>
  csvOf(
    ['reps', 'low', 'high', 'chance', 'stalled'],
    predictions.map(({ of, reps, low, high, chance, stalled }) => [
      ...named(of),
      reps,
      low,
      high,
      roundTo(chance, 6),
      Number(stalled),
    ]),
  );

export const setsCsv = (predictions: Parameters<typeof setFiguresOf>[0]) =>
  csvOf(
    ['set', 'reps'],
    predictions.map((one) => [...named(one), one.set, one.reps]),
  );

export const oddsCsv = (predictions: Parameters<typeof oddsFiguresOf>[0]) =>
  csvOf(
    ['chance', 'made'],
    predictions.map((one) => [...named(one), roundTo(one.chance, 6), Number(one.made)]),
  );
