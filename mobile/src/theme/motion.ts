import { useReducedMotion } from 'react-native-reanimated';

export const MOTION_MS = 200;

/** The opacity of a control. */
export const dimmed = { pressed: 0.6, disabled: 0.4 } as const;

const entrance = (from: object) =>
  ({
    animationName: { from },
    animationDuration: MOTION_MS,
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
