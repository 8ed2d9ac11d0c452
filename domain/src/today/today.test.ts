import { expect, test } from 'vitest';
import { logbookOf, planned, profile, schedule, session, workout } from '../../test/builders';
import { agendaOf } from './agenda';
import { previewOf, waitingOffers } from './preview';
import { wordAgenda } from './wording';

const bench = planned('bench-press');
const squat = planned('back-squat', { workoutId: 'b' });
const plan = [
  profile(),
  workout('Upper', [bench]),
  workout('Lower', [squat]),
  schedule('2027-01-04', { 0: 'a', 3: 'b' }),
];
const monday = session('2027-01-04', [{ of: bench, reps: [5, 5, 5] }], { name: 'Upper' });

function headingOn(logbook, date, chosenId) {
  const agenda = agendaOf(logbook, date, chosenId);
  const day = agenda.shown && previewOf(logbook, agenda.shown, date, { coaching: true }).day;
  const { title, fact } = wordAgenda(agenda, day, date);
  return `${title}: ${fact}`;
}

test('the heading follows what just happened', () => {
  expect(headingOn(logbookOf(...plan), '2027-01-04')).toMatch(/^Upper: About \d+ min$/);
  expect(headingOn(logbookOf(...plan), '2027-01-05')).toBe('Rest day: Upper was missed yesterday');
  expect(headingOn(logbookOf(...plan, monday), '2027-01-04')).toBe(
    'Upper done: Next is Lower, on Thursday',
  );
  expect(headingOn(logbookOf(...plan, monday), '2027-01-06')).toBe(
    'Rest day: Next is Lower, tomorrow',
  );
  expect(headingOn(logbookOf(profile()), '2027-01-06')).toBe('Rest day: No workout is planned');
});

test('any workout can be chosen on any day', () => {
  expect(headingOn(logbookOf(...plan, monday), '2027-01-04', 'b')).toMatch(/^Lower: About/);
});

test('an unanswered offer waits, and is shown only with coaching', () => {
  const logbook = logbookOf(...plan, monday);
  expect(waitingOffers(logbook, '2027-01-06').map(({ advices }) => advices[0].next.baseKg)).toEqual(
    [102.5],
  );
  const { shown } = agendaOf(logbook, '2027-01-11');
  const waiting = (coaching) =>
    previewOf(logbook, shown, '2027-01-11', { coaching }).exercises[0].waiting?.state;
  expect([waiting(true), waiting(false)]).toEqual(['waiting', undefined]);
});
