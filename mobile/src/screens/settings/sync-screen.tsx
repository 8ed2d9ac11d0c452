import { selectSyncStatus } from '@tracker/client/selectors';
import type { SyncStatus } from '@tracker/client/state/status';
import { discardRefused, retryRefused, syncNow } from '@tracker/client/sync/commands';
import { groupBy } from '@tracker/domain/collections';
import { countOf, formatNumber } from '@tracker/domain/wording/numbers';
import { format } from 'date-fns/format';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Inline } from '@/components/layout/stack';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useAppDispatch, useAppSelector } from '@/state/store';
import { describeSync, RECORD_LABELS } from './sync-words';

function Refused({ refused }: Pick<SyncStatus, 'refused'>) {
  const dispatch = useAppDispatch();
  const [isAsking, setAsking] = useState(false);
  const kinds = groupBy(refused, ({ type, reason }) => `${type} ${reason}`);
  return (
    <Section title="Refused by the server">
      <Text variant="aside">These stay on this device only, until you retry or discard them.</Text>
      <Surface>
        {[...kinds].map(
          ([key, [first, ...rest]]) =>
            first && (
              <Row
                key={key}
                title={RECORD_LABELS[first.type]}
                subtitle={first.reason}
                value={formatNumber(rest.length + 1)}
              />
            ),
        )}
      </Surface>
      <Inline>
        <Button compact kind="secondary" label="Retry" onPress={() => dispatch(retryRefused())} />
        <Button compact kind="destructive" label="Discard" onPress={() => setAsking(true)} />
      </Inline>
      <ConfirmDialog
        visible={isAsking}
        title={`Discard ${countOf(refused.length, 'change')}?`}
        message="This device goes back to what the server holds."
        confirmLabel="Discard changes"
        destructive
        onCancel={() => setAsking(false)}
        onConfirm={() => dispatch(discardRefused())}
      />
    </Section>
  );
}

export function SyncScreen() {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectSyncStatus);
  const { unsent, lastSyncedAt, refused, damaged } = status;
  return (
    <Screen
      title="Sync"
      fact={describeSync(status)}
      back="Settings"
      footer={<Button label="Sync now" onPress={() => dispatch(syncNow())} />}
    >
      <Surface>
        <Row title="Waiting to send" value={unsent ? countOf(unsent, 'change') : 'Nothing'} />
        <Row
          title="Last synced"
          value={lastSyncedAt === null ? 'Not since launch' : format(lastSyncedAt, 'd MMM, HH:mm')}
        />
      </Surface>
      {damaged && (
        <Text variant="aside" tone="danger">
          Part of this device’s copy was damaged. It is being fetched again.
        </Text>
      )}
      {refused.length > 0 && <Refused refused={refused} />}
    </Screen>
  );
}
