import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Schema } from '@/api/types';
import { PagingFooter } from '@/components/app/PagingFooter';
import { useAssistantTurns } from '@/hooks/assistant/useAssistantTurns';
import { loadNextPage } from '@/query/pagination';
import { spacing } from '@/theme';
import { formatRecentInstant } from '@/utils/date';

import type { AskProps } from './assistantProps';
import { SearchDivider } from './SearchDivider';
import { TurnView } from './TurnView';

interface TurnListProps extends AskProps {
  /** Newest first. */
  earlierTurns: Schema<'AssistantTurn'>[];
  /** The current entry. After its `key` changes, its first line stays at the top until the user drags. */
  children: ReactElement;
}

/** Inverted, so that loading older turns does not move the visible ones. */
export function TurnList({ earlierTurns, children, canAsk, onAsk }: TurnListProps): ReactElement {
  const turnsQuery = useAssistantTurns();
  const listRef = useRef<FlatList<Schema<'AssistantTurn'>>>(null);
  const [listHeight, setListHeight] = useState(0);
  const [entryHeight, setEntryHeight] = useState(0);
  const hasDraggedRef = useRef(false);

  useEffect(() => {
    hasDraggedRef.current = false;
  }, [children.key]);

  const entryOffset = Math.max(0, entryHeight - listHeight);
  useEffect(() => {
    if (!hasDraggedRef.current) listRef.current?.scrollToOffset({ offset: entryOffset, animated: false });
  }, [children.key, entryOffset]);

  function recordDrag(): void {
    hasDraggedRef.current = true;
  }

  return (
    <FlatList
      ref={listRef}
      testID="assistant-turns"
      inverted
      data={earlierTurns}
      renderItem={({ item }) => (
        <View style={styles.entry}>
          {!item.isFollowUp && <SearchDivider label={formatRecentInstant(item.createdAt)} />}
          <TurnView turn={item} canAsk={canAsk} onAsk={onAsk} />
        </View>
      )}
      ListHeaderComponent={
        <View
          onLayout={({ nativeEvent }) => setEntryHeight(nativeEvent.layout.height)}
          style={[styles.entry, { minHeight: listHeight }]}
        >
          {children}
        </View>
      }
      ListFooterComponent={<PagingFooter query={turnsQuery} />}
      initialNumToRender={2}
      windowSize={7}
      onEndReached={() => loadNextPage(turnsQuery)}
      onLayout={({ nativeEvent }) => setListHeight(nativeEvent.layout.height)}
      onScrollBeginDrag={recordDrag}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  entry: { paddingHorizontal: spacing.screen, paddingTop: spacing.xs, paddingBottom: spacing.lg },
});
