import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/app/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useComparedSpaces } from '@/hooks/compare/useComparedSpaces';

import { CompareSkeleton } from './CompareSkeleton';
import { CompareTable } from './CompareTable';

export function Comparison(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { spaces, isPending, loadingError, refetch } = useComparedSpaces();

  if (isPending) return <CompareSkeleton />;
  if (loadingError)
    return <ErrorState title={t('compare.loadError')} error={loadingError} onRetry={refetch} />;
  return (
    <>
      {isOffline && <Notice variant="banner" tone="neutral" message={t('space.enquireOffline')} />}
      <CompareTable spaces={spaces} />
    </>
  );
}
