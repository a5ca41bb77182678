import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
  createAdminCookie,
  createBrowserClient,
  createImage,
  getPublicSpace,
  postForm,
  postPhoto,
  signInAsAdmin,
} from '../support/admin.js';
import { createTestSpace } from '../support/spaces.js';
import { database, guest } from '../support/testServer.js';
import { createApiClient, createTestOperator } from '../support/users.js';

const OTHER_ORIGIN = 'https://other.deskari.test';

describe('authentication', () => {
  it.each(['', '/listings', '/listings/new', '/operators', '/reviews'])(
    'redirects a guest from /admin%s',
    async (path) => {
      await guest.get(`/admin${path}`).expect(303).expect('Location', '/admin/sign-in');
    },
  );

  it('ignores a form from a guest', async () => {
    const space = await createTestSpace();

    await postForm(createBrowserClient(), `/listings/${space.id}/pause`);

    expect(await getPublicSpace(space.id)).toMatchObject({ status: 'live' });
  });

  it.each([
    ['Authorization', 'Bearer '],
    ['Cookie', 'deskari_admin='],
  ])('rejects an app token in the %s header', async (headerName, prefix) => {
    const { token } = await createTestOperator();

    await guest
      .get('/admin/listings')
      .set(headerName, prefix + token)
      .expect('Location', '/admin/sign-in');
  });

  it('rejects an admin cookie on the API', async () => {
    const [cookie] = (await createAdminCookie()).split(';');

    await guest.get('/me').set('Cookie', cookie).expect(401);
  });

  it('rejects an admin token as a Bearer token', async () => {
    const [, token] = (await createAdminCookie()).split(/[=;]/);

    await createApiClient(token).get('/me').expect(401);
  });
});

describe('cross-site requests', () => {
  it.each(['/sign-in', '/sign-in/code', '/sign-out', '/operators/new', '/listings/new', '/listings/approve'])(
    'refuses a form sent to %s from another origin',
    async (path) => {
      const admin = await signInAsAdmin();

      const response = await postForm(admin, path).set('Origin', OTHER_ORIGIN).expect(403);

      expect(response.text).toContain('That form came from another site');
    },
  );

  it('refuses an upload from another origin', async () => {
    const admin = await signInAsAdmin();
    const space = await createTestSpace();
    const image = await createImage().png().toBuffer();

    await postPhoto(admin, space, image).set('Origin', OTHER_ORIGIN).expect(403);
  });

  it.each([
    ['', 403],
    ['null', 403],
    ['https://deskari.test', 303],
  ])('responds to Origin "%s" with %i', async (origin, expectedStatus) => {
    await postForm(guest, '/sign-out').set('Origin', origin).expect(expectedStatus);
  });
});

describe('pages', () => {
  it.each(['/unknown', '/listings/123', '/listings/00000000-0000-4000-8000-000000000000/edit'])(
    'shows the 404 page at %s',
    async (path) => {
      const admin = await signInAsAdmin();

      const response = await admin.get(`/admin${path}`).expect(404);

      expect(response.text).toContain('Page not found');
    },
  );

  it('shows the 500 page when a query fails', async () => {
    const admin = await signInAsAdmin();
    await sql`alter table reviews rename to renamed_reviews`.execute(database);
    onTestFinished(() => sql`alter table renamed_reviews rename to reviews`.execute(database));

    const response = await admin.get('/admin/reviews').expect(500);

    expect(response.text).toContain('Something went wrong');
  });

  it('forbids caching', async () => {
    const admin = await signInAsAdmin();

    await admin.get('/admin/operators').expect(200).expect('Cache-Control', 'no-store');
  });

  it.each(['styles/base.css', 'poppins/400.css', 'icons/star.svg'])('serves %s to a guest', async (path) => {
    await guest.get(`/admin/assets/${path}`).expect(200);
  });
});
