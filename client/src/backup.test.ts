import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';
import { findRecord } from '@tracker/domain/logbook/find';
import { workoutIdOn, workoutsOf } from '@tracker/domain/logbook/plan';
import { unitOf } from '@tracker/domain/logbook/settings';
import { completeOnboarding } from '@tracker/domain/program/generate/onboarding';
import { removalOf } from '@tracker/domain/schema/records';
import { deleteSession } from '@tracker/domain/session/ending';
import { entitlementOf, sessionsLeft } from '@tracker/domain/tiers';
import { backupArchive } from '@tracker/domain/transfer/backup/backup';
import { restorationOf } from '@tracker/domain/transfer/backup/restore';
import { openFile } from '@tracker/domain/transfer/files/open-file';
import {
  display,
  planned,
  profile,
  schedule,
  session,
  tier,
  weighIn,
  workout,
} from '../../domain/test/builders';
import { createWorld, NOW } from '../test/harness';
import { commitInSteps } from './commit';
import { heldRecords } from './held-records';

const TODAY = '2027-01-06';
const squat = planned('back-squat');
const trained = (date: string, fields = {}) => session(date, [{ of: squat, reps: [5, 5] }], fields);
const ACCOUNT = [
  profile({ goal: 'hypertrophy' }),
  display({ weightUnit: 'lb' }),
  workout('Légs 💪', [squat]),
  schedule('2026-12-01', { 0: 'a' }),
  trained('2026-12-28', { mood: 'from a newer app', unplanned: true, reopenings: 1 }),
  weighIn(TODAY, 81.4),
  { type: 'rack', id: 'lb', bar: 45, plates: [45, 2.5], pairs: { 45: 3, 2.5: 1 } },
  { type: 'exerciseSetting', id: 'trap-bar-deadlift', barKg: 27 },
  { type: 'favorite', id: 'deadlift' },
  { type: 'food', id: 'mine', name: 'Skyr', kcal100: 60, protein100: 11, carbs100: 4, fat100: 0 },
  { type: 'sleep', id: '2027-01-05', hours: [7, { deep: 2 }] },
];

const opened = async (name: string, bytes: Uint8Array) =>
  (await openFile({ name, size: bytes.length, bytes: async () => bytes })).backup;
const archiveOf = (device) => backupArchive(device.dispatch(heldRecords()), TODAY);
const backupOf = async (device) => opened('backup.zip', (await archiveOf(device)).bytes);
const planOf = (device, backup) => restorationOf(device.dispatch(heldRecords()), backup);
const contentOf = (device) =>
  new Set(device.dispatch(heldRecords()).map(({ updatedAt, setAt, ...record }) => record));

async function linesOf(device) {
  const [file] = (await JSZip.loadAsync((await archiveOf(device)).bytes)).file(/./);
  return (await file.async('string')).trim().split('\n');
}
const fromLines = (lines: string[]) => opened('backup.jsonl', Buffer.from(lines.join('\r\n')));

async function restore(device, backup) {
  const { logs, setup } = planOf(device, backup);
  await device.run(commitInSteps([...logs, ...setup]));
  await device.sync();
  expect(device.status).toMatchObject({ unsent: 0, refused: [] });
}

async function accounts(...more) {
  const world = await createWorld();
  const old = await world.signedIn();
  await old.save(...ACCOUNT, ...more);
  await world.pass(1_000);
  return { world, old, fresh: await world.signedIn('new@example.com') };
}

describe('a backup', () => {
  it('restores an account whole, with what this version does not know, on all its devices', async () => {
    const { world, old, fresh } = await accounts();
    const backup = await backupOf(old);
    await restore(fresh, backup);
    expect(fresh.phase).toBe('ready');
    expect(contentOf(await world.signedIn('new@example.com'))).toEqual(contentOf(old));
    expect(planOf(fresh, backup)).toMatchObject({ logs: [], setup: [] });
  });

  it('takes the place of what onboarding made, the day’s weigh-in included', async () => {
    const { old, fresh } = await accounts();
    const answers = { ...profile(), weightKg: 80, unit: 'kg' };
    await fresh.save(completeOnboarding(fresh.logbook, answers, { at: NOW, date: TODAY }));
    const backup = await backupOf(old);
    expect(planOf(fresh, backup).hasMovedOn).toBe(false);
    await restore(fresh, backup);
    expect(workoutsOf(fresh.logbook).map(({ id }) => id)).toEqual(['a']);
    expect(workoutIdOn(fresh.logbook, '2027-01-11')).toBe('a');
    expect(unitOf(fresh.logbook)).toBe('lb');
    expect(fresh.logbook.tables.weighIn.get(TODAY).weightKg).toBe(81.4);
  });

  it('brings back what was deleted, and keeps what was logged or corrected since', async () => {
    const { old } = await accounts(trained('2026-12-30'));
    const backup = await backupOf(old);
    const [first, second] = old.logbook.history.sessions;
    const corrected = { ...second.performances[0].sets[0], reps: 4 };
    await old.save(
      deleteSession(first),
      corrected,
      weighIn(TODAY, 81),
      trained(TODAY),
      removalOf({ type: 'food', id: 'mine' }),
    );
    await old.sync();
    expect(planOf(old, backup)).toMatchObject({ hasMovedOn: true, setup: [] });
    await restore(old, backup);
    const repsOf = ({ performances }) => performances[0].sets.map(({ reps }) => reps).join();
    expect(old.logbook.history.sessions.map(repsOf)).toEqual(['5,5', '4,5', '5,5']);
    expect(old.logbook.tables.weighIn.get(TODAY).weightKg).toBe(81);
    expect(findRecord(old.logbook, { type: 'food', id: 'mine' }).name).toBe('Skyr');
  });

  it('keeps the sets of a session that was open, and opens none', async () => {
    const open = { status: 'active', endedAt: null };
    const unbegun = session(
      '2027-01-05',
      [{ of: squat, reps: [5], set: { validated: false } }],
      open,
    );
    const { old, fresh } = await accounts(trained(TODAY, open), unbegun);
    await restore(fresh, await backupOf(old));
    const { history, openSessions, straySets } = fresh.logbook;
    expect(history.sessions.map(({ session }) => session.status)).toEqual(['completed', 'partial']);
    expect([openSessions.size, straySets.size]).toEqual([0, 0]);
  });

  it('gives no tier and no free session, even when it was edited', async () => {
    const { old, fresh } = await accounts(trained('2026-12-30'), tier('elite'));
    await old.save(deleteSession(old.logbook.history.sessions[0]));
    await restore(fresh, await backupOf(old));
    expect(sessionsLeft(fresh.logbook, NOW)).toBe(1);

    const forged = [tier('elite'), ...trained('2026-12-28'), ...trained('2026-12-30')].map(
      (record) => JSON.stringify({ ...record, countsTowardLimit: false, updatedAt: 2 * NOW }),
    );
    await restore(fresh, await fromLines([...(await linesOf(old)), ...forged]));
    expect(fresh.logbook.history.sessions).toHaveLength(2);
    expect(entitlementOf(fresh.logbook).tier).toBe('free');
    expect(sessionsLeft(fresh.logbook, NOW)).toBe(1);
  });

  it('names its bad lines, and is refused when it is cut short or from a newer format', async () => {
    const [heading, ...records] = await linesOf((await accounts()).old);
    const bad = ['{"type":', JSON.stringify({ ...weighIn(TODAY, 5), updatedAt: 1 })];
    expect((await fromLines([heading, ...bad, ...records])).badLines).toEqual([2, 3]);
    await expect(fromLines([heading, ...records.slice(1)])).rejects.toThrow('cut short');
    await expect(fromLines([heading.replace('"version":1', '"version":2')])).rejects.toThrow(
      'Update the app',
    );
  });
});
