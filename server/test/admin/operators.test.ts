import { beforeEach, describe, expect, it } from 'vitest';

import { listFieldErrors, listOperatorNames, postForm, signInAsAdmin } from '../support/admin.js';
import { signInWithCode } from '../support/codes.js';
import { createEnquiryFixture, createRepliedFixture } from '../support/enquiries.js';
import { runQueuedJobs } from '../support/jobs.js';
import { clock, smsGateway } from '../support/testServer.js';
import { createTestOperator, createTestUser } from '../support/users.js';

const OPERATOR_FORM = {
  name: 'Arjun Rao',
  company: 'Banyan',
  phone: '098450 12345',
  email: 'Arjun@Banyan.test',
};

let admin;

beforeEach(async () => {
  admin = await signInAsAdmin();
});

function postOperator(overrides = {}) {
  return postForm(admin, '/operators/new', { ...OPERATOR_FORM, ...overrides });
}

describe('new operator', () => {
  it.each(['+919845012345', 'arjun@banyan.test'])('can sign in to the app with %s', async (identifier) => {
    await postOperator().expect(303);

    const { user } = await signInWithCode(identifier);

    expect(user).toMatchObject({ role: 'operator', name: 'Arjun Rao', company: 'Banyan' });
  });

  it('shows each error beside its field', async () => {
    const response = await postOperator({ name: ' ', phone: '12345', email: 'arjun' }).expect(400);

    expect(listFieldErrors(response)).toEqual([
      'Name is required.',
      'Phone must be an Indian mobile number: 10 digits starting with 6 to 9.',
      'E-mail must be an e-mail address.',
    ]);
  });

  it('is created once by concurrent submissions', async () => {
    const responses = await Promise.all([postOperator(), postOperator()]);

    expect(responses.flatMap(listFieldErrors)).toEqual(['E-mail already belongs to an operator.']);
  });

  it('cannot merge the identities of two accounts', async () => {
    await createTestUser({ email: 'arjun@banyan.test' });
    await createTestUser({ phone: '+919845012345' });

    const response = await postOperator().expect(400);

    expect(listFieldErrors(response)).toEqual([
      'Phone belongs to a different account from the e-mail address.',
    ]);
  });

  it('does not match a seeker by an unverified contact number', async () => {
    const seeker = await createTestUser();
    await seeker.api.patch('/me').send({ phone: '+919845012345' }).expect(200);

    await postOperator({ confirmedUserId: seeker.id }).expect(303);

    expect((await seeker.api.get('/me')).body.role).toBe('seeker');
  });
});

describe('existing seeker', () => {
  let seeker;

  beforeEach(async () => {
    seeker = await createTestUser({ name: 'Arjun R', phone: '+919845012345', email: null });
  });

  it('stays a seeker until the admin confirms', async () => {
    await postOperator().expect(200, /Arjun R already signs in with \+91 98450 12345/);

    expect((await seeker.api.get('/me')).body.role).toBe('seeker');
  });

  it('becomes an operator under their own name', async () => {
    await postOperator({ confirmedUserId: seeker.id }).expect(303);

    const { body: user } = await seeker.api.get('/me');
    expect(user).toMatchObject({ role: 'operator', name: 'Arjun R', email: 'arjun@banyan.test' });
  });

  it('is notified of the added identity', async () => {
    await postOperator({ confirmedUserId: seeker.id }).expect(303);

    await runQueuedJobs();

    expect(smsGateway.sentMessages).toMatchObject([{ to: '+919845012345', template: 'accountNotice' }]);
  });
});

describe('operator list', () => {
  it.each(['KAVYA', 'lotus', '+91 98450 12345', '098450-12345', 'kavya@lotus.test'])(
    'finds an operator by "%s"',
    async (query) => {
      await createTestOperator({
        name: 'Kavya Shah',
        company: 'Lotus',
        phone: '+919845012345',
        email: 'kavya@lotus.test',
      });
      await createTestOperator();
      await createTestUser({ name: 'Kavya Seeker' });

      const response = await admin.get('/admin/operators').query({ query });

      expect(listOperatorNames(response)).toEqual(['Kavya Shah']);
    },
  );

  describe('with overdue enquiries', () => {
    beforeEach(async () => {
      const operator = await createTestOperator({ name: 'Kavya Shah' });
      await createEnquiryFixture({ operator });
      await createEnquiryFixture({ operator });
      await createRepliedFixture({ operator });
      clock.advanceTime({ days: 3 });
      await createEnquiryFixture({ operator });
      await createEnquiryFixture();
      admin = await signInAsAdmin();
    });

    it('counts only the unanswered ones past their due date', async () => {
      const response = await admin.get('/admin/operators');

      expect(response.text.match(/\d+ overdue \w+/g)).toEqual(['2 overdue enquiries']);
    });

    it('filters to the operators who have any', async () => {
      const response = await admin.get('/admin/operators').query({ status: 'overdue' });

      expect(listOperatorNames(response)).toEqual(['Kavya Shah']);
    });
  });
});
