import type { SetLog } from '../schema/session';
import type { Lifted } from './lift-load';

const MOST_RELIABLE_REPS = 12;

/** Epley's formula. */
export const estimatedOneRepMax = ({ weightKg, reps }: Lifted) => weightKg * (1 + reps / 30);

export const isRoughEstimate = ({ reps }: Pick<SetLog, 'reps'>) => reps > MOST_RELIABLE_REPS;
