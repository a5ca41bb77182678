import { addDays, format } from 'date-fns';

import type { Schema } from '@/api/types';

import {
  clickButton,
  clickLink,
  OPERATOR,
  requestAdminCode,
  submitAdminCode,
  submitListing,
  submitOperator,
  submitOption,
  uploadPhotos,
} from './support/backOffice';
import { expect } from './support/fixtures';
import { test } from './support/productionServer';
import type { TestApi } from './support/TestApi';

const HTML_REVIEW = '<b>Quiet</b> floor <img src="x">';

async function searchSpaces(api: TestApi) {
  const { items } = await api.request<Schema<'SearchPage'>>('GET', '/spaces?cityId=bengaluru&plan=monthly');
  return items;
}

test('an admin takes an empty database to a live marketplace', async ({ page, productionApi: api }) => {
  await test.step('the admin signs in', async () => {
    await page.goto(`${api.url}/admin`);
    await submitAdminCode(page, await requestAdminCode(page, api));
    await expect(page.getByRole('heading', { name: 'No listings yet' })).toHaveCSS('font-family', /Poppins/);
  });

  await test.step('the admin creates an operator', async () => {
    await clickLink(page, 'Operators');
    await clickLink(page, 'Add the first operator');
    await submitOperator(page);
    await expect(page.getByRole('listitem')).toContainText('+91 98450 12345');
  });

  await test.step('a complete draft stays out of search', async () => {
    await clickLink(page, 'Listings');
    await clickLink(page, 'Add the first listing');
    await submitListing(page);
    await clickLink(page, 'Assign operator');
    await clickButton(page, 'Assign Kavya Shah');
    await clickLink(page, 'Add option');
    await submitOption(page);
    await uploadPhotos(page, ['open-plan-01']);
    expect(await searchSpaces(api)).toEqual([]);
  });

  await test.step('approval puts the space in search', async () => {
    await clickButton(page, 'Approve listing');
    await expect(page.getByRole('status')).toContainText('The listing is live.');
    expect(await searchSpaces(api)).toMatchObject([
      { name: 'Tamarind Studio', matchedOption: { priceInr: 8500 } },
    ]);
  });

  const [space] = await searchSpaces(api);
  const seeker = await api.signIn();
  const operator = await api.signIn(OPERATOR.phone);

  await test.step('its photo is served', async () => {
    const response = await page.request.get(api.url + space.cardPhotoUrl);
    expect(response.headers()['content-type']).toBe('image/webp');
  });

  const enquiry = await api.request<Schema<'Enquiry'>>('POST', '/enquiries', {
    session: seeker,
    body: {
      spaceId: space.id,
      planOptionId: space.matchedOption?.planOptionId,
      teamSize: 4,
      startDate: format(addDays(new Date(), 7), 'yyyy-MM-dd'),
      duration: 3,
      contactName: 'Meera Nair',
      contactPhone: '+919876543210',
    },
  });

  await test.step('its enquiry reaches the operator', async () => {
    const inbox = await api.request('GET', '/enquiries?role=operator', { session: operator });
    expect(inbox).toMatchObject({ items: [{ id: enquiry.id }] });
    for (const recipient of [OPERATOR.email, OPERATOR.phone]) {
      await expect
        .poll(() => api.listOutbox(recipient))
        .toContainEqual(expect.objectContaining({ text: expect.stringContaining('Tamarind Studio') }));
    }
  });

  await test.step('a review containing HTML shows as text', async () => {
    await api.request('POST', `/enquiries/${enquiry.id}/messages`, {
      session: operator,
      body: { body: 'Yes.' },
    });
    await api.request('POST', `/spaces/${space.id}/reviews`, {
      session: seeker,
      body: { rating: 4, text: HTML_REVIEW },
    });
    await clickLink(page, 'Reviews');
    await expect(page.getByText(HTML_REVIEW, { exact: true })).toBeVisible();
  });
});
