import { readFileSync } from 'node:fs';
import { liftedExercises, personalRecordOf } from '@tracker/domain/analysis/records';
import { dayTargets } from '@tracker/domain/coach/targets/day-targets';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import { scheduleOn } from '@tracker/domain/logbook/plan';
import { allSets } from '@tracker/domain/logbook/sets';
import { nutritionGoalOn } from '@tracker/domain/nutrition/goals';
import { totalsOn } from '@tracker/domain/nutrition/totals';
import { keepingUnknownWords, readable } from '@tracker/domain/schema/readable';
import { recordSchemas } from '@tracker/domain/schema/records';
import { upgraded } from '@tracker/domain/schema/upgrade';
import { finishSession } from '@tracker/domain/session/ending';
import { resumableSession } from '@tracker/domain/session/resume';
import { validateSet } from '@tracker/domain/session/sets/sets';
import { openFile } from '@tracker/domain/transfer/files/open-file';
import { importChanges } from '@tracker/domain/transfer/import/import';
import { expect, it } from 'vitest';
import { readingOf } from '../../domain/test/imports';
import { loadSql, onEachDatabase } from '../../server/test/databases';
import { createWorld } from '../test/harness';
import { heldRecords } from './held-records';

/*
 * One account as release 1.0 stored it, in the middle of its fifth session, whose second set the
 * server has not got. The expected values are those that the release showed. Never regenerate it.
 */
const fixture = (name) =>
  readFileSync(new URL(`../test/fixtures/release-1.0/${name}`, import.meta.url));
const TODAY = '2026-12-28';
const NOW = Date.parse(`${TODAY}T18:10Z`);

const HISTORY = {
  '2026-11-30': '100×4 100×3 100×2 80×5 72.5×5 72.5×5 50×9 50×8',
  '2026-12-07': '100×4 100×3 100×2 82.5×5 75×5 75×5 50×10 50×9',
  '2026-12-14': '100×4 100×3 100×2 82.5×5 75×5 75×5 50×11 50×10',
  '2026-12-21': '90×5 90×5 90×5 85×5 77.5×5 77.5×4 50×11 50×11',
};

const inWords = (sets) => sets.map(({ weightKg, reps }) => `${weightKg}×${reps}`).join(' ');
const askedOn = (logbook, date) => dayTargets(logbook, 'a', date, { coaching: true }).exercises;
const weightsOf = ({ sets }) => sets.map(({ weightKg }) => weightKg);

function expectLog(logbook) {
  const days = logbook.history.sessions.map((own) => [own.session.date, inWords(allSets(own))]);
  expect(Object.fromEntries(days)).toMatchObject(HISTORY);
  expect(
    inWords(
      liftedExercises(logbook)
        .map((exercise) => personalRecordOf(logbook, exercise).top)
        .sort((a, b) => b.weightKg - a.weightKg),
    ),
  ).toBe('100×4 85×5 50×11');
  expect(logbook.tables.weighIn.get('2026-11-30').weightKg).toBe(80);
  expect(totalsOn(logbook, '2026-11-30').proteinG).toBe(22);
}

function expectAccount(logbook, validated) {
  expectLog(logbook);
  expect(scheduleOn(logbook, TODAY)).toEqual(['a', null, null, null, null, null, null]);

  const [squat, bench, row] = askedOn(logbook, TODAY);
  expect([squat, bench, row].map(weightsOf)).toEqual([
    [92.5, 92.5, 92.5],
    [85, 77.5, 77.5],
    [50, 50],
  ]);
  expect([squat.adjustments, bench.linkedToNext]).toEqual([['rebuild'], true]);
  expect(row.sets[0].target).toMatchObject({ minReps: 8, reps: 12 });

  const rows = allSets(resumableSession(logbook, 'phone'));
  expect(inWords(rows)).toBe('92.5×5 92.5×5 92.5×5 85×5 77.5×5 77.5×5 50×12 50×11');
  expect(rows.filter((set) => set.validated)).toHaveLength(validated);
  expect(logbook.decisions.get('plan-bench-press').map(({ answer }) => answer)).toEqual([
    'accepted',
    'declined',
    'accepted',
  ]);
  expect(logbook.tables.report.get('week-2026-12-21')).toMatchObject({
    status: 'ready',
    text: expect.stringContaining('you are rebuilding squat'),
  });
}

async function releasedPhone(world) {
  const { login, values } = JSON.parse(fixture('device.json').toString());
  const phone = world.newDevice();
  phone.values = new Map(Object.entries(values));
  phone.isOffline = true;
  await phone.tokenStore.write(JSON.stringify(login));
  return phone.launch();
}

onEachDatabase((newDatabase) => {
  it("opens the release's server and phone whole, and the open session goes on", async () => {
    const database = await newDatabase();
    await loadSql(database, fixture('server.sql').toString());
    const world = await createWorld(database, NOW);
    const phone = await releasedPhone(world);
    await phone.sync();
    expect(phone.status).toMatchObject({ unsent: 2, damaged: false });
    expectAccount(phone.logbook, 2);
    const tablet = await world.signedIn();
    expectAccount(tablet.logbook, 1);

    const open = () => resumableSession(phone.logbook, 'phone');
    for (const row of allSets(open()).slice(2)) await phone.save(validateSet(open(), row, NOW));
    await phone.save(finishSession(open(), NOW));
    phone.isOffline = false;
    for (const device of [phone, tablet]) await device.sync();
    expect(phone.status).toMatchObject({ unsent: 0, refused: [] });
    expect(weightsOf(askedOn(tablet.logbook, '2027-01-04')[0])).toEqual([95, 95, 95]);
  });
});

it("imports the release's ZIP whole", async () => {
  const bytes = fixture('export.zip');
  const { texts } = await openFile({ name: 'a.zip', size: bytes.length, bytes: async () => bytes });
  const file = {
    fileName: 'a.zip',
    reading: readingOf(texts),
    choices: new Map(),
    pairs: new Map(),
  };
  expectLog(buildLogbook(importChanges(buildLogbook([]), file, { at: NOW, date: TODAY })));
});

/** `value` with one of its strings replaced, in every way. */
const withNovelWord = (value) => {
  if (typeof value === 'string') return ['novel'];
  if (typeof value !== 'object' || !value) return [];
  return Object.entries(value).flatMap(([key, inner]) =>
    withNovelWord(inner).map((changed) =>
      Object.assign(Array.isArray(value) ? [...value] : { ...value }, { [key]: changed }),
    ),
  );
};

it("works on with any one of the account's words replaced by a newer app's, and keeps it", async () => {
  const records = (await releasedPhone(await createWorld())).dispatch(heldRecords()).map(upgraded);
  let tried = 0;
  for (const record of records) {
    const schema = recordSchemas[record.type];
    for (const newer of withNovelWord(record).filter(({ type }) => type === record.type)) {
      const code = schema.safeParse(newer).error?.issues[0].code;
      if (newer.id !== record.id || !['invalid_value', 'invalid_union'].includes(code)) continue;
      tried++;
      const read = readable(newer);
      if (!read.deleted) {
        schema.parse(read);
        expect(keepingUnknownWords(newer, { ...read, more: 1 })).toEqual({ ...newer, more: 1 });
      }
      const logbook = buildLogbook([...records, newer]);
      expect(askedOn(logbook, TODAY).flatMap(weightsOf).filter(Number.isFinite)).toHaveLength(8);
      expect(nutritionGoalOn(logbook, TODAY).kcal).toBeGreaterThan(1_500);
    }
  }
  expect(tried).toBeGreaterThan(80);
});
