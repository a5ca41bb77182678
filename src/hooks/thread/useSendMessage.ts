import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';

import { getErrorMessage } from '@/api/errorMessage';
import { hasErrorCode, isConnectionError } from '@/api/errors';
import { createMessage } from '@/api/message.api';
import { useReplaceScreen } from '@/hooks/app/useReplaceScreen';
import { invalidateEnquiries } from '@/hooks/enquiries/enquiryKeys';
import { appendToDraft } from '@/store/draft.store';
import {
  addPendingMessage,
  removePendingMessage,
  setPendingMessageStatus,
  type PendingMessage,
} from '@/store/pendingMessage.store';
import { showErrorToast } from '@/store/toast.store';

import { cacheMessage } from './useMessages';

interface MessageSender {
  sendMessage: (body: string) => void;
  retryMessage: (message: PendingMessage) => void;
}

/** A connection failure needs no explanation beyond "Not sent". */
function getFailureReason(error: Error): string | undefined {
  return isConnectionError(error) ? undefined : getErrorMessage(error);
}

export function useSendMessage(enquiryId: string): MessageSender {
  const replaceScreen = useReplaceScreen();

  function moveToOpenThread(message: PendingMessage, openEnquiryId: string): void {
    appendToDraft(openEnquiryId, message.body);
    removePendingMessage(message.idempotencyKey);
    replaceScreen('EnquiryThread', { enquiryId: openEnquiryId });
  }

  const { mutate } = useMutation({
    // Mutations that share a scope run one at a time, which keeps a thread's messages in order.
    scope: { id: `messages:${enquiryId}` },
    mutationFn: ({ body, idempotencyKey }: PendingMessage) => createMessage(enquiryId, body, idempotencyKey),
    onSuccess: (sentMessage, { idempotencyKey }) => {
      cacheMessage(sentMessage);
      removePendingMessage(idempotencyKey);
    },
    onError: (error, message) => {
      if (hasErrorCode(error, 'duplicate_enquiry') && error.enquiryId) {
        moveToOpenThread(message, error.enquiryId);
        showErrorToast(error);
      } else {
        setPendingMessageStatus(message.idempotencyKey, 'failed', getFailureReason(error));
      }
    },
    onSettled: () => void invalidateEnquiries(enquiryId),
  });

  function sendMessage(body: string): void {
    const message: PendingMessage = { idempotencyKey: randomUUID(), enquiryId, body, status: 'sending' };
    addPendingMessage(message);
    mutate(message);
  }

  function retryMessage(message: PendingMessage): void {
    setPendingMessageStatus(message.idempotencyKey, 'sending');
    mutate(message);
  }

  return { sendMessage, retryMessage };
}
