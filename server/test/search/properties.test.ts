import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { fetchAllPages } from '../support/search.js';
import { database, guest } from '../support/testServer.js';
import { createTestOperator } from '../support/users.js';
import { catalogueArbitrary, queryArbitrary } from './arbitraries.js';
import { searchCatalogue } from './referenceSearch.js';

const RANDOM_SEED = 20_270_111;

async function replaceCatalogue(catalogue) {
  const operator = await createTestOperator();
  const commonColumns = { operatorId: operator.id, name: 'Space', addressLine: 'Road', hours: 'All day' };
  const spaces = catalogue.map(({ planOptions, ...space }) => ({ ...space, ...commonColumns }));
  const options = catalogue.flatMap((space) =>
    space.planOptions.map((option, index) => ({ ...option, spaceId: space.id, label: `Option ${index}` })),
  );
  await database.deleteFrom('planOptions').execute();
  await database.deleteFrom('spaces').execute();
  await database.insertInto('spaces').values(spaces).execute();
  if (options.length > 0) await database.insertInto('planOptions').values(options).execute();
}

function fetchSearchPages(query, limit) {
  const parameters = Object.entries({ ...query, limit }).map(([name, value]) => [name, value?.toString()]);
  return fetchAllPages(guest, '/spaces', Object.fromEntries(parameters));
}

function assertForRandomSearches({ catalogueCount, queryCount }, assertSearch) {
  const queriesArbitrary = fc.array(queryArbitrary, { minLength: queryCount, maxLength: queryCount });
  const property = fc.asyncProperty(catalogueArbitrary, queriesArbitrary, async (catalogue, queries) => {
    await replaceCatalogue(catalogue);
    for (const query of queries) await assertSearch(catalogue, query);
  });
  // Shrinking against a database would exceed the test timeout.
  return fc.assert(property, { seed: RANDOM_SEED, numRuns: catalogueCount, endOnFailure: true });
}

describe('search on random catalogues', () => {
  it('agrees with the reference logic', async () => {
    await assertForRandomSearches({ catalogueCount: 25, queryCount: 20 }, async (catalogue, query) => {
      const items = searchCatalogue(catalogue, query);

      const pages = await fetchSearchPages(query, 50);

      expect(pages, JSON.stringify(query)).toMatchObject([{ items, totalCount: items.length }]);
    });
  });

  it.each(['relevance', 'price', 'rating', 'distance'])(
    'returns each space once when paging by %s',
    async (sort) => {
      await assertForRandomSearches({ catalogueCount: 10, queryCount: 5 }, async (catalogue, query) => {
        const sortedQuery = { ...query, sort };

        const pages = await fetchSearchPages(sortedQuery, 2);

        const items = pages.flatMap((page) => page.items);
        expect(items, JSON.stringify(sortedQuery)).toMatchObject(searchCatalogue(catalogue, sortedQuery));
      });
    },
  );
});
