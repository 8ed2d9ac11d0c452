import { fireEvent, screen } from '@testing-library/react-native';
import { profile, session, tier, weighIn } from '../../../../domain/test/builders';
import { advance, renderScreen, TODAY } from '../../../test/render';
import { CurveScreen } from './curve-screen';
import { ProgressScreen } from './progress-screen';
import { SessionDetailScreen } from '@/screens/history/session-detail-screen';

const records = [
  profile(),
  tier('pro'),
  weighIn('2026-12-21', 80),
  session('2026-12-21', [{ of: 'bench-press', kg: 90, reps: [10] }]),
  session('2026-12-28', [{ of: 'bench-press', kg: 105, reps: [10] }]),
];

const press = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance(20);
};

test('a curve is read by touch, and leads to the session', async () => {
  await renderScreen(ProgressScreen, {
    records,
    routes: { 'records/[id]': CurveScreen, 'history/[id]': SessionDetailScreen },
  });
  await press('button', /Bench press/);
  const chart = screen.getByLabelText(/^Estimated 1RM, from 120 kg/);
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 300 } } });
  expect(screen.getByLabelText('140')).toBeOnTheScreen();
  fireEvent(chart, 'responderMove', { nativeEvent: { locationX: 40 } });
  expect(screen.getByLabelText('120')).toBeOnTheScreen();

  await press('button', /Mon 28 Dec/);
  expect(screen.getByText('1,050 kg')).toBeOnTheScreen();
});

test('a weigh-in is added for today', async () => {
  const app = await renderScreen(ProgressScreen, { records });
  await press('tab', 'Weight');
  await press('button', 'Add weigh-in');
  fireEvent.changeText(screen.getByLabelText('Weight'), '80,4');
  await press('button', 'Save');
  expect(app.logbook().tables.weighIn.get(TODAY).weightKg).toBe(80.4);
});

test('a day of many loads leads with its best set, and lists them all below', async () => {
  await renderScreen(CurveScreen, {
    records: [profile(), session(TODAY, [{ of: 'deadlift', kg: [90, 100, 80], reps: [5, 5, 5] }])],
    route: 'records/[id]',
    url: '/records/deadlift',
  });
  expect(screen.getByText('100 kg × 5')).toBeOnTheScreen();
  expect(screen.getByText('90 kg × 5; 100 kg × 5; 80 kg × 5')).toBeOnTheScreen();
});

test('records are searched in gym shorthand, and sets done are counted by muscle', async () => {
  const rdl = session(TODAY, [{ of: 'romanian-deadlift', kg: 100, reps: [8, 8, 8] }]);
  await renderScreen(ProgressScreen, { records: [...records, rdl] });
  fireEvent.changeText(screen.getByLabelText('Search records'), 'rdl');
  await advance(20);
  expect(screen.getByText('Romanian deadlift')).toBeOnTheScreen();
  expect(screen.queryByText('Bench press')).toBeNull();

  await press('tab', 'History');
  await press('button', /Sets by muscle/);
  expect(screen.getByText('3')).toBeOnTheScreen();
  await press('radio', 'Last week');
  expect(screen.queryByText('3')).toBeNull();
  expect(screen.getByText('1')).toBeOnTheScreen();
});
