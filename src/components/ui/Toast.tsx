import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore, type ToastContent } from '@/store/toast.store';
import { colors, durationsMs, radii, shadows, spacing } from '@/theme';

import { InlineButton } from './InlineButton';
import { Typography } from './Typography';

const TAB_BAR_CLEARANCE = 56;

export function Toast({ message, action }: ToastContent): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomBarHeight = useToastStore((state) => state.bottomBarHeight);
  const bottom = insets.bottom + Math.max(TAB_BAR_CLEARANCE, bottomBarHeight) + spacing.xl;

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.container, { bottom }]}>
      <Animated.View entering={FadeInDown.duration(durationsMs.transition)} style={styles.toast}>
        <Typography role="status" variant="smallMedium" color="textOnPrimary" style={styles.message}>
          {message}
        </Typography>
        {action && <InlineButton label={action.label} color="accent" onPress={runAction} />}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceInverse,
    boxShadow: shadows.floating,
  },
  message: { flex: 1, minWidth: 0 },
});
