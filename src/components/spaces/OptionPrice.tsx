import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Schema } from '@/api/types';
import { Typography } from '@/components/ui/Typography';
import { formatInr } from '@/utils/currency';
import {
  getDisplayedPriceInr,
  getGstLabel,
  getPeriodLabel,
  type PricedOption,
} from '@/utils/spaces/priceLabels';

interface OptionPriceProps {
  option: PricedOption;
  plan: Schema<'Plan'>;
  /** What the amount pays for, such as "Office for 8". */
  basis: string;
  size?: 'regular' | 'large';
}

export function OptionPrice({ option, plan, basis, size = 'regular' }: OptionPriceProps): ReactElement {
  return (
    <View>
      <Typography variant={size === 'large' ? 'heading' : 'bodyStrong'} color="primary">
        {formatInr(getDisplayedPriceInr(option))}{' '}
        <Typography variant="small" color="textSecondary">
          {getPeriodLabel(plan)}
        </Typography>
      </Typography>
      <Typography variant={size === 'large' ? 'small' : 'caption'} color="textSecondary">
        {basis}, {getGstLabel(option.gstIncluded)}
      </Typography>
    </View>
  );
}
