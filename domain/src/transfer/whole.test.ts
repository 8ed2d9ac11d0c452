import { describe, expect, it } from 'vitest';
import { logbookOf } from '../../test/builders';
import { readingOf, sampleLog, TODAY } from '../../test/imports';
import VERSION_1 from '../../test/logs/version-1.json';
import { exerciseOf } from '../catalog/lookup';
import { applyChanges } from '../logbook/apply';
import { EMPTY_LOGBOOK } from '../logbook/logbook';
import { allSets } from '../logbook/sets';
import { mergeExercise } from '../program/edit/custom-exercises';
import { recordSchemas, removalOf } from '../schema/records';
import { MAX_RECORD_BYTES } from '../schema/sync';
import { exportFiles } from './export/export';
import { importChanges } from './import/import';
import { matchesOf } from './import/matches';
import { summaryOf } from './summary';
import { standingImports, undoImport } from './import/undo';

const HEVY = sampleLog('hevy-whole');
const PUSH = 'import-2026-12-14-1080';

function changesOf(logbook, texts) {
  const file = {
    fileName: 'log.csv',
    reading: readingOf(texts),
    choices: new Map(),
    pairs: new Map(),
  };
  const changes = importChanges(logbook, file, { at: 2, date: TODAY });
  for (const change of changes) recordSchemas[change.type].parse(change);
  return changes;
}
const imported = (logbook, texts) => applyChanges(logbook, changesOf(logbook, texts));

const wordSet = ({ weightKg, reps, seconds, meters, repsLeft }) =>
  (seconds || meters
    ? [seconds && `${seconds}s`, meters && `${meters}m`].filter(Boolean).join('/')
    : `${weightKg}x${reps}`) + (repsLeft === undefined ? '' : `@${10 - repsLeft}`);
const linesOf = (logbook, id = PUSH) =>
  logbook.history.byId
    .get(id)
    .performances.map(({ entry, sets }) =>
      [
        exerciseOf(logbook, entry.exerciseId).name,
        ...sets.map(wordSet),
        entry.linkedToNext && '+',
        entry.note,
      ]
        .filter(Boolean)
        .join(' '),
    );
const setsIn = (text: string, answers = {}) =>
  readingOf(text, answers).sessions.flatMap(({ sets }) => sets.map(wordSet));

describe('an import', () => {
  it('keeps timed and distance sets, notes, supersets and half-point RPE', () => {
    const logbook = imported(EMPTY_LOGBOOK, HEVY);
    expect(linesOf(logbook)).toEqual([
      'Treadmill 600s/1200m',
      'Bench press 80x6@8.5 80x5@9.5 + Banco 2\nPegada larga',
      'Barbell row 60x8@8',
      'Plank 45s',
      'Seated Triceps Press 85x10 Assento 3',
    ]);
    expect(logbook.history.byId.get(PUSH).session.note).toBe('Dormi mal');
    expect(summaryOf(readingOf(HEVY))).toMatchObject({
      sessions: 3,
      days: 2,
      sets: 5,
      timedSets: 3,
      notes: 3,
    });
  });

  it.each([
    [
      'Date,Exercise,Category,kg,Reps,Distance,Distance Unit,Time',
      'Cardio,,,2,mi,0:15:56',
      '956s/3218.7m',
    ],
    [
      'Date,Exercise,Category,kg,Reps,Distance,Distance Unit,Time',
      'Cardio,,,100,ft,12:01:55 AM',
      '115s/30.5m',
    ],
    ['Date,Exercise,kg,Reps,Distance (meters),Seconds', ',,400,', '400m'],
    ['Date,Exercise,lb,Reps,Distance,Seconds', '0,0,1,600', '600s/1609.3m'],
    ['Date,Exercise,kg,Reps,Distance,Seconds', '0,0,1,1:30', '90s/1000m'],
    ['Date,Exercise,kg,Reps,Distance,Seconds', '0,0,500,110', '110s/500m'],
    ['Date,Exercise,kg,Reps,Distance (meters),Seconds', ',,"5,000",1.620', '1620s/5000m'],
    ['Date,Exercise,lb,Reps,Distance,Seconds', ',,1.2km,6m 30s', '390s/1200m'],
    ['Date,Exercise,kg,Reps,Time', '50,8,18:05', '50x8'],
  ])('reads %s with %s', (header, cells, set) =>
    expect(setsIn(`${header}\n2026-01-05,Run,${cells}`, { unit: undefined })).toEqual([set]),
  );

  it('reads the same with a space after the commas that no quote follows', () => {
    const spaced = HEVY.replace(/,(?![" ])/g, ', ');
    expect(readingOf(spaced)).toEqual(readingOf(HEVY));
  });

  it('keeps as a note what has no other place, and tells where it cuts one', () => {
    const rows = [
      'Row,Note,,,,Straps',
      'Row,1,50,8,40,',
      'Dip,1,0,0,0,Shoulder hurt',
      `Curl,1,20,8,,${'é'.repeat(600)}`,
    ];
    const { sessions, skipped } = readingOf(
      [
        'Date,Exercise,Set Order,kg,Reps,Seconds,Notes',
        ...rows.map((row) => `2026-01-05,${row}`),
      ].join('\n'),
    );
    const [{ session }] = sessions;
    expect(session.note).toBe('dip: Shoulder hurt');
    expect(session.entries.map(({ note }) => note)).toEqual([
      'Straps\n8 reps: 40 s',
      `${'é'.repeat(499)}…`,
    ]);
    expect(skipped).toEqual([
      { line: 4, reason: 'noReps' },
      { line: 5, reason: 'longNote' },
    ]);
  });

  it('fits a session with a long note on every exercise into one record', () => {
    const rows = Array.from(
      { length: 70 },
      (_, n) => `2026-01-05,Lift ${n},50,8,${'深'.repeat(500)}`,
    );
    const [{ session }] = readingOf(['Date,Exercise,kg,Reps,Notes', ...rows].join('\n')).sessions;
    expect(Buffer.byteLength(JSON.stringify(session))).toBeLessThan(MAX_RECORD_BYTES);
  });

  it('counts reps and seconds of one name apart', () => {
    const rows = ['Plank,0,60,', 'Plank,0,0,45', 'Push Up,0,0,30'].map(
      (row) => `2026-01-05,${row}`,
    );
    const matches = matchesOf(
      EMPTY_LOGBOOK,
      readingOf(['Date,Exercise,kg,Reps,Seconds', ...rows].join('\n')),
    );
    expect(matches.map(({ found, target }) => [found.name, found.measure, target?.id])).toEqual([
      ['Plank', undefined, undefined],
      ['Plank (timed)', 'seconds', 'plank'],
      ['Push Up', 'seconds', undefined],
    ]);
  });

  it('comes back whole from the export, with a timed custom exercise', () => {
    const logbook = imported(EMPTY_LOGBOOK, HEVY.replace('Prancha', 'Ring hold'));
    const textsOf = (one) => exportFiles(one).map(({ text }) => text);
    const again = imported(EMPTY_LOGBOOK, textsOf(logbook));
    const dataOf = ({ history, tables }) =>
      new Set(
        [
          ...history.sessions.flatMap((one) => [one.session, ...allSets(one)]),
          ...tables.exercise.values(),
        ].map(({ importId, ...record }) => record),
      );
    expect(dataOf(again)).toEqual(dataOf(logbook));
  });
});

describe('what version 1 imported', () => {
  const BEFORE = logbookOf(VERSION_1.imported);

  it('gains the rest from the same file, once, under the exercises that it had', () => {
    const logbook = imported(BEFORE, HEVY);
    expect(linesOf(logbook)).toEqual([
      'Treadmill 600s/1200m',
      'Bench press 80x6@8.5 80x5@9.5 + Banco 2\nPegada larga',
      'Remadas Dobradas (Barra) 60x8@8',
      'Plank 45s',
      'Overhead dumbbell extension 85x10 Assento 3',
    ]);
    expect(logbook.history.sessions).toHaveLength(3);
    expect([...logbook.tables.exercise.keys()]).toEqual([...BEFORE.tables.exercise.keys()]);
    expect(changesOf(logbook, HEVY)).toEqual([]);
  });

  it('keeps what was corrected, removed or merged here', () => {
    const [bench, row, triceps] = BEFORE.history.byId.get(PUSH).performances;
    const edited = applyChanges(BEFORE, [
      { ...bench.sets[0], weightKg: 82.5 },
      ...triceps.sets.map(removalOf),
    ]);
    const merged = applyChanges(edited, mergeExercise(edited, row.entry.exerciseId, 'pendlay-row'));
    const logbook = imported(merged, HEVY);
    expect(linesOf(logbook)).toEqual([
      'Treadmill 600s/1200m',
      'Bench press 82.5x6@9 80x5@9.5 + Banco 2\nPegada larga',
      'Pendlay row 60x8@8',
      'Plank 45s',
      'Overhead dumbbell extension',
    ]);
    const plank = logbook.history.byExercise.get('plank')[0].sets.map(removalOf);
    expect(changesOf(applyChanges(logbook, plank), HEVY)).toEqual([]);
    const later = imported(logbook, HEVY.replaceAll('14 dez', '21 dez'));
    expect(later.history.byExercise.get('pendlay-row')).toHaveLength(2);
  });

  it('is not doubled by a file that lost its times', () => {
    const logbook = imported(BEFORE, HEVY.replace(/, \d\d:\d\d/g, ''));
    expect(logbook.history.sessions.map(({ session }) => session.name)).toEqual([
      'Pernas',
      'Corrida',
      'Empurrar',
    ]);
  });

  it('goes with all that it gained when it is undone', () => {
    let logbook = imported(BEFORE, HEVY.replace('Prancha', 'Ring hold'));
    for (const { batch } of standingImports(logbook))
      logbook = applyChanges(logbook, undoImport(logbook, batch));
    expect(logbook).toEqual(EMPTY_LOGBOOK);
  });
});

it('imports the export of version 1', () => {
  const logbook = imported(EMPTY_LOGBOOK, VERSION_1.exported);
  expect(linesOf(logbook, 'session-2026-12-28')).toEqual([
    'Squat 100x5@8 100x4@8',
    'Board press 90x3',
  ]);
  expect(logbook.history.sessions[0].session.entries[0].plan).toBeDefined();
  expect(logbook.tables.weighIn.size).toBe(1);
});
