import { useQuery } from '@tanstack/react-query';
import { CORE_EVENTS } from '#common/events/core.js';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { queryClient } from '@/services/queryClient';
import { reloadMe } from '@/services/session';
import { SOCKET_READY } from '@/services/socket';
import { setWallet, WALLET_SYNC } from '@/stores/wallet';

/** Keeps the wallet current, and reloads what is on screen on each connection: events may have been missed. */
export default function AccountSync() {
  useQuery(WALLET_SYNC);

  useSocketEvent(CORE_EVENTS.walletChanged, ({ payload }) => setWallet(payload));
  useSocketEvent(SOCKET_READY, ({ payload }) => {
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    // A failure leaves the kept account in place until the next connection.
    if (!payload.first) reloadMe().catch(() => {});
  });
  return null;
}
