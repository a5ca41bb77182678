import type { ScheduledJob } from '../../jobs/job.js';
import { deleteExpiredPushes } from './push.repository.js';

export const deleteExpiredPushesJob: ScheduledJob = {
  name: 'delete_expired_pushes',
  run: ({ database, clock }) => deleteExpiredPushes(database, clock.getNow()),
};
