import { describe, expect, it } from 'vitest';
import {
  edited,
  logbookOf,
  planned,
  profile,
  schedule,
  session,
  weighIn,
  workout,
} from '../../../test/builders';
import { reportOn } from '../../../test/reports';
import { meal, press, trainingBlock } from '../../../test/training-block';
import { addDays } from '../../calendar';
import { acceptOffer } from '../../coach/offers/decide';
import { applyChanges } from '../../logbook/apply';

const december = (logbook) => reportOn(logbook, 'month', '2026-12-01');
const MONDAYS = Array.from({ length: 12 }, (_, week) => addDays('2026-10-12', 7 * week));
const weeksOf = (liftings: (week: number) => object[]) =>
  MONDAYS.flatMap((date, week) => session(date, liftings(week)));
const level = weeksOf((week) => [{ of: 'bench-press', kg: 100, reps: [week % 2 ? 5 : 6] }]);
const days = (count: number) =>
  Array.from({ length: count }, (_, day) => addDays('2026-12-01', day));

describe('the monthly report', () => {
  it('judges the program, and says what to keep, change and stop', () => {
    expect(december(logbookOf(trainingBlock())).text).toMatchInlineSnapshot(`
      "# December 2026

      The program is working for strength, with 2 of 3 main lifts rising. Overhead press is stuck.

      ## Keep

      - **Your work on squat and bench press**: Still gaining on these sets and reps
      - **Your training days**: All 9 planned sessions

      ## Change

      - **Reset overhead press**: 52.5 kg, then rebuild. Third miss: 13, 13, 12 of 15

      ## Stop

      - **Repeating 57.5 kg on overhead press**: 3 tries in a row fell short

      ## Next sessions

      - **Move bench press up**: 105 kg, 3 × 5. Last time: all 15 reps. Likely 5 reps
      - **Move squat up**: 142.5 kg, 3 × 5. Last time: all 15 reps. Likely 5 reps

      ## Main lifts

      - **Squat**: Best 140 kg × 5, Nov 127.5 kg × 5. 4 weeks: up 5.7% (± 1.9%). 6 weeks: up 9.8% (± 1.8%)
      - **Bench press**: Best 102.5 kg × 5, Nov 92.5 kg × 5. 4 weeks: up 7.9% (± 2%). 6 weeks: up 14% (± 2%)
      - **Overhead press**: Best 57.5 kg × 5, Nov 52.5 kg × 5. 4 weeks: no clear change (± 10%). 6 weeks: up 16% (± 9%)

      Overhead press has stalled at 57.5 kg, falling short in 3 sessions running, most recently with 12 of 15 reps. Squat went up from 127.5 kg × 5, 5, 5 on 26 Nov to 140 kg × 5, 5, 5 and bench press from 92.5 kg × 5, 5, 5 on 30 Nov to 102.5 kg × 5, 5, 5.

      Trends are of estimated strength in the best set of each full day. A change within its ± is no clear change.

      ## Records

      - **Squat**: 140 kg × 5 on 31 Dec. Estimated 1RM 163.3 kg, up 8.8
      - **Bench press**: 102.5 kg × 5 on 28 Dec. Estimated 1RM 119.6 kg, up 8.8
      - **Overhead press**: 57.5 kg × 5 on 14 Dec. Estimated 1RM 67.1 kg, up 2.9

      ## Training

      You trained all 9 planned sessions.

      Weekly sets by main muscle averaged 3 for chest, 3 for shoulders, 3 for quads and 3 for hamstrings.

      ## Weight and food

      Body weight rose by about 0.2 kg a week, averaging 80.7 kg over 4 weigh-ins. Protein averaged 140 g a day, below your goal of 160 g, with 3 of 31 days logged.

      Too few days of food were logged, so weight cannot be set against intake.

      Written by the built-in writer, from your log."
    `);
  });

  it('claims no trend within the athlete’s own noise', () => {
    const { verdict, section } = december(logbookOf(profile(), level));
    expect(verdict).toContain('no sign yet that the program is working for strength');
    expect(section('Main lifts').lifts[0].lines[2]).toMatch(
      /^12 weeks: no clear change \(± [\d.]+%\)$/,
    );
  });

  it('counts held strength as success while weight comes down', () => {
    const weights = days(28)
      .filter((_, day) => day % 4 === 0)
      .map((date, place) => weighIn(date, 84 - 0.3 * place));
    const { verdict, section } = december(
      logbookOf(
        profile({ goal: 'fatLoss' }),
        level,
        weights,
        days(20).map((date) => meal(date, 2400, 120)),
      ),
    );
    expect(verdict).toContain('The program is working for fat loss');
    expect(section('Weight and food').body).toMatch(
      /fell by about 0\.5\d kg a week.*2,400 kcal a day.*20 of 31 days logged/s,
    );
    expect(section('Change').actions).toMatchObject([
      { title: 'Eat more protein', lines: ['48 g more a day reaches your goal'] },
    ]);
  });

  it('sets no intake against weight from a few days of food', () => {
    const { body } = december(logbookOf(trainingBlock())).section('Weight and food');
    expect(body).toContain('Too few days of food were logged');
    expect(body).not.toContain('kcal');
  });

  it('finds an imbalance, and an exercise that is always skipped', () => {
    const [bench, row] = [planned('bench-press', { sets: 9 }), planned('barbell-row')];
    const sessions = weeksOf(() => [
      { of: bench, reps: Array(9).fill(5) },
      { of: row, reps: [5, 5, 5], set: { validated: false } },
    ]);
    const { section } = december(
      logbookOf(
        profile(),
        workout('Upper', [bench, row]),
        schedule(MONDAYS[0], { 0: 'a' }),
        sessions,
      ),
    );
    expect(section('Training').body).toContain(
      'Pulling lagged, with 0 sets a week against 8 for pressing.',
    );
    expect(section('Stop').actions[0].lines[0]).toBe('Skipped in all 4 sessions');
  });

  it('tells what came of an intervention', () => {
    const block = logbookOf(trainingBlock());
    const { offer } = reportOn(block, 'week', '2026-12-28').actions[0];
    const rebuild = [52.5, 55, 57.5].flatMap((weightKg, week) =>
      session(addDays('2027-01-04', 7 * week), [
        {
          of: press,
          reps: [5, 5, 5],
          entry: { target: { ...offer.next, baseKg: weightKg }, adjustments: ['rebuild'] },
        },
      ]),
    );
    const logbook = applyChanges(block, [
      ...acceptOffer(block, offer, { at: Date.parse('2027-01-04'), date: '2027-01-04' }),
      ...rebuild,
    ]);
    expect(
      reportOn(logbook, 'month', '2027-01-01').section('Advice and what came of it').body,
    ).toBe(
      'Overhead press was reset on 4 Jan and then completed every set, with 57.5 kg × 5, 5, 5.',
    );
  });

  it('does not approve of a lift that kept falling short', () => {
    const lift = planned('bench-press');
    const sessions = weeksOf((week) => [
      { of: edited(lift, { weightKg: 75 + 2.5 * week }), reps: week < 9 ? [5, 5, 5] : [5, 4, 4] },
    ]);
    const { verdict, section } = december(
      logbookOf(
        profile(),
        workout('Upper', [edited(lift, { weightKg: 102.5 })]),
        schedule(MONDAYS[0], { 0: 'a' }),
        sessions,
      ),
    );
    expect(verdict).toContain('Bench press is stuck.');
    expect(section('Change').actions[0].title).toContain('bench press');
    expect(JSON.stringify(section('Keep'))).not.toContain('bench press');
  });

  it('gives each lift one standing throughout', () => {
    const oldBest = session('2026-06-01', [{ of: 'bench-press', kg: 115, reps: [5] }]);
    const rising = weeksOf((week) => [{ of: 'bench-press', kg: 90 + 2 * week, reps: [5] }]);
    const comingBack = december(logbookOf(profile(), oldBest, rising));
    expect(comingBack.verdict).not.toContain('stuck');
    expect(comingBack.section('Keep').actions[0].title).toBe('Your work on bench press');

    const falling = weeksOf((week) => [{ of: 'bench-press', kg: 112 - 2 * week, reps: [5] }]);
    const { verdict, section } = december(logbookOf(profile(), falling));
    expect(verdict).toContain('Bench press is falling.');
    expect(section('Change')).toMatchObject({
      actions: [{ title: 'Review bench press' }],
      body: '',
    });
  });

  it('goes by completed work where no set was taken to its limit', () => {
    const pushUp = (reps) => planned('push-up', { weightKg: 0, reps });
    const monthAfter = (targetOf) => {
      const sessions = weeksOf((week) => {
        const reps = targetOf(week);
        return [{ of: pushUp(reps), reps: [week < 6 ? 22 - week : reps, reps, reps] }];
      });
      return december(logbookOf(profile(), sessions));
    };
    const raised = monthAfter((week) => Math.max(12, week + 3));
    expect(raised.verdict).toContain('The program is working');
    expect(raised.section('Main lifts').body).toContain('to 14, 14, 14 reps');
    expect(monthAfter(() => 12).verdict).not.toContain('falling');
  });

  it('counts the lifts that open a workout before those that follow them', () => {
    const pairs = [
      ['front-squat', 'hip-thrust'],
      ['bench-press', 'barbell-row'],
      ['overhead-press', 'deadlift'],
    ];
    const sessions = [...pairs, ...pairs, ['back-squat'], ['back-squat']].map((ids, day) =>
      session(
        addDays('2026-12-01', day),
        ids.map((of) => ({ of, kg: 60, reps: [5] })),
      ),
    );
    const { lifts } = december(logbookOf(profile(), ...sessions)).section('Main lifts');
    expect(lifts.map(({ name }) => name)).toContain('Squat');
  });

  it('sets sessions and sets against the month before', () => {
    const sessions = weeksOf((week) => [
      { of: 'bench-press', kg: 100, reps: Array(week < 8 ? 12 : 4).fill(5) },
    ]);
    const { body } = december(logbookOf(profile(), sessions)).section('Training');
    expect(body).toContain('You trained 4 times, or 0.9 a week, against 5 the month before.');
    expect(body).toContain('Chest went down from 14 to 4 sets a week since the month before.');
  });

  it('advises fewer days after short weeks, and not after a holiday', () => {
    const lift = planned('bench-press');
    const changesAfter = (...dates) => {
      const logbook = logbookOf(
        profile(),
        workout('Upper', [lift]),
        schedule(MONDAYS[0], { 0: 'a', 2: 'a', 4: 'a' }),
        ...dates.map((day) => session(`2026-12-${day}`, [{ of: lift, reps: [5, 5, 5] }])),
      );
      return JSON.stringify(december(logbook).actions);
    };
    expect(changesAfter('02', '07', '09', '14', '21', '28')).toContain('fewer training days');
    expect(changesAfter('02', '04', '07', '09', '11', '14', '16', '18')).not.toContain('fewer');
  });

  it('compares a record with one of its own kind', () => {
    const sets = [
      [25, 10],
      [25, 10],
      [25, 10],
      [25, 12],
      [20, 7],
      [20, 8],
    ];
    const sessions = sets.map(([kg, reps], day) =>
      session(addDays('2026-12-01', 4 * day), [{ of: 'assisted-pull-up', kg, reps: [reps] }]),
    );
    expect(december(logbookOf(profile(), ...sessions)).section('Records').lifts[0].lines[1]).toBe(
      'Least assistance, down 5',
    );
  });

  it('is short for one session', () => {
    const { verdict, headings } = december(
      logbookOf(profile(), session('2026-12-07', [{ of: 'deadlift', kg: 140, reps: [5] }])),
    );
    expect(verdict).toBe('It is unclear whether the program works, after 1 session this month.');
    expect(headings).toEqual(['Main lifts']);
  });
});
