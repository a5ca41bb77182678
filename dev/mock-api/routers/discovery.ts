import { Router, type Response } from 'express';

import type { Schema } from '@/api/types';

import { buildPage } from '../pagination';
import type { MockRecords } from '../records';
import { findMatchedOption } from '../records/discovery';

export function createDiscoveryRouter(records: MockRecords): Router {
  const router = Router();

  router.get('/cities', (_request, response: Response<Schema<'CityList'>>) => {
    response.json({ items: records.cities });
  });

  router.get('/cities/nearest', (_request, response: Response<Schema<'City'>>) => {
    response.json(records.cities[0]);
  });

  router.get('/cities/:id/localities', (_request, response: Response<Schema<'LocalityList'>>) => {
    response.json({ items: records.localities });
  });

  router.get('/spaces', ({ query }, response: Response<Schema<'SearchPage'>>) => {
    const spaces = records.spaces
      .map((space) => ({ ...space, matchedOption: findMatchedOption(space.planOptions, query.plan) }))
      .filter(
        ({ cityId, status, matchedOption }) => cityId === query.cityId && status === 'live' && matchedOption,
      );
    response.json({ ...buildPage(spaces, query), totalCount: spaces.length, relaxations: [] });
  });

  return router;
}
