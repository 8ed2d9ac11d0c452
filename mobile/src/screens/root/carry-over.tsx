import { carryOver, eraseEarlierCopies, postponeCarryOver } from '@tracker/client/carry-over';
import { selectEarlierCopies, selectUser } from '@tracker/client/selectors';
import { formatDay } from '@tracker/domain/wording/dates';
import { countOf } from '@tracker/domain/wording/numbers';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Surface } from '@/components/layout/surface';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { ErrorText, Text } from '@/components/text';
import { useToday } from '@/state/clock';
import { useAppDispatch, useAppSelector } from '@/state/store';

/** Offers what this device holds for the address, once the server has given it a new account. */
export function CarryOver() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const copies = useAppSelector(selectEarlierCopies);
  const email = useAppSelector((state) => selectUser(state)?.email);
  const [isBusy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const [isAsking, setAsking] = useState(false);

  const carry = async () => {
    setBusy(true);
    const outcome = await dispatch(carryOver());
    setError(outcome.ok ? undefined : outcome.message);
    setBusy(false);
  };

  return (
    <Screen
      title="Earlier training"
      fact={email}
      footer={
        <>
          <Button label="Add to my account" busy={isBusy} onPress={carry} />
          <Button
            kind="secondary"
            label="Not now"
            disabled={isBusy}
            onPress={() => dispatch(postponeCarryOver())}
          />
        </>
      }
    >
      <Text tone="settled">
        This device holds training that your account lacks, as happens when the server is restored
        from an older backup. Adding it brings its program, settings and meals too.
      </Text>
      <Surface>
        {copies.map(({ userId, sessions, lastTrained }) => (
          <Row
            key={userId}
            title={sessions ? countOf(sessions, 'session') : 'No sessions'}
            subtitle={lastTrained && `Last: ${formatDay(lastTrained, today)}`}
          />
        ))}
        {!isBusy && (
          <Row title="Erase from this device" tone="danger" onPress={() => setAsking(true)} />
        )}
      </Surface>
      <ErrorText>{error}</ErrorText>
      <ConfirmDialog
        visible={isAsking}
        title="Erase earlier training?"
        message="This may be its only copy."
        confirmLabel="Erase"
        destructive
        onCancel={() => setAsking(false)}
        onConfirm={() => dispatch(eraseEarlierCopies())}
      />
    </Screen>
  );
}
