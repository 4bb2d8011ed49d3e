import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Notice } from '@/components/ui';
import { plural } from '@/services/format';
import { useOutboxStore } from '@/services/chat/outbox';
import { space } from '@/theme';

/** Leads to the latest unsent message, whose thread the server may not list yet. */
export function UnsentNotice() {
  const queued = useOutboxStore((state) => state.queued);
  if (queued.length === 0) return null;
  return (
    <Notice
      icon="time"
      message={`${plural(queued.length, 'message')} not sent yet`}
      action={{ title: 'Show', onPress: () => router.push(`/chat/${queued.at(-1).recipientId}`) }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginBottom: space.sm },
});
