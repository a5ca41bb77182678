import { AxeBuilder } from '@axe-core/playwright';

import { visitBackOfficeStates } from './support/backOfficeStates';
import { expect, test } from './support/fixtures';

/** WCAG requires content to reflow at this width without horizontal scrolling. */
const REFLOW_WIDTH = 320;

test.use({ viewport: { width: REFLOW_WIDTH, height: 693 } });

test('every state of the back office is accessible', async ({ page, isolatedApi }) => {
  test.slow();

  await visitBackOfficeStates(page, isolatedApi, async (stateName) => {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const problems = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
    expect.soft(problems, `axe violations in ${stateName}`).toEqual([]);

    const contentWidth = await page.evaluate(() => document.documentElement.scrollWidth);
    expect.soft(contentWidth, `content width of ${stateName}`).toBe(REFLOW_WIDTH);
  });
});
