import { expect, it } from 'vitest';
import { planned, workout } from '../../../test/builders';
import { training } from '../../../test/training';
import { nextSetCard } from './lock-screen';

const exercises = ['bench-press', 'back-squat'].map((id) => planned(id, { sets: 2 }));

it('follows the exercise in view while it has sets left, with what was typed', () => {
  const gym = training([workout('Full', exercises)]);
  const [bench, squat] = [0, 1].map((position) => gym.exercise(position).entry.key);
  const card = (entryKey?, drafts = {}) =>
    nextSetCard(gym.logbook, gym.logged, { entryKey, drafts });
  expect(card()).toEqual({
    title: 'Bench press',
    detail: 'Set 1 of 2, 100 kg × 5',
    entryKey: bench,
  });
  expect(card(squat)).toMatchObject({ title: 'Squat', entryKey: squat });

  gym.lift({ weightKg: 90 });
  const drafts = { [gym.exercise(0).sets[1].id]: { reps: '3' } };
  expect(card(bench, drafts).detail).toBe('Set 2 of 2, 90 kg × 3');
  gym.lift();
  expect(card(bench).entryKey).toBe(squat);

  gym.lift();
  gym.lift();
  expect(card(squat)).toEqual({ title: 'Full', detail: 'No sets left' });
});
