import type { Router } from 'express';

import type { MockRecords } from '../records';
import { createAssistantRouter } from './assistant';
import { createAuthRouter } from './auth';
import { createDiscoveryRouter } from './discovery';
import { createEnquiriesRouter } from './enquiries';
import { createNotificationsRouter } from './notifications';
import { createSpacesRouter } from './spaces';

export function createRouters(records: MockRecords): Router[] {
  return [
    createAssistantRouter(records),
    createAuthRouter(records),
    createDiscoveryRouter(records),
    createEnquiriesRouter(records),
    createNotificationsRouter(records),
    createSpacesRouter(records),
  ];
}
