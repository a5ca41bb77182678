import { runAllJobs } from './jobs.js';
import { createTestSpace } from './spaces.js';
import { clock, database } from './testServer.js';
import { createTestOperator, createTestUser } from './users.js';

const DEFAULT_ENQUIRY = {
  teamSize: 6,
  startDate: '2027-02-01',
  duration: 3,
  message: 'Can the six desks be together?',
  contactName: 'Meera Nair',
  contactPhone: '+919876543210',
};

export function postEnquiry(user, space, overrides = {}) {
  return user.api
    .post('/enquiries')
    .send({ ...DEFAULT_ENQUIRY, spaceId: space.id, planOptionId: space.planOptions[0].id, ...overrides });
}

export function postMessage(user, enquiryId, body = 'Available from 1 February.') {
  return user.api.post(`/enquiries/${enquiryId}/messages`).send({ body });
}

export function postClose(user, enquiryId, reason) {
  return user.api.post(`/enquiries/${enquiryId}/close`).send({ reason });
}

export function postRead(user, enquiryId, sequence) {
  return user.api.post(`/enquiries/${enquiryId}/read`).send({ sequence });
}

export function postDismissReply(user, enquiryId) {
  return user.api.post(`/enquiries/${enquiryId}/dismiss-reply`);
}

export async function getEnquiry(user, enquiryId) {
  const response = await user.api.get(`/enquiries/${enquiryId}`).expect(200);
  return response.body;
}

export async function listEnquiries(user, query = {}) {
  const response = await user.api.get('/enquiries').query(query).expect(200);
  return response.body.items;
}

/** Newest first. */
export async function listMessages(user, enquiryId) {
  const response = await user.api.get(`/enquiries/${enquiryId}/messages`).query({ limit: 50 }).expect(200);
  return response.body.items;
}

/** Sends an enquiry to a new space. `options.space` overrides the space; other keys, the request body. */
export async function createEnquiryFixture(options = {}) {
  const {
    seeker = await createTestUser(),
    operator = await createTestOperator(),
    space: spaceOverrides,
    ...bodyOverrides
  } = options;
  const space = await createTestSpace({ operatorId: operator.id, ...spaceOverrides });
  const response = await postEnquiry(seeker, space, bodyOverrides).expect(201);
  return { enquiry: response.body, seeker, operator, space };
}

export async function createRepliedFixture(options = {}) {
  const fixture = await createEnquiryFixture(options);
  await postMessage(fixture.operator, fixture.enquiry.id).expect(201);
  return fixture;
}

/** The operator replies, then closes. */
export async function createClosedFixture(options = {}) {
  const fixture = await createRepliedFixture(options);
  await postClose(fixture.operator, fixture.enquiry.id).expect(200);
  return fixture;
}

export async function createExpiredFixture(options = {}) {
  const fixture = await createEnquiryFixture(options);
  clock.advanceTime({ days: 14 });
  await runAllJobs();
  return fixture;
}

export function updateSpace(space, changes) {
  return database.updateTable('spaces').set(changes).where('id', '=', space.id).execute();
}

/** Calls `runTask(index)` `count` times at once. Returns the results by index. */
export function runConcurrently(count, runTask) {
  return Promise.all(Array.from({ length: count }, (_, index) => runTask(index)));
}

/** Returns the number of responses per HTTP status: `{ 201: 1, 409: 49 }`. */
export function countStatuses(responses) {
  const countByStatus = {};
  for (const { status } of responses) countByStatus[status] = (countByStatus[status] ?? 0) + 1;
  return countByStatus;
}
