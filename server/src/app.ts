import compression from 'compression';
import express, { type Express, type RequestHandler } from 'express';
import helmet from 'helmet';

import { createAdminRouter } from './admin/admin.routes.js';
import type { Dependencies } from './dependencies.js';
import { createNotFoundError } from './http/apiError.js';
import { createApiRouter } from './http/apiRouter.js';
import { createErrorHandler } from './http/errorHandler.js';
import { createRequestLogger } from './http/requestLogger.js';
import { createLinkRouter } from './modules/links/link.routes.js';
import { createPhotoRouter } from './modules/photos/photo.routes.js';
import { apiRoutes } from './routes.js';

/** `entryPointHandler` lets an entry point add routes of its own ahead of the API's. */
export function createApp(dependencies: Dependencies, entryPointHandler?: RequestHandler): Express {
  const { config, logger } = dependencies;
  const app = express();
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);

  app.use(createRequestLogger(logger));
  // The proxy in front terminates TLS and redirects to it; upgrading here would break plain-HTTP hosts.
  app.use(helmet({ contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } } }));
  app.use(compression());

  if (entryPointHandler) app.use(entryPointHandler);
  app.use(createApiRouter(apiRoutes, dependencies));
  app.use(createPhotoRouter(config.photoDirectory));
  app.use(createLinkRouter(config.mobileApp));
  app.use(createAdminRouter(dependencies));

  app.use((request) => {
    throw createNotFoundError('route', `${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
