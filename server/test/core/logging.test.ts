import { describe, expect, it } from 'vitest';

import { readLatestCode, signInWithCode } from '../support/codes.js';
import { createEnquiryFixture, postMessage } from '../support/enquiries.js';
import { guest, logLines } from '../support/testServer.js';
import { createTestUser } from '../support/users.js';

async function readLogAfterRequest(path) {
  await expect.poll(() => logLines.join()).toContain(path);
  return logLines.join();
}

describe('request log', () => {
  it('has a JSON line for a request', async () => {
    await guest.get('/health?lat=12.97');

    const entry = JSON.parse(await readLogAfterRequest('/health'));
    expect([entry.req, entry.res]).toEqual([{ method: 'GET', path: '/health' }, { statusCode: 200 }]);
  });

  it('omits one-time codes', async () => {
    await signInWithCode('meera@example.com');

    const codePattern = new RegExp(`\\b${readLatestCode('meera@example.com')}\\b`);
    expect(await readLogAfterRequest('/auth/verify')).not.toMatch(codePattern);
  });

  it('omits tokens', async () => {
    const user = await createTestUser();

    await user.api.get('/me');

    expect(await readLogAfterRequest('/me')).not.toContain(user.token);
  });

  it('omits message text', async () => {
    const { enquiry, seeker } = await createEnquiryFixture();

    await postMessage(seeker, enquiry.id, 'Our budget is confidential');

    expect(await readLogAfterRequest('/messages')).not.toContain('confidential');
  });
});
