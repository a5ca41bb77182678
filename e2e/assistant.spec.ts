import type { Schema } from '@/api/types';

import { completeTurn, getTurn, holdMicrophone, openAssistant } from './support/assistant';
import { expect, test } from './support/fixtures';

const CABIN_REQUEST = 'private cabin for 4 under 25000 a month';

test.use({ permissions: ['microphone'] });

for (const cityName of ['Bengaluru', 'Jaipur']) {
  test(`shortlists only monthly cabins that fit the request in ${cityName}`, async ({ page, api }) => {
    const {
      items: [city],
    } = await api.request<Schema<'CityList'>>('GET', `/cities?query=${cityName}`);
    await openAssistant(page, api, {
      session: await api.signIn(),
      stores: { search: { city, plan: 'day' } },
    });

    const { results } = await completeTurn(page, CABIN_REQUEST);

    const cards = page.getByTestId('shortlist-card');
    expect([1, 2, 3, 4, 5]).toContain(results.length);
    await expect(cards).toHaveCount(results.length);
    for (const [index, { space }] of results.entries()) {
      const totalInr = space.matchedOption.teamTotalInr;
      expect(space).toMatchObject({ cityId: city.id, type: 'private_office' });
      expect(space.capacityMax).toBeGreaterThanOrEqual(4);
      expect(totalInr).toBeLessThanOrEqual(25_000);
      await expect(cards.nth(index)).toContainText(`₹${totalInr.toLocaleString('en-IN')} /month`);
      await expect(cards.nth(index)).toContainText(/Best match|Good fit|Stretch/);
    }
  });
}

test('refines the criteria with a follow-up', async ({ page, api }) => {
  await openAssistant(page, api, { session: await api.signIn() });
  await completeTurn(page, CABIN_REQUEST);

  await completeTurn(page, 'try Pune, with parking');

  const expectedLabel = 'Understood as: Private cabin, 4 people, Up to ₹25,000, Parking, Pune, Monthly';
  await expect(page.getByLabel(expectedLabel)).toBeVisible();
});

test('scrolls to the start of a reply that is taller than the screen', async ({ page, api }) => {
  await openAssistant(page, api, { session: await api.signIn() });
  await completeTurn(page, 'A coworking desk');

  await completeTurn(page, 'with wifi');

  await expect(page.getByText('with wifi')).toBeInViewport({ ratio: 1 });
});

test('finds spaces after one tap on the criterion to relax', async ({ page, api }) => {
  await openAssistant(page, api, { session: await api.signIn() });
  await completeTurn(page, 'cabin for 4 under 2k');

  await page.getByRole('button', { name: /^Remove budget/ }).click();

  await expect(getTurn(page, 'Remove budget').getByTestId('shortlist-card')).toHaveCount(5);
});

test('opens as many results as the summary counts', async ({ page, api }) => {
  await openAssistant(page, api, { session: await api.signIn() });
  const { summary } = await completeTurn(page, 'space for 6 under 60k');

  await page.getByRole('button', { name: 'See in results' }).click();

  await expect(page.getByText(`${parseInt(summary, 10)} spaces for 6`, { exact: true })).toBeVisible();
});

test('answers a recorded request', async ({ page, api }) => {
  await openAssistant(page, api, { session: await api.signIn() });
  await holdMicrophone(page);

  await page.mouse.up();

  await expect(page.getByTestId('assistant-turn')).toContainText('Sample transcript');
});

test('cancels a recording on a slide to the left', async ({ page, api }) => {
  await openAssistant(page, api, { session: await api.signIn() });
  await holdMicrophone(page);

  await page.mouse.move(100, 730, { steps: 5 });
  await expect(page.getByRole('timer')).toBeHidden();
  await page.mouse.up();

  // A recording that had been sent would come before this turn.
  await completeTurn(page, 'Hot desk');
  await expect(page.getByTestId('assistant-turn')).toHaveText([/^Hot desk/]);
});
