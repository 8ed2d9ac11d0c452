import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { periodAround, reportIdOf } from '@tracker/domain/reports/periods';
import { PERIOD_KINDS } from '@tracker/domain/schema/report';
import { runCommand } from '../command';
import { typedPath } from '../paths';
import { readTidyLog } from '../tidy/read';
import { faultsIn } from './audit';
import { logbookAt, reportOn } from './logbooks';

const USAGE = 'Usage: npm run check:reports -- DIR [--dates 12]';

await runCommand(() => {
  const options = { dates: { type: 'string', default: '12' } } as const;
  const { positionals, values } = parseArgs({ options, allowPositionals: true });
  const [folder, dates] = [positionals[0], Number(values.dates)];
  if (!folder || !Number.isInteger(dates) || dates < 1) throw new Error(USAGE);

  const names = readdirSync(typedPath(folder)).filter((name) => name.endsWith('.csv'));
  let [reports, faults] = [0, 0];
  for (const name of names) {
    const log = readTidyLog(join(typedPath(folder), name));
    const spread = Array.from(
      { length: dates },
      (_, place) => log[Math.ceil(((place + 1) * log.length) / dates) - 1],
    );
    const periods = PERIOD_KINDS.flatMap((kind) =>
      spread.flatMap((set) => (set ? periodAround(kind, set.date) : [])),
    );
    for (const [id, period] of new Map(periods.map((each) => [reportIdOf(each), each]))) {
      const logbook = logbookAt(log, period);
      const report = logbook && reportOn(logbook, period);
      if (!logbook || !report) continue;
      reports++;
      for (const fault of faultsIn(logbook, period, report)) {
        faults++;
        console.log(`${name} ${id}: ${fault}`);
      }
    }
  }
  console.log(`${reports} reports on ${names.length} logs, ${faults} faults`);
  if (faults > 0 || reports === 0) process.exitCode = 1;
});
