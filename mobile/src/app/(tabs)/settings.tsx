import { Screen } from '@/components/screen';

export default function SettingsRoute() {
  return <Screen title="Settings" />;
}
