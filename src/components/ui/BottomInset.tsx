import type { ReactElement } from 'react';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/theme';

const MIN_HEIGHT = spacing.md;

/** A spacer that clears the home bar, and shrinks as the keyboard covers it. */
export function BottomInset(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const { progress } = useReanimatedKeyboardAnimation();

  const expandedHeight = bottom + spacing.xs;
  const animatedStyle = useAnimatedStyle(() => ({
    height: Math.max(MIN_HEIGHT, expandedHeight * (1 - progress.get())),
  }));

  return <Animated.View style={animatedStyle} />;
}
