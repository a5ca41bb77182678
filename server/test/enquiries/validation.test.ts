import { describe, expect, it } from 'vitest';

import { postEnquiry } from '../support/enquiries.js';
import { createTestSpace } from '../support/spaces.js';
import { clock } from '../support/testServer.js';
import { createTestOperator, createTestUser } from '../support/users.js';

async function submitEnquiry(bodyOverrides, spaceOverrides = {}) {
  return postEnquiry(await createTestUser(), await createTestSpace(spaceOverrides), bodyOverrides);
}

function listInvalidFields(response) {
  return Object.keys(response.body.error?.fieldErrors ?? {});
}

describe('enquiry details', () => {
  it.each([
    ['startDate', '2027-01-10'],
    ['startDate', '2028-01-12'],
    ['startDate', '2027-02-30'],
    ['startDate', '0000-01-01'],
    ['startDate', '01/02/2027'],
    ['duration', 0],
    ['duration', 61],
    ['duration', 1.5],
    ['teamSize', 0],
    ['teamSize', 51],
    ['contactName', '  '],
    ['contactPhone', '+915876543210'],
    ['contactPhone', '987654321'],
    ['message', 'a\0b'],
  ])('rejects %s %j', async (fieldName, value) => {
    const response = await submitEnquiry({ [fieldName]: value }, { capacityMax: 50 });

    expect(response.status).toBe(400);
    expect(listInvalidFields(response)).toEqual([fieldName]);
  });

  it.each([
    ['startDate', '2027-01-11'],
    ['startDate', '2028-01-11'],
    ['duration', 1],
    ['duration', 60],
    ['teamSize', 1],
    ['teamSize', 50],
  ])('accepts %s %j', async (fieldName, value) => {
    const response = await submitEnquiry({ [fieldName]: value }, { capacityMax: 50 });

    expect(response.body[fieldName]).toBe(value);
  });

  it.each([
    [1000, 201],
    [1001, 400],
  ])('answers a message of %i characters with %i', async (length, expectedStatus) => {
    const response = await submitEnquiry({ message: 'a'.repeat(length) });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [30, 201],
    [31, 400],
  ])('answers a duration of %i days with %i', async (duration, expectedStatus) => {
    const response = await submitEnquiry({ duration }, { planOptions: [{ plan: 'day' }] });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    [500, 201],
    [501, 400],
  ])('answers a team of %i for a virtual office with %i', async (teamSize, expectedStatus) => {
    const response = await submitEnquiry({ teamSize }, { type: 'virtual_office', capacityMax: 1 });

    expect(response.status).toBe(expectedStatus);
  });

  it.each([
    ['2027-01-11T23:59:59+05:30', 201],
    ['2027-01-12T00:00:00+05:30', 400],
  ])('answers a start date of 11 January at %s with %i', async (now, expectedStatus) => {
    clock.setNow(now);

    const response = await submitEnquiry({ startDate: '2027-01-11' });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['98765 43210', '+91-98765-43210', '098765 43210', '(+91) 9876543210'])(
    'normalises contact phone %s',
    async (contactPhone) => {
      const response = await submitEnquiry({ contactPhone });

      expect(response.body.contactPhone).toBe('+919876543210');
    },
  );
});

describe('enquiry target', () => {
  it.each([
    ['a paused space', { status: 'paused' }, 'space_unavailable'],
    ['a draft space', { status: 'draft' }, 'not_found'],
    ['an archived option', { planOptions: [{ isArchived: true }] }, 'plan_option_unavailable'],
  ])('rejects %s', async (_description, spaceOverrides, expectedCode) => {
    const response = await submitEnquiry({}, spaceOverrides);

    expect(response.body.error.code).toBe(expectedCode);
  });

  it.each(['spaceId', 'planOptionId'])('answers an unknown %s with 404', async (fieldName) => {
    const response = await submitEnquiry({ [fieldName]: crypto.randomUUID() });

    expect(response.status).toBe(404);
  });

  it("answers another space's option with 404", async () => {
    const otherSpace = await createTestSpace();

    const response = await submitEnquiry({ planOptionId: otherSpace.planOptions[0].id });

    expect(response.status).toBe(404);
  });

  it("rejects the operator's own space", async () => {
    const operator = await createTestOperator();
    const space = await createTestSpace({ operatorId: operator.id });

    const response = await postEnquiry(operator, space).expect(403);

    expect(response.body.error.code).toBe('own_space');
  });
});
