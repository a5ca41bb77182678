import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '@/api/errorMessage';
import type { Schema } from '@/api/types';
import { RetryNotice } from '@/components/app/RetryNotice';
import { ChatBubble } from '@/components/ui/ChatBubble';
import type { MessagesQuery } from '@/hooks/thread/useMessages';
import { spacing } from '@/theme';
import { getCounterpartName } from '@/utils/enquiries/enquiryLabels';

import { MessageSkeletons } from './MessageSkeletons';
import { ThreadSummaryCard } from './ThreadSummaryCard';

interface ThreadStartProps {
  enquiry: Schema<'Enquiry'>;
  messagesQuery: MessagesQuery;
}

/** What precedes the oldest loaded message: the summary, and the state of the messages not yet loaded. */
export function ThreadStart({ enquiry, messagesQuery }: ThreadStartProps): ReactElement {
  const { t } = useTranslation();
  const { isPending, isLoadingError, isFetchNextPageError, hasNextPage, error } = messagesQuery;
  const { lastMessage, viewerRole } = enquiry;

  const hasFailed = isLoadingError || isFetchNextPageError;
  const retryLoading = isLoadingError ? messagesQuery.refetch : messagesQuery.fetchNextPage;

  return (
    <View>
      <ThreadSummaryCard enquiry={enquiry} />
      {!hasFailed && (isPending || hasNextPage) && <MessageSkeletons />}
      {hasFailed && (
        <RetryNotice
          message={t('thread.messagesError', { reason: getErrorMessage(error) })}
          onRetry={retryLoading}
          style={styles.notice}
        />
      )}
      {isLoadingError && lastMessage && lastMessage.body !== '' && (
        <ChatBubble
          text={lastMessage.body}
          direction={lastMessage.senderRole === viewerRole ? 'outgoing' : 'incoming'}
          counterpartName={getCounterpartName(enquiry)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginVertical: spacing.md },
});
