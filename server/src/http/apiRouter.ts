import { promisify } from 'node:util';

import express, { type Request, type RequestHandler, Router } from 'express';

import type { Dependencies } from '../dependencies.js';
import type { Session } from '../modules/auth/session.repository.js';
import { authenticateToken } from '../modules/auth/session.service.js';
import { type Access, getSuccessStatus, type Route } from './route.js';

const parseJsonBody = express.json({ limit: '64kb' });

async function authenticateRequest(
  dependencies: Dependencies,
  request: Request,
  access: Access,
): Promise<Session | null> {
  const { authorization = '' } = request.headers;
  if (access === 'public' || (access === 'optional' && !authorization)) return null;
  return authenticateToken(dependencies, authorization.replace(/^Bearer /i, ''));
}

function createRequestHandler(route: Route, dependencies: Dependencies): RequestHandler {
  const { declaration } = route;
  return async (request, response) => {
    const session = await authenticateRequest(dependencies, request, declaration.access);
    // An upload is buffered only after authentication.
    if (declaration.multipart) await promisify(declaration.multipart.parser)(request, response);
    const result = await route.handleRequest(request, session, dependencies);

    // The platform's HTTP cache would otherwise keep an account's data on a phone after sign-out.
    response.status(getSuccessStatus(declaration)).set('Cache-Control', 'no-store');
    if (declaration.response) response.json(result);
    else response.end();
  };
}

export function createApiRouter(routes: Route[], dependencies: Dependencies): Router {
  const router = Router();
  for (const route of routes) {
    const { method, path } = route.declaration;
    router[method](path, parseJsonBody, createRequestHandler(route, dependencies));
  }
  return router;
}
