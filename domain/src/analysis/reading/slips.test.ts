import { describe, expect, test } from 'vitest';
import { lifting, logbookOf, planned, session } from '../../../test/builders';
import { weekNumber } from '../../../test/lift-history';
import { times, Trainee, type Effort } from '../../../test/trainee';
import { isRoutine } from '../../coach/offers/decide';
import { wordReason } from '../../coach/wording/reasons';
import { forecastOf } from '../forecast';
import { readLift } from '../lift-log';
import { statusOf } from '../status';
import { trendIn } from '../strength';

/** A set a week, as `[kg, reps]`, without targets. */
const imported = (...sets: number[][]) =>
  readLift(
    logbookOf(
      ...sets.map(([kg, reps], week) =>
        session(weekNumber(week), [{ of: 'bench-press', kg, reps: [reps] }]),
      ),
    ),
    'bench-press',
    weekNumber(sets.length),
  );

const rising = [100, 102.5, 105, 107.5, 110, 112.5].map((kg) => [kg, 5]);
const SLIPS = { weight: [410, 5], reps: [110, 55], 'missing digit': [11, 5] };

describe.each(Object.entries(SLIPS))('an imported slip in the %s', (_, slip) => {
  test('leaves the trend as it was', () => {
    const history = imported(...rising.slice(0, 4), slip, rising[5]);
    const trend = trendIn(history, { first: weekNumber(0), last: weekNumber(5) });
    expect(trend).toMatchObject({ direction: 'rising', days: 5, change: expect.closeTo(0.125, 2) });
  });

  test('leaves the forecast as it was', () => {
    const query = { date: weekNumber(7), weightKg: 130 };
    const chance = (...sets) => forecastOf(imported(...sets), query).chanceOf(5);
    expect(chance(...rising, slip)).toBe(chance(...rising));
  });
});

test('a slip is no best for a plateau to date from', () => {
  const zigzag = Array.from({ length: 10 }, (_, week) => [100 + week - 6 * (week % 2), 5]);
  const history = imported([100, 5], [400, 5], ...zigzag);
  expect(statusOf(history).plateau).toBeUndefined();
});

test('a jump counts once another session bears it out', () => {
  const daysOf = (...sets) =>
    trendIn(imported(...sets), { first: weekNumber(0), last: weekNumber(9) }).days;
  expect(daysOf(...rising, [160, 5])).toBe(6);
  expect(daysOf(...rising, [160, 5], [160, 5])).toBe(8);
});

describe('in a planned session', () => {
  const after = (effort: Effort) =>
    new Trainee([planned('bench-press')]).weekly(...times(3, {}), effort);

  test('a mistyped weight keeps its suggestion, but nothing presses it', () => {
    const athlete = after({ kg: 400 });
    const { summary } = athlete;
    expect(wordReason(summary.reason, athlete.context)).toBe('400 kg × 5 looks mistyped');
    expect(summary).toMatchObject({
      suggestion: { plan: lifting({ weightKg: 402.5 }) },
      state: 'optional',
      next: lifting({ weightKg: 100 }),
      outlook: undefined,
      alternative: undefined,
    });
    expect(isRoutine(summary)).toBe(false);
    expect(athlete.page.slips[0].slips[0].weightKg).toBe(400);
  });

  test('later gains are not measured against it', () => {
    expect(after({ kg: 400 }).weekly({ kg: 102.5 }).advice.status).toEqual({
      kind: 'progressing',
      lastGain: '2027-02-01',
    });
  });

  test('a set of no reps at the mistyped weight goes with it', () => {
    const targets = after({ kg: 400, reps: [5, 0] })
      .wait(7)
      .targets();
    expect(targets).toMatchObject({ change: 'same', sets: times(3, { goalReps: 5 }) });
  });

  test('mistyped reps are named, and the step that the other sets earned stands', () => {
    const { summary } = after({ reps: [5, 55, 5] });
    expect(summary.reason).toMatchObject({ kind: 'slip', set: { reps: 55 } });
    expect(isRoutine(summary)).toBe(true);
  });

  test('a weight that the plan asked for is no slip', () => {
    const athlete = after({}).edit({ weightKg: 150 }).weekly({});
    expect(athlete.summary.reason.kind).toBe('allReps');
  });

  test('an all-out set without a load is no slip', () => {
    const pusher = new Trainee([planned('push-up', { weightKg: 0, reps: 12 })]);
    expect(pusher.weekly(...times(3, {}), [26, 12, 12]).page.slips).toEqual([]);
  });

  test('a return does not start again from it', () => {
    expect(after({}).wait(35).train({ kg: 8.5 }).summary.next.baseKg).toBe(90);
  });
});
