import { describe, expect, it } from 'vitest';
import { display, logbookOf, profile, session, weighIn } from '../../test/builders';
import { readLift } from '../analysis/lift-log';
import { addDays } from '../calendar';
import { wordingContextOf } from '../coach/wording/phrases';
import { goalFields, goalForm } from './form';
import { goalProgressOf, peakFor } from './progress';
import { wordDistance, wordGoal, wordRates } from './wording';

const TODAY = '2026-03-02';
const SQUAT = 'back-squat';

/** A set of three a week, up to a week ago. */
const weekly = (weights, of = SQUAT) =>
  weights.flatMap((kg, week) =>
    session(addDays(TODAY, 7 * (week - weights.length)), [{ of, kg, reps: [3] }]),
  );
const RISING = weekly([93, 94, 95, 96, 97, 98, 99, 100]);

function read(history, fields, date = TODAY) {
  const goal = { type: 'liftGoal', id: SQUAT, weightKg: 130, setOn: TODAY, ...fields };
  const logbook = logbookOf(profile(), history, goal);
  const log = readLift(logbook, goal.id, date);
  const context = wordingContextOf(logbook, goal.id, date);
  const progress = goalProgressOf(log);
  return (
    progress && {
      goal: wordGoal(progress.goal, context),
      distance: wordDistance(progress, context),
      rates: wordRates(progress, context).map(({ name, rate }) => `${name}: ${rate}`),
      peak: peakFor(progress, log)?.id,
    }
  );
}

describe('a goal on a lift', () => {
  it('is not within reach by the formula alone, after a single under it', () => {
    const single = session(addDays(TODAY, -1), [{ of: SQUAT, kg: 127.5, reps: [1] }]);
    expect(read(single, {}).distance).toBe('2.5 kg to go from your best recent single');
  });

  it('gives the distance, the rate that its date needs and the athlete’s own', () => {
    expect(read(RISING, { by: addDays(TODAY, 70) })).toEqual({
      goal: '130 kg by 11 May',
      distance: '20 kg to go from your estimated 1RM',
      rates: ['It needs: up 2 kg a week', 'Your last 7 weeks: up 1.1 kg a week'],
      peak: 'peak',
    });
  });

  it('claims no rate from noise or from a few days, and needs none without a date', () => {
    expect(read(weekly([100, 97, 101, 98, 100, 99])).rates).toEqual([
      'Your last 5 weeks: no clear change',
    ]);
    expect(read(weekly([100, 100])).rates).toEqual(['Your rate: too few hard sets to say']);
    expect(read([]).distance).toBe('No sets to measure from yet');
  });

  it('does not say of a lift that is progressing that it has not changed', () => {
    expect(read(weekly([100, 97, 101, 98, 99, 102.5])).rates).toEqual([
      'Your rate: up, too soon to measure',
    ]);
  });

  it('is reached by lifting it after it was set, and by neither an estimate nor a slip', () => {
    const lifted = (kg) => [...RISING, ...session(TODAY, [{ of: SQUAT, kg, reps: [1] }])];
    expect(read(RISING, { weightKg: 100 }).distance).toMatch(/not lifted yet/);
    expect(read(lifted(1050 / 3), { weightKg: 105 }).distance).toMatch(/not lifted yet/);
    expect(read(lifted(105), { weightKg: 105 })).toMatchObject({
      distance: 'Lifted on 2 Mar',
      rates: [],
      peak: undefined,
    });
  });

  it('says when its date has passed, and is absent before it was set', () => {
    const late = read(RISING, { by: addDays(TODAY, 1) }, addDays(TODAY, 2));
    expect(late.distance).toMatch(/^20 kg to go.*has passed$/);
    expect(late.rates).toHaveLength(1);
    expect(read(RISING, {}, addDays(TODAY, -1))).toBeUndefined();
  });

  it('counts less assistance as progress', () => {
    const id = 'assisted-pull-up';
    const history = [weighIn('2026-01-01', 80), ...weekly([20, 20], id)];
    expect(read(history, { id, weightKg: 0 })).toMatchObject({
      goal: 'Bodyweight',
      distance: '14 kg to go from your estimated 1RM',
      peak: undefined,
    });
  });

  it.each([14, 200])('offers no peak for a date %i days away', (days) => {
    expect(read(RISING, { by: addDays(TODAY, days) }).peak).toBeUndefined();
  });

  it('stays the same goal when only its date changes, also in another unit', () => {
    const held = { type: 'liftGoal', id: SQUAT, weightKg: 130, setOn: '2026-01-05' };
    const context = wordingContextOf(logbookOf(display({ weightUnit: 'lb' })), SQUAT, TODAY);
    const submit = (fields) =>
      goalForm(context, held).safeParse({ ...goalFields(context, held), ...fields });
    expect(context.unit).toBe('lb');
    expect(submit({ hasDate: true }).data).toEqual({ ...held, by: '2026-05-25' });
    expect(submit({ weight: '300' }).data.setOn).toBe(TODAY);
    expect(submit({ weight: '0' }).success).toBe(false);
    expect(submit({ hasDate: true, by: '2026-03-01' }).error.issues[0].path).toEqual(['by']);
  });
});
