import { describe, expect, it } from 'vitest';
import { profile } from '../../domain/test/builders';
import { ADA, aWorkout, twoDevices, workouts } from '../test/harness';
import { signIn, signOut } from './account';

const meal = (date: string, grams = 100) => ({
  type: 'foodEntry',
  id: `${date}/a`,
  meal: 'lunch',
  foodId: 'oats',
  name: 'Oats',
  kcal100: 379,
  protein100: 13,
  carbs100: 68,
  fat100: 7,
  grams,
  loggedAt: 1,
});
const gramsOn = ({ logbook }) =>
  Object.fromEntries([...logbook.meals].map(([date, [{ grams }]]) => [date, grams]));

describe('old meals', () => {
  /** Enough records to go straight to their shards. */
  async function relaunched() {
    const world = await twoDevices(
      profile(),
      workouts(400),
      meal('2025-03-01'),
      meal('2025-03-02'),
      meal('2027-01-06'),
    );
    world.phone.isOffline = true;
    await world.phone.save(meal('2025-03-02', 200));
    await world.phone.launch();
    return world;
  }

  it('load after the first screen, with the journal played over them', async () => {
    const { phone, pass } = await relaunched();
    expect([phone.phase, gramsOn(phone)]).toEqual(['ready', { '2027-01-06': 100 }]);
    await pass(0);
    expect(gramsOn(phone)).toEqual({ '2025-03-01': 100, '2025-03-02': 200, '2027-01-06': 100 });
  });

  it('keep what is written to their month before that', async () => {
    const { phone, pass } = await relaunched();
    await phone.save(meal('2025-03-01', 300));
    await pass(0);
    const expected = { '2025-03-01': 300, '2025-03-02': 200, '2027-01-06': 100 };
    expect(gramsOn(phone)).toEqual(expected);
    await phone.launch();
    await pass(0);
    expect(gramsOn(phone)).toEqual(expected);
  });

  it('count as unsent when the athlete signs out before that', async () => {
    const { phone } = await relaunched();
    await phone.run(signOut());
    phone.isOffline = false;
    expect(gramsOn(await phone.signIn())['2025-03-02']).toBe(200);
  });

  it('are fetched again when their shard is corrupt', async () => {
    const { phone } = await relaunched();
    phone.values.set(
      [...phone.values.keys()].find((key) => key.endsWith('2025-03')),
      '{',
    );
    phone.isOffline = false;
    await (await phone.launch()).sync();
    expect(gramsOn(phone)).toEqual({ '2025-03-01': 100, '2025-03-02': 200, '2027-01-06': 100 });
  });
});

it('opens the store once when Sign in is tapped twice', async () => {
  const { phone, backend, pass } = await twoDevices(aWorkout('a'));
  await backend.revokeTokens();
  await phone.sync();
  let reads = 0;
  await phone.launch({
    async getAllKeys() {
      reads++;
      await new Promise((resolve) => setTimeout(resolve, 50));
      return [...phone.values.keys()];
    },
  });
  const taps = [1, 2].map(() => phone.dispatch(signIn(ADA, '000000')));
  await pass(0);
  expect(await Promise.all(taps)).toEqual([{ ok: true }, { ok: true }]);
  expect(reads).toBe(1);
});
