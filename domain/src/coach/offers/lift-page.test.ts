import { expect, test } from 'vitest';
import { display, planned, session } from '../../../test/builders';
import { FIRST_MONDAY, present, times, Trainee } from '../../../test/trainee';
import { addDays } from '../../calendar';
import { wordNext, wordOutlook, wordStatus, wordWaiting } from '../wording/advice';
import { explain } from '../wording/lift-page';
import {
  declineLabel,
  offerDetail,
  offerLabel,
  offerTitle,
  wordPastOffer,
} from '../wording/offers';
import { wordPath } from '../wording/path';
import { wordReason } from '../wording/reasons';

/** The press has stalled while the bench went up. */
function stalledPress() {
  const athlete = new Trainee([
    planned('overhead-press', { weightKg: 57.5 }),
    planned('bench-press'),
  ]);
  for (const reps of [
    [5, 5, 3],
    [5, 4, 4],
    [5, 4, 3],
  ])
    athlete.weekly([{ reps }]).accept(athlete.summaries[1]?.suggestion);
  return athlete;
}

const pathOf = ({ page, context }: Trainee) =>
  wordPath(page, context).map(
    ({ when, what, how, note }) => `${when}: ${[note, what, how].filter(Boolean).join(', ')}`,
  );

test('a stall reads the same on the Summary, on Today and in a report', () => {
  const { advice, context } = stalledPress();
  const offer = present(advice.alternative);
  expect([
    wordReason(advice.reason, context),
    wordNext(advice, context),
    wordOutlook(advice, context),
  ]).toEqual(['Third miss: 13, 13, 12 of 15', '57.5 kg', 'Stays']);
  expect(wordWaiting(advice, context)).toBe('Stalled, review a reset');
  expect([offerLabel(offer, context), declineLabel(offer, context)]).toEqual([
    'Reset to 52.5',
    'Keep 57.5 kg',
  ]);
  expect([offerTitle(offer, advice.exercise.name), offerDetail(offer, context)]).toEqual([
    'Reset overhead press',
    '52.5 kg, then rebuild',
  ]);
});

test('its page gives the status, the evidence, the why and the path', () => {
  const athlete = stalledPress();
  const { page, context } = athlete;
  expect(wordStatus(page.advice.status, context)).toBe('Stalled at 57.5 kg for 3 sessions');
  expect(page.evidence.map(({ date }) => date)).toEqual(['2027-01-18', '2027-01-11', '2027-01-04']);
  expect(explain(page, context).heading).toBe('Reset and rebuild');
  expect(explain(page, context).text).toMatch(
    /^1 other main lift is progressing\. This lift steps back/,
  );
  expect(pathOf(athlete)).toEqual([
    'Next session: 52.5 kg, 3 × 5',
    'Then: 55 kg, 3 × 5',
    'Retry around 8 Feb: 57.5 kg, 3 × 5',
  ]);
});

test('a stalled lift’s page does not say that its strength is up', () => {
  const { page, context } = stalledPress();
  const advice = { ...page.advice, state: 'none' };
  const trend = { direction: 'rising', change: 0.06, days: 9 };
  expect(explain({ ...page, advice, trend }, context).text).toBe(
    'Completing every planned set earns the next step.',
  );
});

test('the path shortens as the rebuild goes, and a miss moves its date', () => {
  const athlete = stalledPress().accept().weekly({}, [5, 5, 4]);
  expect(wordStatus(athlete.page.advice.status, athlete.context)).toBe('Rebuilding to 57.5 kg');
  expect(pathOf(athlete)).toEqual([
    'Next session: 55 kg, 3 × 5',
    'Retry around 15 Feb: 57.5 kg, 3 × 5',
  ]);
});

test('a long way back is cut to its first steps and its last', () => {
  expect(pathOf(new Trainee([planned('back-squat')]).train().wait(63))).toEqual([
    'Next session: 75 kg, 2 × 5',
    'Then: 80 kg, 3 × 5',
    '3 more steps: Up to 95 kg',
    'Back around 12 Apr: 100 kg, 3 × 5',
  ]);
});

test('an imported history that rises is progressing', () => {
  const weeks = [80, 82.5, 85, 87.5, 90, 92.5].map((kg, week) =>
    session(addDays(FIRST_MONDAY, 7 * (week - 6)), [{ of: 'back-squat', reps: [5, 5, 5], kg }]),
  );
  const { page, context } = new Trainee([planned('back-squat')], ...weeks);
  expect(wordStatus(page.advice.status, context)).toBe('Progressing, last gain on 28 Dec');
  expect(explain(page, context).text).toMatch(
    /^Estimated strength is up 16% over the last 6 sessions/,
  );
});

test('a suggestion has its likely reps once there is history to go by', () => {
  const athlete = new Trainee([planned('back-squat')]).train({ repsLeft: 1 });
  expect(wordReason(athlete.summary.reason, athlete.context)).toBe('All 15 reps, about 1 left');
  expect(athlete.summary.outlook).toBeUndefined();
  athlete.weekly(...times(2, { repsLeft: 1 }));
  expect(wordOutlook(athlete.summary, athlete.context)).toMatch(/^Likely (\d to )?5 reps$/);
});

test('the next session carries the goals that Today shows', () => {
  const athlete = new Trainee([planned('back-squat')]).train([4, 4, 3]);
  expect(wordPath(athlete.page, athlete.context)).toEqual([
    { when: 'Next session', what: '100 kg', how: '3 × 5', note: 'Goal 4, 4, 4' },
  ]);
});

test('a corrected plan is what the lift is holding at', () => {
  const athlete = new Trainee([planned('back-squat', { weightKg: 107.5 })])
    .train([2, 2, 1])
    .accept();
  expect(wordStatus(athlete.page.advice.status, athlete.context)).toBe(
    `Holding at ${athlete.planned.baseKg} kg`,
  );
  expect(athlete.planned.baseKg).toBeLessThan(100);
});

test('a declined offer says when it can come back', () => {
  const athlete = new Trainee([planned('back-squat')])
    .weekly([4, 4, 3], [4, 4, 3], [4, 4, 3])
    .decline()
    .weekly([4, 4, 3]);
  expect(explain(athlete.page, athlete.context).text).toContain(
    'You declined “Reset to 90”, and it can come back after 2 more sessions.',
  );
});

test('a past button reads in the unit that it was tapped in', () => {
  const athlete = new Trainee([planned('back-squat', { weightKg: 107.5 })]).train().accept();
  const [{ decision }] = athlete.commit([display({ weightUnit: 'lb' })]).page.past;
  expect(wordPastOffer(decision.offer, athlete.context)).toBe('Accept 110 kg');
});

test('the page lists a session without a plan among the last three', () => {
  const athlete = new Trainee([planned('bench-press')]);
  for (let week = 0; week < 3; week++) athlete.weekly([{ reps: [5, 5, 5] }]);
  athlete.commit(
    session(athlete.today, [{ of: 'bench-press', kg: 80, reps: [10] }], { id: 'extra' }),
  );
  expect(athlete.page.evidence.map(({ top }) => top.weightKg)).toEqual([80, 100, 100]);
});
