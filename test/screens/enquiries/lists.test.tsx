import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { buildActions } from '../../../dev/mock-api/records/enquiries';
import { CLOSED, createEnquiry, emitEnquiryChange, EXPIRED, REPLIED } from '../../support/enquiries';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { completeSignIn, renderScreen } from '../../support/renderApp';
import { addSpace } from '../../support/spaces';

function renderList(role: 'seeker' | 'operator' = 'seeker') {
  return renderScreen('Enquiries', { user: buildUser({ role }) });
}

describe('My enquiries', () => {
  it('shows the list after a guest signs in', async () => {
    createEnquiry();
    const { services } = await renderScreen('Enquiries');
    await pressButton('Sign in');

    await completeSignIn(services, buildUser());

    expect(await screen.findByText('6 people · 1 Feb · 3 months')).toBeVisible();
  });

  it('offers a search when it is empty', async () => {
    await renderList();

    expect(await screen.findByRole('button', { name: 'Find a space' })).toBeVisible();
  });

  it('loads on a retry after an error', async () => {
    createEnquiry();
    const restoreRoute = mockApi.stubError('GET /enquiries', 500, 'internal_error');
    await renderList();
    await screen.findByText('Couldn’t load enquiries');
    restoreRoute();

    await pressButton('Try again');

    expect(await screen.findByTestId('enquiry-card')).toBeVisible();
  });

  it.each([
    ['Expect a reply by Sat, 9 Jan', {}],
    ['A reply was due on Sat, 9 Jan', { isOverdue: true }],
    ['Yes, it is.', { ...REPLIED, lastMessage: { senderRole: 'operator', body: 'Yes,\nit is.' } }],
    ['You: Thanks', { ...REPLIED, lastMessage: { senderRole: 'seeker', body: 'Thanks' } }],
    ['How was it? Write a review', { ...CLOSED, allowedActions: buildActions({ canReview: true }) }],
    ['No reply in 14 days. See similar spaces', EXPIRED],
  ] as const)('previews "%s"', async (expectedText, overrides) => {
    createEnquiry(overrides);

    await renderList();

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('filters by status', async () => {
    createEnquiry();
    createEnquiry({ ...CLOSED, space: addSpace({ name: 'Teak House' }) });
    await renderList();

    await pressControl('radio', 'Closed');

    expect(await screen.findByTestId('enquiry-card')).toHaveTextContent(/Teak House/);
  });

  it('clears a filter that matches nothing', async () => {
    createEnquiry();
    await renderList();
    await pressControl('radio', 'Expired');

    await pressButton('Show all enquiries');

    expect(await screen.findByTestId('enquiry-card')).toBeVisible();
  });

  it('updates a status on a realtime change', async () => {
    const enquiry = createEnquiry();
    await renderList();
    await screen.findByTestId('enquiry-card');

    await emitEnquiryChange(Object.assign(enquiry, REPLIED));

    await waitFor(() => expect(screen.getByTestId('enquiry-card')).toHaveTextContent(/Replied/));
  });

  it('requests the next page at the end of the list', async () => {
    for (let index = 0; index < 21; index += 1) createEnquiry();
    await renderList();

    fireEvent(await screen.findByTestId('enquiry-list'), 'endReached');

    await waitFor(() => expect(mockApi.listRequests('GET /enquiries').at(-1)?.query.cursor).toBe('20'));
  });

  it('has no inbox for a seeker', async () => {
    await renderList();

    await screen.findByText('No enquiries yet');
    expect(screen.queryByRole('radio', { name: 'Inbox' })).toBeNull();
  });
});

describe('operator inbox', () => {
  it('adds the unread counts of both roles in the tab badge', async () => {
    createEnquiry({ unreadCount: 2 });
    createEnquiry({ viewerRole: 'operator', unreadCount: 1 });

    await renderList('operator');

    expect(await screen.findByLabelText('Enquiries, 3 unread')).toBeVisible();
  });

  it.each([
    ['Overdue', { isOverdue: true }],
    ['Deleted user', { isSeekerDeleted: true }],
    ['Banyan Works · 6 people · 1 Feb', {}],
    ['Enquired about Dedicated desk', { lastMessage: null }],
  ])('shows "%s" on a row', async (expectedText, overrides) => {
    createEnquiry({ viewerRole: 'operator', ...overrides });

    await renderList('operator');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('filters to the enquiries that need a reply', async () => {
    createEnquiry({ viewerRole: 'operator', contactName: 'Kabir Shah' });
    createEnquiry({ viewerRole: 'operator', ...REPLIED });
    await renderList('operator');

    await pressControl('radio', 'Needs reply · 1');

    expect(await screen.findByTestId('enquiry-card')).toHaveTextContent(/Kabir Shah/);
  });

  it('filters by space', async () => {
    createEnquiry({ viewerRole: 'operator' });
    createEnquiry({ viewerRole: 'operator', space: addSpace({ name: 'Teak House' }) });
    await renderList('operator');
    await pressButton('Filter by space, All spaces');

    await pressControl('radio', /Teak House/);

    expect(await screen.findByTestId('enquiry-card')).toHaveTextContent(/Teak House/);
  });

  it('searches a long list of spaces', async () => {
    for (const name of ['Teak House', 'Oak', 'Palm', 'Fig', 'Pine']) addSpace({ name });
    await renderList('operator');
    await pressButton('Filter by space, All spaces');

    fillField('Search by name or area', ' TEAK,  indira');

    expect(screen.getByRole('radio', { name: /Indiranagar/ })).toHaveTextContent(/Teak House/);
  });

  it('shows the unread count of the list that is not selected', async () => {
    createEnquiry({ unreadCount: 2 });

    await renderList('operator');

    expect(await screen.findByRole('radio', { name: 'My enquiries · 2' })).toBeVisible();
  });

  it('switches to the operator’s own enquiries', async () => {
    createEnquiry({ space: addSpace({ name: 'Teak House' }) });
    await renderList('operator');

    await pressControl('radio', 'My enquiries');

    expect(await screen.findByTestId('enquiry-card')).toHaveTextContent(/Teak House/);
  });

  it('asks for the notification permission', async () => {
    const { services } = await renderList('operator');

    await waitFor(() => expect(services.notifications.promptCount).toBe(1));
  });
});
