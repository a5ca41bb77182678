import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatBubble } from '@/components/ui/ChatBubble';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import type { AssistantRequest } from '@/hooks/assistant/useAskAssistant';
import { spacing } from '@/theme';

import { ShortlistSkeleton } from './ShortlistSkeleton';

export function PendingTurn({ request }: { request: AssistantRequest }): ReactElement {
  const { t } = useTranslation();
  const text = request.inputMode === 'text' ? request.text : t('assistant.voice.request');

  return (
    <View style={styles.turn}>
      <ChatBubble direction="outgoing" text={text} isPending={request.inputMode === 'voice'} />
      <View style={styles.status}>
        <Icon name="sparkles" size={18} color="accent" />
        <Typography color="textSecondary" aria-live="polite">
          {t('assistant.pending')}
        </Typography>
      </View>
      <ShortlistSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  turn: { gap: spacing.md },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
