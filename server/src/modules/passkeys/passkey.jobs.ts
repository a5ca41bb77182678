import { subMilliseconds } from 'date-fns/subMilliseconds';

import type { ScheduledJob } from '../../jobs/job.js';
import { CHALLENGE_LIFETIME_MS } from './challenge.js';
import { deleteConsumedChallenges } from './passkey.repository.js';

// A row must outlive its challenge on every instance, whose clocks can differ.
const RETENTION_MS = 2 * CHALLENGE_LIFETIME_MS;

export const deleteConsumedChallengesJob: ScheduledJob = {
  name: 'delete_consumed_passkey_challenges',
  run: ({ database, clock }) =>
    deleteConsumedChallenges(database, subMilliseconds(clock.getNow(), RETENTION_MS)),
};
