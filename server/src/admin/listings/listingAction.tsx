import type { Request, RequestHandler, Response } from 'express';
import type { VNode } from 'preact';

import type { Database } from '../../db/database.js';
import { getListing } from '../../modules/listings/listing.service.js';
import { findOperatorProfile } from '../../modules/operators/operator.repository.js';
import type { NoticeName } from '../notices.js';
import { getListingPath } from '../paths.js';
import { getPathId } from '../requests.js';
import { handleForm, redirectWithNotice } from '../responses.js';
import { ListingPage } from './ListingPage.js';

export async function loadListingPage(database: Database, listingId: string): Promise<VNode> {
  const listing = await getListing(database, listingId);
  const operator = listing.operatorId ? await findOperatorProfile(database, listing.operatorId) : undefined;
  return <ListingPage listing={listing} operator={operator} />;
}

/** Handles a form whose success and failure both appear on the listing's page. */
export function createListingActionHandler(
  database: Database,
  noticeName: NoticeName,
  runAction: (listingId: string, request: Request, response: Response) => Promise<void>,
): RequestHandler {
  return async (request, response) => {
    const listingId = getPathId(request);
    await handleForm(response, await loadListingPage(database, listingId), async () => {
      await runAction(listingId, request, response);
      redirectWithNotice(response, getListingPath(listingId), noticeName);
    });
  };
}
