import { deleteExpiredCredentialsJob } from '../modules/auth/auth.jobs.js';
import type { QueuedJob, ScheduledJob } from './job.js';
import { releaseStaleLocksJob } from './recovery.jobs.js';

export const queuedJobs: QueuedJob<unknown>[] = [];

export const scheduledJobs: ScheduledJob[] = [deleteExpiredCredentialsJob, releaseStaleLocksJob];
