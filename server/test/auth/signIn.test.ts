import { describe, expect, it } from 'vitest';

import { getWrongCode, requestSignInCode, signInWithCode, submitSignInCode } from '../support/codes.js';
import { clock, database, guest, mailer, smsGateway } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

const EMAIL = 'meera@example.com';
const PHONE = '+919876543210';

describe('POST /auth/code', () => {
  it.each([
    '9876543210',
    '98765 43210',
    '+91 98765-43210',
    '091 9876543210',
    '0091 (98765) 43210',
    '\u202a+91 98765 43210\u202c',
  ])('sends an SMS to the E.164 form of %j', async (identifier) => {
    await guest.post('/auth/code').send({ identifier });

    expect(smsGateway.sentMessages).toMatchObject([{ to: PHONE, template: 'oneTimeCode' }]);
  });

  it('sends an e-mail to the normalised address', async () => {
    await guest.post('/auth/code').send({ identifier: '  Meera@Example.COM ' });

    expect(mailer.sentEmails).toMatchObject([{ to: EMAIL }]);
  });

  it.each(['', 'meera', '5876543210', '+14155550100', '98765 4321'])(
    'rejects the identifier %j',
    async (identifier) => {
      const response = await guest.post('/auth/code').send({ identifier }).expect(400);

      expect(response.body.error.fieldErrors).toEqual({
        identifier: 'must be an e-mail address or an Indian mobile number',
      });
    },
  );

  it('reports a gateway failure', async () => {
    mailer.isAvailable = false;

    const response = await guest.post('/auth/code').send({ identifier: EMAIL }).expect(503);

    expect(response.body.error.code).toBe('code_delivery_failed');
  });

  it('stores no plain-text code', async () => {
    const code = await requestSignInCode(EMAIL);

    const storedCode = await database.selectFrom('oneTimeCodes').select('codeHash').executeTakeFirstOrThrow();
    expect(storedCode.codeHash).not.toContain(code);
  });
});

describe('POST /auth/verify', () => {
  it('creates a seeker for a new identifier', async () => {
    const { user } = await signInWithCode(PHONE);

    expect(user).toMatchObject({
      role: 'seeker',
      name: '',
      phone: PHONE,
      email: null,
      defaultPlan: 'monthly',
    });
  });

  it('signs in to the account that holds the identity', async () => {
    const existingUser = await createTestUser({ email: EMAIL });

    const { user } = await signInWithCode(EMAIL);

    expect(user.id).toBe(existingUser.id);
  });

  it('does not match an account by its contact phone', async () => {
    const existingUser = await createTestUser({ phone: null });
    await database.updateTable('users').set({ phone: PHONE }).execute();

    const { user } = await signInWithCode(PHONE);

    expect(user.id).not.toBe(existingUser.id);
  });

  it('accepts a code that contains a space', async () => {
    const code = await requestSignInCode(EMAIL);

    const response = await submitSignInCode(EMAIL, `${code.slice(0, 3)} ${code.slice(3)}`);

    expect(response.status).toBe(200);
  });

  it('rejects a wrong code', async () => {
    const code = await requestSignInCode(EMAIL);

    const response = await submitSignInCode(EMAIL, getWrongCode(code)).expect(400);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it("rejects another identifier's code", async () => {
    const code = await requestSignInCode(EMAIL);

    const response = await submitSignInCode(PHONE, code);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('rejects a code after 10 minutes', async () => {
    const code = await requestSignInCode(EMAIL);
    clock.advanceTime({ minutes: 10 });

    const response = await submitSignInCode(EMAIL, code);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('accepts an earlier code after a resend', async () => {
    const firstCode = await requestSignInCode(PHONE);
    await requestSignInCode(PHONE);

    const response = await submitSignInCode(PHONE, firstCode);

    expect(response.status).toBe(200);
  });

  it('invalidates every code after one success', async () => {
    const firstCode = await requestSignInCode(PHONE);
    await signInWithCode(PHONE);

    const response = await submitSignInCode(PHONE, firstCode);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('accepts a code once when it is submitted concurrently', async () => {
    const code = await requestSignInCode(EMAIL);

    const responses = await Promise.all(Array.from({ length: 10 }, () => submitSignInCode(EMAIL, code)));

    expect(responses.filter((response) => response.ok)).toHaveLength(1);
  });
});
