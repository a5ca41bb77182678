import { addDays } from 'date-fns/addDays';
import { subHours } from 'date-fns/subHours';
import { noop } from 'es-toolkit';
import { sql } from 'kysely';

import type { Database } from '../../src/db/database.js';
import { expireDueEnquiries } from '../../src/modules/enquiries/enquiry.jobs.js';
import { closeEnquiry } from '../../src/modules/enquiries/enquiry.service.js';
import { createEnquiry } from '../../src/modules/enquiries/enquiryCreation.service.js';
import { sendMessage } from '../../src/modules/enquiries/message.service.js';
import type { EnquiryDependencies } from '../../src/modules/enquiries/thread.service.js';
import { getIndiaDate } from '../../src/utils/indiaTime.js';
import { SAMPLE_ENQUIRIES, type SampleEnquiry } from './sampleEnquiries.js';
import { getListingCode } from './spaces.js';
import { insertAccount, type SeedContext, SEEKER_LOGIN } from './testAccounts.js';

interface Seeker {
  id: string;
  name: string;
  phone: string;
}

const DAYS_UNTIL_START = 21;
const SAVED_SPACE_INDEXES = [0, 3, 4];

function buildDependencies({ database, now }: SeedContext, hoursAgo: number): EnquiryDependencies {
  return {
    database,
    clock: { getNow: () => subHours(now, hoursAgo) },
    realtime: { emitToUsers: noop, disconnectSession: noop, disconnectUser: noop },
  };
}

async function insertOtherSeeker(context: SeedContext, name: string, index: number): Promise<Seeker> {
  const phone = `+91${9_876_510_001 + index}`;
  const email = `${name.toLowerCase().replace(' ', '.')}@example.com`;
  return { id: await insertAccount(context, { role: 'seeker', name, email, phone }), name, phone };
}

/** Uses the services, so that the sample threads obey every rule. */
async function insertSampleEnquiry(
  context: SeedContext,
  seeker: Seeker,
  sample: SampleEnquiry,
): Promise<void> {
  const option = await context.database
    .selectFrom('planOptions')
    .innerJoin('spaces', 'spaces.id', 'planOptions.spaceId')
    .select(['planOptions.id', 'spaceId', 'operatorId'])
    .where('listingCode', '=', getListingCode(sample.spaceIndex))
    .where('label', '=', sample.optionLabel)
    .executeTakeFirst();
  // A very small catalogue lacks the space.
  if (!option?.operatorId) return;

  const enquiry = await createEnquiry(buildDependencies(context, sample.hoursAgo), seeker.id, {
    spaceId: option.spaceId,
    planOptionId: option.id,
    teamSize: sample.teamSize,
    startDate: getIndiaDate(addDays(subHours(context.now, sample.hoursAgo), DAYS_UNTIL_START)),
    duration: sample.duration,
    message: sample.message,
    contactName: seeker.name,
    contactPhone: seeker.phone,
  });
  for (const step of sample.steps) {
    const dependencies = buildDependencies(context, step.hoursAgo);
    const access = { enquiryId: enquiry.id, userId: step.role === 'seeker' ? seeker.id : option.operatorId };
    if ('message' in step) await sendMessage(dependencies, access, step.message);
    else await closeEnquiry(dependencies, access, step.closeReason);
  }
}

async function insertSavedSpaces({ database, now }: SeedContext, userId: string): Promise<void> {
  await sql`
    insert into saved_spaces (user_id, space_id, saved_at)
    select ${userId}, id, ${now} from spaces where listing_code = any(${SAVED_SPACE_INDEXES.map(getListingCode)})
  `.execute(database);
}

export async function discardQueuedJobs(database: Database): Promise<void> {
  await sql`select graphile_worker.complete_jobs(array(select id from graphile_worker.jobs))`.execute(
    database,
  );
}

/** Gives the test seeker saved spaces, and both test roles an enquiry in every status. */
export async function seedActivity(context: SeedContext): Promise<void> {
  const profile = { ...SEEKER_LOGIN, name: 'Meera Nair', company: 'Kite Labs' };
  const testSeeker = { ...profile, id: await insertAccount(context, profile) };
  await insertSavedSpaces(context, testSeeker.id);

  for (const [index, sample] of SAMPLE_ENQUIRIES.entries()) {
    const seeker = sample.seekerName
      ? await insertOtherSeeker(context, sample.seekerName, index)
      : testSeeker;
    await insertSampleEnquiry(context, seeker, sample);
  }
  await expireDueEnquiries(buildDependencies(context, 0));
  await discardQueuedJobs(context.database);
}
