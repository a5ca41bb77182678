import { useState, type ReactElement, type RefObject } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { useMarkThreadRead } from '@/hooks/thread/useMarkThreadRead';
import { useMessages } from '@/hooks/thread/useMessages';
import { useOlderMessages } from '@/hooks/thread/useOlderMessages';
import { useThreadRows } from '@/hooks/thread/useThreadRows';
import { spacing } from '@/theme';
import type { ThreadRow } from '@/utils/enquiries/threadRows';

import { ThreadRowView } from './ThreadRowView';
import { ThreadStart } from './ThreadStart';

const MIN_INITIAL_ROW_COUNT = 20;
/** A new message scrolls into view only when the list is within this distance of the newest one. */
const AUTOSCROLL_THRESHOLD = 120;

interface ThreadListProps {
  enquiry: Schema<'Enquiry'>;
  listRef: RefObject<FlatList<ThreadRow> | null>;
}

/** Inverted, so that neither an older page nor the keyboard moves the newest message off the composer. */
export function ThreadList({ enquiry, listRef }: ThreadListProps): ReactElement {
  const messagesQuery = useMessages(enquiry);
  const rows = useThreadRows(enquiry, messagesQuery);
  const requestOlderMessages = useOlderMessages(messagesQuery, enquiry.readSequence + 1);
  useMarkThreadRead(enquiry, messagesQuery.data?.at(-1)?.sequence ?? 0);

  const [hasScrolledToDivider, setHasScrolledToDivider] = useState(false);
  const dividerIndex = rows.findIndex(({ type }) => type === 'unread');
  const isScrollPending = dividerIndex !== -1 && !hasScrolledToDivider;

  function scrollToDivider(): void {
    // The list records a row's position after that row's own layout event.
    requestAnimationFrame(() => {
      listRef.current?.scrollToIndex({ index: dividerIndex, viewPosition: 1, animated: false });
      setHasScrolledToDivider(true);
    });
  }

  return (
    <FlatList
      ref={listRef}
      testID="thread-list"
      inverted
      data={rows}
      renderItem={({ item }) => (
        <View onLayout={isScrollPending && item.type === 'unread' ? scrollToDivider : undefined}>
          <ThreadRowView row={item} enquiry={enquiry} />
        </View>
      )}
      ListFooterComponent={<ThreadStart enquiry={enquiry} messagesQuery={messagesQuery} />}
      // Rows vary in height, so the list can scroll only to one that it has rendered.
      initialNumToRender={Math.max(MIN_INITIAL_ROW_COUNT, dividerIndex + 1)}
      onScrollToIndexFailed={scrollToDivider}
      onEndReached={requestOlderMessages}
      // The default is 2 pixels, which shows the skeletons without requesting their page.
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{
        minIndexForVisible: 0,
        autoscrollToTopThreshold: isScrollPending ? undefined : AUTOSCROLL_THRESHOLD,
      }}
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
