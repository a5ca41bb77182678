import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { expireEnquiriesJob } from '../../src/modules/enquiries/enquiry.jobs.js';
import {
  createEnquiryFixture,
  listEnquiries,
  listMessages,
  postClose,
  postDismissReply,
  postEnquiry,
  postMessage,
  postRead,
} from '../support/enquiries.js';
import { clock, dependencies } from '../support/testServer.js';

const SEED = 20_270_111;
const RUN_COUNT = 25;
const OPEN_STATUSES = ['sent', 'replied'];

const ACTION_BY_NAME = {
  enquire: ({ seeker, space }, index) =>
    postEnquiry(seeker, space, { planOptionId: space.planOptions[index % 2].id, startDate: '2027-06-01' }),
  seekerMessage: ({ seeker, enquiryId }) => postMessage(seeker, enquiryId),
  operatorMessage: ({ operator, enquiryId }) => postMessage(operator, enquiryId),
  retriedMessage: ({ seeker, enquiryId }) => postMessage(seeker, enquiryId).set('Idempotency-Key', enquiryId),
  seekerClose: ({ seeker, enquiryId }) => postClose(seeker, enquiryId),
  operatorClose: ({ operator, enquiryId }) => postClose(operator, enquiryId),
  read: ({ operator, enquiryId }, index) => postRead(operator, enquiryId, index),
  dismissReply: ({ operator, enquiryId }) => postDismissReply(operator, enquiryId),
};

// The actions of one step run concurrently.
const stepArbitrary = fc.record({
  elapsedDays: fc.constantFrom(0, 1, 14),
  runsExpiryJob: fc.boolean(),
  actions: fc.array(fc.record({ name: fc.constantFrom(...Object.keys(ACTION_BY_NAME)), index: fc.nat(5) }), {
    minLength: 1,
    maxLength: 6,
  }),
});

async function runStep(fixture, { elapsedDays, runsExpiryJob, actions }) {
  const enquiries = await listEnquiries(fixture.seeker);
  clock.advanceTime({ days: elapsedDays, minutes: 1 });
  const requests = actions.map(({ name, index }) => {
    const enquiryId = enquiries[index % enquiries.length].id;
    return ACTION_BY_NAME[name]({ ...fixture, enquiryId }, index);
  });
  const [responses] = await Promise.all([
    Promise.all(requests),
    runsExpiryJob && expireEnquiriesJob.run(dependencies),
  ]);
  for (const { status } of responses) expect(status).toBeOneOf([200, 201, 204, 409]);
}

/** Calls `assertInvariant(seeker, enquiries)` after each step of each random sequence. */
function checkRandomSequences(assertInvariant) {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 3, maxLength: 6 }),
    async (steps) => {
      clock.resetState();
      const fixture = await createEnquiryFixture({ space: { planOptions: [{}, { plan: 'day' }] } });
      for (const step of steps) {
        await runStep(fixture, step);
        await assertInvariant(fixture.seeker, await listEnquiries(fixture.seeker));
      }
    },
  );
  return fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
}

describe('random action sequences', () => {
  it('never open a second enquiry for a plan option', () =>
    checkRandomSequences((_seeker, enquiries) => {
      const openEnquiries = enquiries.filter((enquiry) => OPEN_STATUSES.includes(enquiry.status));
      const openOptionIds = openEnquiries.map((enquiry) => enquiry.planOptionId);
      expect(openOptionIds).toEqual([...new Set(openOptionIds)]);
    }));

  it("never leave a gap in a thread's sequence", () =>
    checkRandomSequences(async (seeker, enquiries) => {
      for (const { id, lastSequence } of enquiries) {
        const entries = await listMessages(seeker, id);
        const expectedSequences = Array.from({ length: lastSequence }, (_, index) => lastSequence - index);
        expect(entries.map((entry) => entry.sequence)).toEqual(expectedSequences);
      }
    }));
});
