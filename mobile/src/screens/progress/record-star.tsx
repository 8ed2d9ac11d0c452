import { Icon } from '@/components/icon';

export function RecordStar() {
  return <Icon name="star" size={15} tone="record" label="Record" />;
}
