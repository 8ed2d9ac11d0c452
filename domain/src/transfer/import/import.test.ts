import { describe, expect, it } from 'vitest';
import { logbookOf, planned, profile, session, straight, workout } from '../../../test/builders';
import { readingOf, sampleLog, TODAY } from '../../../test/imports';
import { forecastOf } from '../../analysis/forecast';
import { readLift } from '../../analysis/lift-log';
import { applyChanges } from '../../logbook/apply';
import { recordSchemas } from '../../schema/records';
import { sessionsLeft } from '../../tiers';
import { importChanges } from './import';
import { matchesOf } from './matches';
import { importsOf, undoImport } from './undo';

const STRONG = sampleLog('strong');
const EARLIER = STRONG.split('\n').slice(0, 10).join('\n');
const LATER_SLED = '2027-01-02 10:00:00,"Legs",1h,"garage sled special",1,45,12,0,0,,,';
const SLED = readingOf(STRONG).exercises.find(({ name }) => name.startsWith('Garage'));

const squat = planned('back-squat', { weightKg: 60, estimated: true });
const START = logbookOf(profile(), workout('Legs', [squat]));

let clock = 0;
const changesOf = (logbook, text: string, choices = {}) =>
  importChanges(
    logbook,
    {
      fileName: 'strong.csv',
      reading: readingOf(text),
      choices: new Map(Object.entries(choices)),
      pairs: new Map(),
    },
    { at: ++clock, date: TODAY },
  );
const imported = (logbook, text: string, choices = {}) =>
  applyChanges(logbook, changesOf(logbook, text, choices));
const undone = (logbook, place = 0) =>
  applyChanges(logbook, undoImport(logbook, importsOf(logbook)[place]));
const squatOf = (logbook) => logbook.tables.plannedExercise.get(squat.id);

describe('import', () => {
  it('stores valid records under matched exercises, outside the free limit', () => {
    for (const change of changesOf(START, STRONG)) recordSchemas[change.type].parse(change);
    const logbook = imported(START, STRONG);
    expect([...logbook.history.byExercise.keys()].sort()).toEqual([
      'back-squat',
      SLED.id,
      'plank',
      'pull-up',
    ]);
    expect([...logbook.tables.exercise.values()]).toMatchObject([{ name: 'Garage Sled Special' }]);
    expect(sessionsLeft(logbook, 0)).toBe(3);
  });

  it('feeds the forecast and replaces an estimated start weight, but not a confirmed one', () => {
    const logbook = imported(START, STRONG);
    expect(forecastOf(readLift(logbook, 'back-squat', TODAY), { weightKg: 100 }).reps).toBe(5);
    expect(squatOf(logbook)).toMatchObject({ baseKg: 100, estimated: false });
    const confirmed = applyChanges(START, [{ ...squat, estimated: false }]);
    expect(squatOf(imported(confirmed, STRONG)).baseKg).toBe(60);
  });

  it('makes the same records on two devices', () => {
    const ids = () => changesOf(START, STRONG).map(({ type, id }) => `${type} ${id}`);
    expect(ids()).toEqual(ids());
  });

  it('adds nothing the second time, even renamed or after a spreadsheet', () => {
    const logbook = imported(START, STRONG);
    expect(changesOf(logbook, STRONG)).toEqual([]);
    expect(changesOf(logbook, STRONG.replaceAll('Legs', 'Lower'))).toEqual([]);
    expect(
      changesOf(logbook, STRONG.replace(/(\d+)-(\d+)-(\d+) (\d+:\d+):\d+/g, '$2/$3/$1 $4')),
    ).toEqual([]);
    expect(changesOf(logbook, STRONG.replace(/ \d+:\d+:\d+/g, ''))).toEqual([]);
  });

  it('adds only the new sessions of a later export', () => {
    const changes = changesOf(imported(START, EARLIER), STRONG);
    expect(changes.filter(({ type }) => type === 'session').map(({ date }) => date)).toEqual([
      '2026-12-21',
      '2026-12-28',
    ]);
  });

  it('keeps a second, equal workout on one day', () => {
    const at = (time: string) => `2026-01-05 ${time},A,,Pull Up,1,0,8`;
    const [header] = STRONG.split('\n');
    const logbook = imported(START, [header, at('07:00')].join('\n'));
    expect(
      imported(logbook, [header, at('07:00'), at('19:00')].join('\n')).history.sessions,
    ).toHaveLength(2);
  });

  it('follows the athlete’s matches, also in a later export', () => {
    const pullUp = readingOf(STRONG).exercises.find(({ name }) => name === 'Pull Up');
    const first = imported(START, STRONG, { [SLED.id]: 'leg-press', [pullUp.id]: pullUp.id });
    expect([...first.tables.exercise.keys()]).toEqual([pullUp.id]);
    expect(imported(first, STRONG + LATER_SLED).history.byExercise.get('leg-press')).toHaveLength(
      2,
    );
  });

  it('does not take an unloaded squat for the barbell lift', () => {
    const targetAt = (kg: number) =>
      matchesOf(START, readingOf(`Date,Exercise,Weight,Reps\n2026-01-05,Squat,${kg},20`))[0].target;
    expect([targetAt(0).id, targetAt(60).id]).toEqual(['bodyweight-squat', 'back-squat']);
  });

  it('takes a bare Chest Fly for the machine only in a Strong log', () => {
    const targetIn = (text: string) => matchesOf(START, readingOf(text))[0].target?.id;
    expect(targetIn('Date,Exercise Name,Set Order,kg,Reps\n2026-01-05,Chest Fly,1,50,8')).toBe(
      'machine-fly',
    );
    expect(
      targetIn('Date,Exercise,Category,kg,Reps\n2026-01-05,Chest Fly,Chest,14,8'),
    ).toBeUndefined();
  });

  it('lets the loads veto a name: too heavy for a dumbbell, too light for a barbell', () => {
    const matchIn = (row: string) => {
      const log = `Date,Exercise,kg,Reps\n2026-01-05,Triceps Extension (Dumbbell),10,10\n2026-01-05,${row},10`;
      const { target, vetoed } = matchesOf(START, readingOf(log))[0];
      return target?.id ?? `not ${vetoed.id}`;
    };
    expect(matchIn('Seated Triceps Press,75')).toBe('not overhead-dumbbell-extension');
    expect(matchIn('Seated Triceps Press,24')).toBe('overhead-dumbbell-extension');
    expect(matchIn('Lateral Raise,55')).toBe('not lateral-raise');
    expect(matchIn('Squat,8')).toBe('not back-squat');
    expect(matchIn('Squat (Barbell),8')).toBe('back-squat');
    expect(matchIn('Deadlift,400')).toBe('deadlift');
  });

  it('matches a custom exercise of the same name', () => {
    const logbook = applyChanges(START, [{ ...SLED, id: 'mine', name: 'garage sled special' }]);
    expect(
      matchesOf(logbook, readingOf(STRONG)).map(({ target, sets }) => [target.id, sets]),
    ).toEqual([
      ['back-squat', 9],
      ['mine', 2],
      ['plank', 1],
      ['pull-up', 1],
    ]);
  });
});

describe('the plan after an import', () => {
  const logOf = (...rows: string[]) =>
    ['Date,Exercise,Weight (kg),Reps', ...rows.map((row) => `2026-12-28,${row}`)].join('\n');
  const entryOf = (logbook, { id }) => logbook.tables.plannedExercise.get(id);

  it('asks for the bodyweight reps that were already done, until the import is undone', () => {
    const pushUp = planned('push-up', { weightKg: 0, minReps: 8, reps: 12 });
    const start = logbookOf(profile(), workout('A', [pushUp]));
    const logbook = imported(start, logOf('Push Up,0,21', 'Push Up,0,18'));
    expect(straight(entryOf(logbook, pushUp)).reps).toBe(18);
    expect(undone(logbook)).toEqual(start);
  });
});

describe('undo', () => {
  it('leaves the logbook as it was, and the file can be imported again', () => {
    const logbook = undone(imported(START, STRONG));
    expect(logbook).toEqual(START);
    expect(imported(logbook, STRONG).history.sessions).toHaveLength(4);
  });

  it('keeps another import, and their shared exercise until both are gone', () => {
    const logbook = undone(imported(imported(START, STRONG), STRONG + LATER_SLED), 1);
    expect(logbook.history.sessions.map(({ session }) => session.date)).toEqual(['2027-01-02']);
    expect(logbook.tables.exercise.has(SLED.id)).toBe(true);
    expect(undone(logbook).tables.exercise.size).toBe(0);
  });

  it('keeps an exercise that the plan uses, and a weight that was changed or trained', () => {
    const logbook = imported(START, STRONG);
    const edited = undone(
      applyChanges(logbook, [planned(SLED.id), { ...squatOf(logbook), baseKg: 90 }]),
    );
    expect(edited.tables.exercise.has(SLED.id)).toBe(true);
    expect(squatOf(edited).baseKg).toBe(90);

    const trained = undone(
      applyChanges(logbook, session(TODAY, [{ of: squatOf(logbook), reps: [5] }])),
    );
    expect(trained.history.sessions).toHaveLength(1);
    expect(squatOf(trained).baseKg).toBe(100);
  });
});
