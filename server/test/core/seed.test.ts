import { tmpdir } from 'node:os';
import path from 'node:path';

import { uniq } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';

import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.js';
import { SEED_CITIES } from '../../dev/seed/cities.js';
import { seedDatabaseIfEmpty } from '../../dev/seed/seed.js';
import { createDatabase, createPool } from '../../src/db/database.js';
import { createLogger } from '../../src/logger.js';
import { searchSpaces } from '../../src/modules/search/search.service.js';

const seedOptions = {
  spaceCount: 400,
  photoDirectory: path.join(tmpdir(), 'deskari-seed-photos'),
  now: new Date('2027-01-11T04:30:00Z'),
};

async function createSeededDatabase(registerCleanup) {
  const databaseUrl = await createTemporaryDatabase('test');
  const pool = createPool(databaseUrl, createLogger('silent'));
  registerCleanup(async () => {
    await pool.end();
    await dropDatabase(databaseUrl);
  });
  const seededDatabase = createDatabase(pool);
  await seedDatabaseIfEmpty(seededDatabase, seedOptions);
  return seededDatabase;
}

function listSpaces(seededDatabase) {
  return seededDatabase.selectFrom('spaces').selectAll().orderBy('id').execute();
}

const database = await createSeededDatabase(afterAll);
const spaces = await listSpaces(database);
const cityIds = SEED_CITIES.map((city) => city.cityId);

function searchCity(cityId, filters = {}) {
  return searchSpaces(database, {
    cityId,
    plan: 'monthly',
    sort: 'relevance',
    teamSize: 1,
    limit: 100,
    ...filters,
  });
}

describe('development seed', () => {
  it('gives 400 spaces distinct names', () => {
    expect(uniq(spaces.map((space) => space.name))).toHaveLength(400);
  });

  it('covers all five space types', () => {
    expect(uniq(spaces.map((space) => space.type))).toHaveLength(5);
  });

  it('gives each space three to five distinct photos', () => {
    expect(uniq(spaces.map((space) => uniq(space.photos).length)).sort()).toEqual([3, 4, 5]);
  });

  it.each(cityIds)('repeats no cover on adjacent results in %s', async (cityId) => {
    const covers = (await searchCity(cityId)).items.map((space) => space.cardPhotoUrl);

    expect(covers.filter((cover, index) => cover === covers[index - 1])).toEqual([]);
  });

  it.each(cityIds)('has a cabin for four within ₹25,000 in %s', async (cityId) => {
    const page = await searchCity(cityId, { types: ['private_office'], teamSize: 4, budgetMaxInr: 25_000 });

    expect(page.totalCount).toBeGreaterThan(0);
  });

  it('gives the test seeker an enquiry in every status', async () => {
    const enquiries = await database
      .selectFrom('enquiries')
      .select('status')
      .where('contactName', '=', 'Meera Nair')
      .execute();

    expect(enquiries.map((enquiry) => enquiry.status).sort()).toEqual([
      'closed',
      'expired',
      'replied',
      'sent',
    ]);
  });

  it('is deterministic', async () => {
    const secondDatabase = await createSeededDatabase(onTestFinished);

    expect(await listSpaces(secondDatabase)).toEqual(spaces);
  });

  it('does not change a database that has data', async () => {
    await seedDatabaseIfEmpty(database, { ...seedOptions, randomSeed: 2 });

    expect(await listSpaces(database)).toEqual(spaces);
  });
});
