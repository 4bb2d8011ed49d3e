import { useEffect, useEffectEvent } from 'react';
import { onSocketEvent } from '@/services/socket';

/** Calls the latest `handler({ type, sessionId, payload })` while the component is mounted. */
export function useSocketEvent(type, handler) {
  const handle = useEffectEvent(handler);
  useEffect(() => onSocketEvent(type, (event) => handle(event)), [type]);
}
