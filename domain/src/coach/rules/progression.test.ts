import { describe, expect, test } from 'vitest';
import {
  display,
  lifting,
  planned,
  session,
  straight,
  type PlanFields,
} from '../../../test/builders';
import { times, Trainee } from '../../../test/trainee';
import { fromKg, toKg } from '../../loads/units';
import type { Change } from '../../schema/records';
import { offerLabel } from '../wording/offers';
import { wordReason } from '../wording/reasons';

const lifter = (id: string, plan: PlanFields = {}, ...others: Change[]) =>
  new Trainee([planned(id, plan)], others);
const squatter = (plan?: PlanFields, ...others: Change[]) => lifter('back-squat', plan, ...others);
const suggestedKg = ({ summary }: Trainee) => summary.suggestion?.plan.baseKg;
const ownStep = (id: string, stepKg: number): Change => ({ type: 'exerciseSetting', id, stepKg });
const pounds = display({ weightUnit: 'lb' });
const TIRED = { sleep: 2, soreness: 5, energy: 2 };

describe('the standard suggestion', () => {
  test('3 × 5 at 100 earns 102.5, and the plan moves only on acceptance', () => {
    const athlete = squatter().train([5, 5, 5]);
    expect(athlete.summary).toMatchObject({
      state: 'waiting',
      change: 'up',
      next: lifting({ weightKg: 102.5 }),
    });
    expect(athlete.planned.baseKg).toBe(100);
    expect(athlete.accept().planned.baseKg).toBe(102.5);
  });

  test('one set of 4 in 5 earns nothing', () => {
    const { summary } = squatter().train([5, 5, 4]);
    expect(summary.suggestion).toBeUndefined();
    expect(summary).toMatchObject({ change: 'same', next: lifting({ weightKg: 100 }) });
  });

  test('an added set never decides', () => {
    expect(suggestedKg(squatter().train({ reps: [5, 5, 5, 2], kg: [100, 100, 100, 110] }))).toBe(
      102.5,
    );
    expect(suggestedKg(squatter().train([5, 5, 4, 5]))).toBeUndefined();
  });

  test('it starts from the weight lifted, and declining keeps the plan', () => {
    const athlete = squatter().train({ kg: 90 });
    expect(suggestedKg(athlete)).toBe(92.5);
    expect(athlete.summary).toMatchObject({ change: 'down', alternative: undefined });
    expect(athlete.decline().planned.baseKg).toBe(100);
    expect(athlete.summary).toMatchObject({ state: 'declined', next: lifting({ weightKg: 100 }) });
  });

  test('of mixed weights the lightest counts, if it is at least the plan', () => {
    expect(suggestedKg(squatter().train({ kg: [100, 105, 105] }))).toBe(102.5);
    const { summary } = squatter().train({ kg: [100, 100, 90] });
    expect(summary).toMatchObject({ suggestion: undefined, reason: { kind: 'mixedWeights' } });
  });

  test.each([{ readiness: TIRED }, { lightDay: true }])(
    'a reduced day leaves the plan: %o',
    (day) => {
      const athlete = squatter().train({}, day);
      expect(athlete.logbook.history.sessions[0]?.performances[0]?.sets[0]?.weightKg).toBe(80);
      expect(athlete.summary).toMatchObject({
        state: 'none',
        next: lifting({ weightKg: 100, sets: 3 }),
      });
    },
  );

  test('skipped sets earn nothing and are no miss', () => {
    const { summary } = squatter().weekly([5, 5], [5], [5, 5]);
    expect(summary).toMatchObject({ state: 'none', status: { kind: 'holding', misses: 0 } });
    expect(summary.reason).toEqual({ kind: 'unfinished', sets: 2, of: 3 });
  });

  test('a partial session progresses the exercises that it completed', () => {
    const [squat, bench] = [planned('back-squat'), planned('bench-press')];
    const lifts = [
      { of: squat, reps: [5, 5, 5] },
      { of: bench, reps: [5] },
    ];
    const athlete = new Trainee(
      [squat, bench],
      session('2027-01-04', lifts, { status: 'partial' }),
    );
    expect(athlete.advice.suggestion?.plan.baseKg).toBe(102.5);
  });

  test('one lift on two days progresses separately', () => {
    const light = planned('bench-press', { id: 'light', workoutId: 'b', reps: 10, weightKg: 70 });
    const athlete = lifter('bench-press', {}, { type: 'workout', id: 'b', name: 'B' }, light);
    athlete.train().wait(3).train([10, 9, 8], {}, 'b');
    expect(athlete.summary.suggestion).toBeUndefined();
    expect(athlete.advice).toMatchObject({ state: 'waiting', next: lifting({ weightKg: 102.5 }) });
  });

  test('in a rep range only the top earns, and only the bottom misses', () => {
    const range = { minReps: 8, reps: 12, weightKg: 42 };
    expect(squatter(range).train([9, 8, 8]).summary).toMatchObject({
      state: 'none',
      status: { misses: 0 },
    });
    expect(squatter(range).train([9, 8, 7]).summary.status).toMatchObject({ misses: 1 });
    expect(suggestedKg(squatter(range).train([12, 12, 12]))).toBe(44.5);
  });

  test('back-off sets follow the first set, which is the current weight', () => {
    const plan = { sets: 4, reps: 3, weightKg: 140, backoffPercent: 90 };
    expect(
      squatter(plan)
        .targets()
        .sets.map(({ weightKg }) => weightKg),
    ).toEqual([140, 125, 125, 125]);
    expect(suggestedKg(squatter(plan).train())).toBe(142.5);
    expect(suggestedKg(squatter(plan).train({ kg: [140, 125, 125, 100] }))).toBeUndefined();
  });

  test('pounds go 225, 230, 235, 240', () => {
    const athlete = squatter({ weightKg: toKg(225, 'lb') }, pounds);
    const shown = times(3, 0).map(() => {
      athlete.weekly({}).accept(athlete.summary.suggestion);
      return fromKg(athlete.planned.baseKg, 'lb');
    });
    expect(shown).toEqual([230, 235, 240]);
  });

  test('changing the rest does not void it', () => {
    const athlete = squatter().train().edit({ restSec: 120 }).accept();
    expect(straight(athlete.planned)).toMatchObject({ weightKg: 102.5, restSec: 120 });
  });

  test('one far under the plan does not wait on Today', () => {
    expect(squatter().train({ kg: 90 }).advice.state).toBe('waiting');
    expect(squatter().train({ kg: 10 }).advice.state).toBe('optional');
  });

  test('a weight planned in kilograms lands on whole plates in pounds', () => {
    expect(fromKg(squatter({}, pounds).targets().prescription.baseKg, 'lb')).toBe(220);
    expect(lifter('leg-press', { weightKg: 22.7 }).targets().prescription.baseKg).toBe(22.7);
    expect(fromKg(suggestedKg(squatter({}, pounds).train()) ?? 0, 'lb')).toBe(225);
  });

  test("the athlete's own step goes to its next multiple", () => {
    const curl = (weightKg: number, ...others: Change[]) =>
      lifter('dumbbell-curl', { weightKg }, ...others).train();
    expect(suggestedKg(curl(20))).toBe(21);
    expect(suggestedKg(curl(20, ownStep('dumbbell-curl', 2.5)))).toBe(22.5);
    const tens = curl(toKg(65, 'lb'), pounds, ownStep('dumbbell-curl', toKg(10, 'lb')));
    expect(fromKg(suggestedKg(tens) ?? 0, 'lb')).toBe(70);
    expect(straight(curl(20, ownStep('dumbbell-curl', 0)).summary.next)).toMatchObject({
      weightKg: 20,
      reps: 6,
    });
  });

  test('bodyweight progresses by reps, and added load by load', () => {
    const athlete = lifter('push-up', { reps: 12, weightKg: 0 }).train().accept();
    expect(athlete.wait(7).targets().sets).toEqual(
      times(3, { weightKg: 0, target: { reps: 13 }, restSec: 90, goalReps: 13 }),
    );
    expect(suggestedKg(lifter('pull-up', { weightKg: 10 }).train())).toBe(12.5);
  });

  test('assistance comes down, and then reps go up', () => {
    const assisted = (weightKg: number) => lifter('assisted-pull-up', { weightKg }).train().summary;
    expect(assisted(30)).toMatchObject({ change: 'up', next: lifting({ weightKg: 27.5 }) });
    expect(assisted(1).next.baseKg).toBe(0);
    expect(straight(assisted(0).next)).toMatchObject({ weightKg: 0, reps: 6 });
  });

  test('nothing goes above 500 kg', () => {
    expect(suggestedKg(squatter({ weightKg: 499 }).train())).toBe(500);
    expect(squatter({ weightKg: 500 }).train().summary.state).toBe('none');
  });

  test('the nearest loadable weight stands beside one that is not', () => {
    const { summary } = squatter(
      {},
      { type: 'rack', id: 'kg', bar: 20, plates: [20, 10, 2.5] },
    ).train();
    expect(summary).toMatchObject({
      next: lifting({ weightKg: 102.5 }),
      loadableKg: 105,
      alternative: { kind: 'nearestLoadable', plan: lifting({ weightKg: 105 }) },
    });
  });

  test('it holds after a stall, during a reset and after a break', () => {
    const stalled = () => squatter().weekly(...times(3, [4, 4, 3]));
    expect(suggestedKg(stalled().weekly([5, 5, 5]))).toBe(102.5);
    expect(suggestedKg(stalled().accept().weekly({ kg: 100 }))).toBe(102.5);
    expect(
      suggestedKg(
        stalled()
          .wait(60)
          .train({ reps: [5, 5, 5], kg: 100 }),
      ),
    ).toBe(102.5);
  });
});

describe('the alternative after a success', () => {
  const words = ({ summary: { alternative, alternativeReason }, context }: Trainee) =>
    alternative &&
    alternativeReason && [offerLabel(alternative, context), wordReason(alternativeReason, context)];

  test('none for a lifter who keeps making each step', () => {
    const athlete = squatter();
    for (let week = 0; week < 6; week++) {
      expect(athlete.weekly({}).summary.alternative).toBeUndefined();
      athlete.accept();
    }
    expect(athlete.summary.outlook?.chance).toBeGreaterThan(0.6);
  });

  test('stay and add a rep, when the weight was only just made', () => {
    const athlete = squatter().weekly([5, 4, 3], [5, 4, 4], { repsLeft: 0 });
    expect(athlete.summary.outlook?.chance).toBeLessThan(0.35);
    expect(words(athlete)).toEqual([
      'Stay, aim for 6',
      expect.stringMatching(/^\d+% chance of all 3 × 5 at 102.5 kg$/),
    ]);
    athlete.accept().wait(7);
    expect(athlete.targets().sets).toEqual(
      times(3, { weightKg: 100, target: { reps: 5 }, restSec: 90, goalReps: 6 }),
    );
    expect(suggestedKg(athlete.train([6, 5, 5]))).toBe(102.5);
    expect(athlete.page.past[0]?.outcome).toBe('shortOfAim');
  });

  test('for 8 reps at 22.5 from 20, build to 13 without being asked each time', () => {
    const athlete = lifter(
      'dumbbell-curl',
      { reps: 8, weightKg: 20 },
      ownStep('dumbbell-curl', 2.5),
    );
    expect(words(athlete.train())).toEqual(['Build to 13 reps', '22.5 kg is a jump of 13%']);
    athlete.accept();
    for (const reps of [9, 10, 11, 12, 13]) {
      expect(
        athlete
          .wait(7)
          .targets()
          .sets.map(({ goalReps }) => goalReps),
      ).toEqual(times(3, reps));
      expect(athlete.train(times(3, reps)).summary.state).toBe(reps < 13 ? 'optional' : 'waiting');
    }
    expect(athlete.summary).toMatchObject({
      alternative: undefined,
      next: lifting({ weightKg: 22.5, reps: 8 }),
    });
  });

  test('far more reps than the target are worth more than one rep', () => {
    expect(words(lifter('push-up', { reps: 8, weightKg: 0 }).train([16, 15, 14]))?.[0]).toBe(
      'Jump to 3 × 13',
    );
  });

  test('a harder exercise that the program holds already is passed over', () => {
    const lifts = [
      planned('push-up', { reps: 15, weightKg: 0 }),
      planned('decline-push-up', { weightKg: 0 }),
    ];
    const { summaries } = new Trainee(lifts).weekly({}, {});
    expect(summaries[0]?.alternative?.otherExerciseId).toBe(summaries[1]?.exercise.harderId);
  });

  test('a harder exercise starts from its own recent history, or else at half the reps', () => {
    const repsAfter = (date: string) =>
      lifter('push-up', { reps: 16, weightKg: 0 })
        .commit(session(date, [{ of: 'decline-push-up', reps: [12, 12, 11] }]))
        .weekly({}, {}).summary.alternative?.plan.scheme[0].reps;
    expect([repsAfter('2026-12-20'), repsAfter('2025-12-20')]).toEqual([11, 8]);
  });

  test('an added rep that was not done is neither made nor a gain', () => {
    const athlete = lifter('push-up', { minReps: 6, reps: 9, weightKg: 0 })
      .train()
      .accept()
      .weekly([9, 9, 8]);
    expect(athlete.page.past[0]?.outcome).toBe('shortOfAim');
    expect(athlete.summary.status).toEqual({ kind: 'holding', loadKg: 0, misses: 0 });
  });

  test('two steps with plenty left, but never more than 10%', () => {
    expect(words(squatter().train({ repsLeft: 4 }))).toEqual([
      'Jump to 105',
      '4 or more reps to spare',
    ]);
    expect(words(squatter().train([10, 9, 9]))?.[0]).toBe('Jump to 105');
    expect(words(squatter({ weightKg: 40 }).train({ repsLeft: 4 }))).toBeUndefined();
  });

  test.each([
    ['push-up', 15],
    ['pull-up', 12],
  ])('%s at 3 × %i twice moves to a harder exercise', (id, reps) => {
    const athlete = lifter(id, { reps, weightKg: 0 });
    expect(athlete.weekly({}).summary.alternative).toBeUndefined();
    const { alternative, exercise } = athlete.weekly({}).summary;
    expect(alternative?.kind).toBe('harder');
    expect(athlete.accept().planned).toMatchObject({
      exerciseId: exercise.harderId,
      estimated: true,
    });
  });
});

describe('an estimated start weight', () => {
  const newcomer = () => squatter({ weightKg: 60, estimated: true });

  test('is tested at the top of its range', () => {
    const { sets } = squatter({ minReps: 8, reps: 12, estimated: true }).targets();
    expect(sets.map(({ goalReps }) => goalReps)).toEqual([12, 12, 12]);
  });

  test('is corrected upwards from reps and effort, after the standard suggestion', () => {
    const athlete = newcomer().train({ repsLeft: 4 });
    expect(athlete.summary).toMatchObject({
      next: lifting({ weightKg: 62.5 }),
      alternative: { kind: 'calibrate' },
    });
    expect(athlete.accept().planned.baseKg).toBe(67.5);
    expect(athlete.planned.estimated).toBeUndefined();
  });

  test('is corrected from the last set, where the weight was changed on the way', () => {
    expect(
      newcomer()
        .train({ kg: [60, 75, 75] })
        .accept().planned.baseKg,
    ).toBe(75);
  });

  test('is corrected downwards after a miss, which does not count towards a stall', () => {
    const athlete = newcomer().train([3, 2, 2]);
    expect(athlete.summary.alternative?.plan.baseKg).toBe(52.5);
    expect(athlete.weekly([3, 2, 2], [3, 2, 2]).summary.status).toMatchObject({
      kind: 'holding',
      misses: 2,
    });
  });

  test('is tested once, answered or not', () => {
    expect(newcomer().targets().adjustments).toEqual(['calibration']);
    expect(newcomer().train().wait(7).targets().adjustments).toEqual([]);
  });
});
