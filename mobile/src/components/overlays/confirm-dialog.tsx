import { Button } from '../controls/button';
import { Sheet } from './sheet';
import { Text } from '../text';

interface ConfirmDialogProps {
  visible?: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** For what cannot be undone. Everything else happens at once, with Undo. */
export function ConfirmDialog({
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive,
  onConfirm,
  onCancel,
  ...sheet
}: ConfirmDialogProps) {
  return (
    <Sheet
      {...sheet}
      onClose={onCancel}
      footer={
        <>
          <Button
            kind={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            onPress={onConfirm}
          />
          <Button kind="secondary" label={cancelLabel} onPress={onCancel} />
        </>
      }
    >
      <Text tone="settled">{message}</Text>
    </Sheet>
  );
}
