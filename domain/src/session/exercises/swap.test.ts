import { describe, expect, it } from 'vitest';
import { lifting, planned, session, tier, workout } from '../../../test/builders';
import { DATE, training } from '../../../test/training';
import { sessionAdvice } from '../../coach/offers/advice';
import { finishSession } from '../ending';
import { pendingRowsOf } from '../sets/rows';
import { addExercise } from './exercises';
import { nextExercise } from './order';
import { swapChoices, swapForGood, swapForToday } from './swap';

const bench = planned('bench-press');
const push = [workout('Push', [bench]), tier('pro')];
const dumbbells = session('2026-12-30', [{ of: 'dumbbell-bench-press', kg: 36, reps: [5, 5, 5] }]);

const planOf = (gym) => gym.logbook.tables.plannedExercise.get(bench.id);
function suggestionsAfterFinishing(gym) {
  while (nextExercise(gym.logged)) gym.lift();
  gym.apply(finishSession(gym.logged, gym.at));
  return sessionAdvice(gym.logbook, 'today', DATE).flatMap(({ suggestion }) => suggestion ?? []);
}

describe('a swap for today', () => {
  it("takes its load from the exercise's own history, and leaves the plan alone", () => {
    const gym = training([...push, dumbbells]);
    gym.apply(swapForToday(gym.logbook, gym.logged, gym.exercise(), 'dumbbell-bench-press'));
    expect(gym.logged.performances).toHaveLength(1);
    expect(gym.shown()).toEqual(['36×5', '36×5', '36×5']);
    expect(gym.exercise().entry.adjustments).toBeUndefined();
    expect(suggestionsAfterFinishing(gym)).toEqual([]);
    expect(planOf(gym)).toEqual(bench);
  });

  it('marks the load as an estimate without such history', () => {
    const gym = training(push);
    gym.apply(swapForToday(gym.logbook, gym.logged, gym.exercise(), 'dumbbell-bench-press'));
    expect(gym.exercise().entry.adjustments).toEqual(['calibration']);
  });

  it("is reduced by the day's readiness like the rest", () => {
    const gym = training([...push, dumbbells], { readiness: { sleep: 2, soreness: 5, energy: 2 } });
    gym.apply(swapForToday(gym.logbook, gym.logged, gym.exercise(), 'dumbbell-bench-press'));
    expect(gym.shown()).toEqual(['29×5', '29×5']);
  });

  it('keeps what was lifted, and takes the sets that are left', () => {
    const gym = training([...push, dumbbells]);
    gym.lift();
    gym.apply(swapForToday(gym.logbook, gym.logged, gym.exercise(), 'dumbbell-bench-press'));
    expect(gym.rows(0)[0]).toMatchObject({ exerciseId: 'bench-press', validated: true });
    expect(gym.shown(1)).toEqual(['36×5', '36×5']);
    expect(nextExercise(gym.logged)).toBe(gym.exercise(1));
  });

  it('can be swapped back, and then progresses as planned', () => {
    const gym = training(push);
    gym.apply(swapForToday(gym.logbook, gym.logged, gym.exercise(), 'push-up'));
    gym.apply(swapForToday(gym.logbook, gym.logged, gym.exercise(), 'bench-press'));
    expect(suggestionsAfterFinishing(gym)).toMatchObject([{ plan: lifting({ weightKg: 102.5 }) }]);
  });

  it('hands the sets that are left back to the exercise that had them', () => {
    const gym = training([...push, dumbbells]);
    gym.lift();
    gym.apply(swapForToday(gym.logbook, gym.logged, gym.exercise(), 'dumbbell-bench-press'));
    gym.lift();
    gym.apply(swapForToday(gym.logbook, gym.logged, gym.exercise(1), 'bench-press'));
    expect(gym.logged.session.entries.map(({ exerciseId }) => exerciseId)).toEqual([
      'dumbbell-bench-press',
      'bench-press',
    ]);
    expect(gym.logged.performances.flatMap(pendingRowsOf)).toMatchObject([
      { index: 2, weightKg: 100 },
    ]);
  });

  it('neither offers nor takes an exercise that is in the workout already', () => {
    const gym = training([workout('Push', [bench, planned('dumbbell-bench-press')])]);
    const ids = swapChoices(gym.logbook, gym.logged, gym.exercise()).map(({ id }) => id);
    expect(ids).not.toContain('dumbbell-bench-press');
    expect(swapForGood(gym.logbook, gym.logged, gym.exercise(), 'dumbbell-bench-press')).toEqual(
      [],
    );
  });

  it('keeps the number of sets of a day that was cut short', () => {
    const gym = training(push, { minutes: 5 });
    gym.apply(swapForToday(gym.logbook, gym.logged, gym.exercise(), 'dumbbell-bench-press'));
    expect(pendingRowsOf(gym.exercise())).toHaveLength(2);
  });
});

describe('a swap for good', () => {
  it('leaves the old exercise no card in the Summary', () => {
    const gym = training([...push, dumbbells]);
    gym.lift();
    gym.apply(swapForGood(gym.logbook, gym.logged, gym.exercise(), 'dumbbell-bench-press'));
    suggestionsAfterFinishing(gym);
    expect(sessionAdvice(gym.logbook, 'today', DATE)).toMatchObject([
      { exercise: { id: 'dumbbell-bench-press' } },
    ]);
  });

  it('gives the plan back as it was, when it is swapped back', () => {
    const gym = training(push);
    for (const id of ['push-up', 'bench-press'])
      gym.apply(swapForGood(gym.logbook, gym.logged, gym.exercise(), id));
    expect(planOf(gym)).toEqual(bench);
  });

  it('edits the plan, and the new exercise progresses from today', () => {
    const gym = training([...push, dumbbells]);
    gym.apply(swapForGood(gym.logbook, gym.logged, gym.exercise(), 'dumbbell-bench-press'));
    expect(planOf(gym)).toMatchObject({ exerciseId: 'dumbbell-bench-press', baseKg: 36 });
    expect(suggestionsAfterFinishing(gym)).toMatchObject([{ plan: lifting({ weightKg: 37 }) }]);
  });
});

describe('an added exercise', () => {
  it('comes last, can be swapped, and never enters the plan', () => {
    const gym = training(push);
    gym.apply(addExercise(gym.logbook, gym.logged.session, 'dumbbell-curl'));
    gym.apply(swapForGood(gym.logbook, gym.logged, gym.exercise(1), 'lat-pulldown'));
    expect(gym.rows(1)[0]).toMatchObject({ exerciseId: 'lat-pulldown', kind: 'added' });
    expect(suggestionsAfterFinishing(gym)).toMatchObject([{ plannedId: bench.id }]);
    expect(gym.logbook.tables.plannedExercise.size).toBe(1);
  });
});
