import { useQuery } from '@tanstack/react-query';
import { CORE_EVENTS } from '#common/events/core.js';
import { useSocketEvent } from '@/hooks/useSocketEvent';
import { queryClient } from '@/services/queryClient';
import { reloadMe } from '@/services/session';
import { SOCKET_READY } from '@/services/socket';
import { reloadWallet, setWallet } from '@/stores/wallet';

/** Keeps the wallet current, and reloads what is on screen after a gap in the connection. */
export default function AccountSync() {
  const { refetch } = useQuery({
    queryKey: ['walletSync'],
    queryFn: () => reloadWallet().then(() => null),
  });

  useSocketEvent(CORE_EVENTS.walletChanged, ({ payload }) => setWallet(payload));
  useSocketEvent(SOCKET_READY, ({ payload }) => {
    if (payload.first) return refetch({ cancelRefetch: false });
    queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    // A failure leaves the kept account in place until the next connection.
    reloadMe().catch(() => {});
  });
  return null;
}
