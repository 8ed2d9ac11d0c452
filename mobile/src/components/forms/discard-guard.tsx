import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { ConfirmDialog } from '../overlays/confirm-dialog';

export function DiscardDialog(props: {
  visible?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}) {
  return (
    <ConfirmDialog
      title="Discard changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      destructive
      {...props}
    />
  );
}

/** Asks before a screen with unsaved edits is left, by its link, a swipe or the back button. */
export function DiscardGuard({ hasEdits }: { hasEdits: boolean }) {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(hasEdits, ({ data }) => setLeaving(data.action));
  if (!leaving) return null;
  return (
    <DiscardDialog
      onCancel={() => setLeaving(undefined)}
      onConfirm={() => {
        setLeaving(undefined);
        navigation.dispatch(leaving);
      }}
    />
  );
}
