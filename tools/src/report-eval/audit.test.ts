import { expect, it } from 'vitest';
import { unsupportedFigures } from './audit';

const SOURCE =
  'Squat went up to 140 kg and front squat to 100 kg. Protein averaged 150 g on 4 Jan.';
const audit = (text: string) => unsupportedFigures(text, SOURCE, ['squat', 'front squat']);

it('passes the same figures in other words', () => {
  expect(
    audit('On 4 Jan protein was 150 g, and front squat reached 100 kg. At 140 kg, squat rose.'),
  ).toEqual([]);
});

it.each([
  ['Squat went up to 145 kg.', '145 kg (squat)'],
  ['Squat went up to 140 lb.', '140 lb (squat)'],
  ['Front squat went up to 140 kg.', '140 kg (front squat)'],
  ['You trained three times.', 'three'],
  ['Protein averaged 150 g on Monday.', 'monday'],
])('finds the unsupported figure in "%s"', (text, figure) => {
  expect(audit(text)).toEqual([figure]);
});
