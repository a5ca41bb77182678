import { range } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { listRowTitles, signInAsAdmin } from '../support/admin.js';
import { createTestSpace } from '../support/spaces.js';
import { createTestOperator } from '../support/users.js';

async function getListingsPage(query) {
  const admin = await signInAsAdmin();
  return admin.get('/admin/listings').query(query).expect(200);
}

describe('filters', () => {
  beforeEach(async () => {
    await createTestSpace({ name: 'Cubbon 100%', status: 'draft', type: 'private_office' });
    await createTestSpace({ name: 'Aster House', cityId: 'pune', locality: 'Baner', listingCode: 'PNQ-7' });
    await createTestSpace({ name: 'Banyan Works', status: 'paused' });
  });

  it.each([
    [{}, ['Aster House', 'Banyan Works', 'Cubbon 100%']],
    [{ query: ' BANER  aster ' }, ['Aster House']],
    [{ query: 'pnq-7' }, ['Aster House']],
    [{ query: '%' }, ['Cubbon 100%']],
    [{ status: 'paused' }, ['Banyan Works']],
    [{ cityId: 'pune', type: '' }, ['Aster House']],
    [{ type: 'private_office' }, ['Cubbon 100%']],
    [{ status: 'unknown', page: '-1', query: '\0' }, ['Aster House', 'Banyan Works', 'Cubbon 100%']],
  ])('applies %j', async (query, expectedNames) => {
    expect(listRowTitles(await getListingsPage(query))).toEqual(expectedNames);
  });

  it('applies operatorId', async () => {
    const { operatorId } = await createTestSpace({ name: 'Deccan Desk' });

    expect(listRowTitles(await getListingsPage({ operatorId }))).toEqual(['Deccan Desk']);
  });

  it('offers a reset when nothing matches', async () => {
    const response = await getListingsPage({ query: 'Lotus' });

    expect(response.text).toContain('Reset filters');
  });
});

describe('pagination', () => {
  beforeEach(async () => {
    const { id: operatorId } = await createTestOperator();
    await Promise.all(
      range(101, 128).map((suffix) =>
        createTestSpace({ name: `Desk ${suffix}`, operatorId, planOptions: [] }),
      ),
    );
  });

  it.each([2, 99])('shows the last rows on page %i', async (page) => {
    expect(listRowTitles(await getListingsPage({ page }))).toEqual(['Desk 126', 'Desk 127']);
  });

  it('keeps the filter in the link to the next page', async () => {
    const response = await getListingsPage({ query: 'desk', status: 'live' });

    expect(response.text).toContain(
      'rel="next" href="/admin/listings?query=desk&amp;page=2&amp;status=live"',
    );
  });
});
