import { beforeEach, describe, expect, it } from 'vitest';

import { getPublicSpace, listFieldErrors, postForm, signInAsAdmin } from '../support/admin.js';
import { createTestSpace } from '../support/spaces.js';
import { database } from '../support/testServer.js';

const LISTING_FORM = {
  name: ' Monsoon  Desk ',
  type: 'hot_desk',
  capacityMax: '40',
  hours: '9 am – 9 pm',
  listingCode: 'blr-01',
  addressLine: '27th Main Road',
  locality: 'HSR Layout',
  cityId: 'bengaluru',
  lat: '12.9116° N',
  lon: '77.6474',
};

let admin;

beforeEach(async () => {
  admin = await signInAsAdmin();
});

function listStoredSpaces() {
  return database.selectFrom('spaces').selectAll().execute();
}

describe('new listing', () => {
  it('is stored as a draft with normalised values', async () => {
    await postForm(admin, '/listings/new', { ...LISTING_FORM, status: 'live' }).expect(303);

    expect(await listStoredSpaces()).toMatchObject([
      { name: 'Monsoon Desk', status: 'draft', listingCode: 'BLR-01', lat: 12.9116, capacityMax: 40 },
    ]);
  });

  it.each([{ listingCode: '' }, { amenities: ['wifi', 'parking'] }])(
    'is created once by two submissions with %j',
    async (overrides) => {
      const submitForm = () =>
        postForm(admin, '/listings/new', { ...LISTING_FORM, ...overrides }).expect(303);

      await Promise.all([submitForm(), submitForm()]);

      expect(await listStoredSpaces()).toHaveLength(1);
    },
  );

  it('is created beside a draft that differs in one field', async () => {
    await postForm(admin, '/listings/new', LISTING_FORM);

    await postForm(admin, '/listings/new', { ...LISTING_FORM, type: 'private_office' });

    expect(await listStoredSpaces()).toHaveLength(2);
  });

  it.each([
    [{ name: '' }, 'Name is required.'],
    [{ name: 'x'.repeat(101) }, 'Name must be at most 100 characters.'],
    [{ type: '' }, 'Type is required.'],
    [{ capacityMax: '0' }, 'Capacity must be from 1 to 10,000.'],
    [{ locality: 'HSR, Sector 2' }, 'Area must not contain a comma.'],
    [{ lat: '77.6474' }, 'Latitude must be inside India, from 6 to 38.'],
    [{ cityId: 'navi-mumbai' }, 'City is more than 100 km from this latitude and longitude.'],
  ])('rejects %o', async (overrides, expectedError) => {
    const response = await postForm(admin, '/listings/new', { ...LISTING_FORM, ...overrides }).expect(400);

    expect(listFieldErrors(response)).toEqual([expectedError]);
  });

  it.each([
    [{ addressLine: '"><b>Main Road' }, 'value="&quot;>&lt;b>Main Road"'],
    [{ type: 'hot_desk' }, 'value="hot_desk" selected'],
    [{ amenities: 'parking' }, 'value="parking" checked'],
  ])('keeps %o in a rejected form', async (overrides, expectedHtml) => {
    const response = await postForm(admin, '/listings/new', { ...LISTING_FORM, name: '', ...overrides });

    expect(response.text).toContain(expectedHtml);
  });
});

describe('listing edit', () => {
  it.each([[[]], [['parking']], [['wifi', 'parking', 'lockers']]])(
    'sets amenities to %j',
    async (amenities) => {
      const space = await createTestSpace();

      await postForm(admin, `/listings/${space.id}/edit`, { ...LISTING_FORM, amenities }).expect(303);

      expect(await getPublicSpace(space.id)).toMatchObject({ name: 'Monsoon Desk', amenities });
    },
  );

  it('rejects the code of another listing of the operator', async () => {
    const { operatorId } = await createTestSpace({ listingCode: 'BLR-01' });
    const space = await createTestSpace({ operatorId });

    const response = await postForm(admin, `/listings/${space.id}/edit`, LISTING_FORM).expect(400);

    expect(listFieldErrors(response)).toEqual(['Listing code is used by another listing of this operator.']);
  });

  it('lets several listings of an operator have no code', async () => {
    const firstSpace = await createTestSpace();
    const secondSpace = await createTestSpace({ operatorId: firstSpace.operatorId });

    for (const { id } of [firstSpace, secondSpace]) {
      await postForm(admin, `/listings/${id}/edit`, { ...LISTING_FORM, listingCode: '' }).expect(303);
    }
  });
});
