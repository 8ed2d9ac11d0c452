import { requestCode, signIn } from '@tracker/client/account';
import { signInCode } from '@tracker/domain/schema/sync';
import { useState } from 'react';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { FormField, useZodForm } from '@/components/forms/form';
import { Screen } from '@/components/layout/screen';
import { announce } from '@/services/announce';
import { awaitedCode } from '@/services/awaited-code';
import { useAppDispatch } from '@/state/store';

const schema = z.object({ code: signInCode });

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }) {
  const dispatch = useAppDispatch();
  const form = useZodForm(schema, { code: '' });
  const submit = form.handleSubmit(async ({ code }) => {
    const outcome = await dispatch(signIn(email, code));
    if (outcome.ok) await awaitedCode.forget();
    else form.setError('code', { message: outcome.message });
  });
  const [isResending, setResending] = useState(false);
  const resend = async () => {
    form.clearErrors('code');
    setResending(true);
    const outcome = await dispatch(requestCode(email));
    setResending(false);
    if (outcome.ok) announce('New code sent');
    else form.setError('code', { message: outcome.message });
  };
  return (
    <Screen
      title="Enter the code"
      fact={`Sent to ${email}`}
      back="Email"
      onBack={onBack}
      footer={
        <>
          <Button label="Sign in" busy={form.formState.isSubmitting} onPress={submit} />
          <Button
            kind="text"
            tone="caption"
            label="Send again"
            busy={isResending}
            onPress={resend}
          />
        </>
      }
    >
      <FormField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}
