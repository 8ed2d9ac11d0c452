import { requestCode } from '@tracker/client/account';
import { email } from '@tracker/domain/schema/sync';
import { z } from 'zod';
import { Button } from '@/components/button';
import { FormField, useZodForm } from '@/components/form';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useAppDispatch } from '@/state/store';

const schema = z.object({ email });

interface EmailStepProps {
  initial: string;
  onSent: (email: string) => void;
}

export function EmailStep({ initial, onSent }: EmailStepProps) {
  const dispatch = useAppDispatch();
  const form = useZodForm(schema, { email: initial });
  const submit = form.handleSubmit(async (values) => {
    const outcome = await dispatch(requestCode(values.email));
    if (outcome.ok) onSent(values.email);
    else form.setError('email', { message: outcome.message });
  });
  return (
    <Screen
      title="Sign in"
      footer={<Button label="Send code" busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <Text variant="lede" tone="settled">
        Know what to lift next, and why.
      </Text>
      <FormField
        control={form.control}
        name="email"
        label="Email"
        hint="A new address starts a new account."
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
