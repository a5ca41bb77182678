import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schema } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { describePriceBasis } from '@/utils/spaces/priceLabels';

import { OptionPrice } from './OptionPrice';

interface SpacePriceProps {
  space: Pick<Schema<'SpaceSummary'>, 'status' | 'matchedOption'>;
  plan: Schema<'Plan'>;
  size?: 'regular' | 'large';
}

/** The team total with its basis and GST label, or the reason why the space has no price. */
export function SpacePrice({ space, plan, size }: SpacePriceProps): ReactElement {
  const { t } = useTranslation();
  const option = space.matchedOption;

  if (space.status === 'paused')
    return <Badge tone="neutral" label={t('space.unavailable')} style={styles.badge} />;
  if (!option)
    return <Badge tone="neutral" label={t(`discovery.price.noOption.${plan}`)} style={styles.badge} />;

  return <OptionPrice option={option} plan={plan} basis={describePriceBasis(option)} size={size} />;
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});
