import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RATINGS } from '@/utils/rating';

import { Icon, type IconName } from './Icon';

interface StarRowProps {
  rating: number;
}

function getStarIcon(rating: number, position: number): IconName {
  const nearestHalf = Math.round(rating * 2) / 2;
  if (nearestHalf >= position) return 'star';
  return nearestHalf > position - 1 ? 'star-half' : 'star-outline';
}

export function StarRow({ rating }: StarRowProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t('common.rating', { rating })} style={styles.row}>
      {RATINGS.map((position) => (
        <Icon key={position} name={getStarIcon(rating, position)} size={14} color="accent" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
});
