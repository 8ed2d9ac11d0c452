import { keepingPastGoals } from '@tracker/domain/nutrition/basis';
import { rebuildDefaults, trainingForm } from '@tracker/domain/program/edit/forms';
import { generateProgram } from '@tracker/domain/program/generate/generate';
import type { Profile } from '@tracker/domain/schema/athlete';
import { Button } from '@/components/controls/button';
import { useZodForm } from '@/components/forms/form';
import { Sheet } from '@/components/overlays/sheet';
import { DaysField, TrainingFields } from '@/screens/onboarding/training-fields';
import { newId } from '@/services/ids';
import { useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook } from '@/state/logbook';

export function RebuildSheet({ profile, onClose }: { profile: Profile; onClose: () => void }) {
  const commit = useCommit();
  const logbook = useLogbook();
  const today = useToday();
  const form = useZodForm(trainingForm, rebuildDefaults(logbook, profile, today));
  const rebuild = form.handleSubmit((choices) => {
    onClose();
    const program = generateProgram(logbook, { ...profile, ...choices }, today, newId());
    commit(keepingPastGoals(logbook, program, today), {
      undo: 'Program rebuilt',
    });
  });
  return (
    <Sheet
      title="Rebuild program"
      fact="The program that you have now is saved, to go back to."
      onClose={onClose}
      footer={<Button label="Rebuild" onPress={rebuild} />}
    >
      <DaysField control={form.control} />
      <TrainingFields control={form.control} />
    </Sheet>
  );
}
