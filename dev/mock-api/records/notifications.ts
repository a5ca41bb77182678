import { randomUUID } from 'node:crypto';

import type { Schema } from '@/api/types';

export interface NotificationsRecords {
  pushes: Schema<'Push'>[];
}

export function buildPush(overrides: Partial<Schema<'Push'>> = {}): Schema<'Push'> {
  return {
    id: randomUUID(),
    enquiryId: randomUUID(),
    title: 'Banyan Works replied',
    body: 'Yes, both parking slots are included.',
    ...overrides,
  };
}

export function createNotificationsRecords(): NotificationsRecords {
  return { pushes: [] };
}
