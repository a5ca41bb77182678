import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { LargeTitle } from '@/components/ui/LargeTitle';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useAskAssistant } from '@/hooks/assistant/useAskAssistant';
import { useRemainingTurnCount } from '@/hooks/assistant/useAssistantTurns';
import { startNewSearch, useTurnContext } from '@/store/assistant.store';
import { spacing } from '@/theme';

import { AssistantComposer } from './AssistantComposer';
import { ComposerNotice } from './ComposerNotice';
import { Conversation } from './Conversation';

export function AssistantChat(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const remainingTurnCount = useRemainingTurnCount();
  const hasActiveSearch = useTurnContext().previousTurnId !== undefined;
  const { sendRequest, pendingRequest, failure, clearFailure } = useAskAssistant();

  const isLimitReached = remainingTurnCount === 0;
  const canAsk = !isOffline && !isLimitReached && !pendingRequest;

  function resetSearch(): void {
    clearFailure();
    startNewSearch();
  }

  return (
    <>
      <LargeTitle
        title={t('assistant.title')}
        subtitle={
          remainingTurnCount === undefined
            ? undefined
            : t('assistant.remainingTurns', { count: remainingTurnCount })
        }
        trailing={
          hasActiveSearch && (
            <Chip
              icon="add"
              label={t('assistant.newSearch')}
              isDisabled={Boolean(pendingRequest)}
              onPress={resetSearch}
            />
          )
        }
      />
      <Conversation
        pendingRequest={pendingRequest}
        hasActiveSearch={hasActiveSearch}
        canAsk={canAsk}
        onAsk={sendRequest}
      />
      <View style={styles.footer}>
        <ComposerNotice
          isOffline={isOffline}
          isLimitReached={isLimitReached}
          failure={failure}
          onRetry={sendRequest}
        />
        <AssistantComposer canAsk={canAsk} onAsk={sendRequest} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
