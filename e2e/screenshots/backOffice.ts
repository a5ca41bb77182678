import { visitBackOfficeStates } from '../support/backOfficeStates';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';

const DESKTOP_VIEWPORT = { width: 1280, height: 1000 };
const PHONE_CAPTURE_HEIGHT = 1500;

test.use({ deviceScaleFactor: 1 });

test('back office', async ({ page, isolatedApi, viewport }) => {
  test.slow();

  await visitBackOfficeStates(page, isolatedApi, async (stateName) => {
    for (const size of [{ ...viewport, height: PHONE_CAPTURE_HEIGHT }, DESKTOP_VIEWPORT]) {
      await page.setViewportSize(size);
      await captureScreen(page, `back-office-${stateName}`);
    }
  });
});
