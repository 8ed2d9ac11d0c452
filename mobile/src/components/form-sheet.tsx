import { useState } from 'react';
import { Button } from './button';
import { ConfirmDialog } from './confirm-dialog';
import { Sheet, type SheetProps } from './sheet';

interface FormSheetProps extends Pick<SheetProps, 'title' | 'fact' | 'onClose' | 'children'> {
  submitLabel: string;
  onSubmit: () => void;
  /** Something was typed, so closing asks first. */
  isDirty: boolean;
}

export function FormSheet({
  submitLabel,
  onSubmit,
  isDirty,
  onClose,
  children,
  ...sheet
}: FormSheetProps) {
  const [isAsking, setAsking] = useState(false);
  return (
    <Sheet
      {...sheet}
      onClose={isDirty ? () => setAsking(true) : onClose}
      footer={<Button label={submitLabel} onPress={onSubmit} />}
    >
      {children}
      <ConfirmDialog
        visible={isAsking}
        title="Discard changes?"
        message="They have not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        destructive
        onConfirm={onClose}
        onCancel={() => setAsking(false)}
      />
    </Sheet>
  );
}
