import { fireEvent, screen } from '@testing-library/react-native';
import { planned, profile, session, tier, workout } from '../../../../domain/test/builders';
import { advance, renderScreen } from '../../../test/render';
import { LiftScreen } from '../lift/lift-screen';
import { SummaryScreen } from './summary-screen';

const squat = planned('back-squat');
const bench = planned('bench-press', { weightKg: 80 });
const squatted = (date, lifting = {}) =>
  session(date, [{ of: squat, reps: [5, 5, 5], ...lifting }]);

const summaryOf = (...records) =>
  renderScreen(SummaryScreen, {
    records: [profile(), workout('Legs', [squat, bench]), ...records],
    route: 'summary/[id]',
    url: '/summary/session-2027-01-04',
    routes: { 'lift/[id]': LiftScreen },
  });

test('a first summary on Free shows what was lifted', async () => {
  await summaryOf(squatted('2027-01-04', { reps: [5, 5, 4] }));
  expect(screen.getByText('100 kg × 5, 5, 4')).toBeOnTheScreen();
});

test('a reduced day says once that the plan stays', async () => {
  await summaryOf(tier('pro'), squatted('2027-01-04', { entry: { adjustments: ['light'] } }));
  expect(screen.getByText('After a reduced day the plan stays.')).toBeOnTheScreen();
  expect(screen.queryByText('Stays')).toBeNull();
});

test('the usual steps share one Accept and one Undo', async () => {
  const lifts = [squat, bench].map((of) => ({ of, reps: [5, 5, 5] }));
  await summaryOf(tier('pro'), session('2027-01-04', lifts));
  fireEvent.press(screen.getByRole('button', { name: /^Accept/ }));
  await advance(20);
  expect(screen.queryByRole('button', { name: /^Accept/ })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Undo for Squat and Bench press' }));
  await advance(20);
  expect(screen.getByRole('button', { name: 'Accept all' })).toBeOnTheScreen();
});

test('a slip is no record until it is confirmed', async () => {
  const before = ['2026-12-14', '2026-12-21', '2026-12-28'].flatMap((date) => squatted(date));
  await summaryOf(tier('pro'), before, squatted('2027-01-04', { kg: 400 }));
  expect(screen.getByRole('button', { name: 'Correct' })).toBeOnTheScreen();
  expect(screen.queryByText('Squat record')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'I lifted it' }));
  await advance(20);
  expect(screen.getByText('Squat record')).toBeOnTheScreen();
  expect(screen.queryByText(/looks mistyped/)).toBeNull();
});
