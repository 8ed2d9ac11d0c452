import { act, fireEvent, screen } from '@testing-library/react-native';
import { workoutsOf } from '@tracker/domain/logbook/plan';
import { profileOf } from '@tracker/domain/logbook/settings';
import { BackHandler, DeviceEventEmitter } from 'react-native';
import { advance, renderScreen } from '../../../test/render';
import { OnboardingScreen } from './onboarding-screen';

// Android's own module under both presets, since on iOS it does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

const press = async (role, name) => {
  fireEvent.press(screen.getByRole(role, { name }));
  await advance(20);
};

async function answerFirstStep() {
  await press('radio', 'Female');
  fireEvent.changeText(screen.getByLabelText('Birth year'), '1990');
  fireEvent.changeText(screen.getByLabelText('Height'), '170');
  fireEvent.changeText(screen.getByLabelText('Weight'), '64,5');
  await press('button', 'Continue');
}

test('nothing is stored until the third step, which builds the program', async () => {
  const app = await renderScreen(OnboardingScreen);
  await answerFirstStep();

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

test('Android’s Back returns to the step before with its answers, and leaves from the first', async () => {
  const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
  const pressBack = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await renderScreen(OnboardingScreen);
  await answerFirstStep();

  pressBack();
  expect(screen.getByLabelText('Weight')).toHaveDisplayValue('64,5');
  expect(exitApp).not.toHaveBeenCalled();
  pressBack();
  expect(exitApp).toHaveBeenCalledTimes(1);
});
