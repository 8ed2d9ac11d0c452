import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

export const STACK_PROPS: ComponentProps<typeof Stack> = { screenOptions: { headerShown: false } };
