import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect } from './fixtures';

const OUTPUT_DIRECTORY = 'screenshots';
const OPEN_POPOVER_SELECTOR = ':popover-open';

function areVisibleImagesLoaded() {
  return [...document.images].every((image) => {
    const { top, left, bottom, right } = image.getBoundingClientRect();
    const isInViewport = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
    return image.complete || !isInViewport;
  });
}

async function listSeriousViolations(page: Page) {
  const axe = new AxeBuilder({ page }).setLegacyMode();
  // axe ignores the top layer, and would measure the text that a popover hides against the popover's colours.
  if (await page.locator(OPEN_POPOVER_SELECTOR).isVisible()) axe.include(OPEN_POPOVER_SELECTOR);
  const { violations } = await axe.analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
}

/** Writes screenshots/<width>/<name>.png once the photos have loaded, and scans the screen with axe. */
export async function captureScreen(page: Page, name: string) {
  await expect.poll(() => page.evaluate(areVisibleImagesLoaded)).toBe(true);
  const path = `${OUTPUT_DIRECTORY}/${page.viewportSize()?.width}/${name}.png`;
  await page.screenshot({ path, animations: 'disabled' });
  expect.soft(await listSeriousViolations(page), `axe violations in ${name}`).toEqual([]);
}
