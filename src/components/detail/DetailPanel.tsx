import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/theme';

/** Holds the detail's sections, and overlaps the bottom edge of the photo above it. */
export function DetailPanel({ children }: PropsWithChildren): ReactElement {
  return <View style={styles.panel}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.xl,
    marginTop: -radii.sheet,
    padding: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
});
