import { Router, type Response } from 'express';

import type { Schema } from '@/api/types';

import type { MockRecords } from '../records';
import { findMatchedOption } from '../records/discovery';

const DEFAULT_PAGE_SIZE = 20;

export function createDiscoveryRouter(records: MockRecords): Router {
  const router = Router();

  router.get('/cities', (request, response: Response<Schema<'CityList'>>) => {
    const query = String(request.query.query ?? '').toLowerCase();
    const items = records.cities.filter(({ name, formerNames }) =>
      [name, ...formerNames].some((cityName) => cityName.toLowerCase().includes(query)),
    );
    response.json({ items });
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
    const startIndex = Number(query.cursor ?? 0);
    const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);

    response.json({
      items: spaces.slice(startIndex, endIndex),
      nextCursor: endIndex < spaces.length ? String(endIndex) : null,
      totalCount: spaces.length,
      relaxations: [],
    });
  });

  return router;
}
