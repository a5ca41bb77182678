import { useEffect, type ReactElement } from 'react';
import { StyleSheet, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, radii } from '@/theme';

const MIN_OPACITY = 0.55;
const REPEAT_INDEFINITELY = -1;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

export function Skeleton({ width, height, radius = radii.small, style }: SkeletonProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (isMotionReduced) return undefined;
    opacity.set(
      withRepeat(withTiming(MIN_OPACITY, { duration: durationsMs.pulse }), REPEAT_INDEFINITELY, true),
    );
    return () => cancelAnimation(opacity);
  }, [isMotionReduced, opacity]);

  return <Animated.View style={[styles.block, { width, height, borderRadius: radius }, style, pulseStyle]} />;
}

const styles = StyleSheet.create({
  block: { backgroundColor: colors.skeleton },
});
