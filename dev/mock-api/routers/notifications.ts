import { Router } from 'express';

import type { MockRecords } from '../records';

export function createNotificationsRouter(_records: MockRecords): Router {
  return Router();
}
