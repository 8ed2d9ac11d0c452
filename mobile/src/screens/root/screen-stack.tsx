import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { FailedScreen } from './failures';

export const Route = Stack.Screen;

export function ScreenStack({ children }: { children: ReactNode }) {
  return (
    <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={FailedScreen}>
      {children}
    </Stack>
  );
}
