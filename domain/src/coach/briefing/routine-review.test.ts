import { expect, test } from 'vitest';
import { logbookOf, profile, session } from '../../../test/builders';
import { addDays } from '../../calendar';
import { routineIn } from '../../program/from-log/routine';
import { reviewRoutine } from './routine-review';

const MONDAY = '2026-09-07';

function reviewAfter(weeks: number) {
  const sessions = Array.from({ length: weeks }, (_, week) =>
    session(addDays(MONDAY, 7 * week), [
      { of: 'back-squat', kg: 100 + 2.5 * week, reps: [5, 5, 5] },
      { of: 'bench-press', kg: 80, reps: [6, 5, 5] },
      { of: 'dumbbell-curl', kg: 14, reps: [10, 9] },
    ]),
  );
  const [logbook, today] = [logbookOf(profile(), ...sessions), addDays(MONDAY, 7 * weeks)];
  return reviewRoutine(logbook, routineIn(logbook, logbook.history.sessions, today), today);
}

test('a routine comes with its main lifts’ status, and the change that a main lift needs', () => {
  const { lifts, change } = reviewAfter(10);
  expect(lifts.map(({ exercise, line, isStuck }) => [exercise.id, line, isStuck])).toEqual([
    ['back-squat', 'Progressing, last gain on 9 Nov', false],
    ['bench-press', 'Plateau, no best since 7 Sep', true],
  ]);
  expect(change).toEqual({
    title: 'Add 2 sets of bench press',
    evidence: '3 sets a week for chest',
  });
});

test('a short log calls for no change', () => {
  expect(reviewAfter(3).change).toBeUndefined();
});
