import { describe, expect, it, vi } from 'vitest';

import { dependencies, guest } from '../support/testServer.js';

describe('error responses', () => {
  it('reports an unknown route as not_found', async () => {
    const response = await guest.get('/unknown').expect(404);

    expect(response.body).toEqual({
      error: { code: 'not_found', message: 'route GET /unknown was not found' },
    });
  });

  it.each(['{"identifier":', 'null', '[]'])('reports the body %s as validation_failed', async (body) => {
    const response = await guest.post('/auth/code').type('json').send(body).expect(400);

    expect(response.body.error.code).toBe('validation_failed');
  });

  it('reports a malformed path as validation_failed', async () => {
    const response = await guest.get('/spaces/%E0%A4').expect(400);

    expect(response.body.error.code).toBe('validation_failed');
  });

  it('names the limit of an oversized body', async () => {
    const response = await guest
      .post('/auth/code')
      .send({ identifier: 'a'.repeat(65_536) })
      .expect(413);

    expect(response.body.error).toEqual({
      code: 'payload_too_large',
      message: 'request body exceeds the limit of 65536 bytes',
    });
  });

  it('hides the cause of an unexpected error', async () => {
    vi.spyOn(dependencies.rateLimiter, 'consumeQuota').mockRejectedValueOnce(new Error('internal detail'));

    const response = await guest.post('/auth/code').send({ identifier: 'meera@example.com' }).expect(500);

    expect(response.body).toEqual({ error: { code: 'internal_error', message: 'unexpected server error' } });
  });
});
