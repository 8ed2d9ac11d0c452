import { faultOf } from '@tracker/client/fault';
import { heldRecords } from '@tracker/client/held-records';
import { backupArchive } from '@tracker/domain/transfer/backup/backup';
import { exportArchive, exportCounts } from '@tracker/domain/transfer/export/export';
import { countOf } from '@tracker/domain/wording/numbers';
import { useState } from 'react';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Surface } from '@/components/layout/surface';
import { ErrorText, Text } from '@/components/text';
import { afterPaint } from '@/services/after-paint';
import { reportError } from '@/services/crash-reports';
import { shareFile } from '@/services/files';
import { now } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { useAppDispatch } from '@/state/store';

export function ExportScreen() {
  const dispatch = useAppDispatch();
  const logbook = useLogbook();
  const files = exportCounts(logbook);
  const [state, setState] = useState<'idle' | 'export' | 'backup' | 'failed'>('idle');

  async function share(kind: 'export' | 'backup') {
    setState(kind);
    await afterPaint();
    try {
      const { date } = now();
      await shareFile(
        await (kind === 'export'
          ? exportArchive(logbook, date)
          : backupArchive(dispatch(heldRecords()), date)),
      );
      setState('idle');
    } catch (error) {
      reportError(faultOf(`The ${kind} could not be shared`, error));
      setState('failed');
    }
  }

  return (
    <Screen
      title="Export data"
      fact="One ZIP file of four CSV files"
      back="Settings"
      footer={
        <>
          {state === 'failed' && <ErrorText>The file could not be shared. Try again.</ErrorText>}
          <Button label="Export" busy={state === 'export'} onPress={() => share('export')} />
        </>
      }
    >
      <Surface>
        {files.map(({ name, rows }) => (
          <Row key={name} title={name} value={countOf(rows, 'row')} />
        ))}
      </Surface>
      <Section title="Full backup">
        <Text tone="settled">
          All of that, with your program, settings, saved foods and answers to the coach. Import
          history restores it. Reports and your subscription stay with this account.
        </Text>
        <Button
          kind="secondary"
          label="Save a backup"
          busy={state === 'backup'}
          onPress={() => share('backup')}
        />
      </Section>
    </Screen>
  );
}
