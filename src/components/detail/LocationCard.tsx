import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { Icon } from '@/components/ui/Icon';
import { PressableCard } from '@/components/ui/PressableCard';
import { Typography } from '@/components/ui/Typography';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { calculateBounds, usePlatformServices } from '@/platform';
import { spacing } from '@/theme';
import { formatAddress } from '@/utils/spaces/address';

import { openInMaps } from './spaceActions';

export function LocationCard({ space }: { space: Schema<'SpaceDetail'> }): ReactElement {
  const { t } = useTranslation();
  const { isAvailable, MapView } = usePlatformServices().map;
  const isOffline = useIsOffline();
  const [hasMapFailed, setHasMapFailed] = useState(false);

  const position = { lat: space.lat, lon: space.lon };
  const address = `${formatAddress(space)}, ${space.cityName}`;
  const showsMap = isAvailable && !isOffline && !hasMapFailed;

  return (
    <PressableCard
      accessibilityLabel={`${t('space.openInMaps')}, ${address}`}
      onPress={() => openInMaps(space)}
    >
      {showsMap && (
        <MapView
          isInteractive={false}
          accessibilityLabel={t('space.map', { spaceName: space.name })}
          initialBounds={calculateBounds([position])}
          pins={[{ id: space.id, position, label: space.name, content: <Icon name="location" size={34} /> }]}
          onLoadFailure={() => setHasMapFailed(true)}
          style={styles.map}
        />
      )}
      <View style={styles.footer}>
        {!showsMap && <Icon name="location-outline" />}
        <Typography variant="small" style={styles.address}>
          {address}
        </Typography>
        <Typography variant="smallStrong" color="primary">
          {t('space.openInMaps')}
        </Typography>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  map: { height: 128 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 14,
  },
  address: { flex: 1 },
});
