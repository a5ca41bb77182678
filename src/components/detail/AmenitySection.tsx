import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { AMENITIES, AMENITY_ICONS } from '@/components/spaces/spaceAttributes';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';
import { getAmenityLabel } from '@/utils/spaces/spaceLabels';

export function AmenitySection({ amenities }: { amenities: Schema<'Amenity'>[] }): ReactElement | null {
  const { t } = useTranslation();

  if (amenities.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionHeader title={t('space.amenities')} />
      <View style={styles.grid}>
        {AMENITIES.filter((amenity) => amenities.includes(amenity)).map((amenity) => (
          <View key={amenity} style={styles.amenity}>
            <Icon name={AMENITY_ICONS[amenity]} />
            <Typography style={styles.label}>{getAmenityLabel(amenity)}</Typography>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 10 },
  amenity: { flexDirection: 'row', gap: 10, width: '50%', paddingRight: spacing.xs },
  label: { flex: 1 },
});
