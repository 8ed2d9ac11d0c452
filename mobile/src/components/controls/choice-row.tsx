import { Icon } from '../icon';
import { Row } from '../layout/row';

interface ChoiceRowProps {
  role: 'radio' | 'checkbox';
  title: string;
  subtitle?: string;
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ checked, ...row }: ChoiceRowProps) {
  const [on, off] =
    row.role === 'radio'
      ? (['checkmark-circle', 'ellipse-outline'] as const)
      : (['checkbox', 'square-outline'] as const);
  return (
    <Row
      {...row}
      aria-checked={checked}
      accessory={<Icon name={checked ? on : off} size={24} tone={checked ? 'text' : 'caption'} />}
    />
  );
}
