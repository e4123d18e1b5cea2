import { foodSearchRequestSchema } from '@macrocycle/core';
import type { Request, Response } from 'express';
import * as logger from 'firebase-functions/logger';
import omitBy from 'lodash/omitBy';

import type { Catalog } from './openCatalog';

const CACHE_MAX_AGE_SECONDS = 3600;
const RETRY_AFTER_SECONDS = 5;
const ALLOWED_METHODS = ['GET', 'HEAD'];

function sendError(response: Response, status: number, message: string): void {
  response.status(status).set('Cache-Control', 'no-store').json({ error: message });
}

/** iOS documents only the response's directives, so a request's `no-store` is repeated there. */
function getCacheControl(request: Request): string {
  const isNoStore = request.get('Cache-Control')?.includes('no-store');
  return isNoStore ? 'no-store' : `public, max-age=${CACHE_MAX_AGE_SECONDS}`;
}

/**
 * Returns the handler of `GET /foods`. Concurrent requests share one call of `loadCatalog`, which
 * is called again only after it rejects.
 */
export function createFoodsHandler(
  loadCatalog: () => Promise<Catalog>,
): (request: Request, response: Response) => Promise<void> {
  let catalogPromise: Promise<Catalog | undefined> | undefined;

  function getCatalog(): Promise<Catalog | undefined> {
    catalogPromise ??= loadCatalog().catch((error: unknown) => {
      logger.error('Cannot load the food catalog.', error);
      catalogPromise = undefined;
      return undefined;
    });
    return catalogPromise;
  }

  return async (request, response) => {
    if (!ALLOWED_METHODS.includes(request.method)) {
      response.set('Allow', ALLOWED_METHODS.join(', '));
      sendError(response, 405, `Method ${request.method} is not allowed.`);
      return;
    }

    const parameters = omitBy(request.query, (value) => value === '');
    const { data: searchRequest, error } = foodSearchRequestSchema.safeParse(parameters);
    if (error) {
      const messages = error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
      sendError(response, 400, messages.join('; '));
      return;
    }

    const catalog = await getCatalog();
    if (!catalog) {
      response.set('Retry-After', String(RETRY_AFTER_SECONDS));
      sendError(response, 503, 'The food catalog is unavailable.');
      return;
    }

    const foods = catalog.searchFoods(searchRequest);
    response.set('Cache-Control', getCacheControl(request)).vary('Cache-Control').json(foods);
  };
}
