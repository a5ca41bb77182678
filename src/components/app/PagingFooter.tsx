import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, spacing } from '@/theme';

import { RetryNotice } from './RetryNotice';

export function PagingFooter({ query }: { query: UseInfiniteQueryResult }): ReactElement | null {
  const { t } = useTranslation();

  if (query.isFetchingNextPage)
    return (
      <ActivityIndicator color={colors.primary} aria-label={t('common.loading')} style={styles.footer} />
    );
  if (!query.isFetchNextPageError) return null;
  return (
    <RetryNotice message={t('common.loadMoreError')} onRetry={query.fetchNextPage} style={styles.footer} />
  );
}

const styles = StyleSheet.create({
  footer: { marginVertical: spacing.lg },
});
