import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { ErrorText, Text } from '@/components/text';
import { BusyStep } from './busy-step';
import { RestoreStep } from './restore-step';
import { useImport } from './use-import';

const NOT_A_BACKUP =
  'That file is not a backup. You can import it in Settings once you are set up.';

/** In place of onboarding, for an athlete who brings a backup. */
export function RestoreScreen() {
  const { step, pick, cancel, restore } = useImport();
  if (step.kind === 'busy') return <BusyStep {...step} />;
  if (step.kind === 'backup')
    return (
      <RestoreStep
        isNewAccount
        backup={step.backup}
        onRestore={(withSetup) => restore(step.backup, withSetup)}
        onBack={cancel}
      />
    );

  const error = step.kind === 'pick' ? step.error : NOT_A_BACKUP;
  return (
    <Screen
      title="Restore backup"
      back="About you"
      footer={
        <>
          {error && <ErrorText>{error}</ErrorText>}
          <Button label="Choose file" onPress={pick} />
        </>
      }
    >
      <Text tone="settled">
        Choose the file that Save a backup made. Your history, program and settings come back.
      </Text>
    </Screen>
  );
}
