import { useShallow } from 'zustand/react/shallow';

import { createPersistedStore } from './persistedStore';

/** A message that the server has not confirmed. */
export interface PendingMessage {
  idempotencyKey: string;
  enquiryId: string;
  body: string;
  status: 'sending' | 'failed';
  /** In the user's words. */
  failureReason?: string;
}

interface PendingMessageState {
  messages: PendingMessage[];
}

const usePendingMessageStore = createPersistedStore<PendingMessageState>(
  {
    name: 'pendingMessages',
    scope: 'account',
    // No request survives a restart, so every restored message needs a retry.
    partialize: ({ messages }) => ({
      messages: messages.map((message) => ({ ...message, status: 'failed' })),
    }),
  },
  () => ({ messages: [] }),
);

/** Oldest first. */
export function usePendingMessages(enquiryId: string): PendingMessage[] {
  return usePendingMessageStore(
    useShallow((state) => state.messages.filter((message) => message.enquiryId === enquiryId)),
  );
}

export function addPendingMessage(message: PendingMessage): void {
  usePendingMessageStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function setPendingMessageStatus(
  idempotencyKey: string,
  status: PendingMessage['status'],
  failureReason?: string,
): void {
  usePendingMessageStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.idempotencyKey === idempotencyKey ? { ...message, status, failureReason } : message,
    ),
  }));
}

export function removePendingMessage(idempotencyKey: string): void {
  usePendingMessageStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.idempotencyKey !== idempotencyKey),
  }));
}
