import { beforeEach, describe, expect, it } from 'vitest';

import { insertAdmin } from '../../src/modules/admins/admin.repository.js';
import {
  ADMIN_EMAIL,
  createAdminCookie,
  createImage,
  listFieldErrors,
  postForm,
  postPhoto,
  requestAdminCode,
  signInAsAdmin,
  submitAdminCode,
} from '../support/admin.js';
import { getWrongCode, readLatestCode, requestSignInCode } from '../support/codes.js';
import { createTestSpace } from '../support/spaces.js';
import { clock, database, mailer, startSecondInstance } from '../support/testServer.js';

const OTHER_EMAIL = 'other@deskari.test';

beforeEach(async () => {
  await insertAdmin(database, ADMIN_EMAIL);
});

describe('code request', () => {
  it('e-mails a code to an admin only', async () => {
    await requestAdminCode(OTHER_EMAIL);
    await requestAdminCode(' Asha@Deskari.test ');

    expect(mailer.sentEmails.map(({ to }) => to)).toEqual(['asha@deskari.test']);
  });

  describe.each([ADMIN_EMAIL, OTHER_EMAIL])('for %s', (email) => {
    it.each([true, false])(
      'redirects to the code page when mailer.isAvailable is %s',
      async (isAvailable) => {
        mailer.isAvailable = isAvailable;

        const response = await requestAdminCode(email).expect(303);

        expect(response.headers.location).toBe(`/admin/sign-in/code?email=${encodeURIComponent(email)}`);
      },
    );

    it('refuses the sixth request in 15 minutes', async () => {
      for (let requestCount = 0; requestCount < 5; requestCount += 1)
        await requestAdminCode(email).expect(303);

      const response = await requestAdminCode(email).expect(429).expect('Retry-After', /^\d+$/);

      expect(response.text).toContain('Too many attempts. Try again in 15 minutes.');
    });
  });

  it('rejects a phone number', async () => {
    const response = await requestAdminCode('9876543210').expect(400);

    expect(listFieldErrors(response)).toEqual(['E-mail must be an e-mail address.']);
  });
});

describe('code entry', () => {
  it('rejects a wrong code', async () => {
    await requestAdminCode(ADMIN_EMAIL);

    const response = await submitAdminCode(ADMIN_EMAIL, getWrongCode(readLatestCode(ADMIN_EMAIL))).expect(
      400,
    );

    expect(listFieldErrors(response)).toEqual(['Code is wrong or has expired.']);
  });

  it('rejects a code that was sent for the app', async () => {
    const response = await submitAdminCode(ADMIN_EMAIL, await requestSignInCode(ADMIN_EMAIL));

    expect(response.status).toBe(400);
  });
});

describe('session', () => {
  it.each(['HttpOnly', 'SameSite=Lax', 'Secure', 'Path=/admin'])(
    'sets %s on the cookie',
    async (attribute) => {
      const cookie = await createAdminCookie();

      expect(cookie.split('; ')).toContain(attribute);
    },
  );

  it('omits Secure when publicBaseUrl is plain HTTP', async () => {
    const serverUrl = await startSecondInstance({
      configOverrides: { publicBaseUrl: 'http://deskari.test' },
    });

    const cookie = await createAdminCookie(serverUrl);

    expect(cookie.split('; ')).not.toContain('Secure');
  });

  it('revokes the token on sign-out', async () => {
    const admin = await signInAsAdmin();

    await postForm(admin, '/sign-out').expect(303);

    await admin.get('/admin/listings').expect('Location', '/admin/sign-in');
  });

  it.each([
    [11, 200],
    [12, 303],
  ])('responds after %i hours with %i', async (hours, expectedStatus) => {
    const admin = await signInAsAdmin();

    clock.advanceTime({ hours });

    await admin.get('/admin/listings').expect(expectedStatus);
  });
});

describe('a form sent after the session expired', () => {
  let admin;

  beforeEach(async () => {
    admin = await signInAsAdmin();
    clock.advanceTime({ hours: 12 });
  });

  it('returns every value in a form to send again', async () => {
    const fields = { name: '"Banyan" Works', amenities: ['wifi', 'parking'] };

    const response = await postForm(admin, '/listings/new', fields).expect(401);

    expect(response.text.match(/<input[^>]*>/g)).toEqual([
      '<input type="hidden" name="name" value="&quot;Banyan&quot; Works"/>',
      '<input type="hidden" name="amenities" value="wifi"/>',
      '<input type="hidden" name="amenities" value="parking"/>',
    ]);
  });

  it('returns no value of a form from another origin', async () => {
    const response = await postForm(admin, '/listings/new', { name: 'Banyan Works' })
      .set('Origin', 'https://other.deskari.test')
      .expect(403);

    expect(response.text).not.toContain('Banyan Works');
  });

  it('asks for a sign-in after an upload', async () => {
    const space = await createTestSpace();
    const image = await createImage().png().toBuffer();

    await postPhoto(admin, space, image).expect(401);
  });
});
