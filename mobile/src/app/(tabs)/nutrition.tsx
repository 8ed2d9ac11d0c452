import { Screen } from '@/components/screen';

export default function NutritionRoute() {
  return <Screen title="Nutrition" />;
}
