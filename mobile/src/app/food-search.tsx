export { FoodSearchScreen as default } from '@/screens/nutrition/food-search-screen';
