import type { Goal } from '../../schema/athlete';

/**
 * The places that a workout has to fill, each with its exercises in order of preference. Every
 * list reaches from the gym down to dumbbells alone and to bodyweight alone, unless those have
 * nothing worth doing for it.
 */
export const SLOTS = {
  bench: ['bench-press', 'dumbbell-bench-press', 'push-up'],
  incline: ['incline-dumbbell-press', 'decline-push-up'],
  secondPress: ['machine-chest-press', 'chest-dip', 'dumbbell-floor-press'],
  fly: ['cable-fly', 'dumbbell-fly', 'deficit-push-up'],
  press: ['overhead-press', 'dumbbell-shoulder-press', 'pike-push-up'],
  seatedPress: ['seated-dumbbell-press', 'pike-push-up'],
  lateral: ['lateral-raise'],
  secondLateral: ['cable-lateral-raise', 'lateral-raise'],
  rearDelt: ['face-pull', 'reverse-fly', 'prone-y-raise'],
  row: ['barbell-row', 'dumbbell-row', 'inverted-row'],
  supportedRow: ['seated-cable-row', 'incline-dumbbell-row', 'feet-elevated-row'],
  pulldown: ['lat-pulldown', 'chin-up', 'dumbbell-row', 'dumbbell-pullover'],
  pullUp: ['pull-up', 'bent-over-dumbbell-row'],
  shrug: ['dumbbell-shrug'],
  curl: ['dumbbell-curl', 'bodyweight-curl'],
  secondCurl: ['hammer-curl', 'bodyweight-curl'],
  triceps: ['triceps-pushdown', 'dumbbell-skull-crusher', 'diamond-push-up'],
  secondTriceps: [
    'overhead-cable-extension',
    'overhead-dumbbell-extension',
    'bodyweight-triceps-extension',
  ],
  squat: ['back-squat', 'goblet-squat', 'skater-squat'],
  secondSquat: ['leg-press', 'dumbbell-squat', 'cossack-squat'],
  lunge: ['bulgarian-split-squat', 'bodyweight-split-squat'],
  legExtension: ['leg-extension', 'reverse-nordic', 'step-up'],
  deadlift: ['deadlift', 'dumbbell-romanian-deadlift', 'single-leg-hip-hinge'],
  hinge: ['romanian-deadlift', 'single-leg-romanian-deadlift', 'single-leg-hip-hinge'],
  hipThrust: ['hip-thrust', 'dumbbell-hip-thrust', 'single-leg-glute-bridge'],
  legCurl: ['lying-leg-curl', 'sliding-leg-curl', 'dumbbell-leg-curl'],
  secondLegCurl: ['seated-leg-curl', 'sliding-leg-curl', 'dumbbell-leg-curl'],
  calves: ['standing-calf-raise', 'dumbbell-calf-raise', 'single-leg-calf-raise'],
  secondCalves: ['seated-calf-raise', 'dumbbell-calf-raise', 'single-leg-calf-raise'],
  abs: ['cable-crunch', 'lying-leg-raise', 'dumbbell-crunch'],
  secondAbs: ['hanging-knee-raise', 'dumbbell-crunch'],
} as const;

export type Slot = keyof typeof SLOTS;

/** Tried before a slot's own list. */
export const PREFERRED_FOR: Record<Goal, Partial<Record<Slot, string>>> = {
  strength: {
    secondSquat: 'front-squat',
    secondPress: 'paused-bench-press',
    incline: 'incline-bench-press',
  },
  hypertrophy: { curl: 'incline-curl' },
  fatLoss: {},
};

/** What takes an exercise's place for an athlete who may not yet lift their own weight that way. */
export const EASIER = new Map([
  ['pull-up', ['assisted-pull-up', 'negative-pull-up']],
  ['chin-up', ['assisted-chin-up', 'negative-pull-up']],
  ['chest-dip', ['assisted-dip', 'dumbbell-floor-press', 'incline-push-up']],
  ['decline-push-up', ['push-up']],
  ['deficit-push-up', ['incline-push-up']],
  ['diamond-push-up', ['bench-dip']],
  ['skater-squat', ['bodyweight-lunge']],
  ['feet-elevated-row', ['inverted-row']],
]);
