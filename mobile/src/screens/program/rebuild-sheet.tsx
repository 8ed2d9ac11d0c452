import { trainingForm } from '@tracker/domain/program/edit/forms';
import { generateProgram } from '@tracker/domain/program/generate/generate';
import type { Profile } from '@tracker/domain/schema/athlete';
import { Button } from '@/components/controls/button';
import { useZodForm } from '@/components/forms/form';
import { Sheet } from '@/components/overlays/sheet';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { newId } from '@/services/ids';
import { useReadLogbook } from '@/state/logbook';
import { DaysField, TrainingFields } from '@/screens/onboarding/training-fields';

export function RebuildSheet({ profile, onClose }: { profile: Profile; onClose: () => void }) {
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  const form = useZodForm(trainingForm, profile);
  const rebuild = form.handleSubmit((choices) => {
    onClose();
    commit(generateProgram(readLogbook(), { ...profile, ...choices }, now().date, newId()), {
      undo: 'Program rebuilt',
    });
  });
  return (
    <Sheet
      title="Rebuild program"
      fact="Replaces every workout. History stays."
      onClose={onClose}
      footer={<Button label="Rebuild" onPress={rebuild} />}
    >
      <DaysField control={form.control} />
      <TrainingFields control={form.control} />
    </Sheet>
  );
}
