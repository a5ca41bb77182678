import { z } from 'zod';

import type { Database } from '../../db/database.js';
import type { SignInMethod } from '../../db/schema.js';
import { enqueueJobs, type QueuedJob } from '../../jobs/job.js';
import { getIdentityKind } from '../auth/identifier.js';
import { listIdentities } from './identity.repository.js';
import { buildNoticeEmail, buildNoticeSms } from './notice.messages.js';
import { deleteNotice, findNotice, insertNotices } from './notice.repository.js';

const payloadSchema = z.object({ noticeId: z.guid() });

export const sendAccountNoticeJob: QueuedJob<z.output<typeof payloadSchema>> = {
  name: 'send_account_notice',
  payloadSchema,
  async run({ database, mailer, smsGateway }, { noticeId }): Promise<void> {
    const notice = await findNotice(database, noticeId);
    // The account was deleted after the job was queued.
    if (!notice) return;

    const { recipient, addedMethod } = notice;
    const isEmail = getIdentityKind(recipient) === 'email';
    if (isEmail) await mailer.sendEmail(buildNoticeEmail(recipient, addedMethod));
    else await smsGateway.sendSms(buildNoticeSms(recipient, addedMethod));
    await deleteNotice(database, noticeId);
  },
};

/** Queues a notice to each identity that the user has now. */
export async function enqueueAccountNotices(
  transaction: Database,
  userId: string,
  addedMethod: SignInMethod,
): Promise<void> {
  const identities = await listIdentities(transaction, userId);
  const notices = identities.map(({ identifier }) => ({ userId, recipient: identifier, addedMethod }));
  await enqueueJobs(transaction, sendAccountNoticeJob, await insertNotices(transaction, notices));
}
