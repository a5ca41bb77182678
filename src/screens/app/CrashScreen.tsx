import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '@/components/ui/EmptyState';
import { colors } from '@/theme';

/** Renders outside the navigator, so it cannot use `Screen`. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();

  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="dark" />
      <EmptyState
        icon="construct"
        badgeIcon="alert"
        title={t('errors.crash.title')}
        message={t('errors.crash.message')}
        primaryAction={{ label: t('common.tryAgain'), icon: 'refresh', onPress: () => resetErrorBoundary() }}
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
