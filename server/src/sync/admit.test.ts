import { STAPLE_FOODS } from '@tracker/domain/catalog/foods';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { aWorkout } from '../../test/harness';
import { admit } from './admit';

const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const tombstone = (type, id, more = {}) => ({ type, id, deleted: true, updatedAt: 1, ...more });

it.each([
  ['no record', null, /expected object/],
  ['no time', aWorkout('a', { updatedAt: undefined }), /^updatedAt/],
  ['a long name', aWorkout('a', { name: 'x'.repeat(81) }), /at most 80 characters/],
  ['a large unknown field', aWorkout('a', { more: 'é'.repeat(16_000) }), /32000 bytes/],
  ['nine levels', aWorkout('a', { more: nested(8) }), /8 levels/],
  ['a hundred thousand levels', nested(100_000), /8 levels/],
  ['an id with a NUL', tombstone('later', 'a\u0000'), /^id/],
  ['an id with half a character', tombstone('later', '\ud83d'), /^id/],
  ['a tombstone that could not be filed', tombstone('set', 'no-session'), /pattern/],
  ['a mistyped tombstone', tombstone('session', 'a', { countsTowardLimit: 0 }), /^counts/],
  ['a report', { type: 'report', id: 'a', updatedAt: 1 }, /Only the server/],
  ["a report's tombstone", tombstone('report', 'a'), /Only the server/],
  ['a catalogue food', tombstone('food', STAPLE_FOODS[0].id), /read-only/],
  ['a catalogue exercise', tombstone('exercise', 'back-squat'), /read-only/],
])('refuses %s', (_, sent, reason) => {
  expect(admit(sent)).toEqual({ reason: expect.stringMatching(reason) });
});

it('admits eight levels, and a favourite that is named after a catalogue exercise', () => {
  const favorite = { type: 'favorite', id: 'back-squat', updatedAt: 1 };
  for (const record of [aWorkout('a', { more: nested(7) }), favorite]) {
    expect(admit(record)).toEqual({ record });
  }
});

it('gives a reason or the very record for any JSON in any field', () => {
  const field = fc.constantFrom('type', 'id', 'name', 'updatedAt', 'deleted', 'more');
  fc.assert(
    fc.property(field, fc.jsonValue(), (name, value) => {
      const sent = aWorkout('a', { [name]: value });
      const admission = admit(sent);
      return admission.record === sent || admission.reason.length > 0;
    }),
  );
});
