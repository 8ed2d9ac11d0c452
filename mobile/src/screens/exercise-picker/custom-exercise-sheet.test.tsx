import { fireEvent, screen } from '@testing-library/react-native';
import { advance, renderScreen } from '../../../test/render';
import { CustomExerciseSheet } from './custom-exercise-sheet';

async function choose(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
  await advance(20);
}

test('what a set logs follows the equipment until the athlete chooses it', async () => {
  await renderScreen(() => (
    <CustomExerciseSheet name="Moon press" onDone={jest.fn()} onClose={jest.fn()} />
  ));
  await choose('Bodyweight');
  expect(screen.getByRole('radio', { name: 'Added weight' })).toBeChecked();

  await choose('Assistance');
  await choose('Machine');
  expect(screen.getByRole('radio', { name: 'Assistance' })).toBeChecked();
});
