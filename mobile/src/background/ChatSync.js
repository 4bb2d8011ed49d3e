import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { CHAT_EVENTS } from '#common/events/chat.js';
import { CORE_EVENTS } from '#common/events/core.js';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { api } from '@/services/api';
import { historyKey } from '@/services/chat/history';
import { flushOutbox, useOutboxStore } from '@/services/chat/outbox';
import { reload, reloadThread, THREAD_LIST_KEY, UNREAD_KEY } from '@/services/chat/threads';
import { publishFirstKey } from '@/services/encryption/firstKey';
import { useIsOnline } from '@/services/network';
import { KEPT_ON_DEVICE } from '@/services/queryClient';
import { SOCKET_READY } from '@/services/socket';
import { useMe } from '@/stores/session';
import { setTabBadge } from '@/stores/tabBadges';

const RETRY_EVERY_MS = 15_000;

const PUBLISHED_KEY = 'deviceKeyPublishedFor';

// Later starts skip this; opening a thread or a call publishes the key again.
async function publishOnFirstLoad(deviceId) {
  if ((await AsyncStorage.getItem(PUBLISHED_KEY)) !== deviceId) {
    await publishFirstKey();
    await AsyncStorage.setItem(PUBLISHED_KEY, deviceId);
  }
  return null;
}

function reloadAround(partnerId) {
  reloadThread(partnerId);
  reload(THREAD_LIST_KEY);
  reload(UNREAD_KEY);
}

/** Publishes the device's key, keeps threads and the unread count current, and sends the queue. */
export default function ChatSync() {
  const { deviceId } = useMe();
  const isOnline = useIsOnline();
  const hasQueued = useOutboxStore((state) => state.queued.length > 0);

  useQuery({
    queryKey: ['deviceKey', deviceId],
    queryFn: () => publishOnFirstLoad(deviceId),
  });

  const { data: unread } = useQuery({
    queryKey: UNREAD_KEY,
    queryFn: () => api.get('/chats/unread'),
    ...KEPT_ON_DEVICE,
  });
  useEffect(() => setTabBadge('chats', unread?.count ?? 0), [unread]);

  useEffect(() => {
    flushOutbox();
  }, [isOnline]);

  useEffect(() => {
    if (!hasQueued || !isOnline) return;
    const timer = setInterval(flushOutbox, RETRY_EVERY_MS);
    return () => clearInterval(timer);
  }, [hasQueued, isOnline]);

  useSocketEvent(SOCKET_READY, flushOutbox);
  useSocketEvent(CORE_EVENTS.walletChanged, () => hasQueued && flushOutbox());
  useSocketEvent(CORE_EVENTS.meterChanged, () => reload(['chatThread']));
  useSocketEvent(CHAT_EVENTS.message, ({ payload }) => {
    reload(historyKey(payload.partnerId));
    reloadAround(payload.partnerId);
  });
  useSocketEvent(CHAT_EVENTS.threadChanged, ({ payload }) => {
    reloadAround(payload.partnerId);
    if (hasQueued) flushOutbox();
  });
  return null;
}
