import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useErrorAnnouncement } from '@/hooks/ui/useErrorAnnouncement';
import { spacing } from '@/theme';

import { Icon } from './Icon';
import { Typography } from './Typography';

interface FieldErrorProps {
  message?: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement | null {
  useErrorAnnouncement(message);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="alert-circle" size={15} color="danger" />
      </View>
      <Typography variant="small" color="danger" style={styles.message}>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  icon: { paddingTop: 2 },
  message: { flex: 1 },
});
