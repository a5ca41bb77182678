import type { Database } from '../../db/database.js';

const DELETED_SEEKER_NAME = 'Deleted user';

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
