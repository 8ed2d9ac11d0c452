import { Row } from '../layout/row';
import { SwitchMark } from './switch-mark';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      accessory={<SwitchMark on={value} />}
    />
  );
}
