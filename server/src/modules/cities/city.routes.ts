import { defineRoute, type Route } from '../../http/route.js';
import {
  cityListQuerySchema,
  cityListSchema,
  cityParamsSchema,
  citySchema,
  localityListSchema,
  nearestCityQuerySchema,
} from './city.schemas.js';
import { getNearestCity, listCities, listLocalities } from './city.service.js';

export const cityRoutes: Route[] = [
  defineRoute(
    {
      method: 'get',
      path: '/cities',
      operationId: 'listCities',
      summary: 'List cities by current or former name, those with the most spaces first',
      access: 'public',
      query: cityListQuerySchema,
      response: cityListSchema,
    },
    async ({ query }, { database }) => ({ items: await listCities(database, query.query) }),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/cities/nearest',
      operationId: 'getNearestCity',
      summary: 'Get the nearest city within 100 km of a position',
      access: 'public',
      query: nearestCityQuerySchema,
      response: citySchema,
      errors: ['not_found'],
    },
    ({ query }, { database }) => getNearestCity(database, query),
  ),
  defineRoute(
    {
      method: 'get',
      path: '/cities/:id/localities',
      operationId: 'listLocalities',
      summary: "List a city's localities, those with the most spaces first",
      access: 'public',
      params: cityParamsSchema,
      response: localityListSchema,
      errors: ['not_found'],
    },
    async ({ params }, { database }) => ({ items: await listLocalities(database, params.id) }),
  ),
];
