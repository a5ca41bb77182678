import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUnknownIdError } from '@/api/errors';
import { ErrorState } from '@/components/app/ErrorState';
import { EnquiryCardSkeleton } from '@/components/enquiries/EnquiryCardSkeleton';
import { spacing } from '@/theme';

import { MessageSkeletons } from './MessageSkeletons';
import { ThreadNotFound } from './ThreadNotFound';

interface ThreadFallbackProps {
  /** Null while the enquiry is loading. */
  error: Error | null;
  onRetry: () => unknown;
}

export function ThreadFallback({ error, onRetry }: ThreadFallbackProps): ReactElement {
  const { t } = useTranslation();

  if (isUnknownIdError(error)) return <ThreadNotFound />;
  if (error) return <ErrorState title={t('thread.loadError')} error={error} onRetry={onRetry} />;
  return (
    <View style={styles.skeletons}>
      <EnquiryCardSkeleton />
      <MessageSkeletons />
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { padding: spacing.lg },
});
