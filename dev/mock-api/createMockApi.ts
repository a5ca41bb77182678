import cors from 'cors';
import express, { json, Router, type Express, type Request, type RequestHandler } from 'express';

import { handleMockApiError, MockApiError } from './errors';
import { createRecords, type MockRecords } from './records';
import { createRouters } from './routers';

/** A method and an Express path, such as `GET /spaces/:id`. */
export type RouteKey = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

type LoggedRequest = Pick<Request, 'method' | 'path' | 'query' | 'headers' | 'body'>;

interface MockApi {
  app: Express;
  records: MockRecords;
  requests: LoggedRequest[];
  /** Runs `handler` ahead of the route's own, until the returned function is called. */
  overrideRoute: (route: RouteKey, handler: RequestHandler) => () => void;
}

export function createMockApi(): MockApi {
  const records = createRecords();
  const requests: LoggedRequest[] = [];
  const overrides = new Map<string, RequestHandler>();
  const overrideRouter = Router();

  function overrideRoute(route: RouteKey, handler: RequestHandler): () => void {
    const path = route.slice(route.indexOf('/'));
    overrides.set(route, handler);
    overrideRouter.all(path, (request, response, next) => {
      const override = overrides.get(`${request.method} ${path}`);
      return override ? override(request, response, next) : next();
    });
    return () => overrides.delete(route);
  }

  const app = express();
  app.use(cors({ exposedHeaders: 'Retry-After' }), json());
  app.use(({ method, path, query, headers, body }, _response, next) => {
    requests.push({ method, path, query: { ...query }, headers, body });
    next();
  });
  app.use(overrideRouter, ...createRouters(records));
  app.use(() => {
    throw new MockApiError(404, 'not_found');
  });
  app.use(handleMockApiError);

  return { app, records, requests, overrideRoute };
}
