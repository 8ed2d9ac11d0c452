import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { dayOf } from '@tracker/domain/analysis/lift-log';
import { recordsSetIn } from '@tracker/domain/analysis/records';
import { addDays, daysBetween } from '@tracker/domain/calendar';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { adviceNow } from '@tracker/domain/coach/offers/advice';
import { acceptOffer, advisedOffer, startOwnDeload } from '@tracker/domain/coach/offers/decide';
import { openSetAims } from '@tracker/domain/coach/rules/open-set';
import { hasOwnRule } from '@tracker/domain/coach/rules/progression';
import { wordingContextOf } from '@tracker/domain/coach/wording/phrases';
import { wordReason } from '@tracker/domain/coach/wording/reasons';
import { applyChanges, buildLogbook } from '@tracker/domain/logbook/apply';
import { activeProgramOf, planOf, programOf, workoutsOf } from '@tracker/domain/logbook/plan';
import { floorOf, isAttempts } from '@tracker/domain/prescription/scheme';
import { setupOf } from '@tracker/domain/prescription/setup';
import { savedProgramsOf, switchToProgram } from '@tracker/domain/program/edit/programs';
import { LIBRARY, templateOf } from '@tracker/domain/program/library/library';
import { goToWeek, skipWorkout } from '@tracker/domain/program/schedule/moves';
import { programPlaceOn } from '@tracker/domain/program/schedule/place';
import { scheduleStatus, workoutsAhead } from '@tracker/domain/program/schedule/schedule-status';
import { streakOf } from '@tracker/domain/program/schedule/streak';
import { baseHistoryOf } from '@tracker/domain/program/training-max';
import { weeklySetsByMuscle } from '@tracker/domain/program/volume';
import { recordSchemas } from '@tracker/domain/schema/records';
import { deleteSession } from '@tracker/domain/session/ending';
import { likelyReps } from '@tracker/domain/session/sets/hints';
import { targetOfRow } from '@tracker/domain/session/sets/rows';
import { formatScheme } from '@tracker/domain/wording/schemes';
import { bodyOf } from '../simulate/body';
import { LIFTERS } from '../simulate/lifters';
import { Rehearsal } from './rehearsal';

const SQUAT = 'back-squat';
const running = (id, fields = {}) =>
  new Rehearsal({ template: templateOf(id), unit: 'kg', bases: { [SQUAT]: 140 }, ...fields });
const run = (athlete, sessions, lifting?) =>
  Array.from({ length: sessions }, () => athlete.accept(athlete.train(lifting))).at(-1);
const placeOf = ({ logbook, today }) => {
  const { round, left } = programPlaceOn(logbook, today);
  return `${round.cycle}.${round.week} ${left.map(({ name }) => name)}`;
};
const workoutNamed = ({ logbook }, name) => workoutsOf(logbook).find((each) => each.name === name);
const squatOf = ({ logbook }) => planOf(logbook).find(({ exerciseId }) => exerciseId === SQUAT);
const squatAdvice = (athlete) => adviceNow(athlete.logbook, squatOf(athlete), athlete.today);
const openSets = (reps) => (row, performance) =>
  targetOfRow(performance, row)?.open ? { reps } : undefined;
const said = (athlete, reason) =>
  wordReason(reason, wordingContextOf(athlete.logbook, SQUAT, athlete.today));

describe('the place in a program', () => {
  test('waits through a missed day, and for a workout that was passed over', () => {
    const athlete = running('texas');
    athlete.train();
    athlete.today = addDays(athlete.today, 4);
    expect(scheduleStatus(athlete.logbook, athlete.today)).toMatchObject({
      kind: 'planned',
      workout: { name: 'Light' },
    });
    athlete.train(undefined, {}, workoutNamed(athlete, 'Intensity').id);
    expect(placeOf(athlete)).toBe('0.0 Light');
    athlete.train();
    expect(placeOf(athlete)).toBe('0.1 Volume,Light,Intensity');
  });

  test('follows a skip, a jump and a repeat, and a jump past the deload still ends the cycle', () => {
    const athlete = running('531-bbb');
    const [next] = workoutsAhead(athlete.logbook, athlete.today, 7);
    athlete.commit(skipWorkout(athlete.logbook, next, athlete.moment));
    expect(placeOf(athlete)).toBe('0.0 Deadlift,Bench,Squat');
    athlete.commit(goToWeek(athlete.logbook, 2, athlete.moment));
    run(athlete, 1);
    athlete.commit(goToWeek(athlete.logbook, 2, athlete.moment));
    expect(placeOf(athlete)).toBe('0.2 Press,Deadlift,Bench,Squat');
    run(athlete, 4, openSets(6));
    expect(squatAdvice(athlete).suggestion).toBeUndefined();
    athlete.commit(goToWeek(athlete.logbook, 0, athlete.moment));
    expect(squatAdvice(athlete)).toMatchObject({
      state: 'waiting',
      suggestion: { plan: { baseKg: 145 } },
    });
  });

  test("is where it was once the athlete's own deload is over", () => {
    const athlete = running('531-bbb');
    run(athlete, 5);
    athlete.commit(startOwnDeload(athlete.logbook, athlete.moment));
    const { performances } = run(athlete, 4);
    expect(performances[0].entry.adjustments).toEqual(['deload']);
    athlete.nextWorkout();
    expect(placeOf(athlete)).toBe('0.1 Deadlift,Bench,Squat');
  });

  test('is kept, with the maxes and the streak, through another program and back', () => {
    const athlete = running('531-bbb');
    run(athlete, 18);
    const [place, streak, ours] = [
      placeOf(athlete),
      streakOf(athlete.logbook, athlete.today),
      activeProgramOf(athlete.logbook),
    ];
    const [generated] = savedProgramsOf(athlete.logbook);
    athlete.commit(switchToProgram(athlete.logbook, generated, athlete.today));
    expect(workoutsOf(athlete.logbook)[0].name).toBe('Upper A');
    expect(streakOf(athlete.logbook, athlete.today)).toBe(streak);
    athlete.train();
    athlete.commit(
      switchToProgram(athlete.logbook, programOf(athlete.logbook, ours.id), athlete.today),
    );
    expect([placeOf(athlete), squatOf(athlete).baseKg]).toEqual([place, 145]);
    expect(
      baseHistoryOf(athlete.logbook, squatOf(athlete), athlete.today).map(({ baseKg }) => baseKg),
    ).toEqual([140, 145]);
  });

  test('before a test keeps the date, and goes on from the last week trained', () => {
    const athlete = running('peak', { weeks: 10, days: 3 });
    const { testOn } = activeProgramOf(athlete.logbook);
    run(athlete, 6);
    athlete.today = addDays(athlete.today, 9);
    const weeks = new Set();
    for (let last; last?.name !== 'Test day'; weeks.add(last.round.week))
      last = athlete.train().session;
    expect([...weeks]).toEqual([2, 3, 4, 5, 6, 8, 9]);
    expect(athlete.today).toBe(testOn);
    expect(streakOf(athlete.logbook, addDays(testOn, 2))).toBe(7);
  });

  const moves = fc.array(
    fc.record({
      move: fc.constantFrom('train', 'train', 'train', 'other', 'skip', 'jump', 'miss'),
      pick: fc.nat(20),
    }),
    { maxLength: 9 },
  );

  test('does not depend on the order of sync, and a deleted session gives it back', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...LIBRARY),
        moves,
        fc.func(fc.integer()),
        (template, steps, rank) => {
          const athlete = running(template.id);
          for (const { move, pick } of steps) {
            athlete.nextWorkout();
            const { logbook, today } = athlete;
            const { left, program } = programPlaceOn(logbook, today);
            if (move === 'miss') athlete.today = addDays(today, 1 + pick);
            else if (move === 'jump')
              athlete.commit(goToWeek(logbook, pick % program.weeks.length, athlete.moment));
            else if (move === 'skip')
              athlete.commit(
                skipWorkout(logbook, { workout: left[0], date: today }, athlete.moment),
              );
            else {
              const before = placeOf(athlete);
              const logged = athlete.train(
                undefined,
                {},
                left[move === 'other' ? pick % left.length : 0].id,
              );
              expect(placeOf(athlete)).not.toBe(before);
              expect(
                placeOf({ today, logbook: applyChanges(athlete.logbook, deleteSession(logged)) }),
              ).toBe(before);
            }
          }
          const shuffled = athlete.ledger.records.toSorted((a, b) => rank(a.id) - rank(b.id));
          expect(placeOf({ today: athlete.today, logbook: buildLogbook(shuffled) })).toBe(
            placeOf(athlete),
          );
        },
      ),
      { numRuns: 25 },
    );
  });
});

test("a week's sets are those of the program's week, at the pace of the training days", () => {
  const quadsOf = ({ logbook, today }) => weeklySetsByMuscle(logbook, today).get('quads');
  const athlete = running('531-bbb');
  const usual = quadsOf(athlete);
  athlete.commit(goToWeek(athlete.logbook, 3, athlete.moment));
  expect(usual - quadsOf(athlete)).toBe(5);
  expect(quadsOf(running('gzclp'))).toBe(((5 + 3) * 3) / 4);
});

describe('the coach in a program', () => {
  test('an open set that beats its minimum is a record and no reason to change the max', () => {
    const athlete = running('531-bbb');
    run(athlete, 4, openSets(5));
    const logged = run(athlete, 4, openSets(9));
    expect(recordsSetIn(athlete.logbook, logged)[0].set).toMatchObject({ weightKg: 125, reps: 9 });
    const { suggestion, alternative, reason, next } = squatAdvice(athlete);
    expect([suggestion, alternative, said(athlete, reason)]).toEqual([
      undefined,
      undefined,
      '125 kg × 9 on the open set',
    ]);
    expect(formatScheme(next)).toBe('8 sets, top 1+');
  });

  test("an open set's likely reps follow the lift's strength, and not the fives before it", () => {
    const athlete = running('531-bbb');
    run(athlete, 4, openSets(9));
    const likely = [];
    run(athlete, 4, (row, performance) => {
      if (row.exerciseId === SQUAT && targetOfRow(performance, row).open)
        likely.push(likelyReps(athlete.logbook, performance, row).reps);
    });
    // 120 × 9 is as hard as 125 × 7.4.
    expect(likely).toEqual([7]);
  });

  test('an open set says what a record and each step need', () => {
    const athlete = running('nsuns');
    run(athlete, 4, openSets(4));
    const aims = [];
    run(athlete, 2, (row, performance) => {
      if (row.exerciseId === SQUAT) aims.push(openSetAims(athlete.logbook, performance, row));
    });
    // 137.5 is heavier than anything before it.
    expect(aims.filter(Boolean)).toMatchObject([
      { forRecord: 1, forSteps: [2, 4, 6] },
      { forSteps: [] },
    ]);
  });

  test('a max that has outrun the athlete is questioned before the miss, and one that fits is not', () => {
    const athlete = running('531-bbb');
    const atTheLimit = (row, performance) =>
      targetOfRow(performance, row)?.open && { reps: Math.floor(30 * (140 / row.weightKg - 1)) };
    run(athlete, 15, atTheLimit);
    athlete.train();
    const advice = squatAdvice(athlete);
    expect(advice.suggestion.plan.baseKg).toBe(145);
    expect(said(athlete, advice.alternativeReason)).toBe('130 kg × 3 in week 2 may fail');
    expect(advisedOffer(advice)).toMatchObject({ kind: 'fitMax', plan: { baseKg: 137.5 } });
    athlete.commit(acceptOffer(athlete.logbook, advice.alternative, athlete.moment));
    run(athlete, 4, atTheLimit);
    expect(squatAdvice(athlete).alternative).toBeUndefined();
  });

  test.each([{ lightDay: true }, { readiness: { sleep: 1, soreness: 5, energy: 1 } }])(
    'a reduced day moves no base or stage: %o',
    (day) => {
      const athlete = running('gzclp');
      const logged = athlete.train(() => ({ reps: 1 }), day);
      expect(logged.performances[0].sets[0].weightKg).toBe(112.5);
      expect(athlete.adviceAfter(logged).flatMap(({ suggestion }) => suggestion ?? [])).toEqual([]);
    },
  );

  test('back-off sets follow the top set as lifted, and its effort sets the next week', () => {
    const athlete = running('top-sets', { bases: { [SQUAT]: 175 } });
    run(athlete, 4);
    const logged = run(
      athlete,
      1,
      ({ index, exerciseId }) =>
        exerciseId === SQUAT && index === 0 && { weightKg: 155, repsLeft: 2 },
    );
    expect(
      logged.performances[0].sets
        .map(({ targetWeightKg, weightKg }) => [targetWeightKg, weightKg])
        .slice(0, 2),
    ).toEqual([
      [150, 155],
      [135, 140],
    ]);
    expect(squatOf(athlete).baseKg).toBe(180);
  });
});

describe.each(LIBRARY)('half a year of $name', (template) => {
  test('asks only for loadable weights, and calls nothing a miss that met its own target', () => {
    const unit = LIBRARY.indexOf(template) % 2 ? 'lb' : 'kg';
    const athlete = running(template.id, { unit, bases: {} });
    const [first, lifter] = [athlete.today, Object.values(LIFTERS)[LIBRARY.indexOf(template) % 3]];
    const body = bodyOf({ ...lifter, timeOff: undefined }, 1, athlete.logbook);
    const lifting = (row, performance) => {
      const exercise = exerciseOf(athlete.logbook, row.exerciseId);
      const possible = Math.floor(
        body.freshReps(exercise, row.weightKg, daysBetween(first, athlete.today)),
      );
      return { reps: Math.min(possible, targetOfRow(performance, row).open ? 30 : row.targetReps) };
    };
    while (daysBetween(first, athlete.today) < 182) {
      const logged = athlete.train(lifting);
      for (const performance of logged.performances) {
        const { entry, sets } = performance;
        const { grid } = setupOf(athlete.logbook, entry.exerciseId, athlete.today);
        expect(sets.filter(({ weightKg }) => !grid.holds(weightKg))).toEqual([]);
        const isUnder = (set) => set.reps < floorOf(targetOfRow(performance, set));
        const fellUnder = isAttempts(entry.plan) ? sets.every(isUnder) : sets.some(isUnder);
        expect(dayOf(athlete.logbook, performance).verdict === 'miss').toBe(fellUnder);
      }
      for (const { planned, alternative } of athlete.adviceAfter(logged))
        if (hasOwnRule(planned))
          expect([undefined, 'fitMax', 'calibrate']).toContain(alternative?.kind);
      athlete.accept(logged, advisedOffer);
    }
    for (const record of athlete.ledger.records) recordSchemas[record.type].parse(record);
  });
});
