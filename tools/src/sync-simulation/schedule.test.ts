import { expect, it } from 'vitest';
import { runSchedule } from './schedule';
import { emptyTally } from './world';

it('loses no saved write and converges, in schedules that between them hold every fault', async () => {
  const tally = emptyTally();
  for (let seed = 1; seed <= 20; seed++) await runSchedule(seed, tally);
  expect(Object.entries(tally).filter(([, count]) => count === 0)).toEqual([]);
});

it('plays a seed the same way every time', async () => {
  const [first, second] = [emptyTally(), emptyTally()];
  await runSchedule(7, first);
  await runSchedule(7, second);
  expect(second).toEqual(first);
});
