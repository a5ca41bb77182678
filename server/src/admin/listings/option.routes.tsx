import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../http/validation.js';
import { optionFieldsSchema } from '../../modules/listings/listing.schemas.js';
import { getListing } from '../../modules/listings/listing.service.js';
import {
  addOption,
  archiveOption,
  getOption,
  updateOption,
} from '../../modules/listings/listingOption.service.js';
import { getListingPath } from '../paths.js';
import { getPathId } from '../requests.js';
import { handleForm, redirectWithNotice, sendPage } from '../responses.js';
import { createListingActionHandler } from './listingAction.js';
import { OptionFormPage } from './OptionFormPage.js';

export function createOptionRouter({ database }: Dependencies): Router {
  const router = Router();

  router.get('/:id/options/new', async (request, response) => {
    const listing = await getListing(database, getPathId(request));
    sendPage(response, <OptionFormPage listing={listing} values={{ plan: 'monthly', seats: 1 }} />);
  });

  router.post('/:id/options/new', async (request, response) => {
    const listing = await getListing(database, getPathId(request));
    await handleForm(response, <OptionFormPage listing={listing} values={request.body} />, async () => {
      await addOption(database, listing.id, parseInput(optionFieldsSchema, request.body, 'body'));
      redirectWithNotice(response, getListingPath(listing.id), 'optionSaved');
    });
  });

  router.get('/:id/options/:optionId', async (request, response) => {
    const listing = await getListing(database, getPathId(request));
    const option = getOption(listing, request.params.optionId);
    sendPage(response, <OptionFormPage listing={listing} optionId={option.id} values={{ ...option }} />);
  });

  router.post('/:id/options/:optionId', async (request, response) => {
    const listing = await getListing(database, getPathId(request));
    const { optionId } = request.params;
    const formPage = <OptionFormPage listing={listing} optionId={optionId} values={request.body} />;
    await handleForm(response, formPage, async () => {
      const fields = parseInput(optionFieldsSchema, request.body, 'body');
      await updateOption(database, listing.id, optionId, fields);
      redirectWithNotice(response, getListingPath(listing.id), 'optionSaved');
    });
  });

  router.post(
    '/:id/options/:optionId/archive',
    createListingActionHandler(database, 'optionArchived', (listingId, request) =>
      archiveOption(database, listingId, String(request.params.optionId)),
    ),
  );

  return router;
}
