import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '@/theme';

interface DividerProps {
  /** Text shown at the centre of the line. */
  children?: ReactElement;
  style?: StyleProp<ViewStyle>;
}

export function Divider({ children, style }: DividerProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <View style={styles.line} />
      {children}
      {children && <View style={styles.line} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
});
