import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform } from 'react-native';
import { MOTION_MS, useReducedMotion } from '@/theme/motion';

const GROWTH = { toValue: 1, duration: MOTION_MS, useNativeDriver: Platform.OS !== 'web' };

/** Grows into view, for what celebrates. */
export function Pop({ children }: { children: ReactNode }) {
  const isStill = useReducedMotion();
  const [scale] = useState(() => new Animated.Value(isStill ? 1 : 0.6));
  useEffect(() => Animated.timing(scale, GROWTH).start(), [scale]);
  return <Animated.View style={{ transform: [{ scale }] }}>{children}</Animated.View>;
}
