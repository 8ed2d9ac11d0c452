import { useIsFocused, type Stack } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Scene } from './scene';

function StackScene({ children }: { children: ReactNode }) {
  return <Scene isShown={useIsFocused()}>{children}</Scene>;
}

/** Only beneath a transparent screen does the stack leave the hiding to the scene. */
export const STACK_PROPS: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: ({ children }) => <StackScene>{children}</StackScene>,
};
