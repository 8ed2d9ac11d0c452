import type { Change } from '@tracker/domain/schema/records';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { DiscardGuard } from '@/components/forms/discard-guard';
import { Screen } from '@/components/layout/screen';
import { goBack } from '@/components/layout/top-bar';
import { useCommit } from '@/state/commit';

interface FormPageProps<Input extends FieldValues, Output> {
  title: string;
  fact?: string;
  form: UseFormReturn<Input, unknown, Output>;
  toChanges: (values: Output) => Change[];
  children: ReactNode;
}

export function FormPage<Input extends FieldValues, Output>({
  form,
  toChanges,
  children,
  ...frame
}: FormPageProps<Input, Output>) {
  const commit = useCommit();
  const { isDirty } = useFormState({ control: form.control });
  const [isSaved, setSaved] = useState(false);
  // Leaves one render after saving, when the guard has stood down.
  useEffect(() => {
    if (isSaved) goBack();
  }, [isSaved]);
  const save = form.handleSubmit((values) => setSaved(commit(toChanges(values))));
  return (
    <Screen {...frame} back="Settings" footer={<Button label="Save" onPress={save} />}>
      {children}
      <DiscardGuard hasEdits={isDirty && !isSaved} />
    </Screen>
  );
}
