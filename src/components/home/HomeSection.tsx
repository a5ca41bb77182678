import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { InlineButtonProps } from '@/components/ui/InlineButton';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { spacing } from '@/theme';

interface HomeSectionProps {
  title: string;
  action?: InlineButtonProps;
  children: ReactNode;
}

export function HomeSection({ title, action, children }: HomeSectionProps): ReactElement {
  return (
    <View role="region" aria-label={title}>
      <SectionHeader title={title} action={action} style={styles.header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.screen, paddingVertical: spacing.md },
});
