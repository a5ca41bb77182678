import type { Database } from '../../db/database.js';

const DELETED_SEEKER_NAME = 'Deleted user';

export interface SenderProfile {
  name: string;
  phone: string | null;
}

export function lockSenderProfile(transaction: Database, userId: string): Promise<SenderProfile | undefined> {
  return transaction
    .selectFrom('users')
    .select(['name', 'phone'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export async function updateSenderProfile(
  transaction: Database,
  userId: string,
  profile: SenderProfile,
): Promise<void> {
  await transaction.updateTable('users').set(profile).where('id', '=', userId).execute();
}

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

export async function eraseSeekerContent(transaction: Database, seekerId: string): Promise<void> {
  await transaction
    .updateTable('enquiries')
    .set({
      seekerId: null,
      contactName: DELETED_SEEKER_NAME,
      contactPhone: null,
      message: '',
      idempotencyKey: null,
    })
    .where('seekerId', '=', seekerId)
    .execute();
  await transaction
    .updateTable('enquiryMessages')
    .set({ senderId: null, body: '', idempotencyKey: null })
    .where('senderId', '=', seekerId)
    .where('senderRole', '=', 'seeker')
    .execute();
}
