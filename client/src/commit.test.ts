import { expect, it } from 'vitest';
import { z } from 'zod';
import { planned, session, weighIn } from '../../domain/test/builders';
import { aWorkout, createWorld, nameOf, workouts } from '../test/harness';
import { commit, commitInSteps, InvalidChange } from './commit';
import { deviceValue } from './device-value';

const sessions = (count: number) =>
  Array.from({ length: count }, (_, index) =>
    session('2026-12-01', [{ of: planned('back-squat'), reps: Array(20).fill(5) }], {
      id: `s${index}`,
    }),
  ).flat();

it('shows a commit at once, before it is saved', async () => {
  const phone = await (await createWorld()).signedIn();
  const before = phone.bytesWritten;
  phone.dispatch(commit([aWorkout('a')]));
  expect(nameOf(phone, 'a')).toBe('Upper A');
  expect(phone.bytesWritten).toBe(before);
});

it('writes nothing of a commit that holds an invalid record, and names the field', async () => {
  const phone = await (await createWorld()).signedIn();
  const invalid = () => phone.dispatch(commit([aWorkout('a'), weighIn('2027-01-06', 5)]));
  expect(invalid).toThrow(new InvalidChange('weighIn.weightKg', 'Enter a number from 25 to 350'));
  expect(nameOf(phone, 'a')).toBeUndefined();
  expect(phone.status.unsent).toBe(0);
});

it('lets the last change of a record in one commit stand', async () => {
  const phone = await (await createWorld()).signedIn();
  await phone.save(aWorkout('a', 'First'), aWorkout('a', 'Second'));
  expect(nameOf(phone, 'a')).toBe('Second');
  expect(nameOf(await phone.launch(), 'a')).toBe('Second');
  expect(phone.status.unsent).toBe(1);
});

it('commits a large import in steps, with progress, and sends all of it', async () => {
  const world = await createWorld();
  const phone = await world.signedIn();
  const progress = [];
  expect(await phone.run(commitInSteps(sessions(150), (share) => progress.push(share)))).toBe(true);
  expect(progress.length).toBeGreaterThan(4);
  expect(progress).toEqual([...progress].sort((a, b) => a - b));
  expect(progress.at(-1)).toBe(1);

  await phone.launch();
  await phone.sync();
  expect(phone.logbook.history.sessions).toHaveLength(150);
  expect(await world.onServer('set')).toHaveLength(3_000);
});

it('writes nothing of an import whose last record is invalid', async () => {
  const phone = await (await createWorld()).signedIn();
  const importing = phone.run(commitInSteps([...workouts(2_000), aWorkout('last', '')]));
  await expect(importing).rejects.toThrow('Enter a name');
  expect(phone.logbook.tables.workout.size).toBe(0);
});

it('leaves only whole sessions when an import is killed', async () => {
  const world = await createWorld();
  const phone = await world.signedIn();
  phone.writesLeft = 60;
  void phone.dispatch(commitInSteps(sessions(150)));
  await world.pass(0);

  const { history, straySets } = (await phone.launch()).logbook;
  expect(history.sessions.length).toBeGreaterThan(50);
  expect(history.sessions.length).toBeLessThan(150);
  expect(new Set(history.sessions.map(({ performances }) => performances[0].sets.length))).toEqual(
    new Set([20]),
  );
  expect(straySets.size).toBe(0);
});

it('keeps a device value across a kill, in the same write as a commit, and never sends it', async () => {
  const world = await createWorld();
  const phone = await world.signedIn();
  const rest = deviceValue('rest', z.object({ endsAt: z.number() }));
  phone.writesLeft = 1;
  phone.dispatch(commit([aWorkout('a')]));
  phone.dispatch(rest.set({ endsAt: 42 }));
  await world.pass(0);

  await phone.launch();
  await phone.sync();
  expect([nameOf(phone, 'a'), rest.select(phone.state)]).toEqual(['Upper A', { endsAt: 42 }]);
  expect(rest.select((await world.signedIn()).state)).toBeUndefined();
  expect(deviceValue('rest', z.string()).select(phone.state)).toBeUndefined();

  phone.dispatch(rest.set(undefined));
  await world.pass(0);
  expect(rest.select((await phone.launch()).state)).toBeUndefined();
});
