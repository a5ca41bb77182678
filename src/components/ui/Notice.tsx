import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { useErrorAnnouncement } from '@/hooks/ui/useErrorAnnouncement';
import { radii, spacing, tones, type Tone } from '@/theme';

import { Icon, type IconName } from './Icon';
import { InlineButton, type InlineButtonProps } from './InlineButton';
import { Typography } from './Typography';

export interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: InlineButtonProps;
  /** `banner` is a full-width strip with square corners. */
  variant?: 'inline' | 'banner';
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  message,
  tone = 'brand',
  icon,
  action,
  variant = 'inline',
  style,
}: NoticeProps): ReactElement {
  const { text, fill } = tones[tone];
  const isError = tone === 'danger';
  const defaultIcon = isError ? 'alert-circle-outline' : 'information-circle-outline';

  useErrorAnnouncement(isError ? message : undefined);

  return (
    <View style={[styles.notice, styles[variant], { backgroundColor: fill }, style]}>
      <Icon name={icon ?? defaultIcon} size={variant === 'banner' ? 18 : 20} color={text} />
      <Typography
        variant="small"
        color={tone === 'brand' ? 'text' : text}
        role={isError ? 'alert' : undefined}
        aria-live="polite"
        style={styles.message}
      >
        {message}
      </Typography>
      {action && <InlineButton color={text} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center' },
  inline: { gap: spacing.md, paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.field },
  banner: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
  message: { flex: 1 },
});
