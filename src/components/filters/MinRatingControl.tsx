import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { formatRating } from '@/utils/rating';

const MIN_RATINGS = [3.5, 4, 4.5];

interface MinRatingControlProps {
  value: number | undefined;
  onChange: (minRating: number | undefined) => void;
}

export function MinRatingControl({ value, onChange }: MinRatingControlProps): ReactElement {
  const { t } = useTranslation();
  const ratingOptions = MIN_RATINGS.map((rating) => ({
    value: rating,
    label: t('discovery.filters.ratingOption', { rating: formatRating(rating) }),
  }));

  return (
    <SegmentedControl
      isFullWidth
      accessibilityLabel={t('discovery.filters.minRating')}
      options={[{ value: undefined, label: t('discovery.filters.any') }, ...ratingOptions]}
      value={value}
      onChange={onChange}
    />
  );
}
