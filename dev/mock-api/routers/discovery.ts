import { Router } from 'express';

import type { MockRecords } from '../records';

export function createDiscoveryRouter(_records: MockRecords): Router {
  return Router();
}
