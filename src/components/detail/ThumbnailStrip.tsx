import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { colors, radii, spacing } from '@/theme';

interface ThumbnailStripProps {
  photos: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function ThumbnailStrip({ photos, selectedIndex, onSelect }: ThumbnailStripProps): ReactElement {
  const { t } = useTranslation();

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo, index) => (
        <Touchable
          key={photo}
          role="radio"
          aria-label={t('space.showPhoto', { position: index + 1 })}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
          style={[styles.thumbnail, index === selectedIndex && styles.selected]}
        >
          <Photo path={photo} style={styles.photo} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.lg },
  thumbnail: { padding: 2, borderWidth: 2, borderRadius: radii.field, borderColor: colors.transparent },
  selected: { borderColor: colors.accent },
  photo: { width: 46, height: 46, borderRadius: radii.small },
});
