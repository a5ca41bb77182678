import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isUnknownIdError } from '@/api/errors';
import { ErrorState } from '@/components/app/ErrorState';
import { EnquiryCardSkeleton } from '@/components/enquiries/EnquiryCardSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/theme';

import { MessageSkeletons } from './MessageSkeletons';

interface ThreadFallbackProps {
  /** Null while the enquiry is loading. */
  error: Error | null;
  onRetry: () => unknown;
}

export function ThreadFallback({ error, onRetry }: ThreadFallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  if (isUnknownIdError(error)) {
    return (
      <EmptyState
        icon="chatbubbles"
        badgeIcon="help"
        title={t('thread.notFound.title')}
        message={t('thread.notFound.message')}
        primaryAction={{
          label: t('enquiry.sent.viewEnquiries'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Enquiries' }, { pop: true }),
        }}
      />
    );
  }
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
