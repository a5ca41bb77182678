import { Router } from 'express';
import type { VNode } from 'preact';
import { z } from 'zod';

import type { Database } from '../../db/database.js';
import type { Dependencies } from '../../dependencies.js';
import { createQueryNumberSchema } from '../../http/queryNumber.js';
import { parseInput } from '../../http/validation.js';
import { listCityRows } from '../../modules/cities/city.repository.js';
import { countReadyDrafts } from '../../modules/listings/draftApproval.repository.js';
import { approveReadyDrafts } from '../../modules/listings/draftApproval.service.js';
import { pauseListing, publishListing } from '../../modules/listings/listing.service.js';
import { type ListingFilter, searchListings } from '../../modules/listings/listingSearch.repository.js';
import { findOperatorProfile } from '../../modules/operators/operator.repository.js';
import { listingFilterSchema } from '../filter.schemas.js';
import { buildUrl, LISTINGS_PATH } from '../paths.js';
import { getPathId } from '../requests.js';
import { handleForm, redirectWithNotice, sendPage } from '../responses.js';
import { createListingActionHandler, loadListingPage } from './listingAction.js';
import { ListingListPage } from './ListingListPage.js';

const approvalFormSchema = z.object({ confirmedCount: createQueryNumberSchema(z.int().min(1)) });

async function loadListingListPage(database: Database, filter: ListingFilter): Promise<VNode> {
  const cities = await listCityRows(database);
  const operator = filter.operatorId ? await findOperatorProfile(database, filter.operatorId) : undefined;
  const result = await searchListings(database, filter);
  const readyDraftCount = filter.status === 'draft' ? await countReadyDrafts(database, filter) : 0;
  return (
    <ListingListPage
      filter={filter}
      result={result}
      cities={cities}
      operator={operator}
      readyDraftCount={readyDraftCount}
    />
  );
}

export function createListingRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/', async (request, response) => {
    sendPage(response, await loadListingListPage(database, listingFilterSchema.parse(request.query)));
  });

  router.post('/approve', async (request, response) => {
    const filter = listingFilterSchema.parse(request.query);
    const { confirmedCount } = parseInput(approvalFormSchema, request.body, 'body');
    await handleForm(response, await loadListingListPage(database, filter), async () => {
      await approveReadyDrafts(database, filter, confirmedCount);
      const liveListUrl = buildUrl(LISTINGS_PATH, { ...filter, status: 'live', page: undefined });
      redirectWithNotice(response, liveListUrl, 'draftsApproved');
    });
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
