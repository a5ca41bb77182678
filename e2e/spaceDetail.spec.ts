import { openApp } from './support/app';
import { FRESH_INSTALL } from './support/discovery';
import { clickButton, getVisibleText } from './support/enquiries';
import { expect, test } from './support/fixtures';
import { getTopSpace, openSpace } from './support/spaces';
import { swipeLeft } from './support/swipe';

test('opens a shared link on a phone that has chosen no city', async ({ page, secondPage, api }) => {
  const space = await getTopSpace(api);
  // Desktop Chromium has no share sheet.
  await page.addInitScript(() => {
    navigator.share = async (content) => sessionStorage.setItem('sharedText', content?.text ?? '');
  });
  await openSpace(page, api, space.id);
  await clickButton(page, 'Share');
  const sharedText = await page.evaluate(() => sessionStorage.getItem('sharedText') ?? '');
  const sharedUrl = new URL(sharedText.slice(sharedText.indexOf('http')));

  await openApp(secondPage, api, { ...FRESH_INSTALL, path: sharedUrl.pathname });

  await expect(secondPage.getByRole('heading', { name: space.name })).toBeVisible();
});

test('opens the gallery at the photo that was swiped to', async ({ page, api }) => {
  const space = await getTopSpace(api);
  await openSpace(page, api, space.id);
  await swipeLeft(page.getByRole('button', { name: /^Photo 1 of/ }));
  await expect(getVisibleText(page, /^2 \/ \d$/)).toBeVisible();

  await clickButton(page, /^Photo 2 of/);

  await expect(page.getByRole('radio', { name: 'Show photo 2' })).toBeChecked();
});

for (const { name, timing } of [
  { name: 'a fling', timing: { durationMs: 50 } },
  { name: 'a swipe', timing: { durationMs: 300 } },
  { name: 'a drag that ends at rest', timing: { durationMs: 300, pauseMs: 500 } },
]) {
  test(`advances the gallery by one photo on ${name}`, async ({ page, api }) => {
    const space = await getTopSpace(api);
    await openSpace(page, api, space.id);
    await clickButton(page, /^Photo 1 of/);

    await swipeLeft(page.getByRole('img', { name: /^Photo 1 of/ }), timing);

    await expect(page.getByRole('radio', { name: 'Show photo 2' })).toBeChecked();
  });
}
