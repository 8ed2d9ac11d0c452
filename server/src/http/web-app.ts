import { resolve } from 'node:path';
import helmet from '@fastify/helmet';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { Refusal } from './refusal';

/** Expo names bundles and assets after their content, so such a file never changes. */
const CONTENT_HASH = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;

const SECURITY_HEADERS = {
  // Whether a domain is HTTPS for good is its proxy's decision.
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'", 'data:', 'blob:'],
      scriptSrc: ["'self'"],
      // React Native for Web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      objectSrc: ["'none'"],
      baseUri: ["'none'"],
      formAction: ["'none'"],
      frameAncestors: ["'none'"],
    },
  },
};

/** Serves a single-page app: its files, and `index.html` for any other page. */
export async function webApp(app: FastifyInstance, { folder }: { folder: string }) {
  await app.register(helmet, SECURITY_HEADERS);
  await app.register(fastifyStatic, {
    root: resolve(folder),
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader(
        'cache-control',
        CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  app.setNotFoundHandler((request, reply) => {
    const wantsPage = request.method === 'GET' && request.headers.accept?.includes('text/html');
    if (!wantsPage) throw new Refusal(404, 'Not found');
    return reply.sendFile('index.html');
  });
}
