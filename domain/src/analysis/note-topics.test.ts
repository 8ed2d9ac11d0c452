import { expect, it } from 'vitest';
import { topicOf } from './note-topics';

it.each([
  ['Could not finish, pain in hip', 'pain'],
  ['no belt back pain', 'pain'],
  ['Slept badly and my knee hurts', 'pain'],
  ['low back went on the last warm up', 'pain'],
  ['Knees not happy today', 'pain'],
  ['knee felt fine', 'none'],
  ['Swapped for hip thrusts', 'none'],
  ['elbows flared on the last set', 'technique'],
  ['Recovering from bronchitis', 'illness'],
  ['no aches or pains', 'none'],
  ['no knee pain', 'none'],
  ['Back is not sore', 'none'],
  ['Didn’t hurt', 'none'],
  ['not feeling well', 'illness'],
  ['no sleep', 'sleep'],
  ['slept great', 'none'],
  ['Have not slept well', 'sleep'],
])('reads “%s” as %s', (note, topic) => expect(topicOf(note)).toBe(topic));

it('takes a model’s word only where the rules have none, or for pain in a problem', () => {
  expect(topicOf('Schulter tut weh', 'pain')).toBe('pain');
  expect(topicOf('Hip clicks on the wide stance', 'pain')).toBe('pain');
  expect(topicOf('Knee hurts', 'none')).toBe('pain');
  expect(topicOf('No pain', 'pain')).toBe('none');
  expect(topicOf('Hotel gym', 'equipment')).toBe('travel');
});
