import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { colors, radii, spacing } from '@/theme';

interface PhotoCounterProps {
  index: number;
  photoCount: number;
  style?: StyleProp<ViewStyle>;
}

export function PhotoCounter({ index, photoCount, style }: PhotoCounterProps): ReactElement | null {
  const { t } = useTranslation();

  if (photoCount < 2) return null;
  return (
    <View style={[styles.counter, style]}>
      <Typography variant="captionStrong" color="textOnPrimary" aria-live="polite">
        {t('space.photoCounter', { position: index + 1, photoCount })}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  counter: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.photoOverlay,
    pointerEvents: 'none',
  },
});
