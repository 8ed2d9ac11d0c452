import type { Tone } from '@/theme/tokens';
import { Icon } from '../icon';

export function LockBadge({ tone = 'caption' }: { tone?: Tone }) {
  return <Icon name="lock-closed" size={14} tone={tone} label="Locked" />;
}
