import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { setBottomBarHeight } from '@/store/toast.store';
import { colors, spacing } from '@/theme';

import { BottomInset } from './BottomInset';

export interface BottomBarProps {
  children: ReactNode;
  variant?: 'surface' | 'plain';
  /** Applies to the container of `children`. */
  style?: StyleProp<ViewStyle>;
}

export function BottomBar({ children, variant = 'surface', style }: BottomBarProps): ReactElement {
  const isFocused = useIsFocused();
  const [contentHeight, setContentHeight] = useState(0);

  useEffect(() => {
    if (!isFocused) return undefined;
    setBottomBarHeight(contentHeight);
    return () => setBottomBarHeight(0);
  }, [isFocused, contentHeight]);

  return (
    <View style={variant === 'surface' && styles.surface}>
      <View
        style={[styles.content, style]}
        onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
      <BottomInset />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.border },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingTop: spacing.md },
});
