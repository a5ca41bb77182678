import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/theme';

import { InlineButton, type InlineButtonProps } from './InlineButton';
import { TitleBlock } from './TitleBlock';

interface SectionHeaderProps {
  title: string;
  subtitle?: string;
  size?: 'regular' | 'small';
  action?: InlineButtonProps;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({
  title,
  subtitle,
  size = 'regular',
  action,
  trailing,
  style,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <TitleBlock
        title={title}
        subtitle={subtitle}
        variant={size === 'small' ? 'bodyStrong' : 'heading'}
        isHeading
      />
      {action && <InlineButton {...action} />}
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
