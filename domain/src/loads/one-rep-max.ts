import type { SetLog } from '../schema/session';
import type { Lifted } from './lift-load';

export const MOST_RELIABLE_REPS = 12;

/** By Epley's formula, a weight that goes for this many reps is half the one-rep max. */
export const EPLEY_REPS = 30;

/** The one-rep max, as a multiple of the weight that goes for `reps`. */
export const epleyFactor = (reps: number) => 1 + reps / EPLEY_REPS;

export const estimatedOneRepMax = ({ weightKg, reps }: Lifted) => weightKg * epleyFactor(reps);

export const isRoughEstimate = ({ reps }: Pick<SetLog, 'reps'>) => reps > MOST_RELIABLE_REPS;
