import { expect, test } from 'vitest';
import { planned, session, workout } from '../../test/builders';
import { FIRST_MONDAY, times, Trainee } from '../../test/trainee';
import { addDays } from '../calendar';

test('a session well under the last gain is holding, and a rep a set is noise', () => {
  const statusAfter = (reps: number[]) =>
    new Trainee([planned('back-squat', { minReps: 8, reps: 12 })]).weekly(
      [10, 9, 9],
      [12, 11, 11],
      reps,
    ).summary.status.kind;
  expect([statusAfter([11, 10, 10]), statusAfter([10, 9, 8])]).toEqual(['progressing', 'holding']);
});

test('an imported plateau gets no remedy once another workout trains it', () => {
  const flat = times(10, 0).flatMap((_, week) =>
    session(addDays(FIRST_MONDAY, -7 * (week + 1)), [
      { of: 'back-squat', reps: [5, 5, 4], kg: 100 },
    ]),
  );
  const other = workout('B', [planned('back-squat', { id: 'other-squat', workoutId: 'b' })]);
  const athlete = new Trainee([planned('back-squat')], flat, other);
  expect(athlete.advice.alternative).toBeDefined();
  expect(athlete.train({}, {}, 'b').advice.alternative).toBeUndefined();
});

test('one answer on readiness says nothing about a stall, and two do', () => {
  const readinessAfter = (answers: number) => {
    const athlete = new Trainee([planned('back-squat')]);
    const fresh = { readiness: { sleep: 5, soreness: 1, energy: 5 } };
    for (let week = 0; week < 3; week++)
      athlete.wait(7).train([4, 4, 3], week < answers ? fresh : {});
    return athlete.page.circumstances?.readiness;
  };
  expect([readinessAfter(1), readinessAfter(2)]).toEqual([undefined, 'normal']);
});
