import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorState } from '@/components/app/ErrorState';
import { ReviewForm } from '@/components/reviews/ReviewForm';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useSpace } from '@/hooks/spaces/useSpace';
import type { RootScreenProps } from '@/navigation/routes';
import { radii, spacing } from '@/theme';

export function ReviewFormScreen({ route, navigation }: RootScreenProps<'ReviewForm'>): ReactElement {
  const { t } = useTranslation();
  const spaceQuery = useSpace(route.params.spaceId);

  return (
    <Screen>
      <ScreenHeader title={t('review.write')} onClose={navigation.goBack} />
      {spaceQuery.isPending && (
        <SkeletonGroup style={styles.skeletons}>
          <Skeleton height={76} radius={radii.card} />
          <Skeleton height={132} radius={radii.card} />
          <Skeleton height={104} radius={radii.field} />
        </SkeletonGroup>
      )}
      {spaceQuery.isLoadingError && (
        <ErrorState title={t('space.loadError')} error={spaceQuery.error} onRetry={spaceQuery.refetch} />
      )}
      {spaceQuery.data && <ReviewForm space={spaceQuery.data} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md, paddingHorizontal: spacing.screen, paddingTop: spacing.sm },
});
