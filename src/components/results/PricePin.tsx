import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { colors, radii, shadows, spacing } from '@/theme';

interface PricePinProps {
  price: string;
  isSelected: boolean;
}

export function PricePin({ price, isSelected }: PricePinProps): ReactElement {
  return (
    <View style={[styles.pin, isSelected && styles.selectedPin]}>
      <Typography
        variant={isSelected ? 'bodyStrong' : 'smallStrong'}
        color={isSelected ? 'textOnPrimary' : 'text'}
      >
        {price}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  pin: {
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  selectedPin: { borderColor: colors.primary, backgroundColor: colors.primary },
});
