import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { usePlan } from '@/store/search.store';
import { spacing } from '@/theme';
import { hasBestValue, type RankedRow } from '@/utils/compare/bestValue';
import { formatInr } from '@/utils/currency';
import { describePriceBasis, getGstLabel } from '@/utils/spaces/priceLabels';
import { getAmenityLabel } from '@/utils/spaces/spaceLabels';

/** A larger amount does not fit a column in the heading size. */
const MAX_HEADING_AMOUNT_INR = 999_999;

interface CellProps {
  space: Schema<'SpaceSummary'>;
}

interface RankedCellProps extends CellProps {
  spaces: Schema<'SpaceSummary'>[];
  row: RankedRow;
  children: ReactNode;
}

function MissingValue({ reason }: { reason?: string }): ReactElement {
  const { t } = useTranslation();

  return (
    <Typography variant="small" color="textSecondary">
      {reason ?? t('compare.noValue')}
    </Typography>
  );
}

function getPriceUnit({ isPerSeat, seats }: Schema<'MatchedOption'>): 'seat' | 'office' | 'address' {
  if (isPerSeat) return 'seat';
  return seats > 1 ? 'office' : 'address';
}

export function PriceCell({ space }: CellProps): ReactElement {
  const { t } = useTranslation();
  const plan = usePlan();
  const option = space.matchedOption;

  if (space.status === 'paused') return <MissingValue reason={t('space.unavailable')} />;
  if (!option) return <MissingValue reason={t(`discovery.price.noOption.${plan}`)} />;
  return (
    <>
      <Typography variant="smallStrong">
        {formatInr(option.priceInr)}{' '}
        <Typography variant="small" color="textSecondary">
          {t(`discovery.price.units.${getPriceUnit(option)}`)}
        </Typography>
      </Typography>
      <Typography variant="caption" color="textSecondary">
        {getGstLabel(option.gstIncluded)}
      </Typography>
    </>
  );
}

export function TotalCell({ space }: CellProps): ReactElement {
  const option = space.matchedOption;

  if (!option || space.status === 'paused') return <MissingValue />;
  if (option.teamTotalWithGstInr === null) return <MissingValue reason={describePriceBasis(option)} />;
  return (
    <Typography
      variant={option.teamTotalWithGstInr > MAX_HEADING_AMOUNT_INR ? 'bodyStrong' : 'heading'}
      color="primary"
    >
      {formatInr(option.teamTotalWithGstInr)}
    </Typography>
  );
}

export function AmenityCell({ space, amenity }: CellProps & { amenity: Schema<'Amenity'> }): ReactElement {
  const { t } = useTranslation();
  const isIncluded = space.amenities.includes(amenity);
  const label = t(isIncluded ? 'compare.amenityIncluded' : 'compare.amenityMissing', {
    amenity: getAmenityLabel(amenity),
    spaceName: space.name,
  });

  return (
    <View accessible role="img" aria-label={label}>
      {isIncluded ? <Icon name="checkmark-circle" color="success" /> : <MissingValue />}
    </View>
  );
}

export function RankedCell({ space, spaces, row, children }: RankedCellProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.rankedCell}>
      {children}
      {hasBestValue(space, spaces, row) && <Badge tone="success" label={t(`compare.highlights.${row}`)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  rankedCell: { alignItems: 'flex-start', gap: spacing.xs / 2 },
});
