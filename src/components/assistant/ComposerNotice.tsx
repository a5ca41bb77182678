import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessage';
import { hasErrorCode } from '@/api/errors';
import { OfflineNotice } from '@/components/app/OfflineNotice';
import { Notice } from '@/components/ui/Notice';
import type { AskAssistant, SendRequest } from '@/hooks/assistant/useAskAssistant';

interface ComposerNoticeProps {
  isOffline: boolean;
  isLimitReached: boolean;
  failure: AskAssistant['failure'];
  onRetry: SendRequest;
}

/** Says why a request cannot be sent, or why the last one failed. */
export function ComposerNotice({
  isOffline,
  isLimitReached,
  failure,
  onRetry,
}: ComposerNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isOffline) {
    return <OfflineNotice message={t('assistant.composer.offline')} />;
  }
  if (isLimitReached) {
    return (
      <Notice
        tone="warning"
        icon="moon-outline"
        message={t('assistant.composer.limitReached')}
        action={{ label: t('assistant.composer.browse'), onPress: () => navigation.navigate('Results') }}
      />
    );
  }
  if (!failure) return null;

  const { request, error } = failure;
  const isUnavailable = hasErrorCode(
    error,
    'assistant_unavailable',
    'timeout',
    'unreachable',
    'internal_error',
  );
  // Failed text returns to the composer, whose send button retries it.
  const canRetry = request.inputMode === 'voice' && (isUnavailable || hasErrorCode(error, 'offline'));
  return (
    <Notice
      tone="danger"
      message={isUnavailable ? t('errors.codes.assistant_unavailable') : getErrorMessage(error)}
      action={
        canRetry ? { label: t('assistant.composer.retry'), onPress: () => onRetry(request) } : undefined
      }
    />
  );
}
