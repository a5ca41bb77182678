import { getCompareCheckbox, openResults } from './support/discovery';
import { expect, test } from './support/fixtures';
import { listSpaces } from './support/spaces';

const PAGE_SIZE = 20;

test('appends the second page as the list scrolls', async ({ page, api }) => {
  await openResults(page, api);

  // The list renders only the cards near the viewport, so each card is scrolled to in turn.
  for (const { name } of await listSpaces(api, PAGE_SIZE + 2)) {
    const checkbox = getCompareCheckbox(page, name);
    await checkbox.evaluate((element) => element.scrollIntoView());
    await expect(checkbox).toBeInViewport();
  }
});
