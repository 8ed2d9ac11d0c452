import type { Phase } from '@tracker/client/selectors';
import { Stack } from 'expo-router';
import { Route, ScreenStack } from './screen-stack';

const SIGNED_IN_ROUTES = [
  '(tabs)',
  'workout/[id]',
  'entry/[id]',
  'cycle',
  'programs',
  'library/index',
  'library/[id]',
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
  'settings/exercises',
  'settings/reminder',
  'settings/sync',
];

export function Routes({ phase }: { phase: Phase }) {
  return (
    <ScreenStack>
      <Stack.Protected guard={phase === 'ready'}>
        {SIGNED_IN_ROUTES.map((name) => (
          <Route key={name} name={name} />
        ))}
        <Route name="session" options={{ gestureEnabled: false, animation: 'fade' }} />
        <Route name="next-set" options={{ animation: 'none' }} />
        <Route name="paywall" options={{ animation: 'slide_from_bottom' }} />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'onboarding'}>
        <Route name="onboarding" />
        <Route name="restore" />
      </Stack.Protected>
      <Stack.Protected guard={phase === 'signedOut'}>
        <Route name="sign-in" />
      </Stack.Protected>
    </ScreenStack>
  );
}
