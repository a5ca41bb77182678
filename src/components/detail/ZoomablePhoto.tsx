import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { Photo } from '@/components/ui/Photo';
import { colors, durationsMs } from '@/theme';

const MAX_SCALE = 4;

interface ZoomablePhotoProps {
  path: string;
  accessibilityLabel: string;
}

/** Magnifies around the fingers during a pinch, and returns to fit on release. */
export function ZoomablePhoto({ path, accessibilityLabel }: ZoomablePhotoProps): ReactElement {
  const scale = useSharedValue(1);
  const origin = useSharedValue('0px 0px');
  const zoomStyle = useAnimatedStyle(() => ({
    transformOrigin: origin.get(),
    transform: [{ scale: scale.get() }],
  }));

  const pinchGesture = Gesture.Pinch()
    .onStart(({ focalX, focalY }) => origin.set(`${Math.round(focalX)}px ${Math.round(focalY)}px`))
    .onUpdate((event) => scale.set(clamp(event.scale, 1, MAX_SCALE)))
    .onFinalize(() => scale.set(withTiming(1, { duration: durationsMs.transition })));

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={styles.fill}>
        <Animated.View style={[styles.fill, zoomStyle]}>
          <Photo
            path={path}
            accessibilityLabel={accessibilityLabel}
            contentFit="contain"
            style={styles.photo}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  photo: { flex: 1, backgroundColor: colors.transparent, pointerEvents: 'none' },
});
