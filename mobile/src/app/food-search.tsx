import { foods } from '@/screens/on-demand/parts';

export default foods.component('FoodSearchScreen');
