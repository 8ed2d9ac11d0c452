import { describe, expect, it } from 'vitest';
import {
  display,
  logbookOf,
  planned,
  profile,
  schedule,
  session,
  weighIn,
  workout,
} from '../../test/builders';
import { reportOn } from '../../test/reports';
import { LAST_WEEK, meal, trainingBlock } from '../../test/training-block';
import { addDays, datesIn } from '../calendar';
import { toKg } from '../loads/units';
import { applyChanges } from '../logbook/apply';
import { nutritionGoalOn, setCalorieGoal } from '../nutrition/goals';
import { calorieChangeState, undoCalorieChange } from './calorie-change';
import { inAthletesUnit } from './in-unit';
import { periodAround } from './periods';

const squat = planned('back-squat');
const plan = (from: string) => [
  profile(),
  ...workout('A', [squat]),
  schedule(from, { 0: 'a', 2: 'a', 4: 'a' }),
];
const trained = (date: string, reps = [5, 5, 5]) => session(date, [{ of: squat, reps }]);

describe('attendance', () => {
  it('counts the sets of a first month from the first session', () => {
    const logbook = logbookOf(
      plan('2027-01-25'),
      ...['25', '27', '29'].map((day) => trained(`2027-01-${day}`)),
    );
    const { section, rows } = reportOn(logbook, 'month', '2027-01-25');
    expect(section('Sets a week').muscles[0]).toMatchObject({ muscle: 'quads', sets: 9 });
    expect(rows('Days trained')[0][0]).toBe('3 sessions, of 3 planned');
  });

  it('counts no session in which nothing was lifted', () => {
    const given = (date: string) => session(date, [{ of: squat, reps: [] }], { status: 'partial' });
    const logbook = logbookOf(
      plan('2027-01-04'),
      trained('2027-01-04'),
      given('2027-01-06'),
      given('2027-01-08'),
    );
    const { verdict, section } = reportOn(logbook, 'week', '2027-01-04');
    expect(verdict).toBe('You missed 2 planned sessions.');
    expect(section('Days trained').daysTrained).toEqual(['2027-01-04']);
  });

  it('passes no verdict on a month that ended in a break', () => {
    const logbook = logbookOf(
      plan('2027-01-04'),
      ...['04', '06', '08', '11'].map((day) => trained(`2027-01-${day}`)),
    );
    expect(reportOn(logbook, 'month', '2027-01-04').verdict).toMatch(
      /^You logged no session after 11 Jan\./,
    );
  });

  it('passes none on the month of a return either, unless the break was short and early', () => {
    const january = ['04', '11', '18', '25'].flatMap((day, week) =>
      session(`2027-01-${day}`, [{ of: 'deadlift', kg: 152.5 + 2.5 * week, reps: [5] }]),
    );
    const verdictAfter = (date: string) => {
      const before = session(date, [{ of: 'deadlift', kg: 150, reps: [5] }]);
      return reportOn(logbookOf(profile(), before, january), 'month', '2027-01-04').verdict;
    };
    expect(verdictAfter('2026-05-04')).toMatch(/^You are back after 8 months off/);
    expect(verdictAfter('2026-12-18')).toBe(
      'Your program is working: your main lift is rising. Deadlift set a record.',
    );
  });

  it('leads with a return from a break, and holds no missed session against it', () => {
    const logbook = logbookOf(plan('2026-11-02'), trained('2026-11-02'), trained('2027-01-08'));
    expect(reportOn(logbook, 'week', '2027-01-04').verdict).toBe(
      'You are back after 10 weeks off.',
    );
  });
});

describe('notes', () => {
  const block = logbookOf(trainingBlock());
  const upper = block.history.byId.get(`session-${LAST_WEEK}`).session;
  const withBench = (fields) => ({
    ...upper,
    entries: [{ ...upper.entries[0], ...fields }, upper.entries[1]],
  });
  const reportWith = (changed) => reportOn(applyChanges(block, [changed]), 'week', LAST_WEEK);

  it.each([
    [{ hurt: true }, 'Bench press hurt on 28 Dec.'],
    [
      { note: 'Sharp twinge\nin the shoulder' },
      'You noted “Sharp twinge in the shoulder” on bench press.',
    ],
  ])('put %o first, and no increase on that lift', (fields, headline) => {
    const { verdict, rows, actions } = reportWith(withBench(fields));
    expect(verdict.startsWith(headline)).toBe(true);
    expect(rows('What matters')[0][1]).toBe('Bench press: 102.5 kg × 5, 5, 5 on 28 Dec');
    expect(actions.map(({ title }) => title)).toEqual([
      'Add nothing to bench press for now',
      'Reset overhead press',
      'Move squat up',
    ]);
  });

  it('hold every lift that hurt', () => {
    const entries = upper.entries.map((entry) => ({ ...entry, hurt: true }));
    expect(reportWith({ ...upper, entries }).actions[0].title).toBe(
      'Add nothing to bench press and overhead press for now',
    );
  });

  it('stand beside the sets that fell short, and are left out where they bear on nothing', () => {
    expect(reportWith({ ...upper, note: 'Slept 4 hours' }).text).toContain(
      '**“Slept 4 hours”**: Noted on Workout. Overhead press: 57.5 kg × 5, 4, 3 on 28 Dec, short of the plan',
    );
    expect(reportWith({ ...upper, note: 'No pain, felt great' }).text).toBe(reportWith(upper).text);
  });

  it('stay as typed when the report changes its unit', () => {
    const { record } = reportWith(withBench({ note: 'Used the 15 kg bar' }));
    const inPounds = JSON.stringify(
      inAthletesUnit(applyChanges(block, [display({ weightUnit: 'lb' })]), record.content).sections,
    );
    expect(inPounds).toContain('225.97 lb × 5 on 28 Dec');
    expect(inPounds).toContain('"115 lb, then rebuild"');
    expect(inPounds.match(/.{12} kg/g)).toEqual(['“Used the 15 kg']);
  });
});

it('restates every weight in the other unit, and a round one stays round', () => {
  const lifted = [125, 135].flatMap((pounds, week) =>
    session(addDays(LAST_WEEK, 7 * (week - 1)), [
      { of: 'bench-press', kg: toKg(pounds, 'lb'), reps: [1] },
    ]),
  );
  const logbook = logbookOf(profile(), lifted);
  const { content } = reportOn(logbook, 'week', LAST_WEEK).record;
  const { sections } = inAthletesUnit(
    applyChanges(logbook, [display({ weightUnit: 'lb' })]),
    content,
  );
  expect(sections[0].rows[0].lines).toEqual([
    '135 lb × 1 on 28 Dec, a record',
    expect.stringMatching(/^Estimated 1RM 139.5\d? lb, up 10.3\d? lb$/),
  ]);
});

describe('calories', () => {
  const DECEMBER = periodAround('month', LAST_WEEK);
  const TODAY = '2027-01-01';
  /** A month of fat loss at 2,400 kcal a day, on which weight moves by `weeklyKg`. */
  const dieting = (weeklyKg: number, everyDays = 1) =>
    logbookOf(
      profile({ goal: 'fatLoss' }),
      session(LAST_WEEK, [{ of: 'deadlift', kg: 150, reps: [5] }]),
      datesIn(DECEMBER).flatMap((date, day) => [
        weighIn(date, 80 + (weeklyKg * day) / 7),
        ...(day % everyDays ? [] : [meal(date, 2400, 150)]),
      ]),
    );
  const changeIn = (logbook) =>
    reportOn(logbook, 'month', LAST_WEEK).actions.find(({ calories }) => calories);

  it('finds those at which weight holds, and offers a goal that fits', () => {
    expect(reportOn(dieting(0), 'month', LAST_WEEK).verdict).toBe('Body weight is not falling.');
    expect(changeIn(dieting(0)).lines).toEqual([
      '2,050 kcal, from 2,344',
      'Your weight would hold at about 2,400 kcal a day',
    ]);
    expect(reportOn(dieting(-0.35), 'month', LAST_WEEK).text).toContain(
      'would hold at about 2,800 kcal',
    );
    expect(changeIn(dieting(-0.35))).toBeUndefined();
  });

  it('slows a cut only beyond 1% of body weight a week', () => {
    expect(changeIn(dieting(-0.6))).toBeUndefined();
    expect(changeIn(dieting(-1)).title).toBe('Raise your calorie goal');
  });

  it('says nothing of them with half the days logged', () => {
    expect(reportOn(dieting(0, 2), 'month', LAST_WEEK).text).not.toMatch(/would hold|calorie goal/);
  });

  it('applies the change, undoes it on the day, and lets it lapse', () => {
    const logbook = dieting(0);
    const { calories } = changeIn(logbook);
    const applied = applyChanges(logbook, setCalorieGoal(logbook, TODAY, calories.to));
    const undone = applyChanges(applied, undoCalorieChange(applied, TODAY));
    const states = [
      [logbook, 0],
      [applied, 0],
      [applied, 1],
      [undone, 0],
      [logbook, 40],
    ].map(([each, days]) => calorieChangeState(each, calories, DECEMBER, addDays(TODAY, days)));
    expect(states).toEqual(['open', 'undoable', 'applied', 'open', 'outdated']);
    expect(nutritionGoalOn(undone, TODAY)).toEqual(nutritionGoalOn(logbook, TODAY));
  });
});
