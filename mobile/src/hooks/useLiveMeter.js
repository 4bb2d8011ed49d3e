import { useEffect, useEffectEvent, useState } from 'react';
import { CORE_EVENTS } from '#common/events/core.js';
import {
  LOW_FUNDS_SECONDS,
  fundedSecondsLeft,
  meterSeconds,
  runningPrice,
} from '#common/liveSession.js';
import { keepAlive } from '@/services/socket';
import { useMe } from '@/stores/session';
import { useWallet } from '@/stores/wallet';
import { useNow } from './useNow';
import { useSocketEvent } from './useSocketEvent';

// Faster than the display changes, so that no second is shown twice or skipped.
const TICK_MS = 250;

/** A meter's timer and price as they run. `known` is the copy that a route or an event gave. */
export function useLiveMeter(known) {
  const [heard, setHeard] = useState(null);
  const isPayer = useMe().id === known.payerId;
  const ownWallet = useWallet();
  const now = useNow(TICK_MS);

  const meter = heard?.id === known.id && heard.revision > known.revision ? heard : known;
  useSocketEvent(CORE_EVENTS.meterChanged, ({ payload }) => {
    if (payload.id !== known.id) return;
    setHeard((held) =>
      held?.id === payload.id && held.revision > payload.revision ? held : payload,
    );
  });

  const wallet = isPayer ? ownWallet : null;
  const secondsLeft =
    wallet && meter.state !== 'settled' ? fundedSecondsLeft(meter, now, wallet) : null;
  return {
    meter,
    isPayer,
    seconds: meter.receipt?.seconds ?? meterSeconds(meter, now),
    price: meter.receipt ?? runningPrice(meter, now, wallet),
    secondsLeft,
    isLowOnFunds: secondsLeft !== null && secondsLeft <= LOW_FUNDS_SECONDS,
  };
}

/** Sends a session's heartbeats while mounted. `onOver` says that the server has ended it. */
export function useHeartbeats(sessionId, onOver) {
  const over = useEffectEvent(() => onOver?.());
  useEffect(() => (sessionId ? keepAlive(sessionId, () => over()) : undefined), [sessionId]);
}
