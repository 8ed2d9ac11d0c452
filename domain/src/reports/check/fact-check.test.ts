import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { briefFrom, PASSAGES } from '../../../test/passages';
import { UNSEEN_PASSAGES } from '../../../test/unseen-passages';
import { checkPassage } from './fact-check';

const rulings = (side: 'true' | 'false', passages = PASSAGES) =>
  passages.flatMap((each) =>
    each[side].map((text) => ({ text, ...checkPassage(text, briefFrom(each.facts)) })),
  );

describe('the fact check', () => {
  it('keeps at least 95% of true passages in varied wording', () => {
    const all = rulings('true');
    const refused = all.filter(({ isKept }) => !isKept);
    expect(refused.length, JSON.stringify(refused, null, 1)).toBeLessThanOrEqual(0.05 * all.length);
  });

  it('keeps no false passage', () => {
    expect(rulings('false').filter(({ isKept }) => isKept)).toEqual([]);
  });

  it('has the figures that the docs give for passages that it was not adjusted to', () => {
    const [trueOnes, falseOnes] = (['true', 'false'] as const).map((side) => {
      const all = rulings(side, UNSEEN_PASSAGES);
      return `${all.filter(({ isKept }) => isKept).length} of ${all.length}`;
    });
    expect({ trueOnes, falseOnes }).toEqual({ trueOnes: '50 of 60', falseOnes: '5 of 40' });
  });

  it('tells apart two facts that name nothing but the same lift', () => {
    const both = briefFrom(['{lift1} has stalled.', 'You skipped {lift1}.']);
    expect(checkPassage('You left out {lift1}.', both)).toEqual({ isKept: true, cited: [1] });
    expect(checkPassage('{lift1} improved.', both).isKept).toBe(false);
  });

  const brief = briefFrom(['{lift1} went up {change1}.', '{lift2} has stalled at {load1}.']);

  it.each([
    ['figure', '{lift1} went up {change1} in 3 days.'],
    ['lift', '{lift1} went up {change1}, as did your protein.'],
    ['invention', '{lift1} went up {change1}, a great result.'],
    ['direction', '{lift1} went down {change1}.'],
    ['cause', '{lift1} went up {change1} thanks to rest.'],
    ['incomplete', '{lift1} went up.'],
    ['padding', '{lift1} went up {change1}. That was the week.'],
    ['format', '{lift1} went up {change1}, but you, {lift2} stalled at {load1}.'],
    ['format', '{lift1} went **up** {change1}.'],
  ])('gives %s as its reason', (reason, text) => {
    expect(checkPassage(text, brief)).toEqual({ isKept: false, reason });
  });

  it('tells which facts a passage cites', () => {
    expect(checkPassage('{lift2} is stuck at {load1}.', brief)).toEqual({
      isKept: true,
      cited: [1],
    });
  });

  it('lets no digit in, wherever it is put', () => {
    const passage = brief.lines.join(' ');
    fc.assert(
      fc.property(fc.nat(passage.length), fc.nat(), fc.constantFrom('', ' '), (at, number, gap) => {
        const text = `${passage.slice(0, at)}${gap}${number}${gap}${passage.slice(at)}`;
        expect(checkPassage(text, brief).isKept).toBe(false);
      }),
    );
  });
});
