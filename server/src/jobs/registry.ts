import { deleteExpiredCredentialsJob } from '../modules/auth/auth.jobs.js';
import { expireEnquiriesJob, remindOverdueEnquiriesJob } from '../modules/enquiries/enquiry.jobs.js';
import { updateReplyTimeJob } from '../modules/enquiries/replyTime.jobs.js';
import { deleteUnusedPhotoJob } from '../modules/listings/listingPhoto.jobs.js';
import { notificationJobs } from '../modules/notifications/notification.jobs.js';
import { deleteConsumedChallengesJob } from '../modules/passkeys/passkey.jobs.js';
import { deleteExpiredPushesJob } from '../modules/pushes/push.jobs.js';
import { sendAccountNoticeJob } from '../modules/users/notice.jobs.js';
import type { QueuedJob, ScheduledJob } from './job.js';
import { releaseStaleLocksJob } from './recovery.jobs.js';

export const queuedJobs: QueuedJob<unknown>[] = [
  ...notificationJobs,
  updateReplyTimeJob,
  sendAccountNoticeJob,
  deleteUnusedPhotoJob,
];

export const scheduledJobs: ScheduledJob[] = [
  expireEnquiriesJob,
  remindOverdueEnquiriesJob,
  deleteExpiredCredentialsJob,
  deleteConsumedChallengesJob,
  deleteExpiredPushesJob,
  releaseStaleLocksJob,
];
