import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

import { Typography } from './Typography';

interface ChatBubbleProps {
  text: string;
  direction: 'incoming' | 'outgoing';
  /** Read by screen readers before an incoming `text`. */
  counterpartName?: string;
  /** Mutes an outgoing bubble that the server has not confirmed. */
  isPending?: boolean;
}

export function ChatBubble({
  text,
  direction,
  counterpartName = '',
  isPending = false,
}: ChatBubbleProps): ReactElement {
  const { t } = useTranslation();
  const label =
    direction === 'outgoing'
      ? t('common.ownMessage', { body: text })
      : t('common.counterpartMessage', { name: counterpartName, body: text });

  return (
    <View
      accessible={!isPending}
      role="group"
      aria-label={label}
      style={[styles.bubble, styles[direction], isPending && styles.pending]}
    >
      {/* On Android selectable text consumes taps, which a pending bubble's retry control needs. */}
      <Typography color={direction === 'outgoing' ? 'textOnPrimary' : 'text'} selectable={!isPending}>
        {text}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '82%', paddingHorizontal: 14, paddingVertical: 10, borderRadius: radii.card },
  incoming: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  outgoing: { alignSelf: 'flex-end', borderBottomRightRadius: spacing.xs, backgroundColor: colors.primary },
  pending: { backgroundColor: colors.primaryMuted },
});
