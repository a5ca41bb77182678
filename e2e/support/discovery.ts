import type { Locator, Page } from '@playwright/test';

import { DEFAULT_FILTERS, type SearchFilters } from '@/utils/search/searchFilters';

import { BENGALURU } from '../../dev/mock-api/records/discovery';
import { openApp } from './app';
import { expect } from './fixtures';
import type { TestApi } from './TestApi';

export const FRESH_INSTALL = { stores: { search: {} } };

export async function openResults(page: Page, api: TestApi, filters: Partial<SearchFilters> = {}) {
  await openApp(page, api, {
    stores: { search: { city: BENGALURU, filters: { ...DEFAULT_FILTERS, ...filters } } },
  });
  await page.getByRole('button', { name: 'All spaces' }).click();
}

export async function fillTeamFilters(page: Page, { teamSize = '1', budgetMin = '', budgetMax = '' }) {
  await page.getByRole('button', { name: 'Filters' }).click();
  await page.getByRole('textbox', { name: 'Team size' }).fill(teamSize);
  await page.getByRole('textbox', { name: 'Minimum' }).fill(budgetMin);
  await page.getByRole('textbox', { name: 'Maximum' }).fill(budgetMax);
}

export function getCompareCheckbox(page: Page, spaceName: string): Locator {
  return page.getByRole('checkbox', { name: `Compare ${spaceName}`, exact: true });
}

export async function selectForCompare(page: Page, spaces: { name: string }[]): Promise<void> {
  for (const { name } of spaces) await getCompareCheckbox(page, name).click();
}

export function getPins(page: Page) {
  return page.getByTestId('map').getByRole('button');
}

export async function showMap(page: Page) {
  await page.getByRole('button', { name: 'Map', exact: true }).click();
  await expect(getPins(page).first()).toBeAttached();
  await expect(page.getByText('Searching…')).toBeHidden();
}

/** Drags from the map's top left corner, where no pin or control intercepts the pointer. */
export async function panMap(page: Page, offset: { x: number; y: number }) {
  const map = page.getByTestId('map');
  await map.dragTo(map, { sourcePosition: { x: 2, y: 2 }, targetPosition: offset });
}
