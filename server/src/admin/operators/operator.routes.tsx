import { Router } from 'express';

import type { Dependencies } from '../../dependencies.js';
import { parseInput } from '../../http/validation.js';
import { searchOperators } from '../../modules/operators/operator.repository.js';
import { newOperatorSchema } from '../../modules/operators/operator.schemas.js';
import { createOperator } from '../../modules/operators/operator.service.js';
import { operatorFilterSchema } from '../filter.schemas.js';
import { buildUrl, OPERATORS_PATH } from '../paths.js';
import { handleForm, redirectWithNotice, sendPage } from '../responses.js';
import { OperatorFormPage } from './OperatorFormPage.js';
import { OperatorListPage } from './OperatorListPage.js';

export function createOperatorRouter(dependencies: Dependencies): Router {
  const { database, clock } = dependencies;
  const router = Router();

  router.get('/', async (request, response) => {
    const filter = operatorFilterSchema.parse(request.query);
    const page = await searchOperators(database, filter, clock.getNow());
    sendPage(response, <OperatorListPage filter={filter} page={page} />);
  });

  router.get('/new', (_request, response) => sendPage(response, <OperatorFormPage />));

  router.post('/new', (request, response) =>
    handleForm(response, <OperatorFormPage values={request.body} />, async () => {
      const input = parseInput(newOperatorSchema, request.body, 'body');
      const result = await createOperator(dependencies, input);
      if (result.outcome === 'unconfirmed') {
        return sendPage(response, <OperatorFormPage values={request.body} matchingSeeker={result.seeker} />);
      }
      const noticeName = result.outcome === 'created' ? 'operatorCreated' : 'seekerPromoted';
      redirectWithNotice(response, buildUrl(OPERATORS_PATH, { query: input.email }), noticeName);
    }),
  );

  return router;
}
