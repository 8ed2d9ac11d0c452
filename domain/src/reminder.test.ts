import { expect, test } from 'vitest';
import { logbookOf, planned, profile, schedule, workout } from '../test/builders';
import { reminderOnDays, reminderTurnedOn, wordReminderDays } from './reminder';

const TODAY = '2027-01-04';

test('a reminder starts on the days of the plan', () => {
  const logbook = logbookOf(
    workout('Legs', [planned('back-squat')]),
    schedule(TODAY, { 0: 'a', 3: 'a' }),
  );
  expect(wordReminderDays(reminderTurnedOn(logbook, TODAY).days)).toBe('Mon, Thu');
});

test('without a plan it starts on every day', () => {
  expect(wordReminderDays(reminderTurnedOn(logbookOf(profile()), TODAY).days)).toBe('Every day');
});

test('turned off and on, it has the days and the time that were chosen', () => {
  const chosen = { type: 'reminder', id: 'reminder', days: [1, 6], time: '07:30' };
  const off = logbookOf(schedule(TODAY, { 0: 'a' }), reminderOnDays(chosen, []));
  expect(reminderTurnedOn(off, TODAY)).toMatchObject(chosen);
});
