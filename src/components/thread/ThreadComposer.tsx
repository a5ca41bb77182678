import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import type { Schema } from '@/api/types';
import { BottomBar } from '@/components/ui/BottomBar';
import { Composer } from '@/components/ui/Composer';
import { Typography } from '@/components/ui/Typography';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useSendMessage } from '@/hooks/thread/useSendMessage';
import { appendToDraft, setDraft, useDraft } from '@/store/draft.store';

import { QuickReplies } from './QuickReplies';

const MAX_MESSAGE_LENGTH = 2000;

interface ThreadComposerProps {
  enquiry: Schema<'Enquiry'>;
  onSend: () => void;
}

export function ThreadComposer({ enquiry, onSend }: ThreadComposerProps): ReactElement {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const draft = useDraft(enquiry.id);
  const isOffline = useIsOffline();
  const { sendMessage } = useSendMessage(enquiry.id);

  function insertQuickReply(text: string): void {
    appendToDraft(enquiry.id, text);
    inputRef.current?.focus();
  }

  function sendDraft(body: string): void {
    sendMessage(body);
    setDraft(enquiry.id, '');
    onSend();
  }

  return (
    <BottomBar>
      {enquiry.viewerRole === 'operator' && <QuickReplies enquiry={enquiry} onSelect={insertQuickReply} />}
      {(isOffline || enquiry.status === 'closed') && (
        <Typography variant="caption" color="textSecondary" align="center">
          {t(isOffline ? 'thread.hints.offline' : 'thread.hints.reopen')}
        </Typography>
      )}
      <Composer
        ref={inputRef}
        value={draft}
        onChangeText={(text) => setDraft(enquiry.id, text)}
        onSend={sendDraft}
        placeholder={t(`thread.placeholder.${enquiry.viewerRole}`)}
        characterLimit={MAX_MESSAGE_LENGTH}
        isSendDisabled={isOffline}
      />
    </BottomBar>
  );
}
