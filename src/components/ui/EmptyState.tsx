import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { ArchIllustration } from './ArchIllustration';
import { Button, type ButtonProps } from './Button';
import type { IconName } from './Icon';
import { Typography } from './Typography';

interface EmptyStateProps {
  icon: IconName;
  badgeIcon?: IconName;
  title: string;
  message: string;
  primaryAction?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** Further actions, between the primary and the secondary one. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  badgeIcon,
  title,
  message,
  primaryAction,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <View style={styles.topSpacer} />
      <ArchIllustration icon={icon} badgeIcon={badgeIcon} />
      <Typography variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </Typography>
      <Typography color="textSecondary" align="center">
        {message}
      </Typography>
      <View style={styles.actions}>
        {primaryAction && <Button {...primaryAction} />}
        {children}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
      <View style={styles.bottomSpacer} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.xxxl, paddingVertical: spacing.xl },
  topSpacer: { flexGrow: 1 },
  bottomSpacer: { flexGrow: 2 },
  title: { marginTop: spacing.xxl, marginBottom: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.xl },
});
