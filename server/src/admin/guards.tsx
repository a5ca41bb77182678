import type { RequestHandler } from 'express';

import type { Dependencies } from '../dependencies.js';
import { findSignedInAdmin } from '../modules/admins/admin.service.js';
import { readCookie, SESSION_COOKIE } from './cookies.js';
import { ErrorPage } from './ErrorPage.js';
import { SIGN_IN_PATH } from './paths.js';
import { sendPage } from './responses.js';
import { SessionExpiredPage } from './signIn/SignInPages.js';

const SAFE_METHODS = ['GET', 'HEAD'];

/** Prevents cross-site request forgery. Browsers set `Origin` on every POST, and no page can forge it. */
export function requireSameOrigin(publicBaseUrl: string): RequestHandler {
  return (request, response, next) => {
    const ownOrigins = [publicBaseUrl, `${request.protocol}://${request.host}`];
    const isSameOrigin = ownOrigins.includes(request.get('Origin') ?? '');
    if (isSameOrigin || SAFE_METHODS.includes(request.method)) return next();
    sendPage(response.status(403), <ErrorPage kind="crossSite" />);
  };
}

export function requireAdmin(dependencies: Dependencies): RequestHandler {
  return async (request, response, next) => {
    response.locals.admin = await findSignedInAdmin(dependencies, readCookie(request, SESSION_COOKIE));
    if (response.locals.admin) return next();
    if (SAFE_METHODS.includes(request.method)) return response.redirect(303, SIGN_IN_PATH);
    sendPage(response.status(401), <SessionExpiredPage values={request.body} />);
  };
}
