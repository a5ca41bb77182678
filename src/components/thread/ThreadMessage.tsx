import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { ChatBubble } from '@/components/ui/ChatBubble';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { formatTime } from '@/utils/date';

interface ThreadMessageProps {
  message: Schema<'EnquiryMessage'>;
  counterpartName: string;
  isOwn: boolean;
  isSeen: boolean;
  showsTime: boolean;
}

export function ThreadMessage({
  message,
  counterpartName,
  isOwn,
  isSeen,
  showsTime,
}: ThreadMessageProps): ReactElement {
  const { t } = useTranslation();
  const time = formatTime(message.createdAt);

  return (
    <View testID="thread-message" style={styles.message}>
      <ChatBubble
        text={message.body}
        direction={isOwn ? 'outgoing' : 'incoming'}
        counterpartName={counterpartName}
      />
      {showsTime && (
        <View style={[styles.footer, isOwn && styles.ownFooter]}>
          <Typography variant="caption" color="textSecondary">
            {isSeen ? t('thread.seen', { time }) : time}
          </Typography>
          {isSeen && <Icon name="checkmark-done" size={14} color="success" />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { paddingTop: spacing.xs },
  footer: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  ownFooter: { justifyContent: 'flex-end' },
});
