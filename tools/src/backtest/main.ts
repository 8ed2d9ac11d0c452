import { readdirSync, writeFileSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { groupBy } from '@tracker/domain/collections';
import { runCommand } from '../command';
import { typedPath } from '../paths';
import { readTidyLog } from '../tidy/read';
import { casesOf, type Case } from './cases';
import { figuresOf } from './figures';
import { fitModel, predictHeldOut } from './fit';
import { predict } from './predict';
import { logTable, predictionsCsv, summaryTable } from './print';

const USAGE = 'Usage: npm run backtest -- DIR [--predictions FILE] [--fit]';

function readCases(folder: string) {
  const files = readdirSync(folder).filter((file) => /\.csv$/i.test(file));
  if (!files.length) throw new Error(`${folder} holds no CSV files.`);
  const cases = files
    .sort()
    .flatMap((file) => casesOf(parse(file).name, readTidyLog(join(folder, file))));
  if (!cases.length) throw new Error(`No exercise in ${folder} has four days to forecast from.`);
  return cases;
}

function refit(cases: readonly Case[]) {
  if (new Set(cases.map(({ log }) => log)).size < 2) throw new Error('--fit needs two logs.');
  const model = fitModel(cases);
  console.log('Fitted to all logs:');
  for (const [name, value] of Object.entries(model)) console.log(`  ${name}: ${value.toFixed(3)}`);
  console.log('\nBelow, each log is forecast by a fit to the other logs.\n');
  return predictHeldOut(cases, model);
}

await runCommand(() => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { predictions: { type: 'string' }, fit: { type: 'boolean' } },
  });
  const [folder, ...others] = positionals;
  if (folder === undefined || others.length) throw new Error(USAGE);

  const cases = readCases(typedPath(folder));
  const predictions = values.fit ? refit(cases) : cases.map((one) => predict(one));
  const byLog = [...groupBy(predictions, ({ of }) => of.log)];
  console.log(`${logTable(byLog.map(([log, own]) => [log, figuresOf(own)]))}\n`);
  console.log(summaryTable(figuresOf(predictions)));
  if (values.predictions) writeFileSync(typedPath(values.predictions), predictionsCsv(predictions));
});
