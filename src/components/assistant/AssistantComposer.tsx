import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/ui/Composer';
import { Notice } from '@/components/ui/Notice';
import { ASSISTANT_DRAFT_KEY } from '@/hooks/assistant/useAskAssistant';
import { useVoiceRecorder } from '@/hooks/assistant/useVoiceRecorder';
import { setDraft, useDraft } from '@/store/draft.store';

import type { AskProps } from './assistantProps';
import { MicrophoneButton } from './MicrophoneButton';
import { RecordingMeter } from './RecordingMeter';

const MAX_TEXT_LENGTH = 500;

export function AssistantComposer({ canAsk, onAsk }: AskProps): ReactElement {
  const { t } = useTranslation();
  const draft = useDraft(ASSISTANT_DRAFT_KEY);
  const recorder = useVoiceRecorder((clip) => onAsk({ inputMode: 'voice', clip }));
  const { isAvailable, recording, notice } = recorder;

  function changeText(text: string): void {
    recorder.clearNotice();
    setDraft(ASSISTANT_DRAFT_KEY, text);
  }

  function sendText(text: string): void {
    setDraft(ASSISTANT_DRAFT_KEY, '');
    onAsk({ inputMode: 'text', text });
  }

  return (
    <>
      {notice && (
        <Notice
          icon={isAvailable ? 'mic-outline' : 'mic-off-outline'}
          message={t(`assistant.voice.notices.${notice}`)}
        />
      )}
      <Composer
        value={draft}
        onChangeText={changeText}
        onSend={sendText}
        placeholder={t(
          isAvailable ? 'assistant.composer.placeholder' : 'assistant.composer.textOnlyPlaceholder',
        )}
        characterLimit={MAX_TEXT_LENGTH}
        isSendDisabled={!canAsk}
        inputBackground="surface"
        inputReplacement={
          recording && <RecordingMeter recording={recording} onCancel={recorder.cancelRecording} />
        }
        emptyAction={
          isAvailable && <MicrophoneButton recorder={recorder} isDisabled={!canAsk && !recording} />
        }
      />
    </>
  );
}
