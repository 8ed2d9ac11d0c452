import { CATALOG } from '@tracker/domain/catalog/exercises';
import { STAPLE_FOODS } from '@tracker/domain/catalog/foods';
import { OTHER_FOODS } from '@tracker/domain/catalog/other-foods';
import type { FastifyInstance } from 'fastify';

/** The lists that the app bundles, for whoever wants them without the app. */
const CATALOGS = { exercises: CATALOG, foods: [...STAPLE_FOODS, ...OTHER_FOODS] };

export async function catalogRoutes(app: FastifyInstance) {
  for (const [name, entries] of Object.entries(CATALOGS)) {
    const json = JSON.stringify({ [name]: entries });
    app.get(`/catalog/${name}`, (_, reply) =>
      reply.type('application/json').header('cache-control', 'public, max-age=3600').send(json),
    );
  }
}
