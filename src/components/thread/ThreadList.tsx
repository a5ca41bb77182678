import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import type { Schema } from '@/api/types';
import { useMarkThreadRead } from '@/hooks/useMarkThreadRead';
import { useMessages } from '@/hooks/useMessages';
import { useThreadRows } from '@/hooks/useThreadRows';
import { spacing } from '@/theme';
import type { ThreadRow } from '@/utils/threadRows';

import { ThreadRowView } from './ThreadRowView';
import { ThreadStart } from './ThreadStart';

// A new message scrolls into view only when the reader is already near the newest one.
const SCROLL_ANCHORING = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

interface ThreadListProps {
  enquiry: Schema<'Enquiry'>;
  ref: Ref<FlatList<ThreadRow>>;
}

/** Inverted, so that neither an older page nor the keyboard moves the newest message off the composer. */
export function ThreadList({ enquiry, ref }: ThreadListProps): ReactElement {
  const messagesQuery = useMessages(enquiry.id);
  const rows = useThreadRows(enquiry, messagesQuery);
  useMarkThreadRead(enquiry, messagesQuery.data?.at(-1)?.sequence ?? 0);

  async function loadOlderMessages(): Promise<void> {
    if (!messagesQuery.hasNextPage || messagesQuery.isFetchNextPageError) return;
    // fetchNextPage would cancel a running refetch, and with it the newest messages.
    if (messagesQuery.isRefetching) await messagesQuery.refetch({ cancelRefetch: false });
    await messagesQuery.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      ref={ref}
      testID="thread-list"
      inverted
      data={rows}
      renderItem={({ item }) => <ThreadRowView row={item} enquiry={enquiry} />}
      ListFooterComponent={<ThreadStart enquiry={enquiry} messagesQuery={messagesQuery} />}
      initialNumToRender={20}
      onEndReached={loadOlderMessages}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  // In an inverted list, flex-end aligns a short thread with the top of the screen.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
});
