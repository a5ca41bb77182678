import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../dev/mock-api/records/auth';
import {
  createEnquiry,
  createThreadEntry,
  emitEnquiryChange,
  listMessageBodies,
  renderThread,
} from '../../support/enquiries';
import { pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { completeSignIn, renderScreen } from '../../support/renderApp';

function listReadSequences(enquiryId: string) {
  return mockApi.listRequests(`POST /enquiries/${enquiryId}/read`).map(({ body }) => body.sequence);
}

describe('opening a thread', () => {
  it('shows a linked thread after a guest signs in', async () => {
    const { services } = await renderScreen('EnquiryThread', { params: { enquiryId: createEnquiry().id } });
    await pressButton('Sign in');

    await completeSignIn(services, buildUser());

    expect(await screen.findByText('Can the six desks be together?')).toBeVisible();
  });

  it('explains a link to another account’s enquiry', async () => {
    await renderScreen('EnquiryThread', { params: { enquiryId: 'unknown' }, user: buildUser() });

    expect(await screen.findByText('Enquiry not found')).toBeVisible();
  });

  it('hides a cached thread that the account can no longer read', async () => {
    const enquiry = createEnquiry({ viewerRole: 'operator' });
    await renderThread(enquiry);
    mockApi.records.enquiries = [];

    await emitEnquiryChange(enquiry);

    expect(await screen.findByText('Enquiry not found')).toBeVisible();
  });

  it('shows the last message when the others fail to load', async () => {
    mockApi.dropConnection('GET /enquiries/:id/messages');

    await renderScreen('EnquiryThread', { params: { enquiryId: createEnquiry().id }, user: buildUser() });

    expect(await screen.findByText('Can the six desks be together?')).toBeVisible();
  });
});

describe('thread content', () => {
  it.each(['Dedicated desk for 6', 'From Mon, 1 Feb · 3 months', '₹1,80,540 estimated, with GST'])(
    'summarises the enquiry with "%s"',
    async (expectedText) => {
      await renderThread(createEnquiry());

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );

  it('names the team size beside a whole office', async () => {
    const planOption = { label: '8-seat cabin', seats: 8, priceInr: 64_000, gstIncluded: false };

    await renderThread(createEnquiry({ planOption }));

    expect(screen.getByText('8-seat cabin · 6 people')).toBeVisible();
  });

  it('marks a message that the other side has read', async () => {
    await renderThread(createEnquiry({ counterpartReadSequence: 1 }));

    expect(screen.getByText('9:41 am · Seen')).toBeVisible();
  });

  it.each([
    ['Banyan Works closed this enquiry · 9:41 am', { kind: 'closed', body: '' }],
    ['“Fully booked”', { kind: 'closed', body: 'Fully booked' }],
    ['You reopened this enquiry · 9:41 am', { kind: 'reopened', senderRole: 'seeker', body: '' }],
    ['Expired after 14 days without a reply', { kind: 'expired', senderRole: null, body: '' }],
    ['Message removed with the account', { kind: 'message', body: '' }],
  ] as const)('shows the event "%s"', async (expectedText, event) => {
    const enquiry = createEnquiry();
    createThreadEntry(enquiry, event);

    await renderThread(enquiry);

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  it('shows messages missed while offline once, in order', async () => {
    const enquiry = createEnquiry({ message: 'First' });
    const { services } = await renderThread(enquiry);
    act(() => services.network.setOnline(false));
    createThreadEntry(enquiry, { body: 'Second' });
    createThreadEntry(enquiry, { body: 'Third' });

    act(() => services.network.setOnline(true));

    await waitFor(() => expect(listMessageBodies()).toEqual(['First', 'Second', 'Third']));
  });

  it('shows a message that arrives during the first fetch', async () => {
    const enquiry = createEnquiry();
    const restoreRoute = mockApi.overrideRoute('GET /enquiries/:id/messages', () => undefined);
    await renderScreen('EnquiryThread', { params: { enquiryId: enquiry.id }, user: buildUser() });
    await waitFor(() =>
      expect(mockApi.listRequests(`GET /enquiries/${enquiry.id}/messages`)).not.toEqual([]),
    );
    restoreRoute();
    createThreadEntry(enquiry, { body: 'Hello!' });

    await emitEnquiryChange(enquiry);

    expect(await screen.findByText('Hello!')).toBeVisible();
  });
});

describe('reading a thread', () => {
  it('moves the read cursor to the newest message', async () => {
    const enquiry = createEnquiry();
    createThreadEntry(enquiry, { body: 'Hello!' });

    await renderThread(enquiry);

    await waitFor(() => expect(listReadSequences(enquiry.id)).toEqual([2]));
  });

  it('keeps the unread divider unchanged by a live message', async () => {
    const enquiry = createEnquiry();
    createThreadEntry(enquiry, { body: 'Hello!' });
    await renderThread(enquiry);
    createThreadEntry(enquiry, { body: 'Are you there?' });

    await emitEnquiryChange(enquiry);

    await screen.findByText('Are you there?');
    expect(screen.getByText('1 new message')).toBeVisible();
  });

  it.each([
    {
      condition: 'the app is in the background',
      hideThread: () => act(async () => focusManager.setFocused(false)),
      showThread: () => act(async () => focusManager.setFocused(true)),
    },
    {
      condition: 'another screen covers the thread',
      hideThread: () => pressButton(/Dedicated desk for 6/),
      showThread: () => pressButton('Back'),
    },
  ])('defers the read cursor while $condition', async ({ hideThread, showThread }) => {
    const enquiry = createEnquiry();
    await renderThread(enquiry);
    await hideThread();
    for (const body of ['Second', 'Third']) {
      createThreadEntry(enquiry, { body });
      await emitEnquiryChange(enquiry);
      await screen.findByText(body, { includeHiddenElements: true });
    }

    await showThread();

    await waitFor(() => expect(listReadSequences(enquiry.id)).toEqual([3]));
  });
});
