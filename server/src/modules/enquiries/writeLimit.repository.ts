import type { Database } from '../../db/database.js';

/** Returns the seeker's enquiry at `index`, counted from 0 for the newest. */
export function findRecentEnquiry(
  database: Database,
  seekerId: string,
  index: number,
): Promise<{ createdAt: Date } | undefined> {
  return database
    .selectFrom('enquiries')
    .select('createdAt')
    .where('seekerId', '=', seekerId)
    .orderBy('createdAt', 'desc')
    .offset(index)
    .limit(1)
    .executeTakeFirst();
}

/** Returns the sender's message at `index`, counted from 0 for the newest. */
export function findRecentMessage(
  database: Database,
  senderId: string,
  index: number,
): Promise<{ createdAt: Date } | undefined> {
  return (
    database
      .selectFrom('enquiryMessages')
      .select('createdAt')
      .where('senderId', '=', senderId)
      .where('kind', '=', 'message')
      // Sequence 1 is part of the enquiry, which has a limit of its own.
      .where('sequence', '>', 1)
      .orderBy('createdAt', 'desc')
      .offset(index)
      .limit(1)
      .executeTakeFirst()
  );
}
