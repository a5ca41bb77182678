import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { hideToast, useToastStore, type ToastContent } from '@/store/toast.store';
import { colors, durationsMs, radii, shadows, spacing } from '@/theme';

import { InlineButton } from './InlineButton';
import { Typography } from './Typography';

const TAB_BAR_OFFSET = 56;

/** Only `action` receives touches, so the controls beneath the toast stay usable. */
export function Toast({ message, action }: ToastContent): ReactElement {
  const insets = useSafeAreaInsets();
  const bottomBarHeight = useToastStore((state) => state.bottomBarHeight);
  const bottom = insets.bottom + Math.max(TAB_BAR_OFFSET, bottomBarHeight) + spacing.lg;

  function runAction(): void {
    hideToast();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.container, { bottom }]}
    >
      <Animated.View
        pointerEvents="box-none"
        entering={FadeInDown.duration(durationsMs.transition)}
        style={styles.toast}
      >
        <View pointerEvents="none" style={styles.message}>
          <Typography role="status" variant="smallMedium" color="textOnPrimary">
            {message}
          </Typography>
        </View>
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
  message: { flex: 1 },
});
