import type { Page } from '@playwright/test';

import { expect } from './fixtures';

const OUTPUT_DIRECTORY = 'screenshots';

function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, left, bottom, right } = image.getBoundingClientRect();
    const isInViewport = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isInViewport;
  });
}

/** Writes screenshots/<width>/<name>.png once the photos have loaded. */
export async function captureScreen(page: Page, name: string) {
  await expect.poll(() => page.evaluate(areVisibleImagesLoaded)).toBe(true);
  const path = `${OUTPUT_DIRECTORY}/${page.viewportSize()?.width}/${name}.png`;
  await page.screenshot({ path, animations: 'disabled' });
}
