import { Screen } from '@/components/screen';

export default function TodayRoute() {
  return <Screen title="Today" />;
}
