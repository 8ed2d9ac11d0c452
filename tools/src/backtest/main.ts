import { groupBy } from '@tracker/domain/collections';
import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runCommand } from '../command';
import { typedPath } from '../paths';
import { logFilesIn } from '../tidy/folder';
import { readTidyLog } from '../tidy/read';
import { casesOf } from './cases';
import { everySet, oddsCasesOf, oddsFiguresOf } from './every-set';
import { figuresOf } from './figures';
import { fitHeldOut, type Trial } from './fit';
import { laterSets, setCasesOf, setFiguresOf } from './later-sets';
import { liftsOf } from './lifts';
import { logTable, oddsCsv, predictionsCsv, remedyTable, setsCsv, summaryTable } from './print';
import { remediesIn } from './remedies';
import { topSets } from './top-sets';

const USAGE =
  'Usage: npm run backtest -- DIR [--predictions FILE] [--sets FILE] [--odds FILE] [--remedies] [--fit]';

await runCommand(() => {
  const file = { type: 'string' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      predictions: file,
      sets: file,
      odds: file,
      remedies: { type: 'boolean' },
      fit: { type: 'boolean' },
    },
  });
  const [folder, ...others] = positionals;
  if (folder === undefined || others.length) throw new Error(USAGE);

  const logs = logFilesIn(folder).map(({ name, path }) => ({ name, sets: readTidyLog(path) }));
  const lifts = logs.flatMap(({ name, sets }) => liftsOf(name, sets));
  const cases = lifts.flatMap(casesOf);
  if (!cases.length) throw new Error(`No exercise in ${folder} has four days to forecast from.`);
  if (values.fit && logs.length < 2) throw new Error('--fit needs two logs.');

  function run<Own extends { log: string }, Model extends Record<string, number>, Prediction>(
    trial: Trial<Own, Model, Prediction>,
    own: readonly Own[],
  ) {
    if (!values.fit) return own.map((one) => trial.predict(one, trial.model));
    const { model, predictions } = fitHeldOut(trial, own);
    console.log(`${trial.name}, fitted to all logs:`);
    for (const [name, value] of Object.entries(model))
      console.log(`  ${name}: ${value.toFixed(3)}`);
    return predictions;
  }
  const odds = run(everySet, lifts.flatMap(oddsCasesOf));
  const sets = run(laterSets, lifts.flatMap(setCasesOf));
  const tops = run(topSets, cases);
  if (values.fit) console.log('\nBelow, each log is forecast by a fit to the other logs.\n');

  const byLog = [...groupBy(tops, ({ of }) => of.log)];
  console.log(`${logTable(byLog.map(([log, own]) => [log, figuresOf(own)]))}\n`);
  console.log(summaryTable(figuresOf(tops), setFiguresOf(sets), oddsFiguresOf(odds)));
  if (values.remedies) console.log(`\n${remedyTable(logs.flatMap((log) => remediesIn(log.sets)))}`);
  if (values.predictions) writeFileSync(typedPath(values.predictions), predictionsCsv(tops));
  if (values.sets) writeFileSync(typedPath(values.sets), setsCsv(sets));
  if (values.odds) writeFileSync(typedPath(values.odds), oddsCsv(odds));
});
