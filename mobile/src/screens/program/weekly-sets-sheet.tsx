import { MUSCLE_LABELS } from '@tracker/domain/catalog/labels';
import { MUSCLES, type Muscle } from '@tracker/domain/schema/exercise';
import { Row } from '@/components/layout/row';
import { Sheet } from '@/components/overlays/sheet';
import { Rows } from '@/components/layout/surface';

interface WeeklySetsSheetProps {
  sets: ReadonlyMap<Muscle, number>;
  onClose: () => void;
}

export function WeeklySetsSheet({ sets, onClose }: WeeklySetsSheetProps) {
  return (
    <Sheet title="Sets a week" fact="By each exercise’s main muscle" onClose={onClose}>
      <Rows>
        {MUSCLES.filter((muscle) => sets.has(muscle)).map((muscle) => (
          <Row key={muscle} title={MUSCLE_LABELS[muscle]} value={sets.get(muscle)} />
        ))}
      </Rows>
    </Sheet>
  );
}
