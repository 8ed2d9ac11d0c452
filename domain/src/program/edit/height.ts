import { z } from 'zod';
import { roundTo } from '../../arithmetic';
import { optional, typedNumber } from '../../loads/typed';
import { profile, type Unit } from '../../schema/athlete';
import { decimal, wholeNumber } from '../../schema/fields';

const CM_PER_INCH = 2.54;
const { heightCm } = profile.shape;

export const heightTexts = z.object({ cm: z.string(), feet: z.string(), inches: z.string() });
export type HeightTexts = z.infer<typeof heightTexts>;

export const NO_HEIGHT: HeightTexts = { cm: '', feet: '', inches: '' };

const metric = heightTexts.extend({ cm: typedNumber(heightCm) }).transform(({ cm }) => cm);

const imperial = heightTexts
  .extend({ feet: typedNumber(wholeNumber(3, 8)), inches: optional(typedNumber(decimal(0, 11.9))) })
  .transform(({ feet, inches = 0 }) => roundTo((12 * feet + inches) * CM_PER_INCH, 2))
  .refine((cm) => heightCm.safeParse(cm).success, {
    path: ['feet'],
    message: 'Enter from 3 ft 4 in to 8 ft 2 in',
  });

/** The fields of a height, which give centimetres. Who weighs in pounds measures in feet and inches. */
export const typedHeight = (unit: Unit): z.ZodType<number, HeightTexts> =>
  unit === 'kg' ? metric : imperial;

export function textsOfHeight(cm: number): HeightTexts {
  const tenths = Math.round((10 * cm) / CM_PER_INCH);
  return {
    cm: String(cm),
    feet: String(Math.floor(tenths / 120)),
    inches: String((tenths % 120) / 10),
  };
}
