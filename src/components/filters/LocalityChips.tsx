import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '@/api/errorMessage';
import { RetryNotice } from '@/components/app/RetryNotice';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { SkeletonGroup } from '@/components/ui/SkeletonGroup';
import { useLocalities } from '@/hooks/cities/useCities';
import { useSelectedCity } from '@/store/search.store';
import { radii, sizes } from '@/theme';

import { ChipGroup } from './ChipGroup';

interface LocalityChipsProps {
  selectedValues: string[];
  onChange: (localities: string[]) => void;
}

export function LocalityChips({ selectedValues, onChange }: LocalityChipsProps): ReactElement {
  const { t } = useTranslation();
  const city = useSelectedCity();
  const localitiesQuery = useLocalities(city.id);

  if (localitiesQuery.isPending) {
    return (
      <SkeletonGroup>
        <Skeleton height={sizes.chip} radius={radii.pill} />
      </SkeletonGroup>
    );
  }
  if (localitiesQuery.isLoadingError) {
    return <RetryNotice message={getErrorMessage(localitiesQuery.error)} onRetry={localitiesQuery.refetch} />;
  }

  const localityNames = localitiesQuery.data.map(({ name }) => name);
  if (localityNames.length === 0)
    return <Notice tone="neutral" message={t('discovery.empty.cityTitle', { city: city.name })} />;
  return <ChipGroup options={localityNames} selectedValues={selectedValues} onChange={onChange} />;
}
