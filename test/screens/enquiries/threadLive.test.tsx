import { waitFor } from '@testing-library/react-native';

import type { Schema } from '@/api/types';

import {
  createEnquiry,
  createThreadEntry,
  listMessageBodies,
  renderThread,
  waitForSocket,
} from '../../support/enquiries';
import { mockApi } from '../../support/mockApi';

/** Defers every later refetch, so that only the socket can add a message. */
async function renderConnectedThread() {
  const enquiry = createEnquiry({ message: 'First' });
  await renderThread(enquiry);
  await waitForSocket();
  return { enquiry, releaseRefetch: mockApi.deferResponse('GET /enquiries/:id/messages') };
}

async function emitMessage(message: Schema<'EnquiryMessage'>) {
  const countFetches = () => mockApi.listRequests(`GET /enquiries/${message.enquiryId}/messages`).length;
  const previousFetchCount = countFetches();
  mockApi.socketServer.emit('enquiry:changed', { enquiryId: message.enquiryId, message });
  await waitFor(() => expect(countFetches()).toBeGreaterThan(previousFetchCount));
}

it('shows a message from the socket before the refetch resolves', async () => {
  const { enquiry } = await renderConnectedThread();

  await emitMessage(createThreadEntry(enquiry, { body: 'Second' }));

  expect(listMessageBodies()).toEqual(['First', 'Second']);
});

it('leaves an own message to the refetch', async () => {
  const { enquiry } = await renderConnectedThread();

  await emitMessage(createThreadEntry(enquiry, { body: 'Second', senderRole: 'seeker' }));

  expect(listMessageBodies()).toEqual(['First']);
});

it('leaves a message that follows a missed event to the refetch', async () => {
  const { enquiry } = await renderConnectedThread();
  createThreadEntry(enquiry, { body: 'Second' });

  await emitMessage(createThreadEntry(enquiry, { body: 'Third' }));

  expect(listMessageBodies()).toEqual(['First']);
});

it('shows a message from the socket once after the refetch', async () => {
  const { enquiry, releaseRefetch } = await renderConnectedThread();
  await emitMessage(createThreadEntry(enquiry, { body: 'Second' }));
  createThreadEntry(enquiry, { body: 'Third' });

  releaseRefetch();

  await waitFor(() => expect(listMessageBodies()).toEqual(['First', 'Second', 'Third']));
});
