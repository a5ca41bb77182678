import { openApp } from './support/app';
import { buildOption, insertSpaces, type TestSpace } from './support/catalogue';
import { fillTeamFilters, FRESH_INSTALL, selectForCompare } from './support/discovery';
import { expect, test } from './support/fixtures';

// The seed leaves this city empty, so the spaces below are its whole catalogue.
const CITY_ID = 'tiruchirappalli';
const VENUE = { lat: 10.8, lon: 78.7 };
const SPACES: TestSpace[] = [
  {
    ...VENUE,
    name: 'Desks and Offices',
    planOptions: [buildOption('monthly', 7_000), buildOption('monthly', 55_000, { seats: 8 })],
  },
  { ...VENUE, name: 'Desks Only', planOptions: [buildOption('monthly', 9_000)] },
];

test.use({ permissions: ['geolocation'], geolocation: { latitude: VENUE.lat, longitude: VENUE.lon } });

test.beforeAll(({ api }) => insertSpaces(api, CITY_ID, SPACES));

for (const { budgetMin, expectedTotals } of [
  { budgetMin: '40,000', expectedTotals: /Total with GST₹49,560Lowest₹63,720/ },
  { budgetMin: '50,000', expectedTotals: /Total with GST₹64,900₹63,720Lowest/ },
]) {
  test(`leads from first launch to the totals for six with a minimum of ${budgetMin}`, async ({
    page,
    api,
  }) => {
    await openApp(page, api, FRESH_INSTALL);
    await page.getByRole('button', { name: 'Use my location' }).click();
    await page.getByRole('button', { name: 'All spaces' }).click();
    await fillTeamFilters(page, { teamSize: '6', budgetMin, budgetMax: '60,000' });
    await page.getByRole('button', { name: 'Show 2 spaces' }).click();
    await selectForCompare(page, SPACES);
    // The columns start from the cards' summaries, so the assertion must follow their own requests.
    const summaryResponse = page.waitForResponse(
      async (response) =>
        response.url().includes('/space-summaries') && (await response.text()).includes('Desks and Offices'),
    );

    await page.getByRole('button', { name: 'Compare', exact: true }).click();

    await summaryResponse;
    await expect(page.getByTestId('compare-table')).toContainText(expectedTotals);
  });
}
