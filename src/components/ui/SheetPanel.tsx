import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { colors, durationsMs, radii, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { TitleBlock } from './TitleBlock';

const DISMISS_DISTANCE = 96;
const DISMISS_VELOCITY = 900;
const SLIDE_TIMING = { duration: durationsMs.transition };

export interface SheetPanelProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The sliding surface of a BottomSheet. Dragging its header down calls `onClose`. */
export function SheetPanel({ isVisible, title, onClose, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const hiddenOffset = useWindowDimensions().height / 2;
  const slideOffset = useSharedValue(hiddenOffset);
  const dragOffset = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: slideOffset.get() + dragOffset.get() }],
  }));

  useEffect(() => {
    slideOffset.set(withTiming(isVisible ? 0 : hiddenOffset, SLIDE_TIMING));
  }, [isVisible, hiddenOffset, slideOffset]);

  const dragGesture = Gesture.Pan()
    .withTestId('sheet-drag')
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => dragOffset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) scheduleOnRN(onClose);
      dragOffset.set(withTiming(0, SLIDE_TIMING));
    });

  return (
    <Animated.View onAccessibilityEscape={onClose} style={[styles.panel, slideStyle]}>
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <TitleBlock title={title} variant="title" isHeading />
            <IconButton icon="close" accessibilityLabel={t('common.dismiss')} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.screen,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
