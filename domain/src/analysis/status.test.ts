import { describe, expect, test } from 'vitest';
import { display, logbookOf, planned, session } from '../../test/builders';
import { imported, weekly, weekNumber } from '../../test/lift-history';
import { times, Trainee } from '../../test/trainee';
import { fromKg } from '../loads/units';
import { lastDays, readLift } from './lift-log';
import { mainLiftsOn } from './main-lifts';
import { liftSeries } from './series';
import { statusOf } from './status';
import { strengthNow } from './strength';
import { setsByMuscle } from './volume';

const BENCH = 'bench-press';

/** As of its last day. */
const logOf = (days, unit = 'kg') =>
  readLift(
    logbookOf(display({ weightUnit: unit }), imported(BENCH, days, unit)),
    BENCH,
    Object.keys(days).at(-1),
  );
const kindsIn = (log) => lastDays(log, log.count).map(({ kind }) => kind);

describe('work sets', () => {
  const workIn = (sets) => lastDays(logOf(weekly(sets)), 1)[0].work.map(({ weightKg }) => weightKg);

  test('leave out unmarked warm-ups, and keep back-off sets', () => {
    expect(workIn('40x10 60x5 80x3 100x5 100x5 70x10')).toEqual([100, 100, 70]);
  });

  test('keep a pyramid whole', () => {
    expect(workIn('60x12 70x10 80x8')).toEqual([60, 70, 80]);
  });

  test('count for a secondary muscle by half', () => {
    const { logbook } = logOf(weekly('40x10 100x5 100x5'));
    const sets = setsByMuscle(logbook, { first: weekNumber(0), last: weekNumber(0) });
    expect([sets.get('chest'), sets.get('triceps')]).toEqual([2, 1]);
  });
});

describe('a free log', () => {
  test('a light day after a heavy single is no loss', () => {
    const log = logOf(weekly('270x6 270x5', '280x5', '330x1 270x5', '140x8 140x7'), 'lb');
    expect(kindsIn(log).at(-1)).toBe('light');
    expect(fromKg(strengthNow(log).kg, 'lb')).toBe(341);
    expect(liftSeries(log).current.value).toBe(341);
    expect(liftSeries(log).points).toHaveLength(3);
  });

  test('one poor day lowers no estimate, and three do', () => {
    const after = (...poor) => strengthNow(logOf(weekly('100x6', '100x6', ...poor))).kg;
    expect(after('100x3')).toBe(120);
    expect(after('100x3', '100x3', '100x3')).toBeCloseTo(110);
  });

  test('the estimate is less sure for an uneven lifter, and as it ages', () => {
    const even = logOf(weekly(...times(6, '100x6')));
    const uneven = logOf(weekly('100x6', '100x4', '100x7', '100x4', '100x6', '100x3'));
    expect(strengthNow(even).margin).toBe(0.02);
    expect(strengthNow(uneven).margin).toBeGreaterThan(0.1);
    expect(strengthNow({ ...even, date: weekNumber(17) }).margin).toBeCloseTo(0.07);
  });

  test('after months off, the lift is coming back and rising', () => {
    const status = statusOf(
      logOf({
        ...weekly(...times(8, '85x5 85x4')),
        '2026-10-20': '60x4 60x4',
        '2026-10-27': '65x4 65x4',
        '2026-11-03': '65x5 65x5',
        '2026-11-10': '70x4 70x4',
        '2026-11-17': '70x4 70x4',
      }),
    );
    expect(status).toMatchObject({
      kind: 'rising',
      stretch: { cause: 'break', formerBest: { best: { weightKg: 85 } } },
    });
    expect(status.plateau).toBeUndefined();
  });

  test('after a reset, the lift is climbing back to its best', () => {
    const climb = ['82x7', '86x7', '90x5', '90x5', '90x6', '93x7'];
    expect(statusOf(logOf(weekly(...times(6, '98x7'), ...climb)))).toMatchObject({
      kind: 'rising',
      stretch: { cause: 'reset', formerBest: { best: { weightKg: 98, reps: 7 } } },
    });
  });

  test('a best of more than a year ago is nothing to climb back to', () => {
    const backIn = (year) =>
      statusOf(
        logOf({
          '2024-07-01': '95x5',
          ...weekly(...times(8, '85x5')),
          [`${year}-10-20`]: '60x4',
          [`${year}-10-27`]: '65x4',
          [`${year}-11-03`]: '70x4',
        }),
      );
    expect(backIn(2026)).toMatchObject({ kind: 'rising', backTo: { weightKg: 85 } });
    expect(backIn(2028)).toMatchObject({ kind: 'rising', backTo: undefined });
  });

  test('a light week is no reset', () => {
    const { stretch } = statusOf(logOf(weekly('98x7', '98x7', '80x7', '98x7', '98x6', '98x7')));
    expect(stretch.cause).toBeUndefined();
  });

  test('a lasting move to lighter weights is no fall', () => {
    const { trend } = statusOf(logOf(weekly(...times(5, '98x7 98x6'), ...times(7, '75x8 75x7'))));
    expect(trend).toMatchObject({ direction: 'unclear', days: 5 });
  });

  test('a heaviest-ever weight is a gain, whatever its estimate', () => {
    expect(statusOf(logOf(weekly(...times(8, '90x10 90x9'), '100x5'))).kind).toBe('rising');
  });

  test('it is climbing back only until the old weight is on the bar', () => {
    const after = (...climb) =>
      statusOf(logOf(weekly(...times(4, '98x9'), '80x7', '85x7', '90x7', ...climb)));
    expect(after().backTo).toMatchObject({ weightKg: 98, reps: 9 });
    expect(after('98x5').backTo).toBeUndefined();
  });

  test('the empty bar is a light day, and a lost digit a slip', () => {
    const kindOf = (sets) => kindsIn(logOf(weekly(...times(3, '130x5'), sets))).at(-1);
    expect([kindOf('20x8'), kindOf('13x5')]).toEqual(['light', 'slip']);
  });

  test('reps that ebb at one weight are a fall', () => {
    const ebbing = [9, 9, 8, 8, 7, 6, 6].map((reps) => `100x${reps}`);
    expect(statusOf(logOf(weekly(...ebbing))).kind).toBe('falling');
  });

  test('the same reps at a rising effort are a fall, and no reason for more weight', () => {
    const harder = [6.5, 7, 7, 7.5, 8, 8.5, 8.5, 9].map((rpe) => `100x5 100x5@${rpe}`);
    const { kind, trend } = statusOf(logOf(weekly(...harder)));
    expect(kind).toBe('falling');
    expect(trend.change).toBeCloseTo(-0.065, 2);
  });

  test('effort that rises with the weight is no fall', () => {
    const climb = ['140x5@6', '142.5x5@7', '145x5@9', '147.5x5@10', '147.5x4@10', '147.5x3@10'];
    expect(statusOf(logOf(weekly(...climb)))).toMatchObject({
      kind: 'level',
      trend: { direction: 'unclear' },
    });
  });

  test('beginning to rate sets, or ceasing to, is no change', () => {
    const days = [...times(4, '100x5'), ...times(4, '100x5@7')];
    for (const order of [days, days.toReversed()])
      expect(statusOf(logOf(weekly(...order))).trend.change).toBeCloseTo(0);
  });

  test('a fall is over once the lift levels or turns up, and longer sets are none', () => {
    const turned = [10, 9, 9, 8, 7, 6, 6, 7].map((reps) => `100x${reps}`);
    const longer = ['100x4', '100x4', '92.5x6', '85x8', '77.5x10', '72.5x12', '72.5x12'];
    const level = [10, 10, 9, 7, 7, 7, 7, 7, 7].map((reps) => `100x${reps}`);
    for (const days of [level, turned, longer]) {
      const { kind, trend } = statusOf(logOf(weekly(...days)));
      expect([trend.direction, kind === 'falling']).toEqual(['falling', false]);
    }
  });

  test('gains of two months ago do not make a lift rising', () => {
    const { kind, trend } = statusOf(
      logOf(weekly('80x8', '85x8', '90x8', '95x8', '100x8', ...times(7, '100x8'))),
    );
    expect([trend.direction, kind === 'rising']).toEqual(['rising', false]);
  });

  test('heavy and light days give one trend', () => {
    const weeks = [100, 102, 104, 106, 108].flatMap((kg) => [`${kg}x5`, '70x10']);
    expect(statusOf(logOf(weekly(...weeks)))).toMatchObject({
      kind: 'rising',
      trend: { direction: 'rising', days: 5 },
    });
  });
});

describe('planned work', () => {
  const SQUAT = 'back-squat';
  const logOfTrainee = ({ logbook, today }) => readLift(logbook, SQUAT, today);
  const stalled = (reps) =>
    new Trainee([planned(SQUAT)]).weekly(...times(4, {}), ...times(3, reps));

  test('a rebuild is a climb, and costs no strength', () => {
    const athlete = stalled([5, 3, 2]);
    expect(statusOf(logOfTrainee(athlete)).kind).toBe('stuck');
    const log = logOfTrainee(athlete.accept().weekly({}, {}, {}));
    expect(statusOf(log)).toMatchObject({ kind: 'rising', stretch: { cause: 'reset' } });
    expect(strengthNow(log).kg).toBeCloseTo(116.7, 1);
  });

  test('the coach’s shorter sets cost no strength', () => {
    const log = logOfTrainee(stalled([5, 5, 4]).accept().weekly({}, {}));
    expect(statusOf(log).kind).not.toBe('falling');
    expect(strengthNow(log).kg).toBeCloseTo(116.7, 1);
  });

  test('a block of lighter work that is made as written is no decline', () => {
    const loads = [100, 100, 100, 100, 97.5, 97.5, 95, 95, 95, 95];
    const logbook = logbookOf(
      ...loads.map((kg, week) => {
        const set = { targetWeightKg: kg };
        return session(weekNumber(week), [{ of: planned(SQUAT), kg, reps: [5, 5, 5], set }]);
      }),
    );
    const log = readLift(logbook, SQUAT, weekNumber(9));
    expect(statusOf(log).kind).toBe('level');
    expect(strengthNow(log).kg).toBeCloseTo(116.7, 1);
  });

  test('a day of percentages is a floor even when it falls short, unless a set is open', () => {
    const kindOf = (open) => {
      const scheme = [{ count: 1, reps: 5, open, load: { of: 'base', percent: 90 } }];
      const entry = { plan: { baseKg: 100, scheme, restSec: 90 } };
      const day = session(weekNumber(0), [{ of: SQUAT, kg: 90, reps: [4], entry }]);
      return kindsIn(readLift(logbookOf(day), SQUAT, weekNumber(0)))[0];
    };
    expect([kindOf(false), kindOf(true)]).toEqual(['light', 'full']);
  });

  test('a day that hurt stays out of the trend', () => {
    const logbook = logbookOf(
      ...[5, 5, 5, 5, 2, 1].map((reps, week) =>
        session(weekNumber(week), [
          { of: SQUAT, kg: 100, reps: [reps], entry: { hurt: reps < 5 } },
        ]),
      ),
    );
    expect(statusOf(readLift(logbook, SQUAT, weekNumber(5))).trend).toMatchObject({ days: 4 });
  });
});

test('main lifts are the compound exercises that open sessions', () => {
  const order = ['barbell-curl', 'back-squat', BENCH].map((of) => ({ of, kg: 40, reps: [8] }));
  const logbook = logbookOf(session(weekNumber(0), order));
  expect(mainLiftsOn(logbook, weekNumber(1)).map(({ id }) => id)).toEqual(['back-squat']);
});
