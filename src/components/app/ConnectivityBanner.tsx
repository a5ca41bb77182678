import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { useIsOffline } from '@/hooks/app/useIsOffline';
import { useIsServerUnreachable } from '@/hooks/app/useIsServerUnreachable';
import { colors, spacing } from '@/theme';

export function ConnectivityBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const isServerUnreachable = useIsServerUnreachable();

  if (!isOffline && !isServerUnreachable) return null;
  return (
    <View accessible role="alert" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="textOnPrimary" />
      <Typography variant="small" color="textOnPrimary" style={styles.message}>
        {t(isOffline ? 'errors.banner.offline' : 'errors.banner.unreachable')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surfaceInverse,
  },
  message: { flex: 1 },
});
