import type { Exercise } from '../schema/exercise';
import { ARMS } from './regions/arms';
import { BACK } from './regions/back';
import { CHEST } from './regions/chest';
import { CONDITIONING } from './regions/conditioning';
import { CORE } from './regions/core';
import { HIPS } from './regions/hips';
import { LEGS } from './regions/legs';
import { SHOULDERS } from './regions/shoulders';

/** Bodyweight exercises from easy to hard. */
const LADDERS = [
  ['incline-push-up', 'push-up', 'decline-push-up', 'archer-push-up', 'one-arm-push-up'],
  ['deficit-push-up', 'archer-push-up'],
  ['bench-dip', 'diamond-push-up', 'triceps-dip', 'ring-dip'],
  ['chest-dip', 'ring-dip'],
  ['pike-push-up', 'elevated-pike-push-up', 'handstand-push-up'],
  ['negative-pull-up', 'chin-up', 'pull-up', 'wide-grip-pull-up', 'archer-pull-up'],
  ['neutral-grip-pull-up', 'wide-grip-pull-up'],
  ['inverted-row', 'feet-elevated-row', 'archer-row'],
  ['ring-row', 'feet-elevated-row'],
  [
    'bodyweight-squat',
    'bodyweight-lunge',
    'bodyweight-split-squat',
    'skater-squat',
    'pistol-squat',
  ],
  ['cossack-squat', 'skater-squat'],
  ['reverse-nordic', 'sissy-squat'],
  ['glute-bridge', 'single-leg-glute-bridge', 'single-leg-hip-thrust'],
  ['sliding-leg-curl', 'nordic-curl'],
  ['ball-leg-curl', 'nordic-curl'],
  ['bodyweight-calf-raise', 'single-leg-calf-raise'],
  ['reverse-crunch', 'lying-leg-raise', 'hanging-knee-raise', 'hanging-leg-raise', 'toes-to-bar'],
  ['crunch', 'sit-up', 'v-up', 'dragon-flag'],
];

const HARDER_IDS = new Map(
  LADDERS.flatMap((ladder) => ladder.map((id, rung) => [id, ladder[rung + 1]] as const)).filter(
    ([, harderId]) => harderId,
  ),
);

export const CATALOG: readonly Exercise[] = [
  CHEST,
  BACK,
  SHOULDERS,
  ARMS,
  LEGS,
  HIPS,
  CORE,
  CONDITIONING,
]
  .flat()
  .map((exercise) => {
    const harderId = HARDER_IDS.get(exercise.id);
    return harderId ? { ...exercise, harderId } : exercise;
  });

export const CATALOG_BY_ID: ReadonlyMap<string, Exercise> = new Map(
  CATALOG.map((exercise) => [exercise.id, exercise]),
);
