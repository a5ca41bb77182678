import type { Faker } from '@faker-js/faker';

import type { Database } from '../../src/db/database.js';
import type { UserRole } from '../../src/db/schema.js';
import { findUserIdByIdentifier, insertIdentity } from '../../src/modules/users/identity.repository.js';
import { insertUser } from '../../src/modules/users/user.repository.js';
import { SEED_CITIES } from './cities.js';

export interface SeedContext {
  database: Database;
  faker: Faker;
  now: Date;
}

interface TestLogin {
  role: UserRole;
  email: string;
  phone: string;
}

interface TestAccount extends TestLogin {
  spaceIds: string[];
}

export const SEEKER_LOGIN: TestLogin = { role: 'seeker', email: 'meera@example.com', phone: '+919876543210' };

function getOperatorLogin(cityId: string, cityIndex: number): TestLogin {
  return { role: 'operator', email: `${cityId}@example.com`, phone: `+91${9_876_500_001 + cityIndex}` };
}

/** Returns the new user's id. */
export async function insertAccount(
  { database, faker, now }: SeedContext,
  { email, ...profile }: TestLogin & { name: string; company?: string },
): Promise<string> {
  const userId = await insertUser(database, { ...profile, id: faker.string.uuid(), createdAt: now });
  for (const identifier of [email, profile.phone])
    await insertIdentity(database, { userId, identifier, createdAt: now });
  return userId;
}

export function insertCityOperator(context: SeedContext, cityId: string, cityIndex: number): Promise<string> {
  const name = `${context.faker.person.firstName()} ${context.faker.person.lastName()}`;
  return insertAccount(context, { ...getOperatorLogin(cityId, cityIndex), name });
}

async function listLiveSpaceIds(database: Database, login: TestLogin): Promise<string[]> {
  const operatorId = await findUserIdByIdentifier(database, login.email);
  if (!operatorId) return [];
  const spaces = await database
    .selectFrom('spaces')
    .select('id')
    .where('operatorId', '=', operatorId)
    .where('status', '=', 'live')
    .orderBy('listingCode')
    .execute();
  return spaces.map((space) => space.id);
}

export function listTestAccounts(database: Database): Promise<TestAccount[]> {
  const logins = [
    SEEKER_LOGIN,
    ...SEED_CITIES.map((city, cityIndex) => getOperatorLogin(city.cityId, cityIndex)),
  ];
  return Promise.all(
    logins.map(async (login) => ({ ...login, spaceIds: await listLiveSpaceIds(database, login) })),
  );
}
