import { Router } from 'express';

import type { MockRecords } from '../records';

export function createSpacesRouter(_records: MockRecords): Router {
  return Router();
}
