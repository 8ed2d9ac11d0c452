import { expect, test } from 'vitest';
import { logbookOf, planned, session } from '../../test/builders';
import { volumeChangeOf, volumeOf, weeklyVolumes } from './volume';

const squat = planned('back-squat', { sets: 2 });

test('volume leaves out warm-ups and assistance', () => {
  const logbook = logbookOf(
    session('2027-01-04', [
      { of: squat, reps: [5, 5] },
      { of: 'bench-press', kg: 20, reps: [8], set: { kind: 'warmup' } },
      { of: 'assisted-pull-up', kg: 30, reps: [8] },
    ]),
  );
  expect(volumeOf(logbook, logbook.history.sessions[0])).toBe(1000);
});

test('volume is not compared with a session that was finished half-way', () => {
  const logbook = logbookOf(
    session('2027-01-04', [{ of: squat, reps: [5, 5] }]),
    session('2027-01-11', [{ of: squat, reps: [5] }]),
    session('2027-01-18', [{ of: squat, reps: [5, 5] }]),
  );
  const changes = logbook.history.sessions.map((logged) => volumeChangeOf(logbook, logged));
  expect(changes).toEqual([undefined, undefined, 0]);
});

test('volume is compared with the same workout done in full, and summed by week', () => {
  const logbook = logbookOf(
    session('2027-01-04', [{ of: squat, reps: [5, 5] }]),
    session('2027-01-10', [{ of: planned('deadlift', { workoutId: 'b' }), reps: [3] }]),
    session('2027-01-09', [{ of: squat, reps: [0], entry: { adjustments: ['deload'] } }]),
    session('2027-01-18', [{ of: squat, kg: 104, reps: [5, 5] }]),
  );
  const [first, reduced, , last] = logbook.history.sessions;
  expect(volumeChangeOf(logbook, first)).toBeUndefined();
  expect(volumeChangeOf(logbook, reduced)).toBeUndefined();
  expect(volumeChangeOf(logbook, last)).toBeCloseTo(0.04);
  expect(weeklyVolumes(logbook, '2027-01-20', 3).map(({ volumeKg }) => volumeKg)).toEqual([
    1300, 0, 1040,
  ]);
});
