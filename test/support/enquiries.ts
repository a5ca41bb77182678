import { act, screen, waitFor, within } from '@testing-library/react-native';

import type { Schema } from '@/api/types';
import { invalidateEnquiries } from '@/hooks/enquiries/enquiryKeys';
import { queryClient } from '@/query/queryClient';

import { buildUser } from '../../dev/mock-api/records/auth';
import { addEnquiry, addMessage } from '../../dev/mock-api/records/enquiries';
import { fillField, pressButton } from './interactions';
import { mockApi } from './mockApi';
import { renderScreen } from './renderApp';
import { addSpace } from './spaces';

export const REPLIED = { status: 'replied', needsReply: false, replyDueDate: null } as const;
export const CLOSED = { ...REPLIED, status: 'closed' } as const;
export const EXPIRED = { ...REPLIED, status: 'expired' } as const;

export function createEnquiry(overrides: Partial<Schema<'Enquiry'>> = {}) {
  return addEnquiry(mockApi.records, overrides);
}

export function createThreadEntry(enquiry: Schema<'Enquiry'>, overrides: Partial<Schema<'EnquiryMessage'>>) {
  return addMessage(mockApi.records, enquiry, { senderRole: 'operator', ...overrides });
}

/** Does what the realtime listener does on a socket event. */
export async function emitEnquiryChange(enquiry: Schema<'Enquiry'>) {
  await act(() => invalidateEnquiries(enquiry.id));
}

/** Resolves once the socket has connected and the refetch that follows has settled. */
export async function waitForSocket(): Promise<void> {
  await waitFor(() => expect(mockApi.listRequests('GET /pushes')).toHaveLength(1));
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

export async function renderThread(enquiry: Schema<'Enquiry'>, user = buildUser()) {
  const app = await renderScreen('EnquiryThread', { params: { enquiryId: enquiry.id }, user });
  await screen.findAllByTestId(/^thread-(message|event)$/);
  return app;
}

export async function renderEnquiryForm(
  space = addSpace(),
  {
    user = buildUser(),
    ...params
  }: { user?: Schema<'User'>; planOptionId?: string; previousEnquiryId?: string } = {},
) {
  const app = await renderScreen('EnquiryForm', { params: { spaceId: space.id, ...params }, user });
  await screen.findByRole('button', { name: 'Send enquiry' });
  return app;
}

export async function sendMessage(text: string) {
  fillField('Write a message', text);
  await pressButton('Send');
}

/** The bodies of the confirmed messages on screen, oldest first. */
export function listMessageBodies() {
  const messages = screen.getAllByTestId('thread-message');
  return messages.map((message) => within(message).getAllByText(/./)[0]?.props.children).reverse();
}

export function listIdempotencyKeys(route: Parameters<typeof mockApi.listRequests>[0]) {
  return mockApi.listRequests(route).map(({ headers }) => headers['idempotency-key']);
}
