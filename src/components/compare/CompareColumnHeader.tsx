import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { IconButton } from '@/components/ui/IconButton';
import { Photo } from '@/components/ui/Photo';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useOpenSpace } from '@/hooks/spaces/useOpenSpace';
import { removeFromCompareSet, replaceCompareSet, useCompareEntries } from '@/store/compare.store';
import { showToast } from '@/store/toast.store';
import { radii, spacing } from '@/theme';

export function CompareColumnHeader({ space }: { space: Schema<'SpaceSummary'> }): ReactElement {
  const { t } = useTranslation();
  const openSpace = useOpenSpace();
  const entries = useCompareEntries();

  function removeColumn(): void {
    removeFromCompareSet(space.id);
    showToast({
      message: t('compare.removed', { spaceName: space.name }),
      action: { label: t('common.undo'), onPress: () => replaceCompareSet(entries) },
    });
  }

  return (
    <View style={styles.header}>
      <Touchable onPress={() => openSpace(space)} style={styles.link}>
        <Photo path={space.cardPhotoUrl} style={styles.photo} />
        <Typography testID="compare-column-name" variant="smallStrong" numberOfLines={2}>
          {space.name}
        </Typography>
      </Touchable>
      <IconButton
        icon="close"
        accessibilityLabel={t('common.remove', { label: space.name })}
        variant="floating"
        size="tiny"
        onPress={removeColumn}
        style={styles.removeButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexGrow: 1 },
  link: { gap: 6 },
  photo: { height: 84, borderRadius: radii.field },
  removeButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
