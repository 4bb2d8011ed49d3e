import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { CALL_EVENTS } from '#common/events/calls.js';
import { IncomingCall } from '@/components/calls/IncomingCall';
import { ReturnBar } from '@/components/media/ReturnBar';
import { toast } from '@/components/ui/Toast';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import {
  acceptCall,
  forgetCalls,
  reloadLiveCall,
  startRinging,
  takeCallEvent,
} from '@/services/calls/liveCall';
import { sideOf } from '@/services/calls/sides';
import { describeEnding } from '@/services/calls/wording';
import { PushGateway } from '@/services/PushGateway';
import { SOCKET_READY, isConnected } from '@/services/socket';
import { useCallStore } from '@/services/calls/callStore';
import { useMe } from '@/stores/session';

// The next connection tries again.
const catchUp = () => reloadLiveCall().catch(() => {});
const follow = (call) => takeCallEvent(call).catch(() => null);

/** Follows the account's live call on every screen: rings for it, and offers a way back to it. */
export default function Calls() {
  const me = useMe();
  const call = useCallStore((state) => (state.call?.id === state.leftCallId ? null : state.call));
  const incoming = call && sideOf(call, me).isIncoming ? call : null;

  const accept = useMutation({
    mutationFn: acceptCall,
    onSuccess: ({ id }) => router.push(`/call/${id}`),
    onError: (error) => error.status && toast(error.message),
  });

  useEffect(() => {
    if (isConnected()) catchUp();
    const stopListening = PushGateway.onIncomingCall(follow);
    return () => {
      stopListening();
      forgetCalls();
    };
  }, []);

  const ring = useEffectEvent(() => {
    accept.reset();
    startRinging(incoming, { onAnswer: () => accept.mutate(incoming) });
  });
  const incomingId = incoming?.id;
  useEffect(() => {
    if (incomingId) ring();
  }, [incomingId]);

  useSocketEvent(SOCKET_READY, catchUp);
  useSocketEvent(
    CALL_EVENTS.ringing,
    ({ payload }) => payload.caller.id === me.id && follow(payload),
  );
  useSocketEvent(CALL_EVENTS.accepted, ({ payload }) => follow(payload));
  useSocketEvent(CALL_EVENTS.connected, ({ payload }) => follow(payload));
  useSocketEvent(CALL_EVENTS.ended, async ({ payload }) => {
    const ended = await follow(payload);
    const wasMissed = ended?.state === 'missed' && ended.reason !== 'declined';
    if (!wasMissed || ended.expert.id !== me.id) return;
    const action = { title: 'View', onPress: () => router.push('/calls') };
    toast(describeEnding(ended, sideOf(ended, me)).notice, { action });
  });

  if (incoming) return <IncomingCall call={incoming} accept={accept} />;
  if (!call || !sideOf(call, me).isOnThisDevice) return null;
  const title = `Return to call with ${sideOf(call, me).partner.displayName}`;
  return <ReturnBar path={`/call/${call.id}`} icon="call" label="Live call" title={title} />;
}
