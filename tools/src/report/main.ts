import { parseArgs } from 'node:util';
import { periodAround, titleOf } from '@tracker/domain/reports/periods';
import { localDate } from '@tracker/domain/schema/fields';
import { PERIOD_KINDS } from '@tracker/domain/schema/report';
import { z } from 'zod';
import { runCommand } from '../command';
import { typedPath } from '../paths';
import { readTidyLog } from '../tidy/read';
import { logbookAt, reportOn } from './logbooks';

const USAGE = 'Usage: npm run report -- LOG --period week|month --start YYYY-MM-DD';

const settings = z.object({
  positionals: z.tuple([z.string()]),
  values: z.object({ period: z.enum(PERIOD_KINDS), start: localDate }),
});

await runCommand(() => {
  const options = { period: { type: 'string' }, start: { type: 'string' } } as const;
  const parsed = settings.safeParse(parseArgs({ options, allowPositionals: true }));
  if (!parsed.success) throw new Error(USAGE);
  const { positionals, values } = parsed.data;

  const period = periodAround(values.period, values.start);
  const logbook = logbookAt(readTidyLog(typedPath(positionals[0])), period);
  console.log(
    (logbook && reportOn(logbook, period)?.text) ??
      `There is no report for ${titleOf(period)}: the log has no session in it.`,
  );
});
