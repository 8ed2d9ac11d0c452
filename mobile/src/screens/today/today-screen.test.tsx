import { fireEvent, screen } from '@testing-library/react-native';
import { FitnessScreen } from '@/screens/fitness/fitness-screen';
import { LiftScreen } from '@/screens/lift/lift-screen';
import { SummaryScreen } from '@/screens/summary/summary-screen';
import {
  edited,
  planned,
  profile,
  schedule,
  session,
  tier,
  weighIn,
  workout,
} from '../../../../domain/test/builders';
import { advance, renderScreen, TODAY } from '../../../test/render';
import { TodayScreen } from './today-screen';

const squat = planned('back-squat');
const records = [
  profile(),
  tier('elite'),
  weighIn(TODAY, 80),
  workout('Legs', [squat]),
  schedule('2026-12-21', { 0: 'a' }),
  session('2026-12-21', [{ of: edited(squat, { weightKg: 97.5 }), reps: [5, 5, 5] }]),
  session('2026-12-28', [{ of: squat, reps: [5, 5, 5] }]),
];
const plannedKg = (app) => app.logbook().tables.plannedExercise.get(squat.id).baseKg;

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance(20);
};

test('an offer that waits on Today is accepted on the lift’s page', async () => {
  const app = await renderScreen(TodayScreen, { records, routes: { 'lift/[id]': LiftScreen } });
  expect(screen.getByText('2 weeks in a row')).toBeOnTheScreen();
  await press(/102.5 kg suggested/);
  await press('Accept 102.5');
  expect(plannedKg(app)).toBe(102.5);
});

test('the summary shows the record, and an acceptance can be undone', async () => {
  const app = await renderScreen(SummaryScreen, {
    records,
    route: 'summary/[id]',
    url: '/summary/session-2026-12-28',
  });
  expect(screen.getByText('Squat record')).toBeOnTheScreen();
  await press('Accept 102.5');
  await press('Undo for Squat');
  expect(plannedKg(app)).toBe(100);
});

test('Fitness of the Day starts a lighter session once all three sliders were touched', async () => {
  const app = await renderScreen(TodayScreen, { records, routes: { fitness: FitnessScreen } });
  await press('Fitness of the Day');
  for (const question of ['Sleep', 'Soreness', 'Energy']) {
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
    fireEvent(screen.getByLabelText(question), 'slidingComplete', 3);
  }
  await press('Start');
  const [{ performances }] = app.logbook().openSessions.values();
  expect(performances[0].sets.map(({ weightKg }) => weightKg)).toEqual([90, 90]);
});

test('Today says that a trial has just ended', async () => {
  await renderScreen(TodayScreen, {
    records: [...records, tier('elite', Date.parse('2027-01-02T12:00'))],
  });
  expect(screen.getByText('Elite trial ended 2 Jan. 1 session left on Free')).toBeOnTheScreen();
});

test('a workout chosen on a rest day can be given up again', async () => {
  await renderScreen(TodayScreen, {
    records: [profile(), workout('Legs', [squat]), schedule(TODAY, { 2: 'a' })],
  });
  await press(/^Wednesday/);
  expect(screen.getByRole('heading', { name: 'Legs' })).toBeOnTheScreen();
  await press('Change today');
  await press('Back to the plan');
  expect(screen.getByRole('heading', { name: 'Rest day' })).toBeOnTheScreen();
});

test('a session abandoned before its first set leaves its day’s letter in the week', async () => {
  const abandoned = session(TODAY, [{ of: squat, reps: [] }], { status: 'partial' });
  await renderScreen(TodayScreen, { records: [...records, abandoned] });
  expect(screen.getByRole('button', { name: /^Monday, today/ })).toHaveTextContent('M');
});
