// Whatever needs the food catalogue.
export { HelpingSheet } from '../nutrition/helping-sheet';
export { FoodSearchScreen } from '../nutrition/food-search-screen';
