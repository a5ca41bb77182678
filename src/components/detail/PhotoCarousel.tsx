import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';

import type { Schema } from '@/api/types';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/theme';

import { PhotoCounter } from './PhotoCounter';
import { PhotoPager, SWIPE_THRESHOLD } from './PhotoPager';

export const CAROUSEL_ASPECT_RATIO = 1.25;

interface PhotoCarouselProps {
  space: Schema<'SpaceSummary'>;
  photos: string[];
}

export function PhotoCarousel({ space, photos }: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const pressStartXRef = useRef(0);
  const size = { width, height: width / CAROUSEL_ASPECT_RATIO };

  function recordPressStart({ nativeEvent }: GestureResponderEvent): void {
    pressStartXRef.current = nativeEvent.pageX;
  }

  function openGallery({ nativeEvent }: GestureResponderEvent, initialIndex: number): void {
    // The photo moves with the pointer, so a swipe can also end as a press.
    const isSwipe = Math.abs(nativeEvent.pageX - pressStartXRef.current) > SWIPE_THRESHOLD;
    if (!isSwipe) navigation.navigate('Gallery', { spaceName: space.name, photos, initialIndex });
  }

  return (
    <View style={size}>
      {/* The card's photo is cached, so it shows through until the first full-size photo has loaded. */}
      <Photo path={space.cardPhotoUrl} style={StyleSheet.absoluteFill} />
      {photos.length > 0 && (
        <PhotoPager
          photos={photos}
          onIndexChange={setVisibleIndex}
          renderPhoto={({ item, index }) => (
            <Touchable
              aria-label={t('space.photo', { position: index + 1, photoCount: photos.length })}
              onPressIn={recordPressStart}
              onPress={(event) => openGallery(event, index)}
            >
              <Photo path={item} style={[size, styles.photo, index === 0 && styles.firstPhoto]} />
            </Touchable>
          )}
        />
      )}
      <LinearGradient colors={[colors.photoOverlay, colors.transparent]} style={styles.statusBarScrim} />
      <PhotoCounter index={visibleIndex} photoCount={photos.length} style={styles.counter} />
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { pointerEvents: 'none' },
  firstPhoto: { backgroundColor: colors.transparent },
  statusBarScrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: 88,
    opacity: 0.7,
    pointerEvents: 'none',
  },
  counter: { position: 'absolute', right: spacing.lg, bottom: radii.sheet + spacing.md },
});
