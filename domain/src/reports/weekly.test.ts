import { describe, expect, it } from 'vitest';
import {
  display,
  logbookOf,
  planned,
  profile,
  schedule,
  session,
  workout,
} from '../../test/builders';
import { reportOn } from '../../test/reports';
import { bench, LAST_WEEK, meal, press, squat, trainingBlock } from '../../test/training-block';
import { addDays } from '../calendar';
import { acceptOffer, declineOffer } from '../coach/decide';
import { toKg } from '../loads/units';
import { applyChanges } from '../logbook/apply';
import { draftReport } from './draft';
import { periodAround } from './periods';

const NEXT_WEEK = '2027-01-04';
const block = logbookOf(trainingBlock());
const week = (logbook, date = LAST_WEEK) => reportOn(logbook, 'week', date);
const imported = (...weeks: [number, number[]][]) =>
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
      - **Move bench press up**: 105 kg, 3 × 5. All 15 reps. Likely 5 reps next
      - **Move squat up**: 142.5 kg, 3 × 5. All 15 reps. Likely 5 reps next

      ## Main lifts

      - **Overhead press**: 57.5 kg × 5, 4, 3. Planned 57.5 kg, 3 × 5
      - **Bench press**: 102.5 kg × 5, 5, 5. Met the plan of 3 × 5
      - **Squat**: 140 kg × 5, 5, 5. Met the plan of 3 × 5

      Overhead press has stalled at 57.5 kg, falling short in 3 sessions running, most recently with 12 of 15 reps. Bench press set a record with 102.5 kg × 5 and squat with 140 kg × 5.

      ## Recovery and food

      Body weight was 81 kg at 1 weigh-in, about the same as the week before. Protein averaged 140 g a day, below your goal of 160 g, with 4 of 7 days logged.

      Written by the built-in writer."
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

  it('calls unlogged food unknown', () => {
    const logbook = applyChanges(block, session(NEXT_WEEK, [{ of: bench, reps: [5, 5, 5] }]));
    expect(week(logbook, NEXT_WEEK).text).toContain('Protein is unknown, with 0 of 7 days logged.');
  });

  it('does not take a deload for a decline', () => {
    const eased = (of, weightKg) => ({
      of,
      reps: [5, 5],
      entry: { adjustments: ['deload'], target: { sets: 2, reps: 5, restSec: 90, weightKg } },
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
    expect(text).not.toMatch(/\b1[46](\.5)? kg|below its usual/);
  });

  it('names a missed workout, and says nothing of attendance otherwise', () => {
    const logbook = applyChanges(block, session(NEXT_WEEK, [{ of: bench, reps: [5, 5, 5] }]));
    expect(week(logbook, NEXT_WEEK).section('Training').body).toBe(
      'You trained 1 of 2 planned sessions and left out Lower.',
    );
    expect(week(block).headings).not.toContain('Training');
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
    expect(week(imported(...Array(4).fill([80, [5]]), [480, [5]])).section('Main lifts').body).toBe(
      'Bench press was far above its recent sessions with 480 kg × 5, which is worth checking in the log.',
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
        { of: { ...bench, weightKg: 105 }, reps: [5, 5, 3] },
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
    const aim = { plannedId: bench.id, exerciseId: bench.exerciseId, target: bench, goalReps: 6 };
    const sections = [{ heading: 'Next week', body: '', actions: [{ title: '', lines: [], aim }] }];
    const asked = { ...record, content: { ...record.content, sections } };
    const after = (reps) => followUp(asked, session(NEXT_WEEK, [{ of: bench, reps }]));
    expect(after([5, 5, 5])).toContain('but not the extra rep on bench press');
    expect(after([6, 6, 5])).toContain('completed every rep on bench press');
  });

  it('does not blame the athlete for lifting what Today prescribed', () => {
    const entry = {
      adjustments: ['return'],
      target: { sets: 2, reps: 5, restSec: 90, weightKg: 97.5 },
    };
    expect(followUp(session(NEXT_WEEK, [{ of: bench, reps: [5, 5], entry }]))).toContain(
      'A break or a change of plan overtook the advice on bench press.',
    );
  });

  it('tells what was turned down or passed over', () => {
    const body = followUp(
      declineOffer(block, squatUp, monday),
      session(NEXT_WEEK, [{ of: bench, reps: [5, 5, 5] }]),
    );
    expect(body).toContain(
      'You trained below the advised load on bench press with 102.5 kg × 5, 5, 5.',
    );
    expect(body).toContain('You turned down the advice on squat.');
  });
});
