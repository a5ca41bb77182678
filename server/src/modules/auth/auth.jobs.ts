import type { ScheduledJob } from '../../jobs/job.js';
import { deleteExpiredAdminSessions } from '../admins/admin.repository.js';
import { deleteExpiredCodes } from './code.repository.js';
import { deleteExpiredSessions } from './session.repository.js';

export const deleteExpiredCredentialsJob: ScheduledJob = {
  name: 'delete_expired_credentials',
  async run({ database, clock, realtime }): Promise<void> {
    await deleteExpiredCodes(database, clock.getNow());
    await deleteExpiredAdminSessions(database, clock.getNow());
    const expiredSessionIds = await deleteExpiredSessions(database, clock.getNow());
    for (const sessionId of expiredSessionIds) realtime.disconnectSession(sessionId);
  },
};
