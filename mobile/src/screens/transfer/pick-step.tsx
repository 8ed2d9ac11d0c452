import type { ImportBatch } from '@tracker/domain/schema/import-batch';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { ErrorText } from '@/components/text';
import { PastImports } from './past-imports';
import { RoutineOffer } from './routine-offer';

interface PickStepProps {
  error?: string;
  onPick: () => void;
  onUndo: (batch: ImportBatch) => void;
}

export function PickStep({ error, onPick, onUndo }: PickStepProps) {
  return (
    <Screen
      title="Import history"
      fact="You review a file before it is stored"
      back="Back"
      footer={
        <>
          {error && <ErrorText>{error}</ErrorText>}
          <Button label="Choose file" onPress={onPick} />
        </>
      }
    >
      <RoutineOffer />
      <PastImports onUndo={onUndo} />
      <Section quiet title="Files that import">
        <Surface>
          <Row title="Strong, Hevy or FitNotes" subtitle="The CSV export in that app’s settings" />
          <Row title="This app" subtitle="The export or the backup from Export data" />
        </Surface>
      </Section>
    </Screen>
  );
}
