import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../http/validation.js';
import { listCityRows } from '../../modules/cities/city.repository.js';
import type { CityRow } from '../../modules/cities/city.schemas.js';
import {
  createCitySchema,
  listingCodeSchema,
  type ListingDetails,
  listingFieldsSchema,
} from '../../modules/listings/listing.schemas.js';
import { createListing, getListing, updateListing } from '../../modules/listings/listing.service.js';
import { getListingPath } from '../paths.js';
import { getPathId } from '../requests.js';
import { handleForm, redirectWithNotice, sendPage } from '../responses.js';
import { EditListingPage, NewListingPage } from './ListingFormPages.js';

/** A checkbox group is absent with none checked, a string with one, and an array with more. */
const checkboxGroupSchema = z
  .union([z.string().transform((value) => [value]), z.array(z.string())])
  .default([]);

function parseListingForm(body: unknown, cities: readonly CityRow[]): ListingDetails {
  const formSchema = listingFieldsSchema.extend({
    cityId: createCitySchema(cities),
    listingCode: listingCodeSchema.default('').transform((code) => code || null),
    amenities: checkboxGroupSchema.pipe(listingFieldsSchema.shape.amenities),
  });
  return parseInput(formSchema, body, 'body');
}

export function createListingFormRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/new', async (_request, response) => {
    sendPage(response, <NewListingPage cities={await listCityRows(database)} />);
  });

  router.post('/new', async (request, response) => {
    const cities = await listCityRows(database);
    await handleForm(response, <NewListingPage cities={cities} values={request.body} />, async () => {
      const listingId = await createListing(database, parseListingForm(request.body, cities));
      redirectWithNotice(response, getListingPath(listingId), 'listingCreated');
    });
  });

  router.get('/:id/edit', async (request, response) => {
    const listing = await getListing(database, getPathId(request));
    const cities = await listCityRows(database);
    sendPage(response, <EditListingPage listing={listing} cities={cities} values={{ ...listing }} />);
  });

  router.post('/:id/edit', async (request, response) => {
    const listing = await getListing(database, getPathId(request));
    const cities = await listCityRows(database);
    const formPage = <EditListingPage listing={listing} cities={cities} values={request.body} />;
    await handleForm(response, formPage, async () => {
      await updateListing(database, listing.id, parseListingForm(request.body, cities));
      redirectWithNotice(response, getListingPath(listing.id), 'listingUpdated');
    });
  });

  return router;
}
