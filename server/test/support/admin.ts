import sharp from 'sharp';
import supertest from 'supertest';

import { insertAdmin } from '../../src/modules/admins/admin.repository.js';
import { readLatestCode } from './codes.js';
import { baseUrl, database, guest } from './testServer.js';

export const ADMIN_EMAIL = 'asha@deskari.test';

/** Sends the `Origin` header of a browser on the back office. */
export function createBrowserClient(serverUrl = baseUrl) {
  return supertest.agent(serverUrl).set('Origin', serverUrl);
}

export function postForm(client, path, fields = {}) {
  return client.post(`/admin${path}`).type('form').send(fields);
}

export function postPhoto(client, space, image, fileName = 'desk.jpg'): supertest.Test {
  return client.post(`/admin/listings/${space.id}/photos`).attach('photos', image, fileName);
}

export function requestAdminCode(email) {
  return postForm(createBrowserClient(), '/sign-in', { email });
}

export function submitAdminCode(email, code, serverUrl = baseUrl) {
  return postForm(createBrowserClient(serverUrl), '/sign-in/code', { email, code });
}

/** Returns the `Set-Cookie` header of a new admin's session. */
export async function createAdminCookie(serverUrl = baseUrl) {
  await insertAdmin(database, ADMIN_EMAIL);
  await requestAdminCode(ADMIN_EMAIL).expect(303);
  const response = await submitAdminCode(ADMIN_EMAIL, readLatestCode(ADMIN_EMAIL), serverUrl).expect(303);
  return response.headers['set-cookie'][0];
}

export async function signInAsAdmin() {
  const [cookie] = (await createAdminCookie()).split(';');
  return createBrowserClient().set('Cookie', cookie);
}

function listCaptures(response, pattern) {
  return [...response.text.matchAll(pattern)].map((match) => match[1]);
}

export function listFieldErrors(response) {
  return listCaptures(response, /class="field-error">([^<]*)/g);
}

export function listRowTitles(response) {
  return listCaptures(response, /class="row-title"[^>]*>([^<]*)/g);
}

export function listOperatorNames(response) {
  return listCaptures(response, /class="operator-row">.*?<strong>([^<]*)/g);
}

/** The space as the app sees it. */
export async function getPublicSpace(spaceId) {
  const response = await guest.get(`/spaces/${spaceId}`).expect(200);
  return response.body;
}

export async function listSearchResultNames() {
  const response = await guest.get('/spaces').query({ cityId: 'bengaluru', plan: 'monthly' }).expect(200);
  return response.body.items.map(({ name }) => name);
}

export function createImage(width = 40, height = 30) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } });
}
