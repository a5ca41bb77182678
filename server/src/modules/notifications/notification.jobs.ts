import type { Dependencies } from '../../dependencies.js';
import type { QueuedJob } from '../../jobs/job.js';
import { getIdentityKind } from '../auth/identifier.js';
import { buildAppLink } from '../links/appLinks.js';
import { listIdentities } from '../users/identity.repository.js';
import type { Identity } from '../users/user.schemas.js';
import { getNotificationAddress } from '../users/user.service.js';
import { findRelevantEntry } from './notification.repository.js';
import { type EnquiryNotification, enquiryNotificationSchema } from './notification.schemas.js';
import { buildNotificationEmail } from './notificationEmail.js';
import { JOB_NAME_BY_CHANNEL } from './notificationRules.js';
import { buildNotificationSms } from './notificationSms.js';

async function sendPush(
  { database, pushGateway }: Dependencies,
  notification: EnquiryNotification,
): Promise<void> {
  const entry = await findRelevantEntry(database, notification);
  if (entry?.recipientId) await pushGateway.sendPush(entry.recipientId, notification);
}

/** Sends to the recipient's address of the first of `kinds` for which it has a sign-in identity. */
async function sendToIdentity(
  { database, config, mailer, smsGateway }: Dependencies,
  notification: EnquiryNotification,
  kinds: Identity['kind'][],
): Promise<void> {
  const entry = await findRelevantEntry(database, notification);
  if (!entry?.recipientId) return;

  const identities = await listIdentities(database, entry.recipientId);
  const address = kinds.map((kind) => getNotificationAddress(identities, kind)).find(Boolean);
  if (!address) return;

  const context = { ...notification, ...entry };
  const threadUrl = buildAppLink(config.publicBaseUrl, 'enquiries', notification.enquiryId);
  if (getIdentityKind(address) === 'email') {
    await mailer.sendEmail(buildNotificationEmail(address, context, threadUrl));
  } else {
    await smsGateway.sendSms(buildNotificationSms(address, context, threadUrl));
  }
}

function createIdentityJob(name: string, kinds: Identity['kind'][]): QueuedJob<EnquiryNotification> {
  return {
    name,
    payloadSchema: enquiryNotificationSchema,
    run: (dependencies, notification) => sendToIdentity(dependencies, notification, kinds),
  };
}

export const notificationJobs: QueuedJob<EnquiryNotification>[] = [
  { name: JOB_NAME_BY_CHANNEL.push, payloadSchema: enquiryNotificationSchema, run: sendPush },
  createIdentityJob(JOB_NAME_BY_CHANNEL.sms, ['phone']),
  createIdentityJob(JOB_NAME_BY_CHANNEL.email, ['email']),
  createIdentityJob(JOB_NAME_BY_CHANNEL.emailOrSms, ['email', 'phone']),
];
