import { expect, test } from 'vitest';
import { logbookOf, planned, profile, schedule, workout } from '../test/builders';
import { firstReminderDays, wordReminderDays } from './reminder';

const TODAY = '2027-01-04';

test('a reminder starts on the days of the plan', () => {
  const logbook = logbookOf(
    workout('Legs', [planned('back-squat')]),
    schedule(TODAY, { 0: 'a', 3: 'a' }),
  );
  expect(wordReminderDays(firstReminderDays(logbook, TODAY))).toBe('Mon, Thu');
});

test('without a plan it starts on every day', () => {
  expect(wordReminderDays(firstReminderDays(logbookOf(profile()), TODAY))).toBe('Every day');
});
