import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatBubble } from '@/components/ui/ChatBubble';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useSendMessage } from '@/hooks/thread/useSendMessage';
import { addPendingMessage, removePendingMessage, type PendingMessage } from '@/store/pendingMessage.store';
import { showToast } from '@/store/toast.store';
import { spacing } from '@/theme';

export function PendingThreadMessage({ message }: { message: PendingMessage }): ReactElement {
  const { t } = useTranslation();
  const { retryMessage } = useSendMessage(message.enquiryId);
  const hasFailed = message.status === 'failed';

  function discardMessage(): void {
    removePendingMessage(message.idempotencyKey);
    showToast({
      message: t('thread.pending.discarded'),
      action: { label: t('common.undo'), onPress: () => addPendingMessage(message) },
    });
  }

  return (
    <View style={styles.message}>
      <Touchable disabled={!hasFailed} onPress={() => retryMessage(message)}>
        <ChatBubble text={message.body} direction="outgoing" isPending />
        <View style={styles.status}>
          {hasFailed && <Icon name="alert-circle" size={14} color="danger" />}
          <Typography variant="caption" color={hasFailed ? 'danger' : 'textSecondary'} aria-live="polite">
            {t(`thread.pending.${message.status}`)}
          </Typography>
        </View>
        {message.failureReason !== undefined && (
          <Typography variant="caption" color="textSecondary" align="right">
            {message.failureReason}
          </Typography>
        )}
      </Touchable>
      {hasFailed && (
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          accessibilityLabel={t('thread.pending.discard')}
          onPress={discardMessage}
          style={styles.discardButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.xs },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingTop: spacing.xs,
  },
  // Fits in the margin that a bubble's maximum width leaves.
  discardButton: { position: 'absolute', top: spacing.xs, left: 0 },
});
