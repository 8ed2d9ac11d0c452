import { faultOf } from '@tracker/client/fault';
import { exportArchive, exportCounts } from '@tracker/domain/transfer/export';
import { countOf } from '@tracker/domain/wording/numbers';
import { useMemo, useState } from 'react';
import { Button } from '@/components/controls/button';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { Surface } from '@/components/layout/surface';
import { ErrorText, Text } from '@/components/text';
import { reportError } from '@/services/crash-reports';
import { shareFile } from '@/services/files';
import { now } from '@/state/clock';
import { useLogbook } from '@/state/logbook';
import { afterPaint } from '@/services/after-paint';

export function ExportScreen() {
  const logbook = useLogbook();
  const files = useMemo(() => exportCounts(logbook), [logbook]);
  const [state, setState] = useState<'idle' | 'busy' | 'failed'>('idle');

  async function share() {
    setState('busy');
    await afterPaint();
    try {
      await shareFile(await exportArchive(logbook, now().date));
      setState('idle');
    } catch (error) {
      reportError(faultOf('The export could not be shared', error));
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
          <Button label="Export" busy={state === 'busy'} onPress={share} />
        </>
      }
    >
      <Surface>
        {files.map(({ name, rows }) => (
          <Row key={name} title={name} value={countOf(rows, 'row')} />
        ))}
      </Surface>
      <Text tone="settled">Your program, settings, saved foods and reports are not included.</Text>
    </Screen>
  );
}
