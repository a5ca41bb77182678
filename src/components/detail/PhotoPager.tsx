import type { ReactElement, Ref } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Easing, useSharedValue, withTiming } from 'react-native-reanimated';
import {
  Carousel,
  type CarouselPanGesture,
  type CarouselRef,
  type CarouselRenderItem,
} from 'react-native-reanimated-carousel';

import { durationsMs } from '@/theme';

export const SWIPE_THRESHOLD = 10;

/** In points per second. */
const MIN_FLING_VELOCITY = 100;
const SNAP_TIMING = { duration: durationsMs.transition, easing: Easing.out(Easing.cubic) };

interface PhotoPagerProps {
  ref?: Ref<CarouselRef>;
  photos: string[];
  initialIndex?: number;
  renderPhoto: CarouselRenderItem<string>;
  onIndexChange: (index: number) => void;
}

/** Fills its parent, and moves by at most one photo per swipe. */
export function PhotoPager({
  ref,
  photos,
  initialIndex = 0,
  renderPhoto,
  onIndexChange,
}: PhotoPagerProps): ReactElement {
  const { width } = useWindowDimensions();
  const progress = useSharedValue(initialIndex);
  const scrollOffset = useSharedValue(-initialIndex * width);

  // The `page` snap mode undoes even a long drag that ends at rest, and `nearest` lets a fling skip photos.
  function snapSlowRelease({ velocityX }: { velocityX: number }): void {
    'worklet';
    if (Math.abs(velocityX) >= MIN_FLING_VELOCITY) return;
    const nearestIndex = Math.round(progress.get());
    scrollOffset.set(withTiming(-nearestIndex * width, SNAP_TIMING));
  }

  function configurePan(gesture: CarouselPanGesture): void {
    // Leaves a vertical drag to the screen's scroll view, and a second finger to a pinch.
    gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD]).maxPointers(1);
    gesture.config.touchAction = 'pan-y';
    gesture.onEnd(snapSlowRelease);
  }

  return (
    <Carousel
      ref={ref}
      data={photos}
      defaultIndex={initialIndex}
      itemSize={width}
      loop={false}
      overscrollEnabled={false}
      snapMode="page"
      animation={{ type: 'timing', ...SNAP_TIMING }}
      progress={progress}
      scrollOffsetValue={scrollOffset}
      renderItem={renderPhoto}
      onConfigurePanGesture={configurePan}
      onProgressChange={(position) => onIndexChange(Math.round(position))}
      style={styles.fill}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
