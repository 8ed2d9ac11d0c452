import { commitInSteps, InvalidChange } from '@tracker/client/commit';
import { faultOf } from '@tracker/client/fault';
import { heldRecords } from '@tracker/client/held-records';
import type { ImportBatch } from '@tracker/domain/schema/import-batch';
import type { Change } from '@tracker/domain/schema/records';
import type { Backup } from '@tracker/domain/transfer/backup/backup';
import { restorationOf } from '@tracker/domain/transfer/backup/restore';
import { openFile } from '@tracker/domain/transfer/files/open-file';
import { importChanges, type Import } from '@tracker/domain/transfer/import/import';
import { undoImport } from '@tracker/domain/transfer/import/undo';
import { readImport } from '@tracker/domain/transfer/read';
import { UnreadableFile, type Answers, type ReadOutcome } from '@tracker/domain/transfer/reading';
import { useState } from 'react';
import { announce } from '@/services/announce';
import { reportError } from '@/services/crash-reports';
import { pickFile, type PickedFile } from '@/services/files';
import { now } from '@/state/clock';
import { useReadLogbook } from '@/state/logbook';
import { useAppDispatch } from '@/state/store';
import { afterPaint } from '@/services/after-paint';

interface OpenedFile {
  name: string;
  texts: string[];
  answers: Answers;
}

type Step =
  | { kind: 'pick'; error?: string }
  | { kind: 'busy'; title: string; share?: number }
  | { kind: 'read'; file: OpenedFile; outcome: ReadOutcome }
  | { kind: 'backup'; backup: Backup };

const reviewOf = (file: OpenedFile): Step => ({
  kind: 'read',
  file,
  outcome: readImport(file.texts, { ...file.answers, today: now().date }),
});

async function opened(file: PickedFile): Promise<Step> {
  const contents = await openFile(file);
  return 'backup' in contents
    ? { kind: 'backup', ...contents }
    : reviewOf({ name: file.name, ...contents, answers: {} });
}

/** Pick, read, review, store. Nothing is written before `store` or `restore`. */
export function useImport() {
  const dispatch = useAppDispatch();
  const readLogbook = useReadLogbook();
  const [step, setStep] = useState<Step>({ kind: 'pick' });

  async function read(choose: () => Promise<PickedFile | OpenedFile | undefined>) {
    try {
      const file = await choose();
      if (!file) return;
      setStep({ kind: 'busy', title: 'Reading the file' });
      await afterPaint();
      setStep('texts' in file ? reviewOf(file) : await opened(file));
    } catch (error) {
      const isExplained = error instanceof UnreadableFile;
      if (!isExplained) reportError(faultOf('A file could not be opened', error));
      setStep({
        kind: 'pick',
        error: isExplained ? error.message : 'The file could not be opened.',
      });
    }
  }

  async function write(title: string, changesOf: () => Change[], done: string) {
    const showProgress = (share: number) => setStep({ kind: 'busy', title, share });
    showProgress(0);
    await afterPaint();
    try {
      // A save that fails is retried, and the app's own notice says so.
      if (await dispatch(commitInSteps(changesOf(), showProgress))) announce(done);
      setStep({ kind: 'pick' });
    } catch (error) {
      if (!(error instanceof InvalidChange)) throw error;
      setStep({ kind: 'pick', error: `Nothing was stored. ${error.message}.` });
    }
  }

  return {
    step,
    pick: () => read(pickFile),
    answer: (file: OpenedFile, answers: Answers) =>
      read(async () => ({ ...file, answers: { ...file.answers, ...answers } })),
    cancel: () => setStep({ kind: 'pick' }),
    store: (reviewed: Import) =>
      write('Importing', () => importChanges(readLogbook(), reviewed, now()), 'History imported'),
    restore: (backup: Backup, withSetup: boolean) =>
      write(
        'Restoring',
        () => {
          const { logs, setup } = restorationOf(dispatch(heldRecords()), backup);
          return withSetup ? logs.concat(setup) : logs;
        },
        'Backup restored',
      ),
    undo: (batch: ImportBatch) =>
      write('Undoing the import', () => undoImport(readLogbook(), batch), 'Import undone'),
  };
}
