import type { Database } from '../../db/database.js';
import type { ScheduledJob } from '../../jobs/job.js';
import { enqueueEnquiryNotifications } from '../notifications/notification.service.js';
import { emitEnquiryChanges } from './enquiry.events.js';
import {
  type LockedEnquiry,
  lockNextEnquiryToRemind,
  lockNextExpiredEnquiry,
  updateEnquiry,
} from './enquiry.repository.js';
import { type EnquiryDependencies, recordExpiry } from './thread.service.js';

/** Each enquiry gets a transaction of its own, so that a backlog keeps no other thread locked. */
async function processDueEnquiries(
  { database, clock, realtime }: EnquiryDependencies,
  lockNextEnquiry: (transaction: Database, now: Date) => Promise<LockedEnquiry | undefined>,
  processEnquiry: (transaction: Database, enquiry: LockedEnquiry, now: Date) => Promise<void>,
): Promise<void> {
  const now = clock.getNow();
  while (true) {
    const processedEnquiry = await database.transaction().execute(async (transaction) => {
      const enquiry = await lockNextEnquiry(transaction, now);
      if (enquiry) await processEnquiry(transaction, enquiry, now);
      return enquiry;
    });
    if (!processedEnquiry) return;
    emitEnquiryChanges(realtime, [processedEnquiry]);
  }
}

async function recordReminder(transaction: Database, enquiry: LockedEnquiry, now: Date): Promise<void> {
  await updateEnquiry(transaction, enquiry.id, { reminderDueAt: null });
  await enqueueEnquiryNotifications(
    transaction,
    { enquiryId: enquiry.id, event: 'overdue', recipientRole: 'operator', sequence: enquiry.lastSequence },
    now,
  );
}

export function expireDueEnquiries(dependencies: EnquiryDependencies): Promise<void> {
  return processDueEnquiries(dependencies, lockNextExpiredEnquiry, recordExpiry);
}

export const expireEnquiriesJob: ScheduledJob = {
  name: 'expire_enquiries',
  run: expireDueEnquiries,
};

export const remindOverdueEnquiriesJob: ScheduledJob = {
  name: 'remind_overdue_enquiries',
  run: (dependencies) => processDueEnquiries(dependencies, lockNextEnquiryToRemind, recordReminder),
};
