import { describe, expect, it } from 'vitest';

import { createTestUser } from '../support/users.js';

describe('PATCH /me', () => {
  it.each([
    ['name', '  Kabir Shah ', 'Kabir Shah'],
    ['phone', '098765-43210', '+919876543210'],
    ['phone', null, null],
    ['company', 'Neem Studio', 'Neem Studio'],
    ['company', '  ', null],
    ['defaultCityId', 'pune', 'pune'],
    ['defaultCityId', null, null],
    ['defaultPlan', 'day', 'day'],
  ])('stores %s %j as %j', async (fieldName, value, expectedValue) => {
    const user = await createTestUser({ company: 'Kite Labs', defaultCityId: 'mumbai' });

    await user.api
      .patch('/me')
      .send({ [fieldName]: value })
      .expect(200);

    const response = await user.api.get('/me');
    expect(response.body[fieldName]).toBe(expectedValue);
  });

  it.each([
    ['name', ' '],
    ['name', 'a'.repeat(101)],
    ['phone', '5876543210'],
    ['company', 'Kite\0Labs'],
    ['defaultCityId', 'atlantis'],
    ['defaultPlan', 'yearly'],
  ])('rejects %s %j', async (fieldName, value) => {
    const user = await createTestUser();

    const response = await user.api
      .patch('/me')
      .send({ [fieldName]: value })
      .expect(400);

    expect(Object.keys(response.body.error.fieldErrors)).toEqual([fieldName]);
  });

  it('keeps the fields that are omitted', async () => {
    const user = await createTestUser({ company: 'Kite Labs' });

    const response = await user.api.patch('/me').send({ defaultPlan: 'day' });

    expect(response.body).toMatchObject({ name: 'Meera Nair', company: 'Kite Labs' });
  });

  it('ignores the fields that a user cannot set', async () => {
    const user = await createTestUser({ email: 'meera@example.com' });

    const response = await user.api.patch('/me').send({ role: 'operator', email: 'other@example.com' });

    expect(response.body).toMatchObject({ role: 'seeker', email: 'meera@example.com' });
  });

  it('does not make the contact phone a sign-in identity', async () => {
    const user = await createTestUser({ email: 'meera@example.com', phone: null });

    const response = await user.api.patch('/me').send({ phone: '9876543210' });

    expect(response.body.identities).toMatchObject([{ identifier: 'meera@example.com' }]);
  });
});
