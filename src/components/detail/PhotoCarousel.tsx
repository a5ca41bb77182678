import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import type { Schema } from '@/api/types';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/theme';

import { PhotoCounter } from './PhotoCounter';

export const CAROUSEL_ASPECT_RATIO = 1.25;

/** A shorter horizontal movement belongs to the screen's vertical scroll. */
const SWIPE_THRESHOLD = 10;

interface PhotoCarouselProps {
  space: Schema<'SpaceSummary'>;
  photos: string[];
}

export function PhotoCarousel({ space, photos }: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const size = { width, height: width / CAROUSEL_ASPECT_RATIO };

  return (
    <View style={size}>
      {/* The card's photo is cached, so it shows through until the first full-size photo has loaded. */}
      <Photo path={space.cardPhotoUrl} style={StyleSheet.absoluteFill} />
      {photos.length > 0 && (
        <Carousel
          data={photos}
          loop={false}
          overscrollEnabled={false}
          style={size}
          onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])}
          onSnapToItem={setVisibleIndex}
          renderItem={({ item, index }) => (
            <Touchable
              aria-label={t('space.photo', { position: index + 1, photoCount: photos.length })}
              onPress={() =>
                navigation.navigate('Gallery', { spaceName: space.name, photos, initialIndex: index })
              }
            >
              <Photo path={item} style={[size, index === 0 && styles.firstPhoto]} />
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
