import { FlatList, StyleSheet } from 'react-native';
import { Button, EmptyState, ErrorNotice, QueryState, Stack } from '@/components/ui';
import { space } from '@/theme';
import { QueuedMessage, SentMessage } from './MessageBubble';
import { ThreadSkeleton } from './ThreadSkeleton';

export function MessageList({ thread, history }) {
  const { query, messages, queued, earlier, hasEarlier } = history;
  const rows = [...[...queued].reverse(), ...messages];

  if (rows.length === 0) {
    return (
      <Stack grow justify="center" style={styles.clipped}>
        <QueryState query={query} loading={<ThreadSkeleton />}>
          {() => (
            <EmptyState
              icon="lock-closed-outline"
              title={`Write to ${thread.partner.displayName}`}
              message="Messages and files are end-to-end encrypted. Only the two of you can read them."
            />
          )}
        </QueryState>
      </Stack>
    );
  }

  const loadEarlier = () => hasEarlier && !earlier.isPending && earlier.mutate();
  const top = hasEarlier && (
    <Stack>
      <ErrorNotice error={earlier.error} />
      <Button
        small
        variant="plain"
        title="Earlier messages"
        busy={earlier.isPending}
        onPress={loadEarlier}
      />
    </Stack>
  );
  const failedRefresh = query.error && !query.error.offline && (
    <ErrorNotice error={query.error} onRetry={query.refetch} />
  );

  return (
    <FlatList
      inverted
      role="log"
      aria-label={`Messages with ${thread.partner.displayName}`}
      tabIndex={0}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) =>
        item.sequence ? (
          <SentMessage message={item} next={rows[index - 1]} thread={thread} />
        ) : (
          <QueuedMessage item={item} />
        )
      }
      initialNumToRender={15}
      ListHeaderComponent={failedRefresh || null}
      ListFooterComponent={top || null}
      onEndReached={() => !earlier.isError && loadEarlier()}
      onEndReachedThreshold={0.3}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  clipped: { overflow: 'hidden' },
  content: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
