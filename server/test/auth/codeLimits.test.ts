import supertest from 'supertest';
import { describe, expect, it } from 'vitest';

import { getWrongCode, requestSignInCode, submitSignInCode } from '../support/codes.js';
import { database, guest, mailer, startSecondInstance } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

const EMAIL = 'meera@example.com';

function submitWrongCodes(code, attemptCount) {
  return Promise.all(Array.from({ length: attemptCount }, () => submitSignInCode(EMAIL, getWrongCode(code))));
}

async function requestCodes(codeCount) {
  for (let index = 0; index < codeCount; index += 1) await requestSignInCode(EMAIL);
}

async function requestCodesDuringOutage(codeCount) {
  mailer.isAvailable = false;
  for (let index = 0; index < codeCount; index += 1) {
    await guest.post('/auth/code').send({ identifier: EMAIL }).expect(503);
  }
  mailer.isAvailable = true;
}

function requestCodeFromAddress(client, forwardedAddress, identifier = EMAIL) {
  return client.post('/auth/code').set('X-Forwarded-For', forwardedAddress).send({ identifier });
}

async function exhaustAddressLimit(client, forwardedAddress) {
  for (let index = 0; index < 200; index += 1) {
    await requestCodeFromAddress(client, forwardedAddress, `user${index}@example.com`).expect(204);
  }
}

describe('wrong attempts', () => {
  it('accepts the code after four wrong attempts', async () => {
    const code = await requestSignInCode(EMAIL);
    await submitWrongCodes(code, 4);

    const response = await submitSignInCode(EMAIL, code);

    expect(response.status).toBe(200);
  });

  it('invalidates the code after five concurrent wrong attempts', async () => {
    const code = await requestSignInCode(EMAIL);
    await submitWrongCodes(code, 5);

    const response = await submitSignInCode(EMAIL, code);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('reports exhaustion to exactly one of 20 concurrent wrong attempts', async () => {
    const code = await requestSignInCode(EMAIL);

    const responses = await submitWrongCodes(code, 20);

    expect(responses.filter(({ body }) => body.error.code === 'code_attempts_exhausted')).toHaveLength(1);
  });

  it('counts wrong attempts across resends', async () => {
    await submitWrongCodes(await requestSignInCode(EMAIL), 3);
    const secondCode = await requestSignInCode(EMAIL);
    await submitWrongCodes(secondCode, 2);

    const response = await submitSignInCode(EMAIL, secondCode);

    expect(response.body.error.code).toBe('invalid_code');
  });

  it('refuses a correct code after 30 wrong codes in a day', async () => {
    await submitWrongCodes('123456', 30);
    const code = await requestSignInCode(EMAIL);

    const response = await submitSignInCode(EMAIL, code).expect(429);

    expect(response.body.error.code).toBe('wrong_code_limit_reached');
  });

  it('keeps an existing token valid after 30 wrong codes', async () => {
    const user = await createTestUser({ email: EMAIL });
    await submitWrongCodes('123456', 30);

    const response = await user.api.get('/me');

    expect(response.status).toBe(200);
  });
});

describe('code requests', () => {
  it('refuses a sixth code for one identifier', async () => {
    await requestCodes(5);

    const response = await guest.post('/auth/code').send({ identifier: EMAIL }).expect(429);

    expect(response.body.error).toEqual({
      code: 'code_limit_reached',
      message: 'the limit is 5 codes per identifier in 900 seconds',
    });
  });

  it('does not count failed deliveries against the identifier', async () => {
    await requestCodesDuringOutage(5);

    const response = await guest.post('/auth/code').send({ identifier: EMAIL });

    expect(response.status).toBe(204);
  });

  it('stores no code for a failed delivery', async () => {
    await requestCodesDuringOutage(1);

    expect(await database.selectFrom('oneTimeCodes').select('id').execute()).toEqual([]);
  });

  it('sends Retry-After with a refusal', async () => {
    await requestCodes(5);

    const response = await guest.post('/auth/code').send({ identifier: EMAIL });

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(800);
  });

  it('shares the limit between instances', async () => {
    const secondClient = supertest(await startSecondInstance());
    await requestCodes(5);

    const response = await secondClient.post('/auth/code').send({ identifier: EMAIL });

    expect(response.status).toBe(429);
  });

  it('ignores X-Forwarded-For without a trusted proxy', async () => {
    await exhaustAddressLimit(guest, '192.0.2.1');

    const response = await requestCodeFromAddress(guest, '192.0.2.2');

    expect(response.body.error.code).toBe('network_code_limit_reached');
  });

  it('counts each forwarded address separately behind a trusted proxy', async () => {
    const client = supertest(await startSecondInstance({ configOverrides: { trustedProxyCount: 1 } }));
    await exhaustAddressLimit(client, '192.0.2.1');

    const response = await requestCodeFromAddress(client, '192.0.2.2');

    expect(response.status).toBe(204);
  });
});
