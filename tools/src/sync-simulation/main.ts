import { parseArgs } from 'node:util';
import { z } from 'zod';
import { runCommand } from '../command';
import { runSchedule } from './schedule';
import { emptyTally } from './world';

const count = z.coerce.number().int().min(1);

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      schedules: { type: 'string', default: '1000' },
      seed: { type: 'string', default: '1' },
    },
  });
  const options = z.object({ schedules: count, seed: count }).safeParse(values);
  if (!options.success) throw new Error(z.prettifyError(options.error));
  const { schedules, seed: first } = options.data;

  const tally = emptyTally();
  let failures = 0;
  for (let seed = first; seed < first + schedules; seed++) {
    await runSchedule(seed, tally).catch((error: Error) => {
      failures++;
      console.error(`--seed ${seed} --schedules 1: ${error.message}`);
    });
  }
  console.table(tally);
  if (failures) throw new Error(`${failures} of ${schedules} schedules failed`);
  console.log(`In all ${schedules} schedules the devices converged and no saved write was lost.`);
});
