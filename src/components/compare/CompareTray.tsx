import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { InlineButton } from '@/components/ui/InlineButton';
import { Photo } from '@/components/ui/Photo';
import { Typography } from '@/components/ui/Typography';
import {
  MAX_COMPARE_COUNT,
  MIN_COMPARE_COUNT,
  replaceCompareSet,
  useCompareEntries,
} from '@/store/compare.store';
import { showToast } from '@/store/toast.store';
import { colors, radii, sizes } from '@/theme';

export function CompareTray(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useCompareEntries();

  function clearSelection(): void {
    replaceCompareSet([]);
    showToast({
      message: t('compare.cleared'),
      action: { label: t('common.undo'), onPress: () => replaceCompareSet(entries) },
    });
  }

  if (entries.length === 0) return null;
  return (
    <BottomBar style={styles.tray}>
      <View style={styles.thumbnails}>
        {entries.map(({ id, name, cardPhotoUrl }, index) => (
          <View key={id} style={index < entries.length - 1 && styles.shrinkingSlot}>
            <Photo path={cardPhotoUrl} accessibilityLabel={name} style={styles.thumbnail} />
          </View>
        ))}
      </View>
      <View style={styles.status}>
        <Typography variant="small" color="textSecondary" aria-live="polite">
          {t('compare.selectedCount', { selectedCount: entries.length, maxCount: MAX_COMPARE_COUNT })}
        </Typography>
        <InlineButton
          label={t('common.clear')}
          accessibilityLabel={t('compare.clear')}
          onPress={clearSelection}
        />
      </View>
      <Button
        label={t('compare.title')}
        size="small"
        isDisabled={entries.length < MIN_COMPARE_COUNT}
        onPress={() => navigation.navigate('Compare')}
      />
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  tray: { flexDirection: 'row', alignItems: 'center' },
  thumbnails: { flexDirection: 'row', flexShrink: 1 },
  // A thumbnail overflows its shrunken slot, so the thumbnails overlap on a narrow screen.
  shrinkingSlot: { flexShrink: 1 },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.field,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  status: { flexGrow: 1, alignItems: 'flex-start' },
});
