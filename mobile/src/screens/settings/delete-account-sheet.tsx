import { deleteAccount } from '@tracker/client/account';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { FormField, useZodForm } from '@/components/forms/form';
import { Sheet } from '@/components/overlays/sheet';
import { Text } from '@/components/text';
import { announce } from '@/services/announce';
import { useAppDispatch } from '@/state/store';

const WORD = 'DELETE';
const schema = z.object({
  word: z.string().refine((text) => text.trim() === WORD, `Type ${WORD} in capitals`),
});

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const form = useZodForm(schema, { word: '' });
  const submit = form.handleSubmit(async () => {
    const outcome = await dispatch(deleteAccount());
    if (outcome.ok) announce('Account deleted');
    else form.setError('word', { message: outcome.message });
  });
  return (
    <Sheet
      title="Delete account"
      onClose={onClose}
      footer={
        <Button
          kind="destructive"
          label="Delete everything"
          busy={form.formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text tone="settled">
        Your program, sessions, meals, weigh-ins and reports are erased from the server and from
        each of your devices when it next connects. This cannot be undone.
      </Text>
      <FormField
        control={form.control}
        name="word"
        label={`Type ${WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </Sheet>
  );
}
