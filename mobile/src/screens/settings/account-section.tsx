import { signOut } from '@tracker/client/account';
import { offerCarryOver } from '@tracker/client/carry-over';
import { selectEarlierCopies, selectSyncStatus, selectUser } from '@tracker/client/selectors';
import { countOf } from '@tracker/domain/wording/numbers';
import { useState } from 'react';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { useAppDispatch, useAppSelector, useAppStore } from '@/state/store';
import { DeleteAccountSheet } from './delete-account-sheet';

export function AccountSection() {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const email = useAppSelector((state) => selectUser(state)?.email);
  const hasEarlierCopy = useAppSelector((state) => selectEarlierCopies(state).length > 0);
  const [atRisk, setAtRisk] = useState(0);
  const [isDeleting, setDeleting] = useState(false);

  const leave = () => void dispatch(signOut());
  const leaveIfSafe = () => {
    const { unsent, refused } = selectSyncStatus(store.getState());
    if (unsent + refused.length) setAtRisk(unsent + refused.length);
    else leave();
  };

  return (
    <Section quiet title="Account">
      <Surface>
        {hasEarlierCopy && (
          <Row
            chevron
            title="Earlier training"
            subtitle="On this device, and not in your account"
            onPress={() => dispatch(offerCarryOver())}
          />
        )}
        <Row title="Sign out" subtitle={email} onPress={leaveIfSafe} />
        <Row title="Delete account" tone="danger" onPress={() => setDeleting(true)} />
      </Surface>
      <ConfirmDialog
        visible={atRisk > 0}
        title={`${countOf(atRisk, 'change')} not sent`}
        message={`What is unsent stays on this device only, until ${email} signs in here again.`}
        confirmLabel="Sign out anyway"
        cancelLabel="Stay signed in"
        destructive
        onCancel={() => setAtRisk(0)}
        onConfirm={leave}
      />
      {isDeleting && <DeleteAccountSheet onClose={() => setDeleting(false)} />}
    </Section>
  );
}
