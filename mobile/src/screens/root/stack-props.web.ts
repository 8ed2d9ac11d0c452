import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { sceneLayout } from './scene';

/** Only beneath a transparent screen does the stack leave the hiding to the scene. */
export const STACK_PROPS: ComponentProps<typeof Stack> = {
  screenOptions: { headerShown: false, presentation: 'transparentModal' },
  screenLayout: sceneLayout,
};
