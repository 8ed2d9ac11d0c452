import fc from 'fast-check';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { display, logbookOf, planned, session, weighIn } from '../../../test/builders';
import { readingOf, TODAY } from '../../../test/imports';
import { unplannedTraining } from '../../../test/training';
import { addDays } from '../../calendar';
import { applyChanges } from '../../logbook/apply';
import { EMPTY_LOGBOOK } from '../../logbook/logbook';
import { allSets } from '../../logbook/sets';
import { lateExerciseOf, logLateSet } from '../../session/corrections/amend';
import { deleteSession, finishSession } from '../../session/ending';
import { reopenSession } from '../../session/resume';
import { sessionsLeft } from '../../tiers';
import { openFile } from '../files/open-file';
import { importChanges } from '../import/import';
import { importsOf, undoImport } from '../import/undo';
import { exportArchive, exportCounts, exportFiles } from './export';

const custom = (name: string) => ({
  type: 'exercise',
  id: 'mine',
  name,
  muscle: 'back',
  equipment: 'cable',
  loading: 'assisted',
});
const meal = (date: string, name: string, grams = 150) => ({
  type: 'foodEntry',
  id: `${date}/a`,
  meal: 'lunch',
  foodId: '01001',
  name,
  kcal100: 120,
  protein100: 20,
  carbs100: 0.5,
  fat100: 4.25,
  grams,
  loggedAt: 1_700_000_000_123,
});

const ACCOUNT = logbookOf(
  display({ weightUnit: 'lb' }),
  custom('=SUM(A1:A9)'),
  session('2026-12-28', [
    { of: planned('back-squat'), reps: [5, 4] },
    { of: 'mine', kg: 20, reps: [8] },
  ]),
  session(TODAY, [{ of: 'deadlift', kg: 140, reps: [3] }], { status: 'active', endedAt: null }),
  weighIn('2026-12-27', 81.4),
  meal('2026-12-29', '+Skyr, "plain"'),
);

const textsOf = (logbook) => exportFiles(logbook).map(({ text }) => text);
const rowsOf = (text: string) => Papa.parse(text, { header: true, skipEmptyLines: true }).data;
const imported = (logbook, texts: string[], more = {}) =>
  applyChanges(
    logbook,
    importChanges(
      logbook,
      {
        fileName: 'a.zip',
        reading: readingOf(texts),
        choices: new Map(),
        pairs: new Map(),
        ...more,
      },
      { at: 1, date: TODAY },
    ),
  );

/** All that an export is to carry, without the marks of how an account came by it. */
const dataOf = ({ history, tables, meals }) =>
  [
    ...history.sessions.flatMap((logged) => [logged.session, ...allSets(logged)]),
    ...tables.exercise.values(),
    ...tables.weighIn.values(),
    ...[...meals.values()].flat(),
  ].map(({ importId, countsTowardLimit, ...record }) => record);

describe('export', () => {
  it('is a ZIP of exactly four CSV files, also for an empty account', async () => {
    const { name, bytes } = await exportArchive(EMPTY_LOGBOOK, TODAY);
    expect(name).toBe('training-data-2027-01-04.zip');
    expect(Object.keys((await JSZip.loadAsync(bytes)).files)).toEqual([
      'sessions.csv',
      'sets.csv',
      'weigh-ins.csv',
      'food-entries.csv',
    ]);
  });

  it('reads in a spreadsheet, with names, units and macros, and no formulas', () => {
    const [sessions, sets, weighIns, entries] = textsOf(ACCOUNT).map(rowsOf);
    expect(exportCounts(ACCOUNT).map(({ rows }) => rows)).toEqual(
      [sessions, sets, weighIns, entries].map(({ length }) => length),
    );
    expect(textsOf(ACCOUNT).every((text) => text.startsWith('\ufeff'))).toBe(true);
    expect(sessions).toMatchObject([
      { date: '2026-12-28', started_at: '2026-12-28T10:00:00.000Z' },
    ]);
    expect(sets[1]).toMatchObject({
      exercise: 'Squat',
      kind: 'work',
      weight: '220.46',
      unit: 'lb',
      weight_kg: '100',
      reps: '4',
      target_reps: '5',
    });
    expect(sets[2].exercise).toBe("'=SUM(A1:A9)");
    expect(weighIns).toMatchObject([{ date: '2026-12-27', body_weight_kg: '81.4' }]);
    expect(entries).toMatchObject([{ food: '\'+Skyr, "plain"', kcal: '180', protein_g: '30' }]);
  });
});

describe('importing the export', () => {
  it('restores any account whole', async () => {
    const name = fc
      .tuple(
        fc.constantFrom('', '=', "'", "'=", '-', '@', '"'),
        fc.string({ unit: 'grapheme', maxLength: 8 }),
        fc.constantFrom('', ',', ';', '\n', '"'),
      )
      .map((parts) => `${parts.join('')}x`.trim());
    const kg = fc.double({ min: 0, max: 500, noNaN: true });
    const day = fc.record({
      name,
      kg,
      reps: fc.array(fc.nat(100), { minLength: 1, maxLength: 4 }),
      status: fc.constantFrom('completed', 'partial'),
      set: fc.record(
        {
          kind: fc.constantFrom('warmup', 'work', 'added', 'drop'),
          validated: fc.boolean(),
          validatedAt: fc.oneof(fc.nat(), fc.maxSafeNat()),
          repsLeft: fc.nat(4),
          goalReps: fc.nat(100),
          restTakenSec: fc.nat(600),
        },
        { requiredKeys: [] },
      ),
      more: fc.record(
        {
          endedAt: fc.constantFrom(null, Number.MAX_SAFE_INTEGER),
          readiness: fc.constant({ sleep: 2, soreness: 5, energy: 2 }),
        },
        { requiredKeys: [] },
      ),
    });
    await fc.assert(
      fc.asyncProperty(name, fc.array(day, { minLength: 1, maxLength: 3 }), async (own, days) => {
        const account = logbookOf(
          custom(own),
          ...days.flatMap(({ name, kg, reps, status, set, more }, place) => {
            const date = addDays('2026-03-01', place);
            const liftings = [
              { of: planned('mine', { weightKg: kg }), reps, set },
              { of: 'pull-up', reps, entry: { adjustments: ['light'] } },
            ];
            return [
              session(date, liftings, { name, status, ...more }),
              weighIn(date, 25 + kg / 2),
              meal(date, name, 1 + kg),
            ];
          }),
        );
        const { bytes } = await exportArchive(account, TODAY);
        const { texts } = await openFile({
          name: 'a.zip',
          size: bytes.length,
          bytes: async () => bytes,
        });
        expect(dataOf(imported(EMPTY_LOGBOOK, texts))).toEqual(dataOf(account));
      }),
    );
  });

  it('survives a spreadsheet’s semicolons, decimal commas and dates', () => {
    const resaved = textsOf(ACCOUNT).map((text) => {
      const rewrite = (cell: string) =>
        cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1').replace(/^(\d+)\.(\d+)$/, '$1,$2');
      return Papa.unparse(Papa.parse(text, { transform: rewrite }).data, { delimiter: ';' });
    });
    expect(dataOf(imported(EMPTY_LOGBOOK, resaved))).toEqual(dataOf(ACCOUNT));
  });

  it('adds nothing to the account it came from, and can be undone in another', () => {
    expect(imported(ACCOUNT, textsOf(ACCOUNT))).toEqual(ACCOUNT);
    const other = logbookOf(weighIn('2026-12-27', 70));
    const after = imported(other, textsOf(ACCOUNT));
    expect(sessionsLeft(after, 0)).toBe(3);
    expect(applyChanges(after, undoImport(after, importsOf(after)[0]))).toEqual(other);
  });

  it('takes a day’s other weigh-in unless told to keep it, also when nothing else is new', () => {
    const weightIn = ({ tables }) => tables.weighIn.get('2026-12-27').weightKg;
    const other = applyChanges(ACCOUNT, [weighIn('2026-12-27', 81.35)]);
    const after = imported(other, textsOf(ACCOUNT));
    expect(weightIn(after)).toBe(81.4);
    expect(textsOf(after)).toEqual(textsOf(ACCOUNT));
    expect(weightIn(applyChanges(after, undoImport(after, importsOf(after)[0])))).toBe(81.35);
    expect(imported(other, textsOf(ACCOUNT), { keepsWeighIns: true })).toEqual(other);
  });

  it('gives no free session back for one that was deleted', () => {
    const deleted = applyChanges(ACCOUNT, deleteSession(ACCOUNT.history.sessions[0]));
    const restored = imported(deleted, textsOf(ACCOUNT));
    const undone = applyChanges(restored, undoImport(restored, importsOf(restored)[0]));
    expect(restored.history.sessions).toHaveLength(1);
    expect([restored, undone].map((logbook) => sessionsLeft(logbook, 0))).toEqual([2, 2]);
  });

  it('reports a bad row by file and line, and asks for the whole ZIP', () => {
    const [sessions, sets, weighIns] = textsOf(ACCOUNT);
    const { skipped } = readingOf([
      sessions,
      sets.replace(',4,', ',many,'),
      weighIns.replace('81.4', '8'),
    ]);
    expect(skipped).toEqual([
      { file: 'sets.csv', line: 3, reason: 'badValue' },
      { file: 'weigh-ins.csv', line: 2, reason: 'badValue' },
    ]);
    expect(() => readingOf([sets])).toThrow('Choose the whole ZIP file.');
  });
});

it('brings back a repeat that was resumed and added to', () => {
  const model = session('2026-12-28', [{ of: 'deadlift', kg: [140, 120], reps: [3, 6] }]);
  const gym = unplannedTraining([model], model[0].id);
  gym.lift();
  gym.apply(finishSession(gym.logged, gym.at));
  gym.apply(reopenSession(gym.logged, 'phone', gym.at));
  gym.apply(finishSession(gym.logged, gym.at));
  const { row, withIt } = lateExerciseOf(gym.logbook, gym.logged, 'plank');
  gym.apply([...withIt, ...logLateSet(row, gym.at)]);
  const expected = dataOf(gym.logbook).map(({ deviceId, ...record }) => record);
  expect(dataOf(imported(EMPTY_LOGBOOK, textsOf(gym.logbook)))).toEqual(expected);
});
