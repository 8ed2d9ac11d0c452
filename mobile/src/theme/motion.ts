export { useReducedMotion } from './reduced-motion';

export const MOTION_MS = 200;

/** The opacity of a control. */
export const dimmed = { pressed: 0.6, disabled: 0.4 } as const;
