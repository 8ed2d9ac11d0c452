import { z } from 'zod';
import { name, note } from '@tracker/domain/schema/fields';
import type { Session } from '@tracker/domain/schema/session';
import { timesAsTyped, timesForm } from '@tracker/domain/session/times';
import { FormField, useZodForm } from '@/components/forms/form';
import { FormSheet } from '@/components/forms/form-sheet';
import { deviceTimeZone } from '@/services/time-zone';
import { now } from '@/state/clock';
import { TimesFields } from './times-fields';
import { useAmend } from './use-amend';

/** A finished session's name, times and note. */
export function DetailsSheet({ session, onClose }: { session: Session; onClose: () => void }) {
  const amend = useAmend(session.id);
  const timeZone = deviceTimeZone();
  const form = useZodForm(z.object({ name, note, times: timesForm(now, timeZone, session) }), {
    name: session.name,
    note: session.note ?? '',
    times: timesAsTyped(session, timeZone),
  });
  const save = form.handleSubmit(({ times, ...typed }) => {
    if (amend([{ ...session, ...times, name: typed.name, note: typed.note || undefined }]))
      onClose();
  });
  return (
    <FormSheet
      title="Edit session"
      submitLabel="Save"
      onSubmit={save}
      isDirty={form.formState.isDirty}
      onClose={onClose}
    >
      <FormField control={form.control} name="name" label="Name" />
      <TimesFields control={form.control} />
      <FormField multiline control={form.control} name="note" label="Note" />
    </FormSheet>
  );
}
