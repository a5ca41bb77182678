import { openResults, selectForCompare } from './support/discovery';
import { expect, test } from './support/fixtures';
import { listSpaces, openSavedTab, signInWithSavedSpaces } from './support/spaces';

test('passes a tap on a toast to the control beneath it', async ({ page, api }) => {
  await openResults(page, api);
  await selectForCompare(page, await listSpaces(api, 5));

  // `force` skips Playwright's check that the toast itself receives the click.
  await page.getByText('Compare holds up to 4').click({ force: true });

  await expect(page.getByTestId('map')).toBeVisible();
});

test('runs the action of a toast on a tap', async ({ page, api }) => {
  await openSavedTab(page, api, await signInWithSavedSpaces(api, await listSpaces(api, 1)));
  await page.getByRole('button', { name: /from saved$/ }).click();

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(page.getByTestId('saved-list').getByTestId('space-row')).toHaveCount(1);
});
