import type { Dependencies } from '../../dependencies.js';
import type { QueuedJob } from '../../jobs/job.js';
import { buildAppLink } from '../links/appLinks.js';
import { listIdentities } from '../users/identity.repository.js';
import type { Identity } from '../users/user.schemas.js';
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

/** Addresses one sign-in identity of the recipient: the oldest of the first of `kinds` that it has. */
async function sendToIdentity(
  { database, config, mailer, smsGateway }: Dependencies,
  notification: EnquiryNotification,
  kinds: Identity['kind'][],
): Promise<void> {
  const entry = await findRelevantEntry(database, notification);
  if (!entry?.recipientId) return;

  const identities = await listIdentities(database, entry.recipientId);
  const [identity] = kinds.flatMap((kind) => identities.filter((candidate) => candidate.kind === kind));
  if (!identity) return;

  const context = { ...notification, ...entry };
  const threadUrl = buildAppLink(config.publicBaseUrl, 'enquiries', notification.enquiryId);
  if (identity.kind === 'email') {
    await mailer.sendEmail(buildNotificationEmail(identity.identifier, context, threadUrl));
  } else {
    await smsGateway.sendSms(buildNotificationSms(identity.identifier, context, threadUrl));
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
