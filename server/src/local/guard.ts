import type { FastifyRequest } from 'fastify';
import { Refusal } from '../http/refusal';

const LOOPBACK_HOST = /^(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/i;
const PROXY_HEADER = /^(forwarded|via|x-real-ip|x-forwarded-.*)$/;

/**
 * Anyone who reaches local mode can sign in as anyone. Listening on loopback is not enough: a
 * tunnel, a rebound DNS name or a page in the user's browser would all arrive there.
 */
export async function refuseOutsiders({ headers }: FastifyRequest) {
  const { host = '', origin } = headers;
  const isForeign =
    !LOOPBACK_HOST.test(host) ||
    (origin !== undefined && origin !== `http://${host}`) ||
    Object.keys(headers).some((name) => PROXY_HEADER.test(name));
  if (isForeign) throw new Refusal(403, 'Local mode answers only its own app on this machine');
}
