import type { Page } from '@playwright/test';

import { openApp } from './support/app';
import { buildOption, insertSpaces, type TestSpace } from './support/catalogue';
import { fillTeamFilters, getPins, panMap, showMap } from './support/discovery';
import { expect, test } from './support/fixtures';

// The seed leaves this city empty, so the spaces below are its whole catalogue.
const GWALIOR = { id: 'gwalior', name: 'Gwalior' };

const SPACES: TestSpace[] = [
  {
    name: 'Budget Desks',
    lat: 26.2,
    lon: 78.15,
    planOptions: [buildOption('monthly', 10_000), buildOption('day', 600)],
  },
  { name: 'Premium Desks', lat: 26.2, lon: 78.25, planOptions: [buildOption('monthly', 10_001)] },
  {
    name: 'Small Room',
    capacityMax: 5,
    lat: 26.25,
    lon: 78.25,
    planOptions: [buildOption('monthly', 4_000)],
  },
  {
    name: 'Large Office',
    lat: 26.25,
    lon: 78.15,
    planOptions: [buildOption('monthly', 58_000, { seats: 8 })],
  },
  {
    name: 'Small Office',
    lat: 26.22,
    lon: 78.25,
    planOptions: [buildOption('monthly', 30_000, { seats: 4 })],
  },
  { name: 'Day Lounge', lat: 26.22, lon: 78.2, planOptions: [buildOption('day', 300)] },
];

function getCards(page: Page) {
  return page.getByTestId('space-card');
}

test.beforeAll(({ api }) => insertSpaces(api, GWALIOR.id, SPACES));

test.beforeEach(async ({ page, api }) => {
  await openApp(page, api, { stores: { search: { city: GWALIOR, sort: 'price' } } });
  await page.getByRole('button', { name: 'All spaces' }).click();
});

test('changes the card prices with the plan', async ({ page }) => {
  const card = getCards(page).filter({ hasText: 'Budget Desks' });
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(card).toContainText('₹600 /day');

  await page.getByRole('radio', { name: 'Monthly' }).click();

  await expect(card).toContainText('₹10,000 /month');
});

test('hides the spaces without an option for the plan', async ({ page }) => {
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(getCards(page)).toHaveText([/Day Lounge/, /Budget Desks/]);

  await page.getByRole('radio', { name: 'Monthly' }).click();

  await expect(getCards(page).first()).toContainText('Small Room');
  await expect(getCards(page).filter({ hasText: 'Day Lounge' })).toHaveCount(0);
});

test('keeps only the spaces that seat the team within the budget', async ({ page }) => {
  await fillTeamFilters(page, { teamSize: '6', budgetMax: '₹60,000' });

  await page.getByRole('button', { name: 'Show 2 spaces' }).click();

  await expect(getCards(page)).toHaveText([/Large Office.*₹58,000/, /Budget Desks.*₹60,000/]);
});

test('gives the promised count when a suggested filter is removed', async ({ page }) => {
  await fillTeamFilters(page, { teamSize: '6', budgetMax: '10,000' });
  await page.getByRole('button', { name: 'Show 0 spaces' }).click();

  await page.getByRole('button', { name: 'Remove team size · 2 spaces' }).click();

  await expect(getCards(page)).toHaveText([/Small Room/, /Budget Desks/]);
});

test('updates the pins to the visible bounds on "Search this area"', async ({ page }) => {
  await showMap(page);
  await expect(getPins(page)).toHaveCount(5);
  await panMap(page, { x: 200, y: 2 });

  await page.getByRole('button', { name: 'Search this area' }).click();

  await expect(getPins(page)).toHaveText(['₹10k', '₹58k']);
});
