import { router } from 'expo-router';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { DISCOVER_EVENTS } from '#common/events/discover.js';
import { toast } from '@/components/ui';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { useIsOnline } from '@/services/network';
import { PushGateway } from '@/services/PushGateway';
import { useIsConnected } from '@/services/socket';
import { noteAlert } from '@/stores/discover';
import { forgetLiveExperts, syncWatchList, updateExperts } from '@/stores/liveExperts';

/** Keeps the experts on screen live, and says when one that the member waited for is available. */
export default function ExpertUpdates() {
  const isConnected = useIsConnected();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isConnected || !isOnline) return;
    syncWatchList();
    return forgetLiveExperts;
  }, [isConnected, isOnline]);

  useSocketEvent(DISCOVER_EVENTS.expertChanged, ({ payload }) => updateExperts([payload]));
  useSocketEvent(DISCOVER_EVENTS.expertAvailable, ({ payload: { expertId, displayName } }) => {
    noteAlert(expertId, false);
    const title = `${displayName} is available now`;
    if (AppState.currentState === 'background') PushGateway.notify({ tag: expertId, title });
    toast(title, {
      action: { title: 'View', onPress: () => router.push(`/expert/${expertId}`) },
    });
  });
  return null;
}
