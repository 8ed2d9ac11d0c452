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

test('an empty meal repeats its last day in one tap, and leaves that day alone', async () => {
  const eaten = (date, id, name, grams) => ({
    type: 'foodEntry',
    id: `${date}/${id}`,
    foodId: id,
    meal: 'breakfast',
    name,
    grams,
    kcal100: 400,
    protein100: 10,
    carbs100: 60,
    fat100: 10,
    loggedAt: grams,
  });
  const app = await renderScreen(NutritionScreen, {
    records: [
      profile(),
      tier('pro'),
      eaten('2027-01-01', 'toast', 'Toast', 50),
      eaten('2027-01-02', 'oats', 'Oats', 20),
      eaten('2027-01-02', 'granola', 'Granola', 80),
    ],
  });
  expect(screen.getAllByText(/^Repeat/)).toHaveLength(1);
  expect(screen.getByText('Sat 2 Jan: Oats and 1 more')).toBeOnTheScreen();
  await press(/Repeat breakfast/);

  const gramsOn = (date) =>
    app
      .logbook()
      .meals.get(date)
      .map(({ name, grams }) => [name, grams]);
  expect(gramsOn(TODAY)).toEqual([
    ['Oats', 20],
    ['Granola', 80],
  ]);
  expect(gramsOn('2027-01-02')).toEqual(gramsOn(TODAY));
  expect(screen.queryByText(/^Repeat/)).toBeNull();
});
