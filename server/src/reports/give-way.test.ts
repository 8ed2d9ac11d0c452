import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { givingWayTo } from './give-way';

test('background work waits while requests queue, and goes on once they are answered', async () => {
  const server = new EventEmitter();
  const giveWay = givingWayTo(server);
  const responses = Array.from({ length: 20 }, () => new EventEmitter());
  for (const response of responses) server.emit('request', {}, response);

  const events = [];
  const work = giveWay().then(() => events.push('work'));
  await sleep(30);
  for (const response of responses) response.emit('close');
  events.push('answered');
  await work;
  expect(events).toEqual(['answered', 'work']);
});
