export { NutritionScreen as default } from '@/screens/nutrition/nutrition-screen';
