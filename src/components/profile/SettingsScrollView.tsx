import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/theme';

export function SettingsScrollView(props: ScrollViewProps): ReactElement {
  return <ScrollView tabIndex={0} contentContainerStyle={styles.content} {...props} />;
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, padding: spacing.screen },
});
