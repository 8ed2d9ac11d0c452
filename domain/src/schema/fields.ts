import { z } from 'zod';

export const MAX_WEIGHT_KG = 500;
export const MAX_REPS = 100;
export const MAX_REST_SEC = 600;
export const MAX_SET_SEC = 86_400;
export const MAX_SET_METERS = 500_000;
export const MAX_SETS = 20;
export const MAX_NAME_LENGTH = 80;
export const MAX_NOTE_LENGTH = 500;

/** The id of a record that others are filed under, so it holds no slash. */
export const id = z.string().regex(/^[\w:.-]{1,120}$/);
/** `parent/own`, so that even a tombstone tells where its record was filed. */
export const childId = z.string().regex(/^[\w:.-]{1,120}\/[\w:.-]{1,120}$/);
export const parentIdOf = (child: string) => child.slice(0, child.indexOf('/'));

export const localDate = z.iso.date();
/** The latest time whose date has a year of four digits in every time zone. */
export const LAST_INSTANT = Date.UTC(9999, 0);
/** Milliseconds since 1970. */
export const instant = z.int().min(0).max(LAST_INSTANT);
/** The time of a write. It is never shown, and the server clamps one from the future. */
export const writeStamp = z.int().min(0);
export const weekday = z.int().min(0).max(6);

export const name = z
  .string()
  .trim()
  .min(1, 'Enter a name')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters`);
export const note = z.string().max(MAX_NOTE_LENGTH, `Use at most ${MAX_NOTE_LENGTH} characters`);

export const wholeNumber = (min: number, max: number) => {
  const message = `Enter a whole number from ${min} to ${max}`;
  return z.int(message).min(min, message).max(max, message);
};
export const decimal = (min: number, max: number) => {
  const message = `Enter a number from ${min} to ${max}`;
  return z.number(message).min(min, message).max(max, message);
};

export const weightKg = decimal(0, MAX_WEIGHT_KG);
export const reps = wholeNumber(0, MAX_REPS);
export const targetReps = wholeNumber(1, MAX_REPS);
export const setCount = wholeNumber(1, MAX_SETS);
export const seconds = wholeNumber(0, MAX_SET_SEC);
export const meters = decimal(0, MAX_SET_METERS);
export const restSec = wholeNumber(0, MAX_REST_SEC);
