import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';

import { buildUser } from '../../../dev/mock-api/records/auth';
import {
  CLOSED,
  createEnquiry,
  createThreadEntry,
  emitEnquiryChange,
  listIdempotencyKeys,
  listMessageBodies,
  renderThread,
  sendMessage,
} from '../../support/enquiries';
import type { FakeServices } from '../../support/fakes';
import { fillField, pressButton, pressControl } from '../../support/interactions';
import { mockApi } from '../../support/mockApi';
import { getCurrentRoute, renderScreen, signIn } from '../../support/renderApp';
import { resetStores } from '../../support/resettableZustand';

const SEND_ROUTE = 'POST /enquiries/:id/messages';

async function failMessage(text: string) {
  const restoreRoute = mockApi.dropConnection(SEND_ROUTE);
  await sendMessage(text);
  await screen.findByText('Not sent. Tap to retry');
  restoreRoute();
}

/** Discards the stores' memory, so that only storage carries over. */
async function restartAtThread(services: FakeServices, enquiryId: string) {
  screen.unmount();
  const storedItems = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  resetStores();
  await AsyncStorage.multiSet(storedItems.map(([key, value]) => [key, value ?? '']));
  await renderScreen('EnquiryThread', { params: { enquiryId }, services });
}

describe('sending a message', () => {
  it('shows the message before the server responds', async () => {
    mockApi.deferResponse(SEND_ROUTE);
    await renderThread(createEnquiry());

    await sendMessage('Monday at 11?');

    expect(screen.getByText('Monday at 11?')).toBeVisible();
  });

  it('clears the composer', async () => {
    await renderThread(createEnquiry());

    await sendMessage('Monday at 11?');

    expect(screen.getByLabelText('Write a message')).toHaveDisplayValue('');
  });

  it('keeps the order when the first request is slow', async () => {
    let releaseRequest = () => {};
    mockApi.overrideRoute(SEND_ROUTE, (request, _response, next) => {
      if (request.body.body === 'Second') releaseRequest = next;
      else next();
    });
    await renderThread(createEnquiry({ message: 'First' }));
    for (const text of ['Second', 'Third', 'Fourth']) await sendMessage(text);

    releaseRequest();

    await waitFor(() => expect(listMessageBodies()).toEqual(['First', 'Second', 'Third', 'Fourth']));
  });

  it('is disabled offline', async () => {
    const { services } = await renderThread(createEnquiry());
    fillField('Write a message', 'Monday at 11?');

    act(() => services.network.setOnline(false));

    await screen.findByText(/Your draft is saved/);
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  it('moves the text to the open thread when a reopen is a duplicate', async () => {
    const openEnquiry = createEnquiry();
    mockApi.stubError(SEND_ROUTE, 409, 'duplicate_enquiry', { enquiryId: openEnquiry.id });
    await renderThread(createEnquiry(CLOSED));

    await sendMessage('Still free?');

    await waitFor(() => expect(getCurrentRoute()?.params).toEqual({ enquiryId: openEnquiry.id }));
    expect(await screen.findByLabelText('Write a message')).toHaveDisplayValue('Still free?');
  });
});

describe('a failed message', () => {
  it('shows the reason', async () => {
    mockApi.stubError(SEND_ROUTE, 429, 'message_limit_reached');
    await renderThread(createEnquiry());

    await sendMessage('Monday at 11?');

    expect(await screen.findByText('You can send 30 messages a minute.')).toBeVisible();
  });

  it('is retried with its original idempotency key', async () => {
    const enquiry = createEnquiry({ message: 'First' });
    await renderThread(enquiry);
    await failMessage('Second');

    await pressButton(/Tap to retry/);

    await waitFor(() => expect(listMessageBodies()).toEqual(['First', 'Second']));
    const [firstKey = 'missing', secondKey] = listIdempotencyKeys(`POST /enquiries/${enquiry.id}/messages`);
    expect(secondKey).toBe(firstKey);
  });

  it('shows once when the server had stored it', async () => {
    const enquiry = createEnquiry({ message: 'First' });
    await renderThread(enquiry);
    await failMessage('Second');
    const idempotencyKey = String(listIdempotencyKeys(`POST /enquiries/${enquiry.id}/messages`)[0]);
    createThreadEntry(enquiry, { senderRole: 'seeker', body: 'Second', idempotencyKey });

    await emitEnquiryChange(enquiry);

    await waitFor(() => expect(listMessageBodies()).toEqual(['First', 'Second']));
    expect(screen.queryByText('Not sent. Tap to retry')).toBeNull();
  });

  it('is flagged in the enquiry list', async () => {
    await renderThread(createEnquiry());
    await failMessage('Monday at 11?');
    await pressButton('Back');

    await pressControl('tab', 'Enquiries');

    expect(await screen.findByText('Your message wasn’t sent')).toBeVisible();
  });

  it('can be discarded', async () => {
    await renderThread(createEnquiry());
    await failMessage('Monday at 11?');

    await pressButton('Discard message');

    expect(screen.queryByText('Monday at 11?')).toBeNull();
  });

  it('returns when the discard is undone', async () => {
    await renderThread(createEnquiry());
    await failMessage('Monday at 11?');
    await pressButton('Discard message');

    await pressButton('Undo');

    expect(await screen.findByText('Monday at 11?')).toBeVisible();
  });
});

describe('unsent text', () => {
  it('restores a draft after a restart', async () => {
    const enquiry = createEnquiry();
    const { services } = await renderThread(enquiry);
    fillField('Write a message', 'Monday at');

    await restartAtThread(services, enquiry.id);

    expect(await screen.findByLabelText('Write a message')).toHaveDisplayValue('Monday at');
  });

  it('offers a retry for a message interrupted by a restart', async () => {
    mockApi.deferResponse(SEND_ROUTE);
    const enquiry = createEnquiry();
    const { services } = await renderThread(enquiry);
    await sendMessage('Monday at 11?');

    await restartAtThread(services, enquiry.id);

    expect(await screen.findByText('Not sent. Tap to retry')).toBeVisible();
  });

  it('drops a draft when a different account signs in', async () => {
    const { services } = await renderThread(createEnquiry());
    fillField('Write a message', 'Monday at');

    await act(() => signIn(services, buildUser()));

    expect(await screen.findByLabelText('Write a message')).toHaveDisplayValue('');
  });

  it('drops a failed message when a different account signs in', async () => {
    const { services } = await renderThread(createEnquiry());
    await failMessage('Monday at 11?');

    await act(() => signIn(services, buildUser()));

    await screen.findByTestId('thread-message');
    expect(screen.queryByText('Monday at 11?')).toBeNull();
  });
});
