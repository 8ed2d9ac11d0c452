import { describe, expect, test } from 'vitest';
import {
  display,
  lifting,
  planned,
  profile,
  session,
  straight,
  tier,
  type PlanFields,
} from '../../../test/builders';
import { FIRST_MONDAY, times, Trainee } from '../../../test/trainee';
import { addDays } from '../../calendar';
import { fromKg } from '../../loads/units';
import type { Change } from '../../schema/records';
import { adviceNow } from '../offers/advice';
import { deloadAdvice } from './deload';

const squatter = (plan: PlanFields = {}, ...others: (Change | Change[])[]) =>
  new Trainee([planned('back-squat', plan)], ...others);
const [NEAR, FAR] = [
  [5, 4, 4],
  [4, 4, 3],
];
const stalled = (reps: number[], ...others: Change[]) =>
  squatter({}, others).weekly(...times(3, reps));
const nextWeek = (athlete: Trainee) => straight(athlete.wait(7).targets().prescription);
const outcome = ({ page }: Trainee) => page.past[0]?.outcome;
const TIRED = { readiness: { sleep: 2, soreness: 5, energy: 2 } };

/** Reset from 100, rebuilt to it, and stuck there again. */
const stalledTwice = (...others: Change[]) =>
  stalled(FAR, ...others)
    .accept()
    .weekly(...times(4, {}), ...times(3, FAR));

/** Ten weeks of the same near miss, from another app. */
const flatImport = () =>
  times(10, 0).flatMap((_, week) =>
    session(addDays(FIRST_MONDAY, -7 * (week + 1)), [
      { of: 'back-squat', reps: [5, 5, 4], kg: 100 },
    ]),
  );

describe('a stall', () => {
  const statusAfter = (...weeks: number[][]) => squatter().weekly(...weeks).summary.status.kind;

  test('is three misses at one load with no gain in reps', () => {
    expect(statusAfter(NEAR, NEAR)).toBe('holding');
    expect(statusAfter([5, 5, 3], NEAR, [5, 4, 3])).toBe('stalled');
  });

  test('takes five while the reps rise', () => {
    const rising = [[4, 3, 3], FAR, [4, 4, 4], NEAR];
    expect(statusAfter(...rising)).toBe('holding');
    expect(statusAfter(...rising, [5, 5, 4])).toBe('stalled');
  });

  test('takes at least seven days', () => {
    const athlete = squatter().train(FAR).wait(2).train(FAR).wait(2).train(FAR);
    expect(athlete.summary.status.kind).toBe('holding');
    expect(athlete.wait(3).train(FAR).summary.status.kind).toBe('stalled');
  });

  test('is neither made nor broken by a reduced day', () => {
    const athlete = squatter().weekly(FAR, FAR).wait(7).train([1, 1], TIRED);
    expect(athlete.summary.status.kind).toBe('holding');
    expect(athlete.weekly(FAR).summary.status.kind).toBe('stalled');
  });

  test('stays at the load that was missed when later sets went lighter', () => {
    const { summary } = squatter().weekly(...times(3, { reps: [3, 5, 5], kg: [100, 90, 90] }));
    expect(summary.alternative).toMatchObject({
      kind: 'rebuild',
      plan: lifting({ weightKg: 100 }),
    });
  });

  test('is never a climb through a rep range', () => {
    const athlete = squatter({ minReps: 8, reps: 12, weightKg: 60 });
    athlete.weekly(times(3, 11), times(3, 12)).accept(athlete.summary.suggestion);
    for (const reps of [8, 9, 10])
      expect(athlete.weekly(times(3, reps)).summary.status.kind).toBe('progressing');
  });
});

test('under half the reps in every set offers a weight that fits, without three tries', () => {
  const after = (reps: number[]) => squatter({ reps: 8 }).weekly({}, reps).summary.alternative;
  expect(after([3, 3, 2])).toMatchObject({ kind: 'calibrate', plan: lifting({ weightKg: 80 }) });
  expect(after([5, 4, 3])).toBeUndefined();
});

describe('step 1, more rest', () => {
  test('is offered only if the first set held', () => {
    expect(straight(squatter().train(NEAR).summary.alternative?.next)).toMatchObject({
      restSec: 150,
      weightKg: 100,
    });
    expect(squatter().train(FAR).summary.alternative).toBeUndefined();
    expect(squatter({ restSec: 600 }).train(NEAR).summary.alternative).toBeUndefined();
  });

  test('leaves the plan alone, and ends with a success', () => {
    const athlete = squatter().train(NEAR).accept();
    expect([nextWeek(athlete).restSec, straight(athlete.planned).restSec]).toEqual([150, 90]);
    expect(athlete.train(NEAR).summary.alternative).toBeUndefined();
    expect(nextWeek(athlete.weekly({})).restSec).toBe(90);
  });

  test('is offered for good when the miss returns without it', () => {
    const athlete = squatter().train(NEAR).accept().weekly({}, NEAR);
    expect(athlete.summary.alternative?.kind).toBe('keepRest');
    expect(straight(athlete.accept().planned).restSec).toBe(150);
  });

  test('is offered in a range whose last set keeps fading', () => {
    const athlete = squatter({ minReps: 5, reps: 8 }).weekly(...times(2, [8, 8, 7]));
    expect(athlete.summary.alternative).toBeUndefined();
    expect(athlete.weekly([8, 8, 7]).summary.alternative?.kind).toBe('moreRest');
  });

  test('ends with a stall', () => {
    const athlete = squatter().train(NEAR).accept().weekly(NEAR, NEAR);
    expect([outcome(athlete), nextWeek(athlete).restSec]).toEqual(['stalled', 90]);
  });
});

describe('step 2, the same load in more sets', () => {
  test('3 × 5 becomes 5 × 3, and 3 × 10 becomes 4 × 8', () => {
    expect(straight(stalled(NEAR).summary.alternative?.next)).toMatchObject({
      sets: 5,
      reps: 3,
      weightKg: 100,
    });
    const tens = squatter({ reps: 10 }).weekly(...times(3, [10, 10, 8]));
    expect(straight(tens.summary.alternative?.next)).toMatchObject({ sets: 4, reps: 8 });
  });

  test('two successes bring back the old scheme, and earn no increase', () => {
    const athlete = stalled(NEAR).accept().weekly({});
    expect(athlete.summary).toMatchObject({ state: 'none', next: lifting({ sets: 5, reps: 3 }) });
    expect(athlete.weekly({}).summary).toMatchObject({
      state: 'none',
      next: lifting({ sets: 3, reps: 5, weightKg: 100 }),
    });
  });

  test('a break ends it', () => {
    const away = stalled(NEAR).accept().weekly({}).wait(35);
    expect([away.targets().adjustments, outcome(away)]).toEqual([['return'], 'layoff']);
  });

  test('a miss at the old load after that break is the same stall', () => {
    const back = stalled(NEAR).accept().weekly({}).wait(21).train();
    expect(back.summary.state).toBe('none');
    expect(back.weekly(FAR).summary).toMatchObject({
      reason: { kind: 'stalled', misses: 4 },
      alternative: { kind: 'rebuild' },
    });
  });

  test('two misses lead to a reset of the old scheme', () => {
    const { summary } = stalled(NEAR)
      .accept()
      .weekly(...times(2, [3, 3, 3, 2, 2]));
    expect(summary.alternative).toMatchObject({
      kind: 'rebuild',
      next: lifting({ sets: 3, reps: 5, weightKg: 90 }),
    });
  });
});

describe('step 3, reset and rebuild', () => {
  const weightsOf = (athlete: Trainee, weeks: number) =>
    times(weeks, 0).map(() => {
      const { weightKg } = nextWeek(athlete);
      athlete.train();
      return weightKg;
    });

  test('climbs by itself from 10% off to the old load, which then earns its increase', () => {
    const athlete = stalled(FAR).accept();
    expect(weightsOf(athlete, 5)).toEqual([90, 92.5, 95, 97.5, 100]);
    expect(athlete.planned.baseKg).toBe(100);
    expect(athlete.summary).toMatchObject({
      status: { kind: 'progressing' },
      next: lifting({ weightKg: 102.5 }),
    });
    expect(outcome(athlete)).toBe('completed');
  });

  test('takes half steps where the plates allow', () => {
    const athlete = stalled(FAR, { type: 'rack', id: 'kg', bar: 20, plates: [20, 5, 1.25, 0.625] });
    expect(weightsOf(athlete.accept(), 3)).toEqual([90, 91.25, 92.5]);
  });

  test('one miss does not reset again', () => {
    const { summary } = stalled(FAR).accept().weekly(FAR);
    expect(summary).toMatchObject({
      state: 'none',
      status: { kind: 'rebuilding' },
      next: lifting({ weightKg: 90 }),
    });
  });

  test('adds assistance, and takes off reps where there is no load', () => {
    const reset = (id: string, plan: PlanFields, reps: number[]) =>
      new Trainee([planned(id, plan)]).weekly(...times(3, reps)).accept();
    expect(weightsOf(reset('assisted-pull-up', { weightKg: 30 }, FAR), 3)).toEqual([35, 32.5, 30]);
    const pushUps = reset('push-up', { weightKg: 0, reps: 20 }, [18, 17, 16]);
    expect([nextWeek(pushUps).reps, nextWeek(pushUps.train()).reps]).toEqual([18, 19]);
  });

  test('reaches the old load after a switch to pounds', () => {
    const athlete = stalled(FAR)
      .accept()
      .commit([display({ weightUnit: 'lb' })]);
    expect(weightsOf(athlete, 5).map((kg) => fromKg(kg, 'lb'))).toEqual([200, 205, 210, 215, 220]);
    expect([outcome(athlete), fromKg(athlete.summary.next.baseKg, 'lb')]).toEqual([
      'completed',
      225,
    ]);
  });

  test('runs on after the subscription lapses', () => {
    const athlete = stalled(FAR)
      .accept()
      .commit([tier('free')]);
    expect(weightsOf(athlete, 2)).toEqual([90, 92.5]);
  });

  test('waits through a break, which eases in from the step that it had reached', () => {
    const athlete = stalled(FAR).accept().weekly({}).wait(21);
    expect(weightsOf(athlete, 4)).toEqual([85, 90, 92.5, 95]);
  });

  describe('that stalls on the way up', () => {
    const stuck = () =>
      stalled(FAR)
        .accept()
        .weekly({}, ...times(3, FAR));

    test('stays at that load while its offer waits, or was declined', () => {
      expect(stuck().summary).toMatchObject({
        state: 'waiting',
        next: lifting({ weightKg: 92.5 }),
        alternative: { kind: 'extraVolume' },
      });
      expect(nextWeek(stuck()).weightKg).toBe(92.5);
      expect(nextWeek(stuck().decline().weekly(FAR)).weightKg).toBe(92.5);
    });

    test('climbs on once the load is made', () => {
      expect(weightsOf(stuck(), 3)).toEqual([92.5, 95, 97.5]);
    });

    test('eases in from that load after a break, and gives way to an edit', () => {
      expect(nextWeek(stuck().wait(21)).weightKg).toBe(87.5);
      expect(nextWeek(stuck().edit({ weightKg: 97.5 })).weightKg).toBe(97.5);
    });
  });

  test('ends when the plan is edited', () => {
    const edited = stalled(FAR).accept().weekly({}).edit({ weightKg: 80 });
    expect([nextWeek(edited).weightKg, outcome(edited)]).toEqual([80, 'planEdited']);
  });
});

describe('step 4, more sets', () => {
  test('follows a second stall, at a load that can be completed', () => {
    const athlete = stalledTwice();
    expect(outcome(athlete)).toBe('stalled');
    expect(athlete.summary.alternative).toMatchObject({
      kind: 'extraVolume',
      next: lifting({ sets: 5, weightKg: 92.5 }),
    });
  });

  test('adds reps under a load that it has missed, and does not try that again', () => {
    const athlete = stalledTwice().accept().weekly({}, {}, [5, 5, 4, 4, 3], {});
    expect(nextWeek(athlete)).toMatchObject({ weightKg: 92.5, minReps: 5, reps: 6 });
    expect(nextWeek(athlete.train([6, 5, 5, 5, 5])).weightKg).toBe(92.5);
  });

  test('gives way to a correction when the first try at an imported weight misses', () => {
    expect(squatter({}, flatImport()).train(FAR).summary.alternative).toMatchObject({
      kind: 'calibrate',
      plan: lifting({ weightKg: 90 }),
    });
  });

  test('is not for a lift that meets every goal', () => {
    const athlete = squatter({}, flatImport());
    expect(athlete.weekly({}, {}).advice.status.kind).toBe('plateau');
    expect(athlete.weekly({}).advice.status.kind).toBe('holding');
  });

  test('follows a plateau in an imported history', () => {
    const { advice } = squatter({}, flatImport());
    expect(advice).toMatchObject({ status: { kind: 'plateau' }, state: 'waiting' });
    expect(advice.alternative).toMatchObject({
      kind: 'extraVolume',
      next: lifting({ sets: 5, weightKg: 100 }),
    });
  });

  test('is there for a small lift on a plateau, but does not wait on Today', () => {
    const lifts = ['bench-press', 'barbell-row', 'back-squat'].map((id) => planned(id));
    const { logbook, today } = new Trainee(lifts, flatImport());
    expect(adviceNow(logbook, planned('back-squat'), today)).toMatchObject({
      state: 'optional',
      alternative: { kind: 'extraVolume' },
    });
  });

  test('adds one set to a workout that is trained twice a week', () => {
    const twice: Change = {
      type: 'schedule',
      id: FIRST_MONDAY,
      days: ['a', null, null, 'a', null, null, null],
    };
    expect(straight(squatter({}, flatImport(), twice).advice.alternative?.next).sets).toBe(4);
  });

  test('is skipped during fat loss', () => {
    const cutting = profile({ goal: 'fatLoss' });
    expect(squatter({}, flatImport(), cutting).advice.state).toBe('none');
    expect(stalledTwice(cutting).summary.alternative).toMatchObject({
      kind: 'stepBack',
      plan: lifting({ weightKg: 97.5 }),
    });
  });

  test('a new best lets the sets stay', () => {
    const athlete = squatter({}, flatImport()).accept().weekly({});
    athlete.accept(athlete.summary.suggestion).weekly({});
    expect(athlete.summary.alternative).toMatchObject({
      kind: 'addSets',
      plan: lifting({ sets: 5 }),
    });
    expect(straight(athlete.accept().planned).sets).toBe(5);
  });

  test('fatigue takes the sets away for good', () => {
    const athlete = squatter({}, flatImport()).accept().train();
    for (let day = 0; day < 3; day++) athlete.wait(2).train({}, TIRED);
    expect(
      athlete.decline(deloadAdvice(athlete.logbook, athlete.today)?.offer).wait(1).targets().sets
        .length,
    ).toBe(3);
    expect(nextWeek(athlete.train().weekly({}, {})).sets).toBe(3);
    expect(outcome(athlete)).toBe('fatigued');
  });
});

describe('step 5, a variation', () => {
  const stillStuck = () =>
    stalledTwice()
      .accept()
      .weekly(...times(6, [5, 5, 5, 4, 4]), FAR);

  /** The other rep range has been tried too. */
  const outOfRanges = () =>
    stillStuck()
      .accept()
      .weekly(...times(5, {}), ...times(3, FAR));

  test('follows six weeks of more sets without a best', () => {
    const athlete = stillStuck();
    expect(outcome(athlete)).toBe('expired');
    expect(athlete.summary.alternative).toMatchObject({
      kind: 'variation',
      next: lifting({ reps: 10 }),
    });
  });

  test('runs four weeks and hands back to the lift, recalibrated and with no layoff', () => {
    const athlete = outOfRanges().accept();
    const weeks = times(4, 0).map(() => {
      const { exercise, prescription } = athlete.wait(7).targets();
      expect(athlete.train().summary.state).toBe('none');
      return [exercise.id, prescription.baseKg];
    });
    expect(new Set(weeks.map(([id]) => id))).toEqual(new Set(['paused-squat']));
    expect(new Set(weeks.map(([, weightKg]) => weightKg)).size).toBe(4);
    expect(athlete.wait(7).targets()).toMatchObject({
      exercise: { id: 'back-squat' },
      adjustments: ['calibration'],
      prescription: lifting({ weightKg: 95, sets: 3 }),
    });
  });

  test('is the end of the ladder: another stall steps back, and does not start it again', () => {
    const athlete = outOfRanges()
      .accept()
      .weekly(...times(5, {}), ...times(3, FAR));
    expect(athlete.summary.alternative?.kind).toBe('stepBack');
  });
});

test('a declined offer sleeps for three sessions', () => {
  const athlete = stalled(FAR).decline();
  const offers = times(3, 0).map(() => athlete.weekly(FAR).summary.alternative?.kind);
  expect(offers).toEqual([undefined, undefined, 'rebuild']);
});

describe('fatigue', () => {
  const lifts = [planned('back-squat'), planned('bench-press'), planned('barbell-row')];
  const weak = { reps: [3, 2, 2] };
  const after = (...weeks: object[][]) => new Trainee(lifts).weekly(...times(3, {}), ...weeks);
  const deloadOf = ({ logbook, today }: Trainee) => deloadAdvice(logbook, today);

  test('is two main lifts 5% down twice running', () => {
    expect(deloadOf(after([weak, weak]))).toBeUndefined();
    expect(deloadOf(after(...times(2, [weak, {}, weak])))).toBeUndefined();
    expect(deloadOf(after(...times(2, [weak, weak])))).toMatchObject({
      state: 'waiting',
      fatigue: { kind: 'lifts' },
    });
  });

  test('is three low readiness scores in 14 days', () => {
    const lowEvery = (days: number) =>
      squatter().train({}, TIRED).wait(days).train({}, TIRED).wait(days).train({}, TIRED);
    expect(deloadOf(lowEvery(6))?.fatigue).toEqual({ kind: 'readiness', scores: [5, 5, 5] });
    expect(deloadOf(lowEvery(7))).toBeUndefined();
  });

  test('comes before a reset of one lift', () => {
    const athlete = after(...times(2, [{ reps: FAR }]), ...times(2, [weak, weak]));
    expect(athlete.summary).toMatchObject({ status: { kind: 'stalled' }, alternative: undefined });
    expect(athlete.decline(deloadOf(athlete)?.offer).summary.alternative?.kind).toBe('rebuild');
  });

  test('a deload halves the sets at 10% off for seven days, and is not offered again at once', () => {
    const athlete = after(...times(2, [weak, weak]));
    athlete.accept(deloadOf(athlete)?.offer).wait(7);
    expect(athlete.day().notice).toEqual({ kind: 'deload', endsOn: athlete.today });
    expect(straight(athlete.targets().prescription)).toMatchObject({ sets: 2, weightKg: 90 });
    expect(straight(athlete.train().wait(1).targets().prescription)).toMatchObject({
      sets: 3,
      weightKg: 100,
    });
    expect(deloadOf(athlete)).toBeUndefined();
  });

  test('a declined deload sleeps for three sessions', () => {
    const athlete = after(...times(2, [weak, weak]));
    athlete.decline(deloadOf(athlete)?.offer);
    const states = times(3, 0).map(
      () => deloadOf(athlete.wait(2).train(times(2, { reps: [1, 1, 1] })))?.state,
    );
    expect(states).toEqual([undefined, undefined, 'waiting']);
  });
});
