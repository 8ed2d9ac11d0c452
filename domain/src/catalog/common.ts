/** The exercises that most lifters' logs hold, roughly the commonest first. */
const COMMON_IDS = `
  bench-press back-squat deadlift overhead-press barbell-row lat-pulldown pull-up lateral-raise
  leg-press dumbbell-curl romanian-deadlift triceps-pushdown incline-dumbbell-press leg-extension
  dumbbell-shoulder-press seated-cable-row dumbbell-bench-press hammer-curl incline-bench-press
  seated-leg-curl lying-leg-curl barbell-curl machine-chest-press dumbbell-row chin-up chest-dip
  push-up standing-calf-raise seated-calf-raise bulgarian-split-squat cable-fly face-pull hip-thrust
  cable-curl back-extension hanging-leg-raise cable-crunch plank overhead-dumbbell-extension
  machine-shoulder-press cable-lateral-raise incline-curl dumbbell-shrug dumbbell-lunge pec-deck
  skull-crusher hack-squat front-raise reverse-pec-deck machine-row preacher-curl t-bar-row
  front-squat rope-pushdown overhead-cable-extension dumbbell-fly reverse-fly ez-bar-curl
  close-grip-bench-press sumo-deadlift goblet-squat walking-lunge crunch treadmill triceps-dip
  machine-fly barbell-skull-crusher machine-preacher-curl dumbbell-preacher-curl incline-smith-press
  seated-dumbbell-press arnold-press concentration-curl machine-crunch lying-leg-raise hip-abduction
  hip-adduction dumbbell-romanian-deadlift barbell-shrug upright-row smith-squat decline-bench-press
  incline-machine-press machine-lateral-raise machine-pulldown calf-press straight-arm-pulldown
  assisted-pull-up ab-wheel russian-twist sit-up farmers-walk running stationary-bike rowing-machine
`
  .trim()
  .split(/\s+/);

/** From 1 for the commonest down to a half. What is not listed has none. */
export const COMMONNESS: ReadonlyMap<string, number> = new Map(
  COMMON_IDS.map((id, place) => [id, 1 - place / (2 * COMMON_IDS.length)]),
);
