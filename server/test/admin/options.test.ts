import { beforeEach, describe, expect, it } from 'vitest';

import { getPublicSpace, listFieldErrors, postForm, signInAsAdmin } from '../support/admin.js';
import { createTestSpace } from '../support/spaces.js';
import { database } from '../support/testServer.js';

const OPTION_FORM = { plan: 'day', label: 'Day pass', seats: '1', priceInr: '500', gstIncluded: 'true' };
const TWO_OPTIONS = [{ label: 'Dedicated desk' }, { label: 'Flexible desk' }];

let admin;

beforeEach(async () => {
  admin = await signInAsAdmin();
});

function postOption(space, optionId, overrides = {}) {
  return postForm(admin, `/listings/${space.id}/options/${optionId}`, { ...OPTION_FORM, ...overrides });
}

function postArchive(option) {
  return postForm(admin, `/listings/${option.spaceId}/options/${option.id}/archive`);
}

describe('saving', () => {
  it('adds an option to the app', async () => {
    const space = await createTestSpace({ planOptions: [] });

    await postOption(space, 'new', { priceInr: 'Rs. 1,200/-' }).expect(303);

    const { planOptions } = await getPublicSpace(space.id);
    expect(planOptions).toMatchObject([
      { plan: 'day', label: 'Day pass', priceInr: 1200, gstIncluded: true },
    ]);
  });

  it('rejects a price range', async () => {
    const space = await createTestSpace();

    const response = await postOption(space, 'new', { priceInr: '8000-9000' }).expect(400);

    expect(listFieldErrors(response)).toEqual(['Price must be one amount in whole rupees, such as ₹8,500.']);
  });

  it('rejects a label that the plan already has', async () => {
    const space = await createTestSpace();

    const response = await postOption(space, 'new', { plan: 'monthly', label: 'dedicated DESK' }).expect(400);

    expect(listFieldErrors(response)).toEqual(['Label is used by another option of this plan.']);
  });

  it('edits an option under the same id', async () => {
    const space = await createTestSpace();
    const [{ id }] = space.planOptions;

    await postOption(space, id).expect(303);

    expect((await getPublicSpace(space.id)).planOptions).toMatchObject([{ id, priceInr: 500 }]);
  });

  it('does not find an option of another listing', async () => {
    const space = await createTestSpace();
    const otherSpace = await createTestSpace();

    await postOption(space, otherSpace.planOptions[0].id).expect(404);
  });
});

describe('archiving', () => {
  it('hides the option from the app', async () => {
    const space = await createTestSpace({ planOptions: TWO_OPTIONS });

    await postArchive(space.planOptions[0]).expect(303);

    expect((await getPublicSpace(space.id)).planOptions).toMatchObject([{ label: 'Flexible desk' }]);
  });

  it('keeps the row', async () => {
    const space = await createTestSpace({ status: 'paused' });

    await postArchive(space.planOptions[0]).expect(303);

    expect(await database.selectFrom('planOptions').select('isArchived').execute()).toEqual([
      { isArchived: true },
    ]);
  });

  it('is refused for the last option of a live listing', async () => {
    const space = await createTestSpace();

    await postArchive(space.planOptions[0]).expect(409, /A live listing needs a plan option/);
  });

  it('leaves a live listing one option under concurrent requests', async () => {
    const space = await createTestSpace({ planOptions: TWO_OPTIONS });

    await Promise.all(space.planOptions.map(postArchive));

    expect((await getPublicSpace(space.id)).planOptions).toHaveLength(1);
  });
});
