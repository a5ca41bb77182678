import { setDraft, useDraft } from '@/store/draft.store';
import { removePendingMessage, usePendingMessages } from '@/store/pendingMessage.store';

interface UnsentText {
  /** The thread's unconfirmed messages, then its draft. */
  unsentText: string;
  discardUnsentText: () => void;
}

export function useUnsentText(enquiryId = ''): UnsentText {
  const pendingMessages = usePendingMessages(enquiryId);
  const draft = useDraft(enquiryId);

  function discardUnsentText(): void {
    for (const { idempotencyKey } of pendingMessages) removePendingMessage(idempotencyKey);
    setDraft(enquiryId, '');
  }

  const paragraphs = [...pendingMessages.map(({ body }) => body), draft];
  return { unsentText: paragraphs.join('\n\n').trim(), discardUnsentText };
}
