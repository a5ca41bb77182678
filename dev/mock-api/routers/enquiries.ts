import { Router } from 'express';

import type { MockRecords } from '../records';

export function createEnquiriesRouter(_records: MockRecords): Router {
  return Router();
}
