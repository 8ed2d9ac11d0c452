import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

/** Where a request comes from. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function networkOf({ ip }: FastifyRequest) {
  if (!ipaddr.isValid(ip)) return ip;
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** A proxy's faults that make all its callers count as one network. */
function proxyFaultIn({ ip, socket, headers }: FastifyRequest) {
  if (ip !== socket.remoteAddress) return undefined;
  if (headers['x-forwarded-for']) return 'X-Forwarded-For came from outside TRUST_PROXY';
  const isLoopback = ipaddr.isValid(ip) && ipaddr.process(ip).range() === 'loopback';
  return isLoopback ? 'The proxy sent no X-Forwarded-For' : undefined;
}

/** A hook that tells the operator, once for each fault. */
export function proxyWatch() {
  const told = new Set<string>();
  return async (request: FastifyRequest) => {
    const fault = proxyFaultIn(request);
    if (!fault || told.has(fault)) return;
    told.add(fault);
    request.log.warn(`${fault}, so athletes may share one sign-in limit`);
  };
}
