import { requestCode } from '@tracker/client/account';
import { email } from '@tracker/domain/schema/sync';
import { Image, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { FormField, useZodForm } from '@/components/forms/form';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { useAppDispatch } from '@/state/store';
import { useTheme } from '@/theme/theme';

const MARKS = {
  light: require('../../../assets/splash.png'),
  dark: require('../../../assets/splash-dark.png'),
};

const schema = z.object({ email });

interface EmailStepProps {
  initial: string;
  onSent: (email: string) => void;
}

export function EmailStep({ initial, onSent }: EmailStepProps) {
  const dispatch = useAppDispatch();
  const { scheme } = useTheme();
  const form = useZodForm(schema, { email: initial });
  const submit = form.handleSubmit(async (values) => {
    const outcome = await dispatch(requestCode(values.email));
    if (outcome.ok) onSent(values.email);
    else form.setError('email', { message: outcome.message });
  });
  return (
    <Screen
      title="Know what to lift next, and why"
      fact="Workout Progress Tracker"
      footer={<Button label="Send code" busy={form.formState.isSubmitting} onPress={submit} />}
    >
      <View style={styles.brand}>
        <Image aria-hidden source={MARKS[scheme]} style={styles.mark} />
      </View>
      <Section title="Sign in">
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
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  mark: { width: 120, height: 120 },
});
