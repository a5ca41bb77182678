import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii, spacing } from '@/theme';

import { DetailPanel } from './DetailPanel';
import { CAROUSEL_ASPECT_RATIO } from './PhotoCarousel';

export function SpaceDetailSkeleton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();

  return (
    <Screen edges={[]}>
      <SkeletonGroup style={styles.group}>
        <Skeleton radius={0} style={styles.photo} />
        <DetailPanel>
          <View style={styles.stack}>
            <Skeleton width="60%" height={24} />
            <Skeleton width="85%" height={14} />
            <View style={styles.tiles}>
              <Skeleton radius={radii.field} style={styles.tile} />
              <Skeleton radius={radii.field} style={styles.tile} />
              <Skeleton radius={radii.field} style={styles.tile} />
            </View>
          </View>
          <View style={styles.stack}>
            <Skeleton width="25%" height={22} />
            <Skeleton height={64} radius={radii.field} />
            <Skeleton height={64} radius={radii.field} />
          </View>
        </DetailPanel>
      </SkeletonGroup>
      <IconButton
        icon="chevron-back"
        accessibilityLabel={t('common.back')}
        variant="floating"
        onPress={navigation.goBack}
        style={[styles.backButton, { top }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  group: { flex: 1, overflow: 'hidden' },
  photo: { aspectRatio: CAROUSEL_ASPECT_RATIO },
  stack: { gap: spacing.md },
  tiles: { flexDirection: 'row', gap: spacing.sm },
  tile: { flex: 1, height: 80 },
  backButton: { position: 'absolute', left: spacing.md, marginTop: 6 },
});
