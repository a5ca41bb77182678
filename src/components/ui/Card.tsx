import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radii, shadows, spacing } from '@/theme';

interface CardProps extends ViewProps {
  variant?: 'elevated' | 'outlined';
}

export function Card({ variant = 'elevated', style, ...viewProps }: CardProps): ReactElement {
  return <View style={[styles.card, styles[variant], style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, backgroundColor: colors.surface },
  elevated: { borderRadius: radii.card, boxShadow: shadows.card },
  outlined: { borderRadius: radii.field, borderWidth: 1, borderColor: colors.border },
});
