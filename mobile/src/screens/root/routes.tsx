import type { Phase } from '@tracker/client/selectors';
import { Stack } from 'expo-router';
import { FailedScreen } from './failures';
import { STACK_PROPS } from './stack-props';

const SIGNED_IN_ROUTES = [
  '(tabs)',
  'workout/[id]',
  'fitness',
  'summary/[id]',
  'lift/[id]',
  'history/[id]',
  'records/[id]',
  'report/[id]',
  'food-search',
  'import',
  'export',
  'settings/profile',
  'settings/plates',
  'settings/reminder',
  'settings/sync',
];

export function Routes({ phase }: { phase: Phase }) {
  return (
    <Stack {...STACK_PROPS} unstable_screenErrorBoundary={FailedScreen}>
      <Stack.Protected guard={phase === 'ready'}>
        {SIGNED_IN_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        <Stack.Screen name="session" options={{ gestureEnabled: false, animation: 'fade' }} />
        <Stack.Screen name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'onboarding'}>
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signedOut'}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
