import { openApp } from '../support/app';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

test('Crash screen', async ({ page, api }) => {
  const malformedPage = { items: [{ id: 'space-without-fields' }], nextCursor: null, totalCount: 1 };
  await page.route(/\/spaces\?/, (route) => route.fulfill({ json: malformedPage }));
  await openApp(page, api);
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeVisible();
  await captureScreen(page, 'crash');
});
