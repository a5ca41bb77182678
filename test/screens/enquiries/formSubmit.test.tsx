import { act, screen, waitFor } from '@testing-library/react-native';

import { queryClient } from '@/query/queryClient';

import { buildUser } from '../../../dev/mock-api/records/auth';
import { createEnquiry, listIdempotencyKeys, renderEnquiryForm } from '../../support/enquiries';
import { fillField, pressButton } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { completeSignIn, getCurrentRoute, waitForRoute } from '../../support/renderApp';
import { addSpace } from '../../support/spaces';

async function failSubmit() {
  const restoreRoute = mockApi.dropConnection('POST /enquiries');
  await pressButton('Send enquiry');
  await screen.findByText(/We can’t reach Deskari/);
  restoreRoute();
}

async function completeSubmit() {
  await pressButton('Send enquiry');
  await screen.findByText('Enquiry sent');
}

describe('enquiry submit', () => {
  it('sends normalised values', async () => {
    await renderEnquiryForm();
    fillField('Message (optional)', ' Two cars. ');
    fillField('Mobile number', '091234-56789');

    await completeSubmit();

    expect(mockApi.listRequests('POST /enquiries')).toMatchObject([
      { body: { message: 'Two cars.', contactPhone: '+919123456789' } },
    ]);
  });

  it('confirms with the expected reply date', async () => {
    await renderEnquiryForm();

    await completeSubmit();

    expect(screen.getByText('Expect a reply by Sat, 9 Jan')).toBeVisible();
  });

  it('leads from the confirmation to My enquiries, for an operator too', async () => {
    await renderEnquiryForm(addSpace(), { user: buildUser({ role: 'operator' }) });
    await completeSubmit();

    await pressButton('View my enquiries');

    expect(await screen.findByTestId('enquiry-card')).toHaveTextContent(/Banyan Works/);
  });

  it('keeps the typed text after a failure', async () => {
    await renderEnquiryForm();
    fillField('Message (optional)', 'Two cars.');

    await failSubmit();

    expect(screen.getByLabelText('Message (optional)')).toHaveDisplayValue('Two cars.');
  });

  it('reuses the idempotency key on a retry', async () => {
    await renderEnquiryForm();
    await failSubmit();

    await completeSubmit();

    const [firstKey = 'missing', secondKey] = listIdempotencyKeys('POST /enquiries');
    expect(secondKey).toBe(firstKey);
  });

  it('renews the idempotency key when the content changes', async () => {
    await renderEnquiryForm();
    await failSubmit();
    fillField('Team size', '4');

    await completeSubmit();

    expect(new Set(listIdempotencyKeys('POST /enquiries')).size).toBe(2);
  });

  it('puts the text of a duplicate in the composer of the open thread', async () => {
    mockApi.stubError('POST /enquiries', 409, 'duplicate_enquiry', { enquiryId: createEnquiry().id });
    await renderEnquiryForm();
    fillField('Message (optional)', 'We have grown.');
    fillField('Team size', '8');

    await pressButton('Send enquiry');

    expect(await screen.findByLabelText('Write a message')).toHaveDisplayValue(
      /^We have grown.\sTeam size: 8/,
    );
  });

  it('keeps the form when Sign in is dismissed after a 401', async () => {
    await renderEnquiryForm();
    fillField('Message (optional)', 'Two cars.');
    mockApi.expireSessions();
    await pressButton('Send enquiry');
    await waitForRoute('SignIn');

    await pressButton('Close');

    expect(await screen.findByLabelText('Message (optional)')).toHaveDisplayValue('Two cars.');
  });

  it('completes after the sign-in that a 401 prompts', async () => {
    const user = buildUser();
    const { services } = await renderEnquiryForm(addSpace(), { user });
    mockApi.expireSessions();
    await pressButton('Send enquiry');

    await completeSignIn(services, user);

    expect(await screen.findByText('Enquiry sent')).toBeVisible();
  });

  it('is disabled offline', async () => {
    const { services } = await renderEnquiryForm();

    act(() => services.network.setOnline(false));

    await screen.findByText('Go online to send your enquiry.');
    expect(screen.getByRole('button', { name: 'Send enquiry' })).toBeDisabled();
  });
});

describe('leaving the enquiry form', () => {
  it('closes at once when nothing was typed', async () => {
    await renderEnquiryForm();

    await pressButton('Close');

    expect(getCurrentRoute()?.name).toBe('Home');
  });

  it('does not navigate when a submit completes after the form has closed', async () => {
    const releaseResponse = mockApi.deferResponse('POST /enquiries');
    await renderEnquiryForm();
    await pressButton('Send enquiry');
    await pressButton('Close');

    releaseResponse();

    await waitFor(() => expect(queryClient.isMutating()).toBe(0));
    expect(getCurrentRoute()?.name).toBe('Home');
  });

  it('offers no discard while the enquiry is being sent', async () => {
    mockApi.deferResponse('POST /enquiries');
    await renderEnquiryForm();
    fillField('Message (optional)', 'Two cars.');
    await pressButton('Send enquiry');
    await waitFor(() => expect(mockApi.listRequests('POST /enquiries')).toHaveLength(1));

    await pressButton('Close');

    expect(screen.queryByRole('button', { name: 'Discard' })).not.toBeOnTheScreen();
  });

  it.each([
    ['Keep editing', 'EnquiryForm'],
    ['Discard', 'Home'],
  ])('with typed text, answering %s leads to %s', async (answer, expectedRoute) => {
    await renderEnquiryForm();
    fillField('Message (optional)', 'Two cars.');
    await pressButton('Close');

    await pressButton(answer);

    await waitFor(() => expect(getCurrentRoute()?.name).toBe(expectedRoute));
  });
});
