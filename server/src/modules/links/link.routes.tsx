import { Router } from 'express';

import type { MobileAppConfig } from '../../config.js';
import { renderHtmlDocument } from '../../utils/html.js';
import { AppLinkPage } from './AppLinkPage.js';
import { LINK_RESOURCES } from './appLinks.js';
import { buildAndroidAssetLinks, buildAppleAssociation } from './associations.js';

export function createLinkRouter(mobileApp: MobileAppConfig): Router {
  const router = Router();

  router.get('/.well-known/apple-app-site-association', (_request, response) => {
    response.json(buildAppleAssociation(mobileApp));
  });
  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(buildAndroidAssetLinks(mobileApp));
  });

  // The page reads no record, so it does not reveal whether the id exists.
  for (const resource of LINK_RESOURCES) {
    router.get(`/app/${resource}/:id`, (request, response) => {
      response.send(renderHtmlDocument(<AppLinkPage resource={resource} id={request.params.id} />));
    });
  }
  return router;
}
