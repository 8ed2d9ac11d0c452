import { z } from 'zod';
import type { Unit } from '../schema/athlete';
import { seconds, weightKg } from '../schema/fields';
import { fromKg, toKg } from './units';

// Three digits after the mark could as well be thousands (1,000), so they are not a number here.
const TYPED_NUMBER = /^(\d+([.,]\d{0,2})?|[.,]\d{1,2}|0[.,]\d+)$/;

/** Reads `82.5` and `82,5` alike. Anything else is NaN, which every field's schema refuses. */
function parseTypedNumber(text: string) {
  const trimmed = text.trim();
  return TYPED_NUMBER.test(trimmed) ? Number(trimmed.replace(',', '.')) : NaN;
}

/** A text field that holds the stored `field`, with that field's limits and message. */
export const typedNumber = (field: z.ZodNumber) =>
  z.string().transform(parseTypedNumber).pipe(field);

/** Reads `90` and `1:30` alike. */
function parseSeconds(text: string) {
  const clock = /^(\d+):([0-5]\d)$/.exec(text.trim());
  return clock ? 60 * Number(clock[1]) + Number(clock[2]) : parseTypedNumber(text);
}

export const typedSeconds = z.string().transform(parseSeconds).pipe(seconds);

/** A text field that holds a weight in `unit`, and gives kilograms within the limits of `field`. */
export function typedWeight(unit: Unit, field: z.ZodNumber = weightKg) {
  const min = Math.ceil(fromKg(field.minValue ?? 0, unit));
  const max = Math.floor(fromKg(field.maxValue ?? 0, unit));
  return z
    .string()
    .transform((text) => toKg(parseTypedNumber(text), unit))
    .refine((kg) => field.safeParse(kg).success, `Enter a weight from ${min} to ${max} ${unit}`);
}

/** A text field that may be left empty. */
export const optional = (field: z.ZodType<number, string>) =>
  z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional());
