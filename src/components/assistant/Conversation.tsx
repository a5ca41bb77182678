import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/app/ErrorState';
import type { AssistantRequest } from '@/hooks/assistant/useAskAssistant';
import { useAssistantTurns } from '@/hooks/assistant/useAssistantTurns';
import { spacing } from '@/theme';

import { AssistantIntro } from './AssistantIntro';
import type { AskProps } from './assistantProps';
import { PendingTurn } from './PendingTurn';
import { SearchDivider } from './SearchDivider';
import { ShortlistSkeleton } from './ShortlistSkeleton';
import { TurnList } from './TurnList';
import { TurnView } from './TurnView';

interface ConversationProps extends AskProps {
  pendingRequest: AssistantRequest | undefined;
  hasActiveSearch: boolean;
}

export function Conversation({
  pendingRequest,
  hasActiveSearch,
  ...askProps
}: ConversationProps): ReactElement {
  const { t } = useTranslation();
  const turnsQuery = useAssistantTurns();
  const turns = turnsQuery.data ?? [];
  const [latestTurn, ...earlierTurns] = turns;

  if (pendingRequest) {
    return (
      <TurnList earlierTurns={turns} {...askProps}>
        <PendingTurn key="pending" request={pendingRequest} />
      </TurnList>
    );
  }
  if (turnsQuery.isPending) {
    return (
      <View style={styles.skeleton}>
        <ShortlistSkeleton />
      </View>
    );
  }
  if (turnsQuery.isLoadingError) {
    return (
      <ErrorState title={t('assistant.loadError')} error={turnsQuery.error} onRetry={turnsQuery.refetch} />
    );
  }
  if (hasActiveSearch && latestTurn) {
    return (
      <TurnList earlierTurns={earlierTurns} {...askProps}>
        <TurnView key={latestTurn.id} turn={latestTurn} {...askProps} />
      </TurnList>
    );
  }
  return (
    <TurnList earlierTurns={turns} {...askProps}>
      <View key="intro">
        {latestTurn && <SearchDivider label={t('assistant.intro.historyHint')} />}
        <AssistantIntro {...askProps} />
      </View>
    </TurnList>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, overflow: 'hidden', paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
