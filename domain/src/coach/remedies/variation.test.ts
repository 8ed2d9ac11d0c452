import { describe, expect, test } from 'vitest';
import { lifting, planned, profile } from '../../../test/builders';
import { present, times, Trainee } from '../../../test/trainee';
import { exerciseOf } from '../../catalog/lookup';
import { liftOn } from '../planned-lift';
import { fullWork } from '../wording/phrases';
import { proposeVariation } from './variation';

const RACK = ['dumbbell-pullover', 'dumbbell-row', 'dumbbell-fly', 'incline-dumbbell-fly'].map(
  (id) => ({ type: 'exerciseSetting', id, stepKg: 2.5 }) as const,
);

/** On a rack in 2.5 kg steps. `others` are no variation, and leave no room for extra sets. */
const lifter = (id: string, [minReps, reps, weightKg]: number[], ...others: string[]) =>
  new Trainee(
    [
      planned(id, { minReps, reps, weightKg }),
      ...others.map((other) => planned(other, { sets: 16 })),
    ],
    profile({ equipment: ['dumbbells'] }),
    RACK,
  );

function workFor({ logbook, planned: entry, today, context }: Trainee) {
  const lift = liftOn(logbook, entry, today);
  return fullWork(present(proposeVariation(lift, lift.plan, lift.plan).next), context);
}

describe('another rep range', () => {
  const rower = () =>
    lifter('dumbbell-row', [8, 12, 27.5], 'bent-over-dumbbell-row', 'incline-dumbbell-row');

  test('is lighter for more reps on an isolation lift', () => {
    const athlete = lifter('dumbbell-pullover', [10, 15, 22.5]).train([15, 14, 12]);
    expect(workFor(athlete)).toBe('20 kg, 3 × 15–20');
  });

  test('is heavier for fewer reps on a compound lift', () => {
    expect(workFor(rower().train([10, 9, 9]))).toBe('30 kg, 3 × 5');
  });

  test('goes to more reps after a miss, when nothing heavier may be offered', () => {
    expect(workFor(rower().train([9, 8, 7]))).toBe('22.5 kg, 3 × 13–17');
  });

  test('stands in after a miss for a variation whose empty bar is heavier', () => {
    const {
      logbook,
      planned: entry,
      today,
    } = lifter('dumbbell-row', [8, 12, 17.5]).train([8, 7, 6]);
    const lift = liftOn(logbook, entry, today);
    const terms = proposeVariation(lift, lift.plan, lift.plan, exerciseOf(logbook, 'barbell-row'));
    expect([terms.otherExerciseId, terms.next.baseKg]).toEqual([undefined, 15]);
  });

  test('goes to fewer reps where the sets are long already', () => {
    expect(workFor(lifter('dumbbell-pullover', [16, 18, 20]))).toBe('22.5 kg, 3 × 10');
  });

  test('is not offered where it would take half the weight', () => {
    const { logbook, planned: entry, today } = lifter('dumbbell-fly', [10, 11, 5]);
    const lift = liftOn(logbook, entry, today);
    expect(proposeVariation(lift, lift.plan, lift.plan)).toBeUndefined();
  });

  test.each([
    ['gym', '+2.5 kg, 3 × 6'],
    ['bodyweight', '5 × 5'],
  ])('of pull-ups, for an athlete with %s, is %s', (facility, expected) => {
    const pullUp = planned('pull-up', { reps: 10, weightKg: 0 });
    expect(workFor(new Trainee([pullUp], profile({ equipment: [facility] })))).toBe(expected);
  });

  test('makes straight sets of a pyramid', () => {
    const after = (reps, percent) => ({ count: 1, reps, load: { of: 'topSet', percent } });
    const scheme = [{ count: 1, reps: 3 }, after(6, 90), after(10, 80), after(12, 70)];
    expect(workFor(new Trainee([planned('bench-press', { scheme })]))).toBe('82.5 kg, 3 × 8');
  });
});

describe('a close variation on a coarse rack', () => {
  const flyer = () =>
    lifter('dumbbell-fly', [10, 15, 12.5], 'dumbbell-bench-press').weekly(
      ...times(8, [{ reps: [13, 11, 10] }]),
    );

  test('does not give up a whole step to keep reps in hand', () => {
    expect(flyer().summary.alternative).toMatchObject({
      otherExerciseId: 'incline-dumbbell-fly',
      next: lifting({ weightKg: 10 }),
    });
  });

  test('adds reps until they are worth the next weight, and then takes it', () => {
    const athlete = flyer().accept();
    const after = (reps: number) =>
      fullWork(athlete.weekly([{ reps: times(3, reps) }]).summary.next, athlete.context);
    expect([after(15), after(21)]).toEqual(['10 kg, 3 × 10–16', '12.5 kg, 3 × 10–15']);
  });
});
