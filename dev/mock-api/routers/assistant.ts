import { Router } from 'express';

import type { MockRecords } from '../records';

export function createAssistantRouter(_records: MockRecords): Router {
  return Router();
}
