import { describe, expect, it } from 'vitest';
import {
  display,
  edited,
  logbookOf,
  planned,
  prescribed,
  profile,
  schedule,
  session,
  workout,
} from '../../../test/builders';
import { reportOn } from '../../../test/reports';
import { bench, LAST_WEEK, meal, press, squat, trainingBlock } from '../../../test/training-block';
import { addDays } from '../../calendar';
import { acceptOffer, declineOffer } from '../../coach/offers/decide';
import { toKg } from '../../loads/units';
import { applyChanges } from '../../logbook/apply';
import { draftReport } from '../draft';
import { periodAround } from '../periods';

const NEXT_WEEK = '2027-01-04';
const block = logbookOf(trainingBlock());
const week = (logbook, date = LAST_WEEK) => reportOn(logbook, 'week', date);
const imported = (...weeks: [number | number[], number[]][]) =>
  logbookOf(
    profile(),
    ...weeks.map(([kg, reps], place) =>
      session(addDays(LAST_WEEK, 7 * (place + 1 - weeks.length)), [
        { of: 'bench-press', kg, reps },
      ]),
    ),
  );

describe('the weekly report', () => {
  it('gives a verdict, three actions with loads, the lifts and the coverage', () => {
    expect(week(block).text).toMatchInlineSnapshot(`
      "# 28 Dec to 3 Jan

      Bench press and squat set records, but overhead press has stalled.

      ## Next week

      - **Reset overhead press**: 52.5 kg, then rebuild. Third miss: 13, 13, 12 of 15
      - **Move bench press up**: 105 kg, 3 × 5. Last time: all 15 reps. Likely 5 reps
      - **Move squat up**: 142.5 kg, 3 × 5. Last time: all 15 reps. Likely 5 reps

      ## Main lifts

      - **Overhead press**: 57.5 kg × 5, 4, 3. Planned 57.5 kg, 3 × 5
      - **Bench press**: 102.5 kg × 5, 5, 5. Met the plan of 3 × 5
      - **Squat**: 140 kg × 5, 5, 5. Met the plan of 3 × 5

      Overhead press has stalled at 57.5 kg, falling short in 3 sessions running, most recently with 12 of 15 reps. Bench press set a record with 102.5 kg × 5 and squat with 140 kg × 5. Estimated strength is up on bench press by 14% (± 2%) and squat by 9.8% (± 1.8%) over 6 weeks.

      ## Recovery and food

      Body weight was 81 kg at the only weigh-in, about the same as the week before. Intake averaged 2,600 kcal a day, below your goal of 2,744 kcal, and protein averaged 140 g a day, below your goal of 160 g, with 4 of 7 days logged.

      Written by the built-in writer, from your log."
    `);
  });

  it('does not exist without a session', () => {
    expect(draftReport(block, periodAround('week', NEXT_WEEK), '2027-01-11')).toBeUndefined();
  });

  it('is short for one session', () => {
    const { headings, text } = week(imported([100, [5, 5]]));
    expect(headings).toEqual(['Main lifts']);
    expect(text.split(/\s+/).length).toBeLessThan(50);
  });

  it('speaks in pounds to an athlete who lifts in them', () => {
    const logbook = logbookOf(
      trainingBlock(),
      display({ weightUnit: 'lb' }),
      session('2027-01-01', [{ of: 'deadlift', kg: toKg(315, 'lb'), reps: [5] }]),
    );
    expect(week(logbook).text).toContain('315 lb × 5');
    expect(week(logbook).text).not.toContain('kg');
  });

  it('reads the same facts whatever was trained afterwards', () => {
    const later = applyChanges(block, session(NEXT_WEEK, [{ of: press, reps: [5, 5, 5] }]));
    const facts = (logbook) =>
      reportOn(logbook, 'week', LAST_WEEK, '2027-01-05').section('Main lifts');
    expect(facts(later)).toEqual(facts(block));
  });

  it('leaves a day with one snack out of the protein average', () => {
    const { text } = week(applyChanges(block, [meal('2027-01-03', 200, 5)]));
    expect(text).toContain(
      '140 g a day, below your goal of 160 g, with 4 of 7 days logged in full',
    );
  });

  it('puts calories first on a fat-loss goal, and sees weight stand still', () => {
    const { section } = week(applyChanges(block, [profile({ goal: 'fatLoss' })]));
    expect(section('Recovery and food').body).toMatch(
      /has not fallen in 3 weeks, from 80.4 kg then.*Intake averaged 2,600 kcal a day, above.*, and protein/s,
    );
  });

  it('calls unlogged food unknown', () => {
    const logbook = applyChanges(block, session(NEXT_WEEK, [{ of: bench, reps: [5, 5, 5] }]));
    expect(week(logbook, NEXT_WEEK).text).toContain('Protein is unknown, with 0 of 7 days logged.');
  });

  it('does not take a deload for a decline', () => {
    const eased = (of, weightKg) => ({
      of,
      reps: [5, 5],
      entry: {
        adjustments: ['deload'],
        target: prescribed({ sets: 2, reps: 5, restSec: 90, weightKg }),
      },
    });
    const logbook = applyChanges(block, [
      ...session(NEXT_WEEK, [eased(bench, 92.5)]),
      ...session('2027-01-07', [eased(squat, 125)]),
    ]);
    const { verdict, text, section } = week(logbook, NEXT_WEEK);
    expect(verdict).toBe('You deloaded in both sessions.');
    expect(text).not.toMatch(/below its|fell short|below your usual/);
    expect(section('Main lifts').lifts[0]).toMatchObject({
      lines: ['92.5 kg × 5, 5', 'A reduced day. The plan is 102.5 kg, 3 × 5'],
      sparkline: [105, 107.9, 110.8, 113.8, 116.7, 119.6],
    });
  });

  it('leads with fatigue, and advises nothing but the deload', () => {
    const readiness = { sleep: 2, soreness: 5, energy: 2 };
    const lowDays = ['01', '02', '03'].flatMap((day) =>
      session(`2027-01-${day}`, [{ of: 'push-up', reps: [10] }], { readiness }),
    );
    const { verdict, actions, text } = week(applyChanges(block, lowDays));
    expect(verdict).toContain('readiness was low on 3 recent days');
    expect(actions).toMatchObject([{ offer: { kind: 'deload' } }]);
    expect(text).toContain('Readiness averaged 5 of 15, answered before 3 of 5 sessions');
  });

  it('gives a lift that is planned on two days a row for each', () => {
    const heavy = planned('bench-press', { id: 'heavy', workoutId: 'b', reps: 3, weightKg: 110 });
    const logbook = applyChanges(block, [
      heavy,
      ...session('2027-01-02', [{ of: heavy, reps: [3, 2, 2] }], { name: 'Heavy' }),
    ]);
    expect(week(logbook).section('Main lifts').lifts).toContainEqual(
      expect.objectContaining({
        name: 'Bench press, Heavy',
        lines: ['110 kg × 3, 2, 2', 'Planned 110 kg, 3 × 3'],
      }),
    );
  });

  it('reads no decline into a mistyped weight, and advises no step from it', () => {
    const { text } = week(
      applyChanges(block, session('2027-01-02', [{ of: squat, kg: 14, reps: [5, 5, 5] }])),
    );
    expect(text).not.toMatch(/16\.5 kg|below its usual/);
    expect(text).toContain('Squat with 14 kg × 5 on 2 Jan is unlike its other sessions');
  });

  it('names a missed workout, and says nothing of attendance otherwise', () => {
    const logbook = applyChanges(block, session(NEXT_WEEK, [{ of: bench, reps: [5, 5, 5] }]));
    expect(week(logbook, NEXT_WEEK).section('Training').body).toBe(
      'You trained 1 of 2 planned sessions and left out Lower.',
    );
    expect(week(block).headings).not.toContain('Training');
  });

  it('names a skipped exercise, and short rest beside a miss', () => {
    const logbook = applyChanges(block, [
      ...session(NEXT_WEEK, [
        { of: bench, reps: [5, 4, 3], set: { restTakenSec: 100, restSec: 150 } },
        { of: press, reps: [5, 5, 5], set: { validated: false } },
      ]),
      ...session('2027-01-07', [{ of: squat, reps: [5, 5, 5] }]),
    ]);
    const { body } = week(logbook, NEXT_WEEK).section('Training');
    expect(body).toContain('Rest on bench press was about 1:40, below the timer’s 2:30.');
    expect(body).toContain('You skipped overhead press.');
  });

  it('puts the coach’s alternative beside a step that is a big jump', () => {
    const curl = planned('dumbbell-curl', { reps: 10, weightKg: 8 });
    const { text, actions } = week(
      logbookOf(
        profile(),
        workout('Arms', [curl]),
        schedule(LAST_WEEK, { 0: 'a' }),
        session(LAST_WEEK, [{ of: curl, reps: [10, 10, 10] }]),
      ),
    );
    expect(actions[0].alternative.offer.kind).toBe('buildReps');
    expect(text).toMatch(/9 kg, 3 × 10\. 9 kg is a jump of 13%\. Or: Build to \d+ reps/);
  });

  it('tells the two days of a lift apart in its advice', () => {
    const heavy = planned('bench-press', { id: 'heavy', workoutId: 'b', reps: 3, weightKg: 110 });
    const { actions } = week(applyChanges(block, workout('Lower', [heavy])));
    expect(actions.map(({ title }) => title)).toContain('Move bench press up, Upper');
  });

  it('offers sets where the plan gives a muscle far less than it is used to', () => {
    const curl = planned('lying-leg-curl', { sets: 3, reps: 12, minReps: 8, weightKg: 40 });
    const weeks = [10, 10, 10, 10, 3].map((sets, place) =>
      session(addDays(LAST_WEEK, 7 * (place - 4)), [{ of: curl, reps: Array(sets).fill(10) }]),
    );
    const { actions } = week(
      logbookOf(profile(), workout('Legs', [curl]), schedule('2026-11-30', { 0: 'a' }), ...weeks),
    );
    expect(actions).toMatchObject([
      {
        title: 'Add 2 sets of lying leg curl',
        lines: ['40 kg, 5 × 8–12', 'Hamstrings had 3 sets, usually 10'],
      },
    ]);
  });
});

describe('on a log without targets', () => {
  it('compares each lift with the time before', () => {
    const { verdict, section } = week(imported([100, [5, 5]], [100, [6, 5]]));
    expect(verdict).toBe('Bench press improved.');
    expect(section('Main lifts')).toMatchObject({
      lifts: [{ lines: ['100 kg × 6, 5', 'On 21 Dec, 100 kg × 5, 5'] }],
      body: 'Bench press went up by 1 rep at 100 kg.',
    });
  });

  it('sees no gain in a return to the usual, and no trend in one light week', () => {
    const usual = Array(3).fill([100, [5]]);
    expect(week(imported(...usual, [100, [5]], [80, [5]], [95, [5]])).verdict).not.toContain(
      'improved',
    );
    expect(week(imported(...usual, [80, [5]])).text).toContain(
      'by 20%, but a single week is not a trend',
    );
  });

  it('takes no slip of the thumb for a record', () => {
    const { text, verdict } = week(imported(...Array(4).fill([80, [5]]), [480, [5]]));
    expect(verdict).toBe('You logged an unusual set on 28 Dec.');
    expect(text).not.toMatch(/record|went up/);
  });

  it('shows back-off sets, and leaves out the warm-up', () => {
    const { section } = week(
      imported([
        [60, 100, 85, 85],
        [8, 5, 8, 7],
      ]),
    );
    expect(section('Main lifts').lifts[0].lines).toEqual(['100 kg × 5; 85 kg × 8, 7']);
  });

  it('says where an ordinary week leaves a lift', () => {
    const body = (...weeks) => week(imported(...weeks)).section('Main lifts').body;
    expect(body(...Array(3).fill([100, [5]]))).toBe(
      'Bench press held its top set with 100 kg × 5, unchanged over 3 weeks of training.',
    );
    expect(body([100, [6]], [100, [5]])).toBe(
      'Bench press was under its recent peak by 3% (100 kg × 6 on 21 Dec).',
    );
  });

  it('names a regular lift that went missing', () => {
    const weeks = [-21, -14, -7, 0].map((day) =>
      session(addDays(LAST_WEEK, day), [
        { of: day ? 'back-squat' : 'deadlift', kg: 99, reps: [5] },
      ]),
    );
    expect(week(logbookOf(profile(), ...weeks)).section('Training').body).toBe(
      'You left out squat, which you train in most weeks.',
    );
  });
});

describe('last week’s advice', () => {
  const { record, actions } = week(block);
  const [reset, benchUp, squatUp] = actions.map(({ offer }) => offer);
  const monday = { at: Date.parse(NEXT_WEEK), date: NEXT_WEEK };
  const followUp = (...changes) =>
    week(applyChanges(block, [record, ...changes.flat()]), NEXT_WEEK).section('Last week’s advice')
      .body;

  it('tells what was followed, what came of it and what was not tried', () => {
    const body = followUp(
      acceptOffer(block, reset, monday),
      acceptOffer(block, benchUp, monday),
      session(NEXT_WEEK, [
        { of: edited(bench, { weightKg: 105 }), reps: [5, 5, 3] },
        { of: press, reps: [5, 5, 5], entry: { target: reset.next, adjustments: ['rebuild'] } },
      ]),
    );
    expect(body).toBe(
      'You followed the advice and completed every rep on overhead press at 52.5 kg. ' +
        'You followed the advice but fell short on bench press with 105 kg × 5, 5, 3. ' +
        'The advice is still untested on squat.',
    );
  });

  it('does not count the plan’s reps for the extra one that it asked for', () => {
    const aim = { plannedId: bench.id, exerciseId: bench.exerciseId, target: bench };
    const sections = [{ heading: 'Next week', body: '', actions: [{ title: '', lines: [], aim }] }];
    const asked = { ...record, content: { ...record.content, sections } };
    const after = (reps) =>
      followUp(asked, session(NEXT_WEEK, [{ of: bench, reps, set: { goalReps: 6 } }]));
    expect(after([5, 5, 5])).toContain('did not reach every rep aimed for on bench press');
    expect(after([6, 6, 6])).toContain('completed every rep on bench press');
  });

  it('does not blame the athlete for lifting what Today prescribed', () => {
    const entry = {
      adjustments: ['return'],
      target: prescribed({ sets: 2, reps: 5, restSec: 90, weightKg: 97.5 }),
    };
    expect(followUp(session(NEXT_WEEK, [{ of: bench, reps: [5, 5], entry }]))).toContain(
      'The plan had changed by the time you trained bench press.',
    );
  });

  it('tells what was turned down or passed over', () => {
    const body = followUp(
      declineOffer(block, squatUp, monday),
      session(NEXT_WEEK, [{ of: bench, reps: [5, 5, 5] }]),
    );
    expect(body).toContain('You did not apply the change advised for bench press.');
    expect(body).toContain('You turned down the advice on squat.');
  });

  it('is not answered by a session that was over before it was given', () => {
    const givenAt = (time) =>
      followUp(
        { ...record, createdAt: Date.parse(time) },
        session(NEXT_WEEK, [{ of: bench, reps: [5, 5, 5] }]),
      );
    expect(givenAt('2027-01-06')).toMatch(/^The advice is still untested on .*bench press/);
    expect(givenAt('2027-01-04T10:01Z')).toContain('the change advised for bench press');
  });
});
