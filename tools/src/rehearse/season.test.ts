import { describe, expect, test } from 'vitest';
import { dayOf, readLift } from '@tracker/domain/analysis/lift-log';
import { volumeChangeOf } from '@tracker/domain/analysis/volume';
import { addDays, weekOf } from '@tracker/domain/calendar';
import { standingOf } from '@tracker/domain/coach/briefing/standing';
import { moreSetsStep, nextStep } from '@tracker/domain/coach/briefing/steps';
import { adviceNow } from '@tracker/domain/coach/offers/advice';
import { liftPage } from '@tracker/domain/coach/offers/lift-page';
import { dayTargets } from '@tracker/domain/coach/targets/day-targets';
import { wordNext, wordOutlook, wordStatus } from '@tracker/domain/coach/wording/advice';
import { offerLabel } from '@tracker/domain/coach/wording/offers';
import { wordingContextOf } from '@tracker/domain/coach/wording/phrases';
import { wordReason } from '@tracker/domain/coach/wording/reasons';
import { goalProgressOf, peakFor } from '@tracker/domain/goals/progress';
import { activeProgramOf, planOf } from '@tracker/domain/logbook/plan';
import { draftFromLibrary, proposedBases } from '@tracker/domain/program/library/draft';
import { wordOrigin } from '@tracker/domain/program/library/form';
import { templateOf } from '@tracker/domain/program/library/library';
import { isJustAfterTest } from '@tracker/domain/program/schedule/place';
import { weekDays } from '@tracker/domain/program/schedule/schedule-status';
import { plannedDaysIn, streakOf } from '@tracker/domain/program/schedule/streak';
import { draftReport } from '@tracker/domain/reports/draft';
import { offerAfterSet } from '@tracker/domain/session/offers/offers';
import { likelyReps } from '@tracker/domain/session/sets/hints';
import { targetOfRow } from '@tracker/domain/session/sets/rows';
import { logbookOf, profile, session } from '../../../domain/test/builders';
import { Rehearsal } from './rehearsal';

const SQUAT = 'back-squat';
const BASES = { [SQUAT]: 200, 'bench-press': 120, deadlift: 240 };
const running = (id, fields = {}) =>
  new Rehearsal({ template: templateOf(id), unit: 'kg', bases: BASES, ...fields });
const run = (athlete, sessions, lifting?) =>
  Array.from({ length: sessions }, () => athlete.accept(athlete.train(lifting))).at(-1);
const contextOf = ({ logbook, today }) => wordingContextOf(logbook, SQUAT, today);
const openSets = (reps) => (row, performance) => targetOfRow(performance, row).open && { reps };

/** The Summary's rows, by exercise. */
const summaryOf = (athlete, logged, context = contextOf(athlete)) =>
  Object.fromEntries(
    athlete
      .adviceAfter(logged)
      .map((advice) => [
        advice.exercise.id,
        `${wordReason(advice.reason, context)}: ${wordNext(advice, context)}, ${wordOutlook(advice, context)}`,
      ]),
  );

/** What the report and each of the squat's pages say. */
function statusesOf(athlete) {
  const { logbook, today } = athlete;
  const pages = planOf(logbook)
    .filter(({ exerciseId }) => exerciseId === SQUAT)
    .map((planned) => wordStatus(adviceNow(logbook, planned, today).status, contextOf(athlete)));
  return [...new Set([standingOf(readLift(logbook, SQUAT, today)).line, ...pages])];
}

describe('a program from the library', () => {
  const TODAY = '2026-02-09';
  const lately = (of, kg) =>
    [-3, -10, -17].map((days) => session(addDays(TODAY, days), [{ of, kg, reps: [3] }]));
  const logbook = logbookOf(
    profile(),
    session('2025-07-05', [{ of: SQUAT, kg: 100, reps: [5] }]),
    ...lately('low-bar-squat', 180),
    session('2026-02-04', [{ of: 'sumo-deadlift', kg: 200, reps: [3] }]),
    { type: 'liftGoal', id: 'low-bar-squat', weightKg: 210, setOn: TODAY },
  );
  const basesIn = (from, id, today) =>
    Object.fromEntries(
      draftFromLibrary(from, templateOf(id), { id: 'new', daysPerWeek: 4 }, today)
        .workouts.flatMap(({ exercises }) => exercises)
        .map(({ exerciseId, baseKg }) => [exerciseId, baseKg]),
    );

  test('has the squat and the deadlift that the athlete does, and names the set behind each max', () => {
    expect(basesIn(logbook, 'nsuns', TODAY)).toMatchObject({
      'low-bar-squat': 177.5,
      'front-squat': 142.5,
      'sumo-deadlift': 197.5,
      deadlift: 177.5,
    });
    expect(
      proposedBases(logbook, templateOf('peak'), TODAY).map((base) =>
        wordOrigin(base, 'kg', TODAY),
      ),
    ).toEqual(['From 180 × 3, 6 Feb', 'A guess', 'From 200 × 3, 4 Feb']);
    const log = readLift(logbook, 'low-bar-squat', TODAY);
    expect(peakFor(goalProgressOf(log), log).id).toBe('peak');
  });

  test('keeps the weights that accessories earned in the last one', () => {
    const athlete = running('531-bbb');
    run(athlete, 8);
    const { baseKg } = planOf(athlete.logbook).find((own) => own.exerciseId === 'lying-leg-curl');
    expect(basesIn(athlete.logbook, 'peak', athlete.today)['lying-leg-curl']).toBe(baseKg);
  });
});

describe('5/3/1', () => {
  test('calls it no gain when a week trades reps for weight', () => {
    const athlete = running('531-bbb');
    athlete.commit(session(addDays(athlete.today, -5), [{ of: SQUAT, kg: 210, reps: [1] }]));
    run(athlete, 4, openSets(8));
    // 170 × 8 and 180 × 6 are the same strength.
    const logged = run(athlete, 4, openSets(6));
    expect(statusesOf(athlete)).toEqual(['Holding at a max of 200 kg']);
    expect(volumeChangeOf(athlete.logbook, logged)).toBeUndefined();
    run(athlete, 4, openSets(6));
    expect(statusesOf(athlete)).toEqual(['Progressing, last gain on 19 Jan']);
  });

  test('names a failed open set, and then the max that it costs', () => {
    const athlete = running('531-bbb');
    run(athlete, 11, openSets(6));
    const failed = summaryOf(athlete, athlete.train(openSets(0)));
    expect(failed[SQUAT]).toBe('0 of 1+ reps on the open set: 120 kg, Deload');
    const deload = summaryOf(athlete, run(athlete, 4));
    expect(deload[SQUAT]).toBe('0 of 1+ reps in week 3: Max 180 kg, From 200 kg');
  });

  test.each([
    [12, undefined],
    [20, 'Set max 232.5'],
  ])('after %i reps at 85%% offers %s', (reps, label) => {
    const athlete = running('531-bbb');
    const [{ alternative }] = athlete.adviceAfter(run(athlete, 4, openSets(reps)));
    expect(alternative && offerLabel(alternative, contextOf(athlete))).toBe(label);
  });
});

describe('a peak', () => {
  const peaking = (weeks = 6) => running('peak', { weeks, days: 3 });
  const onTestDay = () => {
    const athlete = peaking();
    run(athlete, 16);
    return athlete;
  };
  const attemptsOf = (athlete, { id } = athlete.nextWorkout()) =>
    dayTargets(athlete.logbook, id, athlete.today, { coaching: true }).exercises[0].sets.map(
      ({ weightKg }) => weightKg,
    );

  test('of any length has an open set in its second half, which the attempts can go by', () => {
    for (let weeks = 6; weeks <= 16; weeks++) {
      const [heavy] = planOf(peaking(weeks).logbook);
      expect(
        heavy.weeks
          .slice(weeks / 2 - 1)
          .flat()
          .some(({ open }) => open),
      ).toBe(true);
    }
  });

  test('names the coming week on the Summary and in the report, with one status everywhere', () => {
    const athlete = peaking();
    athlete.commit(session(addDays(athlete.today, -5), [{ of: SQUAT, kg: 200, reps: [1] }]));
    expect(summaryOf(athlete, athlete.train())[SQUAT]).toMatch('All 32 reps: 150 kg');
    const { title, lines } = nextStep(athlete.logbook, SQUAT, athlete.today).action;
    expect(`${title}: ${lines[0]}`).toMatch('Next on squat, Squat: 150 kg');
    expect(run(athlete, 3).performances[0].sets[0].weightKg).toBe(150);
    expect(statusesOf(athlete)).toEqual(['Holding at a max of 200 kg']);
  });

  test('forecasts its open sets and its opener from strength, and not from the light days', () => {
    const athlete = peaking();
    athlete.commit(session(addDays(athlete.today, -5), [{ of: SQUAT, kg: 200, reps: [1] }]));
    const likely = {};
    run(athlete, 17, (row, performance) => {
      if (row.exerciseId !== SQUAT) return undefined;
      const { open } = targetOfRow(performance, row);
      likely[`${row.weightKg}${open ? '+' : ''}`] = likelyReps(
        athlete.logbook,
        performance,
        row,
      )?.reps;
      return open && { reps: Math.floor(30 * (207 / row.weightKg - 1)) };
    });
    // The single is taken to have left something, as an unrated set does.
    expect(likely).toMatchObject({ '170+': 8, '182.5': 1 });
  });

  test("gives the test as a lift's next session once it has no other, and adds no sets", () => {
    const { logbook, today } = onTestDay();
    const deadlift = planOf(logbook).find(({ exerciseId }) => exerciseId === 'deadlift');
    expect(liftPage(logbook, deadlift, today).advice.next.baseKg).toBe(245);
    expect(moreSetsStep(logbook, 'hamstrings', today, 'report')).toBeUndefined();
  });

  test('owes every day of its taper, and none of the rest days before the test', () => {
    const athlete = onTestDay();
    athlete.nextWorkout();
    const { logbook, today } = athlete;
    expect(weekDays(logbook, today).filter(({ state }) => state === 'missed')).toEqual([]);
    const weeks = [-7, 0].map((days) => weekOf(addDays(today, days)));
    expect(weeks.map((week) => plannedDaysIn(logbook, week))).toEqual([3, 2]);
  });

  test.each([
    [150, 205],
    [207.5, 207.5],
    [220, 205],
  ])('with a goal of %d ends on an attempt at %d', (weightKg, third) => {
    const athlete = peaking();
    athlete.commit([{ type: 'liftGoal', id: SQUAT, weightKg, setOn: athlete.today }]);
    athlete.today = addDays(athlete.today, 40);
    expect(attemptsOf(athlete)).toEqual([182.5, 195, third]);
  });

  test('ends in a total and new maxes, and a missed attempt is no failure', () => {
    const athlete = onTestDay();
    const retakes = [];
    const logged = athlete.train((row, performance) => {
      retakes.push(offerAfterSet(athlete.logbook, performance)?.to.weightKg);
      return row.exerciseId === SQUAT && row.index > 0 && { reps: 0 };
    });
    expect(retakes.filter(Boolean)).toEqual([195]);
    expect(dayOf(athlete.logbook, logged.performances[0]).verdict).not.toBe('miss');
    expect(summaryOf(athlete, logged)).toMatchObject({
      [SQUAT]: 'Top set 182.5 kg × 1: Max 182.5 kg, From 200 kg',
      deadlift: 'Top set 245 kg × 1: Max 245 kg, From 240 kg',
    });
    const { logbook, today } = athlete;
    const [lead] = draftReport(
      logbook,
      { kind: 'week', ...weekOf(today) },
      addDays(today, 2),
    ).findings;
    expect(lead.headline).toBe('You totalled 550 kg on test day');
    expect(isJustAfterTest(logbook, today)).toBe(true);
    athlete.train();
    expect(isJustAfterTest(athlete.logbook, athlete.today)).toBe(false);
  });

  test.each([-5, -4, -3, -2, -1, 1])(
    'keeps the streak with its test %i days from a Saturday',
    (days) => {
      const athlete = peaking();
      const program = activeProgramOf(athlete.logbook);
      const testOn = addDays(program.testOn, days);
      athlete.commit([{ ...program, testOn }]);
      while (athlete.train().session.date < testOn);
      const { logbook, today } = athlete;
      expect([today, streakOf(logbook, today)]).toEqual([testOn, 6]);
      expect(weekDays(logbook, today).filter(({ state }) => state === 'missed')).toEqual([]);
    },
  );

  test('makes nothing up after the test', () => {
    const athlete = peaking();
    athlete.today = addDays(athlete.today, 40);
    expect(athlete.train().session.name).toBe('Test day');
    expect(athlete.train().session.round).toMatchObject({ cycle: 1, week: 0 });
  });
});
