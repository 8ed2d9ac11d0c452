import compress, { type FastifyCompressOptions } from '@fastify/compress';
import { MINUTE_MS } from '@tracker/domain/calendar';
import { MAX_PUSH_BYTES } from '@tracker/domain/schema/sync';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { requireCaller } from './auth/require-caller';
import { accountRoutes, signInRoutes } from './auth/routes';
import { catalogRoutes } from './catalog/routes';
import type { Context } from './context';
import { answerError } from './http/errors';
import { healthRoute } from './http/health';
import { loggerFor, logResponse, type LogSettings } from './http/logging';
import { networkOf } from './http/network';
import { rateLimit } from './http/rate-limit';
import { webApp } from './http/web-app';
import { refuseOutsiders } from './local/guard';
import { localRoutes } from './local/routes';
import { reportRoutes } from './reports/routes';
import { syncRoutes } from './sync/routes';

const COMPRESSION: FastifyCompressOptions = {
  encodings: ['gzip'],
  // A first pull is some 20 MB, and each chunk is a trip to another thread.
  zlibOptions: { level: 3, chunkSize: 128 * 1024 },
  globalDecompression: false,
};

export interface AppOptions {
  /** The folder of the built web app. */
  webRoot?: string;
  /** Addresses or ranges of the proxies whose `X-Forwarded-For` is believed. None by default. */
  trustProxy?: string;
  /** Silent by default. */
  log?: LogSettings;
}

async function publicApi(scope: FastifyInstance, context: Context) {
  if (context.access.mode === 'local') await scope.register(localRoutes, context);
  else scope.addHook('onRequest', rateLimit(networkOf));
  await scope.register(signInRoutes, context);
  await scope.register(catalogRoutes);
  await scope.register(healthRoute, context);
}

async function signedInApi(scope: FastifyInstance, context: Context) {
  requireCaller(scope, context);
  scope.addHook('onRequest', async (_, reply) => {
    reply.header('cache-control', 'no-store');
  });
  if (context.access.mode === 'hosted')
    scope.addHook(
      'onRequest',
      rateLimit(({ caller }) => caller.userId),
    );
  await scope.register(accountRoutes, context);
  await scope.register(syncRoutes, context);
  await scope.register(reportRoutes, context);
}

export async function buildApp(context: Context, { webRoot, trustProxy, log }: AppOptions) {
  const app = Fastify({
    logger: loggerFor(log),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy,
    bodyLimit: MAX_PUSH_BYTES,
    requestTimeout: MINUTE_MS,
    // Refusing the body would let one odd record block a device's whole queue.
    onProtoPoisoning: 'remove',
    onConstructorPoisoning: 'remove',
  });
  app.setErrorHandler(answerError);
  app.addHook('onResponse', logResponse);
  app.addHook('onRequest', async (_, reply) => {
    reply.header('x-content-type-options', 'nosniff');
  });
  if (context.access.mode === 'local') app.addHook('onRequest', refuseOutsiders);

  await app.register(compress, COMPRESSION);
  await app.register(publicApi, context);
  await app.register(signedInApi, context);
  if (webRoot) await app.register(webApp, { folder: webRoot });
  return app;
}
