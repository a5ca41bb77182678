import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import { formatInr } from '@/utils/currency';
import { describePriceBasis, getDisplayedPriceInr, getGstLabel, getPeriodLabel } from '@/utils/priceLabels';

interface SpacePriceProps {
  space: Pick<Schema<'SpaceSummary'>, 'status' | 'matchedOption'>;
  plan: Schema<'Plan'>;
  size?: 'regular' | 'large';
}

/** The team total with its basis and GST label, or the reason why the space has no price. */
export function SpacePrice({ space, plan, size = 'regular' }: SpacePriceProps): ReactElement {
  const { t } = useTranslation();
  const option = space.matchedOption;

  if (space.status === 'paused')
    return <Badge tone="neutral" label={t('discovery.price.paused')} style={styles.badge} />;
  if (!option)
    return <Badge tone="neutral" label={t(`discovery.price.noOption.${plan}`)} style={styles.badge} />;

  return (
    <View>
      <Typography variant={size === 'large' ? 'heading' : 'bodyStrong'} color="primary">
        {formatInr(getDisplayedPriceInr(option))}{' '}
        <Typography variant="small" color="textSecondary">
          {getPeriodLabel(plan)}
        </Typography>
      </Typography>
      <Typography variant={size === 'large' ? 'small' : 'caption'} color="textSecondary">
        {describePriceBasis(option)}, {getGstLabel(option.gstIncluded)}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
