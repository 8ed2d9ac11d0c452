import { fireEvent, screen } from '@testing-library/react-native';
import { profile, tier, weighIn } from '../../../../domain/test/builders';
import { advance, renderScreen, TODAY } from '../../../test/render';
import { FoodSearchScreen } from './food-search-screen';
import { NutritionScreen } from './nutrition-screen';

const press = async (name) => {
  fireEvent.press(screen.getAllByRole('button', { name })[0]);
  await advance(20);
};

test('a food from the catalogue is added to lunch, once its grams are a number', async () => {
  await renderScreen(NutritionScreen, {
    records: [profile(), tier('pro'), weighIn(TODAY, 80)],
    routes: { 'food-search': FoodSearchScreen },
  });
  await press('Add food to lunch');
  fireEvent.changeText(screen.getByLabelText('Search foods'), 'whey');
  await advance(20);
  await press(/Whey protein powder/);
  await press('Add');
  expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 0.1 to 5000');
  fireEvent.changeText(screen.getByLabelText('Grams'), '30');
  await press('Add');
  expect(screen.getByText('23 of 160 g')).toBeOnTheScreen();
});
