import { Screen } from '@/components/screen';

export default function ProgressRoute() {
  return <Screen title="Progress" />;
}
