import { useState } from 'react';
import type { ImportBatch } from '@tracker/domain/schema/import-batch';
import { standingImports } from '@tracker/domain/transfer/import/undo';
import { wordContents } from '@tracker/domain/transfer/wording';
import { formatShortDate } from '@tracker/domain/wording/dates';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { useToday } from '@/state/clock';
import { useLogbook } from '@/state/logbook';

export function PastImports({ onUndo }: { onUndo: (batch: ImportBatch) => void }) {
  const logbook = useLogbook();
  const today = useToday();
  const imports = standingImports(logbook).map(({ batch, made }) => ({
    batch,
    contents: wordContents(made),
  }));
  const [undoing, setUndoing] = useState<(typeof imports)[number]>();
  if (!imports.length) return null;
  return (
    <Section quiet title="Imported">
      <Surface>
        {imports.map(({ batch, contents }) => (
          <Row
            key={batch.id}
            title={batch.fileName}
            subtitle={`${contents}, added ${formatShortDate(batch.date, today)}`}
            trailing={
              <Button
                compact
                kind="secondary"
                label="Undo"
                aria-label={`Undo the import of ${batch.fileName}`}
                onPress={() => setUndoing({ batch, contents })}
              />
            }
          />
        ))}
      </Surface>
      {undoing && (
        <ConfirmDialog
          destructive
          title="Undo this import?"
          message={`This removes ${undoing.contents} from all your devices, with any corrections made to them. What you logged here stays.`}
          confirmLabel="Undo import"
          onConfirm={() => onUndo(undoing.batch)}
          onCancel={() => setUndoing(undefined)}
        />
      )}
    </Section>
  );
}
