import { signOut } from '@tracker/client/account';
import { selectSyncStatus } from '@tracker/client/selectors';
import { syncNow } from '@tracker/client/sync/commands';
import { formatNumber } from '@tracker/domain/wording/numbers';
import { Button } from '@/components/controls/button';
import { ProgressBar } from '@/components/charts/progress-bar';
import { Screen } from '@/components/layout/screen';
import { ErrorText, Text } from '@/components/text';
import { useAppDispatch, useAppSelector } from '@/state/store';

const TROUBLE = {
  idle: undefined,
  syncing: undefined,
  offline: 'Offline. Loading goes on when the connection returns.',
  failing: 'The server is not answering properly. Loading goes on when it does.',
};

export function FirstPull() {
  const dispatch = useAppDispatch();
  const { activity, pull } = useAppSelector(selectSyncStatus);
  const trouble = TROUBLE[activity];
  return (
    <Screen
      title="Loading your training"
      fact={pull ? `${formatNumber(pull.received)} of ${formatNumber(pull.total)}` : undefined}
      footer={
        trouble && (
          <>
            <Button label="Try again" onPress={() => dispatch(syncNow())} />
            <Button kind="secondary" label="Sign out" onPress={() => dispatch(signOut())} />
          </>
        )
      }
    >
      <ProgressBar label="Loaded" share={pull ? pull.received / pull.total : 0} />
      <ErrorText>{trouble}</ErrorText>
    </Screen>
  );
}

export function Unreadable({ onRetry }: { onRetry: () => void }) {
  return (
    <Screen
      title="Could not open your data"
      footer={<Button label="Try again" onPress={onRetry} />}
    >
      <Text tone="settled">
        This device’s storage could not be read. Nothing was erased. Free some space, then try
        again.
      </Text>
    </Screen>
  );
}

export function OtherTab({ onTakeOver }: { onTakeOver: () => void }) {
  return (
    <Screen title="Open in another tab" footer={<Button label="Use here" onPress={onTakeOver} />}>
      <Text tone="settled">The app runs in one tab at a time, so that no set is lost.</Text>
    </Screen>
  );
}

export function NeedsHttps() {
  return (
    <Screen title="Open this over HTTPS">
      <Text tone="settled">
        A browser keeps your training safe only at a secure address. Ask your server’s host for the
        one that begins with https.
      </Text>
    </Screen>
  );
}
