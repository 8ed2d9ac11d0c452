import { fireEvent, screen } from '@testing-library/react-native';
import { fromKg } from '@tracker/domain/loads/units';
import { plannedExercisesOf } from '@tracker/domain/logbook/plan';
import { display, planned, profile, workout } from '../../../../domain/test/builders';
import { advance, renderScreen } from '../../../test/render';
import { WorkoutEditorScreen } from './workout-editor-screen';

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance(20);
};

const open = (url = '/workout/a') =>
  renderScreen(WorkoutEditorScreen, {
    route: 'workout/[id]',
    url,
    records: [
      profile(),
      display({ weightUnit: 'lb' }),
      workout('Legs', [planned('back-squat', { estimated: true }), planned('leg-press')]),
    ],
  });

test('a weight typed in pounds replaces the estimate', async () => {
  const app = await open();
  await press(/^Squat/);
  fireEvent.changeText(screen.getByLabelText('Weight'), '225');
  await press('Save');
  expect(screen.getByText('225 lb, 3 × 5, rest 1:30')).toBeOnTheScreen();
  expect(fromKg(plannedExercisesOf(app.logbook(), 'a')[0].baseKg, 'lb')).toBe(225);
});

test('the menu moves an exercise', async () => {
  const app = await open();
  await press('More for Squat');
  await press('Move down');
  const ids = plannedExercisesOf(app.logbook(), 'a').map(({ exerciseId }) => exerciseId);
  expect(ids).toEqual(['leg-press', 'back-squat']);
});

test('Start opens a session of this workout', async () => {
  const app = await open();
  await press('Start');
  expect(screen).toHavePathname('/session');
  expect([...app.logbook().openSessions.values()][0].session.name).toBe('Legs');
});

test('a workout that another device deleted says so', async () => {
  await open('/workout/gone');
  expect(screen.getByText('This workout is not in the program')).toBeOnTheScreen();
});
