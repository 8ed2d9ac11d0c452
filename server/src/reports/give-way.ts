import type { Server } from 'node:http';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

/** More requests than this at once mean that they are queueing. */
const BUSY_REQUESTS = 8;
const PAUSE_MS = 10;
/** Slow requests must not hold reports up for good. */
const MOST_PAUSES = 100;

/** What background work awaits between two items, so that requests come first. */
export function givingWayTo(server: Server) {
  let requests = 0;
  server.on('request', (_, response) => {
    requests++;
    response.once('close', () => requests--);
  });
  return async function giveWay() {
    // SQLite never waits, so without this no request would even be read.
    await nextTurn();
    for (let pauses = 0; requests > BUSY_REQUESTS && pauses < MOST_PAUSES; pauses++)
      await sleep(PAUSE_MS);
  };
}
