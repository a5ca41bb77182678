import { Router } from 'express';
import { z } from 'zod';

import type { Dependencies } from '../../dependencies.js';
import { idSchema } from '../../http/common.schemas.js';
import { parseInput } from '../../http/validation.js';
import { assignOperator, getListing } from '../../modules/listings/listing.service.js';
import { searchOperators } from '../../modules/operators/operator.repository.js';
import { operatorFilterSchema } from '../filter.schemas.js';
import { getPathId } from '../requests.js';
import { sendPage } from '../responses.js';
import { AssignmentPage } from './AssignmentPage.js';
import { createListingActionHandler } from './listingAction.js';

const assignmentFormSchema = z.object({ operatorId: idSchema });

export function createAssignmentRouter({ database, clock }: Dependencies): Router {
  const router = Router();

  router.get('/:id/operator', async (request, response) => {
    const listing = await getListing(database, getPathId(request));
    const filter = operatorFilterSchema.parse(request.query);
    const page = await searchOperators(database, filter, clock.getNow());
    sendPage(response, <AssignmentPage listing={listing} filter={filter} page={page} />);
  });

  router.post(
    '/:id/operator',
    createListingActionHandler(database, 'operatorAssigned', (listingId, request) => {
      const { operatorId } = parseInput(assignmentFormSchema, request.body, 'body');
      return assignOperator(database, listingId, operatorId);
    }),
  );

  return router;
}
