import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Typography } from '@/components/ui/Typography';
import { i18n } from '@/i18n';
import type { MapPin } from '@/platform';
import { colors, radii, shadows, spacing } from '@/theme';
import { formatInrShort } from '@/utils/currency';
import type { PinCluster } from '@/utils/search/pinClusters';
import { getDisplayedPriceInr } from '@/utils/spaces/priceLabels';

interface PricePinProps {
  price: string;
  otherSpaceCount: number;
  isSelected: boolean;
}

function PricePin({ price, otherSpaceCount, isSelected }: PricePinProps): ReactElement {
  return (
    <View style={[styles.pin, isSelected && styles.selectedPin]}>
      <Typography variant="smallStrong" color={isSelected ? 'textOnPrimary' : 'text'}>
        {price}
      </Typography>
      {otherSpaceCount > 0 && (
        <Typography variant="caption" color={isSelected ? 'textOnPrimarySecondary' : 'textSecondary'}>
          +{otherSpaceCount}
        </Typography>
      )}
    </View>
  );
}

export function buildPricePin(
  [space, ...otherSpaces]: PinCluster<Schema<'SpaceSummary'>>,
  isSelected: boolean,
): MapPin {
  const { id, name, lat, lon, matchedOption } = space;
  if (!matchedOption)
    throw new Error(`A search result must have a matchedOption, received null for space ${id}`);

  const price = formatInrShort(getDisplayedPriceInr(matchedOption));
  const otherSpaceCount = otherSpaces.length;
  return {
    id,
    position: { lat, lon },
    label: i18n.t(otherSpaceCount > 0 ? 'discovery.map.clusterPin' : 'discovery.map.pin', {
      name,
      price,
      otherSpaceCount,
    }),
    content: <PricePin price={price} otherSpaceCount={otherSpaceCount} isSelected={isSelected} />,
  };
}

const styles = StyleSheet.create({
  pin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  selectedPin: { backgroundColor: colors.primary },
});
