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
import { MINUTE_MS } from '../../calendar';
import { fromKg, toKg } from '../../loads/units';
import type { Change } from '../../schema/records';
import { wordGoals, wordNotice } from '../wording/day';
import { wordReason } from '../wording/reasons';

const lifter = (id: string, plan: PlanFields = {}, ...others: (Change | Change[])[]) =>
  new Trainee([planned(id, plan)], ...others);
const squatter = (plan?: PlanFields, ...others: (Change | Change[])[]) =>
  lifter('back-squat', plan, ...others);

/** Answers that come to a score from 3 to 15. */
const scoring = (score: number) => {
  const sleep = Math.min(5, score - 2);
  const energy = Math.min(5, score - sleep - 1);
  return { readiness: { sleep, energy, soreness: 6 - (score - sleep - energy) } };
};

function rowOf(athlete: Trainee) {
  const targets = athlete.targets();
  return [wordGoals(targets), targets.change, wordReason(targets.reason, athlete.context)];
}

describe('goals', () => {
  test('after 5, 4, 3 aim for 5, 4, 4, while the target stays 5', () => {
    const athlete = squatter().train([5, 4, 3]).wait(7);
    expect(rowOf(athlete)).toEqual(['5, 4, 4', 'same', 'One more rep on set 3']);
    expect(athlete.targets().sets.map(({ target }) => target.reps)).toEqual([5, 5, 5]);
    expect(athlete.train([5, 4, 4]).summary.suggestion).toBeUndefined();
  });

  test('a new weight says what earned it', () => {
    expect(rowOf(squatter().train().accept().wait(7))).toEqual([
      '3 × 5',
      'up',
      'All 15 reps last time',
    ]);
  });

  test('a range starts low at a new weight, and climbs faster while goals are met', () => {
    const athlete = squatter({ minReps: 8, reps: 12, weightKg: 30 }).train();
    athlete.accept(athlete.summary.suggestion).wait(7);
    expect(rowOf(athlete)[0]).toBe('3 × 8');
    expect(rowOf(athlete.train([9, 8, 8]).wait(7))).toEqual([
      '10, 9, 9',
      'same',
      'One more rep on every set',
    ]);
    expect(rowOf(athlete.train([10, 9, 8]).wait(7))[0]).toBe('10, 9, 9');
  });

  test('reps that were left are asked for, all but one', () => {
    const athlete = squatter({ minReps: 8, reps: 12 }).train({ reps: [8, 8, 8], repsLeft: 4 });
    expect(rowOf(athlete.wait(7))).toEqual(['3 × 11', 'same', '4 or more reps left last time']);
    expect(rowOf(athlete.train({ repsLeft: 3 }).edit({ weightKg: 110 }).wait(7))[0]).toBe('3 × 10');
  });

  test('a first session in a range starts from the history', () => {
    const before = session('2027-01-01', [{ of: 'back-squat', reps: [11, 11, 10], kg: 100 }]);
    expect(rowOf(squatter({ minReps: 8, reps: 12 }, before))[0]).toBe('11, 11, 10');
  });

  test('a weight rounded by the athlete loses no reps, and is offered as the plan', () => {
    const athlete = lifter('goblet-squat', { minReps: 8, reps: 12, weightKg: 23 });
    athlete.train({ kg: 22.5, reps: [10, 10, 10] });
    expect(athlete.summary.alternative).toMatchObject({ plan: lifting({ weightKg: 22.5 }) });
    expect(rowOf(athlete.wait(7))[0]).toBe('3 × 11');
  });

  test('a light day asks for no more reps than last time', () => {
    const athlete = squatter({ minReps: 8, reps: 12 }).train([9, 9, 8]).wait(7);
    expect(wordGoals(athlete.targets({ lightDay: true }))).toBe('9, 9, 8');
  });

  test('long sets far from the top of their range gain two reps', () => {
    const athlete = squatter({ minReps: 10, reps: 20, weightKg: 30 }).train([12, 11, 10]).wait(7);
    expect(rowOf(athlete)).toEqual(['14, 13, 12', 'same', 'Two more reps on every set']);
  });

  test('a rep that was added to a range is the next goal', () => {
    const athlete = lifter('push-up', { minReps: 8, reps: 12, weightKg: 0 })
      .train()
      .accept()
      .wait(7);
    expect(rowOf(athlete)[0]).toBe('3 × 13');
  });

  test('goals run from the best set to the weakest, whatever the order last time', () => {
    expect(rowOf(squatter({ minReps: 8, reps: 12 }).train([6, 11, 12]).wait(7))[0]).toBe(
      '12, 11, 7',
    );
  });

  test('back-off sets are shown, and done as asked on a return they are no drop', () => {
    const athlete = squatter({ sets: 4, reps: 3, backoffPercent: 90 });
    expect(rowOf(athlete)[0]).toBe('1 × 3, 3 × 3 at 90%');
    expect(athlete.train().wait(21).train().summary.reason.kind).toBe('caughtUp');
  });

  test('meeting the goals in a range reads as such, and a total never hides extra reps', () => {
    const after = (...weeks: number[][]) => {
      const { summary, context } = squatter({ minReps: 8, reps: 12 }).weekly(...weeks);
      return wordReason(summary.reason, context);
    };
    expect(after([8, 8, 8])).toBe('Goals met, working up to 3 × 12');
    expect(after([12, 12, 11], [15, 13, 11])).toBe('In range, 1 rep to go for 3 × 12');
  });

  test('a lightened set counts for what it was worth at the full load', () => {
    expect(
      rowOf(
        squatter()
          .train({ reps: [3, 5, 5], kg: [100, 92.5, 92.5] })
          .wait(7),
      )[0],
    ).toBe('3, 3, 2');
  });

  test('a return keeps the reps of last time, and not the bottom of the range', () => {
    expect(rowOf(squatter({ minReps: 8, reps: 12 }).train([12, 11, 10]).wait(21))[0]).toBe(
      '12, 11',
    );
  });

  test('goals that were met in a range after a long break do not lower the plan', () => {
    const athlete = squatter({ minReps: 6, reps: 8 }).train([6, 6, 6]).wait(450).train([6, 6]);
    expect(athlete.summary).toMatchObject({
      status: { kind: 'returning' },
      alternative: undefined,
    });
  });

  test('without coaching every goal is the target', () => {
    const { sets } = squatter().train([5, 4, 3]).wait(7).targets({ coaching: false });
    expect(sets.map(({ goalReps }) => goalReps)).toEqual([5, 5, 5]);
  });

  test('a swap for the day leaves the lift as it was', () => {
    const swapped = session('2027-01-11', [{ of: 'leg-press', reps: [10, 10], kg: 150 }]);
    const athlete = squatter().train().commit(swapped).wait(8);
    expect(athlete.advice).toMatchObject({ state: 'waiting', next: lifting({ weightKg: 102.5 }) });
  });
});

describe('Fitness of the Day', () => {
  test.each([
    [15, 0, { weightKg: 100, sets: 4, restSec: 90 }],
    [12, 0, { weightKg: 100, sets: 4, restSec: 90 }],
    [11, 10, { weightKg: 90, sets: 3, restSec: 90 }],
    [8, 10, { weightKg: 90, sets: 3, restSec: 90 }],
    [7, 20, { weightKg: 80, sets: 2, restSec: 120 }],
    [3, 20, { weightKg: 80, sets: 2, restSec: 120 }],
  ])('a score of %i takes %i% off', (score, percentOff, prescription) => {
    const adjustments = percentOff ? ['readiness'] : [];
    expect(squatter({ sets: 4 }).day(scoring(score))).toMatchObject({
      readiness: { score, percentOff },
      exercises: [{ prescription: lifting(prescription), adjustments }],
    });
  });

  test('gives the nearest loadable weight', () => {
    expect(squatter({ weightKg: 102.5 }).targets(scoring(10)).prescription.baseKg).toBe(92.5);
    const inPounds = squatter({ weightKg: toKg(140, 'lb') }, display({ weightUnit: 'lb' }));
    expect(fromKg(inPounds.targets(scoring(10)).prescription.baseKg, 'lb')).toBe(125);
  });

  test('keeps one set, and rest within 600 s', () => {
    const athlete = squatter({ sets: 1, restSec: 590 });
    expect(athlete.targets(scoring(10)).sets.length).toBe(1);
    expect(straight(athlete.targets(scoring(5)).prescription)).toMatchObject({
      sets: 1,
      restSec: 600,
    });
  });

  test('adds assistance, lightens an added load, and takes off reps where there is none', () => {
    const tired = (id: string, plan: PlanFields) =>
      straight(lifter(id, plan).targets(scoring(5)).prescription);
    expect(tired('assisted-pull-up', { weightKg: 30 }).weightKg).toBe(40);
    expect(tired('pull-up', { weightKg: 25 }).weightKg).toBe(20);
    expect(tired('push-up', { weightKg: 0, reps: 15 })).toMatchObject({ weightKg: 0, reps: 12 });
  });

  test('reductions do not add up: the largest wins', () => {
    const rebuilding = squatter()
      .weekly(...times(3, [4, 4, 3]))
      .accept()
      .wait(7);
    expect(straight(rebuilding.targets(scoring(10)).prescription)).toMatchObject({
      weightKg: 90,
      sets: 2,
    });
    expect(rebuilding.targets({ ...scoring(10), lightDay: true }).prescription.baseKg).toBe(80);
    expect(squatter().train().wait(60).targets(scoring(10)).prescription.baseKg).toBe(75);
  });
});

describe('returning', () => {
  const away = (days: number) => squatter({ sets: 4 }).train().wait(days);

  test.each([
    [14, 100, 4],
    [15, 95, 3],
    [28, 95, 3],
    [29, 85, 3],
    [56, 85, 3],
    [57, 75, 2],
    [112, 75, 2],
    [113, 60, 2],
  ])('after %i days: %i kg for %i sets', (days, weightKg, sets) => {
    expect(straight(away(days).targets().prescription)).toMatchObject({ weightKg, sets });
  });

  test('a plan that was lowered for the break is not lowered twice', () => {
    const weightWith = (weightKg: number) =>
      away(35).edit({ weightKg }).targets().prescription.baseKg;
    expect([weightWith(90), weightWith(70)]).toEqual([85, 70]);
  });

  test('no increase is offered from before the gap', () => {
    expect(away(14).advice.state).toBe('waiting');
    expect(away(15).advice).toMatchObject({ state: 'none', status: { kind: 'returning' } });
    expect(away(15).summary.state).toBe('void');
  });

  test('catches up by 5% after each success, and names its end', () => {
    const athlete = away(35);
    expect(rowOf(athlete)[2]).toBe('Easing in after 5 weeks off');
    const { notice } = athlete.day();
    expect(notice && wordNotice(notice, athlete.today)).toBe(
      'Easing in after a break until Mon 22 Feb',
    );
    const weeks = [{}, [5, 5, 5, 4], {}, {}].map((effort) => {
      expect(athlete.train(effort).summary.suggestion).toBeUndefined();
      return athlete.wait(7).targets().prescription.baseKg;
    });
    expect(weeks).toEqual([90, 90, 95, 100]);
    expect(athlete.day()).toMatchObject({ notice: undefined, exercises: [{ adjustments: [] }] });
  });

  test('two misses on the way back offer a lower plan, which ends the return', () => {
    const athlete = away(35).train([4, 3, 3]).weekly([4, 3, 3]).accept().wait(7);
    expect(athlete.targets()).toMatchObject({
      adjustments: [],
      prescription: lifting({ weightKg: 77.5, sets: 4 }),
    });
  });

  test('a break within a return eases from the load that it had reached', () => {
    expect(away(200).train().wait(21).targets().prescription.baseKg).toBe(57.5);
  });

  test('a step accepted before the break is not lifted first thing after it', () => {
    expect(squatter().train().accept().wait(21).targets().prescription.baseKg).toBe(95);
  });

  test('a first set far short offers it at once', () => {
    expect(away(35).train([4, 3, 3]).summary.alternative).toBeUndefined();
    expect(away(35).train([3, 3, 2]).summary.alternative?.kind).toBe('calibrate');
  });

  test('an easy session back doubles the step, and never lowers the plan', () => {
    expect(away(200).train({ repsLeft: 4 }).summary).toMatchObject({
      state: 'none',
      next: lifting({ weightKg: 70 }),
    });
  });

  test('the load waits while a goal in the range is not met', () => {
    const athlete = squatter({ reps: 12, minReps: 8 }).train([11, 11, 11]).wait(35);
    expect(straight(athlete.train([11, 9]).summary.next)).toMatchObject({ weightKg: 85, sets: 3 });
    expect(athlete.weekly([11, 9, 9]).summary.next.baseKg).toBe(90);
  });

  test('a long break recalibrates the plan', () => {
    expect(away(200).train().summary).toMatchObject({
      state: 'none',
      next: lifting({ weightKg: 65 }),
    });
    const athlete = away(200).train({ repsLeft: 3 });
    expect(athlete.summary.alternative).toMatchObject({
      kind: 'calibrate',
      plan: lifting({ weightKg: 62.5, sets: 4 }),
    });
    expect(straight(athlete.accept().wait(7).targets().prescription)).toMatchObject({
      weightKg: 62.5,
      sets: 4,
    });
  });

  test('an imported history shows the break too', () => {
    const old = session('2026-11-30', [{ of: 'back-squat', reps: [5, 5, 5], kg: 100 }]);
    const since = (kg: number) => session('2026-12-31', [{ of: 'back-squat', reps: [5], kg }]);
    const firstWeight = (...sessions: Change[][]) =>
      squatter({}, ...sessions).targets().prescription.baseKg;
    expect([
      firstWeight(old),
      firstWeight(old, since(80)),
      firstWeight(old, since(95)),
      firstWeight(old, since(100)),
    ]).toEqual([85, 85, 95, 100]);
  });

  test('a lift on two days eases in on both, and keeps going on one', () => {
    const light = planned('back-squat', { id: 'light', workoutId: 'b', weightKg: 70 });
    const twoDays = () => squatter({}, { type: 'workout', id: 'b', name: 'B' }, light).train();
    expect(twoDays().wait(35).train({}, {}, 'b').wait(2).targets().prescription.baseKg).toBe(85);
    const busy = twoDays();
    for (let week = 0; week < 5; week++) busy.wait(7).train({}, {}, 'b');
    expect(busy.targets().adjustments).toEqual([]);
  });

  test('one exercise that was left out is no break for the whole day', () => {
    const athlete = new Trainee(
      ['back-squat', 'bench-press', 'dumbbell-curl'].map((id) => planned(id)),
    );
    const { notice, exercises } = athlete.weekly({}, ...times(3, [{}, {}, { reps: [] }])).day();
    expect([notice, exercises[2]?.adjustments]).toEqual([undefined, ['return']]);
  });

  test('it can be skipped by someone who trained elsewhere', () => {
    expect(away(35).day({ skipReturn: true })).toMatchObject({
      notice: undefined,
      exercises: [{ adjustments: [] }],
    });
  });
});

describe('time', () => {
  const ids = ['back-squat', 'bench-press', 'barbell-row', 'dumbbell-curl'];
  const lifts = ids.map((id) => planned(id, { sets: 4, restSec: 120 }));
  const setsIn = (minutes: number) =>
    new Trainee(lifts)
      .day({ minutes })
      .exercises.map(({ prescription }) => straight(prescription).sets);

  test("the estimate follows the athlete's own pace", () => {
    const startedAt = Date.parse('2027-01-02');
    const slow = session(
      '2027-01-02',
      lifts.map((of) => ({ of, reps: times(4, 5) })),
      {
        startedAt,
        endedAt: startedAt + 70 * MINUTE_MS,
      },
    );
    expect(new Trainee(lifts).day().minutes).toBe(45);
    expect(new Trainee(lifts, slow).day().minutes).toBe(70);
  });

  test('a short day trims from the end, and keeps the main lifts', () => {
    expect(setsIn(60)).toEqual([4, 4, 4, 4]);
    expect(setsIn(40)).toEqual([4, 4, 4, 2]);
    expect(setsIn(30)).toEqual([4, 4, 2]);
    expect(setsIn(23)).toEqual([4, 4]);
    expect(setsIn(5)).toEqual([2, 2]);
  });

  test('what was kept whole progresses, and what was trimmed is no miss', () => {
    const { summaries } = new Trainee(lifts).train([{}, {}, { reps: [3, 3] }, { reps: [] }], {
      minutes: 30,
    });
    expect(summaries.map(({ state }) => state)).toEqual(['waiting', 'waiting', 'none']);
    expect(summaries[2]?.status).toMatchObject({ misses: 0 });
  });
});
