import { createHash } from 'node:crypto';

// Luck is drawn by name and not in sequence, so that two runs which train differently still meet
// the same good and bad days.

/** Evenly between 0 and 1. */
export const chanceOf = (seed: number, name: string) =>
  (createHash('sha256').update(`${seed} ${name}`).digest().readUInt32BE() + 0.5) / 2 ** 32;

/** A standard normal, by Box and Muller. */
export const normalOf = (seed: number, name: string) =>
  Math.sqrt(-2 * Math.log(chanceOf(seed, `${name} radius`))) *
  Math.cos(2 * Math.PI * chanceOf(seed, `${name} angle`));
