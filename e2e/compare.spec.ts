import { openResults, selectForCompare } from './support/discovery';
import { clickButton } from './support/enquiries';
import { expect, test } from './support/fixtures';
import { listSpaces } from './support/spaces';

test('rejects a fifth space with a toast, leaving the compare set unchanged', async ({ page, api }) => {
  const spaces = await listSpaces(api, 5);
  const expectedNames = spaces.slice(0, 4).map(({ name }) => name);
  await openResults(page, api);

  await selectForCompare(page, spaces);

  await expect(page.getByText('Compare holds up to 4')).toBeVisible();
  await clickButton(page, 'Compare');
  await expect(page.getByTestId('compare-column-name')).toHaveText(expectedNames);
});

test('keeps the row labels in view when the columns scroll', async ({ page, api }) => {
  await openResults(page, api);
  await selectForCompare(page, await listSpaces(api, 4));
  await clickButton(page, 'Compare');

  await page.getByTestId('compare-column-name').last().scrollIntoViewIfNeeded();

  await expect(page.getByTestId('compare-column-name').first()).not.toBeInViewport({ ratio: 0.5 });
  await expect(page.getByText('Total with GST')).toBeInViewport({ ratio: 1 });
});
