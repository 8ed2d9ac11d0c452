import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { FailedScreen } from './failures';

export const Route = Stack.Screen;

/** From iOS 26 a swipe anywhere goes back, which would take over a chart's scrub or a slider. */
const OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function ScreenStack({ children }: { children: ReactNode }) {
  return (
    <Stack screenOptions={OPTIONS} unstable_screenErrorBoundary={FailedScreen}>
      {children}
    </Stack>
  );
}
