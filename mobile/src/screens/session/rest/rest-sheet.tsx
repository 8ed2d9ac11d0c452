import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { typedNumber } from '@tracker/domain/loads/typed';
import { restSec } from '@tracker/domain/schema/fields';
import type { SetLog } from '@tracker/domain/schema/session';
import { rowsOf } from '@tracker/domain/session/sets/rows';
import { setRest } from '@tracker/domain/session/sets/sets';
import { formatClock } from '@tracker/domain/wording/dates';
import { Button } from '@/components/controls/button';
import { Chips } from '@/components/controls/chips';
import { FormField, useZodForm } from '@/components/forms/form';
import { Sheet } from '@/components/overlays/sheet';
import { numberOf, type ExerciseView } from '@/screens/session/exercise/exercise-view';
import { useRevise } from '@/screens/session/use-revise';

const REST_FORM = z.object({ seconds: typedNumber(restSec) });
const USUAL_RESTS = [60, 90, 120, 180, 300].map((seconds) => ({
  value: String(seconds),
  label: formatClock(seconds),
}));

export function RestSheet({
  view,
  row,
  onClose,
}: {
  view: ExerciseView;
  row: SetLog;
  onClose: () => void;
}) {
  const revise = useRevise(view.logged.session.id);
  const form = useZodForm(REST_FORM, { seconds: String(row.restSec) });
  const typed = useWatch({ control: form.control, name: 'seconds' });
  const fromHere = rowsOf(view.performance).filter(({ index }) => index >= row.index);
  const saveFor = (sets: readonly SetLog[]) =>
    form.handleSubmit(({ seconds }) => {
      revise(setRest(sets, seconds));
      onClose();
    });
  const footer = (
    <>
      <Button label="Save for this set" onPress={saveFor(fromHere.slice(0, 1))} />
      {fromHere.length > 1 && (
        <Button kind="secondary" label="Save for the sets left" onPress={saveFor(fromHere)} />
      )}
    </>
  );
  return (
    <Sheet title={`Rest after set ${numberOf(view, row)}`} onClose={onClose} footer={footer}>
      <Chips
        scroll
        label="Usual rests"
        options={USUAL_RESTS}
        value={typed}
        onChange={(seconds) => form.setValue('seconds', seconds, { shouldValidate: true })}
      />
      <FormField control={form.control} name="seconds" label="Seconds" inputMode="numeric" />
    </Sheet>
  );
}
