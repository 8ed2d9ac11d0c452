import { describe, expect, test } from 'vitest';
import { planned, type PlanFields } from '../../../test/builders';
import { present, times, Trainee } from '../../../test/trainee';
import { wordNotice, wordReadiness } from './day';
import { offerLabel } from './offers';
import { wordReason } from './reasons';

const squatter = (plan?: PlanFields) => new Trainee([planned('back-squat', plan)]);
const pusher = (reps: number) => new Trainee([planned('push-up', { reps, weightKg: 0 })]);
const RANGE = { minReps: 8, reps: 12 };
const reasonOf = ({ summary, context }: Trainee) => wordReason(summary.reason, context);

describe('a result', () => {
  test('names the short set only where it is a miss', () => {
    expect(reasonOf(squatter().train([6, 5, 4]))).toBe('Set 3 was 1 short of 5');
    expect(reasonOf(squatter(RANGE).weekly([12, 12, 11], [14, 11, 9]))).toBe(
      'In range, 4 reps to go for 3 × 12',
    );
  });

  test('is not compared with an unfinished session', () => {
    expect(reasonOf(squatter().weekly([5, 4], [5, 4, 4]))).toBe('13 of 15 reps');
  });

  test('gives no totals for a stall in a range', () => {
    expect(reasonOf(squatter(RANGE).weekly(...times(3, [8, 7, 7])))).toBe('Third miss at 100 kg');
  });
});

test('a miss that was eased is the next caption, and not a rep more on a converted set', () => {
  const athlete = squatter()
    .train({ reps: [3, 5, 5], kg: [100, 92.5, 92.5] })
    .wait(7);
  expect(wordReason(athlete.targets().reason, athlete.context)).toBe(
    'Missed at 100 kg, then eased',
  );
});

test('a harder exercise gives the reps that were done and the reps to come', () => {
  const { summary, context } = pusher(15).weekly([27, 24, 21], [27, 24, 20]);
  expect(offerLabel(present(summary.alternative), context)).toBe('Move to decline push-up, 3 × 10');
  expect(wordReason(present(summary.alternativeReason), context)).toBe(
    '3 × 20 or more, twice running',
  );
});

test('readiness says what comes off, against the plan', () => {
  const said = (athlete: Trainee) =>
    wordReadiness(
      present(athlete.day({ readiness: { sleep: 3, soreness: 3, energy: 3 } }).readiness),
    );
  expect(said(squatter())).toBe('Score 9 of 15: −10% weight, one set fewer than the plan');
  expect(said(pusher(12))).toBe('Score 9 of 15: −10% reps, one set fewer than the plan');
});

test('a return of one session does not promise to be over today', () => {
  const athlete = squatter({ weightKg: 40 }).train().wait(21);
  expect(wordNotice(present(athlete.day().notice), athlete.today)).toBe(
    'Easing in after a break, for one session',
  );
});
