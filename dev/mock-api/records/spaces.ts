import { randomUUID } from 'node:crypto';

import type { RequestBody, Schema } from '@/api/types';

/** The mock has one saved list and one history, which every signed-in user shares. */
export interface SpacesRecords {
  savedSpaceIds: string[];
  recentViews: RequestBody<'/recent', 'put'>['views'];
  /** Served for every space. */
  reviews: Schema<'Review'>[];
}

export function buildReview(overrides: Partial<Schema<'Review'>> = {}): Schema<'Review'> {
  return {
    id: randomUUID(),
    spaceId: randomUUID(),
    authorName: 'Ananya R.',
    rating: 5,
    text: 'Quiet floor, steady Wi-Fi, and the price we were quoted was the price we paid.',
    createdAt: '2026-12-14T06:30:00.000Z',
    ...overrides,
  };
}

export function buildViewer(overrides: Partial<Schema<'SpaceViewer'>> = {}): Schema<'SpaceViewer'> {
  return { isOwnSpace: false, canReview: false, openEnquiries: [], ...overrides };
}

export function createSpacesRecords(): SpacesRecords {
  return { savedSpaceIds: [], recentViews: [], reviews: [buildReview()] };
}
