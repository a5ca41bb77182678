import { faker } from '@faker-js/faker/locale/en_IN';
import { sql } from 'kysely';

import type { Database } from '../../src/db/database.js';
import { seedActivity } from './activity.js';
import { seedCatalogue } from './catalogue.js';
import { SEED_CITIES } from './cities.js';
import { distributeCovers } from './covers.js';
import { storeSamplePhotos } from './photos.js';

interface SeedOptions {
  spaceCount: number;
  photoDirectory: string;
  now: Date;
  randomSeed?: number;
}

const DEFAULT_RANDOM_SEED = 1;

/** Fills a database that has no users. Equal options give equal data. */
export async function seedDatabaseIfEmpty(database: Database, options: SeedOptions): Promise<void> {
  const { spaceCount, photoDirectory, now, randomSeed = DEFAULT_RANDOM_SEED } = options;
  // Stored on every start, because a seeded database can outlive the checkout that holds its photos.
  const photoUrls = await storeSamplePhotos(photoDirectory);
  const existingUser = await database.selectFrom('users').select('id').limit(1).executeTakeFirst();
  if (existingUser) return;

  faker.seed(randomSeed);
  await database
    .transaction()
    .execute((transaction) => seedCatalogue({ database: transaction, faker, photoUrls, now }, spaceCount));
  for (const { cityId } of SEED_CITIES) await distributeCovers(database, cityId, photoUrls);
  await seedActivity({ database, faker, now });
  await sql`vacuum analyze`.execute(database);
}
