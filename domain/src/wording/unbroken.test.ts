import { expect, test } from 'vitest';
import { unbroken } from './text';

test.each([
  ['Last time 60 kg × 8, 6; 55 kg × 8', ['Last', 'time', '60 kg × 8,', '6;', '55 kg × 8']],
  ['up 18% (± 6%)', ['up', '18%', '(± 6%)']],
  ['3 good sets', ['3', 'good', 'sets']],
])('%s can break only between its parts', (text, parts) => {
  const pieces = unbroken(text).split(' ');
  expect(pieces.map((piece) => piece.replaceAll('\u00a0', ' '))).toEqual(parts);
});
