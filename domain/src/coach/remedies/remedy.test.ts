import { describe, expect, test } from 'vitest';
import { planned, prescribed, session, straight, weighIn, workout } from '../../../test/builders';
import { imported } from '../../../test/lift-history';
import { FIRST_MONDAY, times, Trainee } from '../../../test/trainee';
import { diagnose } from '../../analysis/diagnosis';
import { readLift } from '../../analysis/lift-log';
import { addDays } from '../../calendar';
import { plannedExercisesOf } from '../../logbook/plan';
import { adviceNow } from '../offers/advice';
import { undoDecision } from '../offers/decide';
import { explainFinding } from '../wording/findings';
import { wordReason } from '../wording/reasons';

const ROW = 'barbell-row';
const weeksAgo = (weeks: number, day = 0) => addDays(FIRST_MONDAY, day - 7 * weeks);

/** A day a week, up to last week. */
const pastWeeks = (exerciseId: string, days: string[], weekday = 0) =>
  imported(
    exerciseId,
    Object.fromEntries(days.map((sets, week) => [weeksAgo(days.length - week, weekday), sets])),
  );

const FLAT = times(9, '60x8 60x8 60x7');
/** Eight more weekly sets for the back. */
const pulldowns = pastWeeks('lat-pulldown', times(9, times(8, '50x10').join(' ')), 3);
const rowPlan = (plan = {}) => planned(ROW, { weightKg: 60, reps: 8, ...plan });
const rower = (days: string[], ...others) =>
  new Trainee([rowPlan()], pastWeeks(ROW, days), ...others);

function adviceOf(athlete: Trainee) {
  const { alternative, alternativeReason } = athlete.advice;
  return [alternative?.kind, alternativeReason && wordReason(alternativeReason, athlete.context)];
}

describe('the remedy follows the evidence', () => {
  test('the same reps at a falling effort call for more weight, and are no plateau', () => {
    const easing = ['10', '10', '10', '10', '10', '9.5', '9.5', '9', '8.5'];
    const athlete = rower(easing.map((rpe) => times(3, `60x8@${rpe}`).join(' ')));
    expect(adviceOf(athlete)).toEqual(['increase', 'RPE down from 9.5 to 8.5']);
    expect(athlete.advice.status.kind).toBe('holding');
    expect(athlete.accept().planned.baseKg).toBe(62.5);
  });

  test('an easy rating stands while the same reps follow it unrated', () => {
    const days = [...times(7, '60x8 60x7'), '60x8@7 60x7@8', '60x8 60x7'];
    expect(adviceOf(rower(days))).toEqual(['increase', 'Made at only RPE 7.5']);
  });

  test('neither a set that is still near the limit nor a lone set shows room to spare', () => {
    const easing = ['10', '10', '9.5'].map((rpe) => times(3, `60x8@${rpe}`).join(' '));
    expect(rower(easing).advice.alternative).toBeUndefined();
    expect(rower(times(3, '60x8')).advice.alternative).toBeUndefined();
  });

  test.each([
    [
      'has just gone lighter on its later sets',
      ['60x8 60x8 60x8', '60x8 60x8 60x8', '60x8 55x8 55x8'],
    ],
    [
      'ends at the limit after an easier top set',
      ['9.5', '9', '9'].map((rpe) => `60x8@${rpe} 55x9@10 50x9@10`),
    ],
    ['was done lighter twice since', [...times(3, '60x8 60x8'), '40x8 40x8', '40x8 40x8']],
  ])('no more weight for a lift that %s', (_, days) => {
    expect(rower(days).advice.alternative).toBeUndefined();
  });

  test('weigh-ins that only swing are no loss', () => {
    const scale = [84, 81, 84, 80, 83].map((kg, week) => weighIn(weeksAgo(5 - week), kg));
    expect(rower(FLAT, scale).page.finding.cause).toBe(rower(FLAT).page.finding.cause);
  });

  test('falling body weight calls for holding on', () => {
    const scale = [84, 83.4, 82.6, 82, 81.2].map((kg, week) => weighIn(weeksAgo(5 - week), kg));
    const athlete = rower(FLAT, scale);
    expect(athlete.advice).toMatchObject({ status: { kind: 'plateau' }, alternative: undefined });
    expect(explainFinding(athlete.page.finding, athlete.context)).toMatchObject({
      text: expect.stringContaining('body weight fell by 0.9% a week'),
      points: [...scale.map(({ id, weightKg }) => ({ date: id, value: weightKg })), { value: 80 }],
    });
  });

  test('sets to the limit call for fewer on much volume, and never for more on little', () => {
    const grinding = times(9, '60x8@9 60x8@9.5 60x7@10 60x6@10 60x6@10');
    const hard = (...others) =>
      new Trainee([rowPlan({ sets: 5 })], pastWeeks(ROW, grinding), ...others);
    expect(adviceOf(hard(pulldowns))).toEqual(['fewerSets', 'RPE 10 on 13 sets a week']);
    expect(straight(hard(pulldowns).accept().planned).sets).toBe(3);
    expect(adviceOf(rower(times(9, '60x8@9.5 60x7@10')))[0]).toBe('variation');
  });

  test('reps that fade more than they did call for fewer sets', () => {
    const days = [...times(6, '60x8 60x8 60x8 60x7'), ...times(3, '60x8 60x7 60x6 60x5')];
    expect(adviceOf(rower(days, pulldowns))[0]).toBe('fewerSets');
  });

  test('a rep more on the first set is no fading', () => {
    const days = [...times(5, '60x4 60x4 60x4 60x4'), ...times(3, '60x5 60x4 60x4 60x4')];
    const { logbook, today } = rower(days, pulldowns);
    expect(diagnose(readLift(logbook, ROW, today)).map(({ cause }) => cause)).toEqual(['none']);
  });

  test('a falling lift is offered fewer sets if they were at the limit, and never more', () => {
    const ebbing = (rpe) => [10, 9, 8, 7, 6].map((reps) => times(4, `60x${reps}${rpe}`).join(' '));
    expect(adviceOf(rower(ebbing('@10'), pulldowns))[0]).toBe('fewerSets');
    expect(rower(ebbing('')).advice).toMatchObject({
      status: { kind: 'falling' },
      alternative: undefined,
    });
  });

  test('few weekly sets call for more, up to five in a day', () => {
    expect(adviceOf(rower(FLAT))).toEqual(['extraVolume', '3 sets a week for back']);
    const setsAfter = (sets: number) =>
      new Trainee([rowPlan({ sets })], pastWeeks(ROW, FLAT)).advice.alternative;
    expect(straight(setsAfter(4).next).sets).toBe(5);
    expect(setsAfter(5).kind).toBe('variation');
  });

  test('no more sets where the last is already down to half of the first', () => {
    expect(adviceOf(rower(times(9, '60x8 60x6 60x4')))[0]).toBe('variation');
  });

  test('the sets that are added to a ramp are back-offs, for as long as they run', () => {
    const scheme = [
      { count: 1, reps: 8, load: { of: 'base', percent: 85 } },
      { count: 1, reps: 8 },
    ];
    const athlete = new Trainee([rowPlan({ scheme })], pastWeeks(ROW, times(9, '50x8 60x8')));
    const { sets } = athlete.accept().targets();
    expect(sets.map(({ weightKg }) => weightKg)).toEqual([50, 60, 55, 55]);
  });

  test('a holiday does not make a weekly lift rare, and no remedy comes straight after one', () => {
    const after = (...weeks: number[]) => {
      const days = [14, 13, 12, 11, 10, 9, 8, 7, 6, ...weeks].map((ago) => [
        weeksAgo(ago),
        FLAT[0],
      ]);
      const other = workout('B', [planned('bench-press', { workoutId: 'b' })]);
      return adviceOf(new Trainee([rowPlan()], imported(ROW, Object.fromEntries(days)), other))[0];
    };
    expect([after(3, 2, 1), after(5, 4, 1)]).toEqual(['extraVolume', undefined]);
  });

  test('twelve weeks of one range call for another, and no cause for a variation', () => {
    expect(adviceOf(rower([...FLAT, ...FLAT], pulldowns))).toEqual([
      'variation',
      'Sets of 8 for 12 weeks',
    ]);
    expect(rower([...FLAT, ...FLAT], pulldowns).advice.alternative.otherExerciseId).toBeUndefined();
    expect(adviceOf(rower(FLAT, pulldowns))).toEqual(['variation', 'The log shows no cause']);
  });

  test('top sets that are followed by long back-offs are not one range', () => {
    const days = times(18, '60x8 45x15 45x14');
    expect(adviceOf(rower(days, pulldowns))).toEqual(['variation', 'The log shows no cause']);
  });

  test('a rare lift of one who comes often gets a second day, which Undo takes away', () => {
    const everyTwoWeeks = Object.fromEntries(
      FLAT.map((sets, turn) => [weeksAgo(17 - 2 * turn), sets]),
    );
    const other = workout('B', [planned('bench-press', { workoutId: 'b' })]);
    const athlete = new Trainee([rowPlan()], imported(ROW, everyTwoWeeks), other);
    expect(adviceOf(athlete)[0]).toBe('extraVolume');
    athlete.commit(pastWeeks('bench-press', FLAT, 3));
    const inOther = () => plannedExercisesOf(athlete.logbook, 'b').map(({ baseKg }) => baseKg);
    expect(adviceOf(athlete)).toEqual(['secondDay', 'Trained 3 times in 6 weeks']);
    athlete.accept();
    expect(inOther()).toEqual([100, 55]);
    athlete.commit(undoDecision(athlete.logbook, athlete.page.course));
    expect(inOther()).toEqual([100]);
  });

  test('a late lift goes first, and nothing else changes while that is watched', () => {
    const order = ['back-squat', 'bench-press', 'deadlift', ROW];
    const past = FLAT.map((_, week) =>
      session(
        weeksAgo(9 - week),
        order.map((of) => ({ of, kg: 60, reps: [8, 8, 7] })),
      ),
    );
    const lifts = order.map((id) => planned(id, { weightKg: 60, reps: 8, minReps: 6 }));
    const athlete = new Trainee([lifts[3]], ...past, workout('A', lifts));
    const placeOfRow = () =>
      plannedExercisesOf(athlete.logbook, 'a').findIndex(({ exerciseId }) => exerciseId === ROW);
    expect(adviceOf(athlete)).toEqual(['firstPlace', 'Done 4th in its workout']);
    athlete.accept();
    expect(placeOfRow()).toBe(0);
    expect(athlete.weekly(...times(4, [7, 7, 7])).advice.alternative).toBeUndefined();
    expect(athlete.weekly(...times(4, [7, 7, 6])).advice.alternative.kind).toBe('extraVolume');
  });
});

test('a muscle gets one change at a time', () => {
  const lifts = [rowPlan(), planned('lat-pulldown', { weightKg: 60, reps: 8 })];
  const athlete = new Trainee(lifts, pastWeeks(ROW, FLAT), pastWeeks('lat-pulldown', FLAT, 3));
  const forPulldown = () => adviceNow(athlete.logbook, lifts[1], athlete.today).alternative?.kind;
  expect(forPulldown()).toBe('extraVolume');
  athlete.accept();
  expect(forPulldown()).toBeUndefined();
});

test('what has worked for the athlete on another lift comes first', () => {
  const bench = planned('bench-press');
  const [date, targets] = [weeksAgo(20), prescribed({})];
  const source = { type: 'session', id: 'old' };
  const otherRange = {
    type: 'decision',
    id: `${bench.id}/old`,
    date,
    decidedAt: Date.parse(date),
    answer: 'accepted',
    offer: {
      kind: 'variation',
      source,
      plannedId: bench.id,
      exerciseId: bench.exerciseId,
      before: targets,
      plan: targets,
      next: targets,
    },
  };
  const reasonAfter = (lastKg: number) => {
    const days = [24, 22, 20, 18, 16].map((weeks) => [
      weeksAgo(weeks, 2),
      `${weeks === 16 ? lastKg : 100}x5`,
    ]);
    return rower(
      [...FLAT, ...FLAT],
      imported(bench.exerciseId, Object.fromEntries(days)),
      otherRange,
    ).advice.alternativeReason;
  };
  expect(reasonAfter(100)).toMatchObject({ finding: { cause: 'fewSets' }, workedOn: undefined });
  expect(reasonAfter(105)).toMatchObject({ finding: { cause: 'sameReps' }, workedOn: date });
});

describe('a lift that was left', () => {
  const after = (weeks: number, kept: string) => {
    const athlete = new Trainee([rowPlan()]).train();
    const others = Object.fromEntries(
      times(weeks, 0).map((_, week) => [addDays(FIRST_MONDAY, 7 * week + 3), '50x10']),
    );
    return athlete.commit(imported(kept, others)).wait(7 * weeks);
  };
  const targetsOf = (athlete: Trainee) => straight(athlete.targets().prescription);

  test('keeps its load and sets while its muscle was trained', () => {
    expect(targetsOf(after(7, 'lat-pulldown'))).toMatchObject({ weightKg: 60, sets: 3 });
    expect(targetsOf(after(7, 'leg-press'))).toMatchObject({ weightKg: 50, sets: 2 });
  });

  test('starts 5% lower once after more than eight weeks', () => {
    const athlete = after(12, 'lat-pulldown');
    expect(targetsOf(athlete)).toMatchObject({ weightKg: 57.5, sets: 3 });
    expect(wordReason(athlete.targets().reason, athlete.context)).toBe('First time in 12 weeks');
    expect(targetsOf(athlete.train().wait(7)).weightKg).toBe(60);
  });

  test('is still eased when another lift has just ended the muscle’s break', () => {
    const athlete = new Trainee([rowPlan()]).train().wait(42);
    athlete.commit(imported('lat-pulldown', { [addDays(athlete.today, -2)]: '50x10' }));
    expect(targetsOf(athlete).weightKg).toBe(50);
  });
});
