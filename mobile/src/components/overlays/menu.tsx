import { useState } from 'react';
import { IconButton } from '../controls/button';
import { Icon, type IconName } from '../icon';
import { Row } from '../layout/row';
import { Sheet, type SheetProps } from './sheet';
import { Rows } from '../layout/surface';

export interface MenuAction {
  label: string;
  onPress: () => void;
  subtitle?: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  locked?: boolean;
  /** Marks the current one, in a menu of choices. */
  selected?: boolean;
}

interface MenuProps extends Pick<SheetProps, 'visible' | 'onClose' | 'title' | 'fact'> {
  actions: readonly MenuAction[];
}

export function Menu({ actions, ...sheet }: MenuProps) {
  const choose = ({ onPress }: MenuAction) => {
    sheet.onClose();
    onPress();
  };
  return (
    <Sheet {...sheet}>
      <Rows>
        {actions.map((action, index) => {
          const tone = action.destructive ? 'danger' : 'text';
          return (
            <Row
              key={index}
              title={action.label}
              subtitle={action.subtitle}
              tone={tone}
              leading={action.icon && <Icon name={action.icon} tone={tone} />}
              accessory={action.selected && <Icon name="checkmark" label="Selected" />}
              disabled={action.disabled}
              locked={action.locked}
              onPress={() => choose(action)}
            />
          );
        })}
      </Rows>
    </Sheet>
  );
}

/** The three dots that open a menu for the thing named `title`. */
export function MenuButton({ title, actions }: Pick<MenuProps, 'title' | 'actions'>) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={`More for ${title}`}
        tone="caption"
        onPress={() => setOpen(true)}
      />
      <Menu visible={open} onClose={() => setOpen(false)} title={title} actions={actions} />
    </>
  );
}
