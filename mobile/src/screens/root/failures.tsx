import { faultOf } from '@tracker/client/fault';
import { selectIsLoading } from '@tracker/client/selectors';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState } from 'react';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { Text } from '@/components/text';
import { reportError } from '@/services/crash-reports';
import { useAppSelector } from '@/state/store';

const goToToday = () => router.dismissTo('/');

/** Where it failed, without the message, which may quote what the athlete typed. */
function withoutMessage(error: Error) {
  const fault = faultOf('A screen failed', error);
  fault.stack = error.stack?.replace(error.message, '');
  return fault;
}

/** At launch a screen may look at a session that turns out damaged, and that loading then sets aside. */
function useRetryOnceLoaded(retry: () => void) {
  const isLoading = useAppSelector(selectIsLoading);
  const [failedEarly] = useState(isLoading);
  useEffect(() => {
    if (failedEarly && !isLoading) retry();
  }, [failedEarly, isLoading, retry]);
}

export function FailedScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError(withoutMessage(error)), [error]);
  useRetryOnceLoaded(retry);
  return (
    <Screen
      title="This screen failed"
      footer={
        <>
          <Button label="Try again" onPress={retry} />
          <Button kind="secondary" label="Go to Today" onPress={goToToday} />
        </>
      }
    >
      <Text tone="settled">What you logged is saved.</Text>
    </Screen>
  );
}

export function NotFoundScreen() {
  return (
    <Screen title="No such page" footer={<Button label="Go to Today" onPress={goToToday} />} />
  );
}
