import fc from 'fast-check';
import { lexer } from 'marked';
import { expect, it } from 'vitest';
import { escapeMarkdown } from './markdown';

const PIECES = [
  '[x](http://y)',
  '<b>',
  '![',
  '**',
  '_',
  '`',
  '~~',
  '# ',
  '- ',
  '+ ',
  '1. ',
  '2) ',
  '>',
  '&amp;',
  'www.a.com',
  'a@b.com',
  'https://a.b',
  '\\',
  '|',
  '---',
  '\n',
  ' ',
  'Curl',
  '=',
  '!',
];

it('shows any name as the text that it is', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...PIECES), { maxLength: 6 }), (pieces) => {
      const sentence = `${pieces.join('')} rose.`;
      const [paragraph, ...rest] = lexer(escapeMarkdown(sentence));
      expect([paragraph.type, rest]).toEqual(['paragraph', []]);
      expect(paragraph.tokens.filter(({ type }) => type !== 'text' && type !== 'escape')).toEqual(
        [],
      );
      expect(paragraph.tokens.map(({ text }) => text).join('')).toBe(
        sentence.replace(/\s+/g, ' ').trim(),
      );
    }),
    { numRuns: 1000 },
  );
});
