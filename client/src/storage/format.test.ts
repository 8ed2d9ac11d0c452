import { allSets } from '@tracker/domain/logbook/sets';
import { expect, it } from 'vitest';
import { z } from 'zod';
import sample from '../../test/format-1.json';
import { ADA, createWorld } from '../../test/harness';
import { deviceValue } from '../device-value';
import { selectDeviceId } from '../selectors';

// Phones hold data in this format. Never regenerate the sample: add one for each new format.
it('opens storage that was written in format 1', async () => {
  const phone = (await createWorld()).newDevice();
  phone.values = new Map(Object.entries(sample));
  phone.isOffline = true;
  await phone.tokenStore.write(JSON.stringify({ token: 'token', userId: 'user-1', email: ADA }));
  const { phase, status, state, logbook } = await phone.launch();

  expect([phase, selectDeviceId(state)]).toEqual(['ready', 'device-1']);
  expect(status).toMatchObject({
    damaged: false,
    unsent: 2,
    refused: [{ type: 'exercise', id: 'deadlift' }],
  });
  expect(allSets(logbook.history.sessions[0]).map(({ reps }) => reps)).toEqual([5, 5, 4]);
  expect(logbook.tables.plannedExercise.get('plan-back-squat').baseKg).toBe(102.5);
  expect([...logbook.tables.weighIn.keys()]).toEqual(['2027-01-05']);
  expect(deviceValue('rest', z.number()).select(state)).toBe(90);
});
