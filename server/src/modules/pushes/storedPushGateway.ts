import { addHours } from 'date-fns/addHours';

import type { Dependencies } from '../../dependencies.js';
import type { PushGateway } from '../../gateways/pushGateway.js';
import { insertPushes } from './push.repository.js';

const PUSH_LIFETIME_HOURS = 7 * 24;

/** Stores each push until its device acknowledges it, and tells a running app to collect it. */
export function createStoredPushGateway({
  database,
  clock,
  realtime,
}: Pick<Dependencies, 'database' | 'clock' | 'realtime'>): PushGateway {
  return {
    async sendPush(userId, notification): Promise<void> {
      await insertPushes(database, userId, notification, addHours(clock.getNow(), PUSH_LIFETIME_HOURS));
      realtime.emitToUsers([userId], 'push:pending', {});
    },
  };
}
