import { useState } from 'react';
import { Button } from '../controls/button';
import { DiscardDialog } from './discard-guard';
import { Sheet, type SheetProps } from '../overlays/sheet';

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
      <DiscardDialog visible={isAsking} onConfirm={onClose} onCancel={() => setAsking(false)} />
    </Sheet>
  );
}
