import { TIER_LABELS, type PaidTier } from '@tracker/domain/billing';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';

interface CancelButtonProps {
  tier: PaidTier;
  disabled: boolean;
  onCancel: () => void;
}

export function CancelButton({ tier, disabled, onCancel }: CancelButtonProps) {
  const [isAsking, setAsking] = useState(false);
  const name = TIER_LABELS[tier];
  return (
    <>
      <Button
        kind="text"
        tone="danger"
        label="Cancel subscription"
        disabled={disabled}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={isAsking}
        destructive
        title={`Cancel ${name}?`}
        message="You return to Free now. Your program and all that you logged are kept."
        confirmLabel={`Cancel ${name}`}
        cancelLabel={`Keep ${name}`}
        onConfirm={() => {
          setAsking(false);
          onCancel();
        }}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
