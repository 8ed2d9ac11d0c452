import { mkdtempSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fromKg } from '@tracker/domain/loads/units';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import { plannedExercisesOf, workoutOn } from '@tracker/domain/logbook/plan';
import { unitOf } from '@tracker/domain/logbook/settings';
import { recordSchemas } from '@tracker/domain/schema/records';
import { expect, test } from 'vitest';
import { recordsFromLog } from '../demo/records';
import { readTidyLog } from './read';

const LOG = `date,exercise,weight_kg,reps,rpe
2024-03-04,Squat (Barbell),61.23,5,
2024-03-04,Squat (Barbell),142.88,5,
2024-03-04,Squat (Barbell),142.88,4,9
2024-03-07,Bench Press (Barbell),102.06,5,
2024-03-07,Moon press,22.68,10,
`;

function read(text) {
  const path = join(mkdtempSync(join(tmpdir(), 'tidy-')), 'log.csv');
  writeFileSync(path, text);
  return readTidyLog(path);
}

test('a log saved by a European spreadsheet reads as the clean one', () => {
  const saved = `\uFEFFMy log;;;;\r\n${LOG.toUpperCase().slice(0, 32)}${LOG.slice(32)}`
    .replaceAll(',', ';')
    .replaceAll('.', ',')
    .replace(/(?<!\r)\n/g, '\r\n');
  expect(read(saved)).toEqual(read(LOG));
});

test('a bad row is named by its line', () => {
  expect(() => read(`${LOG}03/08/2024,Squat,100,5,`)).toThrow(
    'log.csv, line 7: write the date as YYYY-MM-DD.',
  );
});

test('a log becomes valid records that end last week, in its own unit, with a plan', () => {
  const records = recordsFromLog(read(LOG), '2027-01-06', 'UTC');
  expect(records.filter((record) => !recordSchemas[record.type].safeParse(record).success)).toEqual(
    [],
  );

  const logbook = buildLogbook(records);
  expect(logbook.history.sessions.map(({ session }) => session.date)).toEqual([
    '2026-12-28',
    '2026-12-31',
  ]);
  expect(unitOf(logbook)).toBe('lb');
  expect([...logbook.tables.exercise.values()].map(({ name }) => name)).toEqual(['Moon press']);
  const [squat] = plannedExercisesOf(logbook, workoutOn(logbook, '2027-01-04').id);
  expect(squat).toMatchObject({ exerciseId: 'back-squat', scheme: [{ count: 2, reps: 5 }] });
  expect(fromKg(squat.baseKg, 'lb')).toBe(315);
});
