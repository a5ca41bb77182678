import { mean, round, sumBy } from 'es-toolkit';

import { insertRows } from '../../src/db/bulkInsert.js';
import { SEED_CITIES } from './cities.js';
import type { PhotoUrls } from './photos.js';
import { generateReviews } from './reviews.js';
import { generateSpace, type SpacePosition } from './spaces.js';
import { insertCityOperator, type SeedContext } from './testAccounts.js';

interface CatalogueContext extends SeedContext {
  photoUrls: PhotoUrls;
}

const REVIEWER_COUNT = 130;
const APPROXIMATE_MAX_REVIEW_COUNT = 100_000;

async function insertReviewers({ database, faker, now }: CatalogueContext): Promise<string[]> {
  const reviewers = Array.from({ length: REVIEWER_COUNT }, () => ({
    id: faker.string.uuid(),
    name: `${faker.person.firstName()} ${faker.person.lastName()}`,
    createdAt: now,
  }));
  await insertRows(database, 'users', reviewers);
  return reviewers.map((reviewer) => reviewer.id);
}

function getFirstSpaceIndex(cityIndex: number, spaceCount: number): number {
  const precedingPercent = sumBy(SEED_CITIES.slice(0, cityIndex), (city) => city.sharePercent);
  return Math.round((spaceCount * precedingPercent) / 100);
}

async function insertSpaces(
  context: CatalogueContext,
  positions: SpacePosition[],
  reviewerIds: string[],
): Promise<void> {
  const { database, faker, photoUrls, now } = context;
  const listings = positions.map((position) => {
    const { space, planOptions } = generateSpace(faker, position, photoUrls);
    const reviewCount = Math.round(reviewerIds.length * faker.number.float() ** 2.5);
    const reviews = generateReviews(faker, space, faker.helpers.arrayElements(reviewerIds, reviewCount), now);
    const ratings = reviews.map((review) => review.rating);
    const ratingAvg = reviewCount === 0 ? 0 : round(mean(ratings), 2);
    return { space: { ...space, ratingAvg, ratingCount: reviewCount }, planOptions, reviews };
  });
  const spaces = listings.map((listing) => listing.space);
  const planOptions = listings.flatMap((listing) => listing.planOptions);
  const reviews = listings.flatMap((listing) => listing.reviews);
  await insertRows(database, 'spaces', spaces);
  await insertRows(database, 'planOptions', planOptions);
  await insertRows(database, 'reviews', reviews);
}

/** Inserts `spaceCount` invented spaces with their options and reviews, and one operator for each city. */
export async function seedCatalogue(context: CatalogueContext, spaceCount: number): Promise<void> {
  // A large catalogue gets fewer reviews a space, so that seeding stays quick.
  const reviewerIds = (await insertReviewers(context)).slice(
    0,
    Math.ceil((4 * APPROXIMATE_MAX_REVIEW_COUNT) / spaceCount),
  );

  for (const [cityIndex, city] of SEED_CITIES.entries()) {
    const operatorId = await insertCityOperator(context, city.cityId, cityIndex);
    const firstIndex = getFirstSpaceIndex(cityIndex, spaceCount);
    const citySpaceCount = getFirstSpaceIndex(cityIndex + 1, spaceCount) - firstIndex;
    const positions = Array.from({ length: citySpaceCount }, (_value, indexInCity) => ({
      city,
      operatorId,
      spaceIndex: firstIndex + indexInCity,
      indexInCity,
    }));
    await insertSpaces(context, positions, reviewerIds);
  }
}
