import { Icon } from '@/components/icon';
import { Row } from '@/components/layout/row';
import { Span } from '@/components/text';

interface DayRowProps {
  day: string;
  workoutName: string | undefined;
  onPress?: () => void;
}

export function DayRow({ day, workoutName, onPress }: DayRowProps) {
  return (
    <Row
      title={day}
      tone={workoutName ? 'text' : 'caption'}
      value={workoutName ?? <Span tone="caption">Rest</Span>}
      aria-label={`${day}, ${workoutName ?? 'Rest'}`}
      accessory={onPress && <Icon name="chevron-down" size={16} tone="caption" />}
      onPress={onPress}
    />
  );
}
