import type { Page } from '@playwright/test';

import type { Schema } from '@/api/types';
import { DEFAULT_FILTERS } from '@/utils/search/searchFilters';

import { BENGALURU } from '../../dev/mock-api/records/discovery';
import { clickTab, openApp, type OpenAppOptions } from './app';
import { createEnquiry, getOperatorSpace, postMessage } from './enquiries';
import { executeSql } from './serverProcess';
import type { Session, TestApi } from './TestApi';

export const TEAM_OF_SIX_SEARCH = { city: BENGALURU, filters: { ...DEFAULT_FILTERS, teamSize: 6 } };

export async function listSpaces(api: TestApi, limit: number, filters: Record<string, string> = {}) {
  const query = new URLSearchParams({ cityId: BENGALURU.id, limit: String(limit), ...filters });
  const { items } = await api.request<Schema<'SearchPage'>>('GET', `/spaces?${query}`);
  return items;
}

export async function getTopSpace(api: TestApi, filters: Record<string, string> = {}) {
  const [space] = await listSpaces(api, 1, filters);
  if (!space) throw new Error(`No seeded space matches ${JSON.stringify(filters)}`);
  return space;
}

export async function openSpace(page: Page, api: TestApi, spaceId: string, options: OpenAppOptions = {}) {
  await openApp(page, api, { ...options, path: `/app/spaces/${spaceId}` });
}

export async function openSavedTab(page: Page, api: TestApi, session?: Session) {
  await openApp(page, api, { session });
  await clickTab(page, 'Saved');
}

export async function signInWithSavedSpaces(api: TestApi, spaces: Schema<'SpaceSummary'>[]) {
  const session = await api.signIn();
  for (const { id } of spaces) await api.request('POST', '/saved', { session, body: { spaceId: id } });
  return session;
}

/** A new seeker whose enquiry the operator has answered. */
export async function createEligibleReviewer(api: TestApi) {
  const session = await api.signIn();
  const enquiry = await createEnquiry(api, session);
  await postMessage(api, await api.signInAsSeeded('operator'), enquiry.id, 'Yes, we have parking.');
  return { session, enquiry, space: await getOperatorSpace(api) };
}

export async function pauseSpace(api: TestApi, spaceId: string) {
  await executeSql(api.databaseUrl, "update spaces set status = 'paused' where id = $1", [spaceId]);
}
