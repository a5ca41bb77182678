import { expect, it } from 'vitest';

import { createEnquiryFixture } from '../support/enquiries.js';
import { guest } from '../support/testServer.js';

const UNKNOWN_ID = '0b0e6c1e-6f0e-4c57-9d55-0d6f3f1f3a11';

it.each(['spaces', 'enquiries'])('links the page for /app/%s/:id to the app', async (resource) => {
  const response = await guest.get(`/app/${resource}/${UNKNOWN_ID}`).expect('Content-Type', /html/);

  expect(response.text).toContain(`href="deskari://app/${resource}/${UNKNOWN_ID}"`);
});

it('serves the same page for an existing enquiry as for an unknown id', async () => {
  const { enquiry } = await createEnquiryFixture();

  const existingPage = await guest.get(`/app/enquiries/${enquiry.id}`).expect(200);
  const unknownPage = await guest.get(`/app/enquiries/${UNKNOWN_ID}`).expect(200);

  expect(existingPage.text.replace(enquiry.id, UNKNOWN_ID)).toBe(unknownPage.text);
});

it('encodes markup in the id', async () => {
  const response = await guest.get('/app/spaces/%22%3E%3Cb%3E');

  expect(response.text).toContain('href="deskari://app/spaces/%22%3E%3Cb%3E"');
});

it('serves the iOS association file from the config', async () => {
  const response = await guest.get('/.well-known/apple-app-site-association').expect('Content-Type', /json/);

  expect(response.body).toEqual({
    applinks: { details: [{ appIDs: ['TEAM123456.in.deskari.app'], components: [{ '/': '/app/*' }] }] },
    webcredentials: { apps: ['TEAM123456.in.deskari.app'] },
  });
});

it('serves the Android association file from the config', async () => {
  const response = await guest.get('/.well-known/assetlinks.json').expect('Content-Type', /json/);

  expect(response.body).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls', 'delegate_permission/common.get_login_creds'],
      target: {
        namespace: 'android_app',
        package_name: 'in.deskari.app',
        sha256_cert_fingerprints: [`${'AB:'.repeat(31)}AB`],
      },
    },
  ]);
});
