import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '@/api/errors';
import { ErrorNotice } from '@/components/app/ErrorNotice';
import { OfflineNotice } from '@/components/app/OfflineNotice';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii } from '@/theme';

/** The loading or error state of `query`, shown while the detail has only a card's summary. */
export function DetailLoadStatus({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();

  if (query.isPending) {
    return (
      <SkeletonGroup>
        <Skeleton height={64} radius={radii.field} />
      </SkeletonGroup>
    );
  }
  if (hasErrorCode(query.error, 'offline')) {
    return <OfflineNotice message={t('space.partialOffline')} />;
  }
  return (
    <ErrorNotice
      error={query.error}
      action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
    />
  );
}
