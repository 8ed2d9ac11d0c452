import { useReducedMotion } from 'react-native-reanimated';

/** Milliseconds. */
export const duration = { settle: 200 } as const;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

const entrance = (from: object) =>
  ({
    animationName: { from },
    animationDuration: duration.settle,
    animationTimingFunction: 'ease-out',
  }) as const;

const ENTRANCES = {
  fade: entrance({ opacity: 0 }),
  rise: entrance({ transform: [{ translateY: 48 }] }),
  pop: entrance({ transform: [{ scale: 0.6 }] }),
};

/** A style for a Reanimated view as it appears, or nothing under Reduce Motion. */
export const useEntrance = (kind: keyof typeof ENTRANCES) =>
  useReducedMotion() ? undefined : ENTRANCES[kind];
