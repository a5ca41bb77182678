import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CarouselRef } from 'react-native-reanimated-carousel';

import { PhotoCounter } from '@/components/detail/PhotoCounter';
import { PhotoPager } from '@/components/detail/PhotoPager';
import { ThumbnailStrip } from '@/components/detail/ThumbnailStrip';
import { ZoomablePhoto } from '@/components/detail/ZoomablePhoto';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Typography } from '@/components/ui/Typography';
import type { RootScreenProps } from '@/navigation/routes';
import { spacing } from '@/theme';

export function GalleryScreen({ route, navigation }: RootScreenProps<'Gallery'>): ReactElement {
  const { spaceName, photos, initialIndex } = route.params;
  const { t } = useTranslation();
  const carouselRef = useRef<CarouselRef>(null);
  const [visibleIndex, setVisibleIndex] = useState(initialIndex);

  function showPhoto(index: number): void {
    setVisibleIndex(index);
    carouselRef.current?.scrollTo({ index, animated: false });
  }

  return (
    <Screen background="photoViewer" statusBarStyle="light" edges={['top', 'bottom']}>
      <View style={styles.header}>
        <IconButton
          icon="close"
          accessibilityLabel={t('common.close')}
          variant="onPrimary"
          onPress={navigation.goBack}
        />
        <Typography
          variant="bodyStrong"
          color="textOnPrimary"
          role="heading"
          numberOfLines={1}
          style={styles.fill}
        >
          {spaceName}
        </Typography>
        <PhotoCounter index={visibleIndex} photoCount={photos.length} />
      </View>
      <PhotoPager
        ref={carouselRef}
        photos={photos}
        initialIndex={initialIndex}
        onIndexChange={setVisibleIndex}
        renderPhoto={({ item, index }) => (
          <ZoomablePhoto
            path={item}
            accessibilityLabel={t('space.photo', { position: index + 1, photoCount: photos.length })}
          />
        )}
      />
      <ThumbnailStrip photos={photos} selectedIndex={visibleIndex} onSelect={showPhoto} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
  },
  fill: { flex: 1 },
});
