import { heldRecords } from '@tracker/client/held-records';
import type { Backup } from '@tracker/domain/transfer/backup/backup';
import { restorationOf } from '@tracker/domain/transfer/backup/restore';
import { countsIn, wordLines } from '@tracker/domain/transfer/wording';
import { formatFullDate } from '@tracker/domain/wording/dates';
import { countOf, formatNumber } from '@tracker/domain/wording/numbers';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { SwitchRow } from '@/components/controls/switch-row';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { Text } from '@/components/text';
import { useAppDispatch } from '@/state/store';

interface RestoreStepProps {
  backup: Backup;
  /** The account has no program of its own to keep. */
  isNewAccount?: boolean;
  onRestore: (withSetup: boolean) => void;
  onBack: () => void;
}

/** What a backup would bring back, and whether its program takes the place of the present one. */
export function RestoreStep({ backup, isNewAccount, onRestore, onBack }: RestoreStepProps) {
  const dispatch = useAppDispatch();
  const [{ logs, setup, hasMovedOn }] = useState(() =>
    restorationOf(dispatch(heldRecords()), backup),
  );
  const counts = countsIn(logs);
  const [withSetup, setWithSetup] = useState(isNewAccount || !hasMovedOn);
  const hasWork = logs.length > 0 || (withSetup && setup.length > 0);

  return (
    <Screen
      title="Restore backup"
      fact={`Made on ${formatFullDate(backup.date)}`}
      back="Back"
      onBack={onBack}
      footer={
        hasWork ? (
          <Button label="Restore" onPress={() => onRestore(withSetup)} />
        ) : (
          <Button label="Done" onPress={onBack} />
        )
      }
    >
      {counts.length ? (
        <Section quiet title="Comes back">
          <Surface>
            {counts.map(({ title, count }) => (
              <Row key={title} title={title} value={formatNumber(count)} />
            ))}
          </Surface>
        </Section>
      ) : (
        <Text tone="settled">None of this backup’s history is missing here.</Text>
      )}
      {!isNewAccount && setup.length > 0 && (
        <Surface>
          <SwitchRow
            title="Program and settings"
            subtitle={withSetup ? 'The backup’s replace yours' : 'Yours stay as they are'}
            value={withSetup}
            onChange={setWithSetup}
          />
        </Surface>
      )}
      {backup.badLines.length > 0 && (
        <Section title="Left out">
          <Surface>
            <Row
              title="Unreadable"
              subtitle={wordLines(backup.badLines)}
              value={countOf(backup.badLines.length, 'record')}
            />
          </Surface>
        </Section>
      )}
      {!isNewAccount && <Text variant="aside">What you logged since the backup stays.</Text>}
    </Screen>
  );
}
