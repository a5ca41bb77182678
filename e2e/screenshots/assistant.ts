import { clickTab } from '../support/app';
import {
  completeTurn,
  holdMicrophone,
  openAssistant,
  sendText,
  TURN_URL_PATTERN,
} from '../support/assistant';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';

const CABIN_REQUEST = 'Cabin for 4 with AC, under 35k';
const HISTORY_URL_PATTERN = /\/assistant\/turns/;

test.use({ permissions: ['microphone'] });

test('Assistant conversation', async ({ page, context, api }) => {
  await openAssistant(page, api, { session: await api.signIn() });
  await expect(page.getByText('What do you need?')).toBeVisible();
  await captureScreen(page, 'assistant-first-open');

  await completeTurn(page, CABIN_REQUEST);
  await expect(page.getByText('29 questions left today')).toBeVisible();
  await captureScreen(page, 'assistant-results');

  await page.getByRole('button', { name: 'See in results' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'assistant-results-end');

  await completeTurn(page, 'Under 5k');
  await captureScreen(page, 'assistant-no-results');

  await page.getByRole('button', { name: 'New search' }).click();
  await expect(page.getByText('Earlier searches are above')).toBeInViewport();
  await captureScreen(page, 'assistant-new-search');

  await completeTurn(page, 'A hot desk in Port Blair');
  await captureScreen(page, 'assistant-unknown-location');

  await page.getByText('Under 5k').scrollIntoViewIfNeeded();
  await captureScreen(page, 'assistant-history');

  await context.setOffline(true);
  await expect(page.getByText('Go online to ask the assistant.')).toBeVisible();
  await captureScreen(page, 'assistant-offline');
});

test('Assistant request in progress', async ({ page, api }) => {
  await openAssistant(page, api, { session: await api.signIn() });
  await holdMicrophone(page);
  await captureScreen(page, 'assistant-recording');

  await page.mouse.move(20, 400);
  await page.mouse.up();
  await page.getByRole('button', { name: 'Record a voice request' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeVisible();
  await captureScreen(page, 'assistant-recording-locked');

  await page.getByRole('button', { name: 'Cancel' }).click();
  const pendingRoutes = [];
  await page.route(TURN_URL_PATTERN, (route) => pendingRoutes.push(route));
  await sendText(page, CABIN_REQUEST);
  await expect(page.getByText('Finding spaces for you…')).toBeVisible();
  await captureScreen(page, 'assistant-thinking');

  await pendingRoutes[0].abort();
  await expect(page.getByText('Assistant unavailable, try again')).toBeVisible();
  await captureScreen(page, 'assistant-failure');
});

test('Assistant at the daily limit', async ({ page, api }) => {
  const session = await api.signIn();
  const body = { text: CABIN_REQUEST, cityId: 'bengaluru', plan: 'monthly' };
  await Promise.all(Array.from({ length: 29 }, () => api.request('POST', '/assistant', { session, body })));
  await openAssistant(page, api, { session });
  await completeTurn(page, 'Managed office for 40 in Bombay');
  await expect(page.getByText('No questions left today')).toBeVisible();
  await captureScreen(page, 'assistant-limit');
});

test('Assistant for a guest', async ({ page, api }) => {
  await openAssistant(page, api);
  await expect(page.getByText('Just say what you need')).toBeVisible();
  await captureScreen(page, 'assistant-signed-out');

  await clickTab(page, 'Home');
  await captureScreen(page, 'assistant-home-bar');
});

test('Assistant history that fails to load, without the microphone', async ({ page, context, api }) => {
  // Chromium denies every permission that a grant does not list.
  await context.clearPermissions();
  await context.grantPermissions(['notifications']);
  await page.route(HISTORY_URL_PATTERN, (route) => route.abort());
  await openAssistant(page, api, { session: await api.signIn() });
  await expect(page.getByText('Couldn’t load your searches')).toBeVisible();
  await captureScreen(page, 'assistant-error');

  await page.unroute(HISTORY_URL_PATTERN);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('What do you need?')).toBeVisible();
  await captureScreen(page, 'assistant-microphone-denied');
});
