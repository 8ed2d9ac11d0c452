import { describe, expect, it } from 'vitest';
import { logbookOf, planned, profile, session, workout } from '../../test/builders';
import { reportOn } from '../../test/reports';
import { times, Trainee } from '../../test/trainee';
import { LAST_WEEK, trainingBlock } from '../../test/training-block';
import { addDays } from '../calendar';

const squatter = (weightKg = 100) => new Trainee([planned('back-squat', { weightKg })]);
const weekOf = ({ logbook, today }: Trainee) => reportOn(logbook, 'week', today);

/** A lift without a plan, once a week up to the block's last. */
const weekly = (of: string, sets: [kg: number, reps: number, repsLeft?: number][]) =>
  sets.flatMap(([kg, reps, repsLeft], week) =>
    session(addDays(LAST_WEEK, 7 * (week + 1 - sets.length)), [
      { of, kg, reps: [reps, reps], set: { repsLeft } },
    ]),
  );

it('opens with the verdict, its evidence and what to do', () => {
  const { verdict, rows, actions, questions } = reportOn(
    logbookOf(trainingBlock()),
    'week',
    LAST_WEEK,
  );
  expect(verdict).toBe('Overhead press has stalled. Squat and bench press set records.');
  expect(rows('What matters')[0].slice(0, 3)).toEqual([
    'Overhead press',
    'Stalled at 57.5 kg for 3 sessions',
    '57.5 kg × 5, 4, 3 on 28 Dec, short of the plan',
  ]);
  expect(actions.map(({ title, lines }) => `${title}: ${lines[0]}`)).toEqual([
    'Reset overhead press: 52.5 kg, then rebuild',
    'Move squat up: 142.5 kg, 3 × 5',
    'Move bench press up: 105 kg, 3 × 5',
  ]);
  expect(questions[0].heading).toBe('Why is overhead press stuck?');
});

describe('a goal', () => {
  const reportWith = (weightKg: number, fields = {}) => {
    const goal = { type: 'liftGoal', id: 'back-squat', weightKg, setOn: '2026-12-01', ...fields };
    return reportOn(logbookOf(trainingBlock(), goal), 'week', LAST_WEEK);
  };

  it('shows its distance, and the rate that it needs beside the athlete’s own', () => {
    expect(reportWith(180, { by: '2027-03-28' }).rows('Goals')).toEqual([
      [
        'Squat',
        'Goal of 180 kg by 28 Mar',
        '16.7 kg to go from your estimated 1RM',
        'It needs: up 1.4 kg a week',
        'Your last 5 weeks: up 2.9 kg a week',
      ],
    ]);
  });

  it('is news in the week that reaches it, in place of the record', () => {
    const { verdict, rows } = reportWith(140);
    expect(verdict).toBe('Overhead press has stalled. Squat reached your goal.');
    expect(rows('What matters')[1]).toEqual([
      'Squat',
      'Goal of 140 kg',
      'Reached with 140 kg × 5 on 31 Dec',
    ]);
    expect([...rows('Goals'), ...rows('Also this week')].flat()).not.toContain('Squat');
  });

  it.each([
    ['was reached earlier', 135, {}],
    ['ran out earlier', 180, { by: '2026-12-20' }],
    ['was set later', 180, { setOn: '2027-01-04' }],
  ])('is left out if it %s', (_, weightKg, fields) => {
    expect(reportWith(weightKg, fields).text).not.toContain('Goal of');
  });
});

describe('a month', () => {
  it('does not call a lift stuck that shorter sets have cured', () => {
    const athlete = squatter().wait(21).weekly([5, 5, 4], [5, 5, 4], [5, 5, 4]).accept();
    athlete.wait(2).train().wait(2).train().wait(3).train().accept(athlete.advice.suggestion);
    athlete.wait(3).train().accept(athlete.advice.suggestion).wait(4).train();
    const { verdict, rows } = reportOn(athlete.logbook, 'month', athlete.today);
    expect(verdict).toBe('Your program is working: your main lift is rising. Squat set a record.');
    expect(rows('Main lifts')[0][2]).toBe('Best 105 kg × 5 on 22 Feb, a record');
    expect(rows('What came of the advice')[0].join('|')).toMatch(
      /^Split squat into more sets\|Applied on 8 Feb\|Made/,
    );
  });

  it('reads a rebuild as no loss, keeps the best from before it, and tells of the reset', () => {
    const athlete = squatter().wait(21).weekly([5, 4, 3], [5, 4, 3], [5, 4, 3]).accept();
    athlete.wait(4).train().wait(4).train().wait(4).train();
    const { text, rows } = reportOn(athlete.logbook, 'month', athlete.today);
    expect(text).not.toMatch(/falling|down \d|stalled/i);
    expect(rows('Main lifts')).toEqual([
      ['Squat', 'Rebuilding to 100 kg', 'Best 100 kg × 5 on 1 Feb'],
    ]);
    expect(rows('What came of the advice')).toEqual([
      ['Reset squat', 'Applied on 8 Feb', 'Under way'],
    ]);
  });

  it('reads two more reps on a weighted pull-up as a gain, under a heavier single', () => {
    const days = weekly('pull-up', [
      [30, 1],
      [20, 6],
      [20, 6],
      [20, 6],
      [20, 8],
    ]);
    const { verdict, rows } = reportOn(logbookOf(profile(), days), 'month', LAST_WEEK);
    expect(verdict).toBe(
      'Your program is working: your main lift is rising. Pull-up set a record.',
    );
    expect(rows('What matters')[0]).toContain('Estimated 1RM with body 126.7 kg, up 6.7 kg');
  });

  it('does not call a lift gaining that has missed three times', () => {
    const athlete = squatter(95)
      .weekly({})
      .accept(undefined)
      .weekly([5, 4, 3], [5, 4, 3], [5, 4, 3]);
    expect(reportOn(athlete.logbook, 'month', athlete.today).verdict).toBe(
      'Your program needs a change: your main lift is stuck. Squat has stalled.',
    );
  });
});

describe('a week', () => {
  it('shows the miss that its headline speaks of, beside the day that was made', () => {
    const athlete = squatter(105).train();
    athlete.accept(athlete.advice.suggestion).wait(3).train([5, 4, 3]);
    const { verdict, rows } = weekOf(athlete);
    expect(verdict).toBe('Squat fell short.');
    expect(rows('What matters')).toEqual([
      ['Squat', '105 kg × 5, 5, 5 on 4 Jan', '107.5 kg × 5, 4, 3 on 7 Jan, short of the plan'],
    ]);
  });

  it('says what is next for the lift that fell short, beside the offers for others', () => {
    const plan = ['back-squat', 'bench-press', 'barbell-row'].map((id) => planned(id));
    const day = session(
      LAST_WEEK,
      plan.map((of, place) => ({ of, reps: times(3, place === 1 ? 4 : 5) })),
    );
    const { actions, questions } = reportOn(
      logbookOf(profile(), workout('A', plan), day),
      'week',
      LAST_WEEK,
    );
    expect(actions.map(({ title }) => title)).toEqual([
      'Move squat up',
      'Move barbell row up',
      'Work toward 102.5 kg on bench press',
    ]);
    expect(questions[0].heading).toBe('How is bench press going?');
  });

  it('has no stall once the reset is applied, and says what came of it', () => {
    const athlete = squatter().weekly([5, 4, 3], [5, 4, 3], [5, 4, 3]);
    const before = weekOf(athlete);
    athlete.commit([before.record]).wait(7).accept(before.actions[0].offer).train();
    expect(weekOf(athlete).text).not.toMatch(/stall/i);
    expect(weekOf(athlete).rows('What came of the advice')[0][0]).toBe('Reset squat');
    expect(reportOn(athlete.logbook, 'week', addDays(athlete.today, -7), athlete.today).text).toBe(
      before.text,
    );
  });

  it('tells an offer that was left unanswered from one that was followed', () => {
    const athlete = squatter().train();
    athlete.commit([weekOf(athlete).record]).weekly({});
    expect(weekOf(athlete).rows('What came of the advice')).toEqual([
      ['Move squat up', 'Not applied', '100 kg × 5, 5, 5 on 11 Jan, every set made'],
    ]);
  });

  it('notices the same set getting easier', () => {
    const logbook = logbookOf(
      profile(),
      weekly('bench-press', [
        [100, 5, 1],
        [100, 5, 1.5],
        [100, 5, 2],
        [100, 5, 3],
      ]),
    );
    const { verdict, rows } = reportOn(logbook, 'week', LAST_WEEK);
    expect(verdict).toBe('Bench press is ready for more.');
    expect(rows('What matters')).toEqual([
      [
        'Bench press',
        'Holding at 100 kg, the next step untried',
        '100 kg × 5 was RPE 9 on 7 Dec and 7 on 28 Dec',
      ],
    ]);
  });

  it('takes no effort from a deload', () => {
    const bench = (date, repsLeft, entry?) =>
      session(date, [{ of: 'bench-press', kg: 100, reps: [5], set: { repsLeft }, entry }]);
    const logbook = logbookOf(
      profile(),
      bench('2026-12-07', 1),
      bench(LAST_WEEK, 4, { adjustments: ['deload'] }),
    );
    expect(reportOn(logbook, 'week', LAST_WEEK).text).not.toContain('RPE');
  });

  it('notices a rep record under the best estimate', () => {
    const logbook = logbookOf(
      profile(),
      weekly('bench-press', [
        [100, 5],
        [90, 7],
        [100, 5],
        [100, 4],
        [90, 8],
      ]),
    );
    expect(reportOn(logbook, 'week', LAST_WEEK).rows('What matters')).toEqual([
      [
        'Bench press',
        '90 kg × 8 on 28 Dec, your most reps at that weight or more',
        'Before: 90 kg × 7 on 7 Dec',
      ],
    ]);
  });

  it('calls more reps with a far lighter weight no record', () => {
    const logbook = logbookOf(
      profile(),
      weekly('bench-press', [...times(3, [80, 8]), ...times(17, [60, 8]), [60, 9]]),
    );
    expect(reportOn(logbook, 'week', LAST_WEEK).text).not.toContain('record');
  });

  it.each([
    [30, true],
    [2, false],
  ])('with %i s between sets, names short rest beside a stall: %s', (restTakenSec, isNamed) => {
    const bench = planned('bench-press');
    const hurried = [14, 7, 0].flatMap((back) =>
      session(addDays(LAST_WEEK, -back), [{ of: bench, reps: [5, 4, 3], set: { restTakenSec } }]),
    );
    const { rows } = reportOn(
      logbookOf(profile(), workout('A', [bench]), hurried),
      'week',
      LAST_WEEK,
    );
    const [lines] = rows('What matters');
    expect(lines.includes('Possible cause: you rested less than planned')).toBe(isNamed);
  });

  it('says of a lift made three times at one weight that it is ready for more', () => {
    const logbook = logbookOf(profile(), weekly('bench-press', times(8, [100, 5])));
    expect(reportOn(logbook, 'week', LAST_WEEK).verdict).toBe('Bench press is ready for more.');
  });

  it('sets a plateau against the weeks in which the lift last rose', () => {
    const on = (week: number, day: number, kg: number, reps: number[]) =>
      session(addDays(LAST_WEEK, 7 * (week - 17) + day), [{ of: 'bench-press', kg, reps }]);
    const rise = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((week) =>
      [0, 3].flatMap((day) => on(week, day, 82.5 + 2.5 * week, [5, 5, 4])),
    );
    const flat = [8, 9, 10, 11, 12, 13, 14, 15, 16, 17].flatMap((week) =>
      on(week, 0, 100, [4, 4, 3]),
    );
    const { verdict, rows, questions } = reportOn(
      logbookOf(profile(), rise, flat),
      'week',
      LAST_WEEK,
    );
    expect(verdict).toBe('Bench press is on a plateau.');
    expect(rows('What matters')).toEqual([
      [
        'Bench press',
        'No clear gain since 100 kg × 5 on 19 Oct',
        'Possible cause: 3 sets a week for chest',
      ],
    ]);
    expect(questions[0].rows[1].lines).toEqual([
      'Sessions a week: 1 now, 2.1 then',
      'Sets a week: 3 now, 6 then',
    ]);
    expect([questions[1].heading, questions[1].rows[0].lines[0]]).toEqual([
      'Enough work for chest?',
      'Under 10, more sets are worth a try now that bench press has stopped rising',
    ]);
  });

  it('mentions a day of custom exercises', () => {
    const own = {
      type: 'exercise',
      id: 'own',
      name: 'Pendulum',
      muscle: 'other',
      equipment: 'machine',
      loading: 'external',
    };
    const legDay = session('2027-01-02', [{ of: 'own', kg: 80, reps: [10, 10] }]);
    const { rows } = reportOn(logbookOf(trainingBlock(), own, legDay), 'week', LAST_WEEK);
    expect(rows('Other workouts')[0]).toContain('Best 80 kg × 10 on 2 Jan');
  });
});
