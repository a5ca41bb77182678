import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { Skeleton } from '@/components/ui/Skeleton';
import { TitleBlock } from '@/components/ui/TitleBlock';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { colors, radii, sizes, spacing } from '@/theme';
import { formatSpaceCount } from '@/utils/spaces/spaceLabels';

interface CityRowProps {
  city: Schema<'City'>;
  isSelected: boolean;
  showsFormerName: boolean;
  onSelect: (city: Schema<'City'>) => void;
}

export function CityRow({ city, isSelected, showsFormerName, onSelect }: CityRowProps): ReactElement {
  const { t } = useTranslation();
  const { name, state, spaceCount } = city;
  const [formerName] = city.formerNames;
  const subtitle =
    showsFormerName && formerName ? t('discovery.cities.formerName', { state, formerName }) : state;
  const icon = spaceCount > 0 ? 'business-outline' : 'location-outline';

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={() => onSelect(city)} style={styles.row}>
      <View style={[styles.iconTile, isSelected && styles.selectedIconTile]}>
        {isSelected ? <Icon name="checkmark" color="textOnPrimary" /> : <Icon name={icon} />}
      </View>
      <TitleBlock title={name} subtitle={subtitle} variant="bodyStrong" />
      {spaceCount > 0 && (
        <Typography variant="smallMedium" color="primary">
          {formatSpaceCount(spaceCount)}
        </Typography>
      )}
    </Touchable>
  );
}

export function CityRowSkeleton(): ReactElement {
  return (
    <View style={styles.row}>
      <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.field} />
      <View style={styles.skeletonText}>
        <Skeleton width="45%" height={16} />
        <Skeleton width="30%" height={12} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  iconTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.primaryTint,
  },
  selectedIconTile: { backgroundColor: colors.primary },
  skeletonText: { flex: 1, gap: spacing.sm },
});
