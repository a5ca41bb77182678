import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isUnknownIdError } from '@/api/errors';
import { ErrorState } from '@/components/app/ErrorState';
import { SpaceDetailSkeleton } from '@/components/detail/SpaceDetailSkeleton';
import { SpaceDetailView } from '@/components/detail/SpaceDetailView';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useCachedSpaceSummary, useSpace } from '@/hooks/spaces/useSpace';
import type { RootScreenProps } from '@/navigation/routes';

export function SpaceDetailScreen({ route, navigation }: RootScreenProps<'SpaceDetail'>): ReactElement {
  const { t } = useTranslation();
  const detailQuery = useSpace(route.params.spaceId);
  const summary = useCachedSpaceSummary(route.params.spaceId);

  const space = detailQuery.data ?? summary;
  const isNotFound = isUnknownIdError(detailQuery.error);

  if (space && !isNotFound) return <SpaceDetailView key={space.id} space={space} detailQuery={detailQuery} />;
  if (detailQuery.isPending) return <SpaceDetailSkeleton />;
  return (
    <Screen>
      <ScreenHeader onBack={navigation.goBack} />
      {isNotFound ? (
        <EmptyState
          icon="business"
          badgeIcon="help"
          title={t('space.notFound.title')}
          message={t('space.notFound.message')}
          primaryAction={{ label: t('space.browse'), onPress: navigation.goBack }}
        />
      ) : (
        <ErrorState title={t('space.loadError')} error={detailQuery.error} onRetry={detailQuery.refetch} />
      )}
    </Screen>
  );
}
