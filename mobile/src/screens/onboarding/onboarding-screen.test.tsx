import { fireEvent, screen } from '@testing-library/react-native';
import { workoutsOf } from '@tracker/domain/logbook/plan';
import { profileOf } from '@tracker/domain/logbook/settings';
import { advance, renderScreen } from '../../../test/render';
import { OnboardingScreen } from './onboarding-screen';

const press = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance(20);
};

test('nothing is stored until the third step, which builds the program', async () => {
  const app = await renderScreen(OnboardingScreen);
  await press('radio', 'Female');
  fireEvent.changeText(screen.getByLabelText('Birth year'), '1990');
  fireEvent.changeText(screen.getByLabelText('Height'), '170');
  fireEvent.changeText(screen.getByLabelText('Weight'), '64,5');
  await press('button', 'Continue');

  await press('radio', /Fat loss/);
  await press('radio', /Advanced/);
  await press('button', 'Continue');
  expect(screen.getByRole('alert')).toHaveTextContent('Choose at least one');
  await press('checkbox', /Bodyweight/);
  await press('button', 'Continue');

  await press('radio', '3 days');
  expect(profileOf(app.logbook())).toBeUndefined();
  await press('button', 'Build my program');
  expect(profileOf(app.logbook())).toMatchObject({ goal: 'fatLoss', equipment: ['bodyweight'] });
  expect(workoutsOf(app.logbook())).toHaveLength(3);
});
