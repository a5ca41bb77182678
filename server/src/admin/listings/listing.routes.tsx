import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { listCityRows } from '../../modules/cities/city.repository.js';
import { pauseListing, publishListing } from '../../modules/listings/listing.service.js';
import { searchListings } from '../../modules/listings/listingSearch.repository.js';
import { findOperatorProfile } from '../../modules/operators/operator.repository.js';
import { listingFilterSchema } from '../filter.schemas.js';
import { getPathId } from '../requests.js';
import { sendPage } from '../responses.js';
import { createListingActionHandler, loadListingPage } from './listingAction.js';
import { ListingListPage } from './ListingListPage.js';

export function createListingRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    const filter = listingFilterSchema.parse(request.query);
    const cities = await listCityRows(database);
    const operator = filter.operatorId ? await findOperatorProfile(database, filter.operatorId) : undefined;
    const result = await searchListings(database, filter);
    sendPage(
      response,
      <ListingListPage filter={filter} result={result} cities={cities} operator={operator} />,
    );
  });

  router.get('/:id', async (request, response) => {
    sendPage(response, await loadListingPage(database, getPathId(request)));
  });

  router.post(
    '/:id/publish',
    createListingActionHandler(database, 'listingPublished', (listingId) =>
      publishListing(database, listingId),
    ),
  );

  router.post(
    '/:id/pause',
    createListingActionHandler(database, 'listingPaused', (listingId) => pauseListing(database, listingId)),
  );

  return router;
}
