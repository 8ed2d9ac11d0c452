import type { Direction } from '@tracker/domain/prescription/difficulty';
import { Icon } from '@/components/icon';

/** A load, marked if it is a step up. A lighter one stays in ink. */
export function MarkedLoad({ text, change }: { text: string; change: Direction }) {
  if (change === 'same') return text;
  const isUp = change === 'up';
  return (
    <>
      {`${text}\u00A0`}
      <Icon
        name={isUp ? 'arrow-up' : 'arrow-down'}
        size={15}
        tone={isUp ? 'coach' : 'caption'}
        label={isUp ? 'Harder' : 'Easier'}
      />
    </>
  );
}
