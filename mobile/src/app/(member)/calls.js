import { router } from 'expo-router';
import { CallRow } from '@/components/calls/CallRow';
import { PagedList, Screen } from '@/components/ui';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { HISTORY_KEY } from '@/services/calls/liveCall';

const EMPTY = {
  icon: 'call-outline',
  title: 'No calls yet',
  message: 'Calls that you make, take or miss are listed here with their receipts.',
  action: { title: 'Find an expert', onPress: () => router.navigate('/') },
};

export default function CallHistoryScreen() {
  const query = usePagedQuery({ path: '/calls', queryKey: HISTORY_KEY });
  return (
    <Screen title="Call history" scroll={false}>
      <PagedList
        query={query}
        gap="sm"
        empty={EMPTY}
        renderItem={(call) => <CallRow call={call} />}
      />
    </Screen>
  );
}
