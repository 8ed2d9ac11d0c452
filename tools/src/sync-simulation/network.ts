import type { Fetch } from '@tracker/client/environment';
import { MINUTE_MS } from '@tracker/domain/calendar';
import type { Tally, World } from './world';

const MISHAP_CHANCE = 0.07;

/** A network that loses, repeats and delays. A request may arrive long after its device gave up. */
export function unreliableFetch(world: World): Fetch {
  const { dice, timeline, backend, tally } = world;
  const quick = () => dice.between(5, 400);
  const late = () => dice.between(1_000, 10 * MINUTE_MS);

  function happens(mishap: keyof Tally) {
    const does = !world.isCalm && dice.chance(MISHAP_CHANCE);
    if (does) tally[mishap]++;
    return does;
  }

  return (url, request) =>
    new Promise((resolve, reject) => {
      const fail = () => reject(new TypeError('Network request failed'));
      const failOrHang = () => dice.chance(0.5) && timeline.after(quick(), fail);
      request.signal.addEventListener('abort', fail);

      if (happens('requests lost')) return void failOrHang();
      if (happens('requests repeated')) timeline.after(late(), () => backend.answer(url, request));
      timeline.after(happens('requests late') ? late() : quick(), async () => {
        const response = await backend.answer(url, request);
        if (response.status === 401) tally['answers of 401']++;
        if (happens('answers lost')) failOrHang();
        else timeline.after(quick(), () => resolve(response));
      });
    });
}
