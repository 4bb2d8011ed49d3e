import { useQuery } from '@tanstack/react-query';
import { PushGateway } from '@/services/PushGateway';

/** `status` is granted, denied or undetermined. It is read again on coming back from Settings. */
export function useNotificationPermission() {
  const { data: status, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: PushGateway.permission,
  });
  return { status, ask: () => PushGateway.register().then(() => refetch()) };
}
