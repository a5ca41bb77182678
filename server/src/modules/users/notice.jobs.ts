import { z } from 'zod';

import type { Database } from '../../db/database.js';
import { enqueueJobs, type QueuedJob } from '../../jobs/job.js';
import { findIdentity, listIdentities } from './identity.repository.js';
import { buildNoticeEmail, buildNoticeSms } from './notice.messages.js';
import { type SignInMethod, signInMethodSchema } from './user.schemas.js';

const payloadSchema = z.object({ recipientIdentityId: z.guid(), addedMethod: signInMethodSchema });

export const sendAccountNoticeJob: QueuedJob<z.output<typeof payloadSchema>> = {
  name: 'send_account_notice',
  payloadSchema,
  async run({ database, mailer, smsGateway }, { recipientIdentityId, addedMethod }): Promise<void> {
    const recipient = await findIdentity(database, recipientIdentityId);
    // The identity, or its whole account, was removed after the job was queued.
    if (!recipient) return;
    if (recipient.kind === 'email')
      await mailer.sendEmail(buildNoticeEmail(recipient.identifier, addedMethod));
    else await smsGateway.sendSms(buildNoticeSms(recipient.identifier, addedMethod));
  },
};

/** Queues a notice to each identity that the user has now. */
export async function enqueueAccountNotices(
  transaction: Database,
  userId: string,
  addedMethod: SignInMethod,
): Promise<void> {
  const identities = await listIdentities(transaction, userId);
  const payloads = identities.map(({ id }) => ({ recipientIdentityId: id, addedMethod }));
  await enqueueJobs(transaction, sendAccountNoticeJob, payloads);
}
