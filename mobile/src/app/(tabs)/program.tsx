import { Screen } from '@/components/screen';

export default function ProgramRoute() {
  return <Screen title="Program" />;
}
