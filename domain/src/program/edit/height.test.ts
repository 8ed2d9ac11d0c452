import { expect, test } from 'vitest';
import { NO_HEIGHT, textsOfHeight, typedHeight } from './height';

test.each([
  ['5', '11', 180.34],
  ['6', '', 182.88],
  ['5', '7,5', 171.45],
  ['5', '12', 'Enter a number from 0 to 11.9'],
  ['5.11', '', 'Enter a whole number from 3 to 8'],
  ['3', '0', 'Enter from 3 ft 4 in to 8 ft 2 in'],
])('%s ft %s in is %s', (feet, inches, expected) => {
  const { data, error } = typedHeight('lb').safeParse({ ...NO_HEIGHT, feet, inches });
  expect(data ?? error.issues[0].message).toBe(expected);
});

test('a height reads back as it was typed, and never as 12 inches', () => {
  expect(textsOfHeight(171.45)).toMatchObject({ feet: '5', inches: '7.5' });
  expect(textsOfHeight(182.8)).toEqual({ cm: '182.8', feet: '6', inches: '0' });
});
