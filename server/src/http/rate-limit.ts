import { MINUTE_MS } from '@tracker/domain/calendar';
import type { FastifyRequest } from 'fastify';
import { Refusal } from './refusal';

export const REQUESTS_PER_MINUTE = 600;

/**
 * A hook that keeps one caller from crowding out the rest. Each server counts for itself. Its minutes
 * are not the host clock's, as `@fastify/rate-limit`'s are: after a jump back those would never end.
 */
export function rateLimit(callerOf: (request: FastifyRequest) => string) {
  const counts = new Map<string, number>();
  let endsAt = 0;
  return async (request: FastifyRequest) => {
    const now = performance.now();
    if (now >= endsAt) {
      counts.clear();
      endsAt = now + MINUTE_MS;
    }
    const caller = callerOf(request);
    const count = (counts.get(caller) ?? 0) + 1;
    counts.set(caller, count);
    if (count <= REQUESTS_PER_MINUTE) return;
    const seconds = Math.ceil((endsAt - now) / 1000);
    throw new Refusal(429, `Too many requests. Wait ${seconds} s`, { 'retry-after': seconds });
  };
}
