import fc from 'fast-check';
import JSZip from 'jszip';
import Papa from 'papaparse';
import { describe, expect, it, vi } from 'vitest';
import { readingOf, sampleLog, TODAY } from '../../test/imports';
import { fromKg } from '../loads/units';
import { minutesOf } from '../logbook/sessions';
import { isCountedInReps } from '../logbook/sets';
import { recordSchemas } from '../schema/records';
import { openFile } from './files/open-file';
import { readImport } from './read';
import { UnreadableFile } from './reading';
import { summaryOf } from './summary';

const STRONG = sampleLog('strong');
const HEADER = 'Date,Workout Name,Exercise Name,Set Order,Weight,Reps';
const log = (...rows: string[]) => [HEADER, ...rows].join('\n');
const setsIn = (text: string, answers = {}) =>
  readingOf(text, answers).sessions.flatMap(({ sets }) => sets);
const lifted = (text: string, answers = {}) =>
  setsIn(text, answers).map(({ weightKg, reps }) => `${fromKg(weightKg, 'kg')}x${reps}`);
const skippedIn = (text: string) =>
  readingOf(text).skipped.map(({ line, reason }) => `${line} ${reason}`);
const times = (length: number, rowOf) => Array.from({ length }, (_, n) => rowOf(n));
const ask = (text: string) => readImport([text], { today: TODAY });

describe('the three apps', () => {
  it('reads Strong, and says which rows it left out', () => {
    const reading = readingOf(STRONG);
    expect(reading.source).toBe('Strong');
    expect(summaryOf(reading)).toEqual({
      sessions: 4,
      days: 4,
      first: '2026-12-07',
      last: '2026-12-28',
      sets: 12,
      timedSets: 1,
      notes: 1,
      heaviestKg: 100,
    });
    expect(skippedIn(STRONG)).toEqual(['4 notASet', '13 tooHeavy']);
    expect(reading.sessions.map(({ session }) => minutesOf(session))).toEqual([
      77,
      58,
      undefined,
      60,
    ]);
    expect(
      setsIn(STRONG)
        .filter(isCountedInReps)
        .slice(0, 9)
        .map(({ kind, repsLeft = '' }) => kind + repsLeft),
    ).toEqual(['warmup', 'work', 'work2', 'work', 'work', 'work', 'drop', 'work', 'work0']);
  });

  it('reads Hevy in the unit of its header, and undoes a conversion', () => {
    const { source, sessions } = readingOf(sampleLog('hevy'));
    expect(source).toBe('Hevy');
    expect(sessions[0].session).toMatchObject({
      name: 'Push',
      date: '2026-04-14',
      countsTowardLimit: false,
    });
    expect(minutesOf(sessions[0].session)).toBe(72);
    expect(sessions[0].sets.map(({ kind }) => kind)).toEqual(['warmup', 'work', 'work', 'drop']);
    expect(sessions[0].sets[0].weightKg).toBe(20);
    expect(fromKg(sessions[0].sets[1].weightKg, 'lb')).toBe(187.5);
    expect(sessions[1].sets[1]).toMatchObject({ weightKg: 0, reps: 4 });
  });

  it('reads FitNotes in the unit of each row, and keeps equal sets', () => {
    expect(lifted(sampleLog('fitnotes'))).toEqual([
      '142.5x5',
      '142.5x5',
      '142.88x4',
      '0x1',
      '72.5x8',
    ]);
  });

  it('mends an unquoted comma in a FitNotes name, and not one in a weight', () => {
    const text = [
      'Date,Exercise,Category,Weight (kgs),Reps,Distance,Distance Unit,Time',
      '2025-03-03,Curl, slow, strict,Biceps,12.5,8,,,',
      '2025-03-03,Row,Back,82,5,6,,,',
    ].join('\n');
    expect(readingOf(text).exercises.map(({ name }) => name)).toEqual(['Curl, slow, strict']);
    expect(lifted(text)).toEqual(['12.5x8']);
    expect(skippedIn(text)).toEqual(['3 damaged']);
  });

  it.each([
    [
      'Date,Workout Name,Exercise Name,Set Order,lb,Reps,mi,Seconds,Notes',
      '2024-05-06 07:00:00,A,Squat,0,220.46226218,5,0,0,',
    ],
    [
      'Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;Workout Duration',
      '2024-05-06 07:00:00;A;Squat;1;100;kg;5;1h',
    ],
    [
      '"Workout #";"Date";"Workout Name";"Duration (sec)";"Exercise Name";"Set Order";"Weight (kg)";"Reps"',
      '"1";"2024-05-06 07:00:00";"A";"3600";"Squat";"FAILURE";"100,0";"5"',
    ],
    [
      '日期,训练名称,时长,运动名称,组顺序,重量（kg）,次数,距离,秒,备注,训练备注,RPE',
      '2024-05-06 07:00:00,腿,1小时13分钟,Squat,1,100,5,0,0,,,',
    ],
    [
      'Date,Entraînement,Exercice,Série,kg,Reps,km,Secondes,Notes',
      '2024-05-06 07:00:00,A,Squat,1,100,5,0,0,',
    ],
    [
      'Nr.;Datum;Name;Übung;Satz;Gewicht;Einheit;Wdh.;Sekunden',
      '1;2024-05-06 07:00:00;A;Squat;1;100;kg;5;0',
    ],
  ])('reads the layout %s without a question', (header, row) => {
    expect(lifted(`${header}\n${row}`, { unit: undefined })).toEqual(['100x5']);
  });

  it('reads a translated Strong header and rest timer as the English ones', () => {
    const german = STRONG.replace(
      /.*/,
      'Datum,Name,Dauer,Übung,Satz,Gewicht,Wdh.,Weg,Sekunden,Notizen,Mehr,RPE',
    ).replace('Rest Timer', 'Pause');
    expect(readingOf(german)).toEqual(readingOf(STRONG));
  });
});

describe('questions', () => {
  it('asks for the unit only where a loaded set lacks one', () => {
    expect(ask(STRONG)).toEqual({
      question: { about: 'unit', line: 2, exercise: 'Squat (Barbell)', amount: 60 },
    });
    expect(ask(log('2026-01-05,A,Pull Up,1,0,8', '2026-01-05,A,Row,1,135 lbs,8'))).toHaveProperty(
      'reading',
    );
    expect(summaryOf(readingOf(STRONG, { unit: 'lb' })).heaviestKg).toBeCloseTo(453.59);
  });

  it('asks for the order of day and month only where no date proves it', () => {
    const unsure = '3/4/2026 9:30,A,Dip,1,0,8';
    const firstDate = (text: string, answers = {}) =>
      readingOf(text, answers).sessions[0].session.date;
    expect(ask(log(unsure))).toEqual({
      question: { about: 'dateOrder', line: 2, cell: '3/4/2026 9:30' },
    });
    expect(firstDate(log(unsure), { dateOrder: 'dmy' })).toBe('2026-04-03');
    expect(firstDate(log(unsure, '3/18/2026 9:30,A,Dip,1,0,8'), { dateOrder: 'dmy' })).toBe(
      '2026-03-04',
    );
    expect(firstDate(log('4/4/2026,A,Dip,1,0,8'))).toBe('2026-04-04');
    expect(ask(log(unsure, '3/18/2026,A,Dip,1,0,8', '18/3/2026,A,Dip,1,0,8'))).toHaveProperty(
      'question',
    );
  });
});

describe('bad rows', () => {
  it('are reported by line and stop nothing', () => {
    const text = log(
      '2026-01-05,"Two\nlines",Row,1,50,8',
      '',
      'someday,A,Row,1,50,8',
      '2062-01-05,A,Row,1,50,8',
      '2026-01-06,A,Row,1,heavy,8',
      '2026-01-06,A,Row,1,50,877777',
      '2026-01-06,A,,1,50,8',
      '2026-01-06,"A,Row,1,50,8',
      '2026-01-06,A,Row,1,55,7',
      '2026-01-06,A,"Row",2,-55,7',
      '2026-01-06,A,Row,3,5',
    );
    expect(lifted(text)).toEqual(['50x8', '55x7']);
    expect(skippedIn(text)).toEqual([
      '5 badDate',
      '6 futureDate',
      '7 badNumber',
      '8 tooManyReps',
      '9 noExercise',
      '10 damaged',
      '12 badNumber',
      '13 damaged',
    ]);
  });

  it('include a thousand pounds that could be one', () => {
    const text = log('2026-01-05,A,Leg Press,1,"1,000 lb",8', '2026-01-05,A,Leg Press,2,900 lb,8');
    expect(skippedIn(text)).toEqual(['2 badNumber']);
  });

  it('do not include assistance written as a negative weight', () => {
    const text = log('2026-01-05,A,Pull Up,1,-20,8', '2026-01-05,A,Pull Up,2,0,3');
    expect(lifted(text)).toEqual(['20x8', '0x3']);
    expect(readingOf(text).exercises.map(({ loading }) => loading)).toEqual([
      'assisted',
      'bodyweight',
    ]);
  });

  it('include a workout repeated under one timestamp, but not an exercise done twice', () => {
    const rows = ['Row,1,50,8', 'Row,2,50,8', 'Dip,1,0,9'].map(
      (row) => `2026-01-05 10:00:00,A,${row}`,
    );
    expect(skippedIn(log(...rows, ...rows))).toEqual(['5 repeated', '6 repeated', '7 repeated']);
    expect(setsIn(log(...rows, ...rows.slice(0, 2)))).toHaveLength(5);
  });
});

describe('a file that cannot be read', () => {
  const fileOf = (bytes: Uint8Array) => ({
    name: 'log',
    size: bytes.length,
    bytes: async () => bytes,
  });

  it.each([
    [' \n', 'The file is empty.'],
    ['name,age\nAda,36', 'No header with a date, an exercise, a weight and reps'],
    ['Date,Exercise,Weight\n2026-01-05,Row,50', 'The header on line 1 has no reps column.'],
    [HEADER, 'The file has a header and no rows.'],
    [log('soon,A,Row,1,50,8'), 'No row could be read. Unreadable date: line 2.'],
  ])('is refused with its cause: %j', (text, message) => {
    expect(() => readingOf(text)).toThrow(message);
  });

  it('is refused unread when it is over 50 MB', async () => {
    const bytes = vi.fn();
    await expect(openFile({ name: 'log.csv', size: 50_000_001, bytes })).rejects.toThrow(
      'larger than 50 MB',
    );
    expect(bytes).not.toHaveBeenCalled();
  });

  it('is refused when it unpacks past the limit, whatever size it claims', async () => {
    const zip = new JSZip()
      .file('a.csv', new Uint8Array(26e6))
      .file('b.csv', new Uint8Array(26e6).fill(97));
    const bomb = await zip.generateAsync({
      type: 'nodebuffer',
      compression: 'DEFLATE',
      compressionOptions: { level: 1 },
    });
    bomb.writeUInt32LE(100, bomb.lastIndexOf('PK\x01\x02') + 24);
    await expect(openFile(fileOf(bomb))).rejects.toThrow('larger than 50 MB');
  });

  it('is refused when it is a ZIP of a great many files', async () => {
    const zip = new JSZip();
    for (let count = 0; count <= 100; count++) zip.file(`${count}.csv`, '');
    const bytes = await zip.generateAsync({ type: 'uint8array' });
    await expect(openFile(fileOf(bytes))).rejects.toThrow('more than 100 files');
  });

  it.each([
    ['300,000 lines', log('\n'.repeat(300_000))],
    ['50,000 characters', log(','.repeat(50_001))],
    ['3,000 different exercises', log(...times(3_001, (n) => `2026-01-05,A,Lift ${n},1,50,8`))],
    ['30,000 sessions', log(...times(30_001, (n) => `2026-01-05,Day ${n},Row,1,50,8`))],
  ])('is refused when it has more than %s', (limit, text) => {
    expect(() => readingOf(text)).toThrow(`more than ${limit}.`);
  });

  it('may be in the encodings that Excel saves', async () => {
    const text = 'Übung;Größe;août';
    const utf16 = () => Buffer.from(`\ufeff${text}`, 'utf16le');
    for (const bytes of [Buffer.from(text, 'latin1'), utf16(), utf16().swap16()])
      expect((await openFile(fileOf(bytes))).texts[0].trim()).toBe(text);
  });

  it('is told how to be saved when it is in another code page, or is a workbook', async () => {
    const [turkish, russian] = ['41f075', 'c4e0f2e0'].map((hex) => Buffer.from(hex, 'hex'));
    await expect(openFile(fileOf(turkish))).rejects.toThrow('CSV UTF-8');
    await expect(openFile(fileOf(russian))).rejects.toThrow('CSV UTF-8');
    const workbook = await new JSZip()
      .file('xl/workbook.xml', '')
      .generateAsync({ type: 'uint8array' });
    await expect(openFile(fileOf(workbook))).rejects.toThrow('save it as CSV');
    await expect(openFile(fileOf(workbook.slice(0, 20)))).rejects.toThrow('damaged');
  });
});

describe('less usual layouts', () => {
  it.each([
    [
      'a translated header with few columns',
      'Date,Séance,Exercice,Série,Poids,Réps\n2026-01-05,A,Squat,0,60,5',
    ],
    [
      'a translated header over a first row without a unit',
      'Datum;Name;Übung;Satz;Gewicht;Einheit;Wdh.\n2026-01-05;A;Plank;1;;;\n2026-01-05;A;Squat;1;60;kg;5',
    ],
    [
      'an unquoted comma that a spreadsheet padded',
      'Date,Exercise,Category,Weight (kgs),Reps,,\n2026-01-05,Squat, low, 2,Legs,60,5\n2026-01-05,Run,Cardio,,,,',
    ],
    ['lines saved as one cell each', log('"2026-01-05,""Legs, heavy"",Squat,1,60,5"')],
    [
      'unpaired quotes in a note',
      `${HEADER},Notes\n2026-01-05,A,Squat,1,60,5,"a "slow", deep one"`,
    ],
  ])('reads %s', (_, text) => expect(lifted(text, { unit: 'kg' })).toEqual(['60x5']));
});

describe('any file', () => {
  const app = fc.constantFrom('strong', 'hevy', 'hevy-whole', 'fitnotes');

  it('gives the same records however it was saved', () => {
    const saving = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', ', '),
      newline: fc.constantFrom('\n', '\r\n', '\r'),
      quotes: fc.boolean(),
      above: fc.constantFrom([], [['My training'], []], [['sep=;']]),
      mark: fc.constantFrom('', '\ufeff'),
      decimalComma: fc.boolean(),
      upperCase: fc.boolean(),
      emptyRows: fc.boolean(),
      reversed: fc.boolean(),
    });
    fc.assert(
      fc.property(app, saving, (name, how) => {
        const [header, ...rows] = Papa.parse<string[]>(sampleLog(name).trim()).data;
        const cellOf = (cell: string) =>
          how.decimalComma ? cell.replace(/^(\d+)\.(\d+)$/, '$1,$2') : cell;
        const table = [
          header.map((cell) => (how.upperCase ? cell.toUpperCase() : cell)),
          ...rows.flatMap((row) => [
            row.map(cellOf),
            ...(how.emptyRows ? [row.map(() => '')] : []),
          ]),
        ].map((row) => (how.reversed ? [...row].reverse() : row));
        const saved = readingOf(how.mark + Papa.unparse([...how.above, ...table], how));
        const clean = readingOf(sampleLog(name));
        expect({ ...saved, skipped: saved.skipped.length }).toEqual({
          ...clean,
          skipped: clean.skipped.length,
        });
      }),
    );
  });

  it('gives valid records or a refusal, however it was damaged', () => {
    const damage = fc.tuple(
      fc.nat(1200),
      fc.nat(12),
      fc.oneof(fc.constantFrom('"', ',', '\n', '-', '9e99', '0'), fc.string({ unit: 'binary' })),
    );
    fc.assert(
      fc.property(app, fc.array(damage, { maxLength: 8 }), (name, damages) => {
        const text = damages.reduce(
          (all, [at, cut, put]) => all.slice(0, at) + put + all.slice(at + cut),
          sampleLog(name),
        );
        let reading;
        try {
          reading = readingOf(text, { dateOrder: 'dmy' });
        } catch (error) {
          return void expect(error).toBeInstanceOf(UnreadableFile);
        }
        const records = [
          ...reading.exercises,
          ...reading.sessions.flatMap(({ session, sets }) => [session, ...sets]),
        ];
        for (const record of records) recordSchemas[record.type].parse(record);
        expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
      }),
      { numRuns: 300 },
    );
  });

  it('reads a long file whole, wherever its quoted line breaks fall', () => {
    const rows = times(
      9_000,
      (n) => `2026-01-05,"A\n${'x'.repeat(n % 7)}\n",Row,${n},50,${n % 3_000 ? 8 : 'x'}`,
    );
    expect(skippedIn(log(...rows))).toEqual(['2 badNumber', '9002 badNumber', '18002 badNumber']);
    expect(setsIn(log(...rows))).toHaveLength(8_997);
  });

  it('loses only the damaged line to a stray quote', () => {
    const lines = STRONG.trim().split('\n');
    fc.assert(
      fc.property(fc.integer({ min: 1, max: lines.length - 1 }), fc.nat(70), (line, at) => {
        const damaged = lines.map((text, place) =>
          place === line ? `${text.slice(0, at)}"${text.slice(at)}` : text,
        );
        const { skipped } = readingOf(damaged.join('\n'));
        expect(setsIn(damaged.join('\n')).length).toBeGreaterThanOrEqual(11);
        expect(setsIn(damaged.join('\n')).length + skipped.length).toBe(lines.length - 1);
      }),
    );
  });
});
