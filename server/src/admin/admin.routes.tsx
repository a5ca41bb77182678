import cookieParser from 'cookie-parser';
import express, { type ErrorRequestHandler, type RequestHandler, Router } from 'express';
import helmet from 'helmet';
import type { Logger } from 'pino';

import type { Dependencies } from '../dependencies.js';
import { convertToApiError } from '../http/errorHandler.js';
import { createAssetRouter } from './asset.routes.js';
import { getCookieOptions } from './cookies.js';
import { ErrorPage, getErrorKind } from './ErrorPage.js';
import { requireAdmin, requireSameOrigin } from './guards.js';
import { createAssignmentRouter } from './listings/assignment.routes.js';
import { createListingRouter } from './listings/listing.routes.js';
import { createListingFormRouter } from './listings/listingForm.routes.js';
import { createOptionRouter } from './listings/option.routes.js';
import { createListingPhotoRouter } from './listings/photo.routes.js';
import { createOperatorRouter } from './operators/operator.routes.js';
import { ADMIN_PATH, LISTINGS_PATH } from './paths.js';
import { sendPage } from './responses.js';
import { createModerationRouter } from './reviews/moderation.routes.js';
import { createSignInRouter } from './signIn/signIn.routes.js';

function createPageMiddleware(publicBaseUrl: string): RequestHandler[] {
  return [
    // Imported photos stay on their operators' hosts.
    helmet.contentSecurityPolicy({
      directives: { imgSrc: ["'self'", 'data:', 'https:'], upgradeInsecureRequests: null },
    }),
    // Under helmet's default, no-referrer, browsers send `Origin: null` with every form.
    helmet.referrerPolicy({ policy: 'same-origin' }),
    cookieParser(),
    (_request, response, next) => {
      response.set('Cache-Control', 'no-store');
      response.locals.cookieOptions = getCookieOptions(publicBaseUrl);
      next();
    },
    requireSameOrigin(publicBaseUrl),
    express.urlencoded({ limit: '64kb' }),
  ];
}

function createErrorPageHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);

    const { status } = convertToApiError(error);
    if (status >= 500) logger.error({ error }, 'back office request failed');
    sendPage(response.status(status), <ErrorPage kind={getErrorKind(status)} />);
  };
}

export function createAdminRouter(dependencies: Dependencies): Router {
  const router = Router();
  router.use('/assets', createAssetRouter());
  router.use(createPageMiddleware(dependencies.config.publicBaseUrl));
  router.use(createSignInRouter(dependencies));

  router.use(requireAdmin(dependencies));
  router.get('/', (_request, response) => response.redirect(LISTINGS_PATH));
  router.use('/listings', [
    createListingFormRouter(dependencies),
    createListingRouter(dependencies),
    createAssignmentRouter(dependencies),
    createOptionRouter(dependencies),
    createListingPhotoRouter(dependencies),
  ]);
  router.use('/operators', createOperatorRouter(dependencies));
  router.use('/reviews', createModerationRouter(dependencies));

  router.use((_request, response) => sendPage(response.status(404), <ErrorPage kind="notFound" />));
  router.use(createErrorPageHandler(dependencies.logger));
  return Router().use(ADMIN_PATH, router);
}
