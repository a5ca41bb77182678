import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessage';
import { Chip } from '@/components/ui/Chip';
import { Typography } from '@/components/ui/Typography';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import type { MapResults } from '@/hooks/search/useSpaceSearch';
import { colors, radii, spacing } from '@/theme';

interface MapStatusProps {
  mapQuery: UseQueryResult<MapResults>;
  /** Defined when the map has moved since the last search. */
  onSearchArea?: () => void;
}

export function MapStatus({ mapQuery, onSearchArea }: MapStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();

  function getStatusMessage(): string | null {
    if (isOffline) return t('discovery.map.offline');
    if (mapQuery.isLoadingError) return getErrorMessage(mapQuery.error);
    if (mapQuery.isPending || mapQuery.isPlaceholderData) return t('discovery.results.searching');
    if (mapQuery.data.totalCount === 0) return t('discovery.map.empty');
    return mapQuery.data.totalCount > mapQuery.data.items.length ? t('discovery.map.zoomIn') : null;
  }

  const statusMessage = getStatusMessage();
  const showsSearchButton = onSearchArea !== undefined || isOffline || mapQuery.isLoadingError;

  return (
    <View style={styles.overlay}>
      {showsSearchButton && (
        <Chip
          variant="floating"
          icon="refresh"
          label={t('discovery.map.searchArea')}
          isDisabled={isOffline}
          onPress={onSearchArea ?? mapQuery.refetch}
        />
      )}
      {statusMessage && (
        <View style={styles.message}>
          <Typography variant="smallMedium" color="textOnPrimary" align="center" aria-live="polite">
            {statusMessage}
          </Typography>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    top: spacing.md,
    left: spacing.screen,
    right: spacing.screen,
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  message: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceInverse,
    pointerEvents: 'none',
  },
});
