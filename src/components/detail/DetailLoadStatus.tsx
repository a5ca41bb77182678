import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessage';
import { hasErrorCode } from '@/api/errors';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { radii } from '@/theme';

/** Accounts for the missing sections while the detail shows only a card's summary. */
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
    return <Notice tone="neutral" icon="cloud-offline-outline" message={t('space.partialOffline')} />;
  }
  return (
    <Notice
      tone="danger"
      message={getErrorMessage(query.error)}
      action={{ label: t('common.tryAgain'), onPress: () => void query.refetch() }}
    />
  );
}
