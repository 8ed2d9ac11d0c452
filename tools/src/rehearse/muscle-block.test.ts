import { describe, expect, test } from 'vitest';
import { addDays } from '@tracker/domain/calendar';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { adviceNow, waitingAdvice } from '@tracker/domain/coach/offers/advice';
import { advisedOffer, startOwnDeload } from '@tracker/domain/coach/offers/decide';
import { liftPage } from '@tracker/domain/coach/offers/lift-page';
import { dayTargets } from '@tracker/domain/coach/targets/day-targets';
import { wordOutlook, wordStatus } from '@tracker/domain/coach/wording/advice';
import { explain } from '@tracker/domain/coach/wording/lift-page';
import { wordingContextOf } from '@tracker/domain/coach/wording/phrases';
import { wordReason } from '@tracker/domain/coach/wording/reasons';
import { planOf } from '@tracker/domain/logbook/plan';
import { setCountOf } from '@tracker/domain/prescription/scheme';
import { mapSchemes } from '@tracker/domain/prescription/weeks';
import { swapPlannedExercise } from '@tracker/domain/program/edit/edit-exercises';
import { templateOf } from '@tracker/domain/program/library/library';
import { goToWeek } from '@tracker/domain/program/schedule/moves';
import { offerAfterSet } from '@tracker/domain/session/offers/offers';
import { wordRow } from '@tracker/domain/session/wording/rows';
import { formatScheme } from '@tracker/domain/wording/schemes';
import { Rehearsal } from './rehearsal';

const [BENCH, FLY, PUSHDOWN] = ['bench-press', 'cable-fly', 'triceps-pushdown'];

const entryOf = ({ logbook }, id) => planOf(logbook).find(({ exerciseId }) => exerciseId === id);
const adviceOn = (athlete, id) => adviceNow(athlete.logbook, entryOf(athlete, id), athlete.today);
const pageOf = (athlete, id) => liftPage(athlete.logbook, entryOf(athlete, id), athlete.today);
const within = ({ performances }, id) => performances.find(({ entry }) => entry.exerciseId === id);

/** The bench is 3 × 6–10 at 85 kg, and every other weight a guess. */
function bodybuilder() {
  const athlete = new Rehearsal({ template: templateOf('muscle-block'), unit: 'kg' });
  athlete.commit([{ ...entryOf(athlete, BENCH), baseKg: 85, estimated: undefined }]);
  return athlete;
}

/** Each set's reps or fields, by exercise. Other sets stop at the bottom of their range. */
const lifting = (sets) => (row) => {
  const own = sets[row.exerciseId]?.[row.index] ?? row.leastReps ?? row.reps;
  return typeof own === 'number' ? { reps: own } : own;
};

const day = (athlete, sets = {}) => athlete.accept(athlete.train(lifting(sets)), advisedOffer);
const week = (athlete, sets = {}) => [1, 2, 3, 4].map(() => day(athlete, sets));

describe('sets that stop at an effort', () => {
  test.each([
    [BENCH, -1, undefined],
    [FLY, -2, undefined],
    [BENCH, -7, 'effort'],
    [FLY, -8, 'correction'],
  ])('%s, %i reps from the top of its range, is offered %s', (id, short, kind) => {
    const athlete = bodybuilder();
    let offer;
    athlete.train((row, performance) => {
      if (row.exerciseId === id && row.index === 1)
        offer = offerAfterSet(athlete.logbook, performance);
      return { goalReps: undefined, reps: Math.max(1, row.targetReps + short) };
    });
    expect(offer?.kind).toBe(kind);
  });

  test('goals follow the effort of the week, and an easier week is no sign of anything', () => {
    const athlete = bodybuilder();
    const goals = [3, 2, 1, 1, 4, 3].map((repsLeft) => {
      const sets = [11, 10, 9].map((limit) => ({ reps: Math.max(6, limit - repsLeft), repsLeft }));
      const [upper] = week(athlete, { [BENCH]: sets });
      return within(upper, BENCH)
        .sets.map((set) => set.goalReps ?? set.targetReps)
        .join();
    });
    expect(goals.slice(1)).toEqual(['9,8,7', '10,9,8', '10,9,9', '10,9', '8,7,6']);
    week(athlete, { [BENCH]: [10, 9, 8].map((reps) => ({ reps, repsLeft: 2 })) });
    expect(adviceOn(athlete, BENCH).status).toMatchObject({ kind: 'holding', untried: undefined });
  });

  test('the weight stands while a set is in its range, and no goal is under a later one', () => {
    const athlete = bodybuilder();
    const offers = [];
    athlete.train((row, performance) => {
      if (row.exerciseId !== BENCH) return undefined;
      offers.push(offerAfterSet(athlete.logbook, performance)?.kind);
      return { reps: [6, 4, 8][row.index], repsLeft: 3 };
    });
    expect(offers).toEqual([undefined, undefined, 'effort']);
    const { sets, reason } = dayTargets(
      athlete.logbook,
      entryOf(athlete, BENCH).workoutId,
      athlete.today,
      { week: 1, coaching: true },
    ).exercises[0];
    expect(sets.map(({ goalReps }) => goalReps)).toEqual([9, 9, 9]);
    expect(reason).toEqual({ kind: 'otherEffort', from: 7, to: 8 });
  });

  test('a guessed weight is not raised in a deload', () => {
    const athlete = bodybuilder();
    athlete.commit(startOwnDeload(athlete.logbook, athlete.moment));
    const offers = new Set();
    athlete.train((_, performance) => {
      offers.add(offerAfterSet(athlete.logbook, performance));
      return { repsLeft: 4 };
    });
    expect([...offers]).toEqual([undefined]);
  });

  test('a rating is shown on the scale of its target', () => {
    const athlete = bodybuilder();
    const bench = within(day(athlete, { [BENCH]: [{ repsLeft: 2 }] }), BENCH);
    const rows = bench.sets.map((set) =>
      wordRow(athlete.logbook, bench, set, { loading: 'external' }),
    );
    expect(rows.map(({ caption }) => caption)).toEqual(['RPE 8', 'at RPE 7', 'at RPE 7']);
  });

  test('the plan follows a heavier weight at once, and a lighter one the second time', () => {
    const athlete = bodybuilder();
    const after = (weightKg) => {
      week(athlete, { [BENCH]: [8, { weightKg, reps: 9 }, { reps: 8 }] });
      return entryOf(athlete, BENCH).baseKg;
    };
    expect([87.5, 80, 80].map(after)).toEqual([87.5, 87.5, 80]);
  });
});

describe('the set of the week', () => {
  test('comes with the correction of a guessed weight', () => {
    const athlete = bodybuilder();
    day(athlete, { [FLY]: [15, { weightKg: 15, reps: 12 }, 11] });
    const fly = entryOf(athlete, FLY);
    expect([fly.baseKg, formatScheme(fly)]).toEqual([15, '4 × 10–15']);
  });

  test.each([
    [[11, 10, 9], 4],
    [[9, 9, 8], 3],
    [[11, 10, { weightKg: 10, reps: 12 }], 3],
  ])('after 10, 9, 8 at RPE 7, %j at RPE 8 leads to %i sets', (sets, count) => {
    const [athlete, press] = [bodybuilder(), 'incline-dumbbell-press'];
    week(athlete, { [press]: [10, 9, 8] });
    week(athlete, { [press]: sets, [FLY]: [11, 11, 11, 11] });
    const { planned, status } = adviceOn(athlete, press);
    expect(setCountOf(planned)).toBe(count);
    if (count === 3) expect(status).toMatchObject({ kind: 'holding', loadKg: planned.baseKg });
  });

  test.each([
    ['week 4', 4, [2, 3]],
    ['week 4 and the deload', 0, [5, 3]],
  ])('ends with the block, also without %s', (_, next, sets) => {
    const athlete = bodybuilder();
    for (let weeks = 0; weeks < 3; weeks++) week(athlete);
    athlete.commit([mapSchemes(entryOf(athlete, FLY), ([own]) => [{ ...own, count: 5 }])]);
    athlete.today = addDays(athlete.today, 3);
    athlete.commit(goToWeek(athlete.logbook, next, athlete.moment));
    const setsOfWeek = () => week(athlete).flatMap((each) => within(each, FLY)?.sets ?? []).length;
    expect([setsOfWeek(), setsOfWeek()]).toEqual(sets);
  });

  test('goes to main lifts last, and never turns up after the Summary', () => {
    const athlete = bodybuilder();
    for (let sessions = 0; sessions < 12; sessions++) {
      day(athlete);
      const { logbook, today } = athlete;
      expect(planOf(logbook).filter((entry) => waitingAdvice(logbook, entry, today))).toEqual([]);
    }
    const chest = planOf(athlete.logbook).filter(
      ({ exerciseId }) => exerciseOf(athlete.logbook, exerciseId).muscle === 'chest',
    );
    expect(chest.map(setCountOf)).toEqual([3, 5, 4]);
    expect(setCountOf(entryOf(athlete, 'deadlift'))).toBe(2);
  });
});

test.each([{ hurt: true }, { note: 'elbow still sore' }])('nothing is added after %o', (pain) => {
  const athlete = bodybuilder();
  const before = entryOf(athlete, PUSHDOWN);
  const { session } = athlete.train(lifting({ [PUSHDOWN]: [15, 15, 15], [BENCH]: [8, 8, 7] }));
  const entries = session.entries.map((entry) => ({ ...entry, ...pain }));
  athlete.commit([{ ...session, entries }]);
  athlete.accept(athlete.logbook.history.byId.get(session.id), advisedOffer);
  expect(entryOf(athlete, PUSHDOWN)).toEqual(before);
  const context = wordingContextOf(athlete.logbook, PUSHDOWN, athlete.today);
  expect(explain(pageOf(athlete, PUSHDOWN), context).heading).toBe('After pain');
  if (pain.note) expect(pageOf(athlete, BENCH).goals).toEqual([8, 8, 7]);
});

test.each([
  [FLY, 'Estimated weight', 'Finding your working weight'],
  ['hanging-knee-raise', 'Estimated reps', 'Finding your working reps'],
])('the guess for %s is named for what was guessed', (id, ...words) => {
  const athlete = bodybuilder();
  athlete.commit([{ ...entryOf(athlete, id), estimated: true }]);
  const { reason, status } = adviceOn(athlete, id);
  const context = wordingContextOf(athlete.logbook, id, athlete.today);
  expect([wordReason(reason, context), wordStatus(status, context)]).toEqual(words);
});

test('longer rest outlasts the change of week', () => {
  const athlete = bodybuilder();
  week(athlete, { [BENCH]: [9, 7, 5] });
  expect(within(day(athlete), BENCH).sets[0].restSec).toBe(210);
});

test('every week has the same range after a step in reps', () => {
  const athlete = bodybuilder();
  for (const reps of [12, 13, 14]) week(athlete, { 'hanging-knee-raise': Array(5).fill(reps) });
  const { scheme, weeks } = entryOf(athlete, 'hanging-knee-raise');
  const ranges = [scheme, ...weeks].map(([{ minReps, reps }]) => `${minReps}–${reps}`);
  expect(ranges).toEqual(Array(5).fill('10–15'));
});

test('a step that is earned before the deload names its weight', () => {
  const athlete = bodybuilder();
  for (let weeks = 0; weeks < 3; weeks++) week(athlete);
  athlete.train(lifting({ [BENCH]: [10, 10, 10] }));
  const context = wordingContextOf(athlete.logbook, BENCH, athlete.today);
  expect(wordOutlook(adviceOn(athlete, BENCH), context)).toMatch(/^Deload, then 87.5\skg$/);
});

test('an exercise of another kind takes over the place in the block', () => {
  const athlete = bodybuilder();
  const [swapped] = swapPlannedExercise(
    athlete.logbook,
    entryOf(athlete, 'lat-pulldown'),
    'chin-up',
  );
  expect(swapped).toMatchObject({
    rule: { kind: 'addSets', sets: 3 },
    weeks: [7, 8, 9, 9].map((rpe) => [{ count: 3, minReps: 5, reps: 8, rpe }]),
  });
});
