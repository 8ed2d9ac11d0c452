import { Spinner } from '@/components/spinner';
import { ProgressBar } from '@/components/charts/progress-bar';
import { Screen } from '@/components/layout/screen';

export function BusyStep({ title, share }: { title: string; share?: number }) {
  return (
    <Screen title={title}>
      {share === undefined ? (
        <Spinner aria-label={title} />
      ) : (
        <ProgressBar label={title} share={share} />
      )}
    </Screen>
  );
}
