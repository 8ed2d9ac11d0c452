import { useState } from 'react';
import type { LocalDate } from '@tracker/domain/calendar';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { Row } from '@/components/layout/row';
import { Menu } from '@/components/overlays/menu';
import { useToday } from '@/state/clock';

interface DeletedItemsProps {
  items: readonly { id: string; name: string; removedOn?: LocalDate; restore: () => void }[];
  /** There is no room to bring one back. */
  isFull?: boolean;
}

/** The way back to what was deleted, long after its toast. */
export function DeletedItems({ items, isFull }: DeletedItemsProps) {
  const today = useToday();
  const [isOpen, setOpen] = useState(false);
  if (!items.length) return null;
  return (
    <>
      <Row chevron title="Deleted" value={items.length} onPress={() => setOpen(true)} />
      <Menu
        visible={isOpen}
        title="Bring back"
        actions={items.map(({ name, removedOn = today, restore }) => ({
          label: name,
          subtitle: `Deleted on ${formatShortDate(removedOn, today)}`,
          icon: 'arrow-undo-outline',
          disabled: isFull,
          onPress: restore,
        }))}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
