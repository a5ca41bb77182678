import type { Schema } from '@/api/types';

import { openResults } from './support/discovery';
import { expect, test } from './support/fixtures';

const SCROLL_DISTANCE = 700;

test('appends the second page as the list scrolls', async ({ page, api }) => {
  const { items } = await api.request<Schema<'SearchPage'>>('GET', '/spaces?cityId=bengaluru&limit=22');
  const secondPageCard = page.getByRole('checkbox', { name: `Compare ${items[21]?.name}` });
  await openResults(page, api);

  await page.getByTestId('results-list').hover();

  await expect(async () => {
    await page.mouse.wheel(0, SCROLL_DISTANCE);
    await expect(secondPageCard).toBeVisible({ timeout: 1_000 });
  }).toPass({ intervals: [0] });
});
