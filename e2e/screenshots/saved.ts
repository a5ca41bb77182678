import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import { getTopSpace, listSpaces, openSavedTab, pauseSpace, signInWithSavedSpaces } from '../support/spaces';

const SAVED_URL_PATTERN = /\/saved\?/;

test('Saved', async ({ page, context, api }) => {
  const pausedSpace = await getTopSpace(api, { cityId: 'mumbai', types: 'private_office' });
  const session = await signInWithSavedSpaces(api, [pausedSpace, ...(await listSpaces(api, 3))]);
  await pauseSpace(api, pausedSpace.id);
  await openSavedTab(page, api, session);
  const rows = page.getByTestId('saved-list').getByTestId('space-row');
  await expect(rows).toHaveCount(4);
  await captureScreen(page, 'saved');

  await context.setOffline(true);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'saved-offline');

  await rows.first().click();
  await expect(page.getByText(/to see all plans/)).toBeVisible();
  await captureScreen(page, 'detail-offline-never-opened');
});

test('Saved after its last space is removed', async ({ page, api }) => {
  await openSavedTab(page, api, await signInWithSavedSpaces(api, await listSpaces(api, 1)));
  await page.getByRole('button', { name: /from saved$/ }).click();
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen(page, 'saved-empty');
});

test('Saved for a guest', async ({ page, api }) => {
  await openSavedTab(page, api);
  await expect(page.getByText('Keep your shortlist here')).toBeVisible();
  await captureScreen(page, 'saved-signed-out');
});

test('Saved while loading', async ({ page, api }) => {
  await page.route(SAVED_URL_PATTERN, () => undefined);
  await openSavedTab(page, api, await api.signIn());
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'saved-loading');
});

test('Saved that fails to load', async ({ page, api }) => {
  await page.route(SAVED_URL_PATTERN, (route) => route.abort());
  await openSavedTab(page, api, await api.signIn());
  await expect(page.getByText('Couldn’t load saved spaces')).toBeVisible();
  await captureScreen(page, 'saved-error');
});
